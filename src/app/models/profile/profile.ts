import * as v from 'valibot';
import type { Answer } from '../answer';
import type { Bank } from '../bank/bank';
import type { Placement } from '../bank/question';
import { type CardStates, scheduleAll } from '../card-state';
import { Count } from '../time/day';
import { type ExamAttempt, grade, isRunning, isUntouched } from '../exam/exam';
import { hasRead, type LessonProgress, withProgress } from '../lesson/lesson-progress';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { longestStreak } from '../figures/streak';
import type { TestId } from '../theory-test';
import type { Records } from './records';
import { addToTotals, NO_TOTALS, type Totals, totalsOf } from './totals';

/** The older answers and exams, which are stored in pages under numbered keys. */
export const Archive = v.object({
  /** Changes when the pages are replaced, so that a copy of the old ones is never taken for the new. */
  id: v.string(),
  /** Pages of answers, and how many answers they hold. */
  pages: Count,
  answers: Count,
  examPages: Count,
});
export type Archive = Readonly<v.InferOutput<typeof Archive>>;

/** How many records were damaged and could not be recovered. */
export const Losses = v.object({ answers: Count, exams: Count, settings: Count });
export type Losses = Readonly<v.InferOutput<typeof Losses>>;

/** Everything about a learner that the app keeps in memory. Each action turns one profile into the next. */
export interface Profile {
  readonly settings: Settings;
  readonly cardStates: CardStates;
  /** Oldest first. Until just after the first screen, the archived ones are missing: all but the last 25 or more. */
  readonly examAttempts: readonly ExamAttempt[];
  /** The newest answers, oldest first. The rest are in the archive. */
  readonly answers: readonly Answer[];
  readonly archive: Archive;
  readonly totals: Totals;
  /** Kept until the learner has seen them. */
  readonly losses: Losses | null;
}

/** A pure function, because it runs again if the stored profile turns out not to be the one that it was made on. */
export type Change = (profile: Profile) => Profile;

export const NEW_PROFILE: Profile = {
  settings: DEFAULT_SETTINGS,
  cardStates: {},
  examAttempts: [],
  answers: [],
  archive: { id: '', pages: 0, answers: 0, examPages: 0 },
  totals: NO_TOTALS,
  losses: null,
};

/** A profile with nothing archived yet. A running exam goes last, where archiving will not reach it. */
export function profileOf({ settings, cardStates, answers, examAttempts }: Records): Profile {
  return {
    ...NEW_PROFILE,
    settings,
    cardStates,
    answers,
    examAttempts: [...examAttempts.filter((attempt) => !isRunning(attempt)), ...examAttempts.filter(isRunning)],
    totals: totalsOf(answers, cardStates),
  };
}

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

export const recordLesson = (profile: Profile, progress: LessonProgress): Profile => ({
  ...profile,
  settings: { ...profile.settings, lessons: withProgress(profile.settings.lessons, progress) },
});

/** Whether an answer now would be the first to this question, after a reading of its section. */
export const followsReading = ({ cardStates, settings }: Profile, question: Placement): boolean =>
  !cardStates[question.id] && hasRead(settings.lessons, question);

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
  const { attempt, answers } = grade(running, bank, now, (question) => followsReading(profile, question));
  return recordAnswers(
    updateExam(profile, id, () => attempt),
    answers,
  );
}

/** Leaves no record of a running exam, unless it has a choice, which another tab may have made. */
export function discardExam(profile: Profile, id: string): Profile {
  const running = runningExam(profile);
  if (running?.id !== id || !isUntouched(running)) return profile;
  return { ...profile, examAttempts: profile.examAttempts.filter((attempt) => attempt !== running) };
}

/** One exam runs at a time. One that this tab did not know of is graded as it stands, so its choices are kept. */
export function startExam(profile: Profile, attempt: ExamAttempt, bankOf: (test: TestId) => Bank): Profile {
  const earlier = runningExam(profile);
  const free = earlier ? gradeExam(profile, earlier.id, bankOf(earlier.test), new Date(attempt.startedAt)) : profile;
  return { ...free, examAttempts: [...free.examAttempts, attempt] };
}

export const resetProgress = (profile: Profile): Profile => ({
  ...NEW_PROFILE,
  settings: { ...profile.settings, bestStreak: 0, outcome: null, commonOutcome: null, lessons: [], stagesDone: [] },
});
