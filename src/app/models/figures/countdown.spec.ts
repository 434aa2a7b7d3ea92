import { describe, expect, it } from 'vitest';
import { inZone } from '../../../testing/zones';
import { countdown, isExamOver } from './countdown';

describe('the countdown', () => {
  it.each([
    [null, '2027-01-05T10:00', { kind: 'none' }],
    ['2027-01-06', '2027-01-04T23:59', { kind: 'days', days: 2 }],
    ['2027-01-06', '2027-01-05T00:00', { kind: 'tomorrow' }],
    ['2027-01-06', '2027-01-05T23:50', { kind: 'tomorrow' }],
    ['2027-01-06', '2027-01-06T00:00', { kind: 'today' }],
    ['2027-01-06', '2027-01-06T23:59', { kind: 'today' }],
    ['2027-01-06', '2027-01-07T00:00', { kind: 'past' }],
    ['2027-01-26', '2027-01-06T00:30', { kind: 'days', days: 20 }],
    ['2027-03-29', '2027-03-27T23:30', { kind: 'days', days: 2 }],
    ['2027-11-01', '2027-10-31T00:10', { kind: 'tomorrow' }],
  ])('to %s, at %s, is %o', (examDate, now, expected) => {
    expect(countdown(examDate, new Date(now))).toEqual(expected);
  });

  it('goes by the local date west of Greenwich', () => {
    const inBogota = inZone('America/Bogota', () => countdown('2027-01-26', new Date('2027-01-05T21:00')));
    expect(inBogota).toEqual({ kind: 'days', days: 21 });
  });

  it.each([
    ['2027-01-06', '2027-01-06T17:59', false],
    ['2027-01-06', '2027-01-06T18:00', true],
    ['2027-01-06', '2027-02-01T09:00', true],
    [null, '2027-01-06T18:00', false],
  ])('an exam on %s is over at %s: %s', (examDate, now, isOver) => {
    expect(isExamOver(examDate, new Date(now))).toBe(isOver);
  });
});
