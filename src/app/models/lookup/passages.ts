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
type Matches = ReadonlyMap<Passage, Wording>;

/** Whether the `run` is among the `stems`, with nothing in between. */
export const hasRun = (stems: readonly string[], run: readonly string[]): boolean =>
  stems.some((_, start) => run.every((stem, offset) => stems[start + offset] === stem));

/** What is typed in the content's own words needs its stand-ins less. */
const OWN_WORD = { passages: 10, trustInOthers: 0.85 } as const;

/** How many plain mentions one in each role is worth. */
const MENTIONS: Readonly<Record<Role, number>> = { name: 3, look: 2.5, sentence: 1, context: 0.7 };
/** A question's wording is a whole sentence, so each word of it says less than a word of a name. */
const MENTIONS_IN_A_QUESTION = 1.8;

const mentionsIn = ({ role, entry }: Passage): number =>
  role === 'name' && entry.kind === 'question' ? MENTIONS_IN_A_QUESTION : MENTIONS[role];

/** How an entry has an idea. */
interface Presence {
  mentions: number;
  trust: number;
  readonly passages: Passage[];
}

function byEntry(matches: Matches): Map<SearchEntry, Presence> {
  const entries = new Map<SearchEntry, Presence>();
  for (const [passage, { trust }] of matches) {
    let presence = entries.get(passage.entry);
    if (!presence) entries.set(passage.entry, (presence = { mentions: 0, trust: 0, passages: [] }));
    presence.mentions += mentionsIn(passage);
    presence.trust = Math.max(presence.trust, trust);
    presence.passages.push(passage);
  }
  return entries;
}

export interface Occurrences {
  readonly matches: Matches;
  readonly entries: ReadonlyMap<SearchEntry, Presence>;
}

/** Each keystroke asks again for all the words before it, so this many ideas are remembered. */
const RECENT_IDEAS = 100;

/** Every passage, by each of its stems. */
export class Passages {
  private readonly byStem = new Map<string, Passage[]>();
  private readonly recent = new Map<string, Occurrences>();

  add(passage: Passage): void {
    if (this.recent.size) this.recent.clear();
    for (const stem of passage.stems) {
      const passages = this.byStem.get(stem);
      if (!passages) this.byStem.set(stem, [passage]);
      else if (passages.at(-1) !== passage) passages.push(passage);
    }
  }

  occurrencesOf(idea: Idea): Occurrences {
    const key = JSON.stringify(idea.wordings);
    const known = this.recent.get(key);
    if (known) return known;
    if (this.recent.size >= RECENT_IDEAS) this.recent.clear();
    const matches = this.matching(idea);
    const occurrences = { matches, entries: byEntry(matches) };
    this.recent.set(key, occurrences);
    return occurrences;
  }

  private matching({ wordings }: Idea): Matches {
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
