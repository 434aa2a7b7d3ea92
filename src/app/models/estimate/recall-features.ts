import type { Past } from '../recall/trace';
import { daysAnswered, missesOf, runOf } from '../recall/track-record';
import type { Prior } from './logistic-regression';

interface Facts {
  /** Study days on which the question was answered, missed, and answered right in a row up to the latest. */
  readonly days: number;
  readonly misses: number;
  readonly run: number;
  /** The logarithm of the days since the last answer. */
  readonly logGap: number;
  /** Of this test's questions. */
  readonly shareSeen: number;
}

interface Feature extends Prior {
  readonly of: (facts: Facts) => number | boolean;
}

/** What predicts a right answer, in log odds, and what is believed of it until the learner's own trials tell. */
const FEATURES = Object.values<Feature>({
  priorKnowledge: { mean: 0.8, deviation: 0.6, of: () => 1 },
  learntFromOtherQuestions: { mean: 0.2, deviation: 0.2, of: ({ days, shareSeen }) => !days && shareSeen },
  seenBefore: { mean: 1.3, deviation: 0.3, of: ({ days }) => days > 0 },
  everMissed: { mean: -0.2, deviation: 0.3, of: ({ misses }) => misses > 0 },
  missedLastTime: { mean: 0.05, deviation: 0.3, of: ({ days, run }) => days > 0 && !run },
  practice: { mean: 0.65, deviation: 0.25, of: ({ days }) => days && Math.log(days) },
  rightInARow: { mean: 0.75, deviation: 0.25, of: ({ run }) => Math.log1p(run) },
  missedOften: { mean: -0.65, deviation: 0.25, of: ({ misses }) => misses && Math.log(misses) },
  forgetting: { mean: -0.45, deviation: 0.15, of: ({ logGap }) => logGap },
  fasterForgettingOfMisses: { mean: -0.1, deviation: 0.15, of: ({ misses, logGap }) => misses > 0 && logGap },
});

export const FEATURE_PRIORS: readonly Prior[] = FEATURES;

/**
 * Returns a function that gives the features of a past. Thousands of pasts come down to a few hundred sets of facts,
 * and those that are alike get the very same array.
 */
export function featureFinder(): (past: Past, shareSeen: number) => readonly number[] {
  const found = new Map<number, number[]>();
  return ({ record, daysSince }, shareSeen) => {
    const days = daysAnswered(record);
    const run = runOf(record);
    const misses = missesOf(record);
    // What was answered today is judged as it will be tomorrow, so a fresh memory earns nothing.
    const gap = Math.max(1, daysSince);
    // Four bits hold each count. Only an unseen question depends on the share seen, and on nothing else.
    const key = days ? (((((gap << 4) | days) << 4) | run) << 4) | misses : shareSeen;
    let features = found.get(key);
    if (!features) {
      const facts = { days, run, misses, logGap: days && Math.log(gap), shareSeen };
      found.set(key, (features = FEATURES.map((feature) => Number(feature.of(facts)))));
    }
    return features;
  };
}
