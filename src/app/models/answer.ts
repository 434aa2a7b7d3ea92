import * as v from 'valibot';
import { Count, Day, Instant } from './time/day';
import type { OptionIndex, QuestionEntry } from './bank/question';
import { studyDay, utcOffsetAt } from './time/study-day';

/** Ids are used as keys of plain objects, so they may not be the name of something that every object has. */
export const Id = v.custom<string>((id) => typeof id === 'string' && !(id in Object.prototype));

export const Choice = v.nullable(v.picklist([0, 1, 2]));

export const Answer = v.object({
  id: v.string(),
  questionId: Id,
  /** Null for a question left blank in an exam. */
  chosenIndex: Choice,
  correct: v.boolean(),
  mode: v.picklist(['smart', 'mistakes', 'endless', 'topic', 'exam', 'signs']),
  examId: v.nullable(v.string()),
  answeredAt: Instant,
  studyDay: Day,
  /** The question's `key` at the time. */
  key: v.optional(Count),
  /** Where the learner was, in minutes ahead of UTC, so that travelling does not break a streak. */
  utcOffset: v.optional(v.pipe(v.number(), v.minValue(-1440), v.maxValue(1440))),
  /** On a first answer that followed a reading of the question's section, which then says little of the learner. */
  afterReading: v.optional(v.boolean()),
});
export type Answer = Readonly<v.InferOutput<typeof Answer>>;
export type PracticeMode = Exclude<Answer['mode'], 'exam'>;

export interface AnswerContext {
  readonly id: string;
  readonly mode: Answer['mode'];
  readonly at: Date;
  readonly examId?: string;
  readonly afterReading?: boolean;
}

export function createAnswer(question: QuestionEntry, chosenIndex: OptionIndex | null, context: AnswerContext): Answer {
  return {
    id: context.id,
    questionId: question.id,
    chosenIndex,
    correct: chosenIndex === question.correctIndex,
    mode: context.mode,
    examId: context.examId ?? null,
    answeredAt: context.at.toISOString(),
    studyDay: studyDay(context.at),
    key: question.key,
    utcOffset: utcOffsetAt(context.at),
    ...(context.afterReading && { afterReading: true }),
  };
}

/** The sign drill is a bank of its own. Its answers are logged and earn the study day, and move nothing else. */
export const isDrill = (answer: Answer): boolean => answer.mode === 'signs';

export const isBlank = (answer: Answer): boolean => answer.chosenIndex === null;
