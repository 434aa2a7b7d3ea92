import type { Past } from '../recall/trace';
import type { Evidence } from './evidence';
import { dot, fitLogistic, type Observation, sigmoid } from './logistic-regression';
import { FEATURE_PRIORS, featuresOf } from './recall-features';

/** How far, in log odds, a topic is expected to stray from the learner's other topics. */
const TOPIC_DEVIATION = 0.25;

/** The chance of a right answer to a question of this topic and with this past. */
export type RecallModel = (topicId: string, past: Past, shareSeen: number) => number;

/** How much better than predicted each topic went, in log odds: one Newton step, shrunk towards none. */
function topicOffsets(
  observations: readonly (Observation & { topicId: string })[],
  weights: readonly number[],
): Map<string, number> {
  const sums = new Map<string, { surprise: number; precision: number }>();
  for (const { topicId, features, success } of observations) {
    const chance = sigmoid(dot(features, weights));
    const sum = sums.get(topicId) ?? { surprise: 0, precision: TOPIC_DEVIATION ** -2 };
    sum.surprise += Number(success) - chance;
    sum.precision += chance * (1 - chance);
    sums.set(topicId, sum);
  }
  return new Map([...sums].map(([topicId, { surprise, precision }]) => [topicId, surprise / precision]));
}

/** Learns from the evidence how this learner remembers. */
export function fitRecallModel(evidence: readonly Evidence[]): RecallModel {
  const observations = evidence.map(({ trial, topicId, shareSeen }) => ({
    topicId,
    features: featuresOf(trial, shareSeen),
    success: trial.correct,
  }));
  const weights = fitLogistic(observations, FEATURE_PRIORS);
  const offsets = topicOffsets(observations, weights);
  return (topicId, past, shareSeen) => sigmoid(dot(featuresOf(past, shareSeen), weights) + (offsets.get(topicId) ?? 0));
}
