import SearchableMap from 'minisearch/SearchableMap';
import { sortedBy } from '../ordering';

/** An unfinished word stands for this many whole ones at most, which keeps the first letters as quick as the rest. */
const COMPLETIONS = 8;

/** How many letters may be wrong. A short word has too many neighbours, and a figure or a code is never a slip. */
const slipsAllowed = (stem: string): number => (stem.length < 4 || /\d/.test(stem) ? 0 : stem.length < 7 ? 1 : 2);

/** The word with each pair of neighbouring letters swapped, which is one slip of the thumbs. */
const swaps = (stem: string): string[] =>
  [...stem.slice(1)].map((letter, index) => stem.slice(0, index) + letter + stem.charAt(index) + stem.slice(index + 2));

/** The stems that search knows, and how often each is used. */
export class Vocabulary {
  private readonly uses = new Map<string, number>();
  private readonly tree = new SearchableMap<true>();

  add(stem: string): void {
    const uses = this.uses.get(stem) ?? 0;
    this.uses.set(stem, uses + 1);
    if (!uses) this.tree.set(stem, true);
  }

  /** The most used stems that start like this. A whole word goes on only to commoner ones: "moto" is not "motor". */
  completions(start: string): string[] {
    const least = this.uses.get(start) ?? 0;
    const likely = [...this.tree.atPrefix(start).keys()].filter((stem) => (this.uses.get(stem) ?? 0) >= least);
    return this.mostUsedFirst(likely).slice(0, COMPLETIONS);
  }

  /** The stem itself if it is known, so that "casco" never finds "caso". Otherwise the nearest one, if any is near. */
  corrected(stem: string): string {
    const slips = slipsAllowed(stem);
    if (!slips || this.uses.has(stem)) return stem;
    const within = (distance: number): string[] => [...this.tree.fuzzyGet(stem, distance).keys()];
    const nearest = [...swaps(stem).filter((swapped) => this.uses.has(swapped)), ...within(1)];
    return this.mostUsedFirst(nearest.length ? nearest : within(slips))[0] ?? stem;
  }

  private mostUsedFirst(stems: readonly string[]): string[] {
    return sortedBy(stems, (stem) => -(this.uses.get(stem) ?? 0));
  }
}
