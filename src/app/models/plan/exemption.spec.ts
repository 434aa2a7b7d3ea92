import { expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { afterExam, aLearner, planInput } from '../../../testing/plan-builders';
import { todaysPlan } from './todays-plan';

const bank = aBank(100, 100);

it.each([
  [{}, true],
  [{ isExempt: true }, false],
  [{ isExempt: true, examDate: '2027-03-01' }, true],
])('with %j the day has stages, and a weekly mock: %s', (settings, hasMock) => {
  const profile = afterExam(aLearner({ minutesPerDay: 90, newPerDay: 50, ...settings }), bank, '2026-12-20T10:00');
  const kinds = todaysPlan(planInput(bank, profile, '2027-01-05T10:00')).steps.map(({ kind }) => kind);
  expect([kinds.includes('stage'), kinds.includes('mock')]).toEqual([true, hasMock]);
});
