import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anAnswer, profileWith } from '../../../testing/builders';
import { inZone } from '../../../testing/zones';
import { dayAfter } from './day';
import { startOfStudyDay, studyDay, studyDayElsewhere, utcOffsetAt } from './study-day';

describe('the study day', () => {
  it.each([
    ['2027-01-05T23:59:59+01:00', '2027-01-05'],
    ['2027-01-06T00:00:00+01:00', '2027-01-05'],
    ['2027-01-06T03:59:59+01:00', '2027-01-05'],
    ['2027-01-06T04:00:00+01:00', '2027-01-06'],
    ['2027-01-01T01:30:00+01:00', '2026-12-31'],
    // The clocks go forward.
    ['2027-03-28T03:59:00+02:00', '2027-03-27'],
    ['2027-03-28T04:00:00+02:00', '2027-03-28'],
    ['2027-03-28T04:30:00+02:00', '2027-03-28'],
    // The clocks go back, and 02:30 comes twice.
    ['2027-10-31T02:30:00+02:00', '2027-10-30'],
    ['2027-10-31T02:30:00+01:00', '2027-10-30'],
    ['2027-10-31T03:30:00+01:00', '2027-10-30'],
    ['2027-10-31T04:00:00+01:00', '2027-10-31'],
  ])('an answer at %s counts for %s', (at, day) => {
    expect(anAnswer('q0', true, at).studyDay).toBe(day);
  });

  it('is fixed when the answer is given, wherever it is counted later', () => {
    const answer = anAnswer('q0', true, '2027-01-06T05:00');
    expect(Object.keys(inZone('America/Bogota', () => profileWith([answer])).totals.days)).toEqual(['2027-01-06']);
  });

  // Santiago changes its clocks at midnight, and Lord Howe by half an hour.
  it.each(['Europe/Madrid', 'Atlantic/Canary', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
    'in %s runs from one 04:00 to the next',
    (zone) => {
      const moments = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
      const holds = fc.property(moments, (moment) => {
        const day = studyDay(moment);
        expect(startOfStudyDay(day).getHours()).toBe(4);
        expect(startOfStudyDay(day) <= moment && moment < startOfStudyDay(dayAfter(day))).toBe(true);
        expect(studyDayElsewhere(moment.getTime(), utcOffsetAt(moment))).toBe(day);
      });
      inZone(zone, () => fc.assert(holds, { numRuns: 500 }));
    },
  );
});
