import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { seeded } from '../../../testing/seeded';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/device';
import { failingWrites, openTab, PHONE, recordsOf } from '../../../testing/tab';
import { restoredProfile } from '../../models/profile/backup';
import { scheduleAll } from '../../models/card-state';
import { choose, createAttempt } from '../../models/exam/exam';
import { drawExam } from '../../models/exam/exam-draw';
import { gradeExam, recordAnswers, resetProgress, startExam } from '../../models/profile/profile';
import { totalsOf } from '../../models/profile/totals';

const NOW = new Date('2027-01-05T10:00');
const bank = aBank(15, 10);

/** What becomes of a write, by how many writes after the chosen one it comes. */
const FAULTS = {
  'a kill': () => 'die',
  'one failure': (later) => (later === 0 ? 'reject' : undefined),
  'a failure and a failed retry': (later) => (later <= 1 ? 'reject' : undefined),
  'a full disk': () => 'full',
  'a connection that closes': (later) => (later === 0 ? 'close' : undefined),
  'a write that lands but fails, as does its retry': (later) => ['land-and-reject', 'reject'][later],
  'a write that lands but fails, then a kill': (later) => (later === 0 ? 'land-and-reject' : 'die'),
};

const answer = anAnswer('q0', false, NOW);
const ACTIONS = {
  'an answer': { method: 'apply', change: () => (profile) => recordAnswers(profile, [answer]) },
  'grading an exam': { method: 'apply', change: () => (profile) => gradeExam(profile, 'open', bank, NOW) },
  'a reset': { method: 'replace', change: () => resetProgress },
  'an import': {
    method: 'replace',
    change({ imported, seed }) {
      const backup = aStudiedProfile(bank, { answers: imported, now: NOW, seed: -seed });
      return () => restoredProfile(backup);
    },
  },
};

/** With 399 answers the action opens an archive page. `unsaved` has an earlier answer still waiting to be saved. */
const LEARNERS = [
  { seed: 1, answers: 0, imported: 20, unsaved: false },
  { seed: 2, answers: 5, imported: 0, unsaved: true },
  { seed: 3, answers: 399, imported: 410, unsaved: false },
  { seed: 4, answers: 400, imported: 45, unsaved: true },
];

function inAnExam({ seed, answers }) {
  const random = seeded(seed);
  let attempt = createAttempt('open', 'specific', drawExam(bank, [], random), NOW);
  for (let position = 0; position < 15; position++) attempt = choose(attempt, position, Math.floor(random() * 3), NOW);
  return startExam(aStudiedProfile(bank, { answers, now: NOW, seed }), attempt, () => bank);
}

/** The learner's phone, and the only states that it may ever be found in. */
async function prepare(learner, action) {
  const before = inAnExam(learner);
  const waiting = learner.unsaved ? [anAnswer('q1', true, NOW)] : [];
  const shown = recordAnswers(before, waiting);
  const change = action.change(learner);
  const phone = new Device(storedValuesOf(before));
  await (await openTab(phone, PHONE)).autosave.updateCopy();
  const states = Object.entries({ after: change(shown), before, 'before, with the waiting answer': shown });

  return {
    async act(plan) {
      const device = await phone.clone();
      const tab = await openTab(device, PHONE);
      tab.faults.follow(failingWrites);
      if (learner.unsaved) await tab.record(...waiting);
      await tab.autosave.keepWaitingChanges();
      tab.faults.follow(({ isWrite }) => (isWrite ? plan(tab.faults.writes.length - 1) : undefined));
      const reported = await (action.method === 'apply' ? tab.autosave.apply(change) : tab.replace(change));
      await tab.autosave.updateCopy();
      await tab.autosave.keepWaitingChanges();
      return { device, tab, reported };
    },

    /** Reopens the app, checks its figures against its log, and names the state that it is in. */
    async stateOn(device) {
      const tab = await openTab(device, PHONE);
      if (tab.problem) return tab.problem;
      const records = await tab.autosave.records();
      const rebuilt = [scheduleAll({}, records.answers), totalsOf(records.answers)];
      if (!isDeepStrictEqual([tab.profile.cardStates, tab.profile.totals], rebuilt)) return 'figures off the log';
      return states.find(([, state]) => isDeepStrictEqual(records, recordsOf(state)))?.[0] ?? 'a mixture';
    },
  };
}

async function checkRun({ act, stateOn }, action, plan, label) {
  const { device, tab, reported } = await act(plan);
  const found = await stateOn(await device.clone());
  expect(found, label).toMatch(reported ? /^after/ : /^(before|after)/);
  expect(await stateOn(device.withFilesOnly()), `${label}, copy`).toMatch(/^(before|after)/);
  // An app that was killed reports nothing, and does not go on.
  if (tab.faults.isDead) return;

  const isRefused = action.method === 'replace' && !reported;
  if (isRefused) expect(found, label).toMatch(/^before/);
  tab.faults.follow();
  expect(await tab.autosave.sync(), label).toBe(true);
  await tab.autosave.updateCopy();
  const settled = isRefused ? /^before/ : /^after/;
  expect(await stateOn(device), `${label}, recovered`).toMatch(settled);
  expect(await stateOn(device.withFilesOnly()), `${label}, recovered copy`).toMatch(settled);
}

describe('storage that fails at every write of an answer, a grading, a reset and an import', () => {
  it('loses and doubles nothing, reports the truth, and keeps the figures equal to the log', async () => {
    let runs = 0;
    for (const [actionName, action] of Object.entries(ACTIONS)) {
      for (const learner of LEARNERS) {
        const prepared = await prepare(learner, action);
        const { writes } = (await prepared.act(() => undefined)).tab.faults;
        for (const [chosen, { name, key }] of writes.entries()) {
          for (const [faultName, fault] of Object.entries(FAULTS)) {
            const label = `${actionName}, seed ${learner.seed}: ${faultName} at ${name} ${key}`;
            await checkRun(prepared, action, (write) => (write < chosen ? undefined : fault(write - chosen)), label);
            runs++;
          }
        }
      }
    }
    expect(runs).toBeGreaterThanOrEqual(1000);
  }, 180_000);
});
