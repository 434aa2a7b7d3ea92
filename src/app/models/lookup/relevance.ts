import { sortedBy, sum } from '../ordering';
import { hasRun, type Occurrences, type Passage, type Passages } from './passages';
import type { Idea } from './query';
import type { EntryKind, SearchEntry } from './search-entries';

/** How well an entry answers by its own words. */
export interface Relevance {
  readonly entry: SearchEntry;
  readonly score: number;
  /** The share of the query that it has, from 0 to 1, with rare words counting for more. */
  readonly coverage: number;
  /** The share of the query in each passage that has any of it. */
  readonly shares: ReadonlyMap<Passage, number>;
}

/** What adds up to the score, each from 0 to 1. */
const WEIGHTS = { mentions: 1, together: 0.5, named: 0.45, inOrder: 0.25 } as const;
/** Every idea is taken to be in `prior` entries more than it is, so that a word used once by chance does not take over. */
const RARITY = { prior: 10, ofUnknown: 2 } as const;
const WEAK_WEIGHT = 0.4;
/** A sentence is read under its title, and has this much of any idea that only the title has. */
const FROM_THE_TITLE = 0.75;
/** Only so many entries, the best by their mentions, are looked at closely. */
const CANDIDATES = 100;

/** As in BM25: each further mention adds less, and a long text needs more of them. */
const strengthOf = (mentions: number, { sentences }: SearchEntry): number =>
  mentions / (mentions + 0.6 + sentences.length / 25);

/** The entries among which an idea is rare or common: "moto" says little of a question, and much of a sign. */
export interface Population {
  readonly size: number;
  readonly kind?: EntryKind;
}

/** An idea of the query, as the content has it. */
interface Sought extends Occurrences {
  readonly isWeak: boolean;
  /** Its share of the query. */
  readonly weight: number;
}

/** The fewer entries have an idea, in any of its wordings, the more it weighs. One that none has weighs little. */
function weighed(ideas: readonly Idea[], passages: Passages, { size, kind }: Population): Sought[] {
  const hasStrong = ideas.some(({ isWeak }) => !isWeak);
  const sought = ideas.map((idea) => {
    const { matches, entries } = passages.occurrencesOf(idea);
    const having = kind ? [...entries.keys()].filter((entry) => entry.kind === kind).length : entries.size;
    const rarity = having ? Math.log(1 + size / (having + RARITY.prior)) : RARITY.ofUnknown;
    const isWeak = idea.isWeak && hasStrong;
    return { matches, entries, isWeak, weight: rarity * (isWeak ? WEAK_WEIGHT : 1) };
  });
  const total = sum(sought, ({ weight }) => weight);
  return sought.map((idea) => ({ ...idea, weight: idea.weight / total }));
}

/** The share of the query's neighbouring ideas that are neighbours in the passage too: "círculo rojo", "raya blanca". */
function inOrder(passage: Passage, sought: readonly Sought[]): number {
  const wordings = sought.map(({ matches }) => matches.get(passage)?.stems);
  const pairs = wordings.filter((stems, position) => {
    const next = wordings[position + 1];
    return stems && next && hasRun(passage.stems, [...stems, ...next]);
  });
  return pairs.length / Math.max(1, sought.length - 1);
}

function examined(entry: SearchEntry, mentions: number, sought: readonly Sought[]): Relevance {
  const shares = new Map<Passage, number>();
  let coverage = 0;
  const passages = new Set(sought.flatMap(({ entries }) => entries.get(entry)?.passages ?? []));
  for (const { matches, entries, weight } of sought) {
    const [first] = entries.get(entry)?.passages ?? [];
    if (!first) continue;
    coverage += weight;
    const inTitle = first.role === 'name' && entry.kind !== 'question' ? FROM_THE_TITLE : 0;
    for (const passage of passages) {
      const trust = matches.get(passage)?.trust ?? (passage.role === 'sentence' ? inTitle : 0);
      shares.set(passage, (shares.get(passage) ?? 0) + weight * trust);
    }
  }
  let [together, named] = [0, 0];
  for (const [passage, share] of shares) {
    together = Math.max(together, WEIGHTS.together * share + WEIGHTS.inOrder * inOrder(passage, sought));
    if (passage.role !== 'name' && passage.role !== 'look') continue;
    const typed = sum(sought, ({ matches }) => matches.get(passage)?.stems.length ?? 0);
    named = Math.max(named, share * Math.min(1, typed / passage.stems.length));
  }
  return { entry, score: WEIGHTS.mentions * mentions + together + WEIGHTS.named * named, coverage, shares };
}

/**
 * An entry need not have every idea. It scores for how much of the query it mentions, for having it in one passage and in
 * the same order, and for having a name that says the same and little else.
 */
export function relevances(ideas: readonly Idea[], passages: Passages, population: Population): Relevance[] {
  const sought = weighed(ideas, passages, population);
  const mentions = new Map<SearchEntry, number>();
  for (const { entries, weight, isWeak } of sortedBy(sought, ({ isWeak }) => Number(isWeak))) {
    for (const entry of (isWeak ? mentions : entries).keys()) {
      const presence = entries.get(entry);
      if (!presence) continue;
      const strength = weight * presence.trust * strengthOf(presence.mentions, entry);
      mentions.set(entry, (mentions.get(entry) ?? 0) + strength);
    }
  }
  // Sorting bare numbers is several times quicker than sorting the entries.
  const least = Float64Array.from(mentions.values()).sort().at(-CANDIDATES) ?? 0;
  return sortedBy(
    [...mentions].filter(([, strength]) => strength >= least),
    ([, strength]) => -strength,
  )
    .slice(0, CANDIDATES)
    .map(([entry, strength]) => examined(entry, strength, sought));
}
