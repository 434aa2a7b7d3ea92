import type { Idea, Wording } from './query';
import type { SearchEntry } from './search-entries';

export type Role = 'name' | 'look' | 'sentence' | 'context';

/** A short piece of an entry: its title, another name, a sentence. Words count for more when they share one. */
export interface Passage {
  readonly entry: SearchEntry;
  readonly role: Role;
  readonly text: string;
  /** The telling ones, in order. */
  readonly stems: readonly string[];
}

/** The passages that have an idea, each with the surest wording in which it does. */
export type Matches = ReadonlyMap<Passage, Wording>;

/** Whether the `run` is among the `stems`, with nothing in between. */
export const hasRun = (stems: readonly string[], run: readonly string[]): boolean =>
  stems.some((_, start) => run.every((stem, offset) => stems[start + offset] === stem));

/** What is typed in the content's own words needs its stand-ins less. */
const OWN_WORD = { passages: 10, trustInOthers: 0.85 } as const;

/** Every passage, by each of its stems. */
export class Passages {
  private readonly byStem = new Map<string, Passage[]>();

  add(passage: Passage): void {
    for (const stem of passage.stems) {
      const passages = this.byStem.get(stem);
      if (!passages) this.byStem.set(stem, [passage]);
      else if (passages.at(-1) !== passage) passages.push(passage);
    }
  }

  matching({ wordings }: Idea): Matches {
    const matches = new Map<Passage, Wording>();
    let isOwnWord = false;
    for (const [place, meant] of wordings.entries()) {
      if (place === 1) isOwnWord = matches.size >= OWN_WORD.passages;
      const wording = isOwnWord ? { ...meant, trust: meant.trust * OWN_WORD.trustInOthers } : meant;
      const { stems, trust } = wording;
      const rarest = stems.map((stem) => this.byStem.get(stem) ?? []).reduce((a, b) => (a.length < b.length ? a : b));
      for (const passage of rarest) {
        const isSurer = trust > (matches.get(passage)?.trust ?? 0);
        if (isSurer && (stems.length === 1 || hasRun(passage.stems, stems))) matches.set(passage, wording);
      }
    }
    return matches;
  }
}
