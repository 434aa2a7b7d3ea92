import { standingOf } from './exam-standing';
import { type Day, daysBetween } from './time/day';
import type { Outcome, Settings } from './settings';
import { TESTS, type TestId, type TheoryTest } from './theory-test';

/** A test that this learner has to sit for real: when, and how it went. */
export interface Sitting {
  readonly test: TheoryTest;
  readonly date: Day | null;
  readonly outcome: Outcome;
  /** Whether the law spares the learner this test. */
  readonly isExempt: boolean;
}

export type DatedSitting = Sitting & { readonly date: Day };

/** Where the settings keep each test's date and outcome. */
export const FIELDS = {
  specific: { date: 'examDate', outcome: 'outcome' },
  common: { date: 'commonExamDate', outcome: 'commonOutcome' },
} as const;

export const testsSat = ({ commonTest }: Settings): TestId[] => (commonTest ? ['specific', 'common'] : ['specific']);

export const sittingOf = (settings: Settings, test: TestId): Sitting => ({
  test: TESTS[test],
  date: settings[FIELDS[test].date],
  outcome: settings[FIELDS[test].outcome],
  isExempt: settings.isExempt && settings.licenceClass === 'A2',
});

export const sittingsOf = (settings: Settings): Sitting[] =>
  testsSat(settings).map((test) => sittingOf(settings, test));

/** The tests that are still to be passed. */
export const testsPending = (settings: Settings): TestId[] =>
  sittingsOf(settings).flatMap(({ test, outcome }) => (outcome === 'passed' ? [] : test.id));

/** The tests that practice draws on: those still to be passed, or all of them once none is. */
export const testsStudied = (settings: Settings): TestId[] =>
  testsPending(settings).length ? testsPending(settings) : testsSat(settings);

/** Neither sat nor reported, whether or not it has a date. */
export const isToCome = (sitting: Sitting, now: Date): boolean =>
  ['dated', 'undated', 'exempt'].includes(standingOf(sitting, now));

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
