import { groupedBy, sortedBy, sum } from '../ordering';
import type { Relevance } from './relevance';
import type { EntryKind, SearchEntry } from './search-entries';

export interface Ranked extends Relevance {
  /** For a section, the best of its questions that answer. */
  readonly question?: SearchEntry;
}

/** A section explains what a question only touches. Signs lead only when the query describes one. */
const KIND_WEIGHTS = {
  usual: { term: 0.95, sign: 0.85, section: 1, guide: 0.95, question: 0.92 },
  forASign: { term: 0.8, sign: 1.25, section: 0.8, guide: 0.7, question: 0.75 },
} as const;
/** What each result of a kind leaves to the next, so that the first few are of several kinds. */
const LEFT_TO_THE_NEXT: Readonly<Record<EntryKind, number>> = {
  term: 0.85,
  sign: 0.97,
  section: 0.95,
  guide: 0.9,
  question: 0.92,
};
/** For a second result of the same name, such as the other test's section on the same subject. */
const REPEAT = 0.85;
/** A section's score, from the best, the second best and so on of its own words and its questions. */
const SHARES = [0.75, 0.22, 0.08, 0.04];
/** A result that scores less than this share of the best is noise. */
const FLOOR = 0.4;

/** Learners ride: "¿a cuánto puedo ir?" does not ask about a bus. */
export const isForRiders = (text: string): boolean => /\bmoto(cicleta)?s?\b/i.test(text);
const FOR_RIDERS = 1.06;

const forRiders = (one: Relevance): Relevance =>
  one.entry.kind === 'question' && isForRiders(one.entry.title) ? { ...one, score: one.score * FOR_RIDERS } : one;

/** A section is found by its questions too, even if it has none of the words itself. */
function withQuestions(found: readonly Relevance[], sections: ReadonlyMap<string, SearchEntry>): Ranked[] {
  const questions = sortedBy(
    found.filter(({ entry }) => entry.kind === 'question'),
    ({ score }) => -score,
  );
  const taught = groupedBy(
    questions.flatMap((question) =>
      [...new Set(question.entry.sections?.map((key) => sections.get(key)))].map((section) => ({ section, question })),
    ),
    ({ section }) => section,
  );
  const own = new Map(found.map((relevance) => [relevance.entry, relevance]));
  for (const entry of taught.keys()) {
    if (entry && !own.has(entry)) own.set(entry, { entry, score: 0, coverage: 0, shares: new Map() });
  }
  return [...own.values()].map((relevance) => {
    if (relevance.entry.kind !== 'section') return relevance;
    const best = (taught.get(relevance.entry) ?? []).map(({ question }) => question);
    const scores = [relevance, ...best].map(({ score }) => score).sort((a, b) => b - a);
    const score = sum([...SHARES.entries()], ([place, share]) => share * (scores[place] ?? 0));
    return { ...relevance, score, question: best[0]?.entry };
  });
}

/** One list of every kind, the best first. `sections` has each section by its key. */
export function ranked(
  found: readonly Relevance[],
  sections: ReadonlyMap<string, SearchEntry>,
  describesASign: boolean,
): Ranked[] {
  const weights = KIND_WEIGHTS[describesASign ? 'forASign' : 'usual'];
  const weighed = sortedBy(
    withQuestions(found.map(forRiders), sections).map((one) => ({
      ...one,
      score: one.score * weights[one.entry.kind],
    })),
    ({ score }) => -score,
  );
  const kept = weighed.filter(({ score }) => score >= FLOOR * (weighed[0]?.score ?? 0));
  const mixed = [...groupedBy(kept, ({ entry }) => entry.kind)].flatMap(([kind, ofKind]) =>
    ofKind.map((one, place) => {
      const isRepeat = ofKind.findIndex(({ entry }) => entry.title === one.entry.title) < place;
      return { ...one, score: one.score * LEFT_TO_THE_NEXT[kind] ** place * (isRepeat ? REPEAT : 1) };
    }),
  );
  return sortedBy(mixed, ({ score }) => -score);
}
