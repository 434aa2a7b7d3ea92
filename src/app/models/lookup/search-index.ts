import MiniSearch, { type Query, type QueryCombination } from 'minisearch';
import { groupedBy, sortedBy } from '../ordering';
import { PhraseBook } from './phrase-book';
import type { EntryKind, SearchEntry } from './search-entries';
import { isTelling, spellingsIn, stemOf, stemsIn } from './stems';
import { Vocabulary } from './vocabulary';

/** Wordings that mean the same, such as "rotonda" and "glorieta". */
export type Synonyms = readonly (readonly string[])[];

export interface Hit {
  readonly entry: SearchEntry;
  /** The stems by which it was found. */
  readonly stems: readonly string[];
}

export interface HitGroup {
  readonly kind: EntryKind;
  readonly hits: readonly Hit[];
}

export interface Findings {
  /** The kind with the best hit comes first. */
  readonly groups: readonly HitGroup[];
  /** Nothing has every word, so these have only some. */
  readonly isPartial: boolean;
}

export const SHORTEST_QUERY = 2;
/** Later words are ignored, so a pasted page costs no more than a question. */
const LONGEST_QUERY_WORDS = 24;

const FIELD_WEIGHTS = { title: 4, aliases: 3, topic: 1, body: 1 };
/** There are many questions on any subject, and they would bury the one section that explains it. */
const KIND_WEIGHTS: Readonly<Record<EntryKind, number>> = { term: 1.2, sign: 1, section: 1.4, question: 0.5 };
/** For a word other than the one typed: its completion or its synonym. */
const STAND_IN_WEIGHT = 0.6;

const all = (queries: Query[]): QueryCombination => ({ combineWith: 'AND', queries });
const any = (queries: Query[]): QueryCombination => ({ combineWith: 'OR', queries });

/** Finds entries by what a learner types, forgiving accents, plurals, slips and everyday words. */
export class SearchIndex {
  private readonly entries: SearchEntry[] = [];
  private readonly vocabulary = new Vocabulary();
  private readonly synonyms: PhraseBook<readonly string[]>;
  private readonly index = new MiniSearch<SearchEntry & { position: number }>({
    idField: 'position',
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: spellingsIn,
    processTerm: (spelling): string | null => this.learn(spelling),
    searchOptions: { boost: FIELD_WEIGHTS, tokenize: (stem): string[] => [stem], processTerm: (stem): string => stem },
  });

  constructor(synonyms: Synonyms) {
    this.synonyms = new PhraseBook(synonyms.flatMap((group) => group.map((wording) => [wording, group] as const)));
    for (const spelling of synonyms.flat().flatMap(spellingsIn)) this.learn(spelling);
  }

  add(entry: SearchEntry): void {
    this.index.add({ ...entry, position: this.entries.push(entry) - 1 });
  }

  /** `heldBack` has the ids of questions to leave out. */
  find(typed: string, heldBack: readonly string[] = []): Findings {
    const { parts, stems } = this.understand(typed);
    const whole = this.hitsOf(all(parts), stems, heldBack);
    const isPartial = !whole.length && parts.length > 1;
    const hits = isPartial ? this.hitsOf(any(parts), stems, heldBack) : whole;
    const groups = [...groupedBy(hits, ({ entry }) => entry.kind)].map(([kind, ofKind]) => ({ kind, hits: ofKind }));
    return { groups, isPartial: isPartial && hits.length > 0 };
  }

  private learn(spelling: string): string | null {
    const stem = stemOf(spelling);
    if (!isTelling(stem)) return null;
    this.vocabulary.add(stem);
    return stem;
  }

  /** A part for each word or phrase, with all that may stand for it, and the telling stems as they were meant. */
  private understand(typed: string): { parts: Query[]; stems: string[] } {
    const written = stemsIn(typed).slice(0, LONGEST_QUERY_WORDS);
    const last = written.at(-1) ?? '';
    // "para" alone is on its way to "parada". After another word it is only a filler.
    const mayGoOn = !/\s$/.test(typed) && !/^[\d,.]+$/.test(last) && (written.length === 1 || isTelling(last));
    const completions = mayGoOn && last ? this.vocabulary.completions(last) : [];
    const isUnfinished = (position: number): boolean => completions.length > 0 && position === written.length - 1;
    const stems = written.map((stem, position) =>
      isUnfinished(position) || !isTelling(stem) ? stem : this.vocabulary.corrected(stem),
    );
    const parts = this.synonyms.split(stems).flatMap(({ from, to, value: synonyms = [] }) => {
      const endings = to - from === 1 && isUnfinished(from) ? completions : [];
      // "rotond" is no word of the law's, so it needs the synonyms of the word that it will become.
      const [likeliest] = synonyms.length ? [] : this.synonyms.split(endings.slice(0, 1));
      const wordings = [
        stems.slice(from, to),
        ...endings.map((stem) => [stem]),
        ...(likeliest?.value ?? synonyms).map(stemsIn),
      ].map((wording) => wording.filter(isTelling));
      const distinct = new Map(wordings.filter(({ length }) => length).map((wording) => [wording.join(), wording]));
      return distinct.size ? [any([...distinct.values()].map(all))] : [];
    });
    return { parts, stems: stems.filter(isTelling) };
  }

  private hitsOf(query: Query, stems: readonly string[], heldBack: readonly string[]): Hit[] {
    const results = this.index.search(query, { boostTerm: (stem) => (stems.includes(stem) ? 1 : STAND_IN_WEIGHT) });
    const hits = results.flatMap(({ id, score, terms }) => {
      const entry = this.entries[id as number];
      if (!entry || (entry.kind === 'question' && heldBack.includes(entry.id))) return [];
      return [{ entry, stems: terms, score: score * KIND_WEIGHTS[entry.kind] * closeness(entry, terms, stems) }];
    });
    return sortedBy(hits, ({ score }) => -score);
  }
}

const NAMED_WEIGHT = 10;

/** What is asked for by its whole name or its code goes before whatever only mentions it. */
function closeness({ kind, id, title }: SearchEntry, found: readonly string[], typed: readonly string[]): number {
  if (kind === 'question') return 1;
  if (kind === 'sign' && typed.includes(stemOf(id))) return NAMED_WEIGHT ** 2;
  const name = stemsIn(title).filter(isTelling);
  return name.length >= typed.length && name.every((stem) => found.includes(stem)) ? NAMED_WEIGHT : 1;
}
