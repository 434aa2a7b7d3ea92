import { createAnswer } from '../app/models/answer';
import { indexBank } from '../app/models/bank';
import { NEW_PROFILE, recordAnswers } from '../app/models/profile/profile';

export const aQuestion = (id, overrides = {}) => ({
  id,
  topicId: 'topic-0',
  text: `¿${id}?`,
  options: ['Sí.', 'No.', 'A veces.'],
  correctIndex: 0,
  explanation: 'Porque sí.',
  sources: [],
  imageAsset: null,
  imageAlt: null,
  lessonSection: 'Uno',
  frequent: false,
  ...overrides,
});

/** A bank with topics of these sizes. Its questions are q0, q1… and the first option is always right. */
export function aBank(...sizes) {
  const topicIds = sizes.flatMap((size, topic) => Array(size).fill(`topic-${topic}`));
  return indexBank(topicIds.map((topicId, index) => aQuestion(`q${index}`, { topicId })));
}

let serial = 0;

/** `at` without an offset is local time. `correct` is true, false, or null for a blank. */
export function anAnswer(questionId, correct, at, mode = 'smart') {
  const chosenIndex = correct === null ? null : Number(!correct);
  return createAnswer(aQuestion(questionId), chosenIndex, { id: `a${serial++}`, mode, at: new Date(at) });
}

export const profileWith = (answers) => recordAnswers(NEW_PROFILE, answers);
