import * as v from 'valibot';
import { CardStates } from '../card-state';
import { Count } from '../time/day';
import { isRunning } from '../exam/exam';
import { Settings } from '../settings';
import { Archive, Losses, NEW_PROFILE, type Profile } from './profile';
import { Answers, ExamAttempts, FORMAT_VERSION, type Records } from './records';
import { HEAD_KEYS, PROFILE_KEYS, type StoredValues } from './stored-keys';
import { openTotals, storedTotals } from './stored-totals';

/** Records to an archive page. Rewriting one long array on every tap would soon take tenths of a second. */
export const PAGE_SIZE = { answers: 200, examAttempts: 25 } as const;
export type PagedList = keyof typeof PAGE_SIZE;

export const pageKeys = (list: PagedList, archive: Archive): string[] =>
  Array.from({ length: list === 'answers' ? archive.pages : archive.examPages }, (_, page) => `${list}.${page}`);

export const allPageKeys = (archive: Archive): string[] => [
  ...pageKeys('answers', archive),
  ...pageKeys('examAttempts', archive),
];

export function isWholePage(key: string, page: unknown): boolean {
  const list = key.startsWith('answers.') ? 'answers' : 'examAttempts';
  return v.is(list === 'answers' ? Answers : ExamAttempts, page) && page.length === PAGE_SIZE[list];
}

/** The archived part of a list, from pages that are known to be whole. */
export const archivedRecords = <List extends PagedList>(
  list: List,
  archive: Archive,
  pages: StoredValues,
): Records[List] => pageKeys(list, archive).flatMap((key) => pages[key]) as Records[List];

/** How many records there should be, by which a key that has gone missing is noticed. */
export const Counts = v.object({ answers: Count, exams: Count, cards: Count });
export type Counts = v.InferOutput<typeof Counts>;

const countsOf = ({ answers, examAttempts, cardStates, archive }: Profile): Counts => ({
  answers: archive.answers + answers.length,
  exams: archive.examPages * PAGE_SIZE.examAttempts + examAttempts.length,
  cards: Object.keys(cardStates).length,
});

/** Should the version key be lost, `counts` shows format 2 or later. Upgrading a later one from 2 changes nothing. */
export const formatOf = ({ schemaVersion, counts }: StoredValues): number =>
  v.is(Count, schemaVersion) ? schemaVersion : counts ? 2 : 0;

const Head = v.object({
  schemaVersion: v.literal(FORMAT_VERSION),
  counts: Counts,
  settings: Settings,
  answers: v.optional(Answers),
  examAttempts: v.optional(ExamAttempts),
  cardStates: v.optional(CardStates),
  archive: v.optional(Archive),
  losses: v.optional(Losses),
});

/**
 * The quick way in, from the head keys and the names of all keys. The profile lacks its archived exams.
 * Undefined if anything is old, missing, left over or invalid: that is for `repair.ts`.
 */
export function openHead(head: StoredValues, keys: readonly string[]): Profile | undefined {
  const totals = head['totals'] === undefined ? NEW_PROFILE.totals : openTotals(head['totals']);
  if (!totals || !v.is(Head, head)) return undefined;
  const profile: Profile = {
    settings: head.settings,
    answers: head.answers ?? NEW_PROFILE.answers,
    examAttempts: head.examAttempts ?? NEW_PROFILE.examAttempts,
    cardStates: head.cardStates ?? NEW_PROFILE.cardStates,
    archive: head.archive ?? NEW_PROFILE.archive,
    losses: head.losses ?? null,
    totals,
  };
  const { answers, exams, cards } = countsOf(profile);
  const { counts } = head;
  const addsUp = answers === counts.answers && exams === counts.exams && cards === counts.cards;
  const otherKeys = new Set(keys);
  for (const key of HEAD_KEYS) otherKeys.delete(key);
  const hasItsPages =
    otherKeys.size === profile.archive.pages + profile.archive.examPages &&
    allPageKeys(profile.archive).every((key) => otherKeys.has(key));
  return addsUp && answers === totals.answerCount && hasItsPages ? profile : undefined;
}

/**
 * Moves the oldest answers and exams to new pages, leaving between one and two pages' worth of each.
 * `profile` must not hold exams that are archived already.
 */
export function archived(profile: Profile, newId: string): { profile: Profile; pages: StoredValues } {
  const { archive, answers, examAttempts } = profile;
  const fullPages = (list: PagedList): number => Math.max(0, Math.floor(profile[list].length / PAGE_SIZE[list]) - 1);
  const answerPages = fullPages('answers');
  // Pages never change, so they wait while an exam is running.
  const examPages = examAttempts.slice(0, -PAGE_SIZE.examAttempts).some(isRunning) ? 0 : fullPages('examAttempts');
  if (answerPages + examPages === 0) return { profile, pages: {} };

  const grown: Archive = {
    id: archive.id || newId,
    pages: archive.pages + answerPages,
    answers: archive.answers + answerPages * PAGE_SIZE.answers,
    examPages: archive.examPages + examPages,
  };
  const newPages = (list: PagedList): [string, unknown][] =>
    pageKeys(list, grown)
      .slice(pageKeys(list, archive).length)
      .map((key, page) => [key, profile[list].slice(page * PAGE_SIZE[list], (page + 1) * PAGE_SIZE[list])]);
  return {
    profile: {
      ...profile,
      answers: answers.slice(answerPages * PAGE_SIZE.answers),
      examAttempts: examAttempts.slice(examPages * PAGE_SIZE.examAttempts),
      archive: grown,
    },
    pages: Object.fromEntries([...newPages('answers'), ...newPages('examAttempts')]),
  };
}

/** The head keys that hold `profile`: all of them, or those that differ from `before`. What is empty is not stored. */
export function headValues(profile: Profile, before?: Profile): StoredValues {
  const stored = (key: (typeof PROFILE_KEYS)[number]): unknown => {
    if (key !== 'settings' && profile[key] === NEW_PROFILE[key]) return null;
    return key === 'totals' ? storedTotals(profile.totals) : profile[key];
  };
  const entries = PROFILE_KEYS.filter((key) => profile[key] !== before?.[key]).map(
    (key) => [key, stored(key)] as const,
  );
  return {
    ...Object.fromEntries(before ? entries : entries.filter(([, value]) => value !== null)),
    counts: countsOf(profile),
    schemaVersion: FORMAT_VERSION,
  };
}
