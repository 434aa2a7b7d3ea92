import { describe, expect, it, vi } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/device';
import { failingDatabase, failingWrites, openTab, PHONE, recordsOf, recordsOn } from '../../../testing/tab';
import { restoredProfile } from '../../models/profile/backup';
import { choose, createAttempt } from '../../models/exam/exam';
import { resetProgress, startExam } from '../../models/profile/profile';

const NOW = '2027-01-05T10:00';
const studied = (answers, seed = 1) => aStudiedProfile(aBank(20, 10), { answers, now: NOW, seed });
const profile = studied(599);
const pageFiles = (device) => [...device.files.keys()].filter((name) => name.includes('answers.'));

async function aPhoneWithACopy() {
  const device = new Device(storedValuesOf(profile));
  const tab = await openTab(device, PHONE);
  await tab.autosave.updateCopy();
  tab.faults.follow();
  return { device, tab };
}

describe("the phone's private copy", () => {
  it('puts everything back in the database after an eviction', async () => {
    const device = (await aPhoneWithACopy()).device.withFilesOnly();
    expect((await openTab(device, PHONE)).problem).toBeNull();
    device.files.clear();
    expect(await recordsOn(device)).toEqual(recordsOf(profile));
  });

  it('does not take the place of a database that is ahead of it', async () => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.record(anAnswer('q0', true, NOW));
    expect((await recordsOn(device, PHONE)).answers).toHaveLength(600);
  });

  it('writes each page once, and nothing when nothing changed', async () => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.autosave.updateCopy();
    expect(tab.faults.writes).toEqual([]);

    const [firstPage] = pageFiles(device);
    await tab.record(anAnswer('q0', true, NOW));
    await tab.autosave.updateCopy();
    expect(tab.faults.writes.map(({ key }) => key)).not.toContain(firstPage);
    expect([pageFiles(device).length, device.files.size]).toEqual([2, 3]);
  });

  it.each(['answers.', 'head-'])('survives a kill that tears a "%s" file, and then catches up', async (name) => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.record(anAnswer('q0', true, NOW));
    tab.faults.follow((call) => (call.name === 'write' && call.key.includes(name) ? 'die' : undefined));
    await tab.autosave.updateCopy();
    expect(tab.faults.isDead).toBe(true);
    expect(await recordsOn(device.withFilesOnly(), PHONE)).toEqual(recordsOf(profile));

    await (await openTab(device, PHONE)).autosave.updateCopy();
    expect((await recordsOn(device.withFilesOnly(), PHONE)).answers).toHaveLength(600);
  });

  it('is not written over while it cannot be read, and joins the new answers when it can', async () => {
    const device = (await aPhoneWithACopy()).device.withFilesOnly();
    const tab = await openTab(device, { ...PHONE, plan: ({ name }) => (name === 'read' ? 'reject' : undefined) });
    await tab.record(anAnswer('q0', true, NOW));
    await tab.autosave.updateCopy();
    await tab.autosave.keepWaitingChanges();
    const written = tab.faults.writes.map(({ key }) => key);
    expect([tab.problem, written]).toEqual(['unreadable', [expect.stringMatching(/^waiting-/)]]);

    tab.faults.follow();
    await tab.autosave.sync();
    expect((await recordsOn(device)).answers).toHaveLength(600);
  });

  it('still restores after a restore that could not be saved', async () => {
    const device = (await aPhoneWithACopy()).device.withFilesOnly();
    const tab = await openTab(device, { ...PHONE, plan: failingWrites });
    expect([tab.problem, tab.profile.totals.answerCount]).toEqual(['unsaved', 599]);
    expect(await recordsOn(device, PHONE)).toEqual(recordsOf(profile));
  });

  it.each([
    ['cut', (files, name) => files.set(name, '[{"id":')],
    ['gone', (files, name) => files.delete(name)],
  ])('with a page %s brings back the rest, and says how much is lost', async (_, damage) => {
    const device = (await aPhoneWithACopy()).device.withFilesOnly();
    damage(device.files, pageFiles(device)[0]);
    const tab = await openTab(device, PHONE);
    expect([tab.problem, tab.profile.losses]).toEqual([null, { answers: 200, exams: 0, settings: 0 }]);
    expect((await tab.autosave.records()).answers).toEqual(profile.answers.slice(200));
  });

  it('is not written over by a damaged store while it cannot be read, and fills the gap when it can', async () => {
    const { device } = await aPhoneWithACopy();
    const files = new Map(device.files);
    await device.change({ 'answers.0': null });
    const tab = await openTab(device, { ...PHONE, plan: ({ name }) => (name === 'read' ? 'reject' : undefined) });
    tab.faults.follow();
    const answer = anAnswer('q0', true, NOW);
    expect([await tab.record(answer), tab.profile.losses.answers]).toEqual([true, 200]);
    await tab.autosave.updateCopy();
    expect(device.files).toEqual(files);

    const next = await openTab(device, PHONE);
    expect([next.profile.losses, (await next.autosave.records()).answers]).toEqual([
      null,
      [...profile.answers, answer],
    ]);
  });

  it.each(['settings', 'revisions', 'totals'])('fills a database that has lost all but %s', async (key) => {
    const { device } = await aPhoneWithACopy();
    const damaged = new Device({ [key]: (await device.stored())[key] }, Object.fromEntries(device.files));
    expect(await recordsOn(damaged, PHONE)).toEqual(recordsOf(profile));
  });

  it('does not bring back a history that was reset, even if it missed the reset', async () => {
    const { device, tab } = await aPhoneWithACopy();
    tab.faults.follow(({ inDatabase }) => (inDatabase ? undefined : 'reject'));
    await tab.replace(resetProgress);
    await device.change({ settings: null });
    expect((await recordsOn(device, PHONE)).answers).toEqual([]);
  });

  it('holds no progress after a reset', async () => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.replace(resetProgress);
    expect([...device.files.values()].join()).not.toContain('questionId');
    expect(await recordsOn(device.withFilesOnly(), PHONE)).toEqual(recordsOf(resetProgress(profile)));
  });

  it("holds the imported log's pages after an import, not the old ones of the same number", async () => {
    const { device, tab } = await aPhoneWithACopy();
    const imported = recordsOf(studied(599, 2));
    await tab.replace(() => restoredProfile(imported));
    expect(await recordsOn(device.withFilesOnly(), PHONE)).toEqual(imported);
  });
});

describe.each([
  ['reads', failingDatabase],
  ['writes', failingWrites],
])('what a phone does while its %s fail', (_, plan) => {
  const answers = [anAnswer('q0', true, NOW), anAnswer('q1', false, NOW)];
  const exam = choose(createAttempt('open', 'specific', ['q0', 'q1'], new Date(NOW)), 0, 2, new Date(NOW));

  async function runAndKill(device, ...changes) {
    const tab = await openTab(device, { ...PHONE, plan });
    for (const change of changes) await change(tab);
    await tab.autosave.keepWaitingChanges();
    return tab;
  }

  it('outlives two kills, and is taken in once', async () => {
    const { device } = await aPhoneWithACopy();
    await runAndKill(device, (tab) => tab.record(answers[0]));
    await runAndKill(
      device,
      (tab) => tab.record(answers[1]),
      (tab) =>
        tab.autosave.apply((shown) =>
          startExam({ ...shown, settings: { ...shown.settings, newPerDay: 7 } }, exam, () => aBank(2)),
        ),
    );
    const leftOver = [...device.files].filter(([name]) => name.startsWith('waiting-'));
    await (await openTab(device, PHONE)).autosave.keepWaitingChanges();
    expect([leftOver.length, device.files.has(leftOver[0][0])]).toEqual([1, false]);

    // As if the app had been killed before it could delete the file.
    device.files.set(...leftOver[0]);
    expect(await recordsOn(device, PHONE)).toMatchObject({
      settings: { ...profile.settings, newPerDay: 7, bestStreak: 7 },
      answers: [...profile.answers, ...answers],
      examAttempts: [...profile.examAttempts, exam],
    });
  });

  it('is not said to be kept if the files fail too', async () => {
    const tab = await runAndKill((await aPhoneWithACopy()).device, (tab) => tab.record(answers[0]));
    expect(tab.autosave.keepsWaitingChanges.value).toBe(true);
    tab.faults.follow(() => 'reject');
    await tab.record(answers[1]);
    await tab.autosave.keepWaitingChanges();
    expect(tab.autosave.keepsWaitingChanges.value).toBe(false);
  });
});

describe('changes whose file is read after start-up has stopped waiting', () => {
  const kept = Array.from({ length: 5 }, () => anAnswer('q0', true, NOW));
  const waitingFiles = (device) => [...device.files.keys()].filter((name) => name.startsWith('waiting-'));

  async function startSlowly(plan = undefined) {
    const device = new Device(storedValuesOf(studied(1)));
    const killed = await openTab(device, { ...PHONE, plan: failingWrites });
    await killed.record(...kept);
    await killed.autosave.keepWaitingChanges();

    const listing = Promise.withResolvers();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const beforeListing = vi.fn(() => listing.promise);
    const opening = openTab(device, { ...PHONE, plan, beforeListing });
    while (!beforeListing.mock.calls.length) await new Promise(setImmediate);
    vi.advanceTimersByTime(3000);
    vi.useRealTimers();
    const tab = await opening;
    expect(tab.profile.totals.answerCount).toBe(1);

    const finishReading = async () => {
      listing.resolve();
      await tab.autosave.keepWaitingChanges();
      await tab.autosave.sync();
      await tab.autosave.sync();
      await tab.autosave.keepWaitingChanges();
    };
    return { device, tab, finishReading };
  }

  it('are taken in, and their file goes once they are saved', async () => {
    const { device, tab, finishReading } = await startSlowly();
    await finishReading();
    expect([tab.profile.totals.answerCount, (await recordsOn(device)).answers.length]).toEqual([6, 6]);
    expect(waitingFiles(device)).toEqual([]);
  });

  it('outlive another kill, with the newer ones, while writes still fail', async () => {
    const { device, tab, finishReading } = await startSlowly(failingWrites);
    await tab.record(anAnswer('q1', true, NOW));
    await finishReading();
    expect([tab.profile.totals.answerCount, (await recordsOn(device, PHONE)).answers.length]).toEqual([7, 7]);
  });

  it('do not undo a reset', async () => {
    const { device, tab, finishReading } = await startSlowly();
    await Promise.all([tab.replace(resetProgress), finishReading()]);
    expect([tab.profile.answers, (await recordsOn(device, PHONE)).answers]).toEqual([[], []]);
  });
});
