import { readFileSync } from 'node:fs';
import { rightThenWrong } from './support/app';
import { WWW } from './support/content';
import { expect, test } from './support/test';

test.describe('with only what index.html loads', () => {
  test.use({ expectedErrors: /net::ERR_FAILED|dynamically imported module|NG0750/ });

  test('Home and the welcome screen show', async ({ app, page }) => {
    const links = readFileSync(`${WWW}/index.html`, 'utf8').matchAll(/(?:src|href)="([^"]+\.(?:js|css))"/g);
    const files = [...new Set([...links].map(([, file]) => file))];

    const isLazy = ({ pathname }) => /\.(js|css)$/.test(pathname) && !files.includes(pathname.slice(1));
    await page.route(isLazy, (route) => route.abort());
    await app.open();
    await expect(app.control('Empezar')).toBeVisible();
    await app.openStudied({ answers: 300, settings: { examDate: '2027-01-26' } });
    await expect(app.id('countdown')).toHaveText('Faltan 21 días');
    await expect(app.id('streak')).toHaveText('3');
    await expect(app.id('start-plan')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(3);
  });
});

test('an unknown route, attempt or topic leads somewhere sensible', async ({ app }) => {
  await app.openOnboarded();
  for (const [route, title] of [
    ['/nowhere/at/all', 'Teórica Moto'],
    ['/tabs/nowhere', 'Teórica Moto'],
    ['/result/nothing', 'Teórica Moto'],
    ['/exam', 'Teórica Moto'],
    ['/practice', 'Teórica Moto'],
    ['/practice/summary', 'Teórica Moto'],
    ['/topic/nothing', 'Teoría'],
    ['/practice/topic;topic=nothing', 'Práctica del tema'],
  ]) {
    await test.step(route, async () => {
      await app.open(route);
      await app.expectScreen(title);
    });
  }
  await expect(app.text('No hay preguntas')).toBeVisible();
  await app.tap('Terminar');
  await app.expectScreen('Teórica Moto');
});

test('the result of a running exam cannot be opened, nor its answers practised', async ({ app, page }) => {
  await app.openOnboarded();
  await app.startExam();
  const [{ id, questionIds }] = (await app.saved()).examAttempts;
  await page.goto(`${app.url}#/result/${id}`);
  await expect(app.control('Volver al simulacro')).toBeVisible();
  await page.goto(`${app.url}#/practice/chosen;ids=${questionIds.join()}`);
  await expect(app.text('Primero, el simulacro')).toBeVisible();
});

test.describe("the browser's back and forward", () => {
  test.beforeEach(({ app }) => app.openOnboarded());

  test('retrace tabs and screens', async ({ app, page }) => {
    await app.tab('Teoría');
    await app.tap(app.id('topic').first());
    await app.expectScreen('Tema 1');
    for (const [move, title] of [
      ['goBack', 'Teoría'],
      ['goBack', 'Teórica Moto'],
      ['goForward', 'Teoría'],
      ['goForward', 'Tema 1'],
    ]) {
      await page[move]();
      await app.expectScreen(title);
    }
  });

  test('keep the answers of a practice, and never reopen a graded exam', async ({ app, page }) => {
    await app.startPractice('start-smart');
    await app.answerQuickly(rightThenWrong(2));
    await page.goBack();
    await expect(app.id('new')).toHaveText('18 nuevas');

    await app.startExam();
    await app.answerQuickly(rightThenWrong(1));
    await page.goBack();
    await app.expectScreen('Teórica Moto');
    await page.goForward();
    await expect(app.id('position')).toHaveText('Pregunta 2 de 20');
    await app.submitExam();
    await page.goBack();
    await app.expectScreen('Teórica Moto');
    await page.goForward();
    await expect(app.id('score')).toHaveText('1/20');
    expect((await app.saved()).examAttempts).toHaveLength(1);
  });

  test('leave no alert or sheet behind', async ({ app, page }) => {
    const overlay = page.locator('ion-alert, dialog[open]');
    await app.startExam();
    await app.tap('Corregir');
    await expect(overlay).toBeVisible();
    await page.goBack();
    await app.expectScreen('Teórica Moto');
    await expect(overlay).toHaveCount(0);

    await app.tap('Ajustes');
    await app.tap(/^Acerca de/);
    await app.expectScreen('Acerca de');
    await page.goBack();
    await app.tap(/^Fecha del examen/);
    await expect(overlay).toBeVisible();
    await page.goForward();
    await app.expectScreen('Acerca de');
    await expect(overlay).toHaveCount(0);
  });
});
