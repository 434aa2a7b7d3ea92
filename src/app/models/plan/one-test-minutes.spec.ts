import { expect, it } from 'vitest';
import { aBank, aCommonBank } from '../../../testing/builders';
import { aLearner, planInput } from '../../../testing/plan-builders';
import { minutesWithoutCommonTest } from './one-test-minutes';
import { todaysPlan } from './todays-plan';

const [specific, common] = [aBank(300, 300), aCommonBank(600)];
const dates = { examDate: '2027-02-20', commonExamDate: '2027-02-20' };
const input = (settings) => planInput([specific, common], aLearner(settings), '2027-01-05T10:00');
const suggested = (commonTest) => todaysPlan(input({ ...dates, commonTest })).dated.minutesPerDay;
const afterwards = (settings) => minutesWithoutCommonTest(input({ ...dates, commonTest: true, ...settings }));

it('the minutes for two tests fall to those for one', () => {
  expect(suggested(false)).toBeLessThan(suggested(true));
  expect(afterwards({ minutesPerDay: suggested(true) })).toBe(suggested(false));
});

it('fewer minutes than one test needs are left as the learner set them', () => {
  expect(afterwards({ minutesPerDay: 5 })).toBe(5);
});

it('with no date left, the next date brings its own suggestion', () => {
  expect(afterwards({ minutesPerDay: 60, examDate: null })).toBeNull();
});
