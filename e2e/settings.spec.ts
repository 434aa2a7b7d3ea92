import { expect, test } from './support/test';

const settings = async (app) => (await app.saved()).settings;

test('new questions a day are refused with a message unless a whole number from 5 to 50', async ({ app, page }) => {
  await app.openOnboarded({}, '/settings');
  const field = page.getByRole('textbox', { name: 'Preguntas nuevas al día' });
  await expect(field).toHaveValue('20');
  for (const typed of ['4', '51', '500', '-10', '7.5', '7,5', '1e1', 'diez', ' ']) {
    await field.clear();
    await field.pressSequentially(typed);
    await expect(field, typed).toHaveAccessibleDescription(/número entero entre 5 y 50/);
    await expect(field).toHaveAttribute('aria-invalid', 'true');
    await field.blur();
    expect((await settings(app)).newPerDay, typed).toBe(20);
  }
  for (const valid of [5, 50]) {
    await field.fill(String(valid));
    await expect(field).toHaveAccessibleDescription('');
    expect((await settings(app)).newPerDay).toBe(valid);
  }
  await app.tap(/^Más:/);
  await app.tap(/^Menos:/);
  await expect(field).toHaveValue('45');
  await app.tap('Volver');
  await expect(app.id('new')).toHaveText('45 nuevas');
});

test('the exam date can be set, changed and cleared, but not saved unpicked', async ({ app, page }) => {
  await app.openOnboarded({}, '/settings');
  await app.tap(/^Fecha del examen/);
  await expect(page.locator('.datetime-ready')).toBeVisible();
  await app.tap('Guardar');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Elige un día en el calendario.');
  await app.tap('Cerrar');

  for (const [day, countdown] of [
    ['2027-01-05', 'Hoy'],
    ['2027-03-30', 'Faltan 84 días'],
  ]) {
    await app.pickExamDate(day);
    await app.tap('Volver');
    await expect(app.id('countdown')).toHaveText(countdown);
    await app.tap('Ajustes');
  }
  await app.tap(/^Fecha del examen/);
  await expect(page.locator('.datetime-ready')).toContainText(/marzo de 2027/i);
  await app.tap('Quitar fecha');
  await app.tap('Volver');
  await expect(app.id('countdown')).toHaveText('Sin fecha');
  expect((await settings(app)).examDate).toBeNull();
});

test('the reminder time, the licence and the text size outlast a restart', async ({ app, page }) => {
  await app.openOnboarded({}, '/settings');
  await app.tap(/^Hora del recordatorio/);
  const chosen = page.locator('ion-picker-column-option.option-active');
  await expect(chosen).toHaveText(['19', '00']);
  await page.getByRole('slider', { name: 'Hora' }).press('ArrowUp');
  await expect(chosen).toHaveText(['20', '00']);
  await app.tap('Guardar');
  await page.getByRole('radio', { name: 'Permiso A1' }).check();
  await page.getByRole('radio', { name: '150%' }).check();
  await app.saved();

  await app.open('/settings');
  await expect(app.control(/^Hora del recordatorio/)).toContainText('20:00');
  await expect(page.getByRole('radio', { name: 'Permiso A1' })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('font-size', '24px');
});

test('About says whose the questions are, and shows the licences', async ({ app, page }) => {
  await app.openOnboarded({}, '/about');
  for (const statement of [/no es de la DGT/, /modelos de inteligencia artificial/, /vigente a \d/])
    await expect(app.text(statement)).toBeVisible();
  await app.tap(/^Ver las licencias/);
  await expect(page.frameLocator('iframe').locator('body')).toContainText('MIT');
});
