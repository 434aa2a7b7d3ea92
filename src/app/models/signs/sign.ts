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
  /** The ids of the two signs that it is most easily taken for. */
  readonly like: readonly string[];
}

export interface SignFamily {
  /** The name of its file in the content. */
  readonly id: string;
  readonly title: string;
  /** False for markings, lights and the like, few of which are known by a code. */
  readonly isVertical: boolean;
  readonly signs: readonly Sign[];
}

export const signsOf = (families: readonly SignFamily[]): Sign[] => families.flatMap(({ signs }) => signs);

/** The law's families, and then the new signs of them all together. */
export const familiesListed = (families: readonly SignFamily[]): SignFamily[] => [
  ...families,
  { id: 'nuevas', title: 'Nuevas en 2025', isVertical: true, signs: signsOf(families).filter(({ isNew }) => isNew) },
];

/** The signs that it is taken for, and those that are taken for it. */
export const lookAlikesOf = (sign: Sign, all: readonly Sign[]): Sign[] =>
  all.filter((other) => sign.like.includes(other.id) || other.like.includes(sign.id));
