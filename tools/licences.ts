// Gathers the licences of everything that ships in the app into the file that About shows.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';

/** Besides the direct dependencies: what they bundle, and the libraries that pictures take pictograms from. */
const ALSO = ['@stencil/core', 'ionicons', '@kurkle/color', '@mdi/svg', '@rapideditor/mapillary_sprite_source'];

const packagesByText = new Map<string, string[]>();
for (const name of [...Object.keys(manifest.dependencies), ...ALSO].sort()) {
  const folder = join('node_modules', name);
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  const { license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as { license: string };
  const text = file ? readFileSync(join(folder, file), 'utf8').trim() : license;
  packagesByText.set(text, [...(packagesByText.get(text) ?? []), name]);
}

mkdirSync('src/assets', { recursive: true });
const sections = [...packagesByText].map(([text, names]) => `===== ${names.join(', ')}\n\n${text}\n`);
// The byte order mark tells a browser the encoding, which a static server does not.
writeFileSync('src/assets/licences.txt', `\uFEFF${sections.join('\n')}`);
