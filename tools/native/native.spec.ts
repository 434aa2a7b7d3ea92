// The native projects are not compiled here. These tests sync them and read their settings.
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
const GROUND = { light: '#f1f2ee', dark: '#0b0d0b' };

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
const byName = (parent: Element): Record<string, string | null> =>
  Object.fromEntries(children(parent).map((child) => [child.getAttribute('name'), child.textContent]));

function plistValue(element: Element): unknown {
  const items = children(element).map(plistValue);
  if (element.tagName === 'plist') return items[0];
  if (element.tagName === 'array') return items;
  if (element.tagName === 'dict')
    return Object.fromEntries(items.flatMap((key, i) => (i % 2 ? [] : [[key, items[i + 1]]])));
  return { true: true, false: false }[element.tagName] ?? element.textContent;
}
const plist = (path: string) => plistValue(xml(path)) as Record<string, unknown>;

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

  it('links every plugin on both platforms', () => {
    const plugins = Object.keys(dependencies).filter((name) => json(`node_modules/${name}/package.json`).capacitor);
    expect(plugins).toContain('@capacitor/local-notifications');
    expect(json(`${MAIN}/assets/capacitor.plugins.json`).map(({ pkg }: { pkg: string }) => pkg)).toEqual(plugins);
    expect(captures(text('ios/App/CapApp-SPM/Package.swift'), /node_modules\/([^"]+)/g)).toEqual(plugins);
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

  it('ends up with four permissions, whatever the plugins ask for', () => {
    const libraries = [
      ...captures(text('android/capacitor.settings.gradle'), /new File\('([^']+)'\)/g),
      'capacitor-cordova-android-plugins',
    ].map((folder) => xml(join('android', folder, 'src/main/AndroidManifest.xml')));
    const requests = [manifest, ...libraries]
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

  it('keeps the data out of cloud backups and transfers', () => {
    expect(settingsOf('application')).toMatchObject([
      { 'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules' },
    ]);
    const sections = children(xml(`${MAIN}/res/xml/data_extraction_rules.xml`));
    expect(sections.map(({ tagName }) => tagName)).toEqual(['cloud-backup', 'device-transfer']);
    for (const section of sections) {
      expect(all(section, 'include')).toEqual([]);
      expect(all(section, 'exclude').map(attributes)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' }))),
      );
    }
  });

  it("turns off the WebView's own reports", () => {
    expect(settingsOf('meta-data')).toEqual(
      expect.arrayContaining([
        { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
        { 'android:name': 'android.webkit.WebView.EnableSafeBrowsing', 'android:value': 'false' },
      ]),
    );
  });

  it('shares only the folder of exports', () => {
    expect(settingsOf('provider')).toMatchObject([{ 'android:exported': 'false' }]);
    const paths = children(xml(`${MAIN}/res/xml/file_paths.xml`));
    expect(paths.map((path) => [path.tagName, path.getAttribute('path')])).toEqual([['cache-path', 'exports/']]);
  });

  it("has the app's id, name and version, and no Google services", () => {
    const gradle = text('android/app/build.gradle');
    expect(gradle).toContain(`applicationId "${config.appId}"`);
    expect(gradle).toContain(`versionName "${version}"`);
    expect(gradle + text('android/build.gradle')).not.toContain('google-services');
    expect(byName(xml(`${MAIN}/res/values/strings.xml`))).toMatchObject({ app_name: 'Teórica Moto' });
  });

  it('needs Android 8 and WebView 119, and says so in Spanish', () => {
    expect(text('android/variables.gradle')).toContain('minSdkVersion = 26');
    expect(config.android?.minWebViewVersion).toBe(119);
    const page = text(`public/${config.server?.errorPath}`);
    expect(page).toMatch(/versión\s+119/);
    expect(page).not.toContain('<script');
  });

  it('follows the system theme, and makes room for the keyboard', () => {
    const colours = (folder: string) => byName(xml(`${MAIN}/res/${folder}/colors.xml`));
    expect(colours('values')).toMatchObject({ ground: GROUND.light, is_light: 'true' });
    expect(colours('values-night')).toMatchObject({ ground: GROUND.dark, is_light: 'false' });
    expect(all(xml(`${MAIN}/res/values/styles.xml`), 'style').map(byName)[0]).toMatchObject({
      'android:windowBackground': '@color/ground',
      'android:isLightTheme': '@bool/is_light',
    });
    expect(settingsOf('activity')).toMatchObject([{ 'android:windowSoftInputMode': 'adjustResize' }]);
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
  const info = plist(`${APP}/Info.plist`);
  const setting = (name: string): string[] => [
    ...new Set(captures(text(PROJECT), new RegExp(`\\b${name} = (.+);`, 'g'))),
  ];

  it('is a Spanish app for iOS 17, with the same id and version', () => {
    expect(info).toMatchObject({ CFBundleDisplayName: 'Teórica Moto', CFBundleDevelopmentRegion: 'es' });
    expect(setting('developmentRegion')).toEqual(['es']);
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([config.appId]);
    expect(setting('MARKETING_VERSION')).toEqual([version]);
    expect(setting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['17.0']);
    expect(text('ios/App/CapApp-SPM/Package.swift')).toContain('.iOS(.v17)');
  });

  it('asks for no permission, background mode or entitlement', () => {
    expect(Object.keys(info).filter((key) => /UsageDescription|BackgroundModes|TransportSecurity/.test(key))).toEqual(
      [],
    );
    expect(setting('CODE_SIGN_ENTITLEMENTS')).toEqual([]);
  });

  it('bundles a privacy manifest that declares no collection', () => {
    expect(plist(`${APP}/PrivacyInfo.xcprivacy`)).toEqual({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
      ],
    });
    const project = text(PROJECT);
    const [file] = captures(project, /(\w{24}) .*isa = PBXFileReference;.* path = PrivacyInfo\.xcprivacy;/g);
    const [resource] = captures(project, new RegExp(`(\\w{24}) .*isa = PBXBuildFile; fileRef = ${file}`, 'g'));
    expect(captures(project, /isa = PBXResourcesBuildPhase;([^}]+)/g)).toEqual([
      expect.stringContaining(`${resource} `),
    ]);
  });

  it("excludes the WebView's storage and the private copy from backups at launch", () => {
    const delegate = text(`${APP}/AppDelegate.swift`);
    expect(delegate).toMatch(/didFinishLaunchingWithOptions.*\{\s+excludeProgressFromBackups\(\)/);
    expect(delegate).toMatch(/\["WebKit", "NoCloud"\][^}]+isExcludedFromBackup = true[^}]+setResourceValues/);
  });

  it('has a ground for each theme, and every picture that it lists', () => {
    const { colors } = json(`${APP}/Assets.xcassets/Ground.colorset/Contents.json`);
    const hex = ({ color: { components } }: { color: { components: Record<string, string> } }): string =>
      `#${['red', 'green', 'blue'].map((part) => components[part]?.slice(2).toLowerCase()).join('')}`;
    expect(colors.map(hex)).toEqual([GROUND.light, GROUND.dark]);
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

describe('the web manifest', () => {
  const { start_url, scope, icons } = json('public/manifest.webmanifest');

  it('stays inside a sub-path', () => {
    const base = 'https://example.test/moto/';
    for (const url of [start_url, scope]) expect(new URL(url, `${base}manifest.webmanifest`).href).toBe(base);
    for (const { src } of icons) expect(src).toMatch(/^icons\//);
  });

  it('lists icons of the sizes that it states', async () => {
    expect(icons.map(({ sizes }: { sizes: string }) => sizes)).toEqual(['192x192', '512x512', '512x512']);
    for (const { src, sizes } of icons) {
      const { width, height } = await sharp(`public/${src}`).metadata();
      expect(`${width}x${height}`).toBe(sizes);
    }
  });
});
