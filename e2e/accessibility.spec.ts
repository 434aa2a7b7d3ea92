import AxeBuilder from '@axe-core/playwright';
import { createAttempt } from '../src/app/models/exam/exam';
import { storedValuesOf } from '../src/testing/history';
import { answerTo, rightThenWrong } from './support/app';
import { bank, topics } from './support/content';
import { Journey } from './support/journey';
import { expect, test } from './support/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ENGLISH =
  /\b(the|today|previous|next|select|show|hide|picker|month|year|day|hour|minute|time|back|close|cancel|done|clear|loading|january|february|monday|tuesday|undefined|null|NaN)\b/i;

const length = ({ text, options }) => text.length + options.join('').length;
const [longest] = bank.questions.filter(({ imageAsset }) => imageAsset).sort((a, b) => length(b) - length(a));
const missedLongest = [answerTo(longest, false, '2027-01-04T09:00')];

const [shortest] = bank.questions.filter(({ imageAsset }) => !imageAsset).sort((a, b) => length(a) - length(b));

function examStartingWith(first) {
  const others = bank.questions.filter((question) => question !== first).slice(0, 19);
  return createAttempt(
    'exam',
    'specific',
    [first, ...others].map(({ id }) => id),
    new Date('2027-01-05T09:59'),
  );
}

/** Has followed the plan for both tests for two weeks, and has just done today's review. */
function partWay(settings) {
  const dates = { commonTest: true, examDate: '2027-02-09', commonExamDate: '2027-02-09' };
  const journey = new Journey({ ...settings, ...dates }, '2026-12-22T09:00');
  for (let day = 22; day <= 36; day++) {
    journey.now = new Date(2026, 11, day, 9);
    journey.study(day < 36 ? Infinity : 1);
  }
  return journey;
}

/** Between them the tours call `check` on every screen, sheet and alert. */
const TOURS = {
  async onboarding(app, settings, check) {
    await app.openOnboarded({ ...settings, onboardingDone: false });
    await check('welcome', app.control('Empezar'));
    const chooser = app.page.waitForEvent('filechooser');
    await app.tap(/copia/);
    await (await chooser).setFiles({ name: 'copia.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
    await check('a refused backup', app.text(/no es una copia/));
    await app.tap('Empezar');
    await check('licence', app.control('Continuar'));
    await app.tap('Continuar');
    await check('tests and dates', app.id('tests-required'));
    await app.tap(/^Fecha del test común/);
    await check('calendar', app.page.locator('.datetime-ready'));
    await app.tap(app.page.locator('.calendar-month-year-toggle'));
    await check('month and year wheels', app.page.locator('.month-column .option-active'));
    await app.tap('Cerrar');
    await app.tap('Continuar');
    await check('reminder', app.control('Ahora no'));
    await app.tap(/^Hora del recordatorio/);
    await check('time wheels', app.page.locator('.option-active').first());
    await app.tap('Cerrar');
    await app.tap('Ahora no');
    await check('empty Home', app.id('pass-verdict').first());
    await app.tap('Plan y fecha');
    await check('plan with no date', app.text('A tu ritmo'));
    await app.pickExamDate('2027-01-20', /^Fecha del test común/);
    await check('plan for both tests', app.id('fit'));
    await app.tap('Volver');
    await app.tab('Progreso');
    await check('empty Stats', app.text('Aún no hay datos'));
  },

  async 'the tabs and the plan'(app, settings, check) {
    await app.openStudied({ answers: 600, settings: { ...settings, examDate: '2027-01-26', minutesPerDay: 10 } });
    await check('Home', app.id('pass-verdict'));
    await app.tap('Ver plan');
    await check('plan', app.page.locator('app-plan-page').getByTestId('fit'));
    await app.tap('Volver');
    await app.tab('Progreso');
    await check('Stats', app.page.locator('canvas').nth(1));
    await app.tab('Teoría');
    await check('Theory', app.id('topic').first());
    await app.tap(app.id('topic').first());
    await check('lesson', app.control('Practicar el tema'));
    await app.tap('Índice');
    await check("lesson's index", app.id('index-entry').first());
    await app.tap('Cerrar');
    await app.tap(/^Volver$/);
    await app.tap('Repaso final');
    await app.tap(/^Las preguntas que más fallas/);
    await app.tap(app.id('topic-review').first());
    await check('final review', app.id('speak').first());
    await app.tap(app.id('speak').first());
    await check('no voice', app.text(/^Falta una voz/));
  },

  async 'the course'(app, settings, check) {
    const journey = partWay(settings);
    await app.seed(storedValuesOf(journey.profile));
    await app.open();
    await check('Home with both tests', app.id('pass-verdict').nth(1));
    await app.tap('Ver plan');
    await check("today's steps", app.id('plan-step').first());
    await app.open(`/stage/${bank.stages.at(-1).topicId}/1`);
    await check("a stage's reading", app.id('stage-facts'));
    await app.startPractice('stage-questions');
    await app.answerQuickly([false, ...rightThenWrong(21)]);
    await check("a stage's summary", app.text('Etapa hecha'));
    journey.study();
    await app.seed(storedValuesOf(journey.profile));
    await app.open();
    await check('a finished day', app.id('day-done'));
  },

  async "Home's notices, a scene and the exam's guide"(app, settings, check) {
    await app.openOnboarded({ ...settings, examDate: '2027-01-15', minutesPerDay: 10 });
    await check('notice about time', app.id('time-notice'));
    await app.openWith({ answers: missedLongest, settings: { ...settings, bankAnnounced: 100 } });
    await check('notice of an update', app.id('bank-news'));
    await app.open('/exam-guide');
    await check('guide', app.titles.getByText('Cómo es el examen'));
    await app.openWith({ examAttempts: [examStartingWith(shortest)], settings });
    // Large text leaves no room for a scene.
    await check('a mock with a scene', app.id(settings.textSize ? 'timer' : 'scene'));
  },

  async 'search, the signs and the glossary'(app, settings, check) {
    await app.openOnboarded({ ...settings, commonTest: true }, '/search');
    await check('empty search', app.control('luces cortas'));
    await app.tap('luces cortas');
    await check('results', app.text('Mejores resultados'));
    await app.tap(app.page.locator('[data-kind=question]').first());
    await check('a question', app.id('explanation'));
    await app.open('/glossary;term=Arcén');
    await check('glossary', app.id('meaning'));
    await app.open('/signs');
    await check('families', app.id('sign-family').first());
    await app.tap(/^Nuevas en 2025/);
    await check('a family', app.id('sign').first());
    await app.open('/signs/R-104');
    await app.tap(app.page.locator('.term-mark').first());
    await check('a sign, with a term open', app.control('Cerrar'));
    await app.tap('Cerrar');
    await app.startPractice('practise-sign');
    await check('drill', app.id('question-text'));
    await app.answerQuickly([false, ...rightThenWrong(9)]);
    await check("the drill's summary", app.id('answered'));
  },

  async practice(app, settings, check) {
    await app.openWith({ answers: missedLongest, settings }, '/practice/mistakes');
    await check('question', app.id('question-text'));
    await app.tap(/Ampliar la imagen/);
    await check('zoom', app.control('Ver entera'));
    await app.tap('Cerrar');
    await app.choose(false);
    await check('wrong answer', app.id('explanation'));
    await app.next();
    await check('summary', app.id('answered'));
    await app.tap('Volver al inicio');
    await app.startPractice('start-mistakes');
    await app.choose(true);
    await check('right answer', app.id('explanation'));
    await app.finishPractice();
    await app.tap(app.id('start-mistakes'));
    await check('no mistakes', app.text('Sin errores pendientes'));
  },

  async 'the exam'(app, settings, check) {
    await app.openWith({ examAttempts: [examStartingWith(longest)], settings });
    await app.choose(false);
    await app.tap('Dudosa');
    await check('question', app.id('timer'));
    await app.answerQuickly([false, ...rightThenWrong(17)]);
    await app.tap('Todas las preguntas');
    await check('grid', app.control(/^Pregunta 20/));
    await app.tap('Cerrar');
    await app.tap('Salir del simulacro');
    await check('leaving', app.control(/^Salir$/));
    await app.tap(/^Salir$/);
    await check('Home with an exam running', app.control('Volver al simulacro'));
    await app.tap('Volver al simulacro');
    await app.page.clock.fastForward('17:00');
    await check('last minutes', app.text('Quedan menos de dos minutos.'));
    await app.tap('Corregir');
    await check('blanks', app.control('Seguir'));
    await app.tap('Corregir');
    await app.page.getByRole('radio', { name: 'Solo fallos' }).check();
    await check('result', app.id('score'));
  },

  async 'Settings and the day after'(app, settings, check) {
    await app.openOnboarded({ ...settings, examDate: '2027-01-04' });
    await check('post-exam card', app.control('He aprobado'));
    await app.tap('He suspendido');
    await check('failed', app.text('A la próxima'));
    await app.tap('Ajustes');
    await app.page.getByRole('textbox').fill('0');
    await check('Settings', app.text(/número entero/));
    await app.tap(/^Borrar el progreso/);
    await check('reset', app.control('Cancelar'));
    await app.tap('Cancelar');
    await app.tap(/^Acerca de/);
    await check('About', app.id('question-count'));
    await app.tap(/^Ver las licencias/);
    await check('licences', app.page.locator('iframe'));
    await app.openOnboarded({ ...settings, examDate: '2027-01-04' });
    await app.tap('He aprobado');
    await check('chequered flag', app.page.getByRole('img', { name: 'Bandera a cuadros' }));
  },
};

/** A `check` for a tour, which waits for the stop to be on show and at rest. */
const atEachStop = (app, inspect) => (name, landmark) =>
  test.step(name, async () => {
    await expect(landmark).toBeVisible();
    await expect(app.titles).toHaveCount(1);
    await app.page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
    await inspect(name);
  });

async function violations(page) {
  // axe takes a footer that lies under an open sheet to be covering the sheet's button.
  await page.addStyleTag({ content: 'app-page:has(dialog[open]) > footer { visibility: hidden }' });
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.target} ${node.failureSummary}`));
}

/** From Chromium's own accessibility tree, which sees into shadow roots as a screen reader does. */
async function englishNames(page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  await session.detach();
  return nodes
    .filter(({ ignored }) => !ignored)
    .flatMap(({ name, description }) => [name?.value, description?.value])
    .filter((words) => ENGLISH.test(words ?? '') && !words.includes('Barlow'));
}

/** What sticks out of the screen or of its own box. The zoom and the calendar scroll sideways by design. */
const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('html, body *')]
      .filter((element) => element.checkVisibility() && !element.closest('.frame, .screen-reader-only, svg, app-meter'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const clips = element.matches('html, main, dialog, header, .board, .button, .alert-wrapper, .alert-button');
        return left < -1 || right > innerWidth + 1 || (clips && element.scrollWidth > element.clientWidth + 1);
      })
      .map((element) => `${element.localName}.${element.className}: ${element.textContent.slice(0, 40)}`),
  );

/** Words of titles and controls that are split over two lines. A question's longest words are hyphenated instead. */
const brokenWords = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('h1, .button, .row > .text, .alert-wrapper *')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1 ? word : [];
        }),
      ),
  );

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: axe finds nothing in either theme, and no name is in English`, async ({ app, page }) => {
    test.slow();
    const check = atEachStop(app, async (stop) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await violations(page), `${stop}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await englishNames(page), stop).toEqual([]);
    });
    await tour(app, {}, check);
  });
}

test.describe('at 320×568 with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name}: nothing scrolls sideways, and no word breaks`, async ({ app, page }) => {
      const check = atEachStop(app, async (stop) => {
        expect.soft(await overflowing(page), stop).toEqual([]);
        expect.soft(await brokenWords(page), stop).toEqual([]);
      });
      await tour(app, { textSize: 200 }, check);
    });
  }

  test('a dialog shows its whole text, upright or not, with its buttons side by side', async ({ app, page }) => {
    await app.openOnboarded({ textSize: 200 }, '/settings');
    await app.tap(/^Borrar el progreso/);
    const hiddenHeight = (message) => message.scrollHeight - message.clientHeight;
    expect(await page.locator('.alert-message').evaluate(hiddenHeight)).toBe(0);
    const [no, yes] = [await app.control('Cancelar').boundingBox(), await app.control('Borrar').boundingBox()];
    expect(no.y).toBe(yes.y);
    expect(no.x).toBeLessThan(yes.x);
    await page.setViewportSize({ width: 640, height: 360 });
    await expect.poll(() => page.locator('.alert-message').evaluate(hiddenHeight)).toBe(0);
  });

  test("Home shows the day's button without scrolling", async ({ app }) => {
    await app.openOnboarded({ textSize: 200, commonTest: true });
    await expect(app.id('start-plan')).toBeInViewport({ ratio: 0.95 });
  });

  test('no lesson scrolls sideways', async ({ app, page }) => {
    await app.openOnboarded({ textSize: 200 });
    for (const { id, order } of topics) {
      await page.goto(`${app.url}#/topic/${id}`);
      await app.expectScreen(`Tema ${order}`);
      await expect.poll(() => overflowing(page), id).toEqual([]);
    }
  });

  test('the longest question with a picture can be read, with the timer and buttons in reach', async ({ app }) => {
    await app.openWith({ examAttempts: [examStartingWith(longest)], settings: { textSize: 200 } });
    await expect(app.page.locator('body')).toHaveCSS('font-size', '32px');
    await expect(app.id('question-text')).toHaveText(longest.text);
    const controls = ['Salir del simulacro', 'Corregir', 'Todas las preguntas', 'Siguiente'];
    for (const part of [app.id('question-text'), app.control(/Ampliar/), ...(await app.id('option').all())]) {
      await part.scrollIntoViewIfNeeded();
      await expect(part).toBeInViewport();
      expect(await part.evaluate((box) => box.scrollWidth - box.clientWidth)).toBeLessThanOrEqual(1);
      for (const fixed of [app.id('timer'), ...controls.map((name) => app.control(name))])
        await expect(fixed).toBeInViewport({ ratio: 0.95 });
    }
    expect((await app.page.getByRole('main').boundingBox()).height).toBeGreaterThan(568 / 2);
  });
});

test.describe('by keyboard alone', () => {
  test.use({ isMobile: false, hasTouch: false });

  const expectFocusOnShow = (page) =>
    expect
      .poll(
        () => page.evaluate(() => document.activeElement !== document.body && document.activeElement.checkVisibility()),
        'the focus is on something on show',
      )
      .toBe(true);

  /** Tabs to the control, and presses Enter. */
  async function press(page, control, key = 'Tab') {
    await expect(control).toBeVisible();
    await expect(page.locator('h1').filter({ visible: true })).toHaveCount(1);
    const hasFocus = () => control.evaluate((element) => element.matches(':focus'));
    for (let tabs = 0; tabs < 30 && !(await hasFocus()); tabs++) await page.keyboard.press(key);
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  }

  test('onboarding announces each step', async ({ app, page }) => {
    await app.open();
    for (const [button, title] of [
      ['Empezar', 'Tu permiso'],
      ['Continuar', 'Tu examen'],
      ['Continuar', 'Un aviso al día'],
    ]) {
      await press(page, app.control(button));
      await expect(page.getByRole('heading', { name: title })).toBeFocused();
    }
    await press(page, app.control('Ahora no'));
    await expect(app.id('readiness')).toBeVisible();
    await expectFocusOnShow(page);
  });

  test('a practice announces each question and verdict, and never loses the focus', async ({ app, page }) => {
    await app.openOnboarded();
    await press(page, app.id('start-smart'));
    await app.expectScreen('Práctica inteligente');
    await expectFocusOnShow(page);
    await press(page, app.id('option').first());
    await expect(page.getByRole('status')).toHaveText(/Correcto|Incorrecto/);
    await expect(app.id('option').first()).toBeFocused();

    await press(page, app.control('Ver en la teoría'));
    await app.expectScreen(/^Tema/);
    await expectFocusOnShow(page);
    await press(page, app.control('Volver a la pregunta'));
    await app.expectScreen('Práctica inteligente');
    await expectFocusOnShow(page);
    await press(page, app.id('next'));
    await expect(app.id('position')).toHaveText(/^2\//);
    await expect(app.id('question-text')).toBeFocused();

    await press(page, app.control('Terminar'), 'Shift+Tab');
    await app.expectScreen('Resumen');
    await expectFocusOnShow(page);
    await press(page, app.control('Volver al inicio'));
    await app.expectScreen('Teórica Moto');
    await expectFocusOnShow(page);
  });

  test('an exam can be sat, and never loses the focus', async ({ app, page }) => {
    await app.openOnboarded();
    await press(page, app.id('start-exam'));
    await app.expectScreen('Simulacro');
    await expectFocusOnShow(page);
    await press(page, app.option((await app.question()).correctIndex));
    for (const button of ['Siguiente', 'Pregunta anterior']) {
      await press(page, app.control(button));
      await expect(app.id('question-text')).toBeFocused();
    }
    await press(page, app.control('Todas las preguntas'));
    await press(page, app.control(/^Pregunta 20/));
    await expect(app.id('position')).toHaveText('Pregunta 20 de 20');
    await expect(app.id('question-text')).toBeFocused();

    await press(page, app.control('Corregir'));
    await expect(page.locator('ion-alert:focus-within')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.locator('ion-alert')).toHaveCount(0);
    await expect(app.control('Corregir')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.locator('ion-alert:focus-within')).toBeVisible();
    await press(page, app.control('Corregir'));
    await expect(app.id('score')).toHaveText('1/20');
    await app.expectScreen('Resultado');
    await expectFocusOnShow(page);
  });

  test('the post-exam card keeps the focus when its buttons go', async ({ app, page }) => {
    await app.openOnboarded({ examDate: '2027-01-04' });
    await press(page, app.control('He suspendido'));
    await expect(app.text('A la próxima')).toBeVisible();
    await expectFocusOnShow(page);
  });
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, the app ${moves ? 'moves' : 'keeps still'}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openOnboarded();
    await page.evaluate(() => {
      const note = () => (document.body.dataset.moved = 'true');
      const { animate } = Element.prototype;
      Element.prototype.animate = function (frames, options) {
        if (options.duration) note();
        return animate.call(this, frames, options);
      };
      for (const event of ['transitionrun', 'animationstart']) document.addEventListener(event, note);
    });
    await app.startPractice('start-smart');
    await app.answer([true]);
    await app.finishPractice();
    expect(await page.evaluate(() => 'moved' in document.body.dataset)).toBe(moves);
  });
}
