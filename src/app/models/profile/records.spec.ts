import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { figuresOf } from '../../../testing/figures';
import { Device } from '../../../testing/memory-storage';
import { openTab, recordsOn } from '../../../testing/tab';
import { readBackup, restoredProfile } from './backup';
import { gradeExam } from './profile';
import { FORMAT_VERSION } from './records';

// Learners have data like these files. Never change them: add a pair for each new format.
const fixture = (name) => readFileSync(`src/testing/fixtures/${name}.json`, 'utf8');
const bank = aBank(20, 10);
const NOW = new Date('2027-01-05T10:00');
const lastAccuracies = ({ accuracy }) => accuracy.slice(-4).map((day) => day.accuracy);

describe('format 1', () => {
  const stored = JSON.parse(fixture('store-1'));

  it('as a saved store keeps every record', async () => {
    const { settings, cardStates, examAttempts } = stored;
    const answers = [...stored['answers.0'], ...stored.answers];
    expect(await recordsOn(new Device(stored))).toMatchObject({ settings, cardStates, examAttempts, answers });
  });

  it.each([
    ['with the totals of its day', stored],
    ['with its totals rebuilt', { ...stored, totals: null }],
  ])('as a saved store gives its figures %s', async (_, values) => {
    const figures = figuresOf((await openTab(new Device(values))).profile, bank, NOW);
    expect(figures).toMatchObject({ seen: 30, mistakes: 10, mastered: 3, readiness: 22, due: 16, streak: 6 });
    expect(figures.countdown).toEqual({ kind: 'days', days: 21 });
    expect(lastAccuracies(figures)).toEqual([84, 76, 80, null]);
    expect(figures.exams.map(({ score }) => score)).toEqual([17, 17, 16, 16, 16, 12, 0]);
  });

  it('as a saved store goes on with its running exam, and takes new answers', async () => {
    const device = new Device(stored);
    const tab = await openTab(device);
    await tab.autosave.apply((profile) => gradeExam(profile, 'running', bank, NOW));
    await tab.record(anAnswer('q0', true, NOW));
    const { answers, examAttempts } = await recordsOn(device);
    expect([answers.length, examAttempts.at(-1).score, device.stored.schemaVersion]).toEqual([421, 6, FORMAT_VERSION]);
  });

  it('as a backup keeps every record, and gives its figures', async () => {
    const { settings, cardStates, examAttempts, answers } = JSON.parse(fixture('backup-1'));
    const profile = restoredProfile((await readBackup(new Blob([fixture('backup-1')]))).backup);
    expect(profile).toMatchObject({ settings, cardStates, examAttempts, answers });
    const figures = figuresOf(profile, bank, NOW);
    expect(figures).toMatchObject({ seen: 18, mistakes: 4, mastered: 0, readiness: 2, due: 18, streak: 3 });
    expect(lastAccuracies(figures)).toEqual([100, 50, 80, null]);
    expect(figures.exams[0]).toEqual({ score: 12, missed: 8, blanks: 5, timeUsedMs: 20 * 60_000 });
  });
});

it('the present format has its fixtures', () => {
  expect(JSON.parse(fixture(`store-${FORMAT_VERSION}`)).schemaVersion).toBe(FORMAT_VERSION);
  expect(JSON.parse(fixture(`backup-${FORMAT_VERSION}`)).format).toBe(FORMAT_VERSION);
});
