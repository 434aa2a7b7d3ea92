import { expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { afterExam, afterSitting, aLearner } from '../../../testing/plan-builders';
import { createAttempt } from '../exam/exam';
import { startExam } from '../profile/profile';
import { givesSamePlan } from './plan-input';

const NOW = '2027-01-05T10:00';
const bank = aBank(30);
const learner = aLearner({ examDate: '2027-01-26' });

it.each([
  ['starting an exam', startExam(learner, createAttempt('e', 'specific', ['q0'], new Date(NOW)), () => bank), true],
  ['grading one, even if blank', afterExam(learner, bank, NOW, 0), false],
  ['an answer', afterSitting(learner, bank.questions.slice(0, 1), NOW), false],
  ['a new date', { ...learner, settings: { ...learner.settings, examDate: '2027-02-02' } }, false],
])('after %s', (_, profile, isSame) => {
  expect(givesSamePlan(learner, profile)).toBe(isSame);
});
