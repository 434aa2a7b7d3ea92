import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anAnswer, profileWith } from '../../../testing/builders';
import { inZone } from '../../../testing/zones';
import { dayAfter } from '../time/day';
import { longestStreak, streak } from './streak';

const answerAt = (at) => anAnswer('q0', true, at);
const streakAt = (now, log) => streak(profileWith(log).totals.days, new Date(now));
const noons = (...days) => days.map((day) => answerAt(`2027-${day}T12:00`));
const THREE_DAYS = noons('01-03', '01-04', '01-05');

describe('the streak', () => {
  it.each([
    ['is 0 with no answers', [], '2027-01-05T13:00', 0],
    ['counts days in a row up to today', THREE_DAYS, '2027-01-05T13:00', 3],
    ['holds while yesterday was studied', THREE_DAYS, '2027-01-07T03:59', 3],
    ['ends once a whole study day has passed', THREE_DAYS, '2027-01-07T04:00', 0],
    ['starts again after a gap', noons('01-01', '01-02', '01-03', '01-05'), '2027-01-05T13:00', 1],
    ['does not jump at 01:30', [...THREE_DAYS, answerAt('2027-01-06T01:30')], '2027-01-06T01:31', 3],
    ['is saved by an answer at 03:59', [...THREE_DAYS, answerAt('2027-01-07T03:59')], '2027-01-07T12:00', 4],
    ['crosses the 23-hour day', noons('03-27', '03-28', '03-29'), '2027-03-29T13:00', 3],
    ['crosses the 25-hour day', noons('10-30', '10-31', '11-01'), '2027-11-01T13:00', 3],
    ['ends on a day missed as the clocks change', noons('03-26', '03-27', '03-29'), '2027-03-29T13:00', 1],
    ['survives the clock being set back', THREE_DAYS, '2026-12-20T12:00', 3],
    ['survives an answer with the clock set back', [...THREE_DAYS, ...noons('01-01')], '2027-01-06T12:00', 3],
    ['survives an answer with the clock set ahead', [...THREE_DAYS, ...noons('06-01')], '2027-01-06T12:00', 3],
  ])('%s', (_, log, now, days) => expect(streakAt(now, log)).toBe(days));

  it('survives a flight east that skips a date', () => {
    // It is still the evening of 6 January in Madrid.
    const landing = '2027-01-07T09:00+13:00';
    inZone('Pacific/Auckland', () => {
      expect(streakAt(landing, THREE_DAYS)).toBe(3);
      expect(streakAt(landing, [...THREE_DAYS, answerAt(landing)])).toBe(4);
    });
  });

  it('ends when a day was missed by the clocks of both places', () => {
    expect(inZone('Pacific/Auckland', () => streakAt('2027-01-07T20:00+13:00', THREE_DAYS))).toBe(0);
  });

  it('survives a flight west into the day before, which is not counted twice', () => {
    const log = [...THREE_DAYS, answerAt('2027-01-06T05:00')];
    const now = '2027-01-05T23:30-05:00';
    expect(inZone('America/Bogota', () => streakAt(now, [...log, answerAt(now)]))).toBe(4);
  });

  it('never breaks for a traveller who studies every 20 hours', async () => {
    const zones = fc.constantFrom('Europe/Madrid', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata');
    await fc.assert(
      fc.property(fc.nat(365 * 24), fc.tuple(zones, zones), fc.nat(8), (firstHour, [from, to], flight) => {
        const at = (visit) => Date.parse('2027-01-01') + (firstHour + visit * 20) * 3_600_000;
        const log = Array.from({ length: 8 }, (_, visit) =>
          inZone(visit < flight ? from : to, () => answerAt(at(visit))),
        );
        expect(inZone(to, () => streakAt(at(8), log))).toBe(new Set(log.map(({ studyDay }) => studyDay)).size);
      }),
    );
  });

  it('agrees with counting back over a calendar, as does the best streak', async () => {
    await fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 30, size: 'max' }), (studied) => {
        const noon = (index) => `${dayAfter('2027-03-15', index)}T12:00`;
        const { totals, settings } = profileWith(studied.flatMap((did, index) => (did ? [answerAt(noon(index))] : [])));
        const calendar = studied.map((did) => (did ? 'x' : ' ')).join('');
        const best = Math.max(...calendar.split(' ').map((run) => run.length));
        expect(streak(totals.days, new Date(noon(studied.length - 1)))).toBe(/(x*) ?$/.exec(calendar)[1].length);
        expect([longestStreak(totals.days), settings.bestStreak]).toEqual([best, best]);
      }),
    );
  });
});
