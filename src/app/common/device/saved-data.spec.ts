import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { figuresOf } from '../../../testing/figures';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/memory-storage';
import { failingWrites, openTab, recordsOf, recordsOn } from '../../../testing/tab';
import { restoredProfile } from '../../models/profile/backup';
import { NEW_PROFILE, resetProgress } from '../../models/profile/profile';
import { FORMAT_VERSION } from '../../models/profile/records';

const NOW = '2027-01-05T10:00';
const bank = aBank(20, 10);
const studied = (answers) => aStudiedProfile(bank, { answers, now: NOW, settings: { examDate: '2027-02-01' } });
const anotherAnswer = () => anAnswer('q0', true, NOW);
const pagesOn = (device) => [...device.values.keys()].filter((key) => key.startsWith('answers.'));

const only = (fields) => (record) => Object.fromEntries(fields.split(' ').map((field) => [field, record[field]]));
const baseCard = only('questionId ease intervalDays dueAt reps lapses lastResult lastAnsweredAt');
/** Format 0: four keys, with none of the fields that came later. */
const unversioned = ({ settings, cardStates, answers, examAttempts }) => ({
  settings: only('licenceClass examDate remindersOn reminderTime newPerDay onboardingDone bestStreak')(settings),
  cardStates: Object.fromEntries(Object.entries(cardStates).map(([id, card]) => [id, baseCard(card)])),
  answers: answers.map(only('id questionId chosenIndex correct mode examId answeredAt studyDay')),
  examAttempts: examAttempts.map(only('id questionIds startedAt deadlineAt submittedAt state score passed')),
});

describe('a new install', () => {
  it('opens empty, and writes nothing until there is something to save', async () => {
    const device = new Device();
    const tab = await openTab(device);
    expect([tab.profile, tab.problem, device.stored]).toEqual([NEW_PROFILE, null, {}]);

    const answer = anotherAnswer();
    await tab.record(answer);
    expect(device.stored).toMatchObject({ schemaVersion: FORMAT_VERSION, answers: [answer], cardStates: { q0: {} } });
    expect(device.stored).not.toHaveProperty('journal');
  });
});

describe('a store of four keys and no version', () => {
  it.each([0, 1, 199, 399, 400, 601, 20_000])('with %i answers opens with its figures, twice', async (count) => {
    const profile = studied(count);
    const values = unversioned(profile);
    const device = new Device(values);
    for (const tab of [await openTab(device), await openTab(device)]) {
      expect(tab.problem).toBeNull();
      expect(figuresOf(tab.profile, bank, NOW)).toEqual(figuresOf(profile, bank, NOW));
    }
    expect(await recordsOn(device)).toEqual({
      ...recordsOf(profile),
      answers: values.answers,
      cardStates: values.cardStates,
    });
    expect(device.stored.answers.length).toBeLessThan(400);
  });

  it.each(['settings', 'cardStates', 'answers', 'examAttempts'])('opens with %s alone', async (key) => {
    const values = unversioned(studied(50));
    const tab = await openTab(new Device({ [key]: values[key] }));
    expect(tab.problem).toBeNull();
    expect(tab.profile[key]).toMatchObject(values[key]);
  });

  it('keeps a running exam running, with no marks to give its key away', async () => {
    const values = unversioned(studied(50));
    const running = { ...values.examAttempts[0], id: 'open', state: 'running', submittedAt: null, score: 0 };
    const [attempt] = (await openTab(new Device({ ...values, examAttempts: [running] }))).profile.examAttempts;
    expect(attempt).toEqual({ ...running, choices: Array(20).fill(null), doubts: [] });
  });
});

describe('the archive', () => {
  it('takes the oldest 200 answers when 400 are at hand, and keeps their order', async () => {
    const profile = studied(398);
    const device = new Device(storedValuesOf(profile));
    const tab = await openTab(device);
    const added = [anotherAnswer(), anotherAnswer()];
    await tab.record(added[0]);
    expect(pagesOn(device)).toEqual([]);
    await tab.record(added[1]);
    expect(device.stored['answers.0']).toEqual(profile.answers.slice(0, 200));
    expect(device.stored.answers).toEqual([...profile.answers.slice(200), ...added]);
  });

  it('is neither read nor written by start-up and an answer', async () => {
    const tab = await openTab(new Device(storedValuesOf(studied(2100))));
    expect(tab.faults.writes).toEqual([]);
    expect(await tab.record(anotherAnswer())).toBe(true);
    expect(tab.faults.calls.filter(({ key }) => key?.startsWith('answers.'))).toEqual([]);
  });

  it('goes with a reset, which removes the progress keys and keeps the settings', async () => {
    const profile = studied(900);
    const device = new Device(storedValuesOf(profile));
    expect(await (await openTab(device)).autosave.replace(resetProgress)).toBe(true);
    expect(Object.keys(device.stored).toSorted()).toEqual(['revisions', 'schemaVersion', 'settings']);
    expect(device.stored.settings).toEqual({ ...profile.settings, bestStreak: 0 });
  });

  it('keeps no page of the old log after a shorter one is imported', async () => {
    const device = new Device(storedValuesOf(studied(900)));
    const imported = recordsOf(aStudiedProfile(bank, { answers: 450, now: NOW, seed: 2 }));
    await (await openTab(device)).autosave.replace(() => restoredProfile(imported));
    expect(pagesOn(device)).toEqual(['answers.0']);
    expect(await recordsOn(device)).toEqual(imported);
  });

  it.each([
    ['missing', null],
    ['garbled', [{ id: 1 }]],
    ['short of answers', []],
  ])('with a page %s still opens, but is not exported as if whole', async (_, page) => {
    const tab = await openTab(new Device({ ...storedValuesOf(studied(450)), 'answers.0': page }));
    expect(await tab.record(anotherAnswer())).toBe(true);
    await expect(tab.autosave.records()).rejects.toThrow('damaged');
  });
});

describe('what can be rebuilt from the log', () => {
  const profile = studied(450);

  it.each([
    ['missing totals', { totals: null }],
    ['totals of another shape', { totals: { answerCount: 450 } }],
    ['totals that are behind', { totals: studied(449).totals }],
    ['missing cards', { cardStates: null }],
    ['garbled cards', { cardStates: { q0: { ease: 'alta' } } }],
    ['a card under the id of another', { cardStates: { ...profile.cardStates, q0: profile.cardStates.q1 } }],
  ])('is rebuilt and saved, given %s', async (_, damage) => {
    const device = new Device({ ...storedValuesOf(profile), ...damage });
    expect((await openTab(device)).problem).toBeNull();
    expect([device.stored.cardStates, device.stored.totals]).toEqual([profile.cardStates, profile.totals]);
  });
});

describe('the journal', () => {
  it('saves a change that could not reach its keys, and the next start-up finishes the job', async () => {
    const device = new Device(storedValuesOf(studied(10)));
    const tab = await openTab(device);
    tab.faults.follow((call) => (call.key === 'cardStates' ? failingWrites(call) : undefined));
    expect(await tab.record(anotherAnswer())).toBe(true);
    expect(device.stored).toHaveProperty('journal');

    expect((await openTab(device)).profile).toEqual(tab.profile);
    expect(device.stored.cardStates).toEqual(tab.profile.cardStates);
    expect(device.stored).not.toHaveProperty('journal');
  });
});
