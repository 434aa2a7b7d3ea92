import { daysSince, type History, runOf } from '../history/history';

/** What each fact about a question adds to the log odds of a right answer. They were fitted to simulated learners. */
const WEIGHTS = {
  seen: 1.95,
  /** Each of these is multiplied by a logarithm, as the first few days matter most. */
  daysAnswered: 0.75,
  rightInARow: 0.65,
  daysSince: -0.35,
  /** And these apply once it has been missed. */
  missed: -0.3,
  daysMissed: -0.65,
  daysSinceIfMissed: -0.2,
} as const;

/**
 * The log odds that a usual learner answers a question with this history right on `day`. `knack` is how much better
 * than usual this one meets new questions, which carries over to those that they have never missed.
 */
export function usualRecall(history: History, day: number, knack: number): number {
  const misses = history.missedOn.length;
  // What was answered today is judged as it will be tomorrow, so a fresh memory earns nothing.
  const fading = Math.log(Math.max(1, daysSince(history, day)));
  const practice =
    WEIGHTS.daysAnswered * Math.log(history.days.length) + WEIGHTS.rightInARow * Math.log1p(runOf(history));
  const difficulty = misses
    ? WEIGHTS.missed + WEIGHTS.daysMissed * Math.log(misses) + WEIGHTS.daysSinceIfMissed * fading
    : knack;
  return WEIGHTS.seen + practice + WEIGHTS.daysSince * fading + difficulty;
}
