import * as v from 'valibot';
import { fingerprint, type OptionIndex, type Question } from '../../src/app/models/bank/question';
import { SOURCE_PATTERN } from '../../src/app/models/bank/source';

export const text = (min: number, max: number): v.GenericSchema<string> =>
  v.pipe(v.string(), v.trim(), v.minLength(min), v.maxLength(max));

const Sources = v.optional(v.array(v.pipe(v.string(), v.regex(SOURCE_PATTERN, 'a source is misspelt'))), []);

const RightOption = v.strictObject({
  right: text(1, 140),
  /** The wording first released, if `right` only says the same in other words. The question then keeps its progress. */
  was: v.optional(text(1, 140)),
});
const WrittenOption = v.union(
  [RightOption, v.strictObject({ wrong: text(1, 140) })],
  'an option is "right: text" or "wrong: text", of at most 140 characters',
);
const wording = (option: v.InferOutput<typeof WrittenOption>): string =>
  'right' in option ? option.right : option.wrong;

/** One entry of a topic's `questions.yaml`. The key is marked on its option, so it cannot be off by one. */
export const WrittenQuestion = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z-]+-\d{3}$/)),
  section: text(1, 80),
  text: text(10, 260),
  picture: v.optional(v.strictObject({ name: v.string(), alt: text(15, 300) })),
  options: v.pipe(
    v.strictTuple([WrittenOption, WrittenOption, WrittenOption]),
    v.check((options) => options.filter((option) => 'right' in option).length === 1, 'exactly one option is right'),
    v.check((options) => new Set(options.map(wording)).size === 3, 'the three options must differ'),
  ),
  explanation: text(100, 480),
  sources: Sources,
  /** Teaches a rule that changed recently, which older study material gets wrong. */
  reform: v.optional(v.boolean(), false),
  frequent: v.optional(v.boolean(), false),
});
export type WrittenQuestion = v.InferOutput<typeof WrittenQuestion>;

/** One entry of a common topic's `shared.yaml`: a question of the specific test that this topic asks too. */
export const WrittenPlacement = v.pick(WrittenQuestion, ['id', 'section', 'frequent']);

/** One entry of `glossary/terms.yaml`. */
export const WrittenTerm = v.strictObject({
  name: text(2, 50),
  meaning: text(15, 220),
  /** Left out when the name is the only wording to mark. */
  wordings: v.optional(v.array(text(2, 50))),
  except: v.optional(v.array(text(2, 50)), []),
  /** For whoever checks the meaning. They are not shipped. */
  sources: Sources,
});

/** `glossary/synonyms.yaml`. */
export const WrittenSynonyms = v.array(
  v.union([
    v.pipe(v.array(text(1, 50)), v.minLength(2)),
    v.strictObject({ typed: v.array(text(1, 50)), finds: v.array(text(1, 50)) }),
  ]),
);

/** A topic's `topic.yaml`. */
export const WrittenTopic = v.strictObject({ title: text(3, 60), order: v.pipe(v.number(), v.integer()) });

export const pictureAsset = (name: string): string => `img/${name}.svg`;

export function toQuestion(written: WrittenQuestion, topicId: string): Question {
  const [a, b, c] = written.options;
  return {
    id: written.id,
    topicId,
    text: written.text,
    options: [wording(a), wording(b), wording(c)],
    correctIndex: written.options.findIndex((option) => 'right' in option) as OptionIndex,
    key: fingerprint(
      written.options.flatMap((option) => ('right' in option ? (option.was ?? option.right) : [])).join(),
    ),
    explanation: written.explanation,
    sources: written.sources,
    imageAsset: written.picture ? pictureAsset(written.picture.name) : null,
    imageAlt: written.picture?.alt ?? null,
    lessonSection: written.section,
    frequent: written.frequent,
  };
}
