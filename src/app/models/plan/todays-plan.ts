import type { Syllabus } from '../bank/syllabus';
import { coursesInTurn, isPending, type StageProgress } from '../course/course';
import type { Profile } from '../profile/profile';
import { nextSittings, sittingsToCome } from '../sitting';
import { datedSteps, type PlanStart, planStart } from './dated-day';
import { suggestedMinutes } from './outline';
import type { PlanInput } from './plan-input';
import { minutesLeftIn, type Step, type Work } from './step';
import { undatedSteps, undatedWork } from './undated-day';

/** The day's steps. It has no state, so a killed round carries on, and missed days or a new date replan by themselves. */
export interface TodaysPlan extends Work {
  readonly steps: readonly Step[];
  /** Undefined once the day is done. */
  readonly next: Step | undefined;
  readonly minutesLeft: number;
  /** Null with no exam date. The minutes are the learner's, or the suggested ones until they have been fixed. */
  readonly dated: { readonly start: PlanStart; readonly minutesPerDay: number } | null;
}

/** Of the tests that are neither sat nor reported. */
export const syllabusesToCome = ({ syllabuses, profile, now }: PlanInput): Syllabus[] =>
  sittingsToCome(profile.settings, now).flatMap(({ test }) => syllabuses.filter((one) => one.test.id === test.id));

/** For a learner who wants one more: a stage of the nearest exam or, once its course is done, of any test to come. */
export function extraStage(input: PlanInput): StageProgress | undefined {
  const { profile, now } = input;
  const toCome = syllabusesToCome(input);
  const next = nextSittings(profile.settings, now);
  const nearest = toCome.filter(({ test }) => next.some((sitting) => sitting.test.id === test.id));
  return coursesInTurn(nearest, profile).find(isPending) ?? coursesInTurn(toCome, profile).find(isPending);
}

function workIn(steps: readonly Step[], { totals }: Profile): Work {
  const ids = [...new Set(steps.flatMap(({ questions }) => questions.map(({ id }) => id)))];
  const reviews = ids.filter((id) => totals.histories[id]).length;
  return { reviews, fresh: ids.length - reviews };
}

const planOf = (steps: readonly Step[], work: Work, dated: TodaysPlan['dated']): TodaysPlan => ({
  ...work,
  steps,
  next: steps.find(({ isDone }) => !isDone),
  minutesLeft: minutesLeftIn(steps),
  dated,
});

/** Null while no test is to come, and the app asks for no work. */
export function todaysPlan(input: PlanInput): TodaysPlan | null {
  const { profile } = input;
  const start = planStart(input);
  if (start) {
    const minutesPerDay = profile.settings.minutesPerDay ?? suggestedMinutes(input, start);
    const steps = datedSteps(start, minutesPerDay, profile);
    return planOf(steps, workIn(steps, profile), { start, minutesPerDay });
  }
  const undated = { ...input, syllabuses: syllabusesToCome(input) };
  if (!undated.syllabuses.length) return null;
  const work = undatedWork(undated);
  return planOf(undatedSteps(undated, work), work, null);
}
