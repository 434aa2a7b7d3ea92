import { expect } from '@playwright/test';
import { createAnswer } from '../../src/app/models/answer';
import { NEW_PROFILE, recordAnswers } from '../../src/app/models/profile/profile';
import { DEFAULT_SETTINGS } from '../../src/app/models/settings';
import { aStudiedProfile, storedValuesOf } from '../../src/testing/history';
import { askable, bank } from './content';
import { readKeys, writeKeys } from './database';

/** A file on the app's origin that runs none of its code. */
const QUIET_PAGE = 'icons/icon.svg';

/** A past answer to one of the bank's questions. `at` without an offset is local time. */
export const answerTo = (question, right, at) =>
  createAnswer(question, (question.correctIndex + Number(!right)) % 3, {
    id: `${question.id}-${at}`,
    mode: 'endless',
    at: new Date(at),
  });

/** Results for `answer`: so many right, then so many wrong. */
export const rightThenWrong = (right, wrong = 0) => [...Array(right).fill(true), ...Array(wrong).fill(false)];

/** Uses the app as a learner would. Ionic keeps visited pages in the document, so only what is visible counts. */
export class App {
  constructor(page, url) {
    this.page = page;
    this.url = url;
    /** There are two while one page slides over another. */
    this.titles = page.locator('h1').filter({ visible: true });
  }

  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A button or a link, in the dialog on show if there is one. */
  control(name) {
    const named = (scope) => scope.getByRole('button', { name }).or(scope.getByRole('link', { name }));
    const found = named(this.page.locator('ion-alert, dialog[open], body:not(:has(ion-alert, dialog[open]))'));
    // An option or a picture's description may happen to contain the same word.
    const content = typeof name === 'string' ? '[data-testid=option], app-content-image > *' : '[data-testid=option]';
    return found.and(this.page.locator(`:not(${content})`));
  }

  /** Waits out the slide between pages, and the moment in which a tap on the same spot is a double tap. */
  async tap(target) {
    const locator = typeof target === 'string' || target instanceof RegExp ? this.control(target) : target;
    await expect(this.titles.nth(1)).toBeHidden();
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    const spot = [x + width / 2, y + height / 2];
    if (this.lastSpot && Math.hypot(spot[0] - this.lastSpot[0], spot[1] - this.lastSpot[1]) < 30)
      await this.page.waitForTimeout(320);
    this.lastSpot = spot;
    await locator.click();
  }

  /** From here on, time passes only by `page.clock.runFor`, however loaded the machine is. */
  async pauseClock() {
    await this.page.clock.pauseAt((await this.now()) + 20_000);
    await this.page.clock.runFor(1000);
  }

  /** Two touches on one spot, each followed by 80 ms of the paused clock. */
  async doubleTap(locator) {
    await locator.tap({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    for (let touch = 0; touch < 2; touch++) {
      await this.page.touchscreen.tap(x + width / 2, y + height / 2);
      await this.page.clock.runFor(80);
    }
  }

  async tab(name) {
    await this.tap(this.page.getByRole('tab', { name }));
  }

  /** A cold start. */
  async open(route = '') {
    await this.kill();
    await this.page.goto(route ? `${this.url}#${route}` : this.url);
    await expect(this.page.locator('#shell')).toHaveCount(0);
  }

  /** Ends the app without warning. Call `saved` first to let it finish writing. */
  async kill() {
    await this.page.goto(this.url + QUIET_PAGE);
  }

  /** Stores these keys while the app is not running. */
  async seed(values) {
    await this.kill();
    await writeKeys(this.page, values);
  }

  /** Opens the app as someone who has been through onboarding and done nothing else. */
  async openOnboarded(settings = {}, route = '') {
    await this.openWith({ settings }, route);
  }

  /** Opens the app as someone who has given these answers. */
  async openWith({ answers = [], examAttempts = [], settings = {} }, route = '') {
    const onboarded = { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings };
    await this.seed(storedValuesOf(recordAnswers({ ...NEW_PROFILE, settings: onboarded, examAttempts }, answers)));
    await this.open(route);
  }

  /** Opens the app on the history that `aStudiedProfile` makes of these options, and returns that profile. */
  async openStudied(options, route = '') {
    await this.kill();
    const profile = aStudiedProfile(bank, { now: await this.now(), ...options });
    await writeKeys(this.page, storedValuesOf(profile));
    await this.open(route);
    return profile;
  }

  /** Closes the app once it has saved, and opens it again at this time. */
  async reopenAt(time, route = '') {
    await this.saved();
    await this.kill();
    await this.page.clock.setSystemTime(new Date(time));
    await this.open(route);
  }

  now() {
    return this.page.evaluate(() => Date.now());
  }

  /** Waits until the screen with this title is the only one on show. */
  async expectScreen(title) {
    await expect(this.titles).toHaveText([title]);
  }

  /** The stored keys, once the app has finished writing. */
  async saved() {
    const isIdle = async () => {
      await navigator.locks.request('saved-data', () => undefined);
      const { held, pending } = await navigator.locks.query();
      return held.length + pending.length === 0;
    };
    await expect.poll(() => this.page.evaluate(isIdle)).toBe(true);
    return readKeys(this.page);
  }

  async pickExamDate(day, field = /^Fecha del examen/) {
    const [year, month, date] = day.split('-').map(Number);
    await this.tap(field);
    const calendar = this.page.locator('ion-datetime.datetime-ready');
    const wanted = `.calendar-month:nth-child(2) [data-day="${date}"][data-month="${month}"][data-year="${year}"]`;
    const title = calendar.locator('.calendar-month-year-toggle');
    for (let shown = await title.textContent(); !(await calendar.locator(wanted).count());) {
      await calendar.getByRole('button', { name: 'Mes siguiente' }).click();
      await expect(title).not.toHaveText(shown);
      shown = await title.textContent();
    }
    await calendar.locator(wanted).click();
    await this.tap('Guardar');
  }

  async onboard({ examDate, reminders = false, held = 'El B, de coche' } = {}) {
    await this.tap('Empezar');
    await this.page.getByRole('radio', { name: held, exact: true }).check();
    await this.tap('Continuar');
    if (examDate && held === 'Ninguno') await this.tap(this.id('shared-date'));
    if (examDate) await this.pickExamDate(examDate, /^Fecha de(l examen| los dos test)/);
    await this.tap('Continuar');
    await this.tap(reminders ? 'Activar recordatorios' : 'Ahora no');
    await expect(this.id('readiness')).toBeVisible();
  }

  /** The bank's record of the question on show. */
  async question() {
    const card = this.page.locator('app-question-card').filter({ visible: true });
    return askable.byId.get(await card.getAttribute('data-question'));
  }

  /** The option on show that has this index in the bank, wherever it was shuffled to. */
  option(index) {
    return this.id('option').and(this.page.locator(`[data-option="${index}"]`));
  }

  /** Picks the right option, or a wrong one, in practice or in an exam. Returns the question. */
  async choose(right = true) {
    const question = await this.question();
    const option = this.option((question.correctIndex + Number(!right)) % 3);
    await this.tap(option);
    await expect(option).toHaveAttribute('aria-pressed', 'true');
    return question;
  }

  /** Taps "Siguiente", and waits for the question on show to go. The total after the slash can change by itself. */
  async next() {
    const state = () =>
      this.page.evaluate(
        () =>
          location.hash + [...document.querySelectorAll('[data-testid=position]')].at(-1)?.textContent.split('/')[0],
      );
    const before = await state();
    await this.tap(this.id('next'));
    await expect.poll(state).not.toBe(before);
  }

  /** Answers one question for each result (true is right), moving on after each unless it is the exam's last. */
  async answer(results) {
    const questions = [];
    for (const right of results) {
      questions.push(await this.choose(right));
      if (await this.id('next').count()) await this.next();
    }
    return questions;
  }

  /** As `answer`, but from inside the page, for long runs. It stops early if the practice ends. */
  async answerQuickly(results) {
    await expect(this.id('option')).toHaveCount(3);
    const run = async ([json, results]) => {
      const keys = JSON.parse(json);
      const shown = (id) =>
        [...document.querySelectorAll(`[data-testid=${id}]`)].filter((element) => element.checkVisibility());
      const place = () => location.hash + shown('position')[0]?.textContent.split('/')[0];
      const until = async (holds) => {
        while (!holds()) await new Promise((resolve) => setTimeout(resolve));
      };
      const [route, ids] = [location.hash, []];
      for (const right of results) {
        if (location.hash !== route) break;
        const card = shown('question-text')[0].closest('app-question-card');
        const id = card.dataset.question;
        const option = card.querySelector(`[data-option="${(keys[id] + Number(!right)) % 3}"]`);
        option.click();
        await until(() => option.ariaPressed === 'true');
        ids.push(id);
        const [before, [next]] = [place(), shown('next')];
        next?.click();
        await until(() => !next || place() !== before);
      }
      return ids;
    };
    const keys = Object.fromEntries(askable.questions.map(({ id, correctIndex }) => [id, correctIndex]));
    const ids = await this.page.evaluate(run, [JSON.stringify(keys), results]);
    return ids.map((id) => askable.byId.get(id));
  }

  /** From Home. */
  async startExam(testId = 'start-exam') {
    await this.tap(this.id(testId));
    await this.expectScreen('Simulacro');
  }

  /** From Home, or another screen with that control. */
  async startPractice(testId) {
    await this.tap(this.id(testId));
    await expect(this.id('option')).toHaveCount(3);
    await expect(this.titles).toHaveCount(1);
  }

  /** Leaves a practice in which something was answered, by way of its summary. */
  async finishPractice() {
    await this.tap('Terminar');
    await this.expectScreen('Resumen');
    await this.tap(/inicio$/i);
    await this.expectScreen('Teórica Moto');
  }

  /** Hands in the exam on show. */
  async submitExam() {
    await this.tap('Corregir');
    await expect(this.page.getByRole('alertdialog')).toBeVisible();
    await this.tap('Corregir');
    await this.expectScreen('Resultado');
  }
}
