import * as v from 'valibot';
import { Answer } from '../answer';
import { CardStates } from '../card-state';
import { ExamAttempt, isRunning } from '../exam/exam';
import { Settings } from '../settings';

/** The version of the records below, in storage and in backup files alike. `upgrades.ts` reads the earlier ones. */
export const FORMAT_VERSION = 3;

export const Answers = v.array(Answer);
export const ExamAttempts = v.pipe(
  v.array(ExamAttempt),
  v.check((attempts) => attempts.filter(isRunning).length <= 1),
);

/** All of a learner's own data. Whatever else is stored can be worked out from it. */
export const Records = v.object({
  settings: Settings,
  cardStates: CardStates,
  answers: Answers,
  examAttempts: ExamAttempts,
});
export type Records = v.InferOutput<typeof Records>;

/** A record as it was read, before any schema has checked it. */
export type Fields = Readonly<Record<string, unknown>>;

export const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
