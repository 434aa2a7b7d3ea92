import { isUnseen, type Past } from '../recall/trace';
import { runOf } from '../recall/track-record';
import type { WeakTopic } from './weak-topics';

/** The one thing that would help most. */
export type Advice =
  | { readonly kind: 'unseen' | 'mistakes' | 'review' | 'lessons' | 'mock' }
  | { readonly kind: 'topic'; readonly topicId: string };

/** A topic stands out when this share of its latest trials is missed, and they are this many. */
const STANDS_OUT = { share: 0.4, missed: 5, timesTheRest: 2 } as const;

export interface Prediction {
  readonly past: Past;
  /** Of a right answer. */
  readonly chance: number;
}

function causeOf(past: Past): 'unseen' | 'mistakes' | 'review' {
  if (isUnseen(past)) return 'unseen';
  return runOf(past.record) ? 'review' : 'mistakes';
}

/**
 * A topic that goes far worse than the rest, or else the kind of question in which most points are being lost.
 * `untaughtLoss` is what the questions outside the bank cost, in missed questions of the bank. Only the lessons help there.
 */
export function adviceFor(
  predictions: readonly Prediction[],
  worst: WeakTopic | undefined,
  missRate: number,
  untaughtLoss: number,
): Advice {
  const { share, missed, timesTheRest } = STANDS_OUT;
  if (worst && worst.missed >= Math.max(missed, worst.answered * Math.max(share, timesTheRest * missRate))) {
    return { kind: 'topic', topicId: worst.topicId };
  }
  const lost = { unseen: 0, mistakes: 0, review: 0 };
  for (const { past, chance } of predictions) lost[causeOf(past)] += 1 - chance;
  const most = Math.max(...Object.values(lost));
  if (untaughtLoss > lost.unseen + lost.mistakes + lost.review) return { kind: 'lessons' };
  return { kind: lost.unseen === most ? 'unseen' : lost.mistakes === most ? 'mistakes' : 'review' };
}
