import { describe, expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { afterSitting, aLearner } from '../../../testing/plan-builders';
import { dayNumber } from '../time/day';
import { paceOn, USUAL_PACE } from './pace';

const { questions } = aBank(600);
const paceOf = ({ totals }, day = '2027-02-01') => paceOn(totals.pace, dayNumber(day));

describe('the pace', () => {
  it('times new questions and reviews apart', () => {
    const met = afterSitting(aLearner(), questions, '2027-01-05T08:00', { seconds: 40 });
    expect(paceOf(met).newSeconds).toBeCloseTo(39.3, 1);
    expect(paceOf(met).reviewSeconds).toBe(12);
    const reviewed = paceOf(afterSitting(met, questions, '2027-01-06T08:00', { seconds: 6 }));
    expect([reviewed.newSeconds, reviewed.reviewSeconds]).toEqual([paceOf(met).newSeconds, expect.closeTo(6.3, 1)]);
  });

  it.each([3, 60])('moves by under a tenth after one round at %i seconds an answer', (seconds) => {
    const { newSeconds } = paceOf(afterSitting(aLearner(), questions.slice(0, 15), '2027-01-05T10:00', { seconds }));
    expect(newSeconds).not.toBe(25);
    expect(Math.abs(newSeconds / 25 - 1)).toBeLessThan(0.1);
  });

  it('leaves out repeats within the day, pauses and blind tapping', () => {
    const repeats = afterSitting(aLearner(), Array(30).fill(questions[0]), '2027-01-05T10:00', { seconds: 3 });
    const paused = afterSitting(repeats, questions.slice(1, 30), '2027-01-05T12:00', { seconds: 200 });
    const tapped = afterSitting(paused, questions.slice(30, 60), '2027-01-05T20:00', { seconds: 1 });
    expect(paceOf(tapped)).toMatchObject({ newSeconds: 25, reviewSeconds: 12 });
  });

  it('holds still until the next study day', () => {
    const learner = afterSitting(aLearner(), questions, '2027-01-05T08:00', { seconds: 40 });
    expect(paceOf(learner, '2027-01-05')).toEqual(USUAL_PACE);
  });
});
