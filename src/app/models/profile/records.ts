import * as v from 'valibot';
import { Answer } from '../answer';
import { CardStates } from '../card-state';
import { ExamAttempt, isRunning } from '../exam';
import { DEFAULT_SETTINGS, Settings } from '../settings';

/** The version of the records below, in storage and in backup files alike. */
export const FORMAT_VERSION = 1;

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

type Unchecked = Readonly<Record<string, unknown>>;

const Unversioned = v.object({
  settings: v.nullish(v.looseObject({}), {}),
  answers: v.nullish(Answers, []),
  examAttempts: v.nullish(v.array(v.looseObject({ id: v.string(), questionIds: v.array(v.string()) })), []),
});

/** Version 0 has no version key. It lacks some settings, and an attempt's choices are only in the log. */
function fromUnversioned(values: Unchecked): Unchecked {
  const { settings, answers, examAttempts } = v.parse(Unversioned, values);
  const logged = new Map(
    answers.filter(({ examId }) => examId).map((answer) => [`${answer.examId} ${answer.questionId}`, answer]),
  );
  return {
    ...values,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    answers,
    examAttempts: examAttempts.map((attempt) => {
      const given = attempt.questionIds.map((questionId) => logged.get(`${attempt.id} ${questionId}`));
      const choices = given.map((answer) => answer?.chosenIndex ?? null);
      const marks = given.map((answer) => answer?.correct ?? false);
      return { choices, ...(attempt['state'] !== 'running' && { marks }), doubts: [], ...attempt };
    }),
  };
}

/** The step at index n takes version n to n + 1. Add one for every change of format, and never alter a released one. */
const UPGRADES: readonly ((values: Unchecked) => Unchecked)[] = [fromUnversioned];

/** Throws a `ValiError` if a step finds values that its version never had. */
export function upgrade(values: Unchecked, version: number): Unchecked {
  return UPGRADES.slice(version).reduce((upgraded, step) => step(upgraded), values);
}
