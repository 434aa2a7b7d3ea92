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
}

export interface SignFamily {
  readonly title: string;
  readonly signs: readonly Sign[];
}
