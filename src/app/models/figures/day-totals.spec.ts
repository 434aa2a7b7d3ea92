import { describe, expect, it } from 'vitest';
import { anAnswer, profileWith } from '../../../testing/builders';
import { inZone } from '../../../testing/zones';
import { newAllowance } from './day-totals';
import { studyDay } from '../time/study-day';

const NOON = '2027-01-05T12:00';
const firstAnswers = (count, at) => Array.from({ length: count }, (_, index) => anAnswer(`q${index}`, true, at));
const allowanceAt = (now, log, unseen = 700) =>
  newAllowance(profileWith(log).totals.days, studyDay(new Date(now)), 20, unseen);

describe('the allowance of new questions', () => {
  it.each([
    ['is whole before any answer', [], 20],
    ['counts a first answer, right or wrong', [anAnswer('q0', true, NOON), anAnswer('q1', false, NOON)], 18],
    ['counts a question once', [anAnswer('q0', false, NOON), anAnswer('q0', true, NOON)], 19],
    ['does not count a review', [anAnswer('q0', true, '2027-01-04T12:00'), anAnswer('q0', true, NOON)], 20],
    ['does not count a blank', [anAnswer('q0', null, NOON, 'exam')], 20],
    ['counts a question left blank before', [anAnswer('q0', null, '2027-01-04T12:00'), anAnswer('q0', true, NOON)], 19],
    ['stops at zero', firstAnswers(25, NOON), 0],
  ])('%s', (_, log, left) => expect(allowanceAt(NOON, log)).toBe(left));

  it.each(['smart', 'mistakes', 'endless', 'topic', 'exam'])('counts a first answer in the mode %s', (mode) => {
    expect(allowanceAt(NOON, [anAnswer('q0', true, NOON, mode)])).toBe(19);
  });

  it('is never more than what is unseen', () => {
    expect(allowanceAt(NOON, [], 3)).toBe(3);
  });

  it.each([
    ['2027-01-06T03:59', 0],
    ['2027-01-06T04:00', 20],
  ])('once used up on 5 January is, at %s, %i', (now, left) => {
    expect(allowanceAt(now, firstAnswers(20, NOON))).toBe(left);
  });

  it('is not given again when a flight or the clock brings the day back', () => {
    const log = [...firstAnswers(20, NOON), anAnswer('q20', true, '2027-01-06T05:00')];
    expect(inZone('America/Bogota', () => allowanceAt('2027-01-06T06:00+01:00', log))).toBe(0);
    expect(allowanceAt('2027-01-05T08:00', log)).toBe(0);
  });
});
