export const sum = <T>(items: readonly T[], amount: (item: T) => number): number =>
  items.reduce((total, item) => total + amount(item), 0);

/** From the lowest rank up, keeping the order of equals. Each rank is worked out once. */
export const sortedBy = <T>(items: readonly T[], rank: (item: T, index: number) => number): T[] =>
  items
    .map((item, index) => ({ item, place: rank(item, index) }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

/** Mixes lists evenly, keeping the order of each. It opens with the first of each list. */
export function interleaved<T>(lists: readonly (readonly T[])[]): T[] {
  const places = lists.flatMap((list) => list.map((_, index) => index / list.length));
  return sortedBy(lists.flat(), (_, index) => places[index] ?? 0);
}

/** `Map.groupBy`, which Safari has only from 17.4. */
export function groupedBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
