import { isExamOver } from './figures/countdown';
import { type Day, daysBetween, localDay } from './time/day';
import type { Outcome, Settings } from './settings';
import { TESTS, type TestId, type TheoryTest } from './theory-test';

/** A test that this learner has to sit for real: when, and how it went. */
export interface Sitting {
  readonly test: TheoryTest;
  readonly date: Day | null;
  readonly outcome: Outcome;
}

export type DatedSitting = Sitting & { readonly date: Day };

/** Where the settings keep each test's date and outcome. */
const FIELDS = {
  specific: { date: 'examDate', outcome: 'outcome' },
  common: { date: 'commonExamDate', outcome: 'commonOutcome' },
} as const;

export const testsSat = ({ commonTest }: Settings): TestId[] => (commonTest ? ['specific', 'common'] : ['specific']);

export const sittingsOf = (settings: Settings): Sitting[] =>
  testsSat(settings).map((id) => ({
    test: TESTS[id],
    date: settings[FIELDS[id].date],
    outcome: settings[FIELDS[id].outcome],
  }));

/** The tests that are still to be passed. */
export const testsPending = (settings: Settings): TestId[] =>
  sittingsOf(settings).flatMap(({ test, outcome }) => (outcome === 'passed' ? [] : test.id));

/** The tests that practice draws on: those still to be passed, or all of them once none is. */
export const testsStudied = (settings: Settings): TestId[] =>
  testsPending(settings).length ? testsPending(settings) : testsSat(settings);

/** Neither sat nor reported, whether or not it has a date. */
export const isToCome = ({ date, outcome }: Sitting, now: Date): boolean => !outcome && !isExamOver(date, now);

/** The sittings that the plan works towards, the nearest first. */
export const sittingsAhead = (settings: Settings, now: Date): DatedSitting[] =>
  sittingsOf(settings)
    .filter((sitting): sitting is DatedSitting => !!sitting.date && isToCome(sitting, now))
    .sort((a, b) => daysBetween(b.date, a.date));

/** Those that are still to come: the nearest first, and one with no date last. */
export const sittingsToCome = (settings: Settings, now: Date): Sitting[] => [
  ...sittingsAhead(settings, now),
  ...sittingsOf(settings).filter((sitting) => !sitting.date && isToCome(sitting, now)),
];

/** What Home counts down to: the nearest sittings ahead, or else those that have no date. */
export function nextSittings(settings: Settings, now: Date): Sitting[] {
  const ahead = sittingsAhead(settings, now);
  if (ahead.length) return ahead.filter(({ date }) => date === ahead[0]?.date);
  return sittingsOf(settings).filter((sitting) => isToCome(sitting, now));
}

/**
 * The sittings whose outcome can be told or changed, which is from the exam's day on, as it may be in the morning.
 * One leads Home when it waits for the learner (how did it go? when is the next try?), or was the last to be passed.
 */
export function reportsOf(sittings: readonly Sitting[], now: Date): { leading: Sitting[]; others: Sitting[] } {
  const reports = sittings.filter(({ date, outcome }) => outcome ?? (date && date <= localDay(now)));
  const leading = sittings.every(({ outcome }) => outcome === 'passed')
    ? sittings.toSorted((a, b) => (a.date ?? '').localeCompare(b.date ?? '')).slice(-1)
    : reports.filter(({ date, outcome }) => (outcome ? outcome === 'failed' : isExamOver(date, now)));
  return { leading, others: reports.filter((sitting) => !leading.includes(sitting)) };
}

export const withOutcome = (test: TestId, outcome: Outcome): Partial<Settings> => ({ [FIELDS[test].outcome]: outcome });

/**
 * A new date opens the question of how it went again; a pass outlasts only the clearing of its date. A test that has
 * no date yet takes the other's.
 */
export function withExamDate(settings: Settings, test: TestId, date: Day | null): Partial<Settings> {
  if (date && date === settings[FIELDS[test].date]) return {};
  const moved = sittingsOf(settings).filter((other) => other.test.id === test || (!other.date && !other.outcome));
  return Object.fromEntries(
    moved.flatMap(({ test: { id }, outcome }) => [
      [FIELDS[id].date, date],
      [FIELDS[id].outcome, !date && outcome === 'passed' ? outcome : null],
    ]),
  );
}

/**
 * Turning the common test off forgets nothing. Turned on with no date, it takes the specific one's, if still ahead.
 * A date that went by with no outcome counts as none.
 */
export function withCommonTest(settings: Settings, commonTest: boolean, now: Date): Partial<Settings> {
  const { commonExamDate, commonOutcome } = settings;
  if (!commonTest || commonOutcome || (commonExamDate && !isExamOver(commonExamDate, now))) return { commonTest };
  const [specific] = sittingsAhead({ ...settings, commonTest: false }, now);
  return { commonTest, commonExamDate: specific?.date ?? null };
}
