import type { Bank } from './bank';
import { EXAM } from './exam';
import { type Random, shuffled } from './random';

/**
 * Draws an exam's question ids. The topics are laid end to end and sampled at even steps from a random start, so each
 * gets the whole part of its proportional quota, and one more with the chance of its remainder.
 */
export function drawExam(bank: Bank, random: Random): string[] {
  const line = shuffled([...bank.byTopic.values()], random).flatMap((questions) => shuffled(questions, random));
  const count = Math.min(EXAM.questions, line.length);
  const start = Math.floor(random() * line.length);
  const places = new Set(Array.from({ length: count }, (_, step) => Math.floor((start + step * line.length) / count)));
  return shuffled(
    line.filter((_, place) => places.has(place)),
    random,
  ).map(({ id }) => id);
}
