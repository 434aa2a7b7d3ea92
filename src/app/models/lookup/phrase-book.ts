/** The words from `from` up to, but not including, `to`. */
export interface Stretch<T> {
  readonly from: number;
  readonly to: number;
  /** One for each time that the phrase is listed, so none for a word that starts no phrase. */
  readonly values: readonly T[];
}

/** Phrases of one word or more, each with a value, to be recognised in a text. */
export class PhraseBook<T> {
  private readonly values = new Map<string, T[]>();
  private longest = 1;

  constructor(entries: readonly (readonly [phrase: readonly string[], value: T])[]) {
    for (const [words, value] of entries) this.add(words, value);
  }

  add(words: readonly string[], value: T): void {
    const phrase = words.join(' ');
    this.values.set(phrase, [...(this.values.get(phrase) ?? []), value]);
    this.longest = Math.max(this.longest, words.length);
  }

  /** Splits the words into phrases and single words. The longest phrase wins: "luz de gálibo" over "gálibo". */
  split(words: readonly string[]): Stretch<T>[] {
    const stretches: Stretch<T>[] = [];
    for (let from = 0; from < words.length;) {
      const phraseUpTo = (end: number): string => words.slice(from, end).join(' ');
      let to = Math.min(from + this.longest, words.length);
      while (to > from + 1 && !this.values.has(phraseUpTo(to))) to--;
      stretches.push({ from, to, values: this.values.get(phraseUpTo(to)) ?? [] });
      from = to;
    }
    return stretches;
  }
}
