import { answerTo } from './support/app';
import { bank } from './support/content';
import { expect, test } from './support/test';

const [YESTERDAY, TODAY] = ['2027-01-04', '2027-01-05'];
const bothOn = (date) => ({ commonTest: true, sharedDate: true, examDate: date, commonExamDate: date });

test('a pass gets the flag, asks for nothing more, and is taken back only after a question', async ({ app, page }) => {
  const answers = [answerTo(bank.questions[0], false, '2027-01-03T10:00')];
  await app.openWith({ answers, settings: { examDate: YESTERDAY, remindersOn: true } });
  await expect(app.id('post-exam')).toContainText('¿Qué tal el examen?');
  await expect(app.id('countdown')).toHaveCount(0);
  await app.tap('He aprobado');
  await app.reopenAt('2027-01-06T10:00');
  await expect(app.id('post-exam')).toContainText('¡Enhorabuena!');
  await expect(page.getByRole('img', { name: 'Bandera a cuadros' })).toBeInViewport();
  await expect(
    app
      .id('for-today')
      .or(app.id('pass-verdict'))
      .or(app.text(/pendiente/)),
  ).toHaveCount(0);
  await app.tap('Cambiar mi respuesta');
  await app.tap('Quitarlo');
  await expect(app.id('post-exam')).toContainText('¿Qué tal el examen?');
  expect((await app.saved()).settings.remindersOn).toBe(true);
});

test('a passed test reads as passed everywhere, and nothing erases it without saying so', async ({ app }) => {
  await app.openOnboarded({ commonTest: true, examDate: YESTERDAY, outcome: 'passed', commonExamDate: '2027-02-01' });
  await expect(app.id('pass-verdict')).toContainText(['Test común']);
  await expect(app.id('exam-standing')).toHaveText('Test específico: aprobado');
  await expect(app.id(/^start-exam/).first()).toHaveAttribute('data-testid', 'start-exam-common');
  await app.tab('Teoría');
  await app.page.getByRole('radio', { name: 'Test específico' }).check();
  await expect(app.id('exam-standing')).toHaveText('Test específico: aprobado');
  await app.tab('Inicio');

  await app.tap('Ajustes');
  await app.tap(/^Borrar el progreso/);
  await expect(app.page.getByRole('alertdialog')).toContainText(/etapas.*lecciones.*señales.*aprobado/);
  await app.tap('Cancelar');
  const field = /^Fecha del test específico/;
  await app.pickExamDate('2027-01-20', field);
  await app.tap('Cancelar');
  await expect(app.control(field)).toContainText('Aprobado');
  await app.pickExamDate('2027-01-20', field);
  await app.tap('Quitarlo');
  await expect(app.control(field)).toContainText('20 de enero');
});

for (const [when, date] of [
  ['on the day', TODAY],
  ['the day after', YESTERDAY],
]) {
  test(`${when}, a report leaves no answer of the other test for a second tap to find`, async ({ app, page }) => {
    await app.openOnboarded(bothOn(date));
    await expect(app.control('He aprobado')).toHaveCount(2);
    await app.tap(app.control('He aprobado').first());
    await expect(page.getByRole('img', { name: 'Bandera a cuadros' })).toBeInViewport();
    await expect(app.control(/^He (aprobado|suspendido)/)).toHaveCount(0);
    await app.tap(/el test común\?$/);
    await app.tap('He aprobado');
    await expect(app.text('Los dos test, aprobados.')).toBeVisible();
  });
}

test("after a fail, which is remembered, the exam's own day cannot be picked", async ({ app, page }) => {
  await app.openOnboarded({ examDate: TODAY });
  await app.tap('He suspendido');
  await app.reopenAt('2027-01-05T12:00');
  await app.tap('Nueva fecha');
  await expect(page.locator('.datetime-ready [data-day="5"][data-month="1"]')).toBeDisabled();
  await app.tap('Cerrar');
  await app.tap('Aún no tengo fecha');
  await expect(app.id('countdown')).toHaveText('Sin fecha');
});

test('Home can be told that the exams were put off, and of a pass with no date', async ({ app }) => {
  await app.openOnboarded(bothOn(YESTERDAY));
  await app.pickExamDate('2027-01-20', app.control('Se ha aplazado').first());
  await expect(app.id('countdown')).toHaveText('Faltan 15 días');
  await expect(app.id('post-exam')).toHaveCount(0);

  await app.openOnboarded();
  await app.tap('¿Ya has aprobado el examen?');
  await app.tap('He aprobado');
  await expect(app.text('¡Enhorabuena!')).toBeInViewport();
});

test('an A1 holder hears of no date, countdown or verdict until they set a date', async ({ app, page }) => {
  await app.open();
  await app.tap('Empezar');
  await page.getByRole('radio', { name: 'El A1, de moto' }).check();
  await app.tap('Continuar');
  await expect(app.id('tests-required')).toContainText('No tienes examen teórico');
  await expect(app.text(/fecha/i)).toHaveCount(0);
  await app.tap('Continuar');
  await app.tap('Ahora no');
  await expect(app.id('finishing-day')).toBeVisible();
  await expect(app.id(/^(countdown|pass-verdict|post-exam)$/).or(app.text(/fecha/i))).toHaveCount(0);
  await app.tap('Ajustes');
  await app.pickExamDate('2027-01-20');
  await app.tap('Volver');
  await expect(app.id('countdown')).toHaveText('Faltan 15 días');
  await expect(app.id('pass-verdict')).toBeVisible();
});

test('"Cómo es el examen" is offered on the eve, listed in Teoría and found by search', async ({ app }) => {
  await app.openOnboarded({ examDate: '2027-01-06' });
  await app.tap(app.id('exam-guide'));
  await expect(app.text('Qué llevar al examen')).toBeVisible();
  await app.tap('Volver');
  await app.tab('Teoría');
  await expect(app.control(/^\s*Cómo es el examen\s*$/)).toBeVisible();
  await app.tap('Buscar');
  await app.page.getByRole('searchbox').fill('qué llevar al examen');
  await app.tap(app.id('search-result').filter({ hasText: 'Qué llevar al examen' }));
  await app.expectScreen('Cómo es el examen');
  await app.tap('Leer la página entera');
  await expect(app.text('Si suspendes el examen')).toBeVisible();
});
