import { createAnswer } from '../app/models/answer';
import { indexBank } from '../app/models/bank/bank';
import { NEW_PROFILE, recordAnswers } from '../app/models/profile/profile';
import { fingerprint } from '../app/models/bank/question';
import { TESTS } from '../app/models/theory-test';

const withKey = (question) => ({ ...question, key: fingerprint(question.options[question.correctIndex]) });

export const aQuestion = (id, overrides = {}) =>
  withKey({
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

/** A test's syllabus, with whatever text these questions have. Its stages have twelve, and two minutes of reading. */
export function aSyllabus(questions, test = 'specific') {
  const bank = indexBank(questions);
  const topics = [...bank.byTopic.keys()].map((id, index) => ({ id, title: id, order: index + 1 }));
  const stages = [...bank.byTopic].flatMap(([topicId, all]) =>
    Array.from({ length: Math.ceil(all.length / 12) }, (_, part) => ({
      ...{ id: `${topicId}/${part}`, test, topicId, number: part + 1, title: 'Uno', headings: ['Uno'], words: 300 },
      questions: all.slice(12 * part, 12 * part + 12).map((question) => ({ serial: 1, ...question })),
    })),
  );
  return { ...bank, test: TESTS[test], topics, stages };
}

/** The specific test, with topics of these sizes. Its questions are q0, q1… and the first option is always right. */
export function aBank(...sizes) {
  const topicIds = sizes.flatMap((size, topic) => Array(size).fill(`topic-${topic}`));
  return aSyllabus(topicIds.map((topicId, index) => aQuestion(`q${index}`, { topicId })));
}

/** The common test, with `own` questions c-0, c-1… in one topic, and the `shared` ones in another. */
export const aCommonBank = (own, shared = []) =>
  aSyllabus(
    [
      ...Array.from({ length: own }, (_, index) => aQuestion(`c-${index}`, { topicId: 'own' })),
      ...shared.map((question) => ({ ...question, topicId: 'shared' })),
    ],
    'common',
  );

let serial = 0;

/** `at` without an offset is local time. `correct` is true, false, or null for a blank. */
export function anAnswer(questionId, correct, at, mode = 'smart') {
  const chosenIndex = correct === null ? null : Number(!correct);
  return createAnswer(aQuestion(questionId), chosenIndex, { id: `a${serial++}`, mode, at: new Date(at) });
}

export const profileWith = (answers) => recordAnswers(NEW_PROFILE, answers);
