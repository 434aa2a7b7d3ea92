import SearchableMap from 'minisearch/SearchableMap';
import { sortedBy } from '../ordering';

/** An unfinished word stands for this many whole ones at most, which keeps the first letters as quick as the rest. */
const COMPLETIONS = 6;
const LONGEST_WORD = 24;

/** Letters that sound alike are written alike: "belozidad" and "velocidad" give `belosidad`. */
const soundOf = (spelling: string): string =>
  spelling
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu?|k/g, 'c')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/ll|y/g, 'i')
    .replace(/(^|[^c])h/g, '$1')
    .replace(/v/g, 'b')
    .replace(/(\D)\1+/g, '$1');

/** How many letters may be wrong. A short word has too many neighbours, and a figure or a code is never a slip. */
const slipsAllowed = ({ length }: string): number => (length < 4 || length > LONGEST_WORD ? 0 : length < 8 ? 1 : 2);

/** The word with each pair of neighbouring letters swapped, which is one slip of the thumbs. */
const swaps = (word: string): string[] =>
  [...word.slice(1)].map((letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2));

export interface Correction {
  readonly spelling: string;
  /** 0 for a word that sounds the same. */
  readonly slips: number;
}

/** The spellings that search knows, and how often each is used. */
export class Vocabulary {
  private readonly uses = new Map<string, number>();
  private readonly spellings = new SearchableMap<true>();
  private readonly bySound = new SearchableMap<string[]>();

  add(spelling: string): void {
    const uses = this.uses.get(spelling) ?? 0;
    this.uses.set(spelling, uses + 1);
    if (uses) return;
    this.spellings.set(spelling, true);
    this.bySound.fetch(soundOf(spelling), () => []).push(spelling);
  }

  has(spelling: string): boolean {
    return this.uses.has(spelling);
  }

  /** The most used words that start like this. */
  completions(start: string): string[] {
    return this.mostUsedFirst([...this.spellings.atPrefix(start).keys()]).slice(0, COMPLETIONS);
  }

  /** The nearest known word, if any is near. */
  corrected(spelling: string): Correction | undefined {
    if (/\d/.test(spelling)) return undefined;
    const sound = soundOf(spelling);
    for (let slips = 0; slips <= slipsAllowed(spelling); slips++) {
      const swapped = slips ? swaps(spelling).flatMap((word) => this.bySound.get(soundOf(word)) ?? []) : [];
      const near = [...this.bySound.fuzzyGet(sound, slips).values()].flatMap(([spellings]) => spellings);
      const [nearest] = this.mostUsedFirst([...swapped, ...near]);
      if (nearest) return { spelling: nearest, slips };
    }
    return undefined;
  }

  private mostUsedFirst(spellings: readonly string[]): string[] {
    return sortedBy(spellings, (spelling) => -(this.uses.get(spelling) ?? 0));
  }
}
