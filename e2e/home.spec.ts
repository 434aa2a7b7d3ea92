import { answerTo } from './support/app';
import { bank } from './support/content';
import { expect, test } from './support/test';

const [first, second, third] = bank.questions;

async function answerOne(app) {
  await app.startPractice('start-endless');
  await app.choose();
  await app.finishPractice();
}

const studyDays = async (app) => (await app.saved()).answers.map(({ studyDay }) => studyDay);

test.describe('on a Monday evening', () => {
  test.use({ now: '2027-01-04T20:00:00+01:00' });

  test('acceptance check 6: answers at 01:30 count for the day before', async ({ app }) => {
    await app.openOnboarded();
    await answerOne(app);
    await expect(app.id('streak')).toHaveText('1');

    await app.reopenAt('2027-01-05T01:30');
    await answerOne(app);
    expect(await studyDays(app)).toEqual(['2027-01-04', '2027-01-04']);
    await expect(app.id('streak')).toHaveText('1');
    await expect(app.id('new')).not.toHaveText('20 nuevas');
  });
});

test('acceptance check 7: two study days later the streak is 0 on Home and Stats', async ({ app }) => {
  await app.openWith({ answers: [3, 4, 5].map((day) => answerTo(first, true, `2027-01-0${day}T09:00`)) });
  await expect(app.id('streak')).toHaveText('3');
  await app.reopenAt('2027-01-06T10:00');
  await expect(app.id('streak')).toHaveText('3');

  await app.reopenAt('2027-01-07T10:00');
  await expect(app.id('streak')).toHaveText('0');
  await app.tab('Progreso');
  await expect(app.id('stats-streak')).toHaveText('0');
  await expect(app.id('best-streak')).toHaveText('3');
});

test('the study day still turns at 04:00 on the nights when the clocks change', async ({ app }) => {
  await app.openOnboarded();
  for (const time of ['2027-03-28T04:30+02:00', '2027-10-31T03:30+01:00']) {
    await app.reopenAt(time);
    await answerOne(app);
  }
  expect(await studyDays(app)).toEqual(['2027-03-28', '2027-10-30']);
});

test.describe('ten minutes before midnight', () => {
  test.use({ now: '2027-01-05T23:50:00+01:00' });

  test('acceptance check 8: an exam tomorrow is "Mañana"', async ({ app }) => {
    await app.openOnboarded({ examDate: '2027-01-06' });
    await expect(app.id('countdown')).toHaveText('Mañana');
  });

  test('with Home open, the countdown turns at midnight and the rest at 04:00', async ({ app, page }) => {
    const answers = [answerTo(first, true, '2027-01-04T09:00'), answerTo(second, true, '2027-01-05T09:00')];
    await app.openWith({ answers, settings: { examDate: '2027-01-06', minutesPerDay: 5 } });
    const expectFigures = async (countdown, due, fresh) => {
      await expect(app.id('countdown')).toHaveText(countdown);
      await expect(app.id('due')).toHaveText(due);
      await expect(app.id('new')).toHaveText(fresh);
    };
    await expectFigures('Mañana', '0 repasos', '0 nuevas');
    await page.clock.fastForward('11:00');
    await expectFigures('Hoy', '0 repasos', '0 nuevas');
    await page.clock.fastForward('04:00:00');
    await expectFigures('Hoy', '2 repasos', '0 nuevas');
    await expect(app.id('streak')).toHaveText('2');
    await page.clock.fastForward('24:00:00');
    await expect(app.id('streak')).toHaveText('0');
  });
});

test('Home counts as due only what is due, and lists new questions apart', async ({ app }) => {
  const answers = [
    answerTo(first, true, '2027-01-03T09:00'),
    answerTo(second, true, '2027-01-03T09:01'),
    answerTo(second, true, '2027-01-04T09:00'),
    answerTo(third, false, '2027-01-05T09:00'),
  ];
  await app.openWith({ answers });
  await expect(app.id('due')).toHaveText('2 repasos');
  await expect(app.id('new')).toHaveText('19 nuevas');
  await expect(app.id('for-today')).toHaveText('21');
  await expect(app.id('start-mistakes')).toContainText('1 pendiente');
});

test('a finished day says what was done, and offers another stage', async ({ app }) => {
  const stages = bank.stages.slice(0, 2).flatMap(({ questions }) => questions);
  await app.openWith({ answers: stages.map((question) => answerTo(question, true, '2027-01-05T09:00')) });
  await expect(app.id('for-today')).toHaveText('0');
  await expect(app.id('day-done')).toHaveText('2 etapas');
  await app.tap('Otra etapa');
  await expect(app.page.getByRole('heading', { name: bank.stages[2].title }).first()).toBeVisible();
});

test('Home counts the mistakes put right today', async ({ app }) => {
  await app.openWith({
    answers: [answerTo(first, false, '2027-01-04T09:00'), answerTo(first, true, '2027-01-05T09:00')],
  });
  await expect(app.text('Hoy has corregido 1 error.')).toBeVisible();
});

test('after an update, Home says once how many questions are new, and the course keeps its place', async ({ app }) => {
  const questions = bank.stages.flatMap((stage) => stage.questions);
  const bankAnnounced = questions.map(({ serial }) => serial).sort((a, b) => b - a)[10];
  const known = questions.filter(({ serial }) => serial <= bankAnnounced);
  await app.openWith({
    answers: known.map((question) => answerTo(question, true, '2027-01-04T09:00')),
    settings: { bankAnnounced },
  });
  await expect(app.id('bank-news')).toContainText('10 nuevas sustituyen a otras. Tu historial se conserva');
  await expect(app.id('day-step')).toHaveText([/Repaso.*762 repasos y 10 nuevas/]);
  await app.id('bank-news').scrollIntoViewIfNeeded();
  await expect.poll(async () => (await app.saved()).settings.bankAnnounced).toBeGreaterThan(bankAnnounced);
  await app.open();
  await expect(app.id('pass-verdict')).toBeVisible();
  await expect(app.id('bank-news')).toHaveCount(0);
  await app.tab('Teoría');
  await expect(app.id('stages-done')).toHaveText(`${bank.stages.length} de ${bank.stages.length} etapas`);
});
