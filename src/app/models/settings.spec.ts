import { describe, expect, it } from 'vitest';
import { changeSettings, DEFAULT_SETTINGS, EXAM_PASSED, isValidExamDate, isValidSetting } from './settings';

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
      expect(isValidSetting(name, value)).toBe(true);
      expect(changeSettings(DEFAULT_SETTINGS, { [name]: value })[name]).toBe(value);
    }
    for (const value of invalid) {
      expect(isValidSetting(name, value)).toBe(false);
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

  it('a pass stops the reminders, and stands until another date is set', () => {
    const passed = changeSettings({ ...DEFAULT_SETTINGS, remindersOn: true, examDate: '2027-01-04' }, EXAM_PASSED);
    expect(passed).toMatchObject({ examPassed: true, remindersOn: false });
    expect(changeSettings(passed, { newPerDay: 10 }).examPassed).toBe(true);
    expect(changeSettings(passed, { examDate: '2027-03-01' }).examPassed).toBe(false);
  });
});
