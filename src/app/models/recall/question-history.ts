import type { Day } from '../time/day';
import type { QuestionEntry } from '../bank/question';
import { daysSinceAnswer } from '../time/wrong-clock';
import { placesOf, type Recall, traceAt } from './recall';
import { dayNumber, NO_PAST, type Past, type Trace, traceForKey } from './trace';
import type { TrackRecord } from './track-record';

export interface QuestionHistory {
  readonly question: QuestionEntry;
  readonly now: Past;
  /** As it stood when the study day began. Today's answers do not change it. */
  readonly atDawn: Past;
  /** Where today's first answer was given, if there was one. */
  readonly today: 'practice' | 'exam' | null;
}

/** Returns a function that finds a question's trace, as it stands under today's key. */
export function traceFinder({ ids, traces }: Recall): (question: QuestionEntry) => Trace | undefined {
  const places = placesOf(ids);
  return ({ id, key }) => {
    const place = places.get(id);
    return place === undefined ? undefined : traceForKey(traceAt(traces, place), key);
  };
}

/** The ids of the questions whose first answer of `day` was in practice. */
export function practisedOn({ ids, traces }: Recall, day: Day): string[] {
  const today = dayNumber(day);
  return ids.filter((_, place) => {
    const trace = traceAt(traces, place);
    return trace.day === today && !trace.inExam;
  });
}

/** One history for each of the questions, in their order. */
export function historiesOf(questions: readonly QuestionEntry[], recall: Recall, day: Day): QuestionHistory[] {
  const traceOf = traceFinder(recall);
  const today = dayNumber(day);
  const past = (record: TrackRecord, lastDay: number): Past => ({ record, daysSince: daysSinceAnswer(lastDay, today) });
  return questions.map((question) => {
    const trace = traceOf(question);
    if (!trace) return { question, now: NO_PAST, atDawn: NO_PAST, today: null };
    const now = past(trace.record, trace.day);
    if (trace.day !== today) return { question, now, atDawn: now, today: null };
    const atDawn = past(trace.recordBefore, trace.dayBefore);
    return { question, now, atDawn, today: trace.inExam ? 'exam' : 'practice' };
  });
}
