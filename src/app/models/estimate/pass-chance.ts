import type { TheoryTest } from '../theory-test';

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
