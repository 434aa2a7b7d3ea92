import * as v from 'valibot';
import { type Answer, isBlank } from '../answer';
import { isMostlyAnswered } from '../exam/exam';
import { groupedBy } from '../ordering';
import { TESTS } from '../theory-test';
import { dayNumber } from '../time/day';
import type { Histories } from './history';

/**
 * By question id, the `dayNumber` on which a mock first showed it and it was left blank. A blank makes no history, so
 * without these, someone who answers only what they are sure of would seem to know everything at first sight.
 */
export const FirstBlanks = v.record(v.string(), v.number());
export type FirstBlanks = Readonly<v.InferOutput<typeof FirstBlanks>>;

/** As `wasSat`, from the log, in which an annulled question leaves its paper short. */
const wasSat = (paper: readonly Answer[]): boolean =>
  Object.values(TESTS).some(({ questions }) => questions === paper.length) &&
  isMostlyAnswered(paper.map(({ chosenIndex }) => chosenIndex));

/** `earlier` are the histories from before `answers`, which hold whole papers. */
export function addToFirstBlanks(blanks: FirstBlanks, answers: readonly Answer[], earlier: Histories): FirstBlanks {
  if (!answers.some(isBlank)) return blanks;
  const papers = groupedBy(answers, ({ examId }) => examId);
  const answered = new Set<string>();
  const next = { ...blanks };
  for (const answer of answers) {
    const { questionId: id, examId } = answer;
    if (!isBlank(answer)) answered.add(id);
    else if (!earlier[id] && !answered.has(id) && examId && wasSat(papers.get(examId) ?? []))
      next[id] ??= dayNumber(answer.studyDay);
  }
  return next;
}
