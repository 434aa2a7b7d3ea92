/**
 * How a question went on each study day on which it was answered, packed into one small integer: a leading 1, and
 * then a bit for each day, with the latest last. 0b1011 is a miss followed by two days right.
 */
export type Results = number;

export const UNSEEN: Results = 0b1;
export const MISSED_ONCE: Results = 0b10;
/** Older days are dropped. */
const DAYS_KEPT = 12;

export const daysAnswered = (results: Results): number => 31 - Math.clz32(results);

export function withResult(results: Results, correct: boolean): Results {
  const next = (results << 1) | Number(correct);
  const full = 1 << DAYS_KEPT;
  return daysAnswered(next) > DAYS_KEPT ? full | (next & (full - 1)) : next;
}

export const withLastMissed = (results: Results): Results => results & ~1;

/** The days in a row answered right, up to the latest. */
export function runOf(results: Results): number {
  let run = 0;
  for (let rest = results; rest > UNSEEN && rest & 1; rest >>= 1) run++;
  return run;
}

export function missesOf(results: Results): number {
  let misses = 0;
  for (let rest = results; rest > UNSEEN; rest >>= 1) misses += 1 - (rest & 1);
  return misses;
}
