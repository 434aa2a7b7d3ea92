import * as v from 'valibot';
import { type Answer, isBlank } from '../answer';
import type { Day } from '../day';
import { addToPace, Pace, USUAL_PACE } from '../pace';
import { MISSED_ONCE, type Results, UNSEEN, withLastMissed, withResult } from './results';

/** The latest trials that are kept as evidence for the pass estimate. */
export const TRIALS_KEPT = 2000;
/** A repeat within this many minutes belongs to the same sitting, even if 04:00 falls in between. */
const SITTING_MINUTES = 180;
/** Stands for an answer that was logged without its question's key. */
const NO_KEY = -1;

/** One question's past. Days are `dayNumber`s, and flags are 0 or 1. */
export type Trace = readonly [
  results: Results,
  day: number,
  /** The first two as they stood before `day`, from which the plan of that day is worked out again. */
  resultsBefore: Results,
  dayBefore: number,
  /** Whether the first answer of `day` was in an exam. */
  inExam: number,
  rightAtFirstSight: number,
  minute: number,
  key: number,
];
const TRACE_LENGTH: Trace['length'] = 8;

/** A question's first answer of a study day, with what was known before it. */
export type Trial = readonly [
  /** The question's place in `ids`. */
  place: number,
  results: Results,
  daysSince: number,
  /** How many questions the learner had seen. */
  seen: number,
  correct: number,
];
const TRIAL_LENGTH: Trial['length'] = 5;

/** One check of the whole array: a schema for each of its thousands of numbers would slow the start-up. */
const Integers = v.custom<readonly number[]>((value) => Array.isArray(value) && value.every(Number.isSafeInteger));

/** What the plan and the pass estimate need from the answer log. Rows lie end to end, as it is saved on every answer. */
export const Recall = v.pipe(
  v.object({
    /** Question ids, in order of first sight. */
    ids: v.array(v.string()),
    /** A `Trace` for each id. */
    traces: Integers,
    /** The latest `Trial`s, oldest first. */
    trials: Integers,
    pace: Pace,
  }),
  v.check(({ ids, traces, trials }) => traces.length === ids.length * TRACE_LENGTH && !(trials.length % TRIAL_LENGTH)),
);
export type Recall = Readonly<v.InferOutput<typeof Recall>>;

export const NO_RECALL: Recall = { ids: [], traces: [], trials: [], pace: USUAL_PACE };

/**
 * Days since 1970. A bare date parses as UTC, where every day has 24 hours. `| 0` makes it an integer to the engine
 * as well, which then saves the rows in a third of the space.
 */
export const dayNumber = (day: Day): number => (Date.parse(day) / 86_400_000) | 0;

const rowAt = <Row extends readonly number[]>(rows: readonly number[], length: Row['length'], index: number): Row =>
  rows.slice(index * length, (index + 1) * length) as readonly number[] as Row;

export const traceAt = (traces: Recall['traces'], place: number): Trace => rowAt<Trace>(traces, TRACE_LENGTH, place);

export const wasRightAtFirstSight = ([, , , , , right]: Trace): boolean => right === 1;

export const trialsOf = ({ trials }: Recall): Trial[] =>
  Array.from({ length: trials.length / TRIAL_LENGTH }, (_, index) => rowAt<Trial>(trials, TRIAL_LENGTH, index));

/** Whoever learnt an answer that has since been corrected stands where a miss would leave them. */
export function traceForKey(trace: Trace, key: number): Trace {
  const [, day, , dayBefore, inExam, rightAtFirstSight, minute, learntKey] = trace;
  if (learntKey === key || learntKey === NO_KEY || key === NO_KEY) return trace;
  return [MISSED_ONCE, day, MISSED_ONCE, dayBefore, inExam, rightAtFirstSight, minute, key];
}

/** The trace after `answer`. If the answer is a trial, `tried` tells what it was a trial of. */
function follow(past: Trace | undefined, answer: Answer): { trace: Trace; tried?: [Results, daysSince: number] } {
  const { correct, key = NO_KEY } = answer;
  const day = dayNumber(answer.studyDay);
  const minute = Math.floor(Date.parse(answer.answeredAt) / 60_000);
  const inExam = Number(answer.mode === 'exam');
  if (!past) {
    const trace: Trace = [withResult(UNSEEN, correct), day, UNSEEN, day, inExam, Number(correct), minute, key];
    return { trace, tried: [UNSEEN, 0] };
  }

  const [results, lastDay, resultsBefore, dayBefore, wasInExam, atFirstSight, lastMinute] = traceForKey(past, key);
  // Getting a repeat right proves nothing, but missing it shows that the earlier answer was luck.
  const repeated = correct ? results : withLastMissed(results);
  if (day === lastDay) {
    return { trace: [repeated, day, resultsBefore, dayBefore, wasInExam, atFirstSight, minute, key] };
  }
  const isTrial = day > lastDay && minute - lastMinute > SITTING_MINUTES;
  const next = isTrial ? withResult(results, correct) : repeated;
  return {
    trace: [next, day, results, lastDay, inExam, atFirstSight, minute, key],
    ...(isTrial && { tried: [results, day - lastDay] }),
  };
}

export function addToRecall(recall: Recall, answers: readonly Answer[]): Recall {
  const places = new Map(recall.ids.map((id, place) => [id, place]));
  const traces = [...recall.traces];
  const trials = [...recall.trials];
  let { pace } = recall;
  for (const answer of answers) {
    if (isBlank(answer)) continue;
    const seen = places.size;
    const place = places.get(answer.questionId) ?? seen;
    const { trace, tried } = follow(place < seen ? traceAt(traces, place) : undefined, answer);
    places.set(answer.questionId, place);
    trace.forEach((value, field) => (traces[place * TRACE_LENGTH + field] = value));
    if (tried) trials.push(...([place, ...tried, seen, Number(answer.correct)] satisfies Trial));
    pace = addToPace(pace, answer);
  }
  return { ids: [...places.keys()], traces, trials: trials.slice(-TRIALS_KEPT * TRIAL_LENGTH), pace };
}
