import * as v from 'valibot';
import type { Answer } from '../answer';

/** Whether each question of the sign drill was last answered right, by its id, with the latest answered last. */
export const SignResults = v.record(v.string(), v.boolean());
export type SignResults = Readonly<v.InferOutput<typeof SignResults>>;

export function addToSignResults(results: SignResults, answers: readonly Answer[]): SignResults {
  if (!answers.length) return results;
  const next = new Map(Object.entries(results));
  for (const { questionId, correct } of answers) {
    next.delete(questionId);
    next.set(questionId, correct);
  }
  return Object.fromEntries(next);
}
