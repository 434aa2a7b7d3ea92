import { bank } from './support/content';
import { logOf } from './support/database';
import { expect, test } from './support/phone';

const HOME = 'Teórica Moto';

test.describe("Android's back button", () => {
  test('steps back through onboarding, closing its sheet first, and then leaves', async ({ app, page, phone }) => {
    await app.open();
    await app.tap('Empezar');
    await app.tap('Continuar');
    await app.tap('Continuar');
    await app.tap(/^Hora del recordatorio/);
    await expect(page.locator('app-datetime-picker')).toBeVisible();

    await phone.pressBack();
    await expect(page.locator('app-datetime-picker')).toHaveCount(0);
    await app.expectScreen('Un aviso al día');
    await phone.pressBack();
    await app.expectScreen('Tu examen');
    await phone.pressBack();
    await app.expectScreen('Tu permiso');
    await phone.pressBack();
    await app.expectScreen(HOME);
    await expect(app.control('Empezar')).toBeVisible();
    expect(phone.timesLeft).toBe(0);
    await phone.pressBack();
    await expect.poll(() => phone.timesLeft).toBe(1);
  });

  test('leaves the app from Home, and never returns to onboarding', async ({ app, phone }) => {
    await app.open();
    await app.onboard();
    await app.expectScreen(HOME);
    await phone.pressBack();
    await expect.poll(() => phone.timesLeft).toBe(1);
    await expect(app.id('readiness')).toBeVisible();
  });

  test('goes from a lesson to its list, and from any tab to Home', async ({ app, phone }) => {
    await app.openOnboarded();
    await app.tab('Progreso');
    await app.tab('Teoría');
    await app.tap(app.id('topic').first());
    await app.expectScreen('Tema 1');

    await phone.pressBack();
    await app.expectScreen('Teoría');
    await phone.pressBack();
    await app.expectScreen(HOME);
    await app.tab('Progreso');
    await app.expectScreen('Progreso');
    await phone.pressBack();
    await app.expectScreen(HOME);
    expect(phone.timesLeft).toBe(0);
    await phone.pressBack();
    await expect.poll(() => phone.timesLeft).toBe(1);
  });

  test('closes an alert as a "no", and unwinds Settings one screen at a time', async ({ app, page, phone }) => {
    await app.openOnboarded({ bestStreak: 4 });
    await app.tap('Ajustes');
    await app.tap(/^Borrar el progreso/);
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await phone.pressBack();
    await expect(page.locator('ion-alert')).toHaveCount(0);
    await app.expectScreen('Ajustes');
    expect((await app.saved()).settings.bestStreak).toBe(4);

    await app.tap(/^Acerca de/);
    await app.expectScreen('Acerca de');
    await phone.pressBack();
    await app.expectScreen('Ajustes');
    await phone.pressBack();
    await app.expectScreen(HOME);
    expect(phone.timesLeft).toBe(0);
  });

  test('ends a practice with its summary, or without one if nothing was answered', async ({ app, phone }) => {
    await app.openOnboarded();
    await app.tap(app.id('start-smart'));
    await app.expectScreen('Práctica inteligente');
    await phone.pressBack();
    await app.expectScreen(HOME);

    await app.tap(app.id('start-endless'));
    await app.answer([true, false]);
    await phone.pressBack();
    await app.expectScreen('Resumen');
    await expect(app.id('answered')).toHaveText('2');
    await phone.pressBack();
    await app.expectScreen(HOME);
    expect(logOf(await app.saved())).toHaveLength(2);
  });

  test('closes an enlarged picture and leaves the question', async ({ app, page, phone }) => {
    const pictured = bank.questions.filter(({ imageAsset }) => imageAsset);
    await page.route('**/questions.json', (route) => route.fulfill({ json: pictured }));
    await app.openOnboarded({}, '/practice/endless');
    await app.tap(/Ampliar la imagen$/);
    await expect(page.getByRole('dialog')).toBeVisible();
    await phone.pressBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await app.choose();
    await app.expectScreen('Modo sin fin');
  });

  test('asks before leaving an exam, which goes on either way', async ({ app, page, phone }) => {
    await app.openOnboarded();
    await app.tap(app.id('start-exam'));
    await app.answer([true]);
    await app.tap('Todas las preguntas');
    await expect(page.locator('app-exam-grid')).toBeVisible();
    await phone.pressBack();
    await expect(page.locator('app-exam-grid')).toHaveCount(0);

    await phone.pressBack();
    await expect(page.getByRole('alertdialog')).toContainText('¿Salir del simulacro?');
    await phone.pressBack();
    await expect(page.locator('ion-alert')).toHaveCount(0);
    await app.expectScreen('Simulacro');

    await phone.pressBack();
    await app.tap(/^Salir$/);
    await app.tap('Volver al simulacro');
    await expect(app.id('position')).toHaveText('Pregunta 2 de 20');
    expect((await app.saved()).examAttempts).toMatchObject([{ state: 'running' }]);
  });

  test('goes Home from an exam that the app opened on, and from its result', async ({ app, phone }) => {
    await app.openOnboarded();
    await app.tap(app.id('start-exam'));
    await app.choose();
    await app.saved();
    await app.open();
    await app.expectScreen('Simulacro');
    await phone.pressBack();
    await app.tap(/^Salir$/);
    await app.tap('Volver al simulacro');

    await app.submitExam();
    await app.expectScreen('Resultado');
    await phone.pressBack();
    await app.expectScreen(HOME);
    expect(phone.timesLeft).toBe(0);
  });
});

test('an answer vibrates, and counts on a phone that cannot', async ({ app, phone }) => {
  await app.openOnboarded({}, '/practice/endless');
  await app.answer([true]);
  await expect.poll(() => phone.vibrations).toBe(1);

  phone.hasVibrator = false;
  await app.answer([true]);
  await expect.poll(() => phone.vibrations).toBe(2);
  expect(logOf(await app.saved())).toHaveLength(2);
});

test("the text follows the phone's font scale until the learner picks a size", async ({ app, page, phone }) => {
  const root = page.locator('html');
  phone.fontScale = 3.1;
  await app.openOnboarded({}, '/settings');
  await expect(root).toHaveCSS('font-size', '32px');
  await phone.whileAway(() => (phone.fontScale = 1.3));
  await expect(page.getByRole('radio', { name: '125%' })).toBeChecked();

  await page.getByRole('radio', { name: '100%' }).check();
  await app.saved();
  await app.open('/settings');
  await expect(root).toHaveCSS('font-size', '16px');
  await app.tap('Usar el tamaño del móvil');
  await expect(root).toHaveCSS('font-size', '20px');
});
