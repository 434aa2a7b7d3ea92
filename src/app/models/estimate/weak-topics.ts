import { groupedBy } from '../ordering';
import type { Result } from './results';

const NAMED = 3;
/** A topic is judged by its latest results. */
const LATEST = 30;
/** As if each topic had this many more results, all right: one miss in one answer is not yet the worst topic. */
const CAUTION = 4;
/** A topic has been put right when it has no miss among this many of its own latest results, nor of the test's. */
const PUT_RIGHT = { inTopic: 5, inTest: 200 } as const;

export interface WeakTopic {
  readonly topicId: string;
  /** Among its latest `asked` results. A blank in a mock is a miss. */
  readonly missed: number;
  readonly asked: number;
}

const missesIn = (results: readonly Result[]): Result[] => results.filter(({ isRight }) => !isRight);

/** The topics in which this learner misses the largest share, worst first. */
export function weakTopics(results: readonly Result[]): WeakTopic[] {
  const missedLately = new Set(missesIn(results.slice(-PUT_RIGHT.inTest)).map(({ topicId }) => topicId));
  const missRate = ({ missed, asked }: WeakTopic): number => missed / (asked + CAUTION);
  return [...groupedBy(results, ({ topicId }) => topicId)]
    .filter(([topicId, all]) => missedLately.has(topicId) || missesIn(all.slice(-PUT_RIGHT.inTopic)).length)
    .map(([topicId, all]) => {
      const latest = all.slice(-LATEST);
      return { topicId, missed: missesIn(latest).length, asked: latest.length };
    })
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => missRate(b) - missRate(a))
    .slice(0, NAMED);
}
