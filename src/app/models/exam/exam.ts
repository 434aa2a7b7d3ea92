import * as v from 'valibot';
import { type Answer, Choice, createAnswer, Id } from '../answer';
import type { Bank } from '../bank/bank';
import { Count, Instant } from '../time/day';
import type { OptionIndex, Question, QuestionEntry } from '../bank/question';
import { TEST_IDS, TESTS, type TestId } from '../theory-test';
import { storableTime } from '../time/wrong-clock';

const AttemptFields = v.object({
  id: v.string(),
  test: v.picklist(TEST_IDS),
  questionIds: v.pipe(v.array(Id), v.nonEmpty()),
  startedAt: Instant,
  deadlineAt: Instant,
  submittedAt: v.nullable(Instant),
  state: v.picklist(['running', 'submitted', 'expired']),
  score: Count,
  passed: v.boolean(),
  /** By position, like `marks` and `chosenAt`. */
  choices: v.array(Choice),
  /** The positions flagged as doubtful. */
  doubts: v.array(Count),
  /** Once graded: whether each question scored, by the key of that day. */
  marks: v.optional(v.array(v.boolean())),
  /** Once graded, if there were any: how many questions scored only because they had left the test. */
  annulled: v.optional(Count),
  /** While running: when each choice was made. */
  chosenAt: v.optional(v.array(v.nullable(Instant))),
  /** While running: the last time that the app saw on the clock. */
  seenAt: v.optional(Instant),
  /** While running: the position of the question on show. */
  position: v.optional(Count),
});
export const ExamAttempt = v.pipe(
  AttemptFields,
  v.check(({ test, questionIds, score }) => Math.max(questionIds.length, score) <= TESTS[test].questions),
  v.check(({ questionIds, choices, marks, chosenAt }) =>
    [choices, marks, chosenAt].every((row) => !row || row.length === questionIds.length),
  ),
);
export type ExamAttempt = Readonly<v.InferOutput<typeof ExamAttempt>>;

export const isRunning = (attempt: ExamAttempt): boolean => attempt.state === 'running';

const durationMs = (test: TestId): number => TESTS[test].minutes * 60_000;

export function createAttempt(id: string, test: TestId, questionIds: string[], now: Date): ExamAttempt {
  return {
    id,
    test,
    questionIds,
    startedAt: now.toISOString(),
    deadlineAt: new Date(now.getTime() + durationMs(test)).toISOString(),
    submittedAt: null,
    state: 'running',
    score: 0,
    passed: false,
    choices: questionIds.map(() => null),
    doubts: [],
    seenAt: now.toISOString(),
  };
}

export function remainingMs(attempt: ExamAttempt, now: Date): number {
  return Math.min(durationMs(attempt.test), Math.max(0, Date.parse(attempt.deadlineAt) - now.getTime()));
}

export function timeUsedMs(attempt: ExamAttempt): number {
  return durationMs(attempt.test) - remainingMs(attempt, new Date(attempt.submittedAt ?? attempt.deadlineAt));
}

/** Null clears the choice. One made after the deadline does not count. */
export function choose(attempt: ExamAttempt, position: number, option: OptionIndex | null, now: Date): ExamAttempt {
  if (remainingMs(attempt, now) === 0) return attempt;
  const seenAt = now.toISOString();
  return {
    ...attempt,
    choices: attempt.questionIds.map((_, index) => (index === position ? option : (attempt.choices[index] ?? null))),
    chosenAt: attempt.questionIds.map((_, index) =>
      index === position ? (option === null ? null : seenAt) : (attempt.chosenAt?.[index] ?? null),
    ),
    seenAt,
  };
}

export function setDoubt(attempt: ExamAttempt, position: number, doubtful: boolean): ExamAttempt {
  const others = attempt.doubts.filter((flagged) => flagged !== position);
  return { ...attempt, doubts: doubtful ? [...others, position] : others };
}

/** The question that was left on show. An attempt that has not recorded one resumes at its first blank. */
export const resumePosition = ({ position, choices }: ExamAttempt): number =>
  Math.min(choices.length - 1, position ?? Math.max(0, choices.indexOf(null)));

/** Notes the time, and brings the deadline forward by as much as the clock was set back. */
export function noteTime(attempt: ExamAttempt, now: Date, setBackMs: number): ExamAttempt {
  const deadlineAt = new Date(Date.parse(attempt.deadlineAt) - setBackMs).toISOString();
  return { ...attempt, deadlineAt, seenAt: now.toISOString() };
}

/**
 * Answers are dated when they were chosen, and blanks at the start, so grading days later earns no study day.
 * A question that left the test during the exam is annulled: it scores, and is not logged.
 * `followsReading` tells of a question that is new to the learner, who has read its section.
 */
export function grade(
  running: ExamAttempt,
  bank: Bank,
  now: Date,
  followsReading: (question: QuestionEntry) => boolean = (): boolean => false,
): { attempt: ExamAttempt; answers: Answer[] } {
  const { chosenAt, seenAt: _seenAt, position: _position, ...attempt } = running;
  const answers = attempt.questionIds.map((questionId, position) => {
    const question = bank.byId.get(questionId);
    const at = storableTime(Date.parse(chosenAt?.[position] ?? attempt.startedAt));
    const context = { id: `${attempt.id}-${position}`, mode: 'exam', examId: attempt.id, at } as const;
    return (
      question &&
      createAnswer(question, attempt.choices[position] ?? null, { ...context, afterReading: followsReading(question) })
    );
  });
  const marks = answers.map((answer) => answer?.correct ?? true);
  const score = marks.filter(Boolean).length;
  const annulled = answers.filter((answer) => !answer).length;
  const expired = remainingMs(attempt, now) === 0;
  return {
    attempt: {
      ...attempt,
      state: expired ? 'expired' : 'submitted',
      submittedAt: expired ? attempt.deadlineAt : now.toISOString(),
      score,
      passed: score >= TESTS[attempt.test].passMark,
      marks,
      ...(annulled > 0 && { annulled }),
    },
    answers: answers.filter((answer) => answer !== undefined),
  };
}

/** The questions that did not score, blanks included. */
export const missedIds = (attempt: ExamAttempt): string[] =>
  attempt.questionIds.filter((_, position) => !attempt.marks?.[position]);

/** The right answers beyond those needed to pass. Negative for a fail. */
export const passMargin = ({ test, score }: ExamAttempt): number => score - TESTS[test].passMark;

export const blankCount = ({ choices }: ExamAttempt): number => choices.filter((choice) => choice === null).length;

export const isUntouched = ({ choices }: ExamAttempt): boolean => choices.every((choice) => choice === null);

export const isMostlyAnswered = (choices: readonly (OptionIndex | null)[]): boolean =>
  choices.filter((choice) => choice === null).length <= choices.length / 2;

/** One that was left more than half blank, or of which an update annulled any part, counts in no tally or estimate. */
export const wasSat = (attempt: ExamAttempt): boolean =>
  !isRunning(attempt) && !attempt.annulled && isMostlyAnswered(attempt.choices);

/** Whether today's key would score this choice otherwise than the key of its day did. */
export const hasKeyChanged = (question: Question, chosen: OptionIndex | null, scored: boolean): boolean =>
  chosen !== null && scored !== (chosen === question.correctIndex);
