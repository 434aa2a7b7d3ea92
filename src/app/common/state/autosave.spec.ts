import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/device';
import { failingDatabase, failingWrites, openTab, recordsOn } from '../../../testing/tab';
import { scheduleAll } from '../../models/card-state';
import { choose, createAttempt } from '../../models/exam/exam';
import { gradeExam, resetProgress, startExam, updateExam } from '../../models/profile/profile';
import { FORMAT_VERSION } from '../../models/profile/records';
import { SILENCE_MS } from '../device/database';
import { changeSettings } from '../../models/settings';
import { HEAD_KEYS } from '../../models/profile/stored-keys';
import { totalsOf } from '../../models/profile/totals';

const NOW = new Date('2027-01-05T10:00');
const bank = aBank(20);
const profile = aStudiedProfile(bank, { answers: 300, now: NOW, settings: { examDate: '2027-02-01' } });
const aDevice = (changes = {}) => new Device({ ...storedValuesOf(profile), ...changes });
const anotherAnswer = () => anAnswer('q0', true, NOW);
const setting = (change) => (before) => ({ ...before, settings: changeSettings(before.settings, change) });

describe('a read that fails', () => {
  it('leaves the app running from memory, and writes nothing', async () => {
    const tab = await openTab(aDevice(), { plan: failingDatabase });
    const answer = anotherAnswer();
    expect(await tab.record(answer)).toBe(false);
    expect(await tab.replace(resetProgress)).toBe(false);
    expect([tab.problem, tab.profile.answers, tab.faults.writes]).toEqual(['unreadable', [answer], []]);
    await expect(tab.autosave.records()).rejects.toMatchObject({ problem: 'unreadable' });
  });

  it.each(HEAD_KEYS)('on %s loses neither the old answers nor the new', async (key) => {
    const device = aDevice();
    const tab = await openTab(device, { plan: (call) => (call.key === key ? failingDatabase(call) : undefined) });
    const added = [anotherAnswer(), anotherAnswer()];
    await tab.record(added[0]);
    expect([tab.problem, tab.faults.writes]).toEqual(['unreadable', []]);

    tab.faults.follow();
    await tab.record(added[1]);
    expect([tab.problem, tab.profile.totals.answerCount]).toEqual([null, 302]);
    expect((await recordsOn(device)).answers).toEqual([...profile.answers, ...added]);
  });

  it('does not put the default settings over the stored ones', async () => {
    const device = aDevice();
    const tab = await openTab(device, { plan: failingDatabase });
    await tab.autosave.apply(setting({ newPerDay: 30 }));
    tab.faults.follow();
    await tab.autosave.sync();
    expect((await device.stored()).settings).toEqual({ ...profile.settings, newPerDay: 30 });
  });
});

describe('data that this release cannot use', () => {
  it.each([
    ['in its keys', { schemaVersion: FORMAT_VERSION + 1 }],
    ['in a journal', { journal: { schemaVersion: FORMAT_VERSION + 1 } }],
  ])('from a newer release (%s) is not written over, even by a reset', async (_, newer) => {
    const tab = await openTab(aDevice(newer));
    expect([await tab.record(anotherAnswer()), await tab.replace(resetProgress)]).toEqual([false, false]);
    expect([tab.problem, tab.faults.writes]).toEqual(['newer', []]);
  });
});

describe('a write', () => {
  it('does not hold the answer back', async () => {
    const tab = await openTab(aDevice());
    const saved = tab.record(anotherAnswer());
    expect([tab.profile.answers.length, tab.faults.writes]).toEqual([301, []]);
    expect(await saved).toBe(true);
  });

  it('that fails once is tried again, with no warning', async () => {
    const device = aDevice();
    const tab = await openTab(device);
    tab.faults.follow(({ isWrite }) => (isWrite && tab.faults.writes.length === 1 ? 'reject' : undefined));
    expect([await tab.record(anotherAnswer()), tab.problem]).toEqual([true, null]);
    expect((await device.stored()).answers).toHaveLength(301);
  });

  it('that fails twice is reported, still exported, and saved with the next change', async () => {
    const device = aDevice();
    const tab = await openTab(device);
    tab.faults.follow(failingWrites);
    expect([await tab.record(anotherAnswer()), tab.problem, tab.faults.writes.length]).toEqual([false, 'unsaved', 2]);
    expect((await tab.autosave.records()).answers).toHaveLength(301);

    tab.faults.follow();
    await tab.record(anotherAnswer());
    expect([tab.problem, (await device.stored()).answers.length]).toEqual([null, 302]);
  });

  it('keeps the order of answers that come faster than storage', async () => {
    const device = aDevice();
    const tab = await openTab(device);
    const added = Array.from({ length: 120 }, anotherAnswer);
    const saved = [];
    for (const answer of added) {
      saved.push(tab.record(answer));
      await Promise.resolve();
    }
    expect(await Promise.all(saved)).not.toContain(false);
    expect((await recordsOn(device)).answers).toEqual([...profile.answers, ...added]);
  });
});

describe('a failure', () => {
  afterEach(() => vi.useRealTimers());

  it('is blamed on space only when space is the cause', async () => {
    const tab = await openTab(aDevice());
    tab.faults.follow(({ name }) => (name === 'put' ? 'full' : undefined));
    expect([await tab.record(anotherAnswer()), tab.problem]).toEqual([false, 'full']);
    await expect(tab.autosave.replace(resetProgress)).rejects.toMatchObject({ problem: 'full' });
  });

  it.each([1, 2, 5])('of the connection, and then of %i attempts to open it, loses no answer', async (failures) => {
    const device = new Device();
    const tab = await openTab(device);
    const added = Array.from({ length: 7 }, anotherAnswer);
    await tab.record(...added.slice(0, 2));
    tab.closeSilently();
    tab.faults.follow(({ name }) => (name === 'open' && failures-- > 0 ? 'reject' : undefined));
    for (const answer of added.slice(2)) await tab.record(answer);
    expect([await tab.autosave.sync(), (await recordsOn(device)).answers]).toEqual([true, added]);
  });

  it('that hangs is reported within seconds, and the change is saved once storage answers again', async () => {
    const device = aDevice();
    const tab = await openTab(device);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    tab.faults.follow(({ name, key }) => (name === 'put' && key === 'counts' ? 'hang' : undefined));
    const saved = tab.record(anotherAnswer());
    for (let turn = 0; turn < 100; turn++) await new Promise(setImmediate);
    await vi.advanceTimersByTimeAsync(3000);
    expect(tab.problem).toBe('unsaved');

    tab.faults.follow();
    await vi.advanceTimersByTimeAsync(SILENCE_MS.limit - 3000);
    expect([await saved, tab.problem, (await recordsOn(device)).answers.length]).toEqual([true, null, 301]);
  });
});

describe('two tabs', () => {
  async function twoTabs(device = aDevice()) {
    return { device, first: await openTab(device), second: await openTab(device) };
  }

  it("keep each other's settings and answers", async () => {
    const { first, second } = await twoTabs();
    await Promise.all([first.autosave.apply(setting({ newPerDay: 30 })), second.record(anotherAnswer())]);
    await first.autosave.sync();
    expect(first.profile).toEqual(second.profile);
    expect([first.profile.settings.newPerDay, first.profile.answers.length]).toEqual([30, 301]);
  });

  it('grade an exam once, with the choices of both', async () => {
    const { device, first, second } = await twoTabs();
    const attempt = createAttempt('e', 'specific', [...bank.byId.keys()], NOW);
    await first.autosave.apply((before) => startExam(before, attempt, () => bank));
    const inBoth = (change) => Promise.all([first, second].map((tab, n) => tab.autosave.apply((p) => change(p, n))));
    await inBoth((before, position) => updateExam(before, 'e', (sat) => choose(sat, position, 0, NOW)));
    await inBoth((before) => gradeExam(before, 'e', bank, NOW));
    const { answers, examAttempts } = await recordsOn(device);
    expect([answers.length, examAttempts.at(-1).score]).toEqual([320, 2]);
  });

  it('do not bring back what one of them reset', async () => {
    const { device, first, second } = await twoTabs();
    await first.replace(resetProgress);
    const answer = anotherAnswer();
    await second.record(answer);
    expect((await recordsOn(device)).answers).toEqual([answer]);
  });

  it('save every answer once, in any order of turns and failures, across a new page', async () => {
    const start = aStudiedProfile(bank, { answers: 395, now: NOW });
    const turns = fc.array(fc.tuple(fc.nat(1), fc.boolean()), { minLength: 6, maxLength: 12 });
    const faults = fc.array(fc.constantFrom(...Array(12), 'reject', 'close', 'land-and-reject'), { size: 'large' });
    await fc.assert(
      fc.asyncProperty(turns, faults, faults, async (steps, ...plans) => {
        const { device, first, second } = await twoTabs(new Device(storedValuesOf(start)));
        const tabs = [first, second];
        tabs.forEach((tab, index) => tab.faults.follow((_, call) => plans[index][call]));
        const added = steps.map(anotherAnswer);
        for (const [step, [tab, waits]] of steps.entries()) {
          const saved = tabs[tab].record(added[step]);
          if (waits) await saved;
        }
        for (const tab of tabs) while (!(await tab.autosave.sync()));

        const { answers } = await recordsOn(device);
        const idsOf = (log) => log.map(({ id }) => id).toSorted();
        expect(idsOf(answers)).toEqual(idsOf([...start.answers, ...added]));
        const reopened = (await openTab(device)).profile;
        expect([reopened.cardStates, reopened.totals]).toEqual([scheduleAll({}, answers), totalsOf(answers)]);
      }),
      { numRuns: 25 },
    );
  });
});
