import { expect, it } from 'vitest';
import { aBank, aCommonBank, anAnswer } from '../../../testing/builders';
import { aLearner } from '../../../testing/plan-builders';
import { createAttempt } from '../exam/exam';
import { testOnShow } from './test-on-show';

const specific = aBank(2);
const common = aCommonBank(1, specific.questions.slice(1));
const [YESTERDAY, NOW] = ['2027-01-04T10:00', '2027-01-05T10:00'];
const commonFirst = { examDate: '2027-02-01', commonExamDate: '2027-01-20' };
const sameDay = { examDate: '2027-02-01', commonExamDate: '2027-02-01' };
const inMock = { ...anAnswer('q1', true, NOW, 'exam'), examId: 'e' };

it.each([
  ['the next exam', commonFirst, [anAnswer('q0', true, YESTERDAY)], 'common'],
  ['the test used today', commonFirst, [anAnswer('q0', true, NOW)], 'specific'],
  ['the test last used, with one date', sameDay, [anAnswer('c-0', true, YESTERDAY)], 'common'],
  ['the same after a shared question', {}, [anAnswer('c-0', true, NOW), anAnswer('q1', true, NOW)], 'common'],
  ["a mock's test", {}, [inMock], 'common'],
  ['the specific test, with nothing to go by', {}, [], 'specific'],
])('Progreso opens on %s', (_, settings, answers, test) => {
  const examAttempts = [createAttempt('e', 'common', ['q1'], new Date(NOW))];
  const profile = { ...aLearner({ commonTest: true, ...settings }), answers, examAttempts };
  expect(testOnShow([specific, common], profile, new Date(NOW))).toBe(test);
});
