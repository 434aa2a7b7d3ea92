import { expect } from '@playwright/test';
import { aStudiedProfile } from '../../src/testing/history';
import { bank } from './content';

const NOW = '2027-01-05T10:00:00+01:00';

/** A learner who has given this many answers, a hundred a day up to yesterday. */
export const aLearner = (answers, settings = {}) => aStudiedProfile(bank, { answers, now: NOW, settings });

export async function homeFigures(app) {
  await expect(app.id('readiness')).toBeVisible();
  const figures = ['countdown', 'readiness', 'streak', 'due', 'new'].map((id) => app.id(id));
  return Promise.all([...figures, app.text(/^Vistas \d+/)].map((figure) => figure.textContent()));
}

/** From Home, and back to it. */
export async function practise(app, results, start = 'start-endless') {
  await app.startPractice(start);
  await app.answerQuickly(results);
  await app.finishPractice();
}

/** From Settings. */
export async function resetProgress(app) {
  await app.tap(/^Borrar el progreso/);
  await app.tap(/^Borrar$/);
  await expect(app.id('data-status')).toHaveText('Progreso borrado.');
}
