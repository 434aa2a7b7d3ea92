import type { Bank } from '../bank/bank';
import { type Recall, type Trial, TRIALS_KEPT, trialsOf } from '../recall/recall';

/** A trial of one of a test's questions. */
export interface Evidence {
  readonly trial: Trial;
  readonly topicId: string;
  /** The share of this test's questions that had been seen. The other test's do not count. */
  readonly shareSeen: number;
}

/** The latest trials that bear on the test whose bank this is, oldest first. */
export function evidenceOf(recall: Recall, bank: Bank): Evidence[] {
  const topicIds = recall.ids.map((id) => bank.byId.get(id)?.topicId);
  let count = 0;
  const seenAmongFirst = [0, ...topicIds.map((topicId) => (count += Number(topicId !== undefined)))];
  const evidence: Evidence[] = [];
  trialsOf(recall).forEach((trial) => {
    const topicId = topicIds[trial.place];
    const shareSeen = (seenAmongFirst[trial.seen] ?? 0) / bank.questions.length;
    if (topicId !== undefined) evidence.push({ trial, topicId, shareSeen });
  });
  return evidence.slice(-TRIALS_KEPT.inAll);
}
