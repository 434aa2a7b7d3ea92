import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank } from '../../../testing/builders';
import { wiredFigures } from '../../../testing/figures';
import { afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { inZone } from '../../../testing/zones';
import { dayAfter } from '../time/day';
import { isPostExamPrompt, planReminders } from './reminder-plan';

const common = aCommonBank(100);
const dueOn = (...days) => days.map((day) => new Date(`2027-${day}T04:00`).toISOString());
function plan(settings, { now = '2027-01-05T10:00', deck = dueOn(), unseen = 10 } = {}) {
  const cardStates = Object.fromEntries(deck.map((dueAt, index) => [`q${index}`, { dueAt }]));
  const banks = [aBank(deck.length + unseen), ...(settings.commonTest ? [common] : [])];
  return planReminders(
    planInput(
      banks,
      {
        ...afterSitting(
          aLearner({ remindersOn: true, ...settings }),
          banks[0].questions.slice(0, 1),
          '2027-01-01T10:00',
        ),
        cardStates,
      },
      now,
    ),
  );
}
const times = (reminders) => reminders.map(({ at }) => at);
const local = (...moments) => moments.map((moment) => new Date(`2027-${moment}`));

describe('when reminders come', () => {
  it.each([
    ['daily up to the exam, then the prompt', {}, '10:00', ['01-05T19:00', '01-06T19:00', '01-07T18:00']],
    ['not tonight once the time has come', {}, '19:00', ['01-06T19:00', '01-07T18:00']],
    ['on exam day before 18:00', { reminderTime: '17:59' }, '21:00', ['01-06T17:59', '01-07T17:59', '01-07T18:00']],
    ['not on exam day from 18:00', { reminderTime: '18:00' }, '21:00', ['01-06T18:00', '01-07T18:00']],
    ['only the prompt with reminders off', { remindersOn: false }, '10:00', ['01-07T18:00']],
    ['only the prompt on the day itself', { examDate: '2027-01-05' }, '17:59', ['01-05T18:00']],
    ['never after the exam', { examDate: '2027-01-05' }, '18:00', []],
    ['never with reminders off and no date', { examDate: null, remindersOn: false }, '10:00', []],
  ])('%s', (_, settings, time, expected) => {
    const reminders = plan({ examDate: '2027-01-07', ...settings }, { now: `2027-01-05T${time}` });
    expect(times(reminders)).toEqual(local(...expected));
  });

  it.each([
    ['10:00', '01-05T19:00', '02-03T19:00'],
    ['21:00', '01-06T19:00', '02-04T19:00'],
  ])('with no date, at %s, 30 from %s to %s', (time, first, last) => {
    const all = times(plan({}, { now: `2027-01-05T${time}` }));
    expect([all.length, all[0], all.at(-1)]).toEqual([30, ...local(first, last)]);
  });

  it("for a distant exam, the next 60 with tonight's, and the prompt", () => {
    const reminders = plan({ examDate: '2027-05-05' });
    expect(reminders).toHaveLength(61);
    expect(reminders[0].at).toEqual(new Date('2027-01-05T19:00'));
    expect(reminders.find(({ id }) => isPostExamPrompt(id)).at).toEqual(new Date('2027-05-05T18:00'));
  });

  it('at the same time on the wall clock, when it changes and in another zone', () => {
    const [saturday, sunday] = times(plan({}, { now: '2027-03-27T10:00' }));
    expect([saturday, sunday]).toEqual(local('03-27T19:00+01:00', '03-28T19:00+02:00'));
    expect(inZone('America/Bogota', () => plan({})[0].at)).toEqual(new Date('2027-01-05T19:00-05:00'));
  });

  it.each([
    ['never once the exam is passed', { examDate: '2027-01-05', outcome: 'passed' }, []],
    ['not after a fail, until there is a new date', { examDate: '2027-01-05', outcome: 'failed' }, []],
    ['with one prompt for two tests on a day', { commonExamDate: '2027-01-06' }, ['01-05T19:00', '01-06T18:00']],
    ['up to the later test', {}, ['01-05T19:00', '01-06T19:00', '01-06T18:00', '01-07T18:00']],
    ['for the test that is left', { commonOutcome: 'passed' }, ['01-05T19:00', '01-06T18:00']],
  ])('%s', (_, settings, expected) => {
    const dates = { examDate: '2027-01-06', commonTest: !settings.outcome, commonExamDate: '2027-01-07' };
    expect(times(plan({ ...dates, ...settings }))).toEqual(local(...expected));
  });

  it('always in the future, within 64, and each under its own 32-bit id', async () => {
    const examDates = fc.option(fc.integer({ min: -5, max: 400 }).map((days) => dayAfter('2027-01-05', days)));
    const reminderTimes = fc.constantFrom('00:00', '02:30', '03:59', '18:00', '23:59');
    await fc.assert(
      fc.property(
        examDates,
        examDates,
        reminderTimes,
        fc.nat(365 * 24 * 60),
        (examDate, commonExamDate, reminderTime, minutes) => {
          const now = Date.parse('2027-01-05') + minutes * 60_000;
          const reminders = plan({ examDate, commonTest: true, commonExamDate, reminderTime }, { now });
          expect(reminders.length).toBeLessThanOrEqual(64);
          expect(reminders.filter(({ at, id }) => !(at > now && id === (id | 0)))).toEqual([]);
          expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
        },
      ),
    );
  });
});

describe('what a reminder says', () => {
  it.each([
    [['01-01', '01-05', '01-05'], 10, 'Tienes 3 repasos pendientes hoy'],
    [['01-05', '01-06'], 10, 'Tienes 1 repaso pendiente hoy'],
    [['01-06'], 10, 'Practica unas preguntas nuevas'],
    [['01-06'], 0, 'Ponte a prueba con un simulacro de examen'],
  ])('with cards due on %j and %i unseen: %s', (days, unseen, body) => {
    expect(plan({}, { deck: dueOn(...days), unseen })[0].body).toBe(body);
  });

  it('counts what will be due when it fires, with what was left undone', () => {
    const bodies = plan({}, { deck: dueOn('01-05', '01-06', '01-06', '01-08') }).map(({ body }) => body);
    expect(bodies.slice(0, 4).map((body) => Number(/\d+/.exec(body)))).toEqual([1, 3, 3, 4]);
  });

  it('before 04:00 still speaks of the study day that is ending', () => {
    expect(plan({ reminderTime: '01:00' }, { deck: dueOn('01-05', '01-06') })[0].body).toContain('1 repaso ');
  });
});

it('every reminder says what Home will say when it fires, and a day that is done gets none', async () => {
  const banks = [aBank(240), common];
  const dates = fc.option(fc.nat(16).map((days) => dayAfter('2027-01-05', days)));
  const settings = fc.record({
    examDate: dates,
    commonExamDate: dates,
    minutesPerDay: fc.constantFrom(5, 15, 60),
    reminderTime: fc.constantFrom('01:00', '08:00', '19:00'),
  });
  await fc.assert(
    fc.property(settings, fc.nat(120), fc.nat(120), (chosen, before, today) => {
      const learner = aLearner({ ...chosen, commonTest: true, remindersOn: true });
      const earlier = afterSitting(learner, banks[0].questions.slice(0, before), '2027-01-03T10:00');
      const profile = afterSitting(earlier, common.questions.slice(0, today), '2027-01-05T06:00');
      const reminders = planReminders(planInput(banks, profile, '2027-01-05T07:00'));
      for (const { at, body } of reminders.filter(({ id }) => !isPostExamPrompt(id)).slice(0, 18)) {
        const work = wiredFigures(profile, banks, at).figures.plan();
        expect(Number(/\d+/.exec(body) ?? 0)).toBe(work.reviews);
        expect(work.next).toBeDefined();
      }
    }),
    { numRuns: 40 },
  );
});
