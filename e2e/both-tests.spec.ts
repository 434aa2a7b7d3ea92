import { createAttempt, grade } from '../src/app/models/exam/exam';
import { allQuestions, bank, commonBank } from './support/content';
import { expect, test } from './support/test';

const requestsOf = (page) => {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return paths;
};

test('a learner with both tests passes one, fails the other, and passes it later', async ({ app }) => {
  await app.open();
  await app.onboard({ held: 'Ninguno', examDate: '2027-01-12' });
  await expect(app.id('countdown')).toHaveText('Faltan 7 días');
  await expect(app.id('pass-verdict')).toContainText(['Test específico', 'Test común']);
  await expect(app.text(`Vistas 0 de ${allQuestions.questions.length}`)).toBeVisible();

  await app.reopenAt('2027-01-12T12:00');
  const cardOf = (name) => app.id('post-exam').filter({ hasText: name });
  await app.tap(cardOf('específico').getByRole('button', { name: 'He aprobado' }));
  await expect(app.id('pass-verdict')).toContainText(['Test común']);
  await app.tap(/el test común\?$/);
  await app.tap('He suspendido');
  await expect(app.id('for-today')).toHaveCount(0);
  await app.pickExamDate('2027-01-29', /^Nueva fecha/);
  await expect(app.id('countdown')).toHaveText('Faltan 17 días');
  await expect(app.text(new RegExp(`Vistas \\d+ de ${commonBank.questions.length}`))).toBeVisible();
  await app.startPractice('start-smart');
  const later = await app.answerQuickly(Array(15).fill(true));
  expect(later.filter(({ id }) => !commonBank.byId.has(id))).toEqual([]);

  await app.reopenAt('2027-01-29T19:00');
  await app.tap('He aprobado');
  await expect(app.text('¡Enhorabuena!')).toBeVisible();
  await expect(app.id('for-today')).toHaveCount(0);
  expect((await app.saved()).settings).toMatchObject({ outcome: 'passed', commonOutcome: 'passed' });
});

test('someone who sits the specific test alone sees and loads nothing of the other, until they ask', async ({
  app,
  page,
}) => {
  const requested = requestsOf(page);
  await app.openStudied({ answers: 200, settings: { examDate: '2027-01-26' } });
  for (const [tab, lastPart] of [
    ['Teoría', app.id('topic').nth(15)],
    ['Progreso', app.id('stats-readiness')],
    ['Inicio', app.id('pass-verdict')],
  ]) {
    await app.tab(tab);
    await expect(lastPart).toBeVisible();
    await expect(app.titles).toHaveCount(1);
    await expect(app.text(/test común|dos test/i)).toHaveCount(0);
  }
  const seen = await app.text(/^Vistas \d+/).textContent();
  await app.tap('Ajustes');
  expect(requested.filter((path) => path.includes('/common/'))).toEqual([]);

  await app.tap(app.id('common-test'));
  await expect(app.control(/^Fecha del test común/)).toContainText('Sin fecha');
  await app.tap(/^Acerca de/);
  await expect(app.id('question-count')).toHaveText(`${bank.questions.length} preguntas`);
  await expect(app.id('question-count-common')).toHaveText(`${commonBank.questions.length} preguntas`);
  await app.tap('Volver');
  await app.tap(app.id('common-test'));
  await app.tap('Volver');
  await expect(app.text(/^Vistas \d+/)).toHaveText(seen);
  await expect(app.id('start-exam-common')).toHaveCount(0);
});

test("Home waits for neither bank's text", async ({ app, page }) => {
  await page.route(/(questions|topics|shared)\.json$/, () => undefined);
  await app.openStudied({ answers: 300, settings: { commonTest: true, examDate: '2027-01-26' } });
  await expect(app.id('for-today')).toBeVisible();
  await expect(app.id('pass-verdict').first()).toContainText('Hoy sacarías');
});

test('a result owns up to annulled questions, and a running mock keeps its answers and its test', async ({ app }) => {
  await app.kill();
  const now = new Date(await app.now());
  const idsWhere = (isWanted) => commonBank.questions.map(({ id }) => id).filter(isWanted);
  const [shared, moved] = [idsWhere((id) => bank.byId.has(id)), idsWhere((id) => !bank.byId.has(id))];
  const { attempt } = grade(
    createAttempt('old', 'specific', [...shared.slice(0, 15), ...moved.slice(0, 5)], now),
    bank,
    now,
  );
  const running = createAttempt('new', 'common', [...shared.slice(0, 2), ...moved.slice(0, 28)], now);
  await app.openWith({ examAttempts: [attempt, running], settings: { commonTest: true } });
  await app.expectScreen('Simulacro');
  await app.page.goto(`${app.url}#/result/old`);
  await expect(app.id('annulled')).toContainText('Esta nota no te sirve de guía. Se anularon 5 preguntas');
  await expect(app.id('review-held-back')).toHaveCount(2);
  await expect(app.id('review')).toHaveCount(13);

  await app.page.goto(`${app.url}#/settings`);
  await expect(app.id('common-test')).toBeDisabled();
  await expect(app.id('common-test')).toContainText('termina antes el simulacro');
});
