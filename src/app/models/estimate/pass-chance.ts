import { EXAM } from '../exam';

/** The chance of the pass mark or more, when each question is answered right with the chance `accuracy`. */
export function passChance(accuracy: number): number {
  let chance = 0;
  let ways = 1;
  for (let misses = 0; misses <= EXAM.questions - EXAM.passMark; misses++) {
    chance += ways * (1 - accuracy) ** misses * accuracy ** (EXAM.questions - misses);
    ways *= (EXAM.questions - misses) / (misses + 1);
  }
  return chance;
}
