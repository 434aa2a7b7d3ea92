import type { TheoryTest } from '../theory-test';

/** The chance, in percent, from which a learner is ready. It leaves room for the estimate's own error. */
const READY_CHANCE = 85;
/** Nobody is sure to pass. */
const HIGHEST = 99;

export type Verdict = 'not-yet' | 'nearly' | 'ready';

/** How a paper would go at some accuracy. */
export interface Prospect {
  /** The right answers to expect, unrounded, and as shown. */
  readonly exactScore: number;
  readonly score: number;
  /** A whole percent. */
  readonly chance: number;
  readonly verdict: Verdict;
}

/** The chance of the pass mark or more, when each question is answered right with the chance `accuracy`. */
export function passChance({ questions, passMark }: TheoryTest, accuracy: number): number {
  let chance = 0;
  let ways = 1;
  for (let misses = 0; misses <= questions - passMark; misses++) {
    chance += ways * (1 - accuracy) ** misses * accuracy ** (questions - misses);
    ways *= (questions - misses) / (misses + 1);
  }
  return chance;
}

export function prospectAt(test: TheoryTest, accuracy: number): Prospect {
  const exactScore = accuracy * test.questions;
  const score = Math.round(exactScore);
  const chance = Math.min(HIGHEST, Math.round(100 * passChance(test, accuracy)));
  const verdict = chance >= READY_CHANCE ? 'ready' : score >= test.passMark - 1 ? 'nearly' : 'not-yet';
  return { exactScore, score, chance, verdict };
}
