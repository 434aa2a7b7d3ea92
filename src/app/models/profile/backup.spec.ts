import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aSyllabus, anAnswer } from '../../../testing/builders';
import { figuresOf, wiredFigures } from '../../../testing/figures';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/device';
import { openTab, recordsOf, recordsOn } from '../../../testing/tab';
import { backupFileName, MAX_BACKUP_MB, readBackup, restoredProfile, writeBackup } from './backup';
import { gradeExam, resetProgress, runningExam } from './profile';
import { FORMAT_VERSION } from './records';

const NOW = new Date('2027-01-05T10:00');
const bank = aBank(20, 10);
const GOOD = readFileSync('src/testing/fixtures/backup-2.json', 'utf8');
const read = (...parts) => readBackup(new Blob(parts));
const indented = (text, indent) => JSON.stringify(JSON.parse(text), null, indent);

/** The good file with other values at some paths. `undefined` removes one. */
function edited(...edits) {
  const json = JSON.parse(GOOD);
  for (const [path, value] of edits) {
    const keys = path.split('.');
    const parent = keys.slice(0, -1).reduce((node, key) => node?.[key], json);
    if (parent && typeof parent === 'object') parent[keys.at(-1)] = structuredClone(value);
  }
  return JSON.stringify(json);
}

describe('a backup', () => {
  it('brings back every record and figure after a reset, archived answers included', async () => {
    const profile = aStudiedProfile(bank, { answers: 700, now: NOW, settings: { examDate: '2027-02-01' } });
    const device = new Device(storedValuesOf(profile));
    const { autosave, replace } = await openTab(device);
    const file = writeBackup(await autosave.records(), NOW);
    await autosave.replace(resetProgress);

    const { backup } = await read(file);
    expect(await replace(() => restoredProfile(backup))).toBe(true);
    expect(await recordsOn(device)).toEqual(recordsOf(profile));
    expect(figuresOf((await openTab(device)).profile, bank, NOW)).toEqual(figuresOf(profile, bank, NOW));
  });

  it('is named for the local date', () => {
    expect(backupFileName(new Date('2027-01-06T00:30'))).toBe('teorica-moto-2027-01-06.json');
  });

  it.each([
    ['a byte order mark', `\uFEFF${GOOD}`],
    ['Windows line ends', `${indented(GOOD, 2)}\n`.replaceAll('\n', '\r\n')],
    ['tabs', indented(GOOD, '\t')],
    ['blank lines around it', `\n\n${GOOD}\n\n`],
    ['its keys in another order', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(GOOD)).reverse()))],
    ['fields that the app does not know', edited(['note', '<b>hola</b>'], ['answers.0.note', 1])],
  ])('reads the same with %s', async (_, text) => {
    expect(await read(text)).toEqual({ backup: (await read(GOOD)).backup });
  });

  it.each(['2027-01-04 17:00:00Z', '2027-01-04T18:00:00+01:00', '2027-01-04T22:30:00+0530'])(
    'gives the same figures with a time spelt %s',
    async (time) => {
      const figures = async (text) => figuresOf(restoredProfile((await read(text)).backup), bank, NOW);
      expect(await figures(edited(['examAttempts.0.startedAt', time]))).toEqual(await figures(GOOD));
    },
  );

  it('does not send the learner through onboarding again', async () => {
    const { backup } = await read(edited(['settings.onboardingDone', false]));
    expect(restoredProfile(backup).settings.onboardingDone).toBe(true);
  });

  it('holds 250,000 answers within the limit, even once an editor has indented it by two spaces', () => {
    const longIds = aSyllabus(
      bank.questions.map((question) => ({ ...question, id: `condiciones-adversas-${question.id}` })),
    );
    const { answers, ...rest } = recordsOf(aStudiedProfile(longIds, { answers: 2500, now: NOW }));
    const file = writeBackup({ ...rest, answers: answers.map((answer) => ({ ...answer, id: 'x'.repeat(13) })) }, NOW);
    expect(100 * indented(file, 2).replaceAll('\n', '\r\n').length).toBeLessThan(MAX_BACKUP_MB * 1_000_000);
  });
});

describe('a file that is refused', () => {
  it.each([
    ['nothing', '', 'empty'],
    ['only a byte order mark and spaces', '\uFEFF \r\n', 'empty'],
    ['half a backup', GOOD.slice(0, GOOD.length / 2), 'cut'],
    ['all but the last character', GOOD.slice(0, -1), 'cut'],
    ['{}', '{}', 'foreign'],
    ['null', 'null', 'foreign'],
    ['a spreadsheet', 'pregunta;respuesta\n1;A', 'foreign'],
    ['a picture', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0, 0xff]), 'foreign'],
    ["another app's data", edited(['app', 'otra']), 'foreign'],
    ['a later format', edited(['format', FORMAT_VERSION + 1], ['answers', 'changed']), 'newer'],
  ])('%s is named for its cause', async (_, contents, fault) => {
    expect(await read(contents)).toEqual({ fault });
  });

  it('over the size limit is not even read', async () => {
    const aFile = (size, text) => readBackup({ size, text });
    expect(await aFile(MAX_BACKUP_MB * 1_000_000 + 1, expect.unreachable)).toEqual({ fault: 'too-large' });
    expect(await aFile(MAX_BACKUP_MB * 1_000_000, async () => GOOD)).toHaveProperty('backup');
  });

  // The first attempt is graded, and the second is running.
  it.each([
    ['format', '2'],
    ['answers', undefined],
    ['answers.0.chosenIndex', 3],
    ['answers.0.questionId', '__proto__'],
    ['answers.0.studyDay', '2027-02-31'],
    ['answers.0.answeredAt', '+275760-09-13T00:00:00.000Z'],
    ['answers.0.key', 1e308],
    ['settings.examDate', '2027-02-31'],
    ['settings.examDate', '9999-12-31'],
    ['settings.newPerDay', 1000],
    ['cardStates.q20.intervalDays', -1],
    ['cardStates.q20.questionId', 'q1'],
    ['examAttempts.0.score', 21],
    ['examAttempts.0.state', 'running'],
    ['examAttempts.0.marks', [true]],
    ['examAttempts.0.choices', []],
    ['examAttempts.1.chosenAt', [null]],
    ['examAttempts.1.questionIds', []],
  ])('with %s set to %j is damaged, and says where', async (path, value) => {
    const { fault, at } = await read(edited([path, value]));
    expect([fault, path.slice(0, at.length)]).toEqual(['damaged', at]);
  });
});

describe('the importer, fed damaged files', () => {
  const entriesIn = (node, prefix = '') =>
    Object.entries(node && typeof node === 'object' ? node : {}).flatMap(([key, value]) => [
      [prefix + key, value],
      ...entriesIn(value, `${prefix}${key}.`),
    ]);
  // Each field is as likely as another, however many records have it.
  const fields = Object.values(Object.groupBy(entriesIn(JSON.parse(GOOD)), ([path]) => path.replace(/\d+/g, '')));

  const NUMBERS = [-1, 0, 0.5, 3, 21, 1440, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
  const DAYS = ['2027-02-31', '2028-02-29', '0000-01-01', '1900-01-01', '1970-01-01', '2037-12-31', '9999-12-31'];
  const MOMENTS = [...DAYS.map((day) => `${day}T00:00:00Z`), '+275760-09-13T00:00:00Z', '1'];
  const WORDS = ['', 'q1', 'gone', 'constructor', 'prototype', 'running', 'expired', '<img src=x>'];
  /** Mostly values of the right type, which get past a check of types alone. */
  function lookalikes(value) {
    if (Array.isArray(value)) return [[], value.slice(1), [...value, ...value], value.toReversed()];
    if (typeof value === 'number') return NUMBERS;
    if (typeof value !== 'string') return [true, false, null, undefined, {}];
    return /^\d{4}-/.test(value) ? (value.includes('T') ? MOMENTS : DAYS) : WORDS;
  }
  const edits = fc
    .constantFrom(...fields)
    .chain((entries) => fc.constantFrom(...entries))
    .chain(([path, value]) =>
      fc.tuple(
        fc.constant(path),
        fc.oneof(
          { weight: 9, arbitrary: fc.constantFrom(...lookalikes(value)) },
          { weight: 1, arbitrary: fc.jsonValue() },
        ),
      ),
    );
  const withOtherValues = fc.array(edits, { minLength: 1, maxLength: 2 }).map((all) => edited(...all));
  const withOtherText = fc
    .tuple(fc.nat(GOOD.length), fc.nat(3), fc.string({ maxLength: 2 }))
    .map(([at, removed, inserted]) => GOOD.slice(0, at) + inserted + GOOD.slice(at + removed));

  function expectSoundFigures(restored) {
    // There is no bank here for the common test.
    const profile = { ...restored, settings: { ...restored.settings, commonTest: false } };
    const { estimate, plan, ...others } = figuresOf(profile, bank, NOW);
    const figures = {
      ...others,
      plan: plan && { ...plan, dated: plan.dated?.minutesPerDay },
      estimate: { ...estimate, change: 0 },
      outline: wiredFigures(profile, [bank], NOW).ahead.days()?.slice(0, 30),
    };
    expect(
      entriesIn(figures).filter(([, value]) => typeof value === 'number' && !(value >= 0 && value < Infinity)),
    ).toEqual([]);
    expect(figures.readiness).toBeLessThanOrEqual(100);
    expect(figures.exams.filter(({ score }) => score > 20)).toEqual([]);
  }

  it('never throws, and what it accepts can be stored, reopened, studied on and exported', async () => {
    const outcomes = { accepted: 0, refused: 0 };
    await fc.assert(
      fc.asyncProperty(fc.oneof(withOtherValues, withOtherValues, withOtherText), async (text) => {
        const { backup } = await read(text);
        outcomes[backup ? 'accepted' : 'refused']++;
        if (!backup) return;

        const device = new Device();
        expect(await (await openTab(device)).replace(() => restoredProfile(backup))).toBe(true);
        const tab = await openTab(device);
        expectSoundFigures(tab.profile);
        await tab.autosave.apply((profile) => gradeExam(profile, runningExam(profile)?.id ?? 'none', bank, NOW));
        await tab.record(...bank.questions.map(({ id }, index) => anAnswer(id, index % 2 === 0, NOW)));

        const reopened = await openTab(device);
        expect([reopened.problem, reopened.profile.totals.answerCount]).toEqual([null, tab.profile.totals.answerCount]);
        expectSoundFigures(reopened.profile);
        expect(await read(writeBackup(await reopened.autosave.records(), NOW))).toHaveProperty('backup');
      }),
      { numRuns: 1000 },
    );
    expect(Math.min(outcomes.accepted, outcomes.refused)).toBeGreaterThan(100);
  });
});
