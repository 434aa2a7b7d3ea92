import { groupedBy } from '../ordering';
import type { Past } from '../recall/trace';
import type { Evidence } from './evidence';
import { dot, fitLogistic, type Observation, sigmoid } from './logistic-regression';
import { FEATURE_PRIORS, featureFinder } from './recall-features';

/** How far, in log odds, a topic is expected to stray from the learner's other topics. */
const TOPIC_DEVIATION = 0.25;

/** The chance of a right answer to a question of this topic and with this past. */
export type RecallModel = (topicId: string, past: Past, shareSeen: number) => number;

interface Case {
  readonly topicId: string;
  readonly features: readonly number[];
  readonly success: number;
}

function observationsOf(cases: readonly Case[]): Observation[] {
  return [...groupedBy(cases, ({ features }) => features)].map(([features, alike]) => ({
    features,
    trials: alike.length,
    successes: alike.reduce((sum, { success }) => sum + success, 0),
  }));
}

/** How much better than predicted each topic went, in log odds: one Newton step, shrunk towards none. */
function topicOffsets(cases: readonly Case[], weights: readonly number[]): Map<string, number> {
  const sums = new Map<string, { surprise: number; precision: number }>();
  for (const { topicId, features, success } of cases) {
    const chance = sigmoid(dot(features, weights));
    const sum = sums.get(topicId) ?? { surprise: 0, precision: TOPIC_DEVIATION ** -2 };
    sum.surprise += success - chance;
    sum.precision += chance * (1 - chance);
    sums.set(topicId, sum);
  }
  return new Map([...sums].map(([topicId, { surprise, precision }]) => [topicId, surprise / precision]));
}

/** Learns from the evidence how this learner remembers. */
export function fitRecallModel(evidence: readonly Evidence[]): RecallModel {
  const featuresOf = featureFinder();
  const cases = evidence.map(({ trial, topicId, shareSeen }) => ({
    topicId,
    features: featuresOf(trial, shareSeen),
    success: Number(trial.correct),
  }));
  const weights = fitLogistic(observationsOf(cases), FEATURE_PRIORS);
  const offsets = topicOffsets(cases, weights);
  return (topicId, past, shareSeen) => sigmoid(dot(featuresOf(past, shareSeen), weights) + (offsets.get(topicId) ?? 0));
}
