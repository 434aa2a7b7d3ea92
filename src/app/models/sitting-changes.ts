import { standingOf } from './exam-standing';
import { isExamOver } from './figures/countdown';
import type { Outcome, Settings } from './settings';
import { FIELDS, type Sitting, sittingOf, sittingsAhead, sittingsOf } from './sitting';
import { type Held, TEST_IDS, type TestId, testsRequired } from './theory-test';
import { type Day, dayAfter, localDay } from './time/day';

/** Whether the two tests have one date, and so one field. It lapses while either has an outcome. */
export const sharesDate = (settings: Settings): boolean =>
  settings.sharedDate && canShareDate(settings) && settings.examDate === settings.commonExamDate;

const canShareDate = ({ commonTest, outcome, commonOutcome }: Settings): boolean =>
  commonTest && !outcome && !commonOutcome;

/** The choice of one date is not offered over an exam that awaits its result, whose date it would take away. */
export const offersSharedDate = (settings: Settings, now: Date): boolean =>
  sharesDate(settings) ||
  (canShareDate(settings) && sittingsOf(settings).every((sitting) => standingOf(sitting, now) !== 'awaiting'));

/** What both tests would take: the nearer of their dates. */
export const dateToShare = (settings: Settings, now: Date): Day | null => sittingsAhead(settings, now)[0]?.date ?? null;

export function withSharedDate(settings: Settings, sharedDate: boolean, now: Date): Partial<Settings> {
  if (!sharedDate) return { sharedDate };
  const date = dateToShare(settings, now);
  return offersSharedDate(settings, now) ? { sharedDate, examDate: date, commonExamDate: date } : {};
}

/** The first day that a new date can be: today, unless it replaces an exam of today's that was sat or put off. */
export function earliestDate(sitting: Sitting, now: Date, isPutOff = false): Day {
  const today = localDay(now);
  return sitting.date === today && (isPutOff || standingOf(sitting, now) !== 'dated') ? dayAfter(today, 1) : today;
}

/** A new date, or none, leaves a fail behind. It never touches a pass: `withResit` does, once the learner has agreed. */
export function withExamDate(settings: Settings, test: TestId, date: Day | null): Partial<Settings> {
  if (sharesDate(settings)) return { examDate: date, commonExamDate: date };
  return sittingOf(settings, test).outcome === 'passed' ? {} : withResit(test, date);
}

/** The test is to be sat on this date, whatever happened before, and the other test keeps its own. */
export const withResit = (test: TestId, date: Day | null): Partial<Settings> => ({
  [FIELDS[test].date]: date,
  [FIELDS[test].outcome]: null,
  sharedDate: false,
});

export const withOutcome = (test: TestId, outcome: Outcome): Partial<Settings> => ({ [FIELDS[test].outcome]: outcome });

/** Turning the common test off forgets nothing. Turned on again, it drops a date that went by with no outcome. */
export function withCommonTest(settings: Settings, commonTest: boolean, now: Date): Partial<Settings> {
  const isStale = commonTest && !settings.commonOutcome && isExamOver(settings.commonExamDate, now);
  return { commonTest, ...(isStale && { commonExamDate: null, sharedDate: false }) };
}

/** For onboarding. A test that this licence spares loses its date, and other tests call for other minutes. */
export function withLicenceHeld(settings: Settings, held: Held): Partial<Settings> {
  const required = testsRequired(held);
  const tests = { commonTest: required.includes('common'), isExempt: !required.length };
  if (tests.commonTest === settings.commonTest && tests.isExempt === settings.isExempt) return {};
  const spared = TEST_IDS.filter((test) => !required.includes(test));
  const dates = Object.fromEntries(spared.map((test) => [FIELDS[test].date, null]));
  return { ...tests, ...dates, sharedDate: false, minutesPerDay: null };
}
