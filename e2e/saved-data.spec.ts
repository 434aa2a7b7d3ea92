import { readFileSync } from 'node:fs';
import { storedValuesOf } from '../src/testing/history';
import { App, rightThenWrong } from './support/app';
import { bank, WWW } from './support/content';
import { logOf } from './support/database';
import { aLearner, homeFigures, practise, resetProgress } from './support/learner';
import { test as phoneTest } from './support/phone';
import { faultyStorage } from './support/storage-faults';
import { expect, test } from './support/test';

const ids = (answers) => answers.map(({ id }) => id);
const warning = (app) => app.id('storage-warning');

/** The four keys of the specification, with only the fields that it lists. */
function inTheSpecsShapes({ settings, cardStates, answers, examAttempts }) {
  const only = (names) => (record) => Object.fromEntries(names.split(' ').map((name) => [name, record[name]]));
  const card = only('questionId ease intervalDays dueAt reps lapses lastResult lastAnsweredAt');
  return {
    settings: only('licenceClass examDate remindersOn reminderTime newPerDay onboardingDone bestStreak')(settings),
    cardStates: Object.fromEntries(Object.entries(cardStates).map(([id, state]) => [id, card(state)])),
    answers: answers.map(only('id questionId chosenIndex correct mode examId answeredAt studyDay')),
    examAttempts: examAttempts.map(only('id questionIds startedAt deadlineAt submittedAt state score passed')),
  };
}

/** The specification's formula. */
function readiness(cards, total) {
  const strength = ({ lastResult, intervalDays }) => (lastResult === 'correct' ? Math.min(intervalDays, 21) / 21 : 0);
  return `${Math.round((100 * cards.reduce((sum, card) => sum + strength(card), 0)) / total)}%`;
}

const dueCount = (cards) => cards.filter(({ dueAt }) => new Date(dueAt) <= new Date('2027-01-05T10:00+01:00')).length;

for (const count of [100, 20_000]) {
  test(`a store with only the four original keys opens with its ${count} answers`, async ({ app }) => {
    const stored = inTheSpecsShapes(aLearner(count));
    const cards = Object.values(stored.cardStates);
    await app.seed(stored);
    await app.open();
    await expect(app.id('readiness')).toHaveText(readiness(cards, bank.questions.length));
    await expect(app.id('streak')).toHaveText(String(count / 100));
    await expect(app.id('due')).toHaveText(`${dueCount(cards)} repasos`);

    await practise(app, [true]);
    const saved = await app.saved();
    expect(ids(logOf(saved)).slice(0, -1).join()).toBe(ids(stored.answers).join());
    expect(saved.answers.length).toBeLessThan(1000);

    const exam = stored.examAttempts[0];
    await app.open(`/result/${exam.id}`);
    await expect(app.id('score')).toHaveText(`${exam.score}/20`);
    await app.tap(app.text(/^\s*Todas\s*$/));
    await expect(app.text(/^\s*\d+\. Acierto/)).toHaveCount(exam.score);
  });
}

for (const [release, fixture, time, position] of [
  ['1.0', 'device-1', '2027-01-07T10:05:00+01:00', 'Pregunta 8 de 20'],
  ['1.1', 'device-2', '2027-01-07T12:10:00+01:00', 'Pregunta 8 de 30'],
])
  test(`a profile that release ${release} made in a browser opens in its running exam, with every record`, async ({
    app,
    page,
  }) => {
    const { database } = JSON.parse(readFileSync(`src/testing/fixtures/${fixture}.json`, 'utf8'));
    await page.clock.setSystemTime(new Date(time));
    await app.seed(database);
    await app.open();
    await expect(app.id('position')).toHaveText(position);
    await expect(warning(app)).toHaveCount(0);
    const saved = await app.saved();
    expect([logOf(saved), saved.cardStates]).toEqual([logOf(database), database.cardStates]);
    expect(saved.examAttempts).toMatchObject(database.examAttempts.map(({ id, choices }) => ({ id, choices })));
  });

test('damage costs the damaged records alone, and the learner is told until they have seen it', async ({
  app,
  page,
}) => {
  const stored = storedValuesOf(aLearner(3000, { newPerDay: 35 }));
  const { archive: _archive, ...withoutArchive } = stored;
  await app.seed({
    ...withoutArchive,
    answers: stored.answers.with(5, { ...stored.answers[5], correct: null }),
    examAttempts: stored.examAttempts.with(0, { ...stored.examAttempts[0], score: 99 }),
    settings: { ...stored.settings, textSize: 110 },
  });
  await app.open();
  await expect(app.id('streak')).toHaveText('30');
  await app.saved();
  await app.open('/settings');
  await expect(warning(app)).toContainText('se han perdido 1 respuesta, 1 simulacro y 1 ajuste');
  await app.tap('Entendido');
  await expect(warning(app)).toHaveCount(0);

  const downloading = page.waitForEvent('download');
  await app.tap(/^Exportar una copia/);
  const { answers, examAttempts, settings } = JSON.parse(readFileSync(await (await downloading).path(), 'utf8'));
  expect([answers.length, examAttempts.length, settings.newPerDay]).toEqual([2999, 29, 35]);
});

test('an update that drops, adds and corrects a question keeps the figures and old results', async ({ app, page }) => {
  const profile = await app.openStudied({ answers: 2000 });
  const exam = profile.examAttempts.at(-1);
  const [gone, corrected] = exam.questionIds
    .filter((id, position) => exam.marks[position] && dueCount([profile.cardStates[id]]) === 0)
    .map((id) => bank.byId.get(id));
  const questions = [
    ...bank.questions.filter((question) => question !== gone && question !== corrected),
    { ...corrected, correctIndex: (corrected.correctIndex + 1) % 3, key: corrected.key + 1 },
    { ...gone, id: 'q9998', text: '¿Es nueva esta pregunta?' },
  ];
  await page.route('**/questions.json', (route) => route.fulfill({ json: questions }));
  const { specific } = JSON.parse(readFileSync(`${WWW}/assets/content/syllabus.json`, 'utf8'));
  for (const entry of specific.flatMap(({ stages }) => stages.flatMap(({ entries }) => entries))) {
    if (entry[0] === gone.id) entry[0] = 'q9998';
    if (entry[0] === corrected.id) entry.splice(1, 2, (corrected.correctIndex + 1) % 3, corrected.key + 1);
  }
  await page.route('**/syllabus.json', (route) => route.fulfill({ json: { specific, common: [] } }));
  await app.open();

  const kept = Object.values(profile.cardStates).filter(({ questionId: id }) => id !== gone.id && id !== corrected.id);
  await expect(app.text(`Vistas ${kept.length + 1} de ${questions.length}`)).toBeVisible();
  await expect(app.id('readiness')).toHaveText(readiness(kept, questions.length));
  await expect(app.id('due')).toHaveText(`${dueCount(kept) + 1} repasos`);

  await app.tab('Progreso');
  await app.tap(app.id('attempt').first());
  await expect(app.id('score')).toHaveText(`${exam.score}/20`);
  await app.tap(app.text(/^\s*Todas\s*$/));
  await expect(app.id('review')).toHaveCount(19);
  await expect(app.text(/ya no entra en este test/)).toHaveCount(1);
  await expect(page.getByText(/La respuesta correcta ha cambiado/)).toHaveCount(1);
});

test.describe('when storage fails', () => {
  async function openWithFaults(app, faults) {
    const setFaults = await faultyStorage(app.page);
    await app.seed(storedValuesOf(aLearner(300, { newPerDay: 35 })));
    await setFaults(faults);
    await app.open();
    return setFaults;
  }

  async function expectNothingLost(app, answers) {
    await expect(warning(app)).toHaveCount(0);
    await app.saved();
    await app.open();
    await expect(app.id('streak')).toHaveText('4');
    const saved = await app.saved();
    expect(logOf(saved)).toHaveLength(answers);
    expect(saved.settings.newPerDay).toBe(35);
  }

  test('one read that rejects at start-up gives a warning, and loses no answer', async ({ app }) => {
    await openWithFaults(app, { read: 'fails once' });
    await expect(warning(app)).toContainText('No se ha podido leer tu progreso');
    await practise(app, [true]);
    await expectNothingLost(app, 301);
  });

  for (const call of ['open', 'read'])
    test(`a hanging ${call} does not keep the learner from practising`, async ({ app, page }) => {
      const setFaults = await openWithFaults(app, { [call]: 'hangs' });
      await expect(warning(app)).toContainText('No se ha podido leer tu progreso');
      await practise(app, [true]);

      await setFaults({});
      await page.clock.fastForward(20_000);
      await expectNothingLost(app, 301);
    });

  test('a hanging write is reported within seconds, and lands once storage answers', async ({ app, page }) => {
    const setFaults = await openWithFaults(app, {});
    await app.startPractice('start-endless');
    await setFaults({ write: 'hangs' });
    await app.choose();
    await page.clock.runFor(3500);
    await expect(warning(app)).toContainText(/No se han podido guardar los últimos cambios\..*no cierres la app/);

    await setFaults({});
    await page.clock.fastForward(20_000);
    await expectNothingLost(app, 301);
  });

  test('a database that will not open is not swapped for an empty localStorage, or for the defaults', async ({
    app,
    page,
  }) => {
    const setFaults = await openWithFaults(app, { open: 'fails' });
    await practise(app, [true, false]);
    await expect(warning(app)).toBeVisible();
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
    const expectNothingClaimed = async () => {
      await expect(app.id('unknown-progress')).toHaveCount(1);
      await expect(app.text(/Sin fecha|Plan y fecha|Desactivado|Vistas \d|Aún no hay datos/)).toHaveCount(0);
    };
    await expectNothingClaimed();
    await app.tap('Ajustes');
    await app.expectScreen('Ajustes');
    await expectNothingClaimed();
    await expect(page.getByRole('switch')).toHaveCount(0);

    await setFaults({});
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expectNothingLost(app, 302);
  });

  test('a write that fails once is tried again without a word', async ({ app }) => {
    const setFaults = await openWithFaults(app, {});
    await app.saved();
    await setFaults({ write: 'fails once' });
    await app.tap(app.id('start-endless'));
    await app.choose();
    expect(logOf(await app.saved())).toHaveLength(301);
    await expect(warning(app)).toHaveCount(0);
  });

  test('writes that keep failing are reported, and land once there is room', async ({ app, page }) => {
    const setFaults = await openWithFaults(app, { write: 'fails' });
    await practise(app, [true, false]);
    await expect(warning(app)).toContainText(/No se han podido guardar.*no queda espacio.*no cierres la app/);
    await expect(app.id('streak')).toHaveText('4');
    expect(logOf(await app.saved())).toHaveLength(300);

    // The app also retries by itself, which would take the button away.
    await page.clock.pauseAt(new Date('2027-01-05T10:30:00+01:00'));
    await app.saved();
    await setFaults({});
    await app.tap('Reintentar');
    await page.clock.resume();
    await expectNothingLost(app, 302);
  });

  test('data from a newer release is left untouched, even by a reset', async ({ app }) => {
    const stored = { ...storedValuesOf(aLearner(100)), schemaVersion: 99 };
    await app.seed(stored);
    await app.open();
    await expect(warning(app)).toContainText('versión más nueva');
    await practise(app, [true]);
    await app.tap('Ajustes');
    await app.tap(/^Borrar el progreso/);
    await app.tap(/^Borrar$/);
    await expect(app.id('data-status')).toContainText('No se ha cambiado nada');
    expect(await app.saved()).toEqual(stored);
  });
});

test.describe('in two tabs', () => {
  async function anotherTab(app, route) {
    const other = new App(await app.page.context().newPage(), app.url);
    await other.open(route);
    return other;
  }

  test('answers given at once are all kept, and both tabs count them', async ({ app }) => {
    // Enough for the log to be archived on the way.
    await app.openStudied({ answers: 390 }, '/practice/endless');
    const tabs = [app, await anotherTab(app, '/practice/endless')];
    const answerAndReturn = async (tab) => {
      await tab.answerQuickly(rightThenWrong(7, 3));
      await tab.page.evaluate(() => (location.hash = '/tabs/home'));
    };
    await Promise.all(tabs.map(answerAndReturn));

    const saved = await app.saved();
    expect(new Set(ids(logOf(saved))).size).toBe(410);
    expect(logOf(saved)).toHaveLength(410);
    const seen = new Set(logOf(saved).map(({ questionId }) => questionId)).size;
    for (const tab of tabs) await expect(tab.text(`Vistas ${seen} de`)).toBeVisible();
    expect(await homeFigures(tabs[0])).toEqual(await homeFigures(tabs[1]));
  });

  test('one exam is shared, and graded once', async ({ app }) => {
    await app.openOnboarded();
    await app.tap(app.id('start-exam'));
    await app.choose();
    await app.saved();

    const other = await anotherTab(app);
    await expect(other.id('position')).toHaveText('Pregunta 2 de 20');
    await other.choose();
    await app.page.bringToFront();
    await app.next();
    await expect(app.id('option').and(app.page.locator('[aria-pressed=true]'))).toHaveCount(1);

    await app.submitExam();
    for (const tab of [app, other]) await expect(tab.id('score')).toHaveText('2/20');
    const saved = await app.saved();
    expect(saved.examAttempts).toMatchObject([{ state: 'submitted', score: 2 }]);
    expect(logOf(saved)).toHaveLength(20);
  });

  test("a reset in one ends the other's exam, and the old progress does not come back", async ({ app }) => {
    await app.openStudied({ answers: 100 });
    const other = await anotherTab(app, '/settings');
    await app.page.bringToFront();
    await app.tap(app.id('start-exam'));
    await app.choose();
    await other.page.bringToFront();
    await resetProgress(other);

    await app.page.bringToFront();
    await expect(app.id('streak')).toHaveText('0');
    await practise(app, [true]);
    const saved = await app.saved();
    expect(logOf(saved)).toHaveLength(1);
    expect(saved.examAttempts ?? []).toEqual([]);
  });
});

test('the browser is asked to keep the data', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await app.open();
  await app.onboard();
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

phoneTest(
  'a phone whose database fails shows its copy, and reloads with nothing lost',
  async ({ app, page, phone }) => {
    const setFaults = await faultyStorage(page);
    await app.openStudied({ answers: 300, settings: { examDate: '2027-01-26', textSize: 150 } });
    await app.saved();
    await phone.pause();
    await expect.poll(() => [...phone.files.texts.keys()].join()).toContain('head-');
    await setFaults({ read: 'fails' });
    await app.open();
    await expect(warning(app)).toContainText(/ves su última copia.*lo que hagas se apunta aparte/);
    await expect(app.id('countdown')).toHaveText('Faltan 21 días');
    await expect(page.locator('html')).toHaveCSS('font-size', '24px');
    await practise(app, [true, false]);

    await setFaults({ read: 'fails until reload' });
    const reloaded = page.waitForEvent('load');
    await app.tap('Reintentar');
    await reloaded;
    await expect(app.id('streak')).toHaveText('4');
    expect(logOf(await app.saved())).toHaveLength(302);
    await expect.poll(() => [...phone.files.texts.keys()].filter((path) => path.includes('waiting'))).toEqual([]);
  },
);

phoneTest.describe("when the phone evicts the WebView's database", () => {
  const inFiles = (phone) => [...phone.files.texts.values()].join();

  async function evict(app) {
    await app.kill();
    await app.page.evaluate(
      () => new Promise((resolve) => (indexedDB.deleteDatabase('_ionicstorage').onsuccess = resolve)),
    );
  }

  phoneTest('the private copy brings back everything up to when the app was left', async ({ app, phone }) => {
    await app.openStudied({ answers: 1000, settings: { examDate: '2027-01-26' } });
    await practise(app, [true, false]);
    const [figures, log] = [await homeFigures(app), logOf(await app.saved())];
    await phone.pause();
    await expect.poll(() => inFiles(phone).includes(log.at(-1).id)).toBe(true);

    await evict(app);
    await app.open();
    expect(await homeFigures(app)).toEqual(figures);
    expect(logOf(await app.saved())).toEqual(log);
    // Nothing that the system would back up to the cloud, or that another app could read.
    expect([...phone.files.texts.keys()].filter((path) => !path.startsWith('LIBRARY_NO_CLOUD/'))).toEqual([]);
  });

  phoneTest('progress that was reset stays gone, from every file', async ({ app, page, phone }) => {
    await app.openStudied({ answers: 1000, settings: { examDate: '2027-01-26' } });
    await app.saved();
    await page.clock.fastForward(60_000);
    await expect.poll(() => inFiles(phone).includes('questionId')).toBe(true);
    await app.tap('Ajustes');
    await app.tap(/^Exportar una copia/);
    await expect(app.id('data-status')).toHaveText('Copia exportada.');

    await resetProgress(app);
    expect(inFiles(phone)).not.toContain('questionId');
    await evict(app);
    await app.open();
    await expect(app.id('countdown')).toHaveText('Faltan 21 días');
    await expect(app.text('Vistas 0 de')).toBeVisible();
  });
});
