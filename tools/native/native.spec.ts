// The native projects are not compiled here. These tests sync them, and check that files which must agree do.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import config from '../../capacitor.config';

const MAIN = 'android/app/src/main';
const APP = 'ios/App/App';
const PROJECT = 'ios/App/App.xcodeproj/project.pbxproj';

const text = (path: string): string => readFileSync(path, 'utf8');
const json = (path: string) => JSON.parse(text(path));
const captures = (source: string, pattern: RegExp): string[] =>
  [...source.matchAll(pattern)].map(([, one = '']) => one);

const xml = (path: string): Element =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text(path), 'text/xml').documentElement as Element;
const all = (parent: Element, tag: string): Element[] => [...parent.getElementsByTagName(tag)];
const children = (parent: Element): Element[] =>
  [...parent.childNodes].filter((node) => node.nodeType === 1) as Element[];
const attributes = (element: Element): Record<string, string> =>
  Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value]));

/** The native files that git does not ignore. */
const sources = (): string[] =>
  execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard', 'android', 'ios'], {
    encoding: 'utf8',
  })
    .split('\0')
    .filter((path) => existsSync(path));
const contents = (): Record<string, string> => Object.fromEntries(sources().map((path) => [path, text(path)]));

const { version, dependencies } = json('package.json');
let beforeSync: Record<string, string>;

beforeAll(() => {
  beforeSync = contents();
  execFileSync(process.execPath, ['node_modules/@capacitor/cli/bin/capacitor', 'sync'], {
    env: { ...process.env, CI: '1' },
  });
}, 60_000);

describe('cap sync', () => {
  it('changes no committed file', () => {
    expect(contents()).toEqual(beforeSync);
  });

  it('leaves no absolute path in them', () => {
    const absolute = /["'=\s](\/(Users|home|tmp)\/|[A-Z]:\\)/;
    expect(sources().filter((path) => text(path).includes(`${process.cwd()}/`) || absolute.test(text(path)))).toEqual(
      [],
    );
  });

  it.each([`${MAIN}/assets`, APP])('copies the app and its settings into %s', (folder) => {
    for (const file of ['index.html', 'assets/content/questions.json', config.server?.errorPath ?? '']) {
      expect(text(join(folder, 'public', file))).toBe(text(join('www', file)));
    }
    const synced = json(join(folder, 'capacitor.config.json'));
    expect(synced).toMatchObject(config);
    // A `url` would load the app from a network, and another host or scheme would hide the saved data.
    expect(Object.keys(synced.server)).toEqual(['errorPath']);
  });

  it('links every plugin, except the one with private URLs on iOS', () => {
    const plugins = Object.keys(dependencies).filter((name) => json(`node_modules/${name}/package.json`).capacitor);
    expect(plugins).toContain('@capacitor/local-notifications');
    expect(json(`${MAIN}/assets/capacitor.plugins.json`).map(({ pkg }: { pkg: string }) => pkg)).toEqual(plugins);
    expect(captures(text('ios/App/CapApp-SPM/Package.swift'), /node_modules\/([^"]+)/g)).toEqual(
      plugins.filter((name) => name !== 'capacitor-native-settings'),
    );
  });

  it('leaves well-formed XML', () => {
    const files = sources().filter((path) => /\.(xml|plist|xcprivacy|storyboard)$/.test(path));
    expect(files.length).toBeGreaterThan(10);
    for (const path of files) expect(() => xml(path), path).not.toThrow();
  });
});

describe('Android', () => {
  const manifest = xml(`${MAIN}/AndroidManifest.xml`);
  const settingsOf = (tag: string): Record<string, string>[] => all(manifest, tag).map(attributes);
  const libraries = (): Element[] =>
    [
      ...captures(text('android/capacitor.settings.gradle'), /new File\('([^']+)'\)/g),
      'capacitor-cordova-android-plugins',
    ].map((folder) => xml(join('android', folder, 'src/main/AndroidManifest.xml')));

  it('ends up with four permissions, whatever the plugins ask for', () => {
    const requests = [manifest, ...libraries()]
      .flatMap(children)
      .filter(({ tagName }) => tagName.startsWith('uses-permission'))
      .map(attributes);
    const names = (list: typeof requests) =>
      list.map((request) => request['android:name']?.replace('android.permission.', ''));
    const removed = names(requests.filter((request) => request['tools:node'] === 'remove'));

    expect(removed).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM']);
    expect(new Set(names(requests).filter((name) => !removed.includes(name)))).toEqual(
      new Set(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK']),
    );
  });

  it("keeps the data out of cloud backups, and lets a direct transfer carry the private copy's folder alone", () => {
    expect(settingsOf('application')).toMatchObject([
      { 'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules' },
    ]);
    const rules = xml(`${MAIN}/res/xml/data_extraction_rules.xml`);
    expect(all(rules, 'cloud-backup').flatMap((section) => all(section, 'exclude').map(attributes))).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' }))),
    );
    const [, path] = /const FOLDER = '(.+)'/.exec(text('src/app/common/device/phone-files.ts')) ?? [];
    expect(all(rules, 'device-transfer').flatMap((section) => children(section).map(attributes))).toEqual([
      { domain: 'file', path },
    ]);
    expect(all(rules, 'include')).toHaveLength(1);
  });

  it('can see the speech engines, as Android 11 requires it to declare', () => {
    const queries = [manifest, ...libraries()].flatMap((root) => all(root, 'queries'));
    expect(queries.flatMap((query) => all(query, 'action')).map(attributes)).toContainEqual({
      'android:name': 'android.intent.action.TTS_SERVICE',
    });
  });

  it("has the app's id and version", () => {
    const gradle = text('android/app/build.gradle');
    expect(gradle).toContain(`applicationId "${config.appId}"`);
    expect(gradle).toContain(`versionName "${version}"`);
  });

  it('lets R8 optimise, with the rules that its plugins are built with', () => {
    const rulesIn = (path: string): string[] => captures(text(path), /getDefaultProguardFile\('([^']+)'/g);
    expect(rulesIn('android/app/build.gradle')).toEqual(
      rulesIn('node_modules/@capacitor/local-notifications/android/build.gradle'),
    );
  });

  it('names on its error page the Chrome version that it asks for', () => {
    const activity = text(`${MAIN}/java/es/teoricamoto/app/MainActivity.java`);
    expect(captures(activity, /MIN_CHROME_VERSION = (\d+)/g)).toEqual([
      text(`public/${config.server?.errorPath}`).match(/versión\s+(\d+)/)?.[1],
    ]);
  });

  it('holds every resource that it names, the notification icon included', () => {
    const files = sources().filter((path) => path.startsWith(MAIN) && path.endsWith('.xml'));
    const defined = files.flatMap((path) => {
      const [kind] = basename(dirname(path)).split('-');
      if (kind !== 'values') return `${kind}/${basename(path, '.xml')}`;
      return children(xml(path)).map((value) => `${value.tagName}/${value.getAttribute('name')}`);
    });
    const named = files.flatMap((path) => captures(text(path), /@(\w+\/[\w.]+)/g));
    named.push(`drawable/${config.plugins?.['LocalNotifications']?.['smallIcon']}`);
    expect(named.filter((name) => !defined.includes(name))).toEqual([]);
  });
});

describe('iOS', () => {
  const setting = (name: string): string[] => [
    ...new Set(captures(text(PROJECT), new RegExp(`\\b${name} = (.+);`, 'g'))),
  ];

  it("has the app's id and version", () => {
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([config.appId]);
    expect(setting('MARKETING_VERSION')).toEqual([version]);
  });

  it('bundles its privacy manifest', () => {
    const project = text(PROJECT);
    const [file] = captures(project, /(\w{24}) .*isa = PBXFileReference;.* path = PrivacyInfo\.xcprivacy;/g);
    const [resource] = captures(project, new RegExp(`(\\w{24}) .*isa = PBXBuildFile; fileRef = ${file}`, 'g'));
    expect(captures(project, /isa = PBXResourcesBuildPhase;([^}]+)/g)).toEqual([
      expect.stringContaining(`${resource} `),
    ]);
  });

  it('holds every picture that it lists', () => {
    for (const set of ['AppIcon.appiconset', 'Splash.imageset']) {
      const folder = `${APP}/Assets.xcassets/${set}`;
      for (const { filename } of json(`${folder}/Contents.json`).images)
        expect(sources()).toContain(`${folder}/${filename}`);
    }
  });

  it('has an icon that the App Store accepts', async () => {
    const icon = await sharp(`${APP}/Assets.xcassets/AppIcon.appiconset/icon.png`).metadata();
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
