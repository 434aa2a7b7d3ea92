import type { Answer } from '../answer';
import type { Bank } from '../bank';
import { type CardStates, scheduleAll } from '../card-state';
import { type ExamAttempt, grade, isRunning } from '../exam';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { longestStreak } from '../streak';
import { addToTotals, NO_TOTALS, type Totals } from './totals';

/** The older part of the answer log, which stays in storage under numbered keys. */
export interface Archive {
  /** Changes when the log is replaced, so that a copy of one log's pages is never taken for another's. */
  readonly id: string;
  readonly pages: number;
  readonly answers: number;
}

/** Everything about a learner that the app keeps in memory. Each action turns one profile into the next. */
export interface Profile {
  readonly settings: Settings;
  readonly cardStates: CardStates;
  readonly examAttempts: readonly ExamAttempt[];
  /** The newest answers, oldest first. The rest are in the archive. */
  readonly answers: readonly Answer[];
  readonly archive: Archive;
  readonly totals: Totals;
}

export const NEW_PROFILE: Profile = {
  settings: DEFAULT_SETTINGS,
  cardStates: {},
  examAttempts: [],
  answers: [],
  archive: { id: '', pages: 0, answers: 0 },
  totals: NO_TOTALS,
};

export function recordAnswers(profile: Profile, answers: readonly Answer[]): Profile {
  const { settings } = profile;
  const totals = addToTotals(profile.totals, answers, profile.cardStates);
  const openedADay = answers.some(({ studyDay }) => !profile.totals.days[studyDay]);
  const bestStreak = openedADay ? longestStreak(totals.days) : 0;
  return {
    ...profile,
    settings: bestStreak > settings.bestStreak ? { ...settings, bestStreak } : settings,
    cardStates: scheduleAll(profile.cardStates, answers),
    answers: [...profile.answers, ...answers],
    totals,
  };
}

export const runningExam = (profile: Profile): ExamAttempt | undefined => profile.examAttempts.find(isRunning);

/** Changes the attempt with this id, if it is still running. */
export function updateExam(profile: Profile, id: string, update: (attempt: ExamAttempt) => ExamAttempt): Profile {
  const running = runningExam(profile);
  if (running?.id !== id) return profile;
  return {
    ...profile,
    examAttempts: profile.examAttempts.map((attempt) => (attempt === running ? update(attempt) : attempt)),
  };
}

/** An attempt is graded once: a second call finds it no longer running, and changes nothing. */
export function gradeExam(profile: Profile, id: string, bank: Bank, now: Date): Profile {
  const running = runningExam(profile);
  if (running?.id !== id) return profile;
  const { attempt, answers } = grade(running, bank, now);
  return recordAnswers(
    updateExam(profile, id, () => attempt),
    answers,
  );
}

/** One exam runs at a time. One that this tab did not know of is graded as it stands, so its choices are kept. */
export function startExam(profile: Profile, attempt: ExamAttempt, bank: Bank): Profile {
  const earlier = runningExam(profile);
  const free = earlier ? gradeExam(profile, earlier.id, bank, new Date(attempt.startedAt)) : profile;
  return { ...free, examAttempts: [...free.examAttempts, attempt] };
}

export const resetProgress = (profile: Profile): Profile => ({
  ...NEW_PROFILE,
  settings: { ...profile.settings, bestStreak: 0 },
});
