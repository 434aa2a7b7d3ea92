import type { Past } from '../recall/trace';
import { missesOf, runOf } from '../recall/track-record';

/** How many times longer a memory lasts for each day in a row answered right. */
const GROWTH = 2.5;

/** How much a review today is worth. It only ranks questions, and is not a chance. */
export function risk({ record, daysSince }: Past): number {
  return (Math.sqrt(Math.max(1, missesOf(record))) * daysSince) / GROWTH ** runOf(record);
}
