import { describe, expect, it } from 'vitest';
import { anAnswer, aQuestion, profileWith } from '../../../testing/builders';
import { scheduleAll } from '../card-state';
import { profileOf } from '../profile/profile';
import { DEFAULT_SETTINGS } from '../settings';
import { dayNumber } from '../time/day';
import { addToHistories, atDawn, DAYS_KEPT, historyOf, isMissed, runOf } from './history';

const on = (date, right, time = '10:00') => anAnswer('q0', right, `2027-01-${String(date).padStart(2, '0')}T${time}`);
const after = (...answers) => addToHistories({}, answers).q0;
const day = (date) => dayNumber('2027-01-01') + date - 1;

describe('a history', () => {
  it.each([
    ['right', [on(1, true)], false, 1],
    ['wrong', [on(1, false)], true, 0],
    ['wrong, and put right that day', [on(1, false), on(1, true, '10:05')], true, 0],
    ['right, and then wrong that day', [on(1, true), on(1, false, '10:05')], true, 0],
    ['right five times in a day', Array(5).fill(on(1, true)), false, 1],
    ['wrong, and right on two later days', [on(1, false), on(2, true), on(9, true)], false, 2],
    ['wrong at 01:00, and right that morning', [on(2, false, '01:00'), on(2, true)], false, 1],
    ['wrong on a day that the clock brought round again', [on(1, false), on(2, true), on(1, true)], false, 2],
  ])('%s', (_, answers, missed, run) => {
    expect([isMissed(after(...answers)), runOf(after(...answers))]).toEqual([missed, run]);
  });

  it('leaves out a blank', () => {
    expect(after(on(1, null))).toBeUndefined();
  });

  it('keeps only its latest days', () => {
    const history = after(...Array.from({ length: 20 }, (_, index) => on(index + 1, index % 10 > 0)));
    expect([history.days.length, history.days.at(-1), history.missedOn]).toEqual([DAYS_KEPT, day(20), [day(11)]]);
  });

  it('stands at dawn as it did before the day', () => {
    expect(atDawn(after(on(1, true), on(2, false)), day(2))).toEqual(after(on(1, true)));
    expect(atDawn(after(on(2, false)), day(2))).toBeUndefined();
  });

  it('counts as missed once the right answer has been corrected', () => {
    const histories = addToHistories({}, [on(1, true), on(2, true)]);
    expect(isMissed(historyOf(histories, aQuestion('q0')))).toBe(false);
    expect(isMissed(historyOf(histories, aQuestion('q0', { correctIndex: 1 })))).toBe(true);
  });

  it('remembers whether the first answer followed its reading', () => {
    expect(after({ ...on(1, true), afterReading: true }, on(2, true)).afterReading).toBe(true);
    expect(after(on(1, true), { ...on(2, true), afterReading: true }).afterReading).toBe(false);
  });

  it('is made from a card whose answers the log has lost', () => {
    const cardStates = scheduleAll({}, [on(3, false)]);
    const { totals } = profileOf({ settings: DEFAULT_SETTINGS, cardStates, answers: [], examAttempts: [] });
    expect(totals.histories.q0).toMatchObject({ days: [day(3)], missedOn: [day(3)] });
  });
});

it('a miss that is put right the same day leaves Mistakes, and is still a miss in its history', () => {
  const { cardStates, totals } = profileWith([on(1, false), on(1, true, '10:05')]);
  expect([cardStates.q0.lastResult, isMissed(totals.histories.q0)]).toEqual(['correct', true]);
});
