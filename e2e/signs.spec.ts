import { answerTo, rightThenWrong } from './support/app';
import { bank, signs } from './support/content';
import { disconnect, test as siteTest } from './support/site';
import { expect, test } from './support/test';

siteTest('offline, a sign is practised with its look-alikes, and its family shows it', async ({ app, server }) => {
  const [dangers] = signs;
  const tile = (code) => app.id('sign').filter({ hasText: `${code} ` });
  await app.openOnboarded();
  await disconnect(app, server);
  await app.open('/tabs/theory');
  await app.tap(/^\s*Señales$/);
  await app.tap(app.id('sign-family').filter({ hasText: dangers.title }));
  await expect(app.id('sign')).toHaveCount(dangers.signs.length);
  await app.tap(tile('P-15a'));
  await expect(app.id('meaning')).toContainText('resalte');

  await app.startPractice('practise-sign');
  await expect(app.control('Glosario de la pregunta')).toBeHidden();
  expect((await app.choose(false)).signId).toBe('P-15a');
  await app.tap('Ver la señal y sus parecidas');
  await expect(app.text('La última vez la fallaste.')).toBeVisible();
  await app.tap(/^Volver$/);
  await app.next();
  const others = await app.answer([true, true]);
  expect(others.map(({ signId }) => signId).sort()).toEqual(['P-15b', 'P-30']);
  await expect(app.text('2 de 3 bien')).toBeVisible();
  await expect(app.id('review')).toHaveCount(1);
  await expect(app.id('day-progress')).toHaveCount(0);

  await app.tap(/^Volver$/);
  await app.expectScreen('Señal');
  await app.tap(/^Volver$/);
  await expect(app.id('signs-known')).toHaveText(`2 de ${dangers.signs.length} acertadas`);
  await expect(tile('P-15a').getByRole('img', { name: 'Fallada' })).toBeVisible();
  await expect(tile('P-15b').getByRole('img', { name: 'Acertada' })).toBeVisible();
  await app.startPractice('practise-family');
  expect((await app.question()).signId).toBe('P-15a');

  await app.saved();
  await app.open();
  await expect(app.id('streak')).toContainText('1');
});

test('the sign drill moves no count, plan or estimate, today or tomorrow', async ({ app, page }) => {
  const [today, tomorrow] = ['2027-01-05T10:00:00+01:00', '2027-01-06T10:00:00+01:00'];
  const start = Date.parse('2027-01-04T09:00:00+01:00');
  /** Twenty seconds apart, yesterday and this morning, so the day is earned with or without the drill. */
  const answers = bank.questions
    .slice(0, 160)
    .map((question, index) =>
      answerTo(question, index % 4 > 0, start + index * 20_000 + Number(index >= 155) * 86_400_000),
    );
  const learner = { answers, settings: { examDate: '2027-01-26' } };

  async function figures() {
    const read = async (time, route, testId) => {
      await app.reopenAt(time, route);
      await expect(app.id(testId).first()).toBeVisible();
      await page.clock.runFor(2000);
      return page.locator('main').filter({ visible: true }).innerText();
    };
    return [
      await read(today, '', 'pass-verdict'),
      await read(today, '/tabs/stats', 'estimate'),
      await read(tomorrow, '/plan', 'plan-day'),
    ];
  }

  await app.openWith(learner);
  const before = await figures();
  await app.reopenAt(today, '/practice/signs');
  const first = await app.answerQuickly(rightThenWrong(7, 3));
  await app.tap('Otra ronda');
  const second = await app.answerQuickly(rightThenWrong(10));
  expect(second.slice(0, 3)).toEqual(first.slice(7));
  expect((await app.saved()).answers.filter(({ mode }) => mode === 'signs')).toHaveLength(20);
  expect(await figures()).toEqual(before);
});
