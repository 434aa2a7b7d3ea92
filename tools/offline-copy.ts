// Adds the service worker and its pack of pictures to a build. It records each file's hash, so it must come last.
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import type { PicturePack, Release, ReleaseFile } from '../src/worker/release';
import { filesUnder } from './files-under';

/** Browsers look for the next release under the name that theirs had, so it never changes. */
const WORKER = 'ngsw-worker.js';
/** Not `.gz`, which some servers would have the browser unpack on the way. */
const PICTURE_PACK = 'pictures.pack';

const isPicture = (path: string): boolean => path.startsWith('assets/content/') && path.endsWith('.svg');

export function addOfflineCopy(folder: string): void {
  const read = (path: string): Buffer => readFileSync(join(folder, path));
  const describe = (path: string): ReleaseFile => ({
    path,
    integrity: `sha256-${hash('sha256', read(path), 'base64')}`,
  });
  const paths = filesUnder(folder)
    .map((file) => relative(folder, file).replaceAll(sep, '/'))
    .filter((path) => path !== WORKER && path !== PICTURE_PACK)
    .sort();

  const pack: PicturePack = Object.fromEntries(paths.filter(isPicture).map((path) => [path, read(path).toString()]));
  writeFileSync(join(folder, PICTURE_PACK), gzipSync(JSON.stringify(pack), { level: 9 }));

  const contents = {
    files: paths.filter((path) => !isPicture(path)).map(describe),
    picturePack: describe(PICTURE_PACK),
  };
  const release: Release = { id: hash('sha256', JSON.stringify(contents)), ...contents };
  buildSync({
    entryPoints: ['src/worker/service-worker.ts'],
    outfile: join(folder, WORKER),
    define: { RELEASE: JSON.stringify(release) },
    bundle: true,
    minify: true,
  });
}

if (import.meta.main) addOfflineCopy('www');
