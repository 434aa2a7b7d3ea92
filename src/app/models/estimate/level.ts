import type { Result } from './results';

/** What is believed of a level before any result. Its tails are heavy, so that results can overrule it. */
export interface Prior {
  readonly mean: number;
  readonly spread: number;
}

/** The levels that are weighed against each other lie this far from the prior's mean. */
const OFFSETS = Float64Array.from({ length: 41 }, (_, step) => (step - 20) / 5);
/** The chance, at each result, that the learner has changed, so that their earlier results no longer apply. */
const CHANGE = 1 / 3000;

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));
export const logit = (chance: number): number => Math.log(chance / (1 - chance));

const total = (values: Float64Array): number => values.reduce((sum, value) => sum + value, 0);

/**
 * How much better than `expected` the learner now does, in log odds, given these results, oldest first. It is Bayes'
 * rule, one result at a time. A steady learner is judged on them all, and one who has changed on those since.
 */
export function levelOf(results: readonly Result[], expected: (result: Result) => number, prior: Prior): number {
  // Student's t, with three degrees of freedom.
  const shape = OFFSETS.map((offset) => (3 + (offset / prior.spread) ** 2) ** -2);
  let sum = total(shape);
  const afterChange = shape.map((weight) => (CHANGE * weight) / sum);
  const factors = OFFSETS.map((offset) => Math.exp(prior.mean + offset));
  const beliefs = shape.slice();
  for (const result of results) {
    const [expectedOdds, scale] = [Math.exp(expected(result)), 1 / sum];
    sum = 0;
    for (let step = 0; step < beliefs.length; step++) {
      const odds = expectedOdds * (factors[step] ?? 1);
      const belief = (beliefs[step] ?? 0) * scale + (afterChange[step] ?? 0);
      sum += beliefs[step] = (belief * (result.isRight ? odds : 1)) / (1 + odds);
    }
  }
  return prior.mean + total(beliefs.map((belief, step) => belief * (OFFSETS[step] ?? 0))) / sum;
}
