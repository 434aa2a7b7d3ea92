import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank } from '../../../testing/builders';
import { afterDay, afterExam, afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { changeSettings } from '../settings';
import { dayAfter, daysFrom } from '../time/day';
import { outlineAt } from './outline';
import { planDays } from './plan-days';
import { hasPassedLastMocks, needsTimeNotice, timeFit } from './time-fit';
import { todaysPlan } from './todays-plan';

const TODAY = '2027-01-05';
const bank = aBank(384, 384);
const dated = (days, minutesPerDay = null, more = {}) =>
  aLearner({ examDate: dayAfter(TODAY, days), minutesPerDay, ...more });

function outlookOf(profile, { day = TODAY, time = '21:00', banks = bank, ready = [] } = {}) {
  const input = planInput(banks, profile, `${day}T${time}`);
  const plan = todaysPlan(input).dated;
  const outline = outlineAt(input, plan.start)(plan.minutesPerDay);
  const fit = timeFit(input, plan, outline, ready);
  return { ...fit, hasNotice: needsTimeNotice(fit, profile), days: planDays(outline, day, plan.start.pace) };
}

describe('the suggested minutes', () => {
  it.each([3, 5, 14, 30, 60, 120])('bring no notice %i days ahead, and half of them do at once', (days) => {
    const { minutesPerDay, hasNotice } = outlookOf(dated(days));
    expect(hasNotice).toBe(false);
    expect(outlookOf(dated(days, Math.floor(minutesPerDay / 2)))).toMatchObject({
      hasNotice: true,
      offer: minutesPerDay,
    });
  });

  it('never bring one to a learner who keeps to them, and who finishes the course', () => {
    let profile = dated(14, outlookOf(dated(14)).minutesPerDay);
    for (const day of daysFrom(TODAY, 14)) {
      expect(outlookOf(profile, { day }).hasNotice).toBe(false);
      profile = afterDay(profile, bank, day, { isRight: (_, index) => index % 2 > 0 });
    }
    expect(Object.keys(profile.cardStates)).toHaveLength(768);
  });
});

describe('the notice about time', () => {
  it('counts what was really done today', () => {
    const keen = afterSitting(dated(5, 10), bank.questions.slice(0, 600), `${TODAY}T05:00`, { seconds: 1 });
    const [{ unseen }] = outlookOf(keen).short;
    expect(unseen).toBeGreaterThan(100);
    expect(unseen).toBeLessThan(168);
  });

  it('is not given on the eve, on the day, or to someone who is ready', () => {
    const outlooks = [dated(2, 10), dated(1, 10), dated(1, 10)].map((profile, index) =>
      outlookOf(profile, { ready: index === 2 ? ['specific'] : [] }),
    );
    expect(outlooks.map(({ hasNotice }) => hasNotice)).toEqual([true, false, false]);
    expect(outlookOf(dated(9, 10), { ready: ['specific'] })).toMatchObject({ short: [], hasNotice: false });
  });

  it('gives way to the exam on its day, whatever is left unseen', () => {
    expect([dated(0, 10), dated(1, 10)].map((profile) => outlookOf(profile, { time: '09:00' }).isExamDay)).toEqual([
      true,
      false,
    ]);
  });

  it('takes three passed mocks in a row as proof', () => {
    const after = (...scores) =>
      scores.reduce((profile, score) => afterExam(profile, bank, `${TODAY}T10:00`, score), dated(9));
    const proofs = [after(18, 19), after(12, 18, 19, 20), after(20, 20, 17), after(18, 18, 3, 18)];
    expect(proofs.map((profile) => hasPassedLastMocks(profile, 'specific'))).toEqual([false, true, false, true]);
  });

  it.each([
    [{ reminderTime: '08:00' }, false],
    [{ minutesPerDay: 10 }, false],
    [{ minutesPerDay: 15 }, true],
    [{ examDate: '2027-01-20' }, true],
  ])('once declined, and after the change %j, is back: %s', (change, isBack) => {
    const learner = dated(14, 10, { timeNoticeDeclined: true });
    expect(outlookOf({ ...learner, settings: changeSettings(learner.settings, change) }).hasNotice).toBe(isBack);
  });

  it('names a test that it leaves out for want of a date', () => {
    const fit = outlookOf(dated(30, null, { commonTest: true }), { banks: [bank, aCommonBank(900)] });
    expect(fit).toMatchObject({ short: [], dated: ['specific'], undated: ['common'] });
  });
});

it('the days ahead run through the course and its reviews to the eve and the exam, at about the minutes', () => {
  const { days, minutesPerDay } = outlookOf(dated(21));
  expect([...new Set(days.map(({ phase }) => phase))]).toEqual(['course', 'review', 'eve', 'exam']);
  expect(days.at(-1)).toMatchObject({ day: '2027-01-26', reviews: 20, stages: 0, exams: ['specific'] });
  for (const { minutes } of days.slice(1, -1)) expect(Math.abs(minutes - minutesPerDay)).toBeLessThanOrEqual(4);
});

it('the first mock is forecast for the seventh day studied, before the first answer of today and after it', () => {
  const learner = dated(40, 30);
  const firstMock = (profile) => outlookOf(profile).days.find(({ mocks }) => mocks.length).day;
  expect([learner, afterDay(learner, bank, TODAY)].map(firstMock)).toEqual(['2027-01-11', '2027-01-11']);
});
