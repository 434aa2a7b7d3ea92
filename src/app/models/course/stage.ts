import type { QuestionEntry } from '../bank/question';
import type { Pace } from '../history/pace';
import { readingSeconds } from '../lesson/lesson-sections';
import type { TestId } from '../theory-test';

export interface StageQuestion extends QuestionEntry {
  /** Its number among all the questions ever written, by which an update's new ones are known. */
  readonly serial: number;
}

/** An *etapa*: a few consecutive sections of one lesson, and their questions. A test's stages are its course. */
export interface Stage {
  /** Its lesson and first heading, which outlast a new cut of the stages before it. */
  readonly id: string;
  readonly test: TestId;
  readonly topicId: string;
  /** Within its lesson, from 1. */
  readonly number: number;
  readonly title: string;
  readonly headings: readonly string[];
  /** Of its reading. */
  readonly words: number;
  /** In the order of their sections. */
  readonly questions: readonly StageQuestion[];
}

/** A new question, with its return later in the round if it is missed. */
export const newQuestionSeconds = ({ newSeconds, reviewSeconds, missShare }: Pace): number =>
  newSeconds + missShare * reviewSeconds;

/** A reading of so many words, and then so many new questions. */
export const stageSeconds = ({ words, unseen }: { words: number; unseen: number }, pace: Pace): number =>
  readingSeconds(words) + unseen * newQuestionSeconds(pace);
