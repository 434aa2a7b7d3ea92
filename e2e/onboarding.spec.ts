import { rightThenWrong } from './support/app';
import { bank } from './support/content';
import { expect, test } from './support/test';

test('acceptance check 1: a fresh install starts at zero, and About counts the bank', async ({ app }) => {
  await app.open();
  await app.onboard();
  await expect(app.id('readiness')).toHaveText('0%');
  await expect(app.id('streak')).toHaveText('0');
  await expect(app.id('countdown')).toHaveText('Sin fecha');
  await expect(app.id('for-today')).toHaveText('20');
  await expect(app.id('due')).toHaveText('0 repasos');
  await expect(app.id('new')).toHaveText('20 nuevas');
  await expect(app.text(`Vistas 0 de ${bank.questions.length}`)).toBeVisible();

  await app.tap('Ajustes');
  await app.tap(/^Acerca de/);
  await expect(app.id('question-count')).toHaveText(`${bank.questions.length} preguntas`);
});

test('a learner goes from onboarding to Stats, reloads, and finds everything there', async ({ app, page }) => {
  await app.open();
  await app.onboard({ examDate: '2027-01-26' });
  await app.startPractice('start-smart');
  await app.answer(rightThenWrong(2, 1));
  await app.finishPractice();

  await app.startExam();
  await app.answerQuickly(rightThenWrong(19, 1));
  await app.submitExam();
  await app.expectScreen('Resultado');
  await app.tap('Inicio');
  await app.tab('Progreso');
  await expect(app.id('attempt')).toHaveText([/^\s*Apto.*19\/20/]);

  expect((await app.saved()).answers).toHaveLength(23);
  await page.reload();
  await expect(app.id('attempt')).toHaveText([/^\s*Apto.*19\/20/]);
  await expect(app.id('stats-streak')).toHaveText('1');
  await app.tab('Inicio');
  await expect(app.id('countdown')).toHaveText('Faltan 21 días');
  await expect(app.id('streak')).toHaveText('1');
});

test('onboarding works out the tests from the licence held', async ({ app, page }) => {
  await app.open();
  await app.tap('Empezar');
  for (const [held, heading] of [
    ['Ninguno', 'Te tocan dos test'],
    ['El AM, de ciclomotor', 'Te tocan dos test'],
    ['El B, de coche', 'Te toca un solo test'],
    [/aprobé el test común/, 'Te toca un solo test'],
    ['El A1, de moto', 'No tienes examen teórico'],
  ]) {
    await page.getByRole('radio', { name: held, exact: true }).check();
    await app.tap('Continuar');
    await expect(app.id('tests-required')).toContainText(heading);
    await app.tap('Volver');
  }
  await page.getByRole('radio', { name: 'Permiso A1' }).check();
  await expect(page.getByRole('radio', { name: 'Ninguno', exact: true })).toBeChecked();
});

test('onboarding says what the minutes will achieve, and keeps the choices when stepping back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Empezar');
  await page.getByRole('radio', { name: 'Permiso A1' }).check();
  await page.getByRole('radio', { name: 'El B, de coche' }).check();
  await app.tap('Continuar');
  await app.tap(/^Fecha del examen/);
  await app.tap('Guardar');
  await expect(app.text('Elige un día en el calendario.')).toBeVisible();
  await app.tap(page.locator('.datetime-ready [data-day="20"][data-month="1"]'));
  await expect(app.text('Elige un día en el calendario.')).toHaveCount(0);
  await app.tap('Cerrar');
  await app.pickExamDate('2027-02-10');
  await expect(app.id('fit')).toHaveText('Llegas a tiempo');
  await page.getByRole('textbox', { name: 'Minutos al día' }).fill('5');
  await expect(app.id('fit')).toHaveText('No da tiempo a todo');
  await app.tap('Continuar');
  await expect(app.control(/^Hora del recordatorio/)).toContainText('19:00');

  await app.tap('Volver');
  await expect(app.control(/^Fecha del examen/)).toContainText('10 de febrero de 2027');
  await app.tap('Continuar');
  await app.tap('Ahora no');
  await expect(app.text('Examen del A1')).toBeVisible();
  expect((await app.saved()).settings).toMatchObject({
    licenceClass: 'A1',
    examDate: '2027-02-10',
    commonTest: false,
    minutesPerDay: 5,
    remindersOn: false,
    onboardingDone: true,
  });
});

test('onboarding cannot be skipped by a link, and never shows again once done', async ({ app, page }) => {
  await app.open('/tabs/stats');
  await app.onboard();
  await app.saved();
  await page.goBack();
  await expect(page).not.toHaveURL(/welcome/);
  await app.open('/welcome');
  await expect(app.id('readiness')).toBeVisible();
});

for (const { timezoneId, now, countdown, offersTheFifth } of [
  { timezoneId: 'Europe/Madrid', now: '2027-01-06T00:30+01:00', countdown: 'Faltan 20 días', offersTheFifth: false },
  { timezoneId: 'America/Bogota', now: '2027-01-05T21:00-05:00', countdown: 'Faltan 21 días', offersTheFifth: true },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, now });

    test('the pickers store the local day and time that were picked', async ({ app, page }) => {
      await app.open();
      await app.tap('Empezar');
      await app.tap('Continuar');
      await app.tap(/^Fecha del test específico/);
      const day = (date) => page.locator(`.datetime-ready [data-day="${date}"][data-month="1"]`);
      await expect(day(4)).toBeDisabled();
      await expect(day(5)).toBeEnabled({ enabled: offersTheFifth });
      await app.tap(day(26));
      await app.tap('Guardar');
      await app.tap('Continuar');
      await app.tap(/^Hora del recordatorio/);
      await expect(page.locator('ion-picker-column-option.option-active')).toHaveText(['19', '00']);
      await app.tap('Guardar');
      await app.tap('Ahora no');
      await expect(app.id('countdown')).toHaveText(countdown);

      await app.saved();
      await page.reload();
      await expect(app.id('countdown')).toHaveText(countdown);
      expect((await app.saved()).settings).toMatchObject({ examDate: '2027-01-26', reminderTime: '19:00' });
    });
  });
}

test('finishing in one tab ends the onboarding left open in another', async ({ app, context }) => {
  await app.open();
  const other = await context.newPage();
  await other.goto(app.url);
  await expect(other.getByRole('button', { name: 'Empezar' })).toBeVisible();
  await app.page.bringToFront();
  await app.onboard({ examDate: '2027-01-26' });
  await other.bringToFront();
  await expect(other.getByTestId('countdown')).toHaveText('Faltan 21 días');
});
