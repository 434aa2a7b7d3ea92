import { groupedBy } from '../ordering';
import type { Evidence } from './evidence';

const NAMED = 3;
/** A topic is judged by its latest trials, so that one which has been put right stops being named. */
const LATEST = 30;
/** As if each topic had this many more trials, all right: one miss in one answer is not yet the worst topic. */
const CAUTION = 4;

export interface WeakTopic {
  readonly topicId: string;
  /** Among its latest `answered` trials. */
  readonly missed: number;
  readonly answered: number;
}

/** The topics in which this learner misses the largest share, worst first. One with no misses is never named. */
export function weakTopics(evidence: readonly Evidence[]): WeakTopic[] {
  const missRate = ({ missed, answered }: WeakTopic): number => missed / (answered + CAUTION);
  return [...groupedBy(evidence, ({ topicId }) => topicId)]
    .map(([topicId, all]) => {
      const latest = all.slice(-LATEST);
      return { topicId, missed: latest.filter(({ trial }) => !trial.correct).length, answered: latest.length };
    })
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => missRate(b) - missRate(a))
    .slice(0, NAMED);
}
