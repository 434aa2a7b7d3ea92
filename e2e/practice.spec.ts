import { answerTo, rightThenWrong } from './support/app';
import { bank, commonBank, topics } from './support/content';
import { expect, test } from './support/test';

const missed = (...questions) => ({ answers: questions.map((q) => answerTo(q, false, '2027-01-04T09:00')) });
const modes = async (app) => (await app.saved()).answers.map(({ mode }) => mode);
const pictured = bank.questions.find(({ imageAsset }) => imageAsset);

test('acceptance check 2: new answers never lower readiness, and one miss is one mistake', async ({ app }) => {
  // Enough questions with long intervals for readiness to have room to fall. None is due, so Smart asks new ones.
  const learnt = bank.questions.slice(0, 150);
  const days = ['2026-12-19', '2026-12-20', '2026-12-23', '2026-12-31'];
  await app.openWith({ answers: days.flatMap((day) => learnt.map((q) => answerTo(q, true, `${day}T09:00`))) });
  const readiness = async () => parseInt(await app.id('readiness').textContent());
  let [before, last] = [await readiness(), null];
  expect(before).toBeGreaterThan(10);
  for (const right of rightThenWrong(5, 1)) {
    await app.startPractice('start-smart');
    [last] = await app.answerQuickly([right]);
    await app.finishPractice();
    expect(await readiness()).toBeGreaterThanOrEqual(before);
    before = await readiness();
  }
  await app.startPractice('start-mistakes');
  await expect(app.id('position')).toHaveText('1/1');
  expect(await app.question()).toBe(last);
});

test('an answer gets its verdict and explanation at once, and cannot be changed', async ({ app }) => {
  await app.openOnboarded({}, '/practice/smart');
  await expect(app.id('option')).toHaveCount(3);
  await expect(app.id('explanation').or(app.id('next'))).toHaveCount(0);
  const question = await app.choose(false);
  const rightOption = app.option(question.correctIndex);
  await expect(app.id('verdict')).toContainText('Incorrecto');
  await expect(rightOption).toContainText('Respuesta correcta');
  await expect(app.text('Tu respuesta: incorrecta')).toBeVisible();
  await expect(app.id('explanation')).toHaveText(question.explanation);
  await expect(app.id('next')).toBeInViewport();

  await rightOption.dispatchEvent('click');
  await app.next();
  await app.choose(true);
  await expect(app.id('verdict')).toHaveText('Correcto');
  expect((await app.saved()).answers).toMatchObject([{ questionId: question.id, correct: false }, { correct: true }]);
});

test('Smart practice asks what is due, then the allowance, and then is "Todo al día"', async ({ app }) => {
  const due = bank.questions.slice(0, 2);
  await app.openWith({ answers: due.map((q) => answerTo(q, true, '2027-01-04T09:00')), settings: { newPerDay: 5 } });
  await app.startPractice('start-smart');
  const asked = await app.answerQuickly(rightThenWrong(30));
  expect(new Set(asked.slice(0, 2))).toEqual(new Set(due));
  expect(new Set(asked.slice(2).map(({ topicId }) => topicId)).size).toBe(5);
  await expect(app.id('answered')).toHaveText('7');
  await expect(app.id('accuracy')).toHaveText('100%');

  await app.tap('Volver al inicio');
  await expect(app.id('for-today')).toHaveText('0');
  await app.tap(app.id('start-smart'));
  await app.expectScreen('Práctica inteligente');
  await expect(app.page.getByRole('heading', { name: 'Todo al día' })).toBeVisible();
  await app.tap('Practicar sin fin');
  await app.expectScreen('Modo sin fin');
  await expect(app.id('option')).toHaveCount(3);
});

test('a missed card returns about ten questions later, and once right is not listed in the summary', async ({
  app,
}) => {
  await app.openOnboarded({}, '/practice/smart');
  const asked = await app.answerQuickly([false, ...rightThenWrong(30)]);
  expect(asked).toHaveLength(21);
  expect(asked.lastIndexOf(asked[0])).toBeGreaterThanOrEqual(8);
  expect(asked.lastIndexOf(asked[0])).toBeLessThanOrEqual(13);
  await expect(app.id('accuracy')).toHaveText('95%');
  await expect(app.text('Ya has acertado todo lo que fallaste.')).toBeVisible();
  await expect(app.id('review')).toHaveCount(0);
});

test('a summary agrees with Home, offers the section behind its misses, and goes straight to them', async ({ app }) => {
  const sections = Map.groupBy(bank.questions, ({ topicId, lessonSection }) => topicId + lessonSection);
  const section = [...sections.values()].find(({ length }) => length >= 4).slice(0, 4);
  const route = `/practice/chosen;ids=${section.map(({ id }) => id)},gone;title=Mi%20lista`;
  await app.openOnboarded({ examDate: '2027-01-26', minutesPerDay: 30 }, route);
  await app.expectScreen('Mi lista');
  await expect(app.id('test-name')).toHaveCount(0);
  expect(await app.answerQuickly(rightThenWrong(1, 3))).toEqual(section);
  await expect(app.id('review')).toContainText(section.slice(1).map(({ explanation }) => explanation));
  await expect(app.id('read-section')).toContainText(section[0].lessonSection);

  await app.tap('Practicar los 3 fallos');
  await app.expectScreen('Repasar errores');
  expect(new Set(await app.answerQuickly(rightThenWrong(4)))).toEqual(new Set(section.slice(1)));
  await expect(app.text('3 de 3 bien')).toBeVisible();
  const forToday = await app.id('day-progress').getByRole('heading').textContent();
  await app.tap('Volver al inicio');
  expect(forToday.trim()).toBe(`Para hoy: ${await app.id('minutes-left').textContent()} más`);
  await app.startPractice('start-smart');
  await expect(app.id('position')).toHaveText('1');
});

test('practising the mistakes of a mock that expired over a summary ends on a summary of its own', async ({
  app,
  page,
}) => {
  await app.openOnboarded();
  await app.startExam();
  await app.answerQuickly(rightThenWrong(17));
  await app.tap('Salir del simulacro');
  await app.tap(/^Salir$/);
  await app.startPractice('start-endless');
  await app.answerQuickly(rightThenWrong(3, 4));
  await app.tap('Terminar');
  await expect(app.text('3 de 7 bien')).toBeVisible();
  await page.clock.fastForward('20:00');
  await app.tap('Practicar los 3 fallos');
  await app.expectScreen('Fallos del simulacro');
  await app.answerQuickly(rightThenWrong(3));
  await expect(app.text('3 de 3 bien')).toBeVisible();
});

test("for a learner with both tests, practice keeps to the test in its URL and names each question's", async ({
  app,
}) => {
  const commonOnly = commonBank.questions.filter(({ id }) => !bank.byId.has(id));
  const shared = commonBank.questions.find(({ id }) => bank.byId.has(id));
  const specificOnly = bank.questions.find(({ id }) => !commonBank.byId.has(id));
  const seen = [commonOnly[0], shared, specificOnly];
  await app.openWith({ ...missed(...seen), settings: { commonTest: true } }, '/practice/mistakes;test=common');
  const ids = (list) => new Set(list.map(({ id }) => id));
  expect(ids(await app.answerQuickly(rightThenWrong(3)))).toEqual(ids(seen.slice(0, 2)));

  await app.reopenAt('2027-01-05T11:00', '/practice/endless;test=common');
  const fresh = await app.answerQuickly(rightThenWrong(15));
  expect(fresh.filter((question) => commonBank.byId.has(question.id))).toHaveLength(15);

  await app.open(`/practice/chosen;ids=${[...ids(seen)]}`);
  for (const name of ['Test común', 'Los dos test', 'Test específico']) {
    await expect(app.id('test-name')).toHaveText(name);
    await app.answerQuickly([true]);
  }
});

for (const [width, height, textSize, withStem] of [
  [360, 640, 100, true],
  [360, 640, 150, false],
  [640, 360, 100, false],
]) {
  test(`a miss leaves the right option in view at ${width}×${height} with text at ${textSize}%`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.openOnboarded({ textSize, commonTest: true }, '/practice/endless');
    const isInView = (element) => {
      const [box, frame] = [element, element.closest('main')].map((part) => part.getBoundingClientRect());
      return box.top >= frame.top - 1 && box.bottom <= frame.bottom + 1;
    };
    let inView = 0;
    for (let turn = 0; turn < 30; turn++) {
      const { correctIndex } = await app.question();
      await app.option((correctIndex + 1) % 3).dispatchEvent('click');
      await expect(app.id('next')).toBeInViewport();
      const parts = [app.option(correctIndex), ...(withStem ? [app.id('question-text')] : [])];
      inView += Number((await Promise.all(parts.map((part) => part.evaluate(isInView)))).every(Boolean));
      if (turn === 0 && !withStem) {
        const why = page.locator('footer .main', { hasText: 'Ver por qué' });
        await why.click();
        await expect(app.id('explanation')).toBeInViewport();
        await expect(app.id('next')).toHaveClass(/main/);
      }
      await app.id('next').dispatchEvent('click');
      await expect(app.id('explanation')).toHaveCount(0);
    }
    expect(inView).toBeGreaterThanOrEqual(27);
  });
}

test('the summary names the questions that this session mastered', async ({ app }) => {
  // Intervals of 1, 3, 8 and 20 days: one more right answer takes it past 21.
  const [question] = bank.questions;
  const answers = ['01', '02', '05', '13'].map((day) => answerTo(question, true, `2026-12-${day}T09:00`));
  await app.openWith({ answers }, '/practice/smart');
  await app.answerQuickly([true, true, false]);
  await app.tap('Terminar');
  await expect(app.id('answered')).toHaveText('3');
  await expect(app.id('accuracy')).toHaveText('67%');
  await expect(app.id('mastered')).toHaveText('1');
  await expect(app.page.getByRole('listitem').filter({ hasText: question.text }).first()).toBeVisible();
});

test('a mistake stays until it is answered right, and then none is pending', async ({ app, page }) => {
  await app.openWith(missed(...bank.questions.slice(0, 2)));
  await app.startPractice('start-mistakes');
  const [, stillWrong] = await app.answer([true, false]);
  await app.tap('Volver al inicio');
  await app.startPractice('start-mistakes');
  expect(await app.answer([true])).toEqual([stillWrong]);
  await app.tap('Volver al inicio');
  await app.tap(app.id('start-mistakes'));
  await expect(page.getByRole('heading', { name: 'Sin errores pendientes' })).toBeVisible();
  expect((await modes(app)).slice(2)).toEqual(['mistakes', 'mistakes', 'mistakes']);
  await app.tap('Terminar');
  await app.expectScreen('Teórica Moto');
});

test('Endless goes past the allowance, updates the schedule, and survives a kill', async ({ app }) => {
  await app.openOnboarded({ newPerDay: 5 });
  await app.startPractice('start-endless');
  await app.answerQuickly(rightThenWrong(10, 2));
  await expect(app.id('position')).toHaveText('13');
  expect(await modes(app)).toEqual(Array(12).fill('endless'));
  await app.open();
  await expect(app.id('due')).toHaveText('2 repasos');
  await expect(app.id('new')).toHaveText('0 nuevas');
});

test('topic practice asks each question of its topic once', async ({ app }) => {
  const [topicId, questions] = [...bank.byTopic].sort(([, a], [, b]) => a.length - b.length)[0];
  await app.openOnboarded({}, `/topic/${topicId}`);
  await app.tap('Practicar el tema');
  await app.expectScreen('Práctica del tema');
  const ids = (list) => list.map(({ id }) => id).sort();
  expect(ids(await app.answerQuickly(rightThenWrong(questions.length + 1)))).toEqual(ids(questions));
  await expect(app.id('answered')).toHaveText(String(questions.length));
  expect(new Set(await modes(app))).toEqual(new Set(['topic']));
});

for (const [from, route, control] of [
  ['Home', '', /^Modo sin fin/],
  ['that same lesson', `/topic/${bank.questions[0].topicId}`, 'Practicar el tema'],
]) {
  test(`in a practice begun from ${from}, the lesson opens and gives the place back`, async ({ app, page }) => {
    await app.openOnboarded({}, route);
    await app.tap(control);
    await app.answerQuickly([true]);
    for (const [index, way] of ['Volver a la pregunta', /^Volver$/].entries()) {
      const question = await app.choose(false);
      await app.tap('Ver en la teoría');
      await app.expectScreen(/^Tema \d+$/);
      await expect(page.getByRole('heading', { name: question.lessonSection, exact: true }).last()).toBeInViewport();
      await app.tap('Leer el tema entero');
      await expect(page.getByRole('article').getByRole('heading', { name: 'Trampas habituales' })).toBeVisible();
      await app.tap(way);
      await expect(app.id('explanation')).toHaveText(question.explanation);
      await expect(app.id('position')).toHaveText(new RegExp(`^${index + 2}\\b`));
      await app.next();
    }
    await app.tap('Terminar');
    await expect(app.id('answered')).toHaveText('3');
  });
}

test('a legal answer names its norm in full, and one on technique cites nothing', async ({ app }) => {
  const legal = bank.questions.find(({ sources }) => sources.length === 1 && sources[0].startsWith('RGC art.'));
  const technique = bank.questions.find(({ sources }) => sources.length === 0);
  const citation = legal.sources[0].replace('RGC', 'Reglamento General de Circulación:');
  await app.openWith(missed(legal, technique), '/practice/mistakes');
  for (let turn = 0; turn < 2; turn++) {
    const question = await app.choose();
    await expect(app.id('sources')).toHaveCount(0);
    if (question === legal) await app.tap('Fuente');
    await expect(app.id('sources')).toHaveText(question === legal ? [citation] : []);
    await app.next();
  }
});

test('a picture enlarges when tapped, and closing it leaves the question unanswered', async ({ app, page }) => {
  await app.openWith(missed(pictured), '/practice/mistakes');
  const width = async (scope) => (await scope.getByAltText(pictured.imageAlt).boundingBox()).width;
  const small = await width(page);
  await app.tap(/Ampliar la imagen/);
  const zoom = page.getByRole('dialog', { name: 'Imagen ampliada' });
  await expect.poll(() => width(zoom)).toBeGreaterThan(small * 1.5);
  await app.tap('Ver entera');
  await expect.poll(() => width(zoom)).toBeLessThanOrEqual(page.viewportSize().width);
  await app.tap('Cerrar');
  await expect(zoom).toBeHidden();
  await expect(app.id('explanation')).toHaveCount(0);
});

test.describe('with a picture missing', () => {
  test.use({ expectedErrors: /404/ });

  test('a question shows the placeholder and can still be answered', async ({ app, page }) => {
    await page.route(`**/${pictured.imageAsset}`, (route) => route.fulfill({ status: 404 }));
    await app.openWith(missed(pictured), '/practice/mistakes');
    await expect(app.text('Imagen no disponible')).toBeVisible();
    await app.tap(app.option(pictured.correctIndex));
    await expect(app.id('verdict')).toHaveText('Correcto');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a double tap gives one answer and leaves the next question alone', async ({ app }) => {
    await app.openOnboarded({}, '/practice/smart');
    await expect(app.id('option')).toHaveCount(3);
    await app.pauseClock();
    await app.doubleTap(app.id('option').last());
    await expect(app.id('explanation')).toBeVisible();
    await expect(app.id('position')).toHaveText(/^1\//);

    await app.page.clock.runFor(1000);
    await app.doubleTap(app.id('next'));
    await expect(app.id('position')).toHaveText(/^2\//);
    await expect(app.id('explanation')).toHaveCount(0);
    expect((await app.saved()).answers).toHaveLength(1);

    await app.page.clock.runFor(600 - 2 * 80);
    await app.id('option').last().tap();
    await app.page.clock.resume();
    await expect(app.id('explanation')).toBeVisible();
    expect((await app.saved()).answers).toHaveLength(2);
  });
});

test('practice leaves out the questions of an exam that was left running', async ({ app }) => {
  await app.openOnboarded();
  await app.startExam();
  await app.tap('Salir del simulacro');
  await app.tap(/^Salir$/);
  const [{ questionIds }] = (await app.saved()).examAttempts;
  const topic = bank.byTopic.get(topics[0].id);
  const others = topic.filter(({ id }) => !questionIds.includes(id));
  expect(others.length).toBeLessThan(topic.length);

  await app.tab('Teoría');
  await app.tap(app.id('topic').first());
  await app.tap('Practicar el tema');
  await expect(app.id('position')).toHaveText(`1/${others.length}`);
  await expect(app.id('held-back')).toContainText(`${topic.length - others.length} pregunta`);
  expect(new Set(await app.answerQuickly(others.map(() => true)))).toEqual(new Set(others));
});

test('a screen with nothing to ask gives way to Home on the next study day', async ({ app, page }) => {
  await app.openOnboarded({}, '/practice/mistakes');
  await expect(app.text('Sin errores pendientes')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(app.id('readiness')).toBeVisible();
});
