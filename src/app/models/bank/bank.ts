import { groupedBy } from '../ordering';
import type { Question, QuestionEntry } from './question';

/** Questions, indexed. The rules need only their entries, and the screens their text too. */
export interface Bank<Q extends QuestionEntry = QuestionEntry> {
  readonly questions: readonly Q[];
  readonly byId: ReadonlyMap<string, Q>;
  readonly byTopic: ReadonlyMap<string, readonly Q[]>;
}

export type WordedBank = Bank<Question>;

/** A question listed twice is in both of its topics, and otherwise counts once, in the place that it was given first. */
export function indexBank<Q extends QuestionEntry>(listed: readonly Q[]): Bank<Q> {
  const byId = new Map<string, Q>();
  for (const question of listed) if (!byId.has(question.id)) byId.set(question.id, question);
  return { questions: [...byId.values()], byId, byTopic: groupedBy(listed, ({ topicId }) => topicId) };
}

const listingOf = <Q extends QuestionEntry>({ byTopic }: Bank<Q>): Q[] => [...byTopic.values()].flat();

/** The questions of several tests together. One that they share is learnt once. */
export function joinBanks<Q extends QuestionEntry>(banks: readonly Bank<Q>[]): Bank<Q> {
  const [first, ...others] = banks;
  return first && !others.length ? first : indexBank(banks.flatMap(listingOf));
}

/** The questions with these ids, once each and in this order. An id that the bank lacks is skipped. */
export const questionsWithIds = <Q extends QuestionEntry>(bank: Bank<Q>, ids: readonly string[]): Q[] =>
  [...new Set(ids)].flatMap((id) => bank.byId.get(id) ?? []);

export const bankWithout = <Q extends QuestionEntry>(bank: Bank<Q>, ids: readonly string[]): Bank<Q> =>
  ids.length ? indexBank(listingOf(bank).filter(({ id }) => !ids.includes(id))) : bank;
