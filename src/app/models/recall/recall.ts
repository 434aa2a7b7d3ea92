import * as v from 'valibot';
import { type Answer, isBlank } from '../answer';
import { addToPace, Pace, USUAL_PACE } from './pace';
import { type Past, type Trace, traceAfter } from './trace';

/**
 * The latest trials are kept as evidence for the estimate: so many in all, and beyond those so many of each topic.
 * Otherwise a few weeks on one test would push out all the evidence for the other.
 */
export const TRIALS_KEPT = { inAll: 2000, perTopic: 100 } as const;

/** A question's first answer of a study day, with what was known before it. */
export interface Trial extends Past {
  /** The question's place in `ids`. */
  readonly place: number;
  /** How many of `ids` the learner had seen. */
  readonly seen: number;
  readonly correct: boolean;
}

const TRACE_LENGTH = 9;
const TRIAL_LENGTH = 5;

/** One check of the whole array: a schema for each of its thousands of numbers would slow the start-up. */
const Integers = v.custom<readonly number[]>((value) => Array.isArray(value) && value.every(Number.isSafeInteger));

/** What the plan and the estimate need from the answer log. Rows lie end to end, as it is saved on every answer. */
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

/** Returns a function that gives the numbers of `rows` one by one, from `start` on. */
const reader = (rows: readonly number[], start: number) => (): number => rows[start++] ?? 0;

export function traceAt(traces: Recall['traces'], place: number): Trace {
  const next = reader(traces, place * TRACE_LENGTH);
  return {
    record: next(),
    day: next(),
    recordBefore: next(),
    dayBefore: next(),
    recentDays: next(),
    inExam: next(),
    rightAtFirstSight: next(),
    minute: next(),
    key: next(),
  };
}

function traceRow(trace: Trace): number[] {
  const { record, day, recordBefore, dayBefore, recentDays, inExam, rightAtFirstSight, minute, key } = trace;
  return [record, day, recordBefore, dayBefore, recentDays, inExam, rightAtFirstSight, minute, key];
}

export function trialsOf({ trials }: Recall): Trial[] {
  const next = reader(trials, 0);
  return Array.from({ length: trials.length / TRIAL_LENGTH }, () => ({
    place: next(),
    record: next(),
    daysSince: next(),
    seen: next(),
    correct: next() === 1,
  }));
}

const trialRow = ({ place, record, daysSince, seen, correct }: Trial): number[] => [
  place,
  record,
  daysSince,
  seen,
  Number(correct),
];

/** An id is the topic in which its question was written, a hyphen and a number. */
const topicOfId = (id: string): string => id.slice(0, id.lastIndexOf('-'));

function keptTrials(trials: readonly number[], ids: readonly string[]): readonly number[] {
  const firstOfLatest = trials.length - TRIALS_KEPT.inAll * TRIAL_LENGTH;
  if (firstOfLatest <= 0) return trials;
  const topics = ids.map(topicOfId);
  const laterInTopic = new Map<string | undefined, number>();
  const isKept: boolean[] = [];
  for (let start = trials.length - TRIAL_LENGTH; start >= 0; start -= TRIAL_LENGTH) {
    const topic = topics[trials[start] ?? 0];
    const later = laterInTopic.get(topic) ?? 0;
    laterInTopic.set(topic, later + 1);
    isKept.push(start >= firstOfLatest || later < TRIALS_KEPT.perTopic);
  }
  isKept.reverse();
  return trials.filter((_, index) => isKept[Math.floor(index / TRIAL_LENGTH)]);
}

export function addToRecall(recall: Recall, answers: readonly Answer[]): Recall {
  const ids = [...recall.ids];
  const places = new Map(ids.map((id, place) => [id, place]));
  const traces = [...recall.traces];
  const trials = [...recall.trials];
  let { pace } = recall;
  for (const answer of answers) {
    if (isBlank(answer)) continue;
    const seen = ids.length;
    const place = places.get(answer.questionId) ?? seen;
    const { trace, tried } = traceAfter(place < seen ? traceAt(traces, place) : undefined, answer);
    places.set(answer.questionId, place);
    ids[place] = answer.questionId;
    traceRow(trace).forEach((value, field) => (traces[place * TRACE_LENGTH + field] = value));
    if (tried) trials.push(...trialRow({ ...tried, place, seen, correct: answer.correct }));
    pace = addToPace(pace, answer);
  }
  return { ids, traces, trials: keptTrials(trials, ids), pace };
}
