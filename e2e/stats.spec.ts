import { choose, createAttempt, grade } from '../src/app/models/exam/exam';
import { answerTo, rightThenWrong } from './support/app';
import { bank, topics } from './support/content';
import { expect, test } from './support/test';

const chart = (page, title) => page.locator('section').filter({ has: page.getByRole('heading', { name: title }) });

test('with no data Stats invites practice, and then shows it', async ({ app }) => {
  await app.openOnboarded({}, '/tabs/stats');
  await expect(app.text('Aún no hay datos')).toBeVisible();
  await app.tap('Empezar a practicar');
  await app.tap(app.id('stage-questions'));
  await app.answerQuickly(rightThenWrong(1));
  await app.finishPractice();
  await app.tab('Progreso');
  await expect(app.id('stats-streak')).toHaveText('1');
  await expect(app.text(/Aún no has hecho ninguno/)).toBeVisible();
});

test("the spec's three charts are drawn, and give their values in words", async ({ app, page }) => {
  const [overdue, missed, ...known] = bank.questions.slice(0, 5);
  const answers = [
    answerTo(overdue, true, '2027-01-01T09:00'),
    answerTo(missed, false, '2027-01-05T09:00'),
    ...known.map((question) => answerTo(question, true, '2027-01-05T09:01')),
  ];
  // An exam left blank, which must stay out of the accuracy.
  const ids = bank.questions.slice(-20).map(({ id }) => id);
  await app.openWith({
    answers,
    examAttempts: [createAttempt('blank', 'specific', ids, new Date('2027-01-05T09:10'))],
  });
  await app.tap('Inicio');
  await app.tab('Progreso');

  await expect(chart(page, 'Aciertos en los últimos 30 días').getByRole('listitem')).toHaveText([
    '1 ene: 100% de aciertos',
    '5 ene: 75% de aciertos',
  ]);
  await expect(chart(page, 'Repasos de los próximos 14 días').getByRole('listitem')).toHaveText([
    /5 ene: 2 repasos/,
    /6 ene: 3 repasos/,
    ...Array(12).fill(/: 0 repasos/),
  ]);
  await expect(chart(page, 'Memoria a largo plazo').getByRole('listitem')).toContainText(
    topics.map(({ title }) => title),
  );
  const painted = (canvases) =>
    canvases.filter((c) => c.getContext('2d').getImageData(0, 0, c.width, c.height).data.some(Boolean)).length;
  await expect.poll(() => page.locator('canvas').evaluateAll(painted)).toBeGreaterThanOrEqual(2);
});

test('Home and Stats agree on readiness and streak, and the history has every exam', async ({ app }) => {
  const { cardStates, examAttempts } = await app.openStudied({ answers: 800 });
  const strength = Object.values(cardStates)
    .filter(({ lastResult }) => lastResult === 'correct')
    .reduce((sum, { intervalDays }) => sum + Math.min(intervalDays, 21) / 21, 0);
  const readiness = `${Math.round((100 * strength) / bank.questions.length)}%`;
  await expect(app.id('readiness')).toHaveText(readiness);
  await expect(app.id('streak')).toHaveText('8');
  await app.tab('Progreso');
  await expect(app.id('stats-readiness')).toHaveText(readiness);
  await expect(app.id('stats-streak')).toHaveText('8');
  await expect(app.id('best-streak')).toHaveText('8');

  await app.tap('Ver más simulacros');
  await expect(app.id('attempt')).toContainText(examAttempts.toReversed().map(({ score }) => `${score}/20`));
  await app.tap(app.id('attempt').last());
  await expect(app.id('score')).toHaveText(`${examAttempts[0].score}/20`);
  await app.tap('Inicio');
  await expect(app.id('readiness')).toBeVisible();
});

test('there is no pass estimate at first, however often a few questions are crammed', async ({ app }) => {
  const answers = Array.from({ length: 300 }, (_, turn) =>
    answerTo(bank.questions[turn % 10], true, Date.parse('2027-01-05T08:00') + turn * 10_000),
  );
  await app.openWith({ answers });
  await expect(app.id('pass-verdict')).toContainText('Aún no tienes nota');
  await expect(app.id('start-exam')).toHaveText('Prueba de nivel');
  await app.tab('Progreso');
  await expect(app.text(/Con 90 preguntas más/)).toBeVisible();
  await expect(app.id('estimate')).toHaveCount(0);
});

test('mocks are charted in order, and one annulled or abandoned is marked and in no tally', async ({ app }) => {
  const mock = (number, right, rest, annulled = 0) => {
    const at = new Date(`2027-01-05T0${number + 4}:00`);
    const questions = bank.questions.slice(20 * number, 20 * number + 20);
    const ids = questions.map(({ id }, position) => (position < 20 - annulled ? id : `gone-${position}`));
    const attempt = questions.reduce(
      (running, { correctIndex }, position) =>
        choose(running, position, position < right ? correctIndex : rest && (correctIndex + 1) % 3, at),
      createAttempt(`e${number}`, 'specific', ids, at),
    );
    return grade(attempt, bank, at);
  };
  const mocks = [mock(0, 18, true), mock(1, 11, true), mock(2, 3, null), mock(3, 15, true, 5)];
  await app.openWith({
    answers: mocks.flatMap(({ answers }) => answers),
    examAttempts: mocks.map(({ attempt }) => attempt),
  });
  await expect(app.id('pass-verdict')).toContainText('Último simulacro: 11 de 20');
  await expect(app.id('start-exam')).toHaveText('Simulacro');
  await app.tab('Progreso');
  await expect(app.id('mock-tally')).toHaveText('Aprobados: 1 de 2');
  await expect(app.id('mock-chart').getByRole('listitem')).toHaveText([
    'Simulacro 1: 18 de 20',
    'Simulacro 2: 11 de 20',
  ]);
  await expect(app.id('attempt')).toContainText([/Anulado.*No cuenta.*20\/20/, /Sin terminar: no cuenta/, /No apto/]);
  await app.tap(app.id('attempt').first());
  await expect(app.id('verdict')).toHaveText('Anulado');
});

test('a passed test, and one that the learner is spared, get no verdict', async ({ app, page }) => {
  const answers = bank.questions.slice(0, 120).map((question) => answerTo(question, true, '2027-01-04T09:00'));
  for (const [settings, words] of [
    [{ outcome: 'passed' }, /aprobado/],
    [{ isExempt: true, licenceClass: 'A2' }, /no te examinas/],
  ]) {
    await app.openWith({ answers, settings }, '/tabs/stats');
    await expect(app.id('exam-standing')).toHaveText(words);
    await expect(page.locator('app-verdict-card')).toHaveCount(0);
  }
});

test('Home and Stats give one verdict, and Stats adds the chance and the topics missed', async ({ app, page }) => {
  const missedTopics = ['prioridad', 'uso-via'];
  const answers = bank.questions.map((question, index) =>
    answerTo(
      question,
      !missedTopics.includes(question.topicId) || (question.topicId === 'uso-via' && index % 2 > 0),
      Date.parse('2027-01-04T08:00') + index * 10_000,
    ),
  );
  await app.openWith({ answers });
  await expect(app.id('pass-verdict')).toContainText(/Hoy sacarías \d+ de 20\.\s+Necesitas\s18/);
  await expect(app.id('pass-verdict')).toBeInViewport({ ratio: 1 });
  const verdict = await app.id('pass-verdict').textContent();

  await app.tab('Progreso');
  await app.expectScreen('Progreso');
  await expect(page.locator('app-verdict-card').filter({ visible: true })).toContainText(verdict);
  await expect(app.id('estimate')).toHaveText(/^\d+%$/);
  await expect(app.id('weak-topic')).toContainText(
    missedTopics.map((id) => topics.find((topic) => topic.id === id).title),
  );
  await expect(app.id('weak-topic')).toHaveCount(2);
  await expect(app.text(/hace una semana/)).toHaveCount(0);
  await app.tap(app.id('weak-topic').first());
  await app.expectScreen('Práctica del tema');
  expect((await app.question()).topicId).toBe('prioridad');
});
