import { expect, it } from 'vitest';
import { needsVerdict, reportsOf, standingOf } from './exam-standing';
import { DEFAULT_SETTINGS } from './settings';
import { sittingOf, sittingsOf } from './sitting';

const NOW = '2027-01-05T10:00';

it.each([
  [{}, NOW, 'undated', true],
  [{ examDate: '2027-01-05' }, '2027-01-05T17:59', 'dated', true],
  [{ examDate: '2027-01-05' }, '2027-01-05T18:00', 'awaiting', true],
  [{ examDate: '2027-01-05', outcome: 'failed' }, NOW, 'failed', true],
  [{ examDate: '2027-01-05', outcome: 'passed' }, NOW, 'passed', false],
  [{ outcome: 'passed' }, NOW, 'passed', false],
  [{ isExempt: true }, NOW, 'exempt', false],
  [{ isExempt: true, examDate: '2027-02-01' }, NOW, 'dated', true],
  [{ isExempt: true, licenceClass: 'A1' }, NOW, 'undated', true],
])('with %j at %s a test is %s, and gets a verdict: %s', (settings, now, expected, hasVerdict) => {
  const standing = standingOf(sittingOf({ ...DEFAULT_SETTINGS, ...settings }, 'specific'), new Date(now));
  expect([standing, needsVerdict(standing)]).toEqual([expected, hasVerdict]);
});

/** The tests that lead Home, that are asked about for today, and that are offered at its foot. */
function reports(settings, now = NOW, justReported = null) {
  const sittings = sittingsOf({ ...DEFAULT_SETTINGS, commonTest: true, commonExamDate: '2027-03-01', ...settings });
  const { leading, today, others } = reportsOf(sittings, new Date(now), justReported);
  return [leading, today, others].map((list) => list.map(({ test }) => test.id).join());
}

it.each([
  ['an exam tomorrow', { examDate: '2027-01-06' }, ['', '', '']],
  ["this morning's exam", { examDate: '2027-01-05' }, ['', 'specific', '']],
  ["yesterday's exam", { examDate: '2027-01-04' }, ['specific', '', '']],
  ['a test with no date', {}, ['', '', 'specific']],
  ['an A1 holder', { isExempt: true, commonTest: false }, ['', '', '']],
  ['a pass and a fail', { outcome: 'passed', commonOutcome: 'failed' }, ['common', '', 'specific']],
  ['two passes', { examDate: '2027-04-04', outcome: 'passed', commonOutcome: 'passed' }, ['specific', '', 'common']],
])('Home asks about %s in its place', (_, settings, places) => expect(reports(settings)).toEqual(places));

it.each([
  ['00:30', ''],
  ['03:59', ''],
  ['04:00', 'specific'],
])("at %s on the exam's day Home asks about [%s]", (time, asked) => {
  expect(reports({ examDate: '2027-01-05' }, `2027-01-05T${time}`)).toEqual(['', asked, '']);
});

it('a pass that was just reported leads Home, whatever the other test waits for', () => {
  const settings = { examDate: '2027-01-04', commonOutcome: 'passed' };
  expect(reports(settings, NOW, 'common')).toEqual(['common,specific', '', '']);
  expect(reports({ ...settings, outcome: 'passed' }, NOW, 'specific')).toEqual(['specific', '', 'common']);
});
