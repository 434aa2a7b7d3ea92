import { expect, it } from 'vitest';
import { aLearner } from '../../testing/plan-builders';
import { resetProgress } from './profile/profile';
import { DEFAULT_SETTINGS } from './settings';
import { nextSittings, testsPending } from './sitting';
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

it.each([
  [{}, ['specific', 'common']],
  [{ examDate: '2027-02-01', commonExamDate: '2027-02-01' }, ['specific', 'common']],
  [{ examDate: '2027-02-01', commonExamDate: '2027-01-20' }, ['common']],
  [{ examDate: '2027-01-04' }, ['common']],
  [{ examDate: '2027-01-05', outcome: 'failed', commonOutcome: 'passed' }, []],
])('with %j Home counts down to %j', (settings, tests) => {
  expect(ids(nextSittings(both(settings), NOW))).toEqual(tests);
});

it("a reset forgets a pass, the lessons' ticks, the stages and the sign drill, and keeps the date", () => {
  const studied = { lessons: [{ topicId: 'casco', read: ['El casco'] }], stagesDone: ['casco-1'] };
  const learner = aLearner(both({ examDate: '2027-01-04', outcome: 'passed', ...studied }));
  const { settings, totals } = resetProgress({ ...learner, totals: { ...learner.totals, signs: { 'R-1': true } } });
  expect([settings.examDate, testsPending(settings)]).toEqual(['2027-01-04', ['specific', 'common']]);
  expect([settings.lessons, settings.stagesDone, totals.signs]).toEqual([[], [], {}]);
});
