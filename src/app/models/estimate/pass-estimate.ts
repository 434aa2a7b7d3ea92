import type { Bank } from '../bank';
import { EXAM } from '../exam';
import { sigmoid } from './logistic-regression';
import { passChance } from './pass-chance';
import type { PlanInput } from '../plan/plan-input';
import { percent } from '../readiness';
import { type Recall, traceAt, wasRightAtFirstSight } from '../recall/recall';
import { evidenceOf, predict, type Prediction } from './recall-model';
import { studyDay } from '../study-day';

/** Only a question's first answer of each study day counts towards this. */
export const MIN_TRIALS = 100;
/** The latest first sights that make up their accuracy: the learner's early days say little about today. */
const FIRST_SIGHTS = 200;
const COSTLIEST_TOPICS = 3;
/** The range is meant to hold the truth at least nine times in ten. */
const RANGE_DEVIATIONS = 1.645;
/** In log odds: what the regression gets wrong however much evidence it has. */
const MODEL_ERROR = 0.08;
/** Nobody is sure to pass. */
const HIGHEST = 99;

export interface TopicCost {
  readonly topicId: string;
  /** The marks that the topic is expected to lose in one exam. */
  readonly marks: number;
}

/** The figures are whole percents. They speak of an exam drawn from this bank, not of the real one. */
export type PassEstimate =
  | { readonly kind: 'early'; readonly answersNeeded: number }
  | {
      readonly kind: 'range';
      readonly chance: number;
      readonly low: number;
      readonly high: number;
      readonly firstSightAccuracy: number;
      /** The costliest first. */
      readonly costliestTopics: TopicCost[];
    };

function firstSightAccuracy({ ids, traces }: Recall, bank: Bank): number {
  const sights = ids.flatMap((id, place) => (bank.byId.has(id) ? place : [])).slice(-FIRST_SIGHTS);
  return percent(sights.filter((place) => wasRightAtFirstSight(traceAt(traces, place))).length, sights.length);
}

function costliestTopics({ missesByTopic }: Prediction, bank: Bank): TopicCost[] {
  return [...missesByTopic]
    .map(([topicId, misses]) => ({ topicId, marks: (misses * EXAM.questions) / bank.questions.length }))
    .sort((a, b) => b.marks - a.marks)
    .slice(0, COSTLIEST_TOPICS);
}

/** The ends are rounded outwards. */
function rangeOf({ accuracy, error }: Prediction): { chance: number; low: number; high: number } {
  const logOdds = Math.log(accuracy / (1 - accuracy));
  const margin = RANGE_DEVIATIONS * Math.hypot(error / (accuracy * (1 - accuracy)), MODEL_ERROR);
  const at = (shift: number): number => Math.min(HIGHEST, 100 * passChance(sigmoid(logOdds + shift)));
  return { chance: Math.round(at(0)), low: Math.floor(at(-margin)), high: Math.ceil(at(margin)) };
}

/** The chance of passing today. */
export function estimatePass({ bank, profile, now }: PlanInput): PassEstimate {
  const { recall } = profile.totals;
  const evidence = evidenceOf(recall, bank);
  if (evidence.length < MIN_TRIALS) return { kind: 'early', answersNeeded: MIN_TRIALS - evidence.length };
  const prediction = predict(evidence, recall, bank, studyDay(now));
  return {
    kind: 'range',
    ...rangeOf(prediction),
    firstSightAccuracy: firstSightAccuracy(recall, bank),
    costliestTopics: costliestTopics(prediction, bank),
  };
}
