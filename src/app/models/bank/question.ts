export type OptionIndex = 0 | 1 | 2;

/** Where a test puts a question. One that both tests ask has a place in each. */
export interface Placement {
  readonly id: string;
  readonly topicId: string;
  /** The heading under which the topic's lesson teaches it. */
  readonly lessonSection: string;
  /** Stands for one of the facts that the exam asks most. The plan asks these first. */
  readonly frequent: boolean;
}

/** A question without its text. */
export interface QuestionEntry extends Placement {
  readonly correctIndex: OptionIndex;
  /** The `fingerprint` of the right option's wording, by which a later release notices that it was corrected. */
  readonly key: number;
}

export interface Question extends QuestionEntry {
  readonly text: string;
  readonly options: readonly [string, string, string];
  readonly explanation: string;
  /** The provisions that decide the answer. Empty where no law states it. */
  readonly sources: readonly string[];
  /** Relative to the content folder. */
  readonly imageAsset: string | null;
  readonly imageAlt: string | null;
  /** On a question of the sign drill, which has a sign's page in place of a topic and a lesson. */
  readonly signId?: string;
}

export function fingerprint(text: string): number {
  let hash = 0;
  for (const character of text) hash = (Math.imul(hash, 31) + character.charCodeAt(0)) & 0x3fffffff;
  return hash;
}

/** Those of another test's `questions` that are placed in this one, each in its new place. */
export function placed(questions: ReadonlyMap<string, Question>, placements: readonly Placement[]): Question[] {
  return placements.flatMap((placement) => {
    const question = questions.get(placement.id);
    return question ? { ...question, ...placement } : [];
  });
}
