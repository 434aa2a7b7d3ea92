/** An entry of the catalogue: a vertical sign, a road marking, a light, an officer's signal, a beacon or a plate. */
export interface Sign {
  /** In URLs and saved answers. Its code if it has exactly one, and otherwise a name of ours, which is never shown. */
  readonly id: string;
  /** As the law writes it: `R-104`, `M-7.1 y M-7.2`. Null where the law gives none. */
  readonly code: string | null;
  readonly name: string;
  readonly meaning: string;
  /** Its shape, colours and symbols in everyday words, and never its meaning. */
  readonly look: string;
  /** What people call it in the street. */
  readonly nicknames: readonly string[];
  /** Came in with the catalogue of 2025. */
  readonly isNew: boolean;
  /** Relative to the content folder. */
  readonly imageAsset: string;
}

export interface SignFamily {
  /** The name of its file in the content. */
  readonly id: string;
  readonly title: string;
  readonly signs: readonly Sign[];
}

export const signsOf = (families: readonly SignFamily[]): Sign[] => families.flatMap(({ signs }) => signs);
