import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesUnder } from '../../tools/files-under';
import { addOfflineCopy } from '../../tools/offline-copy';
import { serve } from '../../tools/static-server';
import { WWW } from './content';
import { test as base, expect } from './test';

const SCRIPT = /(chunk|main)-([\w-]{8})\.js/g;

/** Turns the build into the next one: every script has another name, and the page another title. */
function rebuild(folder, title) {
  const renamed = (text) => text.replaceAll(SCRIPT, '$1-$2-next.js');
  for (const name of readdirSync(folder).filter((name) => /\.(js|json|html)$/.test(name))) {
    const text = renamed(readFileSync(join(folder, name), 'utf8'));
    rmSync(join(folder, name));
    writeFileSync(join(folder, renamed(name)), name === 'index.html' ? text.replace(/(?<=<title>)[^<]*/, title) : text);
  }
  addOfflineCopy(folder);
}

/** Serves a copy of the build that the test may replace, and lets its service worker run. */
export const test = base.extend({
  serviceWorkers: 'allow',
  /** Where the app is on the server. */
  subPath: ['', { option: true }],

  server: async ({ subPath }, use, testInfo) => {
    const root = testInfo.outputPath('site');
    const folder = join(root, subPath);
    cpSync(WWW, folder, { recursive: true });
    const server = await serve(root);
    await use({ ...server, url: server.url + subPath, folder, release: (title) => rebuild(folder, title) });
    await server.close();
    rmSync(root, { recursive: true });
  },
});

/** Waits until the browser holds every file of the build that is being served, and its worker is in charge. */
export async function expectOfflineCopy(page, server) {
  const urls = filesUnder(server.folder)
    .map((file) => new URL(relative(server.folder, file), server.url).href)
    .filter((url) => !/(ngsw-worker\.js|pictures\.pack)$/.test(url));
  const isHeld = async (urls) => {
    for (const name of await caches.keys()) {
      const held = new Set((await (await caches.open(name)).keys()).map(({ url }) => url));
      if (!urls.every((url) => held.has(url))) continue;
      const { active, installing, waiting } = await navigator.serviceWorker.getRegistration();
      return active?.state === 'activated' && !installing && !waiting;
    }
    return false;
  };
  await expect.poll(() => page.evaluate(isHeld, urls), { timeout: 60_000, intervals: [500] }).toBe(true);
}

/** Lets the first visit finish, then takes away the server, the network and the browser's ordinary cache. */
export async function disconnect(app, server) {
  await expectOfflineCopy(app.page, server);
  await server.close();
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Network.clearBrowserCache');
  await app.page.context().setOffline(true);
}
