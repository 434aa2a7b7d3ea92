import type { Bank } from '../bank';
import type { Day } from '../day';
import { addScaled, dot, fitLogistic, type Observation, sigmoid } from './logistic-regression';
import { historiesOf } from '../recall/question-history';
import { type Recall, trialsOf } from '../recall/recall';
import { FEATURE_PRIORS, featuresOf } from './recall-features';

/** How far, in log odds, a topic is expected to stray from the learner's other topics. */
const TOPIC_DEVIATION = 0.25;

/** A trial of a question that is still in the bank. */
export interface Evidence extends Observation {
  readonly topicId: string;
}

export interface Prediction {
  /** The chance of a right answer to a question drawn from the bank, and its standard error. */
  readonly accuracy: number;
  readonly error: number;
  /** The questions of each topic that would be missed, if all were asked. */
  readonly missesByTopic: ReadonlyMap<string, number>;
}

export function evidenceOf(recall: Recall, bank: Bank): Evidence[] {
  const topicIds = recall.ids.map((id) => bank.byId.get(id)?.topicId);
  return trialsOf(recall).flatMap(([place, results, daysSince, seen, correct]) => {
    const topicId = topicIds[place];
    if (topicId === undefined) return [];
    return {
      topicId,
      features: featuresOf({ results, daysSince }, seen / bank.questions.length),
      success: correct === 1,
    };
  });
}

/** How much better than predicted each topic went, in log odds: one Newton step, shrunk towards none. */
function topicOffsets(evidence: readonly Evidence[], weights: readonly number[]): Map<string, number> {
  const sums = new Map<string, { surprise: number; precision: number }>();
  for (const { topicId, features, success } of evidence) {
    const chance = sigmoid(dot(features, weights));
    const { surprise = 0, precision = TOPIC_DEVIATION ** -2 } = sums.get(topicId) ?? {};
    sums.set(topicId, { surprise: surprise + Number(success) - chance, precision: precision + chance * (1 - chance) });
  }
  return new Map([...sums].map(([topicId, { surprise, precision }]) => [topicId, surprise / precision]));
}

/** Learns from the evidence how this learner remembers, and applies that to every question of the bank. */
export function predict(evidence: readonly Evidence[], recall: Recall, bank: Bank, today: Day): Prediction {
  const { weights, varianceAlong } = fitLogistic(evidence, FEATURE_PRIORS);
  const offsets = topicOffsets(evidence, weights);
  const size = bank.questions.length;
  const missesByTopic = new Map<string, number>();
  const slope = weights.map(() => 0);
  let accuracy = 0;
  for (const { question, now } of historiesOf(bank, recall, today)) {
    const { topicId } = question;
    const features = featuresOf(now, recall.ids.length / size);
    const chance = sigmoid(dot(features, weights) + (offsets.get(topicId) ?? 0));
    accuracy += chance / size;
    addScaled(slope, features, (chance * (1 - chance)) / size);
    missesByTopic.set(topicId, (missesByTopic.get(topicId) ?? 0) + 1 - chance);
  }
  return { accuracy, error: Math.sqrt(varianceAlong(slope)), missesByTopic };
}
