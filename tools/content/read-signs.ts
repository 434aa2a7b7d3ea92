import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import * as v from 'valibot';
import { SOURCE_PATTERN } from '../../src/app/models/bank/source';
import type { DrillEntry } from '../../src/app/models/signs/drill';
import type { SignFamily } from '../../src/app/models/signs/sign';
import { ContentError } from './content-error';
import { readYaml } from './read-yaml';
import { pictureAsset, text } from './schema';
import { drillOf } from './sign-drill';

const NEVER_TOGETHER = 'never-together.yaml';
const CODE = /^[MPRSV]-\d+(?:\.\d+|[a-z])?$/;

const signFields = {
  /** Left out when it is `sign-<id>`. */
  picture: v.optional(v.string()),
  name: text(3, 140),
  meaning: text(20, 360),
  look: text(15, 160),
  nicknames: v.optional(v.array(text(2, 50)), []),
  /** Its option in the drill. */
  answer: text(5, 110),
  /** The ids of the signs whose answers are its wrong options. */
  like: v.strictTuple([v.string(), v.string()]),
  /** Came in with the catalogue of 2025. */
  new: v.optional(v.boolean(), false),
};

/** A sign with one official code is known by it. Any other has an id of ours, which cannot pass for a code. */
const WrittenSign = v.variant('id', [
  v.strictObject({ id: v.optional(v.never()), code: v.pipe(v.string(), v.regex(CODE)), ...signFields }),
  v.strictObject({ id: v.pipe(v.string(), v.regex(/^[a-z-]+$/)), code: v.optional(text(3, 40)), ...signFields }),
]);

const WrittenFamily = v.strictObject({
  title: text(3, 60),
  order: v.pipe(v.number(), v.integer()),
  /** Left out for vertical signs, each of which is its own source. */
  source: v.optional(v.pipe(v.string(), v.regex(SOURCE_PATTERN))),
  signs: v.array(WrittenSign),
});

export interface SignsSource {
  readonly families: readonly SignFamily[];
  readonly drill: readonly DrillEntry[];
}

/** Reads and checks `signs/`, and passes each drawing's name to `usePicture`. */
export function readSigns(root: string, usePicture: (name: string, place: string) => void): SignsSource {
  const folder = join(root, 'signs');
  const names = existsSync(folder) ? readdirSync(folder) : [];
  const ids = new Set<string>();

  const families = names
    .filter((name) => name.endsWith('.yaml') && name !== NEVER_TOGETHER)
    .map((name) => {
      const file = join(folder, name);
      const { signs: written, source, ...family } = readYaml(WrittenFamily, file);
      const signs = written.map(({ picture, answer, like, new: isNew, ...fields }) => {
        const id = fields.id ?? fields.code;
        const [place, drawing] = [`${file}, sign ${id}`, picture ?? `sign-${id.toLowerCase()}`];
        if (ids.has(id)) throw new ContentError(place, 'this id is already in use');
        ids.add(id);
        usePicture(drawing, place);
        const sign = { id, ...fields, code: fields.code ?? null, isNew, imageAsset: pictureAsset(drawing), like };
        return { sign, answer, source: source ?? `Señal ${id}`, place };
      });
      return { id: basename(name, '.yaml'), ...family, isVertical: !source, signs };
    })
    .sort((a, b) => a.order - b.order);

  const file = join(folder, NEVER_TOGETHER);
  const neverTogether = names.includes(NEVER_TOGETHER) ? readYaml(v.array(v.array(v.string())), file) : [];
  const unknown = neverTogether.flat().find((id) => !ids.has(id));
  if (unknown) throw new ContentError(file, `there is no sign "${unknown}"`);

  return {
    families: families.map(({ id, title, isVertical, signs }) => ({
      id,
      title,
      isVertical,
      signs: signs.map(({ sign }) => sign),
    })),
    drill: drillOf(
      families.flatMap(({ signs }) => signs),
      neverTogether,
    ),
  };
}
