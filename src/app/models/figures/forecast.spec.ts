import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { AFTER_LOGS, logs } from '../../../testing/logs';
import { deckOf, dueCards, scheduleAll } from '../card-state';
import { forecast } from './forecast';
import { startOfStudyDay, studyDay } from '../time/study-day';

describe('the forecast', () => {
  it('has 14 days, the first with everything overdue, and nothing from later', () => {
    const dueDays = ['2026-11-01', '2027-01-04', '2027-01-05', '2027-01-06', '2027-01-18', '2027-01-19'];
    const deck = new Map(dueDays.map((day) => [day, { dueAt: new Date(`${day}T04:00`).toISOString() }]));
    const bars = forecast(deck, '2027-01-05', null);
    expect(bars.map(({ due }) => due)).toEqual([3, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
    expect([bars[0].day, bars[13].day]).toEqual(['2027-01-05', '2027-01-18']);
  });

  it('adds up, day by day, to the due count that Home will show', async () => {
    await fc.assert(
      fc.property(logs, (log) => {
        const deck = deckOf(scheduleAll({}, log), aBank(6));
        let sum = 0;
        for (const { day, due } of forecast(deck, studyDay(AFTER_LOGS))) {
          expect((sum += due)).toBe(dueCards(deck, startOfStudyDay(day)).length);
        }
      }),
    );
  });
});
