import { groupedBy, interleaved } from '../ordering';
import type { Placement } from '../bank/question';

/** The order in which a learner meets new questions: the frequent ones first, with the topics mixed evenly. */
export function introductionOrder<T>(items: readonly T[], questionOf: (item: T) => Placement): T[] {
  return [true, false].flatMap((frequent) => {
    const alike = items.filter((item) => questionOf(item).frequent === frequent);
    return interleaved([...groupedBy(alike, (item) => questionOf(item).topicId).values()]);
  });
}
