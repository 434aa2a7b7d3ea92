import { describe, expect, it } from 'vitest';
import { fitLogistic } from './logistic-regression';

const cases = (features, successes, failures) => [{ features, successes, trials: successes + failures }];
const VAGUE = { mean: 0, deviation: 100 };

describe('logistic regression', () => {
  it('keeps the prior when there is no evidence', () => {
    const weights = fitLogistic([], [{ mean: 2, deviation: 0.5 }]);
    expect(weights).toEqual([2]);
  });

  it('finds the log odds ratio of two groups', () => {
    const weights = fitLogistic([...cases([1, 0], 20, 80), ...cases([1, 1], 90, 10)], [VAGUE, VAGUE]);
    expect(weights[0]).toBeCloseTo(Math.log(20 / 80), 2);
    expect(weights[1]).toBeCloseTo(Math.log(36), 2);
  });

  it('converges from a prior that is far off', () => {
    expect(fitLogistic(cases([1], 500, 500), [{ mean: 8, deviation: 10 }])[0]).toBeCloseTo(0, 2);
  });
});
