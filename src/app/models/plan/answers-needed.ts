import { isUnseen, type Past } from '../recall/trace';
import { missesOf, runOf } from '../recall/track-record';

// A rule of thumb for how much work is left. Its constants were fitted together, to foretell how simulated learners
// stand on the day of the exam, so check any change with `./run bench study --tuning --notice`.

/** The run that leaves no doubt about a question on the day after its last answer. */
const RUN_NEEDED = { neverMissed: 3, missed: 5 } as const;
/** What the run needs more, for each unit of the logarithm of the days from the last answer to the exam. */
const FADING = 0.4;
/** The answers that each step of the run takes after a miss, as some will be missed again. */
const TRIES_AFTER_MISS = 1.5;
/** What an unseen question costs after its first answer, for a learner who misses them all. */
const MISS_COST = 15;
/** Until a learner's own misses tell, as if this many questions had been seen and this share of them missed. */
const USUAL = { questions: 100, missed: 0.33 } as const;
/** An answer given this many days before the exam is worth half of one given on the day. */
const HALF_WORTH_DAYS = 100;

/**
 * A pass does not need every question beyond doubt. These are the answers for each question that may be left undone:
 * at the minutes that the plan suggests, and at most for the time to be enough, or tight. The gap between the first
 * two is there so that a bad day does not bring up a warning.
 */
export const UNDONE = { suggested: 2.3, enough: 2.9, tight: 3.5 } as const;

export const worthOfAnswer = (daysLeft: number): number => 1 / (1 + daysLeft / HALF_WORTH_DAYS);

/** It counts the fading up to the exam, so it stays the same on every day on which the question is not answered. */
function reviewsNeeded({ record, daysSince }: Past, daysLeft: number): number {
  const steps = FADING * Math.log(Math.max(1, daysSince + daysLeft)) - runOf(record);
  return Math.max(
    0,
    missesOf(record) ? TRIES_AFTER_MISS * (RUN_NEEDED.missed + steps) : RUN_NEEDED.neverMissed + steps,
  );
}

/** The answers that it would take to put every one of these questions beyond doubt on the day of the exam. */
export function answersToLearn(pasts: readonly Past[], daysLeft: number): number {
  const seen = pasts.filter((past) => !isUnseen(past));
  const missed = seen.filter(({ record }) => missesOf(record) > 0).length;
  const shareMissed = (missed + USUAL.missed * USUAL.questions) / (seen.length + USUAL.questions);
  const forUnseen = (pasts.length - seen.length) * (1 + MISS_COST * shareMissed);
  return seen.reduce((sum, past) => sum + reviewsNeeded(past, daysLeft), forUnseen);
}
