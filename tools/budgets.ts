// Fails the build when www/ outgrows its byte budgets.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { filesUnder } from './files-under';

const bytes = (files: Iterable<string>): number => [...files].reduce((sum, file) => sum + statSync(file).size, 0);

/** The page's scripts and styles, and what they import. Home is among them; a browser test checks that it needs no more. */
function startUpFiles(): Set<string> {
  const named = (file: string, pattern: RegExp): string[] =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, name = '']) => join('www', name));
  const files = new Set(named('www/index.html', /(?:src|href)="([^"]+\.(?:js|css))"/g));
  for (const file of files) named(file, /(?:from|import)\s*["'`]\.\/([^"'`]+\.js)/g).forEach((name) => files.add(name));
  return files;
}

const budgets = [
  { what: 'JS and CSS before Home', size: bytes(startUpFiles()), limit: 560_000 },
  { what: 'Content', size: bytes(filesUnder('www/assets/content')), limit: 3_700_000 },
  { what: 'All of www/', size: bytes(filesUnder('www')), limit: 5_500_000 },
];
for (const { what, size, limit } of budgets) {
  console.log(`${what}: ${Math.round(size / 1000)} of ${limit / 1000} kB${size > limit ? ', OVER BUDGET' : ''}`);
  if (size > limit) process.exitCode = 1;
}
