import { answerTo, rightThenWrong } from './support/app';
import { bank, topics } from './support/content';
import { expect, test } from './support/test';

const picturesOf = ({ lessonMarkdown }) => [...lessonMarkdown.matchAll(/!\[.*?\]\((.+?)\)/g)].map(([, asset]) => asset);

test('the list gives each topic in order, with its mastery', async ({ app }) => {
  const questions = bank.byTopic.get(topics[0].id);
  const mastered = questions.slice(0, 10);
  const answers = [1, 2, 3, 4, 5].flatMap((day) => mastered.map((q) => answerTo(q, true, `2027-01-0${day}T09:00`)));
  await app.openWith({ answers });
  await app.tab('Teoría');
  await expect(app.id('topic')).toContainText(topics.toSorted((a, b) => a.order - b.order).map(({ title }) => title));
  const row = (topic) => app.id('topic').filter({ hasText: topic.title });
  await expect(row(topics[0])).toContainText(`Vistas 10 de ${questions.length}`);
  await expect(row(topics[0])).toContainText(`${Math.round(1000 / questions.length)}% dominado`);
  await expect(row(topics[1]).getByText('0% dominado', { exact: true })).toBeVisible();
});

test("a lesson offers its own topic's mistakes, and no others", async ({ app }) => {
  const [own, other] = topics.map(({ id }) => bank.byTopic.get(id)[0]);
  await app.openWith({ answers: [own, other].map((q) => answerTo(q, false, '2027-01-04T09:00')) }, '/tabs/theory');
  await app.tap(app.id('topic').filter({ hasText: topics[0].title }));
  await app.tap('1 error');
  expect(await app.answerQuickly(rightThenWrong(2))).toEqual([own]);
  await app.expectScreen('Resumen');
  await app.tap(/^Volver$/);
  await app.expectScreen(`Tema ${topics[0].order}`);
  await expect(app.control('1 error')).toHaveCount(0);
});

test('every lesson is rendered, with all of its pictures', async ({ app, page }) => {
  await app.openOnboarded({}, '/tabs/theory');
  for (const topic of topics) {
    await app.id('topic').filter({ hasText: topic.title }).click();
    await app.expectScreen(`Tema ${topic.order}`);
    const lesson = page.getByRole('article');
    await expect(lesson.getByRole('heading', { level: 2 })).toHaveCount(topic.lessonMarkdown.match(/^## /gm).length);
    await expect(lesson).not.toContainText(/\*\*|!\[|\| ?---|Imagen no disponible/);
    const loaded = (images) => images.filter((image) => image.naturalWidth && image.alt).length;
    await expect.poll(() => lesson.locator('img').evaluateAll(loaded), topic.id).toBe(picturesOf(topic).length);
    await page.goBack();
    await app.expectScreen('Teoría');
  }
});

test('every picture of every question loads', async ({ app, page }) => {
  const assets = [...new Set(bank.questions.flatMap(({ imageAsset }) => imageAsset ?? []))];
  expect(assets.length).toBeGreaterThan(0);
  await app.openOnboarded();
  const broken = await page.evaluate(async (assets) => {
    const failures = [];
    for (const asset of assets) {
      const image = Object.assign(new Image(), { src: `assets/content/${asset}` });
      await image.decode().catch(() => failures.push(asset));
    }
    return failures;
  }, assets);
  expect(broken).toEqual([]);
});

test.describe('with a picture missing', () => {
  test.use({ expectedErrors: /404/ });

  test('a lesson shows the placeholder, and its other pictures still enlarge', async ({ app, page }) => {
    const topic = topics.find((topic) => new Set(picturesOf(topic)).size > 1);
    await page.route(`**/${picturesOf(topic)[0]}`, (route) => route.fulfill({ status: 404 }));
    await app.openOnboarded({}, `/topic/${topic.id}`);
    await expect(app.text('Imagen no disponible').first()).toBeVisible();
    await app.tap(app.control(/Ampliar la imagen/).first());
    await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
  });
});
