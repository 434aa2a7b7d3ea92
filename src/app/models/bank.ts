import type { Question } from './question';

/** The bundled questions, indexed. */
export interface Bank {
  readonly questions: readonly Question[];
  readonly byId: ReadonlyMap<string, Question>;
  readonly byTopic: ReadonlyMap<string, readonly Question[]>;
}

export const bankWithout = (bank: Bank, ids: readonly string[]): Bank =>
  indexBank(bank.questions.filter(({ id }) => !ids.includes(id)));

export function indexBank(questions: readonly Question[]): Bank {
  const byTopic = new Map<string, Question[]>();
  for (const question of questions) {
    const topic = byTopic.get(question.topicId) ?? [];
    byTopic.set(question.topicId, topic);
    topic.push(question);
  }
  return { questions, byId: new Map(questions.map((question) => [question.id, question])), byTopic };
}
