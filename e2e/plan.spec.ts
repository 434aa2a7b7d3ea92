import { answerTo } from './support/app';
import { bank } from './support/content';
import { expect, test } from './support/test';

const [stage, nextStage] = bank.stages;
const ids = (questions) => questions.map(({ id }) => id);
const minutesField = (page) => page.getByRole('textbox', { name: 'Minutos al día' });

test('a stage opens on its reading, brings a miss back twice, survives a kill and leads to the next step', async ({
  app,
  page,
}) => {
  await app.openOnboarded();
  await expect(app.id('day-step')).toHaveText([new RegExp(`${stage.title}.*Etapa 1 de 2`)]);
  await app.tap(app.id('start-plan'));
  await expect(page.locator('[data-heading]:not([data-heading=""])')).toHaveCount(stage.headings.length);
  await app.startPractice('stage-questions');
  await app.answerQuickly([true, true]);
  await app.saved();

  await app.open('/tabs/theory');
  await expect(app.id('stage').first()).toContainText(/Empezada: quedan \d+ de \d+ preguntas.*Siguiente/);
  await app.tap(app.id('stage').first());
  await app.startPractice('stage-questions');
  const [missed, ...others] = stage.questions.slice(2);
  const asked = await app.answerQuickly([false, ...others.map(() => true), false, false]);
  expect(ids(asked)).toEqual(ids([missed, ...others, missed, missed]));
  await app.expectScreen('Resumen');
  await expect(app.text('Etapa hecha')).toBeVisible();
  await expect(app.text(`${others.length} de ${others.length + 1} a la primera.`)).toBeVisible();
  const { answers } = await app.saved();
  expect(answers.filter(({ afterReading }) => afterReading)).toHaveLength(stage.questions.length);

  // With no date the miss is a due card, and misses come before anything new.
  await app.startPractice('next-step');
  expect(ids(await app.answerQuickly([true]))).toEqual([missed.id]);
  await app.tap(app.id('next-step'));
  await expect(page.getByRole('heading', { name: nextStage.title }).first()).toBeVisible();

  await app.reopenAt('2027-01-06T10:00', '/tabs/theory');
  await expect(app.id('stage').first()).toHaveAttribute('data-status', 'done');
  await app.tap(app.id('stage').first());
  await expect(app.id('stage-questions')).toContainText(`${stage.questions.length} preguntas`);
});

test('a learner in a hurry taps through a whole day, and finds it done after a restart', async ({ app }) => {
  await app.openStudied({ answers: 200, settings: { examDate: '2027-01-06', minutesPerDay: 25 } });
  await expect(app.id('day-step')).toHaveText([/Repaso/, /Simulacro/, /Lo más preguntado/]);
  while (await app.id('start-plan').count()) {
    await app.tap(app.id('start-plan'));
    await expect(app.id('option')).toHaveCount(3);
    await expect(app.titles).toHaveCount(1);
    const isExam = await app.id('timer').count();
    await app.answerQuickly(Array(20).fill(true));
    if (isExam) await app.submitExam();
    await app.tap(/inicio$/i);
    await app.expectScreen('Teórica Moto');
  }
  await app.reopenAt('2027-01-05T20:00');
  await expect(app.id('day-done')).toHaveText(/^\d+ repasos, 2 rondas y 1 simulacro$/);
  await expect(app.id('for-today')).toHaveText('0');
});

test('"Repasar errores" goes in rounds', async ({ app }) => {
  await app.openWith({
    answers: bank.questions.slice(0, 30).map((question) => answerTo(question, false, '2027-01-04T09:00')),
  });
  await app.startPractice('start-mistakes');
  await expect(app.id('position')).toHaveText('1/15');
  const first = await app.answerQuickly(Array(15).fill(true));
  await app.tap('Otra ronda');
  await expect(app.id('position')).toHaveText('1/15');
  expect(ids(first)).not.toContain((await app.question()).id);
});

test('a date turns the course into a plan that reaches the exam', async ({ app }) => {
  await app.openOnboarded();
  await expect(app.id('finishing-day')).toHaveText(/terminas el curso hacia el \d+ de febrero/);
  await app.tap('Plan y fecha');
  await app.pickExamDate('2027-01-26');
  await expect(app.id('fit')).toHaveText('Llegas a tiempo');
  await app.tap(app.control('Ver más días').first());
  await expect(app.id('plan-day')).toHaveCount(21);
  const ahead = (await app.id('plan-day').allTextContents()).map((day) => Number(/(\d+) etapa/.exec(day)?.[1] ?? 0));
  expect(ahead.reduce((sum, count) => sum + count, await app.id('plan-step').count())).toBe(bank.stages.length);
});

test('too few minutes bring one notice, which stays declined until they change', async ({ app, page }) => {
  await app.openOnboarded({ examDate: '2027-01-26' }, '/plan');
  const suggested = await minutesField(page).inputValue();
  await minutesField(page).clear();
  await minutesField(page).pressSequentially('999');
  await expect(minutesField(page)).toHaveAccessibleDescription(/número entero entre/);
  expect((await app.saved()).settings.minutesPerDay ?? Number(suggested)).toBe(Number(suggested));

  await minutesField(page).fill('10');
  await app.tap('Volver');
  await expect(app.id('time-notice')).toContainText(/Con 10 minutos al día quedarían sin ver \d+ preguntas/);
  await app.tap('Seguir así');
  await app.reopenAt('2027-01-06T10:00');
  await expect(app.id('pass-verdict')).toBeVisible();
  await expect(app.id('time-notice')).toHaveCount(0);

  await app.tap('Ver plan');
  await minutesField(page).fill('15');
  await app.tap('Volver');
  await app.expectScreen('Teórica Moto');
  await app.tap(app.id('take-minutes'));
  await expect(app.id('time-notice')).toHaveCount(0);
  expect((await app.saved()).settings.minutesPerDay).toBeGreaterThanOrEqual(Number(suggested));
});

test('the suggested minutes stay as they were after days away, and Home offers more', async ({ app }) => {
  await app.openOnboarded({ examDate: '2027-01-26' });
  await expect.poll(async () => (await app.saved()).settings.minutesPerDay).not.toBeNull();
  const { minutesPerDay } = (await app.saved()).settings;
  await app.reopenAt('2027-01-17T10:00');
  await expect(app.id('time-notice')).toContainText(`Con ${minutesPerDay} minutos al día`);
});

test('an exam a year away gets short days, and every phase is listed', async ({ app, page }) => {
  await app.openOnboarded({ examDate: '2028-01-05' }, '/plan');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Llegas a tiempo',
    'Hoy',
    'El curso',
    'Repasar y afinar',
    'La víspera',
    'El día del examen',
  ]);
  expect(Number(await minutesField(page).inputValue())).toBeLessThanOrEqual(20);
});
