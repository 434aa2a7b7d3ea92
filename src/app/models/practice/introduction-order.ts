import type { Placement } from '../bank/question';
import { groupedBy, interleaved } from '../ordering';

/** The order of new questions outside the course: the frequent ones first, with the topics mixed evenly. */
export function introductionOrder<Q extends Placement>(questions: readonly Q[]): Q[] {
  return [true, false].flatMap((isFrequent) => {
    const alike = questions.filter(({ frequent }) => frequent === isFrequent);
    return interleaved([...groupedBy(alike, ({ topicId }) => topicId).values()]);
  });
}
