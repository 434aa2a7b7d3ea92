/** A word of a text, and where it is. */
export interface Word {
  readonly stem: string;
  readonly start: number;
  readonly end: number;
}

/** A code (`R-104`, `r 104`), a figure (`0,25`, `1.000`) or a plain word. */
const WORD = /(?:\p{L}-|[prsv] )\d+\p{L}?(?![\p{L}\d])|\d+(?:[,.]\d+)+|[\p{L}\p{M}\p{N}]+/giu;

/** Without capitals or accents. */
export const folded = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The same few thousand words come up again and again, and working out their stems would be most of a search's cost. */
const stemsBySpelling = new Map<string, string>();

/**
 * What a word's spellings have in common: "Arcén" and "arcenes" give `arcen`, "luz" and "luces" give `luc`, and "R-104"
 * and "r104" give `r104`.
 */
export function stemOf(word: string): string {
  const known = stemsBySpelling.get(word);
  if (known !== undefined) return known;
  const plain = folded(word).replace(/[- ]/, '');
  const stem = /\d/.test(plain) ? plain : plain.replace(/^(.{3,}?)[es]+$/, '$1').replace(/z$/, 'c');
  stemsBySpelling.set(word, stem);
  return stem;
}

/** The words of a text as they are written. */
export const spellingsIn = (text: string): string[] => text.match(WORD) ?? [];

export const stemsIn = (text: string): string[] => spellingsIn(text).map(stemOf);

export const wordsIn = (text: string): Word[] =>
  [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    stem: stemOf(word),
    start: index,
    end: index + word.length,
  }));

/** Words that say nothing of what is sought. */
const FILLERS = new Set(
  stemsIn(`a al como con cual cuando cuanto cuanta cuantos de debe debo del donde e el en es esta este hay la las le lo los me mi
    o para por puede puedo que se ser si significa son su sus te tengo tu un una unas uno unos y`),
);
export const isTelling = (stem: string): boolean => !FILLERS.has(stem);
