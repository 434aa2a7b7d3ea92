import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank } from '../../../testing/builders';
import { afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { amountOf } from './daily-work';
import { dayAfter, daysFrom } from '../time/day';
import { planOutline } from './plan-outline';
import { todaysPlan } from './study-plan';

const bank = aBank(400, 372);
const TODAY = '2027-03-20';
const NOW = `${TODAY}T10:00`;

const examIn = (days, minutesPerDay: number | null = null) =>
  aLearner({ examDate: dayAfter(TODAY, days), minutesPerDay });
function outlineOf(profile, now = NOW, ready = []) {
  const plan = todaysPlan(planInput(bank, profile, now));
  return { ...planOutline(plan, ready), minutesPerDay: plan.minutesPerDay };
}

describe('the outline', () => {
  it('covers the bank in the first half of three weeks, and then reviews, across the change of the clocks', () => {
    const { days, fit, unseenAtExam, minutesPerDay, minutesNeeded } = outlineOf(examIn(21));
    expect(days.map(({ day }) => day)).toEqual(daysFrom(TODAY, 22));
    expect([...new Set(days.map(({ phase }) => phase))]).toEqual(['cover', 'review', 'eve', 'exam']);
    expect(days[10].phase).toBe('review');
    expect(days.filter(({ mockExams }) => mockExams.length)).toHaveLength(4);
    expect([fit, unseenAtExam, minutesPerDay]).toEqual(['enough', 0, minutesNeeded]);
  });

  it.each([
    [1, 90, 'short'],
    [14, 55, 'enough'],
    [365, 10, 'enough'],
  ])('with %i days left, suggests %i minutes a day, which is %s', (days, minutesPerDay, fit) => {
    expect(outlineOf(examIn(days))).toMatchObject({ minutesPerDay, fit });
  });

  it("keeps to the learner's minutes, and says how they fit", () => {
    expect(outlineOf(examIn(21, 25))).toMatchObject({ minutesPerDay: 25, minutesNeeded: 40, fit: 'tight' });
    const { fit, unseenAtExam, days } = outlineOf(examIn(10, 5));
    expect(fit).toBe('short');
    expect(unseenAtExam).toBe(772 - days.reduce((sum, { fresh }) => sum + fresh, 0));
  });

  it('names the minutes that would do, which do, or says that none would', () => {
    const { minutesNeeded } = outlineOf(examIn(10, 5));
    expect(outlineOf(examIn(10, minutesNeeded)).fit).toBe('enough');
    expect(outlineOf(examIn(1, 30)).minutesNeeded).toBeNull();
  });

  it('counts what has faded, so that eight weeks away are not as good as none', () => {
    const studiedFrom = (first) =>
      daysFrom(first, 3).reduce(
        (profile, day, pass) =>
          afterSitting(profile, bank.questions, `${day}T10:00`, { isRight: (_, index) => pass > 0 || index % 3 > 0 }),
        examIn(3, 10),
      );
    expect(outlineOf(studiedFrom(dayAfter(TODAY, -3))).fit).toBe('enough');
    expect(outlineOf(studiedFrom(dayAfter(TODAY, -59))).fit).toBe('tight');
  });

  it('does not take one long eve for enough after a single poor pass through the bank', () => {
    const isRight = (_, index) => index % 5 > 1;
    expect(outlineOf(afterSitting(examIn(1, 150), bank.questions, '2027-03-10T10:00', { isRight })).fit).toBe('short');
  });

  it('offers only a rise, and one that is enough, whatever the dates of two tests', () => {
    const banks = [bank, aCommonBank(700, bank.questions.slice(0, 250))];
    const days = fc.integer({ min: 1, max: 60 });
    fc.assert(
      fc.property(days, days, fc.integer({ min: 5, max: 120 }), (specificIn, commonIn, minutes) => {
        const dates = { examDate: dayAfter(TODAY, specificIn), commonExamDate: dayAfter(TODAY, commonIn) };
        const outlineAt = (minutesPerDay) =>
          planOutline(todaysPlan(planInput(banks, aLearner({ ...dates, commonTest: true, minutesPerDay }), NOW)));
        const { fit, minutesNeeded } = outlineAt(minutes);
        fc.pre(fit !== 'enough' && minutesNeeded !== null);
        expect(minutesNeeded).toBeGreaterThan(minutes);
        expect(outlineAt(minutesNeeded).fit).toBe('enough');
      }),
      { numRuns: 25 },
    );
  });

  it('does not say that time is short to someone who would already pass', () => {
    expect(outlineOf(examIn(10, 5), NOW, ['specific'])).toMatchObject({ fit: 'enough', unseenAtExam: 0 });
  });

  it.each([90, null])('with %s minutes, promises on the eve what the day of the exam then gives', (minutes) => {
    const eve = examIn(1, minutes);
    const promised = outlineOf(eve).days[1];
    const studied = afterSitting(eve, todaysPlan(planInput(bank, eve, NOW)).queue, NOW);
    const [given] = outlineOf(studied, `${dayAfter(TODAY)}T08:00`).days;
    expect([promised.minutes, given.minutes, amountOf(given)]).toEqual([30, 30, amountOf(promised)]);
  });

  it('opens with what is left of the study day, also after midnight', () => {
    const profile = examIn(21, 10);
    const started = afterSitting(profile, todaysPlan(planInput(bank, profile, NOW)).queue.slice(0, 15), NOW);
    expect(outlineOf(started, `${dayAfter(TODAY)}T01:00`).days[0]).toMatchObject({ day: TODAY, fresh: 25 });
  });

  it('asks for more after missed days, and less of a learner who misses little', () => {
    const suggested = (profile, day) => outlineOf(profile, `${dayAfter(TODAY, day)}T10:00`).minutesNeeded;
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
        expect(amountOf(outline.days[0])).toBe(todaysPlan(planInput(bank, profile, NOW)).total);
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
