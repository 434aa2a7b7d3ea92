import { sortedBy } from './ordering';

/** A number from 0 up to, but not including, 1. */
export type Random = () => number;

export const pickOne = <T>(items: readonly T[], random: Random): T | undefined =>
  items[Math.floor(random() * items.length)];

export const shuffled = <T>(items: readonly T[], random: Random): T[] => sortedBy(items, () => random());
