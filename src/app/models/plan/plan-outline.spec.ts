import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { dayAfter, daysFrom } from '../day';
import { answersIn } from './plan-day';
import { planOutline } from './plan-outline';
import { todaysPlan } from './study-plan';

const bank = aBank(400, 372);
const TODAY = '2027-03-20';
const NOW = `${TODAY}T10:00`;

const examIn = (days, minutesPerDay: number | null = null) =>
  aLearner({ examDate: dayAfter(TODAY, days), minutesPerDay });
const outlineOf = (profile, now = NOW) => planOutline(planInput(bank, profile, now));

describe('the outline', () => {
  it('needs an exam ahead', () => {
    expect(outlineOf(aLearner())).toBeNull();
    expect(outlineOf(examIn(-1))).toBeNull();
  });

  it('covers the bank in the first half of three weeks, and then reviews, across the change of the clocks', () => {
    const { days, fit, unseenAtExam, minutesPerDay, suggestedMinutes } = outlineOf(examIn(21));
    expect(days.map(({ day }) => day)).toEqual(daysFrom(TODAY, 22));
    expect([...new Set(days.map(({ phase }) => phase))]).toEqual(['cover', 'review', 'eve', 'exam']);
    expect(days[10].phase).toBe('review');
    expect(days.filter(({ mockExam }) => mockExam)).toHaveLength(4);
    expect([fit, unseenAtExam, minutesPerDay]).toEqual(['enough', 0, suggestedMinutes]);
  });

  it.each([
    [0, 30, 'short'],
    [1, 90, 'short'],
    [14, 55, 'enough'],
    [365, 10, 'enough'],
  ])('with %i days left, suggests %i minutes a day, which is %s', (days, suggestedMinutes, fit) => {
    expect(outlineOf(examIn(days))).toMatchObject({ suggestedMinutes, fit });
  });

  it("keeps to the learner's minutes, and says how they fit", () => {
    expect(outlineOf(examIn(21, 30))).toMatchObject({ minutesPerDay: 30, suggestedMinutes: 40, fit: 'tight' });
    const { fit, unseenAtExam, days } = outlineOf(examIn(10, 5));
    expect(fit).toBe('short');
    expect(unseenAtExam).toBe(772 - days.reduce((sum, { fresh }) => sum + fresh, 0));
  });

  it('asks for more after missed days, and less of a learner who misses little', () => {
    const suggested = (profile, day) => outlineOf(profile, `${dayAfter(TODAY, day)}T10:00`).suggestedMinutes;
    const missing = (oneIn) =>
      afterSitting(examIn(21), bank.questions.slice(0, 160), NOW, { isRight: (_, index) => index % oneIn > 0 });
    expect(suggested(missing(3), 8)).toBeGreaterThan(suggested(missing(3), 1));
    expect(suggested(missing(10), 1)).toBeLessThan(suggested(missing(3), 1));
  });

  it("starts with today's plan, and no day overruns the minutes or is empty", () => {
    const minutes = fc.option(fc.integer({ min: 5, max: 180 }));
    fc.assert(
      fc.property(fc.nat(60), minutes, fc.nat(772), (daysLeft, minutesPerDay, seen) => {
        const profile = afterSitting(
          examIn(daysLeft, minutesPerDay),
          bank.questions.slice(0, seen),
          '2027-03-18T10:00',
        );
        const outline = outlineOf(profile);
        expect(answersIn(outline.days[0])).toBe(todaysPlan(planInput(bank, profile, NOW)).total);
        expect(outline.unseenAtExam).toBeGreaterThanOrEqual(0);
        for (const day of outline.days) {
          expect(Math.min(day.fresh, day.reviews, day.minutes - 1)).toBeGreaterThanOrEqual(0);
          expect(day.minutes).toBeLessThanOrEqual(outline.minutesPerDay);
        }
      }),
      { numRuns: 40 },
    );
  });
});
