import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reportsOf } from './exam-standing';
import { changeSettings, DEFAULT_SETTINGS } from './settings';
import { sittingOf, sittingsOf } from './sitting';
import {
  earliestDate,
  offersSharedDate,
  sharesDate,
  withCommonTest,
  withExamDate,
  withLicenceHeld,
  withOutcome,
  withResit,
  withSharedDate,
} from './sitting-changes';
import { TEST_IDS } from './theory-test';
import { dayAfter } from './time/day';

const NOW = new Date('2027-01-05T10:00');
const [FEBRUARY, MARCH] = ['2027-02-01', '2027-03-01'];
const both = (settings = {}) => ({ ...DEFAULT_SETTINGS, commonTest: true, ...settings });
const after = (settings, ...changes) => changes.reduce((now, change) => changeSettings(now, change(now)), settings);
const dates = ({ examDate, commonExamDate }) => [examDate, commonExamDate];
const dating = (test, date) => (settings) => withExamDate(settings, test, date);
const sharing = (isOn) => (settings) => withSharedDate(settings, isOn, NOW);
const switching = (isOn) => (settings) => withCommonTest(settings, isOn, NOW);
const holding = (held) => (settings) => withLicenceHeld(settings, held);

describe('one date for both tests', () => {
  const shared = after(both(), dating('common', FEBRUARY), sharing(true));

  it('is never assumed', () => {
    expect(dates(after(both(), dating('common', FEBRUARY)))).toEqual([null, FEBRUARY]);
    expect(dates(after(DEFAULT_SETTINGS, dating('specific', FEBRUARY), switching(true)))).toEqual([FEBRUARY, null]);
  });

  it('is the nearer of the two, when it is chosen', () => {
    const apart = both({ examDate: MARCH, commonExamDate: FEBRUARY });
    expect(dates(after(apart, sharing(true)))).toEqual([FEBRUARY, FEBRUARY]);
  });

  it('is corrected and cleared for both, until the learner parts them', () => {
    expect(dates(after(shared, dating('specific', MARCH)))).toEqual([MARCH, MARCH]);
    expect(dates(after(shared, dating('specific', null)))).toEqual([null, null]);
    expect(dates(after(shared, sharing(false), dating('specific', MARCH)))).toEqual([MARCH, FEBRUARY]);
  });

  it('ends when one test is to be sat again', () => {
    const resat = after(shared, () => withOutcome('common', 'failed'), dating('common', MARCH));
    expect([dates(resat), sharesDate(resat)]).toEqual([[FEBRUARY, MARCH], false]);
  });

  it('is not offered over an exam that awaits its result', () => {
    expect(offersSharedDate(both({ examDate: '2027-01-04', commonExamDate: MARCH }), NOW)).toBe(false);
  });
});

describe('a pass', () => {
  const passed = both({ examDate: '2027-01-04', outcome: 'passed' });

  it.each([FEBRUARY, null])('outlasts the date %s', (date) => {
    expect(after(passed, dating('specific', date))).toEqual(passed);
  });

  it('goes when the learner agrees to sit the test again', () => {
    expect(after(passed, () => withResit('specific', MARCH))).toMatchObject({ examDate: MARCH, outcome: null });
  });
});

it.each([
  ["after today's fail", { examDate: '2027-01-05', outcome: 'failed' }, false, '2027-01-06'],
  ["for today's exam, put off", { examDate: '2027-01-05' }, true, '2027-01-06'],
  ["for today's exam, in its own field", { examDate: '2027-01-05' }, false, '2027-01-05'],
  ['after an earlier fail', { examDate: '2026-12-20', outcome: 'failed' }, false, '2027-01-05'],
])('the first date that can be picked %s', (_, settings, isPutOff, day) => {
  expect(earliestDate(sittingOf(both(settings), 'specific'), NOW, isPutOff)).toBe(day);
});

it.each([
  [{ commonExamDate: MARCH }, MARCH],
  [{ commonExamDate: '2027-01-02' }, null],
  [{ commonExamDate: '2027-01-02', commonOutcome: 'passed' }, '2027-01-02'],
])('a common test with %j comes back from being off with the date %s', (settings, date) => {
  expect(after(both(settings), switching(false), switching(true)).commonExamDate).toBe(date);
});

it.each([
  ['AM', [FEBRUARY, FEBRUARY], 60],
  ['B', [FEBRUARY, null], null],
  ['A1', [null, null], null],
])('going back in onboarding to say %s leaves the dates %j for good', (held, left, minutesPerDay) => {
  const chosen = both({ examDate: FEBRUARY, commonExamDate: FEBRUARY, sharedDate: true, minutesPerDay: 60 });
  const changed = after(chosen, holding(held));
  expect(changed).toMatchObject({ minutesPerDay, isExempt: held === 'A1' });
  expect(dates(after(changed, holding('nothing')))).toEqual(left);
  expect(dates(after(changed, switching(true)))).toEqual(left);
});

describe('whatever a learner does with dates and outcomes', () => {
  const test = fc.constantFrom(...TEST_IDS);
  const action = fc.oneof(
    fc.record({ kind: fc.constantFrom('date', 'date', 'resit'), test, days: fc.option(fc.nat(3)) }),
    fc.record({ kind: fc.constant('report'), test, outcome: fc.constantFrom('passed', 'failed', null) }),
    fc.record({ kind: fc.constantFrom('share', 'common', 'exempt'), isOn: fc.boolean() }),
    fc.record({ kind: fc.constant('wait'), hours: fc.nat(40) }),
  );

  /** The change that the screens make, with the tests that it names on screen and the date that was picked. */
  function perform({ kind, test, days, outcome, isOn }, settings, now) {
    const sitting = sittingsOf(settings).find((one) => one.test.id === test);
    const date = sitting && Number.isInteger(days) ? dayAfter(earliestDate(sitting, now), days) : null;
    const { leading, today, others } = reportsOf(sittingsOf(settings), now);
    const canReport = [...leading, ...today, ...others].some((one) => one.test.id === test);
    if (kind === 'date' && sitting)
      return { change: withExamDate(settings, test, date), dated: sharesDate(settings) ? TEST_IDS : [test], date };
    if (kind === 'resit' && sitting) return { change: withResit(test, date), dated: [test], date, reported: test };
    if (kind === 'report' && canReport) return { change: withOutcome(test, outcome), reported: test };
    if (kind === 'share') return { change: withSharedDate(settings, isOn, now), isSharing: isOn };
    if (kind === 'common') return { change: withCommonTest(settings, isOn, now) };
    return { change: kind === 'exempt' ? { isExempt: isOn } : {} };
  }

  it('no pass is lost or gained, and no date gained or ignored, unasked', async () => {
    const check = (actions) => {
      let [settings, now] = [both(), NOW];
      for (const step of actions) {
        now = new Date(now.getTime() + (step.hours ?? 0) * 3_600_000);
        const { change, dated = [], date, reported, isSharing } = perform(step, settings, now);
        const next = changeSettings(settings, change);
        for (const id of TEST_IDS) {
          const [was, is] = [sittingOf(settings, id), sittingOf(next, id)];
          if (id !== reported) expect(is.outcome === 'passed').toBe(was.outcome === 'passed');
          if (dated.includes(id) && is.outcome !== 'passed') expect([is.date, is.outcome]).toEqual([date, null]);
          else if (isSharing) expect([null, ...dates(settings)]).toContain(is.date);
          else if (step.kind === 'common' && id === 'common') expect([was.date, null]).toContain(is.date);
          else expect(is.date).toBe(was.date);
        }
        // The one field for both appears only by the learner's choice.
        if (next.sharedDate && !settings.sharedDate) expect(isSharing).toBe(true);
        settings = next;
      }
    };
    await fc.assert(fc.property(fc.array(action, { maxLength: 25, size: 'max' }), check), { numRuns: 400 });
  });
});
