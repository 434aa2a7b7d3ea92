import type { Bank } from '../bank';
import type { Day } from '../day';
import { keyOf, type Question } from '../question';
import { dayNumber, type Recall, traceAt, traceForKey } from './recall';
import { type Results, UNSEEN } from './results';

/** What predicts whether a question will be answered right. */
export interface Past {
  readonly results: Results;
  /** Study days since the last answer. */
  readonly daysSince: number;
}

export interface QuestionHistory {
  readonly question: Question;
  readonly now: Past;
  /** As it stood when the study day began. Today's answers do not change it. */
  readonly atDawn: Past;
  /** Where today's first answer was given, if there was one. */
  readonly today: 'practice' | 'exam' | null;
}

const NO_PAST: Past = { results: UNSEEN, daysSince: 0 };

export const isUnseen = ({ results }: Past): boolean => results === UNSEEN;

/** One history for each question of today's bank, in its order. */
export function historiesOf(bank: Bank, recall: Recall, day: Day): QuestionHistory[] {
  const places = new Map(recall.ids.map((id, place) => [id, place]));
  const today = dayNumber(day);
  // A last answer in the future means that the clock was set back.
  const past = (results: Results, lastDay: number): Past => ({ results, daysSince: Math.max(0, today - lastDay) });
  return bank.questions.map((question) => {
    const place = places.get(question.id);
    if (place === undefined) return { question, now: NO_PAST, atDawn: NO_PAST, today: null };
    const trace = traceForKey(traceAt(recall.traces, place), keyOf(question));
    const [results, lastDay, resultsBefore, dayBefore, inExam] = trace;
    const now = past(results, lastDay);
    if (lastDay !== today) return { question, now, atDawn: now, today: null };
    return { question, now, atDawn: past(resultsBefore, dayBefore), today: inExam ? 'exam' : 'practice' };
  });
}
