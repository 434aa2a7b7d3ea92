// The web version's offline copy. Each release has a cache of its own, and takes over only when that is complete.
// A page keeps the release that it opened with, so an update never mixes two releases on one screen.
import type { OfflineState } from '../app/models/offline-state';
import type { PicturePack, Release, ReleaseFile } from './release';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by tools/offline-copy.ts. */
declare const RELEASE: Release;

const { scope } = self.registration;
const CACHE_PREFIX = `release:${scope}:`;
const CACHE = CACHE_PREFIX + RELEASE.id;

/** Rejects if the server answers with anything but this release's file. */
const download = ({ path, integrity }: ReleaseFile): Promise<Response> => fetch(path, { integrity, cache: 'no-cache' });

async function storeFile(cache: Cache, file: ReleaseFile): Promise<void> {
  const { body, headers } = await download(file);
  // A new response, as a page cannot be opened from one that was redirected, and some hosts redirect index.html.
  await cache.put(file.path, new Response(body, { headers }));
}

async function storePictures(cache: Cache): Promise<void> {
  const { body } = await download(RELEASE.picturePack);
  const pack = (await new Response(body?.pipeThrough(new DecompressionStream('gzip'))).json()) as PicturePack;
  const headers = { 'Content-Type': 'image/svg+xml' };
  await Promise.all(Object.entries(pack).map(([path, svg]) => cache.put(path, new Response(svg, { headers }))));
  // The pack itself is not kept. This stands for all of its pictures.
  await cache.put(RELEASE.picturePack.path, new Response());
}

/** Downloads what the cache lacks: all of it at first, and again if the browser clears the cache and keeps the worker. */
async function fill(onDownloadStart?: () => void): Promise<void> {
  const cache = await caches.open(CACHE);
  const held = new Set((await cache.keys()).map(({ url }) => url));
  const missing = [RELEASE.picturePack, ...RELEASE.files].filter(({ path }) => !held.has(new URL(path, scope).href));
  if (missing.length > 0) onDownloadStart?.();
  await Promise.all(
    missing.map((file) => (file === RELEASE.picturePack ? storePictures(cache) : storeFile(cache, file))),
  );
}

/** A page asks with a port, on which it is told how the copy stands. */
function fillFor(page: MessagePort | undefined): Promise<void> {
  const tell = (state: OfflineState): void => page?.postMessage(state);
  return fill(() => tell('downloading')).then(
    () => tell('ready'),
    () => tell('failed'),
  );
}

/** A worker forgets its variables when idle, so each page's release is noted in that release's cache, under this key. */
const pageKey = (pageId: string): string => `pages/${pageId}`;

const notePage = async (pageId: string): Promise<void> =>
  (await caches.open(CACHE)).put(pageKey(pageId), new Response(CACHE));

/** Undefined for a page that came from the network. */
const cacheOfPage = async (pageId: string): Promise<string | undefined> =>
  (await caches.match(pageKey(pageId)))?.text();

/** Once the new page is open, deletes the earlier releases, unless another tab may still need one. */
async function deleteUnusedReleases(newPageId: string): Promise<void> {
  await self.clients.get(newPageId);
  const inUse = await Promise.all((await self.clients.matchAll()).map(({ id }) => cacheOfPage(id)));
  if (inUse.some((name) => name !== CACHE)) return;
  // Caches are listed oldest first. One that follows ours is the next release, still arriving.
  const names = await caches.keys();
  const earlier = names.slice(0, Math.max(0, names.indexOf(CACHE))).filter((name) => name.startsWith(CACHE_PREFIX));
  await Promise.all(earlier.map((name) => caches.delete(name)));
}

/** A host's `Vary` header must not hide a file from a request that differs from the one that fetched it. */
const find = (request: RequestInfo, cacheName?: string): Promise<Response | undefined> =>
  caches.match(request, { cacheName, ignoreVary: true });

async function findPage(event: FetchEvent): Promise<Response | undefined> {
  // On a full disk the note fails, and the page must still open.
  await notePage(event.resultingClientId).catch(() => undefined);
  event.waitUntil(deleteUnusedReleases(event.resultingClientId));
  const { origin, pathname } = new URL(event.request.url);
  const path = origin + pathname === scope ? 'index.html' : pathname;
  return find(path, CACHE);
}

async function findFile({ request, clientId }: FetchEvent): Promise<Response | undefined> {
  const cacheName = (await cacheOfPage(clientId)) ?? CACHE;
  // A page with no note may be of an earlier release, whose scripts only that release's cache holds.
  return (await find(request, cacheName)) ?? find(request);
}

self.addEventListener('install', (event) => event.waitUntil(fill().then(() => self.skipWaiting())));
self.addEventListener('message', (event) => event.waitUntil(fillFor(event.ports[0])));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const stored = event.request.mode === 'navigate' ? findPage(event) : findFile(event);
  event.respondWith(stored.catch(() => undefined).then((response) => response ?? fetch(event.request)));
});
