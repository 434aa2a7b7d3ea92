import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { Device } from '../../../testing/device';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { openTab, PHONE, recordsOf } from '../../../testing/tab';
import { DEFAULT_SETTINGS } from '../settings';
import { salvageFields } from './salvage';

const NOW = '2027-01-05T10:00';
// With 40 answers a day there is an exam every day, so that both lists have pages.
const profile = aStudiedProfile(aBank(20, 10), { answers: 3000, perDay: 40, now: NOW, settings: { newPerDay: 35 } });
const stored = storedValuesOf(profile);
const whole = recordsOf(profile);
const ids = (records) => records.map(({ id }) => id).join();
const summary = ({ answers, examAttempts, ...rest }) => ({ ...rest, answers: ids(answers), exams: ids(examAttempts) });
const isList = (list) => (key) => key.split('.')[0] === list;

/** Damages the store, opens it and exports, and checks that the next start finds the same and takes a new answer. */
async function afterDamage(changes, files = {}, options = {}) {
  const device = new Device({ ...stored, ...changes }, files);
  const tab = await openTab(device, options);
  const records = await tab.autosave.records();
  await tab.autosave.sync();
  const next = await openTab(device, options);
  expect([tab.problem, next.profile.losses, next.profile.totals.answerCount]).toEqual([
    null,
    tab.profile.losses,
    records.answers.length,
  ]);
  expect(await next.record(anAnswer('q0', true, NOW))).toBe(true);
  return { records: summary(records), losses: tab.profile.losses };
}

const phone = new Device(stored);
await (await openTab(phone, PHONE)).autosave.updateCopy();

async function expectRepair(
  changes,
  { answers = [], exams = [], settings = {} },
  lostSettings = Object.keys(settings).length,
) {
  const losses = { answers: answers.length, exams: exams.length, settings: lostSettings };
  expect(await afterDamage(changes)).toEqual({
    records: summary({
      ...whole,
      settings: { ...whole.settings, ...settings },
      answers: whole.answers.filter((answer) => !answers.includes(answer)),
      examAttempts: whole.examAttempts.filter((attempt) => !exams.includes(attempt)),
    }),
    losses: Object.values(losses).some(Boolean) ? losses : null,
  });
  expect(await afterDamage(changes, Object.fromEntries(phone.files), PHONE)).toEqual({
    records: summary(whole),
    losses: null,
  });
}

describe('damage costs the damaged records alone, and on a phone nothing', () => {
  // The pages of answers are alike: the first, the last and one between stand for the rest.
  const keys = Object.keys(stored).filter((key) => !/^answers\.([1-68-9]|1[0-2])$/.test(key));

  describe.each([
    ['missing', null],
    ['garbled', 'x'],
  ])('with a key %s', (_, value) => {
    it.each(keys)('%s', (key) => {
      const settings = key === 'settings' ? { ...DEFAULT_SETTINGS, onboardingDone: true } : {};
      const [answers, exams] = ['answers', 'examAttempts'].map((list) => (isList(list)(key) ? stored[key] : []));
      return expectRepair({ [key]: value }, { answers, exams, settings });
    });
  });

  it.each(keys.filter(isList('answers')))('with one answer invalid in %s', (key) =>
    expectRepair({ [key]: stored[key].with(3, { ...stored[key][3], correct: null }) }, { answers: [stored[key][3]] }),
  );

  it.each(keys.filter(isList('examAttempts')))('with one exam invalid in %s', (key) =>
    expectRepair({ [key]: stored[key].with(3, { ...stored[key][3], score: 'x' }) }, { exams: [stored[key][3]] }),
  );

  it.each(Object.keys(DEFAULT_SETTINGS))('with the setting %s invalid', (name) => {
    const fallback = name === 'onboardingDone' || DEFAULT_SETTINGS[name];
    return expectRepair({ settings: { ...stored.settings, [name]: -1 } }, { settings: { [name]: fallback } });
  });

  it('with one card invalid', () => expectRepair({ cardStates: { ...stored.cardStates, q3: { ease: 9 } } }, {}));
});

it('a damaged page of exams is repaired when the older exams are read', async () => {
  const tab = await openTab(new Device({ ...stored, 'examAttempts.0': stored['examAttempts.0'].with(0, null) }));
  await tab.autosave.includeOlderExams();
  expect([ids(tab.profile.examAttempts), tab.profile.losses.exams]).toEqual([ids(whole.examAttempts.slice(1)), 1]);
});

it('a setting that is an object is salvaged field by field', () => {
  const schema = v.object({ exam: v.object({ day: v.string(), hour: v.number(), passed: v.boolean() }) });
  const [damaged, copy] = [{ exam: { day: 'lunes', hour: 'x' } }, { exam: { day: 'martes', hour: 9 } }];
  expect(salvageFields(schema, [damaged, copy], { exam: { day: '', hour: 0, passed: false } })).toEqual({
    value: { exam: { day: 'lunes', hour: 9, passed: false } },
    lost: 1,
  });
});

it('a setting that is a list keeps its valid items', () => {
  expect(salvageFields(v.array(v.number()), [[1, 'x', 3]], [])).toEqual({ value: [1, 3], lost: 1 });
});
