import * as v from 'valibot';
import { type Answer, isBlank } from '../answer';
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
  }),
  v.check(({ ids, traces, trials }) => traces.length === ids.length * TRACE_LENGTH && !(trials.length % TRIAL_LENGTH)),
);
export type Recall = Readonly<v.InferOutput<typeof Recall>>;

export const NO_RECALL: Recall = { ids: [], traces: [], trials: [] };

export function placesOf(ids: readonly string[]): Map<string, number> {
  const places = new Map<string, number>();
  ids.forEach((id, place) => places.set(id, place));
  return places;
}

export function traceAt(traces: Recall['traces'], place: number): Trace {
  let at = place * TRACE_LENGTH;
  return {
    record: traces[at++] ?? 0,
    day: traces[at++] ?? 0,
    recordBefore: traces[at++] ?? 0,
    dayBefore: traces[at++] ?? 0,
    recentDays: traces[at++] ?? 0,
    inExam: traces[at++] ?? 0,
    rightAtFirstSight: traces[at++] ?? 0,
    minute: traces[at++] ?? 0,
    key: traces[at] ?? 0,
  };
}

function traceRow(trace: Trace): number[] {
  const { record, day, recordBefore, dayBefore, recentDays, inExam, rightAtFirstSight, minute, key } = trace;
  return [record, day, recordBefore, dayBefore, recentDays, inExam, rightAtFirstSight, minute, key];
}

export function trialsOf({ trials }: Recall): Trial[] {
  const read: Trial[] = [];
  for (let at = 0; at < trials.length;) {
    read.push({
      place: trials[at++] ?? 0,
      record: trials[at++] ?? 0,
      daysSince: trials[at++] ?? 0,
      seen: trials[at++] ?? 0,
      correct: trials[at++] === 1,
    });
  }
  return read;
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

/** Drops the trials beyond `TRIALS_KEPT`, in place. */
function dropOldTrials(trials: number[], ids: readonly string[]): void {
  const firstOfLatest = trials.length - TRIALS_KEPT.inAll * TRIAL_LENGTH;
  if (firstOfLatest <= 0) return;
  const topics = new Map<string, { trials: number }>();
  const topicAt = ids.map((id) => {
    const name = topicOfId(id);
    return topics.get(name) ?? topics.set(name, { trials: 0 }).get(name);
  });
  // From the newest back, the old trials that stay close up against the latest.
  let firstKept = firstOfLatest;
  for (let start = trials.length - TRIAL_LENGTH; start >= 0; start -= TRIAL_LENGTH) {
    const topic = topicAt[trials[start] ?? 0];
    if (!topic || ++topic.trials > TRIALS_KEPT.perTopic || start >= firstOfLatest) continue;
    for (let field = TRIAL_LENGTH - 1; field >= 0; field--) trials[--firstKept] = trials[start + field] ?? 0;
  }
  trials.splice(0, firstKept);
}

export function addToRecall(recall: Recall, answers: readonly Answer[]): Recall {
  const ids = [...recall.ids];
  const places = placesOf(ids);
  const traces = [...recall.traces];
  const trials = [...recall.trials];
  for (const answer of answers) {
    if (isBlank(answer)) continue;
    const seen = ids.length;
    const place = places.get(answer.questionId) ?? seen;
    const { trace, tried } = traceAfter(place < seen ? traceAt(traces, place) : undefined, answer);
    places.set(answer.questionId, place);
    ids[place] = answer.questionId;
    traceRow(trace).forEach((value, field) => (traces[place * TRACE_LENGTH + field] = value));
    if (tried) trials.push(...trialRow({ ...tried, place, seen, correct: answer.correct }));
  }
  dropOldTrials(trials, ids);
  return { ids, traces, trials };
}
