export type OptionIndex = 0 | 1 | 2;

export interface Question {
  readonly id: string;
  readonly topicId: string;
  readonly text: string;
  readonly options: readonly [string, string, string];
  readonly correctIndex: OptionIndex;
  readonly explanation: string;
  /** The provisions that decide the answer. Empty where no law states it. */
  readonly sources: readonly string[];
  /** Relative to the content folder. */
  readonly imageAsset: string | null;
  readonly imageAlt: string | null;
  /** The heading under which the topic's lesson teaches this. */
  readonly lessonSection: string;
  /** Stands for one of the facts that the exam asks most. The plan asks these first. */
  readonly frequent: boolean;
}

/** Where a test puts a question. One that both tests ask has a place in each. */
export type Placement = Pick<Question, 'id' | 'topicId' | 'lessonSection' | 'frequent'>;

export function fingerprint(text: string): number {
  let hash = 0;
  for (const character of text) hash = (Math.imul(hash, 31) + character.charCodeAt(0)) & 0x3fffffff;
  return hash;
}

/** Stands for the right option's wording, by which a later release notices a corrected key. */
export const keyOf = (question: Question): number => fingerprint(question.options[question.correctIndex]);
