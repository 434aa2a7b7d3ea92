import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import * as v from 'valibot';
import type { SignFamily } from '../../src/app/models/signs/sign';
import { readYaml } from './read-yaml';
import { pictureAsset, text } from './schema';

const WrittenSignFamily = v.strictObject({
  title: text(3, 60),
  order: v.pipe(v.number(), v.integer()),
  signs: v.array(
    v.strictObject({
      code: v.pipe(v.string(), v.regex(/^[PRS]-\d+[a-z]?$/)),
      name: text(3, 140),
      meaning: text(20, 360),
      look: v.optional(v.string(), ''),
      nicknames: v.optional(v.array(text(2, 50)), []),
      new: v.optional(v.boolean(), false),
    }),
  ),
});

/** Reads `signs/`, and passes each drawing's name to `usePicture`. */
export function readSigns(root: string, usePicture: (name: string, place: string) => void): SignFamily[] {
  const folder = join(root, 'signs');
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => ({ id: basename(name, '.yaml'), ...readYaml(WrittenSignFamily, join(folder, name)) }))
    .sort((a, b) => a.order - b.order)
    .map(({ id, title, signs }) => ({
      id,
      title,
      signs: signs.map(({ new: isNew, ...sign }) => {
        const drawing = `sign-${sign.code.toLowerCase()}`;
        usePicture(drawing, `${join(folder, id)}.yaml, sign ${sign.code}`);
        return { id: sign.code, ...sign, isNew, imageAsset: pictureAsset(drawing) };
      }),
    }));
}
