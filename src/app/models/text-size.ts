/** Percent of the normal size. Every screen is laid out to work at each of these. */
export const TEXT_SIZES = [100, 125, 150, 200] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

/** The learner's choice or, without one, the size nearest to the system's font scale, where 1 is normal. */
export function textSizeToShow(chosen: TextSize | null, fontScale: number): TextSize {
  const distance = (size: TextSize): number => Math.abs(size - fontScale * 100);
  return chosen ?? TEXT_SIZES.reduce((nearest, size) => (distance(size) < distance(nearest) ? size : nearest));
}
