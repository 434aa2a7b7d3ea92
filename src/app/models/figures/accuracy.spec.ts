import { describe, expect, it } from 'vitest';
import { aBank, anAnswer, profileWith } from '../../../testing/builders';
import { accuracyByDay } from './accuracy';

const chartOf = (...log) => accuracyByDay(aBank(3), profileWith(log).totals.histories, '2027-01-05');

describe('the accuracy chart', () => {
  it('covers the 30 study days that end today', () => {
    const chart = chartOf(anAnswer('q0', false, '2026-12-07T03:59'), anAnswer('q0', true, '2026-12-07T04:00'));
    expect(chart).toHaveLength(30);
    expect(chart[0]).toEqual({ day: '2026-12-07', accuracy: 100 });
    expect(chart[29].day).toBe('2027-01-05');
  });

  it.each([
    ['rounds to a whole percent', [true, true, false], 67],
    ['shows a day of misses as 0', [false], 0],
    ['leaves a gap on a day with no answers', [], null],
    ['leaves blanks out', [true, null, null], 100],
    ['leaves a gap on a day of blanks only', [null], null],
  ])('%s', (_, results, accuracy) => {
    const log = results.map((correct, index) => anAnswer(`q${index}`, correct, '2027-01-05T10:00'));
    expect(chartOf(...log).at(-1).accuracy).toBe(accuracy);
  });

  it("leaves out the other test's questions and the sign drill, and is not raised by putting a miss right", () => {
    const at = '2027-01-05T10:00';
    const own = [anAnswer('q0', true, at), anAnswer('q1', false, at), anAnswer('q1', true, at)];
    expect(chartOf(...own, anAnswer('c-0', false, at), anAnswer('R-1', false, at, 'signs')).at(-1).accuracy).toBe(50);
  });
});
