/**
 * How a question went on each study day on which it was answered, packed into one small integer: a leading 1, and
 * then a bit for each day, with the latest last. 0b1011 is a miss followed by two days right.
 */
export type TrackRecord = number;

export const UNSEEN: TrackRecord = 0b1;
export const MISSED_ONCE: TrackRecord = 0b10;
/** Older days are dropped. */
const DAYS_KEPT = 12;

export const daysAnswered = (record: TrackRecord): number => 31 - Math.clz32(record);

export function withResult(record: TrackRecord, correct: boolean): TrackRecord {
  const next = (record << 1) | Number(correct);
  const full = 1 << DAYS_KEPT;
  return daysAnswered(next) > DAYS_KEPT ? full | (next & (full - 1)) : next;
}

export const withLastMissed = (record: TrackRecord): TrackRecord => record & ~1;

/** The days in a row answered right, up to the latest. */
export function runOf(record: TrackRecord): number {
  let run = 0;
  for (let rest = record; rest > UNSEEN && rest & 1; rest >>= 1) run++;
  return run;
}

export function missesOf(record: TrackRecord): number {
  let misses = 0;
  for (let rest = record; rest > UNSEEN; rest >>= 1) misses += 1 - (rest & 1);
  return misses;
}
