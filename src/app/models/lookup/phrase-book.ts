import { stemsIn } from './stems';

/** The words from `from` up to, but not including, `to`. */
export interface Stretch<T> {
  readonly from: number;
  readonly to: number;
  /** Undefined for a word that starts no phrase. */
  readonly value: T | undefined;
}

/** Phrases of one word or more, each with a value, to be recognised in a text. */
export class PhraseBook<T> {
  private readonly values = new Map<string, T>();
  private readonly longest: number = 1;

  constructor(entries: readonly (readonly [phrase: string, value: T])[]) {
    for (const [phrase, value] of entries) {
      const stems = stemsIn(phrase);
      this.values.set(stems.join(' '), value);
      this.longest = Math.max(this.longest, stems.length);
    }
  }

  /** Splits the words into phrases and single words. The longest phrase wins: "luz de gálibo" over "gálibo". */
  split(stems: readonly string[]): Stretch<T>[] {
    const stretches: Stretch<T>[] = [];
    for (let from = 0; from < stems.length;) {
      const phraseUpTo = (end: number): string => stems.slice(from, end).join(' ');
      let to = Math.min(from + this.longest, stems.length);
      while (to > from + 1 && !this.values.has(phraseUpTo(to))) to--;
      stretches.push({ from, to, value: this.values.get(phraseUpTo(to)) });
      from = to;
    }
    return stretches;
  }
}
