import { createAttempt } from '../src/app/models/exam/exam';
import { bank, commonBank } from './support/content';
import { disconnect, test as siteTest } from './support/site';
import { expect, test } from './support/test';

const results = (app, kind) => app.id('search-result').and(app.page.locator(`[data-kind=${kind}]`));

async function search(app, text) {
  const status = app.page.getByRole('status').filter({ visible: true });
  await app.id('search').clear();
  await expect(status).toHaveText(/Por ejemplo/);
  await app.id('search').fill(text);
  // Only a whole index gives this status, and the results out of view are drawn once typing pauses.
  await expect(status).toHaveText(/Mejores resultados|No hay nada|lo más parecido/);
  await expect(app.page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** The results that show this question's wording. */
async function searchFor(app, question) {
  await search(app, question.text);
  return results(app, 'question').filter({ hasText: question.text });
}

const all = [...bank.questions, ...commonBank.questions];
const isDistinct = ({ id, text }) => text.length > 70 && !all.some((other) => other.id !== id && other.text === text);

siteTest('offline, each kind of result opens, and Back returns to the results', async ({ app, page, server }) => {
  await app.openOnboarded();
  await disconnect(app, server);
  await app.open('/tabs/theory');
  await app.tap('Buscar');
  await expect(app.id('search')).toBeFocused();
  await search(app, 'GLORIETA');
  await app.tap('Ver más resultados');

  const shows = {
    term: (title) => expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible(),
    sign: (title) => expect(page.getByRole('heading', { name: title })).toBeVisible(),
    section: (title) => expect(page.getByRole('article').getByRole('heading', { level: 2 })).toHaveText([title]),
    question: (title) => expect(app.id('question-text')).toHaveText(title),
  };
  for (const [kind, expectShown] of Object.entries(shows)) {
    const result = results(app, kind).first();
    const title = await result.locator('.line').first().textContent();
    await app.tap(result);
    await expectShown(title);
    await (kind === 'sign' ? page.goBack() : app.tap(/^Volver$/));
    await app.expectScreen('Buscar');
    await expect(app.id('search')).toHaveValue('GLORIETA');
    await expect(result).toBeInViewport();
  }

  for (const [typed, first] of [
    ['r104', 'R-104'],
    ['rotnda', 'Glorieta'],
  ]) {
    await search(app, typed);
    await expect(app.id('search-result').first()).toContainText(first);
  }
  await page.setViewportSize({ width: 360, height: 480 });
  await search(app, 'que pasa si no paso la itv');
  await app.tap(results(app, 'section').filter({ hasText: 'El resultado de la ITV' }));
  await expect(page.locator('.pointed-out')).toContainText('Desfavorable');
  await expect(page.locator('.pointed-out')).toBeInViewport({ ratio: 1 });
  await app.tap(/^Volver$/);
  await search(app, '<zzqx>&zzqy;');
  await expect(app.text('No hay nada sobre «<zzqx>&zzqy;»')).toBeVisible();
  await search(app, 'a'.repeat(17_000));
  await expect(app.text('Solo caben 200 caracteres.')).toBeVisible();
});

test('search keeps to the tests that are sat, and out of a running exam', async ({ app, page }) => {
  const shared = commonBank.questions.find((question) => bank.byId.has(question.id) && isDistinct(question));
  const onlyCommon = commonBank.questions.find((question) => !bank.byId.has(question.id) && isDistinct(question));
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await app.openOnboarded({}, '/search');
  await expect(await searchFor(app, onlyCommon)).toHaveCount(0);
  await expect(await searchFor(app, shared)).toHaveCount(1);
  await expect(app.text(/Test común|Test específico|Los dos test/)).toHaveCount(0);
  expect(requests.filter((url) => url.includes('content/common/'))).toEqual([]);

  await app.openOnboarded({ commonTest: true }, '/search');
  await expect(await searchFor(app, onlyCommon)).toHaveText([/Test común/]);
  await expect(await searchFor(app, shared)).toHaveText([/Los dos test/]);

  const paper = [shared, ...bank.questions.filter(({ id }) => id !== shared.id).slice(0, 19)].map(({ id }) => id);
  await app.openWith({ examAttempts: [createAttempt('exam', 'specific', paper, new Date(await app.now()))] });
  await app.expectScreen('Simulacro');
  await expect(page.getByRole('button', { name: /^Glosario/ })).toHaveCount(0);
  await app.tap('Salir del simulacro');
  await app.tap(/^Salir$/);
  await app.expectScreen('Teórica Moto');
  await page.goto(`${app.url}#/search/question/${shared.id}`);
  await app.expectScreen('Buscar');
  await expect(await searchFor(app, shared)).toHaveCount(0);
});

test.describe('when a file cannot be read', () => {
  test.use({ expectedErrors: /synonyms\.json/ });

  test('search says so, and tries again', async ({ app, page }) => {
    await page.route('**/synonyms.json', (route) => route.abort(), { times: 1 });
    await app.openOnboarded({}, '/search');
    await app.tap('Reintentar');
    await search(app, 'r104');
    await expect(results(app, 'sign').first()).toContainText('R-104');
  });
});

siteTest('offline, terms open in place', async ({ app, page, server }) => {
  await app.openOnboarded();
  await disconnect(app, server);
  await app.open('/glossary');
  await expect(app.id('term').nth(149)).toBeAttached();
  await app.tap(/^T$/);
  await expect(app.id('term').first()).toContainText('Tara');

  const questions = bank.questions.filter(
    ({ text, explanation }) => / arcén/.test(text) && /^[^.]* arcén/.test(explanation),
  );
  await app.open(`/practice/chosen;ids=${questions[0].id},${questions[1].id}`);
  const sheet = page.getByRole('dialog');
  for (const question of questions.slice(0, 2)) {
    await app.tap('Glosario de la pregunta');
    await expect(sheet.getByTestId('term').filter({ hasText: /^Arcén/ })).toBeVisible();
    await app.tap('Cerrar');
    await expect(app.id('explanation')).toHaveCount(0);
    await app.choose(true);
    await expect(app.id('explanation')).toHaveText(question.explanation);
    const mark = app.id('explanation').getByRole('button').first();
    await app.tap(mark);
    await expect(sheet).toHaveAccessibleName(await mark.getAttribute('data-term'));
    await app.tap('Cerrar');
    if (question === questions[0]) await app.next();
  }
  await app.tap('Ver en la teoría');
  const mark = page.getByRole('article').locator('.term-mark').first();
  await mark.press('Enter');
  await expect(sheet).toHaveAccessibleName(await mark.getAttribute('data-term'));
  await page.keyboard.press('Escape');
  await expect(mark).toBeFocused();
});
