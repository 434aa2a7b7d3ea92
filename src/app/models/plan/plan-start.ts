import { type Day, daysBetween } from '../time/day';
import { historiesOf, type QuestionHistory } from '../recall/question-history';
import { isUnseen } from '../recall/trace';
import { sittingsAhead, sittingsOf } from '../sitting';
import { studyDay } from '../time/study-day';
import type { Syllabus } from '../bank/syllabus';
import { answersToLearn } from './answers-needed';
import type { DayStart, Goal } from './plan-day';
import type { PlanInput } from './plan-input';

/** How things stood as the study day began. Today's answers change none of it but the histories' `today`. */
export interface PlanStart extends Omit<DayStart, 'minutes'> {
  readonly today: Day;
  /** Of each goal's questions. */
  readonly histories: ReadonlyMap<Goal, readonly QuestionHistory[]>;
}

export const hasExamOn = ({ profile }: PlanInput, day: Day): boolean =>
  sittingsOf(profile.settings).some(({ date }) => date === day);

/** Null when there is no exam ahead. */
export function planStart(input: PlanInput): PlanStart | null {
  const { syllabuses, profile, now } = input;
  const today = studyDay(now);
  const { recall } = profile.totals;
  const histories = new Map<Goal, QuestionHistory[]>();
  const nearer: Syllabus[] = [];
  for (const { test, date } of sittingsAhead(profile.settings, now)) {
    const syllabus = syllabuses.find((candidate) => candidate.test.id === test.id);
    if (!syllabus) continue;
    const questions = syllabus.questions.filter(({ id }) => !nearer.some(({ byId }) => byId.has(id)));
    const own = historiesOf(questions, recall, today);
    nearer.push(syllabus);
    const pasts = own.map(({ atDawn }) => atDawn);
    const unseen = pasts.filter(isUnseen).length;
    const daysLeft = daysBetween(today, date);
    const answersNeeded = answersToLearn(pasts, daysLeft);
    histories.set({ test, daysLeft, seen: own.length - unseen, unseen, answersNeeded }, own);
  }
  if (!histories.size) return null;
  const secondsPerAnswer = recall.pace.day === today ? recall.pace.secondsBefore : recall.pace.seconds;
  return { today, goals: [...histories.keys()], histories, secondsPerAnswer, isExamDay: hasExamOn(input, today) };
}
