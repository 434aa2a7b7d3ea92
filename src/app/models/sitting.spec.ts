import { describe, expect, it } from 'vitest';
import { aLearner } from '../../testing/plan-builders';
import { resetProgress } from './profile/profile';
import { DEFAULT_SETTINGS } from './settings';
import { nextSittings, reportsOf, sittingsOf, testsPending, withCommonTest, withExamDate } from './sitting';
import { testsRequired } from './theory-test';

const NOW = new Date('2027-01-05T10:00');
const both = (settings = {}) => ({ ...DEFAULT_SETTINGS, commonTest: true, ...settings });
const ids = (sittings) => sittings.map(({ test }) => test.id);

it.each([
  ['nothing', ['specific', 'common']],
  ['AM', ['specific', 'common']],
  ['B', ['specific']],
  ['common-test', ['specific']],
  ['A1', []],
])('someone who holds %s sits %j', (held, tests) => expect(testsRequired(held)).toEqual(tests));

describe('the dates', () => {
  it('are the same until the learner parts them', () => {
    const dated = both(withExamDate(both(), 'common', '2027-02-01'));
    expect(sittingsOf(dated).map(({ date }) => date)).toEqual(['2027-02-01', '2027-02-01']);
    expect(withExamDate(dated, 'specific', '2027-03-01')).toEqual({ examDate: '2027-03-01', outcome: null });
  });

  it("open a test's outcome again when they change, and leave the other's", () => {
    const sat = both({ outcome: 'passed', commonExamDate: '2027-01-04', commonOutcome: 'failed' });
    expect(withExamDate(sat, 'common', '2027-02-01')).toEqual({ commonExamDate: '2027-02-01', commonOutcome: null });
  });

  it('are kept while the common test is off, and it takes a date only if that is ahead', () => {
    const settings = both({ examDate: '2027-02-01', commonExamDate: '2027-03-01' });
    expect(withCommonTest(settings, false, NOW)).toEqual({ commonTest: false });
    expect(withCommonTest(settings, true, NOW)).toEqual({ commonTest: true });
    expect(withCommonTest(both({ examDate: '2027-02-01' }), true, NOW).commonExamDate).toBe('2027-02-01');
    expect(withCommonTest(both({ examDate: '2027-01-01' }), true, NOW).commonExamDate).toBeNull();
  });

  it.each(['passed', 'failed'])('leave a test %s when saved unchanged', (outcome) => {
    expect(withExamDate(both({ examDate: '2027-01-05', outcome }), 'specific', '2027-01-05')).toEqual({});
  });

  it.each([
    [{}, null],
    [{ examDate: '2027-02-01' }, '2027-02-01'],
    [{ commonOutcome: 'passed' }, '2027-01-02'],
  ])('of a common test that went by while it was off: with %j, it comes back with %s', (others, date) => {
    const off = both({ commonTest: false, commonExamDate: '2027-01-02', ...others });
    expect({ ...off, ...withCommonTest(off, true, NOW) }.commonExamDate).toBe(date);
  });
});

it.each([
  [{}, ['specific', 'common']],
  [{ examDate: '2027-02-01', commonExamDate: '2027-02-01' }, ['specific', 'common']],
  [{ examDate: '2027-02-01', commonExamDate: '2027-01-20' }, ['common']],
  [{ examDate: '2027-01-04' }, ['common']],
  [{ examDate: '2027-01-05', outcome: 'failed', commonOutcome: 'passed' }, []],
])('with %j Home counts down to %j', (settings, tests) => {
  expect(ids(nextSittings(both(settings), NOW))).toEqual(tests);
});

it.each([
  ['an exam tomorrow', { examDate: '2027-01-06' }, [], []],
  ["this morning's exam", { examDate: '2027-01-05' }, [], ['specific']],
  ["yesterday's exam", { examDate: '2027-01-04' }, ['specific'], []],
  ['a pass and a fail', { outcome: 'passed', commonOutcome: 'failed' }, ['common'], ['specific']],
  ['two passes', { examDate: '2027-01-04', outcome: 'passed', commonOutcome: 'passed' }, ['specific'], ['common']],
])('%s: %j leads Home with %j, and offers %j', (_, settings, leading, others) => {
  const reports = reportsOf(sittingsOf(both(settings)), NOW);
  expect([ids(reports.leading), ids(reports.others)]).toEqual([leading, others]);
});

it('a reset forgets a pass, and keeps the date', () => {
  const { settings } = resetProgress(aLearner(both({ examDate: '2027-01-04', outcome: 'passed' })));
  expect([settings.examDate, testsPending(settings)]).toEqual(['2027-01-04', ['specific', 'common']]);
});
