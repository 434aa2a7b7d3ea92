import { describe, expect, it } from 'vitest';
import { changeSettings, DEFAULT_SETTINGS, isValidExamDate } from './settings';

describe('settings', () => {
  it('start with 20 new questions a day, 19:00 and no date', () => {
    expect(DEFAULT_SETTINGS).toMatchObject({ newPerDay: 20, reminderTime: '19:00', examDate: null });
  });

  it.each([
    ['newPerDay', [5, 50], [4, 51, 20.5, NaN, '20', null]],
    ['minutesPerDay', [5, 180, null], [4, 181]],
    ['reminderTime', ['00:00', '23:59'], ['24:00', '19:60', '7:00', '19:00:00', '']],
    ['examDate', ['2028-02-29', null], ['2027-02-31', '2027-01-26T00:00:00', '']],
    ['licenceClass', ['A1', 'A2'], ['B']],
    ['textSize', [100, 200], [0, 300]],
  ])('%s takes %j, and refuses %j with the rest of that change', (name, valid, invalid) => {
    for (const value of valid) {
      expect(changeSettings(DEFAULT_SETTINGS, { [name]: value })[name]).toBe(value);
    }
    for (const value of invalid) {
      expect(changeSettings(DEFAULT_SETTINGS, { [name]: value, remindersOn: true })).toEqual(DEFAULT_SETTINGS);
    }
  });

  it.each([
    ['2027-01-04', false],
    ['2027-01-05', true],
    ['2027-01-06', true],
    [null, false],
  ])('on 5 January, %s can be picked for the exam: %s', (day, isValid) => {
    expect(isValidExamDate(day, '2027-01-05')).toBe(isValid);
  });
});
