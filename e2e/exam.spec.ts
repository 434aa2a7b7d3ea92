import { createAttempt, grade } from '../src/app/models/exam/exam';
import { rightThenWrong } from './support/app';
import { bank } from './support/content';
import { expect, test } from './support/test';

const MINUTE = 60_000;

const attempts = async (app) => (await app.saved()).examAttempts;
const pressed = (app) => app.id('option').and(app.page.locator('[aria-pressed=true]'));

async function minutesLeft(app) {
  const [minutes, seconds] = (await app.id('timer').textContent()).split(':').map(Number);
  return minutes + seconds / 60;
}

/** The clock goes on running during a test, so the timer is held against it and not against a fixed text. */
async function expectTimerToEndAt(app, deadline) {
  const error = async () => Math.abs((await minutesLeft(app)) * MINUTE + (await app.now()) - deadline);
  await expect.poll(error).toBeLessThan(2500);
}

const setHidden = (page, hidden) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

async function leave(app) {
  await app.tap('Salir del simulacro');
  await app.tap(/^Salir$/);
  await app.expectScreen('Teórica Moto');
}

let start;

test.beforeEach(async ({ app }) => {
  await app.openOnboarded();
  await app.startExam();
  start = Date.parse((await attempts(app))[0].startedAt);
});

test('acceptance check 3: the timer runs on in the background', async ({ app, page }) => {
  await page.clock.pauseAt(start + MINUTE - 100);
  await page.clock.runFor(100);
  await expect(app.id('timer')).toHaveText(/^19:0[01]$/);
  await setHidden(page, true);
  // No timer fires in these five minutes, as in an app that the phone has suspended.
  await page.clock.setSystemTime(start + 6 * MINUTE);
  await setHidden(page, false);
  await page.clock.runFor(100);
  await expect(app.id('timer')).toHaveText('14:00');
});

test('acceptance check 4: an exam that ran out while killed opens on its result', async ({ app }) => {
  await app.answerQuickly(rightThenWrong(3));
  await app.reopenAt(start + 21 * MINUTE);
  await expect(app.id('verdict')).toHaveText('No apto');
  await expect(app.id('score')).toHaveText('3/20');
  await expect(app.id('review').filter({ hasText: 'Sin responder' })).toHaveCount(17);
  const { examAttempts, answers, cardStates } = await app.saved();
  expect(examAttempts).toMatchObject([{ state: 'expired', score: 3, passed: false }]);
  expect(answers.filter(({ chosenIndex, correct }) => chosenIndex === null && !correct)).toHaveLength(17);
  expect(Object.keys(cardStates)).toHaveLength(3);
});

test('acceptance check 5: 18 right is "Apto", and in another paper, 17 is "No apto"', async ({ app }) => {
  const questions = await app.answerQuickly(rightThenWrong(18, 2));
  expect(new Set(questions).size).toBe(20);
  await app.submitExam();
  await expect(app.id('verdict')).toHaveText('Apto');
  await expect(app.id('score')).toHaveText('18/20');
  await expect(app.id('margin')).toContainText('Enhorabuena');
  await expect(app.id('test-name')).toHaveCount(0);
  await app.page.getByRole('radio', { name: 'Todas' }).check();
  await expect(app.id('explanation')).toHaveText(questions.map(({ explanation }) => explanation));

  await app.tap('Otro simulacro');
  await app.expectScreen('Simulacro');
  await expect(app.id('position')).toHaveText('Pregunta 1 de 20');
  await app.answerQuickly(rightThenWrong(17, 3));
  await app.submitExam();
  await expect(app.id('verdict')).toHaveText('No apto');
  await expect(app.id('score')).toHaveText('17/20');

  await app.tap('Inicio');
  await app.tab('Progreso');
  await expect(app.id('attempt')).toHaveText([/No apto.*17\/20/, /^\s*Apto.*18\/20/]);
  await app.tap(app.id('attempt').last());
  await expect(app.id('score')).toHaveText('18/20');
  await app.tap(/^Volver$/);
  await app.expectScreen('Progreso');
});

test('choices and time survive two kills, and the exam is graded once', async ({ app, page }) => {
  await app.answerQuickly(rightThenWrong(7));
  await page.clock.fastForward('03:00');
  await app.reopenAt(start + 8 * MINUTE);
  await expectTimerToEndAt(app, start + 20 * MINUTE);
  await app.tap('Todas las preguntas');
  await expect(app.control(/^Pregunta \d+, respuesta/)).toHaveCount(7);

  await app.reopenAt(start + 21 * MINUTE);
  for (let reloads = 0; reloads <= 2; reloads++) {
    if (reloads) await page.reload();
    await expect(app.id('score')).toHaveText('7/20');
    await expect(app.id('time-used')).toHaveText('20:00');
    const { examAttempts, answers } = await app.saved();
    expect(examAttempts).toMatchObject([{ state: 'expired' }]);
    expect(answers).toHaveLength(20);
  }
});

test('an exam graded days later earns no study day', async ({ app }) => {
  await app.choose();
  await app.reopenAt('2027-01-09T10:00');
  await app.tap('Inicio');
  await expect(app.id('streak')).toHaveText('0');
});

test('the grid shows choices and doubts, and a choice can be changed with no feedback', async ({ app }) => {
  await app.choose(false);
  const letter = (await pressed(app).textContent()).trim()[0];
  await expect(app.id('explanation').or(app.text(/Tu respuesta|Respuesta correcta/))).toHaveCount(0);
  await app.tap('Dudosa');
  await app.tap('Todas las preguntas');
  await expect(app.control(/^Pregunta \d+,/)).toHaveCount(20);
  await app.tap('Pregunta 14, sin responder');
  await expect(app.id('position')).toHaveText('Pregunta 14 de 20');
  await expect(pressed(app)).toHaveCount(0);
  await app.tap('Dudosa');
  await app.tap('Dudosa');
  await app.tap('Pregunta anterior');
  await expect(app.id('position')).toHaveText('Pregunta 13 de 20');

  await app.tap('Todas las preguntas');
  await expect(app.control(/dudosa/)).toHaveCount(1);
  await app.tap(`Pregunta 1, respuesta ${letter}, dudosa`);
  await expect(app.id('position')).toHaveText('Pregunta 1 de 20');
  await app.choose(true);
  await expect(pressed(app)).toHaveCount(1);
  await app.submitExam();
  await expect(app.id('score')).toHaveText('1/20');
  await app.tap('Pregunta 1: Acierto');
  await expect(app.id('review').first()).toContainText(/Acierto\s+Dudosa/);
});

test('"Corregir" always asks, warning of blanks, and the exam can go on', async ({ app, page }) => {
  await app.answerQuickly(rightThenWrong(19));
  await app.tap('Corregir');
  await expect(page.getByRole('alertdialog')).toContainText('Tienes 1 pregunta sin responder');
  await app.tap('Seguir');
  await app.choose();
  await page.clock.fastForward('05:00');
  await app.submitExam();
  await expect(app.id('score')).toHaveText('20/20');
  await expect(app.id('time-used')).toHaveText(/^0[56]:\d\d$/);
  await expect(app.control(/^Practicar/)).toHaveCount(0);
});

test('Home leads back into the running exam, and starts no other', async ({ app, page }) => {
  await app.answerQuickly(rightThenWrong(2));
  await leave(app);
  await page.clock.fastForward('02:00');
  await app.tap('Volver al simulacro');
  await expect(app.id('position')).toHaveText('Pregunta 3 de 20');
  await expectTimerToEndAt(app, start + 20 * MINUTE);
  await leave(app);
  await app.startExam();
  await app.tap('Pregunta anterior');
  await expect(pressed(app)).toHaveCount(1);
  expect(await attempts(app)).toHaveLength(1);
});

for (const [what, control] of [
  ['the grid', 'Todas las preguntas'],
  ['the warning about blanks', 'Corregir'],
]) {
  test(`time running out with ${what} open shows the result`, async ({ app, page }) => {
    await app.choose();
    await app.tap(control);
    await expect(page.locator('ion-alert, dialog[open]')).toBeVisible();
    await page.clock.fastForward('20:00');
    await expect(app.text(/Se agotó el tiempo/)).toBeVisible();
    await expect(app.id('score')).toHaveText('1/20');
    await app.tap(/^Volver$/);
    await app.expectScreen('Teórica Moto');
    expect(await attempts(app)).toMatchObject([{ state: 'expired' }]);
  });
}

for (const [what, control] of [
  ['a sheet', /^Fecha del examen/],
  ['an alert', /^Borrar el progreso/],
]) {
  test(`time running out on another screen, with ${what} open, shows a result that can be used`, async ({
    app,
    page,
  }) => {
    await leave(app);
    await app.tap('Ajustes');
    await app.tap(control);
    await expect(page.locator('ion-alert, dialog[open]')).toBeVisible();
    await page.clock.fastForward('20:00');
    await expect(app.id('score')).toHaveText('0/20');
    await expect(page.locator('ion-alert, dialog[open]')).toHaveCount(0);
    await app.tap(/^Volver$/);
    await app.expectScreen('Ajustes');
  });
}

test('setting the clock back with the exam open adds no time', async ({ app, page }) => {
  await page.clock.fastForward('10:00');
  await expect.poll(() => minutesLeft(app)).toBeLessThanOrEqual(10);
  await page.clock.setSystemTime(start + 2 * MINUTE);
  await page.clock.fastForward('01:00');
  await expect.poll(() => minutesLeft(app)).toBeLessThanOrEqual(9);
  expect(await minutesLeft(app)).toBeGreaterThan(7);
  await page.clock.fastForward('09:00');
  await expect(app.id('time-used')).toHaveText('20:00');
});

test('setting the clock back while the app is killed adds no time', async ({ app, page }) => {
  await page.clock.fastForward('10:00');
  await app.choose();
  await app.reopenAt(start - 60 * MINUTE);
  expect(await minutesLeft(app)).toBeLessThanOrEqual(10);
  expect(await minutesLeft(app)).toBeGreaterThan(8);
});

test('a result opens on the mistakes, jumps to any question, and has them practised', async ({ app, page }) => {
  const [, wrong] = await app.answerQuickly([true, false, ...rightThenWrong(17)]);
  const blank = await app.question();
  await app.submitExam();
  await expect(app.id('review')).toHaveText([/2\. Fallo/, /20\. Sin responder/]);
  await expect(app.id('review').first()).toContainText('Tu respuesta: incorrecta');
  await expect(app.id('review').first().locator(`[data-option="${wrong.correctIndex}"]`)).toContainText(
    'Respuesta correcta',
  );

  for (const [cell, heading] of [
    ['Pregunta 20: Sin responder', '20. Sin responder'],
    ['Pregunta 12: Acierto', '12. Acierto'],
  ]) {
    await app.tap(cell);
    await expect
      .poll(async () => (await app.text(heading).boundingBox())?.y)
      .toBeLessThan(page.viewportSize().height / 4);
    await expect(app.text(heading)).toBeInViewport();
  }
  await page.getByRole('radio', { name: 'Solo fallos' }).check();

  await app.tap(app.control('Ver en la teoría').last());
  await app.tap('Volver a la pregunta');
  await expect(app.id('review')).toHaveCount(2);
  await expect(app.id('explanation').last()).toBeInViewport();

  await app.tap('Practicar los 2 fallos');
  await app.expectScreen('Fallos del simulacro');
  expect(new Set(await app.answerQuickly(rightThenWrong(3)))).toEqual(new Set([wrong, blank]));
  await app.tap('Volver al inicio');
  await expect(app.id('start-mistakes')).toContainText('Ninguno pendiente');
  expect(await attempts(app)).toMatchObject([{ score: 18 }]);
});

test('options are shuffled, and hold still through a kill and in the result, as does the place', async ({ app }) => {
  const orderIn = (scope) =>
    scope.getByTestId('option').evaluateAll((all) => all.map(({ dataset }) => dataset.option).join());
  const orders = [];
  for (let turn = 0; turn < 8; turn++) {
    orders.push(await orderIn(app.page));
    await app.answerQuickly([false]);
  }
  expect(new Set(orders).size).toBeGreaterThan(1);
  await app.tap('Todas las preguntas');
  await app.tap(/^Pregunta 3,/);
  await app.reopenAt(start + 2 * MINUTE);
  await expect(app.id('position')).toHaveText('Pregunta 3 de 20');
  expect(await orderIn(app.page)).toBe(orders[2]);
  await app.submitExam();
  await expect(app.id('review')).toHaveCount(20);
  for (const [position, order] of orders.entries()) expect(await orderIn(app.id('review').nth(position))).toBe(order);
});

test('with a mock running, an old result says what it cannot practise, and starts no other', async ({ app }) => {
  const questions = bank.questions.slice(0, 20);
  const paper = (id, asked) =>
    createAttempt(
      id,
      'specific',
      asked.map((question) => question.id),
      new Date(start),
    );
  const old = grade(paper('old', questions), bank, new Date(start)).attempt;
  await app.openWith({ examAttempts: [old, paper('running', questions.slice(0, 3))] });
  await leave(app);
  await app.page.goto(`${app.url}#/result/old`);
  await expect(app.id('held-back')).toContainText('3 preguntas están en el simulacro');
  await expect(app.control('Otro simulacro')).toHaveCount(0);
  await app.tap('Practicar 17 fallos');
  await expect(app.id('position')).toHaveText('1/17');
  await app.tap('Terminar');
  await app.tap('Volver al simulacro');
  await expect(app.id('position')).toHaveText('Pregunta 1 de 3');
});

test('the common mock is named, survives a kill, and passes with 27 but not with 26', async ({ app }) => {
  await app.openOnboarded({ commonTest: true });
  await app.startExam('start-exam-common');
  await expect(app.id('test-name')).toHaveText('Test común');
  const startedAt = Date.parse((await attempts(app))[0].startedAt);
  await app.answerQuickly(rightThenWrong(7));
  await app.reopenAt(startedAt + 22 * MINUTE);
  await expectTimerToEndAt(app, startedAt + 30 * MINUTE);
  await expect(app.id('position')).toHaveText('Pregunta 8 de 30');
  await app.answerQuickly(rightThenWrong(20, 3));
  await app.submitExam();
  await expect(app.id('test-name')).toHaveText('Test común');
  await expect(app.id('verdict')).toHaveText('Apto');
  await expect(app.id('score')).toHaveText('27/30');

  await app.tap('Otro simulacro');
  await app.expectScreen('Simulacro');
  await app.answerQuickly(rightThenWrong(26, 4));
  await app.submitExam();
  await expect(app.id('verdict')).toHaveText('No apto');
  await expect(app.id('score')).toHaveText('26/30');
  await expect(app.id('margin')).toHaveText('Te ha faltado 1 acierto.');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a double tap moves on one question, and hands in one attempt', async ({ app, page }) => {
    await app.answerQuickly(rightThenWrong(18));
    await app.pauseClock();
    await app.doubleTap(app.id('option').first());
    await page.clock.runFor(1000);
    // "Corregir" takes the place of "Siguiente" on the last question.
    await app.doubleTap(app.id('next'));
    await expect(app.id('position')).toHaveText('Pregunta 20 de 20');
    await expect(pressed(app)).toHaveCount(0);

    await page.clock.runFor(600 - 2 * 80);
    await app.id('option').last().tap();
    await page.clock.runFor(1000);
    await expect(pressed(app)).toHaveCount(1);
    await app.doubleTap(app.control('Corregir'));
    await page.clock.resume();
    await expect(page.getByRole('alertdialog')).toContainText('Has respondido a todas');
    await app.tap('Corregir');
    await app.expectScreen('Resultado');
    const { examAttempts, answers } = await app.saved();
    expect(examAttempts).toMatchObject([{ state: 'submitted' }]);
    expect(answers).toHaveLength(20);
  });
});

test('a choice can be cleared, and a mock with none can be discarded', async ({ app }) => {
  await app.openOnboarded();
  await app.startExam();
  const option = app.option((await app.choose()).correctIndex);
  await app.tap(option);
  await expect(option).toHaveAttribute('aria-pressed', 'false');
  await app.tap('Salir del simulacro');
  await app.tap('Descartar');
  await app.expectScreen('Teórica Moto');
  await app.reopenAt('2027-01-05T12:00');
  await app.expectScreen('Teórica Moto');
  expect(await app.saved()).toMatchObject({ examAttempts: [], answers: [] });
  await expect(app.id('storage-warning')).toHaveCount(0);
});
