import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export interface Observation {
  readonly features: readonly number[];
  readonly success: boolean;
}

/** What is believed of one weight before any evidence: a Gaussian. */
export interface Prior {
  readonly mean: number;
  readonly deviation: number;
}

const MAX_STEPS = 25;
const TOLERANCE = 0.01;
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
  for (let index = 0; index < sum.length; index++) sum[index] = (sum[index] ?? 0) + scale * (vector[index] ?? 0);
}

/** The gradient of the log posterior at `weights`, and its curvature, factored. */
function slopeAt(
  weights: readonly number[],
  observations: readonly Observation[],
  priors: readonly Prior[],
): { gradient: number[]; curvature: CholeskyDecomposition } {
  const gradient = priors.map(({ mean, deviation }, index) => (mean - (weights[index] ?? 0)) / deviation ** 2);
  const rows = Matrix.diag(priors.map(({ deviation }) => deviation ** -2)).to2DArray();
  for (const { features, success } of observations) {
    const chance = sigmoid(dot(features, weights));
    addScaled(gradient, features, Number(success) - chance);
    rows.forEach((row, index) => {
      const feature = features[index];
      if (feature) addScaled(row, features, feature * chance * (1 - chance));
    });
  }
  // Rounding leaves the two halves a hair apart, and the decomposition asks for exact symmetry.
  const matrix = new Matrix(rows);
  return { gradient, curvature: new CholeskyDecomposition(matrix.add(matrix.transpose()).div(2)) };
}

/** The most probable weights, by Newton's method. */
export function fitLogistic(observations: readonly Observation[], priors: readonly Prior[]): number[] {
  const weights = priors.map(({ mean }) => mean);
  for (let steps = 1; ; steps++) {
    const { gradient, curvature } = slopeAt(weights, observations, priors);
    const step = curvature.solve(Matrix.columnVector(gradient)).to1DArray();
    const length = Math.max(...step.map(Math.abs));
    addScaled(weights, step, Math.min(1, LONGEST_STEP / length));
    if (length < TOLERANCE || steps === MAX_STEPS) return weights;
  }
}
