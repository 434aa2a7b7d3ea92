import { rightThenWrong } from './support/app';
import { bank } from './support/content';
import { expect, test } from './support/phone';

const FOUR_IN_FIVE = Array.from({ length: 100 }, (_, turn) => turn % 5 > 0);

async function progress(app) {
  const [done, total] = (await app.id('plan-progress').textContent()).match(/\d+/g).map(Number);
  return { done, total };
}

async function seen(app) {
  return Number((await app.text(/^Vistas \d+ de/).textContent()).match(/\d+/)[0]);
}

/** From Home and back to it: follows the main button until the day is done. Returns the answers given. */
async function followPlan(app) {
  let answered = 0;
  await app.tap(app.id('start-plan'));
  for (;;) {
    await app.expectScreen(/^(Plan de hoy|Simulacro)$/);
    const isExam = await app.id('timer').count();
    answered += (await app.answerQuickly(FOUR_IN_FIVE.slice(0, isExam ? 20 : undefined))).length;
    if (isExam) await app.submitExam();
    await app.expectScreen(isExam ? 'Resultado' : 'Resumen');
    const more = app.control(/Otra ronda|Hacer el simulacro/);
    if ((await more.count()) === 0) break;
    await app.tap(more);
  }
  await app.tap(/inicio$/i);
  await expect(app.page.locator('app-today-board').getByRole('heading', { name: 'Hecho por hoy' })).toBeVisible();
  await expect(app.id('start-plan')).toHaveCount(0);
  return answered;
}

/** From Home and back to it: Home, the plan, Progreso and tonight's reminder must give one amount of work. */
async function expectOneNumber(app, phone, day) {
  const number = async (id) => parseInt(await app.id(id).textContent());
  const [left, reviews, fresh] = [await number('for-today'), await number('due'), await number('new')];
  const { done, total } = await progress(app);
  expect([reviews + fresh, total - done]).toEqual([left, left]);
  const verdict = await app.id('pass-verdict').textContent();

  await phone.whileAway(() => undefined);
  const tonight = () => phone.notifications.pending.find(({ id }) => id === 20270100 + day)?.body;
  if (!left) await expect.poll(tonight).toBeUndefined();
  else await expect.poll(tonight).toMatch(reviews ? `Tienes ${reviews} repaso` : 'preguntas nuevas');

  await app.tap('Ver plan');
  const row = await app.id('plan-day').first().textContent();
  expect([
    row.trim().slice(0, 3),
    ...[/(\d+) repaso/, /(\d+) nueva/].map((part) => Number(part.exec(row)?.[1] ?? 0)),
  ]).toEqual(['Hoy', reviews, fresh]);
  await app.tap('Volver');
  if (!(await seen(app))) return;

  await app.tab('Progreso');
  await app.expectScreen('Progreso');
  await expect(app.page.locator('app-verdict-card').filter({ visible: true })).toContainText(verdict);
  await expect(app.id('forecast').getByRole('listitem').first()).toContainText(`${day} ene: ${reviews} repaso`);
  await app.tab('Inicio');
  await app.expectScreen('Teórica Moto');
}

test("a learner who does every day's plan never finds two figures that disagree", async ({ app, page, phone }) => {
  test.slow();
  phone.notifications.permission = 'granted';
  await app.openOnboarded({ examDate: '2027-01-12', minutesPerDay: 10, remindersOn: true, reminderTime: '17:00' });
  for (let day = 5; day <= 12; day++) {
    await test.step(`${day} January`, async () => {
      await page.clock.setSystemTime(new Date(2027, 0, day, 11));
      await page.clock.runFor(1000);
      await expect(app.id('plan-progress')).toContainText('Llevas 0 de');
      await expectOneNumber(app, phone, day);
      await followPlan(app);
      if (day === 8) await page.clock.setSystemTime(new Date(2027, 0, 9, 1));
      if (day % 4 === 0) await expectOneNumber(app, phone, day);
    });
  }
});

test('one learner follows the plan for three weeks, with missed days and a kill', async ({ app, page }) => {
  test.slow();
  const missedDays = [8, 9, 13, 17, 18, 19, 23];
  let [streak, seenSoFar] = [0, 0];
  await app.openOnboarded({ examDate: '2027-01-26', minutesPerDay: 5 });
  await expect(app.text(/Responde 100 preguntas más/)).toBeVisible();

  for (let day = 5; day <= 26; day++) {
    if (missedDays.includes(day)) {
      streak = 0;
      continue;
    }
    await test.step(`${day} January`, async () => {
      await page.clock.setSystemTime(new Date(2027, 0, day, 11));
      await page.clock.runFor(1000);
      await expect(app.id('countdown')).toHaveText({ 25: 'Mañana', 26: 'Hoy' }[day] ?? `Faltan ${26 - day} días`);
      await expect(app.id('streak')).toHaveText(String(streak));
      const { done, total } = await progress(app);
      expect(done).toBe(0);

      const beforeKill = day === 10 ? 4 : 0;
      if (beforeKill) {
        await app.startPractice('start-plan');
        await app.answerQuickly(rightThenWrong(beforeKill));
        await app.saved();
        await app.open();
        expect(await progress(app)).toEqual({ done: beforeKill, total });
        await expect(app.id('start-plan')).toHaveText('Seguir con el plan');
      }
      expect(beforeKill + (await followPlan(app))).toBe(total);
      expect(await progress(app)).toEqual({ done: total, total });
      await expect(app.id('streak')).toHaveText(String(++streak));
      if (day < 25) expect(await seen(app)).toBeGreaterThan(seenSoFar);
      seenSoFar = await seen(app);
    });
  }

  await expect(app.id('pass-verdict')).toContainText('Hoy sacarías');
  const { answers } = await app.saved();
  expect(answers.filter(({ mode }) => mode !== 'smart' && mode !== 'exam')).toEqual([]);
  await app.reopenAt('2027-01-27T10:00');
  await expect(app.id('post-exam')).toBeVisible();
  await expect(app.id('start-plan')).toHaveCount(0);
});

test("the eve's plan includes a mock exam, and stays done after a restart", async ({ app }) => {
  await app.openStudied({ answers: 1500, settings: { examDate: '2027-01-06', minutesPerDay: 10 } });
  await expect(app.text(/con simulacro/)).toBeVisible();
  const { total } = await progress(app);
  expect(await followPlan(app)).toBe(total);
  await app.reopenAt('2027-01-05T20:00');
  await expect(app.text('Hecho por hoy')).toBeVisible();
});

test('without a date Smart practice leads, and giving one makes a plan that sees the bank', async ({ app }) => {
  await app.openOnboarded();
  await expect(app.id('start-smart')).toBeInViewport();
  await expect(app.id('start-plan')).toHaveCount(0);
  await app.tap('Poner fecha');
  await app.pickExamDate('2027-01-26');
  await expect(app.id('fit')).toBeVisible();
  await app.tap(app.control('Ver más días').first());
  await expect(app.id('plan-day')).toHaveCount(22);
  await expect(app.id('fit')).not.toHaveText('Falta tiempo');
  await expect(app.id('plan-day').filter({ hasText: 'simulacro' })).not.toHaveCount(0);
  const fresh = (await app.id('plan-day').allTextContents()).map((day) => Number(/(\d+) nueva/.exec(day)?.[1] ?? 0));
  // Mock exams show the rest.
  expect(fresh.reduce((sum, count) => sum + count)).toBeGreaterThan(0.9 * bank.questions.length);

  await app.tap('Volver');
  await app.expectScreen('Teórica Moto');
  await expect(app.text(/^\d+ min$/)).toBeVisible();
  for (const id of ['start-plan', 'start-smart', 'start-exam', 'start-mistakes', 'start-endless'])
    await expect(app.id(id)).toBeVisible();
});

test('too few minutes are called short, invalid ones are refused, and Home offers those that would do', async ({
  app,
  page,
}) => {
  await app.openOnboarded({ examDate: '2027-01-26' });
  const suggested = await progress(app);
  await app.tap('Ver plan');
  const minutes = page.getByRole('textbox', { name: 'Minutos al día' });
  const before = Number(await minutes.inputValue());
  await minutes.clear();
  await minutes.pressSequentially('999');
  await expect(minutes).toHaveAccessibleDescription(/número entero entre/);
  expect((await app.saved()).settings.minutesPerDay ?? before).toBe(before);

  await minutes.fill('5');
  await expect(app.id('fit')).toHaveText('Falta tiempo');
  await expect(app.text(/dejarías \d+ preguntas sin ver/)).toBeVisible();
  await app.pickExamDate('2027-01-19');
  await app.tap('Volver');
  await app.expectScreen('Teórica Moto');
  await expect(app.id('fit')).toHaveText('Falta tiempo');
  await app.tap(app.id('take-minutes'));
  await expect(app.id('fit')).toHaveCount(0);
  expect((await progress(app)).total).toBeGreaterThan(suggested.total);
});

for (const [when, examDate, phases] of [
  ['today', '2027-01-05', ['El día del examen']],
  ['tomorrow', '2027-01-06', ['La víspera', 'El día del examen']],
]) {
  test(`an exam ${when} is too soon for the bank, and still gets a plan`, async ({ app, page }) => {
    await app.openOnboarded({ examDate }, '/plan');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Falta tiempo', ...phases]);
    await expect(app.id('plan-day')).toHaveCount(phases.length);
    await expect(app.id('plan-day').first()).toHaveText(/^Hoy .*\d+ nuevas/);
    await app.tap('Volver');
    await app.startPractice('start-plan');
  });
}

test('an exam a year away gets short days, and every phase is listed', async ({ app, page }) => {
  await app.openOnboarded({ examDate: '2028-01-05' }, '/plan');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Llegas a tiempo',
    'Ver todo el temario',
    'Repasar y afinar',
    'La víspera',
    'El día del examen',
  ]);
  expect(Number(await page.getByRole('textbox', { name: 'Minutos al día' }).inputValue())).toBeLessThanOrEqual(20);
  const listed = await app.id('plan-day').count();
  await app.tap(app.control('Ver más días').last());
  await expect.poll(() => app.id('plan-day').count()).toBeGreaterThan(listed);
});

test('the suggested minutes stay as they were after days away, and Home says that time is short', async ({ app }) => {
  await app.openOnboarded({ examDate: '2027-01-26' });
  const suggested = await progress(app);
  await expect.poll(async () => (await app.saved()).settings.minutesPerDay).not.toBeNull();
  await app.reopenAt('2027-01-17T10:00');
  expect(await progress(app)).toEqual(suggested);
  await expect(app.id('take-minutes')).toBeVisible();
});
