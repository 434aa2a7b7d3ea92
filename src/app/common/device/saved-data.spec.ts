import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { figuresOf } from '../../../testing/figures';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/device';
import { openTab, recordsOf, recordsOn } from '../../../testing/tab';
import { restoredProfile } from '../../models/profile/backup';
import { choose, createAttempt } from '../../models/exam/exam';
import { gradeExam, NEW_PROFILE, resetProgress, startExam, updateExam } from '../../models/profile/profile';
import { FORMAT_VERSION } from '../../models/profile/records';

const NOW = '2027-01-05T10:00';
const bank = aBank(20, 10);
const studied = (answers) => aStudiedProfile(bank, { answers, now: NOW, settings: { examDate: '2027-02-01' } });
const anotherAnswer = () => anAnswer('q0', true, NOW);
const pagesOn = async (device) => Object.keys(await device.stored()).filter((key) => key.includes('.'));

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
    expect([tab.profile, tab.problem, await device.stored()]).toEqual([NEW_PROFILE, null, {}]);

    const answer = anotherAnswer();
    await tab.record(answer);
    expect(await device.stored()).toMatchObject({
      schemaVersion: FORMAT_VERSION,
      answers: [answer],
      cardStates: { q0: {} },
    });
  });
});

describe('a store of four keys and no version', () => {
  it.each([0, 1, 199, 399, 400, 601, 20_000])('with %i answers opens with its figures, twice', async (count) => {
    const profile = studied(count);
    const values = unversioned(profile);
    const device = new Device(values);
    for (const tab of [await openTab(device), await openTab(device)]) {
      await tab.autosave.includeOlderExams();
      expect([tab.problem, tab.profile.losses]).toEqual([null, null]);
      expect(figuresOf(tab.profile, bank, NOW)).toEqual(figuresOf(profile, bank, NOW));
    }
    expect(await recordsOn(device)).toEqual({
      ...recordsOf(profile),
      answers: values.answers,
      cardStates: values.cardStates,
    });
    expect((await device.stored()).answers.length).toBeLessThan(400);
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
    expect(attempt).toEqual({ ...running, test: 'specific', choices: Array(20).fill(null), doubts: [] });
  });
});

describe('the archive', () => {
  it('takes the oldest 200 answers when 400 are at hand, and keeps their order', async () => {
    const profile = studied(398);
    const device = new Device(storedValuesOf(profile));
    const tab = await openTab(device);
    const added = [anotherAnswer(), anotherAnswer()];
    await tab.record(added[0]);
    expect(await pagesOn(device)).toEqual([]);
    await tab.record(added[1]);
    expect((await device.stored())['answers.0']).toEqual(profile.answers.slice(0, 200));
    expect((await device.stored()).answers).toEqual([...profile.answers.slice(200), ...added]);
  });

  it('is neither read nor written by start-up and an answer', async () => {
    const tab = await openTab(new Device(storedValuesOf(studied(2100))));
    expect(tab.faults.writes).toEqual([]);
    expect(await tab.record(anotherAnswer())).toBe(true);
    expect(tab.faults.calls.filter(({ key }) => String(key).startsWith('answers.'))).toEqual([]);
  });

  it('goes with a reset, which removes the progress keys and keeps the settings', async () => {
    const profile = studied(900);
    const device = new Device(storedValuesOf(profile));
    expect(await (await openTab(device)).replace(resetProgress)).toBe(true);
    expect(Object.keys(await device.stored()).toSorted()).toEqual(['counts', 'revisions', 'schemaVersion', 'settings']);
    expect((await device.stored()).settings).toEqual({ ...profile.settings, bestStreak: 0 });
  });

  it('keeps no page of the old log after a shorter one is imported', async () => {
    const device = new Device(storedValuesOf(studied(900)));
    const imported = recordsOf(aStudiedProfile(bank, { answers: 450, now: NOW, seed: 2 }));
    await (await openTab(device)).replace(() => restoredProfile(imported));
    expect(await pagesOn(device)).toEqual(['answers.0']);
    expect(await recordsOn(device)).toEqual(imported);
  });
});

describe('a long history of exams', () => {
  const [graded] = studied(100).examAttempts;
  const withExams = (count) => ({
    ...studied(100),
    examAttempts: Array.from({ length: count }, (_, index) => ({ ...graded, id: `e${index}` })),
  });
  const starting = (profile) =>
    startExam(profile, createAttempt('new', 'specific', graded.questionIds, new Date(NOW)), () => bank);
  const choosing = (profile) => updateExam(profile, 'new', (attempt) => choose(attempt, 0, 1, new Date(NOW)));

  it.each([50, 2000])('of %i makes a choice write the same 26 exams, and no page', async (count) => {
    const device = new Device(storedValuesOf(withExams(count)));
    const tab = await openTab(device);
    await tab.autosave.includeOlderExams();
    await tab.autosave.apply(starting);
    tab.faults.follow();
    await tab.autosave.apply(choosing);
    const written = tab.faults.calls.filter(({ name }) => name === 'put').map(({ key }) => key);
    expect(written.toSorted()).toEqual(['counts', 'examAttempts', 'revisions', 'schemaVersion']);
    expect([(await device.stored()).examAttempts.length, tab.profile.examAttempts.length]).toEqual([26, count + 1]);
  });

  it.each([
    ['before', true],
    ['after', false],
  ])('is whole and in order in both tabs, read %s a new page is made', async (_, readsFirst) => {
    const profile = withExams(99);
    const device = new Device(storedValuesOf(profile));
    const tabs = [await openTab(device), await openTab(device)];
    expect(tabs[0].profile.examAttempts).toHaveLength(49);
    if (readsFirst) for (const tab of tabs) await tab.autosave.includeOlderExams();
    await tabs[0].autosave.apply(starting);
    await tabs[1].autosave.apply((before) => gradeExam(choosing(before), 'new', bank, new Date(NOW)));

    const ids = [...profile.examAttempts.map(({ id }) => id), 'new'];
    for (const tab of tabs) {
      expect((await tab.autosave.records()).examAttempts.map(({ id }) => id)).toEqual(ids);
      await tab.autosave.includeOlderExams();
      expect(tab.profile.examAttempts.map(({ id }) => id)).toEqual(ids);
    }
  });
});

describe('what can be rebuilt from the log', () => {
  const profile = studied(450);
  const stored = storedValuesOf(profile);
  const { histories } = profile.totals;
  const [[id, history]] = Object.entries(histories);

  it.each([
    ['totals of another version', { totals: { ...stored.totals, version: 0 } }],
    [
      'a day of a history changed',
      { totals: { ...stored.totals, histories: { ...histories, [id]: { ...history, days: [1] } } } },
    ],
    ['missing totals', { totals: null }],
    ['totals of another shape', { totals: { answerCount: 450 } }],
    ['totals that are behind', { totals: storedValuesOf(studied(449)).totals }],
    ['missing cards', { cardStates: null }],
    ['garbled cards', { cardStates: { q0: { ease: 'alta' } } }],
    ['a card under the id of another', { cardStates: { ...profile.cardStates, q0: profile.cardStates.q1 } }],
  ])('is rebuilt and saved, given %s', async (_, damage) => {
    const device = new Device({ ...stored, ...damage });
    const tab = await openTab(device);
    expect([tab.problem, tab.profile.losses]).toEqual([null, null]);
    const { cardStates, totals } = await device.stored();
    expect([cardStates, totals]).toEqual([profile.cardStates, stored.totals]);
  });
});
