import { storedValuesOf } from '../src/testing/history';
import { Journey } from './support/journey';
import { expect, test } from './support/phone';

const numberIn = (text, pattern = /(\d+)/) => Number(pattern.exec(text)?.[1] ?? 0);
const total = (texts, pattern) => texts.reduce((sum, text) => sum + numberIn(text, pattern), 0);

/** Opens the app as the learner stands, and holds Home, the plan, Progreso and tonight's reminder to one story. */
async function expectOneStory({ app, page, phone }, journey) {
  await app.kill();
  await page.clock.setSystemTime(journey.now);
  await app.seed(storedValuesOf(journey.profile));
  await app.open();
  const { dated, next } = journey.plan();
  const figure = async (id) => numberIn(await app.id(id).textContent());
  const [left, reviews, fresh] = [await figure('for-today'), await figure('due'), await figure('new')];
  expect(left).toBe(reviews + fresh);
  await expect(app.id('pass-verdict')).toHaveCount(journey.syllabuses.length);
  const verdict = await app.id('pass-verdict').first().textContent();

  const rows = await app.id('day-step').allTextContents();
  const minutes = next ? await figure('minutes-left') : 0;
  expect(rows.length).toBeLessThanOrEqual(3);
  expect(total(rows, /(\d+) min/)).toBe(minutes);
  const review = rows.filter((row) => /Repaso|Calentamiento/.test(row) && !row.includes('Hecho'));
  expect(total(review, /(\d+) pregunta/)).toBe(reviews);
  await expect(app.id('start-plan')).toHaveCount(Number(!!next));
  if (next) await expect(app.id('start-plan')).toBeInViewport();
  else expect(left).toBe(0);
  await expect(app.id('start-exam').or(app.id('start-exam-common')).last()).toBeInViewport({ ratio: 1 });
  const notice = await app.id('time-notice').count();

  const tonight = () => phone.notifications.pending.find(({ id }) => id % 100 === journey.now.getDate() && id > 100);
  const isToday = (reminder) => Math.floor(reminder?.id / 100) % 100 === journey.now.getMonth() + 1;
  const said = () => (isToday(tonight()) ? tonight().body : 'nothing');
  const expected = !next ? 'nothing' : reviews ? `Tienes ${reviews} repaso` : /preguntas nuevas|simulacro/;
  await expect.poll(said).toMatch(expected);

  await app.tap(/^(Ver plan|Plan y fecha)$/);
  await expect(app.id('plan-today')).toContainText(next ? `Hoy${minutes} min` : /Hecho por hoy|Suerte/);
  if (notice) await expect(app.id('fit').last()).not.toHaveText(/Llegas a tiempo/);
  await app.tap('Volver');
  await app.expectScreen('Teórica Moto');
  if (!journey.profile.totals.answerCount) return { notice };

  await app.tab('Progreso');
  await app.expectScreen('Progreso');
  const mark = /\d+ de [23]0/.exec(verdict)?.[0];
  if (mark && journey.syllabuses.length === 1) await expect(page.locator('app-stats-page')).toContainText(mark);
  if (journey.syllabuses.length === 1 || !dated) {
    await expect(app.id('forecast').getByRole('listitem').first()).toContainText(`: ${reviews} repaso`);
  }
  return { notice };
}

/** Looks at the app on each of `days` before studying, and on every fourth after it too. Returns the days with a notice. */
async function follow(fixtures, settings, { days, skipped = [], cutShort = [] }) {
  fixtures.phone.notifications.permission = 'granted';
  const journey = new Journey({ remindersOn: true, reminderTime: '17:00', ...settings }, '2027-01-05T09:00');
  const noticed = [];
  for (let day = 0; day <= days; day++) {
    await test.step(`day ${day}`, async () => {
      journey.now = new Date(2027, 0, 5 + day, 9);
      if (skipped.includes(day)) return;
      if ((await expectOneStory(fixtures, journey)).notice) noticed.push(day);
      journey.study(cutShort.includes(day) ? 2 : Infinity);
      if (day % 4 === 0) await expectOneStory(fixtures, journey);
    });
  }
  return { journey, noticed };
}

test.use({ viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' });
test.slow();

test('both tests in four weeks, with days skipped', async ({ app, page, phone }) => {
  const settings = { commonTest: true, sharedDate: true, examDate: '2027-02-02', commonExamDate: '2027-02-02' };
  const course = { days: 28, skipped: [3, 4, 10, 11, 17, 22], cutShort: [8] };
  const { journey } = await follow({ app, page, phone }, settings, course);
  expect(Object.keys(journey.profile.cardStates).length).toBeGreaterThan(1400);
});

test('one test in five days', async ({ app, page, phone }) => {
  const { journey, noticed } = await follow({ app, page, phone }, { examDate: '2027-01-10' }, { days: 5 });
  expect(noticed).toEqual([]);
  const frequent = journey.syllabuses[0].questions.filter((question) => question.frequent);
  expect(Object.keys(journey.profile.cardStates).length).toBeGreaterThan(700);
  expect(frequent.filter(({ id }) => !journey.profile.cardStates[id])).toEqual([]);
});

test('no date', async ({ app, page, phone }) => {
  const { journey } = await follow({ app, page, phone }, {}, { days: 10, skipped: [2, 3], cutShort: [4] });
  expect(journey.profile.examAttempts).toHaveLength(1);
});
