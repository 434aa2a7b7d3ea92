import { type ExamAttempt, remainingMs } from './exam';

/** Smaller steps back are the system's own corrections. */
const TOLERANCE_MS = 2000;
/** How often the time is noted on the attempt, which bounds what setting the clock back after a kill can gain. */
const NOTE_EVERY_MS = 30_000;

/** Both clocks, read at one moment of an attempt. */
export interface ClockReading {
  readonly attempt: ExamAttempt;
  readonly now: Date;
  /** On a counter that setting the clock does not move. */
  readonly steadyMs: number;
}

export type ClockAction =
  { readonly kind: 'none' } | { readonly kind: 'expire' } | { readonly kind: 'note-time'; readonly setBackMs: number };

/** What a running exam needs, given this reading of the clocks and the one before, if the app has made one. */
export function clockAction({ attempt, now, steadyMs }: ClockReading, previous?: ClockReading): ClockAction {
  const notedMs = Date.parse(attempt.seenAt ?? attempt.startedAt);
  // Once the deadline has been moved, here or in another tab, an earlier reading no longer applies.
  const applies = previous?.attempt.id === attempt.id && previous.attempt.deadlineAt === attempt.deadlineAt;
  const earliestMs = applies ? previous.now.getTime() + steadyMs - previous.steadyMs : notedMs;
  const setBackMs = earliestMs - now.getTime();

  if (setBackMs > TOLERANCE_MS) return { kind: 'note-time', setBackMs };
  if (remainingMs(attempt, now) === 0) return { kind: 'expire' };
  return now.getTime() - notedMs >= NOTE_EVERY_MS ? { kind: 'note-time', setBackMs: 0 } : { kind: 'none' };
}
