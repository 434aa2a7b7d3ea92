import { open, readFile } from 'node:fs/promises';
import { MAX_BACKUP_MB, writeBackup } from '../src/app/models/profile/backup';
import { storedValuesOf } from '../src/testing/history';
import { logOf } from './support/database';
import { aLearner, homeFigures, resetProgress } from './support/learner';
import { test as phoneTest } from './support/phone';
import { faultyStorage } from './support/storage-faults';
import { expect, test } from './support/test';

const FILE_NAME = 'teorica-moto-2027-01-05.json';
const status = (app) => app.id('data-status');
const aFile = (text, name = 'copia.json') => ({ name, mimeType: 'application/json', buffer: Buffer.from(text) });

function backupOf({ settings, cardStates, answers, examAttempts }) {
  return writeBackup({ settings, cardStates, answers, examAttempts }, new Date('2027-01-04T21:30:00+01:00'));
}

async function pick(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(/^Restaurar una copia/);
  await (await chooser).setFiles(file);
}

async function restore(app, file) {
  await pick(app, file);
  await app.tap(/^Restaurar$/);
  await expect(status(app)).toHaveText('Copia restaurada.');
}

async function expectRefusal(app, file, cause) {
  await pick(app, file);
  await expect(status(app)).toContainText(cause);
  await expect(status(app)).toContainText('No se ha cambiado nada');
}

test('bad files are refused and change nothing, and the download restores the same figures', async ({ app, page }) => {
  const profile = await app.openStudied({ answers: 700, settings: { examDate: '2027-01-26' } });
  const [figures, before] = [await homeFigures(app), await app.saved()];
  await app.tap('Ajustes');
  const downloading = page.waitForEvent('download');
  await app.tap(/^Exportar una copia/);
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(FILE_NAME);
  const text = await readFile(await download.path(), 'utf8');

  await expectRefusal(app, aFile(''), 'vacío');
  await expectRefusal(app, aFile(text.slice(0, text.length / 2)), 'incompleta');
  await expectRefusal(app, aFile('{}'), 'no es una copia');
  await expectRefusal(app, aFile(JSON.stringify({ ...JSON.parse(text), format: 99 })), 'versión más nueva');
  expect(await app.saved()).toEqual(before);

  await resetProgress(app);
  await restore(app, aFile(text));
  await app.tap('Volver');
  expect(await homeFigures(app)).toEqual(figures);
  await app.open();
  expect(await homeFigures(app)).toEqual(figures);
  const after = await app.saved();
  expect(logOf(after)).toEqual(profile.answers);
  expect([after.settings, after.examAttempts]).toEqual([before.settings, before.examAttempts]);
});

test('a file is described first, and replaces the progress only if the learner agrees', async ({ app, page }) => {
  await app.openStudied({ answers: 700 });
  const before = await app.saved();
  const other = aLearner(200, { licenceClass: 'A1' });
  // As an editor on Windows would save it.
  const file = aFile('\uFEFF' + JSON.stringify(JSON.parse(backupOf(other)), null, 4).replaceAll('\n', '\r\n'));
  await app.tap('Ajustes');
  await pick(app, file);
  await expect(page.getByRole('alertdialog')).toContainText(
    /4 (de )?ene.*200 respuestas y 2 simulacros.*700 respuestas/,
  );
  await app.tap('Cancelar');
  await expect(status(app).getByText(/./)).toHaveCount(0);
  expect(await app.saved()).toEqual(before);

  await page.locator('#new-per-day').fill('999');
  await restore(app, file);
  await expect(page.locator('#new-per-day')).toHaveValue('20');
  await expect(page.getByRole('radio', { name: 'A1' })).toBeChecked();
  const after = await app.saved();
  expect(logOf(after)).toEqual(other.answers);
  expect(Object.keys(after).filter((key) => key.startsWith('answers.'))).toEqual([]);
});

test('markup in a file stays text', async ({ app, page }) => {
  const markup = '<img class="from-file" src="icons/icon.svg">';
  const profile = aLearner(100);
  const [exam] = profile.examAttempts;
  const text = backupOf(profile)
    .replaceAll(`"${exam.id}"`, JSON.stringify(markup))
    .replaceAll(`"${exam.questionIds[0]}"`, JSON.stringify(markup));
  await app.openOnboarded();
  await app.tap('Ajustes');
  await pick(app, aFile(text, `${markup}.json`));
  await expect(page.getByRole('alertdialog')).toContainText('100 respuestas');
  await expect(page.locator('.from-file')).toHaveCount(0);

  await app.tap(/^Restaurar$/);
  await expect(status(app)).toHaveText('Copia restaurada.');
  await app.tap('Volver');
  await app.tab('Progreso');
  await app.tap(app.id('attempt'));
  await expect(app.id('score')).toHaveText(`${exam.score}/20`);
  await expect(page.locator('.from-file')).toHaveCount(0);
});

test('a file past the size limit is refused, and the limit stated', async ({ app }, testInfo) => {
  const path = testInfo.outputPath('large.json');
  const file = await open(path, 'w');
  await file.truncate(MAX_BACKUP_MB * 1_000_000 + 1);
  await file.close();
  await app.openOnboarded({}, '/settings');
  await expectRefusal(app, path, new RegExp(`demasiado grande.*${MAX_BACKUP_MB} MB`));
});

test('a restore that cannot be saved changes nothing', async ({ app, page }) => {
  const setFaults = await faultyStorage(page);
  await app.openStudied({ answers: 700 });
  const [figures, before] = [await homeFigures(app), await app.saved()];
  await setFaults({ write: 'fails' });
  await app.tap('Ajustes');
  await pick(app, aFile(backupOf(aLearner(200))));
  await app.tap(/^Restaurar$/);
  await expect(status(app)).toContainText(/no queda espacio.*No se ha cambiado nada/);

  await setFaults({});
  await app.tap('Volver');
  expect(await homeFigures(app)).toEqual(figures);
  await app.open();
  expect(await app.saved()).toEqual(before);
});

test('while reads fail, the present count is called unknown, and an export does not blame space', async ({
  app,
  page,
}) => {
  const setFaults = await faultyStorage(page);
  await app.seed(storedValuesOf(aLearner(600)));
  await setFaults({ read: 'fails' });
  await app.open('/settings');
  await app.tap(/^Exportar una copia/);
  await expect(status(app)).toContainText('no se puede leer tu progreso');
  await pick(app, aFile(backupOf(aLearner(200))));
  await expect(page.getByRole('alertdialog')).toContainText('no se sabe cuántas respuestas tiene');
});

test('changes that only a reload would let be saved are exported first, and added afterwards', async ({
  app,
  page,
}) => {
  const setFaults = await faultyStorage(page);
  await app.openStudied({ answers: 700 }, '/practice/endless');
  await app.saved();
  await setFaults({ open: 'fails until reload', read: 'fails until reload' });
  await app.answer([true, false]);
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await app.tap('Reintentar');
  const downloading = page.waitForEvent('download');
  await app.tap(/^Exportar$/);
  const text = await readFile(await (await downloading).path(), 'utf8');
  const reloaded = page.waitForEvent('load');
  await app.tap('Volver a cargar');
  await reloaded;

  await app.open('/settings');
  await pick(app, aFile(text));
  await expect(page.getByRole('alertdialog')).toContainText('2 respuestas');
  await app.tap('Sumar');
  await expect(status(app)).toHaveText('Cambios sumados.');
  expect(logOf(await app.saved())).toHaveLength(702);
});

for (const name of ['copia.txt', 'DOC-20270105-WA0001'])
  phoneTest(
    `a new phone restores ${name} from the welcome screen, and asks to remind`,
    async ({ app, page, phone }) => {
      const profile = aLearner(200, { remindersOn: true });
      await app.open();
      await expect(page.locator('input[type=file]')).not.toHaveAttribute('accept');
      await pick(app, { ...aFile(backupOf(profile), name), mimeType: 'application/octet-stream' });
      await expect(page.getByRole('alertdialog')).toContainText('200 respuestas');
      await expect(page.getByRole('alertdialog')).not.toContainText('Sustituirá');
      await app.tap(/^Restaurar$/);
      await expect(app.id('streak')).toHaveText('2');
      await expect(app.id('restored')).toContainText('Copia restaurada.');
      await expect.poll(() => phone.notifications.pending.length).toBeGreaterThan(0);
      expect([phone.notifications.timesAsked, logOf(await app.saved())]).toEqual([1, profile.answers]);
    },
  );

phoneTest('Android claims an export only once there is a file, and the file restores', async ({ app, phone }) => {
  const profile = await app.openStudied({ answers: 700 }, '/settings');
  const exportCopy = () => app.tap(/^Exportar una copia/);
  phone.saveAs.error = 'write failed: ENOSPC (No space left on device)';
  await exportCopy();
  await expect(status(app)).toHaveText(/^No se ha podido crear la copia: no queda espacio/);
  phone.saveAs.error = 'Permission denied';
  await exportCopy();
  await expect(status(app)).toHaveText(/^No se ha podido crear la copia: el dispositivo ha dado un error/);
  Object.assign(phone.saveAs, { error: null, isCancelled: true });
  await exportCopy();
  await expect(status(app).getByText(/./)).toHaveCount(0);

  phone.saveAs.isCancelled = false;
  await exportCopy();
  await expect(status(app)).toHaveText('Copia exportada.');
  expect(phone.saveAs.saved.map(({ name }) => name)).toEqual([FILE_NAME]);
  await resetProgress(app);
  await restore(app, aFile(phone.saveAs.saved[0].text));
  expect(logOf(await app.saved())).toEqual(profile.answers);
});

phoneTest.describe('on iOS', () => {
  phoneTest.use({ platform: 'ios' });

  phoneTest('the share sheet gets the file, and closing it is neither success nor error', async ({ app, phone }) => {
    await app.openOnboarded({}, '/settings');
    await app.tap(/^Exportar una copia/);
    await expect(status(app)).toHaveText('Copia exportada.');
    phone.shareSheet.isDismissed = true;
    await app.tap(/^Exportar una copia/);
    await expect(status(app).getByText(/./)).toHaveCount(0);
    expect(phone.shareSheet.received.map(({ name }) => name)).toEqual([FILE_NAME]);
  });
});
