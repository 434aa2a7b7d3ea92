import { answerTo, rightThenWrong } from './support/app';
import { bank, commonBank, commonTopics, topics } from './support/content';
import { expect, test } from './support/test';

const picturesOf = ({ lessonMarkdown }) => [...lessonMarkdown.matchAll(/!\[.*?\]\((.+?)\)/g)].map(([, asset]) => asset);

const headingsOf = ({ lessonMarkdown }) => [...lessonMarkdown.matchAll(/^## (.+)/gm)].map(([, heading]) => heading);
const paragraphAtTop = (page) =>
  page.getByRole('main').evaluate((main) => {
    const edge = main.getBoundingClientRect().top + 3;
    const blocks = [...main.querySelectorAll('article :is(h2, p, li, tbody tr, img)')];
    const block = blocks.find((candidate) => candidate.getBoundingClientRect().bottom > edge);
    return block.alt ?? block.textContent;
  });
const sectionOf = (app, heading) => app.page.locator(`[data-heading="${heading}"]`);

test('the list gives each topic as known, missed and unseen, and leads to its practice', async ({ app }) => {
  const questions = bank.byTopic.get(topics[0].id);
  const mastered = questions.slice(0, 10);
  const answers = [1, 2, 3, 4, 5].flatMap((day) => mastered.map((q) => answerTo(q, true, `2027-01-0${day}T09:00`)));
  await app.openWith({ answers: [...answers, answerTo(questions[10], false, '2027-01-05T09:30')] });
  await app.tab('Teoría');
  await expect(app.id('topic')).toContainText(topics.toSorted((a, b) => a.order - b.order).map(({ title }) => title));
  const standing = (topic) => app.id('topic').filter({ hasText: topic.title }).getByTestId('standing');
  await expect(standing(topics[0])).toHaveText(
    `10 sabidas · 1 fallada · ${questions.length - 11} sin ver · ${Math.round(1000 / questions.length)}% dominado`,
  );
  await expect(standing(topics[1])).toHaveText(`${bank.byTopic.get(topics[1].id).length} preguntas sin ver`);
  await app.tap(`Practicar: ${topics[1].title}`);
  expect((await app.question()).topicId).toBe(topics[1].id);
});

test('a lesson ticks what was read and opens where it was left, until a reset', async ({ app, page }) => {
  const [topic] = topics;
  const headings = headingsOf(topic);
  const distanceFromTop = async (heading) =>
    Math.abs((await sectionOf(app, heading).boundingBox()).y - (await page.getByRole('main').boundingBox()).y);
  const ticked = app.id('index-entry').filter({ has: page.getByRole('img', { name: 'Leído' }) });
  await app.openOnboarded({}, `/topic/${topic.id}`);
  await app.tap('Índice');
  await expect(app.id('index-entry')).toHaveText(headings);
  await app.tap(app.id('index-entry').nth(4));
  await expect(sectionOf(app, headings[4])).toBeFocused();
  await expect.poll(() => distanceFromTop(headings[4])).toBeLessThan(3);
  await sectionOf(app, headings[4]).evaluate((section) => {
    section.closest('main').scrollTop += Math.max(150, section.offsetHeight - 400);
  });
  await page.clock.runFor(4000);
  const left = await paragraphAtTop(page);
  const { revisions } = await app.saved();
  await page.clock.runFor(20_000);
  expect((await app.saved()).revisions, 'staying on a section writes nothing more').toEqual(revisions);

  await app.open(`/topic/${topic.id}`);
  await expect(page.getByRole('article').getByRole('heading', { level: 2 })).toHaveCount(headings.length);
  expect(await paragraphAtTop(page)).toBe(left);
  expect(await distanceFromTop(headings[4])).toBeGreaterThan(3);
  await app.tap('Índice');
  await expect(ticked.first()).toHaveText(headings[4]);
  await expect(ticked.filter({ hasText: headings.at(-1) })).toHaveCount(0);

  await app.open('/settings');
  await app.tap(/^Borrar el progreso/);
  await app.tap(/^Borrar$/);
  await expect.poll(async () => (await app.saved()).settings.lessons).toEqual([]);
});

test('turning the phone, or asking for the whole lesson, keeps the same paragraph at the top', async ({
  app,
  page,
}) => {
  const [topic] = topics;
  const headings = page.getByRole('article').getByRole('heading', { level: 2 });
  const scrollTo = (share) =>
    page.getByRole('main').evaluate((main, share) => {
      main.scrollTop = share * (main.scrollHeight - main.clientHeight);
      return new Promise((resolve) => main.addEventListener('scroll', () => resolve(), { once: true }));
    }, share);
  await app.openOnboarded();
  for (const route of [`/topic/${topic.id}`, `/stage/${topic.id}/1`]) {
    await page.setViewportSize({ width: 390, height: 844 });
    await app.open(route);
    await expect(headings.first()).toBeVisible();
    await page.clock.runFor(1500);
    await scrollTo(0.55);
    const paragraph = await paragraphAtTop(page);
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(() => page.evaluate(() => innerWidth)).toBe(844);
    await expect.poll(() => paragraphAtTop(page)).toBe(paragraph);
  }

  await app.open(`/topic/${topic.id};section=${encodeURIComponent(headingsOf(topic)[4])}`);
  await expect(headings).toHaveCount(1);
  await scrollTo(1);
  const paragraph = await paragraphAtTop(page);
  await app.tap('Leer el tema entero');
  await expect(headings).toHaveCount(headingsOf(topic).length);
  await expect.poll(() => paragraphAtTop(page)).toBe(paragraph);
});

test("a gallery's picture opens whole, with its way out", async ({ app, page }) => {
  await app.openOnboarded({}, `/topic/senales;section=${encodeURIComponent('Señales de peligro')}`);
  await app.tap(page.locator('.gallery.narrow button').first());
  const picture = page.getByRole('dialog').getByRole('img');
  await expect(picture).toBeInViewport({ ratio: 1 });
  const { width, height } = await picture.boundingBox();
  expect(width / height).toBeCloseTo(8 / 5, 1);
  await expect(app.control('Cerrar').locator('app-icon')).toBeVisible();
});

test('with the common test switched off in another tab, its lesson closes and its mistakes say why', async ({
  app,
  page,
  context,
}) => {
  const [topic] = commonTopics;
  await app.openOnboarded({ commonTest: true }, `/topic/${topic.id}`);
  await app.expectScreen(`Tema ${topic.order}`);
  const other = await context.newPage();
  await other.goto(`${app.url}#/settings`);
  await other.getByTestId('common-test').click();
  await app.expectScreen('Teórica Moto');
  await page.goto(`${app.url}#/practice/mistakes;topic=${topic.id};title=${'a'.repeat(2000)}`);
  await app.expectScreen('Repasar errores');
  await expect(app.text('Si son del test común, puedes activarlo en Ajustes.')).toBeVisible();
});

test('a section asks a few of its own questions, the missed one first', async ({ app }) => {
  const missed = bank.byTopic.get(topics[0].id).at(-1);
  await app.openWith({ answers: [answerTo(missed, false, '2027-01-04T09:00')] }, `/topic/${missed.topicId}`);
  await expect(app.id('speak')).toHaveCount(headingsOf(topics[0]).length + 1);
  await app.tap(sectionOf(app, missed.lessonSection).getByTestId('section-practice'));
  const asked = await app.answerQuickly(rightThenWrong(6));
  expect(asked[0]).toEqual(missed);
  expect(asked.length).toBeLessThanOrEqual(5);
  expect(asked.filter(({ lessonSection }) => lessonSection !== missed.lessonSection)).toEqual([]);
  await app.expectScreen('Resumen');
  await app.tap(/^Volver$/);
  await expect(sectionOf(app, missed.lessonSection)).toBeInViewport();
});

test('the eve offers the final review, which leads with what this learner misses', async ({ app, page }) => {
  const weak = topics.at(-1);
  const [often, once, known] = bank.byTopic.get(weak.id);
  const answers = [
    ...[2, 3].map((day) => answerTo(often, false, `2027-01-0${day}T09:00`)),
    answerTo(once, false, '2027-01-04T09:00'),
    answerTo(known, true, '2027-01-04T09:01'),
  ];
  await app.openWith({ answers, settings: { examDate: '2027-01-07' } });
  await expect(app.id('pass-verdict')).toBeVisible();
  await expect(app.id('final-review')).toHaveCount(0);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await app.reopenAt('2027-01-06T21:00:00+01:00');
  await app.tap(app.id('final-review'));
  await app.expectScreen('Repaso final');
  await expect(app.id('topic-review')).toHaveCount(topics.length);
  await expect(app.text(/test (común|específico)/i)).toHaveCount(0);
  expect(requests.filter((url) => url.includes('/content/common/'))).toEqual([]);

  await app.tap(app.id('topic-review').first().getByRole('button', { name: weak.title }));
  const closing = headingsOf(weak).filter((heading) => /^(Cifras para|Trampas hab|Qué ha cambiado)/.test(heading));
  await expect(app.id('topic-review').first().getByRole('heading', { level: 2 })).toHaveText(closing);
  await app.tap(/^Las preguntas que más fallas/);
  const rightAnswers = [often, once].map(({ options, correctIndex }) => options[correctIndex]);
  await expect(app.id('most-missed').getByRole('listitem')).toContainText(rightAnswers);
  await app.tap('Practicar lo que más fallas');
  expect(await app.answerQuickly(rightThenWrong(3))).toEqual([often, once]);
});

test('for a learner who sits both tests, a lesson and the final review say whose they are', async ({ app, page }) => {
  await app.openOnboarded({ commonTest: true }, '/tabs/theory');
  await page.getByRole('radio', { name: 'Test común' }).check();
  await app.tap(app.id('topic').first());
  await expect(app.id('lesson-test')).toHaveText('Test común');
  await app.tap(/^Volver$/);
  await app.tap('Repaso final');
  await expect(app.id('topic-review')).toContainText(commonBank.topics.map(({ title }) => title));
  await app.expectScreen('Repaso final');
  await page.getByRole('radio', { name: 'Test específico' }).check();
  await expect(app.id('topic-review')).toContainText(bank.topics.map(({ title }) => title));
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

test('every lesson of both tests has all of its pictures, and no table hides a column', async ({ app, page }) => {
  test.slow();
  const tablesTooWide = (tables) =>
    tables
      .filter((table) => table.scrollWidth > table.closest('.lesson').clientWidth + 1)
      .map(({ textContent }) => textContent);
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openOnboarded({ commonTest: true, textSize: 150 }, '/tabs/theory');
  for (const topic of [...topics, ...commonTopics]) {
    await page.goto(`${app.url}#/topic/${topic.id}`);
    await app.expectScreen(`Tema ${topic.order}`);
    await page.clock.runFor(1500);
    const lesson = page.getByRole('article');
    await expect(lesson.getByRole('heading', { level: 2 })).toHaveText(headingsOf(topic));
    await expect(lesson).not.toContainText(/\*\*|!\[|\| ?---|Imagen no disponible/);
    const loaded = (images) => images.filter((image) => image.naturalWidth && image.alt).length;
    await expect.poll(() => lesson.locator('img').evaluateAll(loaded), topic.id).toBe(picturesOf(topic).length);
    expect.soft(await lesson.locator('table').evaluateAll(tablesTooWide), topic.id).toEqual([]);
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
