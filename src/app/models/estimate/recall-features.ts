import type { Prior } from './logistic-regression';
import type { Past } from '../recall/question-history';
import { daysAnswered, missesOf, runOf } from '../recall/results';

interface Facts {
  readonly days: number;
  readonly run: number;
  readonly misses: number;
  readonly logGap: number;
  readonly shareSeen: number;
}

interface Feature extends Prior {
  readonly of: (facts: Facts) => number | boolean;
}

/** What predicts a right answer, in log odds, and what is believed of it until the learner's own trials tell. */
const FEATURES: readonly Feature[] = [
  { mean: 0.8, deviation: 0.6, of: () => 1 },
  { mean: 0.2, deviation: 0.2, of: ({ days, shareSeen }) => !days && shareSeen },
  { mean: 1.3, deviation: 0.3, of: ({ days }) => days > 0 },
  { mean: -0.2, deviation: 0.3, of: ({ misses }) => misses > 0 },
  { mean: 0.05, deviation: 0.3, of: ({ days, run }) => days > 0 && !run },
  { mean: 0.65, deviation: 0.25, of: ({ days }) => days && Math.log(days) },
  { mean: 0.75, deviation: 0.25, of: ({ run }) => Math.log1p(run) },
  { mean: -0.65, deviation: 0.25, of: ({ misses }) => misses && Math.log(misses) },
  { mean: -0.45, deviation: 0.15, of: ({ logGap }) => logGap },
  { mean: -0.1, deviation: 0.15, of: ({ misses, logGap }) => misses > 0 && logGap },
];

export const FEATURE_PRIORS: readonly Prior[] = FEATURES;

export function featuresOf({ results, daysSince }: Past, shareSeen: number): number[] {
  const days = daysAnswered(results);
  // What was answered today is judged as it will be tomorrow, so a fresh memory earns nothing.
  const logGap = days && Math.log(Math.max(1, daysSince));
  const facts = { days, run: runOf(results), misses: missesOf(results), logGap, shareSeen };
  return FEATURES.map((feature) => Number(feature.of(facts)));
}
