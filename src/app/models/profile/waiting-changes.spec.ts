import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { recordsOf } from '../../../testing/tab';
import { choose, createAttempt } from '../exam/exam';
import { missingFrom, readBackup, writeUnsaved } from './backup';
import { gradeExam, NEW_PROFILE, recordAnswers, startExam, updateExam } from './profile';
import { upgradeChanges } from './upgrades';
import { describeChanges, takeInChanges } from './waiting-changes';

const bank = aBank(20);
const bankOf = () => bank;
const at = (minute) => new Date(2027, 0, 5, 10, minute);
const after = (profile, ...changes) => changes.reduce((before, change) => change(before), profile);

const start = (id, minute) => (profile) =>
  startExam(profile, createAttempt(id, 'specific', [...bank.byId.keys()], at(minute)), bankOf);
const pick = (id, position, option, minute) => (profile) =>
  updateExam(profile, id, (attempt) => choose(attempt, position, option, at(minute)));
const submit = (id, minute) => (profile) => gradeExam(profile, id, bank, at(minute));
const set = (settings) => (profile) => ({ ...profile, settings: { ...profile.settings, ...settings } });
const throughAFile = (base, ...changes) => JSON.parse(JSON.stringify(describeChanges(base, after(base, ...changes))));

describe('changes that waited in a file', () => {
  const copy = after(NEW_PROFILE, start('first', 0), pick('first', 0, 0, 1), pick('first', 1, 1, 2));
  const stored = after(copy, pick('first', 1, 0, 3), pick('first', 2, 0, 4));

  it.each([
    ['another exam, started with nothing known', NEW_PROFILE, [start('second', 10), pick('second', 0, 0, 11)]],
    ['another exam, also finished', NEW_PROFILE, [start('second', 10), submit('second', 12)]],
    ['the exam, continued from a copy that lacked two choices', copy, [pick('first', 3, 0, 10)]],
    ['the exam, with a choice changed once more', copy, [pick('first', 1, 2, 10)]],
    ['the exam, handed in from that copy', copy, [pick('first', 3, 0, 10), submit('first', 11)]],
    ['the exam, run out in that copy, and another', copy, [submit('first', 40), start('second', 41)]],
  ])('give what they would have given with no kill: %s', (_, base, changes) => {
    const file = throughAFile(base, ...changes);
    const joined = takeInChanges(stored, file, bankOf);
    expect(joined).toEqual(after(stored, ...changes));
    expect(takeInChanges(joined, file, bankOf)).toEqual(joined);
  });

  it('that arrive late have their exam graded, and do not end the one started meanwhile', () => {
    const file = throughAFile(NEW_PROFILE, start('first', 0), pick('first', 0, 0, 1));
    expect(takeInChanges(after(NEW_PROFILE, start('second', 10)), file, bankOf)).toEqual(
      after(NEW_PROFILE, start('first', 0), pick('first', 0, 0, 1), start('second', 10)),
    );
  });

  it('add to the stages done, and log a sign with no card', () => {
    const sign = anAnswer('R-101', true, at(0), 'signs');
    const file = throughAFile(NEW_PROFILE, set({ stagesDone: ['b'] }), (profile) => recordAnswers(profile, [sign]));
    const { settings, answers, cardStates } = takeInChanges(set({ stagesDone: ['a'] })(NEW_PROFILE), file, bankOf);
    expect([settings.stagesDone, answers, cardStates]).toEqual([['a', 'b'], [sign], {}]);
  });

  it.each([
    [1, { examPassed: true }, { outcome: 'passed' }],
    [2, { newPerDay: 7 }, { newPerDay: 7 }],
  ])('in format %i are upgraded, and gain no setting that would cover a stored one', (format, settings, expected) => {
    expect(upgradeChanges({ settings }, format).settings).toEqual(expected);
  });
});

it('an export of unsaved changes adds to the progress, and only once', async () => {
  const [old, unsaved] = [anAnswer('q0', true, at(0)), anAnswer('q1', false, at(1))];
  const changes = [(profile) => recordAnswers(profile, [unsaved]), start('mock', 2), submit('mock', 3)];
  const reading = await readBackup(new Blob([writeUnsaved(throughAFile(NEW_PROFILE, ...changes), at(4))]));
  expect(Object.keys(reading)).toEqual(['unsaved']);

  const stored = set({ outcome: 'passed' })(recordAnswers(NEW_PROFILE, [old]));
  const joined = takeInChanges(stored, missingFrom(recordsOf(stored), reading.unsaved), bankOf);
  expect(joined).toEqual(after(stored, ...changes));
  expect(missingFrom(recordsOf(joined), reading.unsaved)).toMatchObject({ answers: [], examAttempts: [] });
});
