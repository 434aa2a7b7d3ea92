import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { Day, dayAfter, daysBetween, daysFrom, Instant } from './day';

describe('calendar days', () => {
  it.each([
    ['2027-03-27', 2, '2027-03-29'],
    ['2027-10-31', 1, '2027-11-01'],
    ['2027-03-29', -1, '2027-03-28'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('%s and %i days is %s, however long the days between', (from, days, to) => {
    expect(dayAfter(from, days)).toBe(to);
    expect(daysBetween(from, to)).toBe(days);
  });

  it('lists the 25-hour day once', () => {
    expect(daysFrom('2027-10-30', 3)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
  });
});

describe('dates in saved data', () => {
  it.each(['2028-02-29', '1969-12-31', '2099-12-31'])('%s is a day, as a wrong clock may give it', (day) => {
    expect(v.is(Day, day)).toBe(true);
  });

  it.each(['2027-02-29', '2027-02-31', '2027-04-31', '2027-13-01', '0000-01-01', '9999-12-31', '5/1/2027', ''])(
    '"%s" is not a day',
    (day) => expect(v.is(Day, day)).toBe(false),
  );

  it.each([
    ['2027-01-05T09:00:00.000Z', true],
    ['2027-01-05T10:00:00+01:00', true],
    ['1970-01-01T00:00:00.000Z', true],
    ['+275760-09-13T00:00:00.000Z', false],
    ['-271821-04-20T00:00:00.000Z', false],
    ['01/02/2027 10:00', false],
    ['ayer', false],
  ])('%s is a moment: %s', (text, isMoment) => expect(v.is(Instant, text)).toBe(isMoment));
});
