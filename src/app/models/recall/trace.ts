import type { Answer } from '../answer';
import type { Day } from '../time/day';
import { MISSED_ONCE, type TrackRecord, UNSEEN, withLastMissed, withResult } from './track-record';

/** A repeat within this many minutes belongs to the same sitting, even if 04:00 falls in between. */
const SITTING_MINUTES = 180;
/** Stands for an answer that was logged without its question's key. */
const NO_KEY = -1;
/** The bits of `recentDays`. */
const RECENT_DAYS = 30;

/** One question's past. Days are `dayNumber`s, and flags are 0 or 1. */
export interface Trace {
  readonly record: TrackRecord;
  /** The last day on which it was answered. */
  readonly day: number;
  /** The two above as they stood before `day`, from which the plan of that day is worked out again. */
  readonly recordBefore: TrackRecord;
  readonly dayBefore: number;
  /** Bit n is set if `record` has a result from n days before `day`. */
  readonly recentDays: number;
  /** Whether the first answer of `day` was in an exam. */
  readonly inExam: number;
  readonly rightAtFirstSight: number;
  /** Of the last answer, since 1970. */
  readonly minute: number;
  readonly key: number;
}

/** What predicts whether a question will be answered right. */
export interface Past {
  readonly record: TrackRecord;
  /** Study days since the last answer. */
  readonly daysSince: number;
}

export const NO_PAST: Past = { record: UNSEEN, daysSince: 0 };

export const isUnseen = ({ record }: Past): boolean => record === UNSEEN;

/**
 * Days since 1970. A bare date parses as UTC, where every day has 24 hours. `| 0` makes it an integer to the engine
 * as well, which then saves the rows in a third of the space.
 */
export const dayNumber = (day: Day): number => (Date.parse(day) / 86_400_000) | 0;

/** Whoever learnt an answer that has since been corrected stands where a miss would leave them. */
export function traceForKey(trace: Trace, key: number): Trace {
  if (trace.key === key || trace.key === NO_KEY || key === NO_KEY) return trace;
  return { ...trace, record: MISSED_ONCE, recordBefore: MISSED_ONCE, recentDays: 1, key };
}

/** The question as it stood at the end of `day`, which may be up to a month before its last answer. */
export function pastOn({ record, day: lastDay, recentDays }: Trace, day: number): Past {
  let back = 0;
  for (; back < RECENT_DAYS; back++) {
    if (!((recentDays >> back) & 1)) continue;
    if (lastDay - back <= day) break;
    record >>= 1;
  }
  return record > UNSEEN ? { record, daysSince: Math.max(0, day - (lastDay - back)) } : NO_PAST;
}

/** The trace after `answer`. If it is the question's first of a study day, `tried` is the past that it put to the test. */
export function traceAfter(earlier: Trace | undefined, answer: Answer): { trace: Trace; tried?: Past } {
  const { correct, key = NO_KEY } = answer;
  const day = dayNumber(answer.studyDay);
  const minute = Math.floor(Date.parse(answer.answeredAt) / 60_000);
  const inExam = Number(answer.mode === 'exam');
  if (!earlier) {
    const first = { record: withResult(UNSEEN, correct), rightAtFirstSight: Number(correct), recentDays: 1 };
    return { trace: { ...first, day, recordBefore: UNSEEN, dayBefore: day, inExam, minute, key }, tried: NO_PAST };
  }

  const last = traceForKey(earlier, key);
  // Getting a repeat right proves nothing, but missing it shows that the earlier answer was luck.
  const repeated = { ...last, record: correct ? last.record : withLastMissed(last.record), minute, key };
  if (day === last.day) return { trace: repeated };

  const onNewDay = { ...repeated, day, recordBefore: last.record, dayBefore: last.day, inExam };
  const daysSince = day - last.day;
  if (daysSince < 0 || minute - last.minute <= SITTING_MINUTES) return { trace: onNewDay };
  const recentDays = ((last.recentDays << Math.min(daysSince, RECENT_DAYS)) & (2 ** RECENT_DAYS - 1)) | 1;
  return {
    trace: { ...onNewDay, record: withResult(last.record, correct), recentDays },
    tried: { record: last.record, daysSince },
  };
}
