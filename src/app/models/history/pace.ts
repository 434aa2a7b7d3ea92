import * as v from 'valibot';
import type { Answer } from '../answer';
import { dayNumber } from '../time/day';
import { type History, lastDayOf } from './history';

/** What a learner's work costs. Each time is for a question and its explanation, which are some 80 words. */
const Pace = v.object({
  newSeconds: v.number(),
  reviewSeconds: v.number(),
  /** The share of new questions that are missed, and so are asked again. */
  missShare: v.number(),
});
export type Pace = Readonly<v.InferOutput<typeof Pace>>;

export const USUAL_PACE: Pace = { newSeconds: 25, reviewSeconds: 12, missShare: 1 / 3 };
/** Each figure is a running mean over about this many answers, so that no single round can resize the next day. */
const ANSWERS_IN_MEAN = 200;
/** A longer gap between two answers is a pause or a reading. A shorter one is tapping without reading. */
const GAP_SECONDS = { min: 2, max: 90 } as const;

/** It is kept up as answers arrive, because older answers are not at hand to read. */
export const PaceRecord = v.object({
  now: Pace,
  /** As it stood before the answers of `day`, the `dayNumber` of the last answer. */
  before: Pace,
  day: v.number(),
  lastAt: v.number(),
});
export type PaceRecord = Readonly<v.InferOutput<typeof PaceRecord>>;

export const NO_PACE_RECORD: PaceRecord = { now: USUAL_PACE, before: USUAL_PACE, day: 0, lastAt: 0 };

/** As it stood when `today` began, so that the day's steps hold still while the learner works. */
export const paceOn = ({ now, before, day }: PaceRecord, today: number): Pace => (day === today ? before : now);

const towards = (mean: number, value: number): number => mean + (value - mean) / ANSWERS_IN_MEAN;

/**
 * `earlier` is the question's history until this answer. A repeat within the day stays out, as it is answered from
 * fresh memory. So does an exam, in which nobody reads an explanation.
 */
export function addToPace(record: PaceRecord, answer: Answer, earlier: History | undefined): PaceRecord {
  if (answer.mode === 'exam') return record;
  const [day, lastAt] = [dayNumber(answer.studyDay), Date.parse(answer.answeredAt)];
  const gap = (lastAt - record.lastAt) / 1000;
  const now = { ...record.now };
  if (!earlier) now.missShare = towards(now.missShare, Number(!answer.correct));
  if (gap >= GAP_SECONDS.min && gap <= GAP_SECONDS.max) {
    if (!earlier) now.newSeconds = towards(now.newSeconds, gap);
    else if (lastDayOf(earlier) !== day) now.reviewSeconds = towards(now.reviewSeconds, gap);
  }
  return { now, before: paceOn(record, day), day, lastAt };
}
