/** A vertical sign of the catalogue. */
export interface Sign {
  /** `R-104`. */
  readonly code: string;
  readonly name: string;
  readonly meaning: string;
  /** Came in with the catalogue of 2025. */
  readonly isNew: boolean;
  /** Relative to the content folder. */
  readonly imageAsset: string;
  /** The questions, of either test, that show it or cite it. */
  readonly questionIds: readonly string[];
}

export interface SignFamily {
  /** The name of its file in the content. */
  readonly id: string;
  readonly title: string;
  readonly signs: readonly Sign[];
}

export const signsOf = (families: readonly SignFamily[]): Sign[] => families.flatMap(({ signs }) => signs);

/** The questions on these signs, each once, that the learner can be asked. */
export const questionsOnSigns = (signs: readonly Sign[], canBeAsked: (id: string) => boolean): string[] =>
  [...new Set(signs.flatMap(({ questionIds }) => questionIds))].filter(canBeAsked);
