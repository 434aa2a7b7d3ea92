import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { Device } from '../../../testing/device';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { failingDatabase, openTab, PHONE, recordsOf, recordsOn } from '../../../testing/tab';
import { choose, createAttempt } from '../../models/exam/exam';
import { restoredProfile } from '../../models/profile/backup';
import {
  gradeExam,
  recordAnswers,
  recordLesson,
  resetProgress,
  startExam,
  updateExam,
} from '../../models/profile/profile';
import { FORMAT_VERSION } from '../../models/profile/records';

const bank = aBank(20, 10);
const at = (minute) => new Date(2027, 0, 5, 10, minute);
const attempt = (id, minute) => createAttempt(id, 'specific', [...bank.byId.keys()].slice(0, 20), at(minute));
const pick = (id, position, minute) => (profile) =>
  updateExam(profile, id, (sat) => choose(sat, position, 0, at(minute)));
const set = (settings) => (profile) => ({ ...profile, settings: { ...profile.settings, ...settings } });
const waitingFiles = (device) => [...device.files.keys()].filter((name) => name.startsWith('waiting-'));

const settings = {
  outcome: 'passed',
  commonExamDate: '2027-02-01',
  textSize: 200,
  remindersOn: true,
  bankAnnounced: 30,
  stagesDone: ['one'],
  lessons: [{ topicId: 'topic-0', place: null, read: ['Uno'] }],
};
const studied = aStudiedProfile(bank, { answers: 410, now: at(0), settings });
const inCopy = pick('open', 0, 1)(startExam(studied, attempt('open', 0), () => bank));
const saved = pick('open', 1, 2)(inCopy);

/** Killed in a mock, before the private copy had its last choice. */
async function aPhone() {
  const device = new Device(storedValuesOf(inCopy));
  const tab = await openTab(device, PHONE);
  await tab.autosave.updateCopy();
  await tab.autosave.apply(pick('open', 1, 2));
  return device;
}

const STARTS = {
  'the copy on show': failingDatabase,
  'no copy either': (call) => (call.name === 'read' && call.key.startsWith('head-') ? 'reject' : failingDatabase(call)),
};

const [answer, sign] = [anAnswer('q0', false, at(5)), anAnswer('R-101', true, at(5), 'signs')];
const ACTIONS = {
  'an answer': [(profile) => recordAnswers(profile, [answer])],
  'a sign': [(profile) => recordAnswers(profile, [sign])],
  'a reading': [(profile) => recordLesson(profile, { topicId: 'topic-0', place: 'Dos', read: ['Dos'] })],
  'a setting': [set({ newPerDay: 7 })],
  'a new mock': [(profile) => startExam(profile, attempt('next', 5), () => bank), pick('next', 0, 6)],
  'a whole mock': [
    (profile) => startExam(profile, attempt('next', 5), () => bank),
    (profile) => gradeExam(profile, 'next', bank, at(7)),
  ],
};

/** One run of the app, killed after these changes. */
async function run(device, plan, changes = []) {
  const tab = await openTab(device, { ...PHONE, plan });
  for (const change of changes) await tab.autosave.apply(change);
  await tab.autosave.updateCopy();
  await tab.autosave.keepWaitingChanges();
  return tab;
}

describe.each(Object.entries(STARTS))('a start on which the database cannot be read, with %s', (_, plan) => {
  it.each(Object.entries(ACTIONS))('then %s and a kill, loses and overwrites nothing', async (_, changes) => {
    const expected = recordsOf(changes.reduce((profile, change) => change(profile), saved));
    const device = await aPhone();
    await run(device, plan, changes);
    expect(await recordsOn(device, PHONE)).toEqual(expected);

    for (const [name, again] of Object.entries(STARTS)) {
      const later = await device.clone();
      await run(later, again);
      expect(await recordsOn(later, PHONE), `after another such start, with ${name}`).toEqual(expected);
    }
  });

  it('refuses a reset and a restore, and keeps the copy', async () => {
    const device = await aPhone();
    const files = new Map(device.files);
    const tab = await run(device, plan);
    const results = [await tab.replace(resetProgress), await tab.replace(() => restoredProfile(recordsOf(studied)))];
    expect([results, device.files]).toEqual([[false, false], files]);
    expect(await recordsOn(device, PHONE)).toEqual(recordsOf(saved));
  });
});

describe('the private copy, while the database cannot be read', () => {
  it('is on show, can be exported, and gives way to the database', async () => {
    const tab = await run(await aPhone(), failingDatabase, ACTIONS['an answer']);
    expect([tab.problem, tab.autosave.source.value]).toEqual(['unreadable', 'copy']);
    expect(await tab.autosave.records()).toEqual(recordsOf(recordAnswers(inCopy, [answer])));

    tab.faults.follow();
    await tab.autosave.sync();
    expect(tab.autosave.source.value).toBe('database');
    expect(await tab.autosave.records()).toEqual(recordsOf(recordAnswers(saved, [answer])));
  });

  it('is not shown with a page missing', async () => {
    const device = await aPhone();
    device.files.delete([...device.files.keys()].find((name) => name.includes('answers.0')));
    expect((await run(device, failingDatabase)).autosave.source.value).toBe('defaults');
  });

  it('lets a date be cleared for good, even if the next start knows only the defaults', async () => {
    const device = await aPhone();
    await run(device, failingDatabase, [set({ commonExamDate: null })]);
    await run(device, STARTS['no copy either']);
    expect((await recordsOn(device, PHONE)).settings).toEqual({ ...saved.settings, commonExamDate: null });
  });
});

describe('a waiting file', () => {
  const withFile = (file) =>
    new Device(storedValuesOf(studied), { 'waiting-1-a.json': JSON.stringify({ serial: 1, id: 'a', ...file }) });

  it('of an older format is upgraded, with its exam', async () => {
    const { test: _test, ...exam } = attempt('old', 0);
    const device = withFile({ format: 1, settings: { newPerDay: 7 }, answers: [], examAttempts: [exam] });
    const records = await recordsOn(device, PHONE);
    expect([records.examAttempts.at(-1), records.settings]).toEqual([
      attempt('old', 0),
      { ...studied.settings, newPerDay: 7 },
    ]);
  });

  it('of a newer format is neither taken in nor deleted', async () => {
    const device = withFile({ format: FORMAT_VERSION + 1, answers: [sign] });
    const tab = await run(device, undefined, ACTIONS['an answer']);
    expect([tab.profile.totals.answerCount, waitingFiles(device)]).toEqual([411, ['waiting-1-a.json']]);
  });
});
