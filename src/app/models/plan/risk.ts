import { isUnseen, type Past } from '../recall/trace';
import { missesOf, runOf } from '../recall/track-record';

/** How many times longer a memory lasts for each day in a row answered right. */
const GROWTH = 2.5;
/** The run that shows a question to be learnt. */
const RUN_NEEDED = { neverMissed: 2, missed: 3 } as const;
/** The answers that each step of the run takes after a miss, as some will be missed again. */
const TRIES_AFTER_MISS = 1.4;
/** The answers that a miss adds to a question, with the further misses that tend to follow it. */
const MISS_COST = 6.5;
/** Until a learner's own misses tell, as if this many questions had been seen and this share of them missed. */
const USUAL = { questions: 50, missed: 0.35 } as const;

/** How much a review today is worth. It only ranks questions, and is not a chance. */
export function risk({ record, daysSince }: Past): number {
  return (Math.sqrt(Math.max(1, missesOf(record))) * daysSince) / GROWTH ** runOf(record);
}

/** It leaves out fading, so that the days ahead can be foreseen without working it out again for each. */
function reviewsNeeded({ record }: Past): number {
  const run = runOf(record);
  return Math.max(0, missesOf(record) ? TRIES_AFTER_MISS * (RUN_NEEDED.missed - run) : RUN_NEEDED.neverMissed - run);
}

/** A rule of thumb for the answers that it would take to learn every one of these questions. */
export function answersToLearn(pasts: readonly Past[]): number {
  const seen = pasts.filter((past) => !isUnseen(past));
  const missed = seen.filter(({ record }) => missesOf(record) > 0).length;
  const shareMissed = (missed + USUAL.missed * USUAL.questions) / (seen.length + USUAL.questions);
  const forUnseen = (pasts.length - seen.length) * (RUN_NEEDED.neverMissed + MISS_COST * shareMissed);
  return seen.reduce((sum, past) => sum + reviewsNeeded(past), forUnseen);
}
