import { PhraseBook } from './phrase-book';
import { isTelling, isWeak, stemOf, stemsIn } from './stems';
import { Vocabulary } from './vocabulary';
import { spellingsIn } from './words';

/** Typing any of the first wordings finds the second too: "rotonda" finds "glorieta". */
export type Synonyms = readonly { readonly typed: readonly string[]; readonly finds: readonly string[] }[];

/** In characters. What follows the longest is ignored, so a pasted page costs no more than a question. */
export const QUERY_LENGTH = { shortest: 2, longest: 200 } as const;

/** Telling stems that must come together, and how surely they are what was meant, from 0 to 1. */
export interface Wording {
  readonly stems: readonly string[];
  readonly trust: number;
}

/** One thing that the learner asks about: a word or a phrase, with all that may stand for it. */
export interface Idea {
  /** What was typed comes first. */
  readonly wordings: readonly Wording[];
  /** Too general to find anything by, if there is another to go on. */
  readonly isWeak: boolean;
}

/** In letters. */
const BEGUN = 3;

const TRUST = { synonym: 0.9, completion: 0.8, bySlips: [1, 0.8, 0.5] } as const;

/** Ways to open a question, whose words would be telling anywhere else. */
const OPENINGS = [
  'qué pasa',
  'qué ocurre',
  'qué me pasa',
  'qué te pasa',
  'qué me puede pasar',
  'hace falta',
  'qué diferencia hay entre',
  'diferencia entre',
  'en caso de',
  'es verdad',
  'es legal',
  'se llama',
  'no sé',
  'a partir de',
  'a la hora de',
  'está permitido',
  'cómo funciona',
];

/** Turns what a learner types into ideas, forgiving accents, word endings, slips and everyday words. */
export class QueryReader {
  private readonly vocabulary = new Vocabulary();
  private readonly stems = new Set<string>();
  /** An opening has no wordings. */
  private readonly phrases = new PhraseBook<readonly (readonly string[])[]>(
    OPENINGS.map((opening) => [stemsIn(opening), []]),
  );

  addSynonyms({ typed, finds }: Synonyms[number]): void {
    const wordings = finds.map(stemsIn);
    for (const wording of typed) this.phrases.add(this.learn(wording), wordings);
  }

  /** Adds a text's words to those that can be typed, and returns their stems. */
  learn(text: string): string[] {
    return spellingsIn(text).map((spelling) => {
      const stem = stemOf(spelling);
      this.vocabulary.add(spelling);
      this.stems.add(stem);
      return stem;
    });
  }

  ideasIn(typed: string): Idea[] {
    // Text that is pasted from a page may have invisible marks, such as soft hyphens, inside its words.
    const spellings = spellingsIn(typed.slice(0, QUERY_LENGTH.longest).replace(/\p{Cf}/gu, ''));
    const endings = /[\p{L}\d]$/u.test(typed) ? this.endingsOf(spellings) : [];
    // A word that has barely begun could be anything, and would only make the results jump.
    if (endings.length && spellings.length > 1 && (spellings.at(-1)?.length ?? 0) < BEGUN) {
      return this.ideasIn(`${spellings.slice(0, -1).join(' ')} `);
    }
    const words = spellings.map((spelling, position) =>
      this.meant(spelling, position === spellings.length - 1 ? endings[0] : undefined),
    );
    return this.phrases.split(words.map(({ stem }) => stem)).flatMap(({ from, to, values: groups }): Idea[] => {
      if (groups.some(({ length }) => !length)) return [];
      const own = words.slice(from, to);
      const trust = Math.min(...own.map((word) => word.trust));
      const wordings = distinct([
        { stems: own.map(({ stem }) => stem), trust },
        ...groups.flat().map((stems) => ({ stems, trust: trust * TRUST.synonym })),
        ...(from === words.length - 1 ? endings : []).map((stem) => ({ stems: [stem], trust: TRUST.completion })),
      ]);
      return wordings.length ? [{ wordings, isWeak: own.length === 1 && own.every(({ stem }) => isWeak(stem)) }] : [];
    });
  }

  /** The stems that the last word may be on its way to. A whole word is taken as it is: "moto" is not "motor". */
  private endingsOf(spellings: readonly string[]): string[] {
    const last = spellings.at(-1) ?? '';
    // "para" alone is on its way to "parada". After another word it is only a filler.
    const isWhole = isTelling(stemOf(last)) ? this.vocabulary.has(last) : spellings.length > 1;
    return isWhole || /^\d/.test(last) ? [] : this.vocabulary.completions(last).map(stemOf).filter(isTelling);
  }

  /** A known word stays as it is, so "casco" never finds "caso". */
  private meant(spelling: string, ending: string | undefined): { stem: string; trust: number } {
    const stem = stemOf(spelling);
    if (this.stems.has(stem) || !isTelling(stem)) return { stem, trust: 1 };
    if (ending) return { stem: ending, trust: 1 };
    const correction = this.vocabulary.corrected(spelling);
    if (!correction) return { stem, trust: 1 };
    return { stem: stemOf(correction.spelling), trust: TRUST.bySlips[correction.slips] ?? 0 };
  }
}

/** Without fillers, and each once, as it first appears. */
function distinct(wordings: readonly Wording[]): Wording[] {
  const byStems = new Map<string, Wording>();
  for (const wording of wordings) {
    const stems = wording.stems.filter(isTelling);
    if (stems.length && !byStems.has(stems.join())) byStems.set(stems.join(), { ...wording, stems });
  }
  return [...byStems.values()];
}
