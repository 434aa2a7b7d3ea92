import { sceneOf } from '../src/app/models/bank/scene';
import { createAttempt } from '../src/app/models/exam/exam';
import { bank, scenes } from './support/content';
import { expect, test } from './support/test';

const length = ({ text, options }) => [text, ...options].join().length;
const plain = bank.questions.filter(({ imageAsset }) => !imageAsset).sort((a, b) => length(a) - length(b));
const [short, long, pictured] = [plain[0], plain.at(-1), bank.questions.find(({ imageAsset }) => imageAsset)];
const ids = [short, long, pictured, ...plain.slice(1, 18)].map(({ id }) => id);
const examAttempts = [createAttempt('exam', 'specific', ids, new Date('2027-01-05T09:59'))];

test.use({ viewport: { width: 360, height: 640 } });

test('a mock shows a scene where a question has no picture and the options leave room', async ({ app, page }) => {
  const overflow = () => page.getByRole('main').evaluate((main) => main.scrollHeight - main.clientHeight);
  await app.openWith({ examAttempts });
  await expect(app.id('scene')).toHaveAttribute('src', `assets/content/${sceneOf(scenes, short)}`);
  await expect(app.id('scene')).toHaveAttribute('alt', '');
  expect(await overflow()).toBe(0);

  await page.setViewportSize({ width: 640, height: 360 });
  await expect(app.id('scene')).toHaveCount(0);
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(app.id('scene')).toBeVisible();

  for (const { text } of [long, pictured]) {
    await app.next();
    await expect(app.id('question-text')).toHaveText(text);
    await expect(app.id('scene')).toHaveCount(0);
  }

  await app.submitExam();
  await expect(app.id('review').first()).toBeVisible();
  await expect(app.id('scene')).toHaveCount(0);
});

test.describe('with files missing', () => {
  test.use({ expectedErrors: /404/ });

  for (const file of ['scenes.json', 'scene-*.svg']) {
    test(`a mock goes on without ${file}, and shows no broken picture`, async ({ app, page }) => {
      await page.route(`**/${file}`, (route) => route.fulfill({ status: 404 }));
      await app.openWith({ examAttempts });
      await app.choose();
      await expect(app.id('scene')).toHaveCount(0);
    });
  }
});
