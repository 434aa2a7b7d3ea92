import type { Day } from '../time/day';
import { percent } from '../figures/readiness';
import { traceFinder } from '../recall/question-history';
import { type Recall, traceAt } from '../recall/recall';
import { dayNumber, isUnseen, NO_PAST, pastOn } from '../recall/trace';
import type { Syllabus } from '../bank/syllabus';
import type { TheoryTest } from '../theory-test';
import { type Advice, adviceFor, type Prediction } from './advice';
import { evidenceOf } from './evidence';
import { passChance } from './pass-chance';
import { fitRecallModel } from './recall-model';
import { type WeakTopic, weakTopics } from './weak-topics';

/** Only a question's first answer of each study day counts towards this. */
const MIN_TRIALS = 100;
/** The share of a real paper that our bank does not teach. It is answered as this learner answers at first sight. */
export const UNTAUGHT_SHARE = 0.15;
/** The chance, in percent, from which a learner is ready. */
const READY_CHANCE = 80;
/** The latest first sights that make up their accuracy: the learner's early days say little about today. */
const FIRST_SIGHTS = 400;
/** Nobody is sure to pass. */
const HIGHEST = 99;
const WEEK = 7;

export type Verdict = 'not-yet' | 'nearly' | 'ready';

/** How the real exam would go today. */
export interface Outlook {
  readonly kind: 'known';
  /** The right answers to expect, unrounded, and as shown. */
  readonly exactScore: number;
  readonly score: number;
  /** In the score as shown, over the last seven days. */
  readonly change: number;
  /** Whole percents. */
  readonly chance: number;
  readonly firstSightAccuracy: number;
  readonly verdict: Verdict;
  readonly advice: Advice;
}

export type PassEstimate = { readonly test: TheoryTest; readonly weakTopics: WeakTopic[] } & (
  { readonly kind: 'early'; readonly answersUntilEstimate: number } | Outlook
);

const mean = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

function accuracyAtFirstSight({ ids, traces }: Recall, { byId }: Syllabus): number {
  const places = ids.map((_, place) => place).filter((place) => byId.has(ids[place] ?? ''));
  return mean(places.slice(-FIRST_SIGHTS).map((place) => traceAt(traces, place).rightAtFirstSight));
}

function verdictOf({ passMark }: TheoryTest, score: number, chance: number): Verdict {
  if (chance >= READY_CHANCE) return 'ready';
  return score >= passMark - 1 ? 'nearly' : 'not-yet';
}

export function estimatePass(syllabus: Syllabus, recall: Recall, today: Day): PassEstimate {
  const { test, questions } = syllabus;
  const evidence = evidenceOf(recall, syllabus);
  const known = { test, weakTopics: weakTopics(evidence) };
  if (evidence.length < MIN_TRIALS)
    return { ...known, kind: 'early', answersUntilEstimate: MIN_TRIALS - evidence.length };

  const model = fitRecallModel(evidence);
  const traces = questions.map(traceFinder(recall));
  const firstSight = accuracyAtFirstSight(recall, syllabus);
  const predictOn = (day: number): Prediction[] => {
    const pasts = traces.map((trace) => (trace ? pastOn(trace, day) : NO_PAST));
    const shareSeen = 1 - pasts.filter(isUnseen).length / pasts.length;
    return pasts.map((past, index) => ({ past, chance: model(questions[index]?.topicId ?? '', past, shareSeen) }));
  };
  const onRealPaper = (predictions: readonly Prediction[]): number =>
    (1 - UNTAUGHT_SHARE) * mean(predictions.map(({ chance }) => chance)) + UNTAUGHT_SHARE * firstSight;

  const predictions = predictOn(dayNumber(today));
  const accuracy = onRealPaper(predictions);
  const score = Math.round(accuracy * test.questions);
  const chance = Math.min(HIGHEST, Math.round(100 * passChance(test, accuracy)));
  const verdict = verdictOf(test, score, chance);
  const missRate = mean(evidence.map(({ trial }) => Number(!trial.correct)));
  const untaughtLoss = ((1 - firstSight) * questions.length * UNTAUGHT_SHARE) / (1 - UNTAUGHT_SHARE);
  return {
    ...known,
    kind: 'known',
    exactScore: accuracy * test.questions,
    score,
    change: score - Math.round(onRealPaper(predictOn(dayNumber(today) - WEEK)) * test.questions),
    chance,
    firstSightAccuracy: percent(firstSight, 1),
    verdict,
    advice:
      verdict === 'ready' ? { kind: 'mock' } : adviceFor(predictions, known.weakTopics[0], missRate, untaughtLoss),
  };
}
