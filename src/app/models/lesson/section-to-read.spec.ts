import { expect, it } from 'vitest';
import { aQuestion } from '../../../testing/builders';
import { sectionBehind } from './section-to-read';

const questions = [...'AAAABBBB'].map((lessonSection, index) => aQuestion(`q${index}`, { lessonSection }));
const missing = (...indices) => new Map(indices.map((index) => [`q${index}`, { lastResult: 'wrong' }]));

it('offers the section behind the most mistakes', () => {
  const expected = { topicId: 'topic-0', section: 'B', mistakes: 4 };
  expect(sectionBehind(questions, questions, missing(0, 1, 2, 4, 5, 6, 7))).toEqual(expected);
});

it('offers nothing for scattered mistakes', () => {
  expect(sectionBehind(questions, questions, missing(0, 1, 4, 5))).toBeNull();
});

it('offers after a session only a section that it missed, counting earlier mistakes', () => {
  expect(sectionBehind([questions[0]], questions, missing(0, 1, 2, 4, 5, 6, 7))).toMatchObject({
    section: 'A',
    mistakes: 3,
  });
  expect(sectionBehind([questions[0]], questions, missing(0, 4, 5, 6))).toBeNull();
});
