import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { figuresOf } from '../../../testing/figures';
import { Device } from '../../../testing/device';
import { storedValuesOf } from '../../../testing/history';
import { failingDatabase, openTab, PHONE, recordsOf, recordsOn } from '../../../testing/tab';
import { DEFAULT_SETTINGS } from '../settings';
import { readBackup, restoredProfile, writeBackup } from './backup';
import { gradeExam, NEW_PROFILE, recordAnswers } from './profile';
import { FORMAT_VERSION } from './records';
import { repair } from './repair';

// Learners have data like these files. Never change them: add a pair for each new format.
const fixture = (name) => readFileSync(`src/testing/fixtures/${name}.json`, 'utf8');
const bank = aBank(20, 10);
const NOW = new Date('2027-01-05T10:00');
const lastAccuracies = ({ accuracy }) => accuracy.slice(-4).map((day) => day.accuracy);
/** The settings that format 2 spells as format 1 did. */
const kept = ({ examPassed: _examPassed, textSize: _textSize, ...settings }) => settings;

describe('format 1', () => {
  const stored = JSON.parse(fixture('store-1'));

  it('as a saved store keeps every record', async () => {
    const { settings, cardStates, examAttempts } = stored;
    const answers = [...stored['answers.0'], ...stored.answers];
    expect(await recordsOn(new Device(stored))).toMatchObject({
      settings: kept(settings),
      cardStates,
      examAttempts,
      answers,
    });
  });

  it.each([
    ['with the totals of its day', stored],
    ['with its totals rebuilt', { ...stored, totals: null }],
  ])('as a saved store gives its figures %s', async (_, values) => {
    const figures = figuresOf((await openTab(new Device(values))).profile, bank, NOW);
    expect(figures).toMatchObject({ seen: 30, mistakes: 10, mastered: 3, readiness: 22, due: 16, streak: 6 });
    expect(figures.countdown).toEqual({ kind: 'days', days: 21 });
    expect(lastAccuracies(figures)).toEqual([66, 48, 80, null]);
    expect(figures.exams.map(({ score }) => score)).toEqual([17, 17, 16, 16, 16, 12, 0]);
  });

  it.each([
    [100, null],
    [150, 150],
  ])('with text at %i%% gets the size %s', async (textSize, expected) => {
    const tab = await openTab(new Device({ ...stored, settings: { ...stored.settings, textSize } }));
    expect(tab.profile.settings.textSize).toBe(expected);
  });

  it.each([0, 1, 2])('with a journal left after %i of its keys were copied applies it, once', async (copied) => {
    const answer = anAnswer('q0', true, NOW);
    const changed = { answers: [...stored.answers, answer], settings: { ...stored.settings, newPerDay: 7 } };
    const journal = { ...changed, revisions: ['last', ...stored.revisions] };
    const device = new Device({ ...stored, ...Object.fromEntries(Object.entries(changed).slice(0, copied)), journal });
    expect((await openTab(device)).profile.losses).toBeNull();
    expect(await device.stored()).not.toHaveProperty('journal');
    const { answers, settings } = await recordsOn(device);
    expect([answers, settings.newPerDay]).toEqual([[...stored['answers.0'], ...changed.answers], 7]);
  });

  it('with a reset left in its journal stays reset', async () => {
    const removed = ['answers', 'answers.0', 'archive', 'cardStates', 'examAttempts', 'totals'];
    const tab = await openTab(
      new Device({ ...stored, journal: Object.fromEntries(removed.map((key) => [key, null])) }),
    );
    expect(tab.profile).toMatchObject({ answers: [], examAttempts: [], losses: null });
  });

  it('as release 1.0 left it in a browser, and in the files of a phone, keeps every record', async () => {
    const { database, files } = JSON.parse(fixture('device-1'));
    const { settings, cardStates } = database;
    // The time last seen was noted once more after the copy was made.
    const examAttempts = database.examAttempts.map(({ seenAt: _seenAt, ...attempt }) => attempt);
    const expected = {
      settings: kept(settings),
      cardStates,
      examAttempts,
      answers: [...database['answers.0'], ...database.answers],
    };
    for (const device of [new Device(database), new Device({}, files)]) {
      const tab = await openTab(device, PHONE);
      expect([tab.problem, tab.profile.losses]).toEqual([null, null]);
      expect(await tab.autosave.records()).toMatchObject(expected);
    }
  });

  it('as a saved store goes on with its running exam, and takes new answers', async () => {
    const device = new Device(stored);
    const tab = await openTab(device);
    await tab.autosave.apply((profile) => gradeExam(profile, 'running', bank, NOW));
    await tab.record(anAnswer('q0', true, NOW));
    const { answers, examAttempts } = await recordsOn(device);
    expect([answers.length, examAttempts.at(-1).score, (await device.stored()).schemaVersion]).toEqual([
      421,
      6,
      FORMAT_VERSION,
    ]);
  });

  it('as a backup keeps every record, and gives its figures', async () => {
    const { settings, cardStates, examAttempts, answers } = JSON.parse(fixture('backup-1'));
    const profile = restoredProfile((await readBackup(new Blob([fixture('backup-1')]))).backup);
    expect(profile).toMatchObject({ settings: kept(settings), cardStates, examAttempts, answers });
    const figures = figuresOf(profile, bank, NOW);
    expect(figures).toMatchObject({ seen: 18, mistakes: 4, mastered: 0, readiness: 2, due: 18, streak: 3 });
    expect(lastAccuracies(figures)).toEqual([100, 50, 80, null]);
    expect(figures.exams[0]).toEqual({ score: 12, missed: 8, blanks: 5, timeUsedMs: 20 * 60_000 });
  });
});

describe('format 2', () => {
  const ADDED = { isExempt: false, remindersAwaited: false, slowSpeech: false, bankAnnounced: 1583, stagesDone: [] };
  const recordsIn = (stored) => ({
    settings: { ...stored.settings, ...ADDED },
    cardStates: stored.cardStates,
    answers: [...(stored['answers.0'] ?? []), ...stored.answers],
    examAttempts: [...(stored['examAttempts.0'] ?? []), ...stored.examAttempts],
  });

  it.each([
    ['', {}],
    [', even without its version key', { schemaVersion: null }],
  ])('as a saved store keeps every record%s', async (_, damage) => {
    const stored = JSON.parse(fixture('store-2'));
    const device = new Device({ ...stored, ...damage });
    expect((await openTab(device)).profile.losses).toBeNull();
    expect((await device.stored()).schemaVersion).toBe(FORMAT_VERSION);
    expect(await recordsOn(device)).toMatchObject(recordsIn(stored));
  });

  it('as a backup keeps every record', async () => {
    const { backup } = await readBackup(new Blob([fixture('backup-2')]));
    expect(backup).toMatchObject(recordsIn(JSON.parse(fixture('backup-2'))));
  });

  it('as release 1.1 left it in a browser, and in the files of a phone, keeps every record', async () => {
    const { database, files } = JSON.parse(fixture('device-2'));
    expect(database).toMatchObject({ schemaVersion: 2, settings: { commonTest: true, outcome: 'passed' } });
    // The time last seen was noted once more after the copy was made.
    const examAttempts = database.examAttempts.map(({ seenAt: _seenAt, ...attempt }) => attempt);
    const starts = [
      [new Device(database), PHONE],
      [new Device({}, files), PHONE],
      [new Device(database, files), { ...PHONE, plan: failingDatabase }],
    ];
    for (const [device, options] of starts) {
      const tab = await openTab(device, options);
      expect(tab.profile.losses).toBeNull();
      expect(await tab.autosave.records()).toMatchObject(recordsIn({ ...database, examAttempts }));
      expect(tab.profile.settings.sharedDate).toBe(true);
    }
  });
});

describe("format 3's settings and sign answers", () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    ...{ onboardingDone: true, sharedDate: true, isExempt: true, remindersAwaited: true, slowSpeech: true },
    ...{ timeNoticeDeclined: true, bankAnnounced: 1700, stagesDone: ['one'] },
  };
  const answers = [{ ...anAnswer('q0', true, NOW), afterReading: true }, anAnswer('R-101', false, NOW, 'signs')];
  const profile = recordAnswers({ ...NEW_PROFILE, settings }, answers);

  it('come back from a backup', async () => {
    const { backup } = await readBackup(new Blob([writeBackup(recordsOf(profile), NOW)]));
    expect(restoredProfile(backup)).toEqual(profile);
  });

  it.each(['cardStates', 'totals', 'schemaVersion'])('outlive the loss of %s, and a sign gets no card', (key) => {
    const { [key]: _lost, ...stored } = storedValuesOf(profile);
    expect(repair(stored)).toEqual(profile);
    expect(Object.keys(repair(stored).cardStates)).toEqual(['q0']);
  });
});

describe('the present format, whose fixtures `npm run fixtures` writes', () => {
  it('as a saved store keeps every record', async () => {
    const stored = JSON.parse(fixture(`store-${FORMAT_VERSION}`));
    expect(stored.schemaVersion).toBe(FORMAT_VERSION);
    const tab = await openTab(new Device(stored));
    expect(tab.profile.losses).toBeNull();
    expect(await tab.autosave.records()).toEqual({
      settings: stored.settings,
      cardStates: stored.cardStates,
      answers: [...stored['answers.0'], ...stored.answers],
      examAttempts: [...stored['examAttempts.0'], ...stored.examAttempts],
    });
  });

  it('as a backup keeps every record', async () => {
    const text = fixture(`backup-${FORMAT_VERSION}`);
    const { app: _app, format, ...backup } = JSON.parse(text);
    expect([format, await readBackup(new Blob([text]))]).toEqual([FORMAT_VERSION, { backup }]);
  });
});
