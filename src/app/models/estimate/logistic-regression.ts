import { LuDecomposition, Matrix } from 'ml-matrix';

/** The trials that have these features. */
export interface Observation {
  readonly features: readonly number[];
  readonly trials: number;
  readonly successes: number;
}

/** What is believed of one weight before any evidence: a Gaussian. */
export interface Prior {
  readonly mean: number;
  readonly deviation: number;
}

const MAX_STEPS = 25;
/** Newton's method squares its error, so after a step this short the next would change no figure. */
const TOLERANCE = 0.1;
/** Far from the answer, a full Newton step can overshoot and never come back. */
const LONGEST_STEP = 1;

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

/** Adds `scale` times `vector` to `sum`, in place. */
function addScaled(sum: number[], vector: readonly number[], scale: number): void {
  for (let index = 0; index < vector.length; index++) sum[index] = (sum[index] ?? 0) + scale * (vector[index] ?? 0);
}

/** The step to the peak of the parabola that matches the log posterior at `weights`. */
function newtonStep(
  weights: readonly number[],
  observations: readonly Observation[],
  priors: readonly Prior[],
): number[] {
  const gradient = priors.map(({ mean, deviation }, index) => (mean - (weights[index] ?? 0)) / deviation ** 2);
  const curvature = priors.map(({ deviation }, row) =>
    priors.map((_, column) => Number(row === column) / deviation ** 2),
  );
  observations.forEach(({ features, trials, successes }) => {
    const chance = sigmoid(dot(features, weights));
    addScaled(gradient, features, successes - trials * chance);
    for (let index = 0; index < features.length; index++) {
      const feature = features[index];
      if (feature) addScaled(curvature[index] ?? [], features, feature * trials * chance * (1 - chance));
    }
  });
  return new LuDecomposition(curvature).solve(Matrix.columnVector(gradient)).to1DArray();
}

/** The most probable weights, by Newton's method. */
export function fitLogistic(observations: readonly Observation[], priors: readonly Prior[]): number[] {
  const weights = priors.map(({ mean }) => mean);
  for (let steps = 1; ; steps++) {
    const step = newtonStep(weights, observations, priors);
    const length = Math.max(...step.map(Math.abs));
    addScaled(weights, step, Math.min(1, LONGEST_STEP / length));
    if (length < TOLERANCE || steps === MAX_STEPS) return weights;
  }
}
