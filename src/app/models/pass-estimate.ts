import type { Bank } from './bank';
import { EXAM } from './exam';
import { addScaled, dot, fitLogistic, sigmoid } from './logistic-regression';
import { passChance } from './pass-chance';
import type { PlanInput } from './plan-input';
import { historiesOf } from './question-history';
import { percent } from './readiness';
import { type Recall, traceAt, trialsOf } from './recall';
import { FEATURE_PRIORS, featuresOf } from './recall-features';
import { studyDay } from './study-day';

export const MIN_TRIALS = 100;

export type PassEstimate =
  | { readonly kind: 'early'; readonly answersNeeded: number }
  | {
      readonly kind: 'range';
      readonly chance: number;
      readonly low: number;
      readonly high: number;
      readonly firstSightAccuracy: number;
      readonly costliestTopics: { readonly topicId: string; readonly marks: number }[];
    };

function firstSightAccuracy({ ids, traces }: Recall, bank: Bank): number {
  const sights = ids.flatMap((id, place) => (bank.byId.has(id) ? traceAt(traces, place)[5] : [])).slice(-200);
  return percent(sights.filter(Boolean).length, sights.length);
}

export function estimatePass({ bank, profile, now }: PlanInput): PassEstimate {
  const { recall } = profile.totals;
  const size = bank.questions.length;
  const trials = trialsOf(recall).filter(([place]) => bank.byId.has(recall.ids[place] ?? ''));
  if (trials.length < MIN_TRIALS) return { kind: 'early', answersNeeded: MIN_TRIALS - trials.length };
  const fit = fitLogistic(
    trials.map(([, results, daysSince, seen, successes]) => ({
      features: featuresOf({ results, daysSince }, seen / size),
      cases: 1,
      successes,
    })),
    FEATURE_PRIORS,
  );
  let accuracy = 0;
  const slope = fit.weights.map(() => 0);
  const lost = new Map<string, number>();
  for (const { question, now: past } of historiesOf(bank, recall, studyDay(now))) {
    const features = featuresOf(past, recall.ids.length / size);
    const chance = sigmoid(dot(features, fit.weights));
    accuracy += chance / size;
    addScaled(slope, features, (chance * (1 - chance)) / size);
    lost.set(question.topicId, (lost.get(question.topicId) ?? 0) + ((1 - chance) * EXAM.questions) / size);
  }
  const margin = (2 * Math.sqrt(fit.varianceAlong(slope))) / (accuracy * (1 - accuracy));
  const at = (shift: number): number =>
    Math.min(99, Math.round(100 * passChance(sigmoid(Math.log(accuracy / (1 - accuracy)) + shift))));
  return {
    kind: 'range',
    chance: at(0),
    low: at(-margin),
    high: at(margin),
    firstSightAccuracy: firstSightAccuracy(recall, bank),
    costliestTopics: [...lost]
      .map(([topicId, marks]) => ({ topicId, marks }))
      .sort((a, b) => b.marks - a.marks)
      .slice(0, 3),
  };
}
