import { expect, it } from 'vitest';
import { anAnswer, aQuestion, profileWith } from '../../../testing/builders';
import { dayNumber } from '../time/day';
import { mostNeededFirst } from './priority';

it('ranks the missed, the unseen and then the most faded', () => {
  const results = {
    'missed yesterday, and put right': [
      [9, false],
      [9, true],
    ],
    'missed last week': [[2, false]],
    frequent: [],
    unseen: [],
    'right once, long ago': [[1, true]],
    'right three times, long ago': [
      [1, true],
      [2, true],
      [3, true],
    ],
    'right today': [[10, true]],
  };
  const answers = Object.entries(results).flatMap(([id, days]) =>
    days.map(([date, right]) => anAnswer(id, right, new Date(2027, 0, date, 10))),
  );
  const questions = Object.keys(results).map((id) => aQuestion(id, { frequent: id === 'frequent' }));
  const ranked = mostNeededFirst(
    questions.toReversed(),
    profileWith(answers).totals.histories,
    dayNumber('2027-01-10'),
  );
  expect(ranked).toEqual(questions);
});
