import { expect } from '@playwright/test';
import { DEFAULT_SETTINGS } from '../../src/app/models/settings';
import { bank } from './content';
import { readKeys, writeKeys } from './database';

/** A file on the app's origin that runs none of its code. */
const QUIET_PAGE = 'icons/icon.svg';

/** Uses the app as a learner would. Ionic keeps visited pages in the document, so only what is visible counts. */
export class App {
  constructor(page, url) {
    this.page = page;
    this.url = url;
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
    return named(this.page.locator('ion-alert, dialog[open], body:not(:has(ion-alert, dialog[open]))'));
  }

  /** Waits out the slide between pages, and the moment in which a tap on the same spot is a double tap. */
  async tap(target) {
    const locator = typeof target === 'string' || target instanceof RegExp ? this.control(target) : target;
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    const spot = [x + width / 2, y + height / 2];
    if (this.lastSpot && Math.hypot(spot[0] - this.lastSpot[0], spot[1] - this.lastSpot[1]) < 30)
      await this.page.waitForTimeout(320);
    this.lastSpot = spot;
    await locator.click();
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
    await this.seed({ settings: { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings } });
    await this.open(route);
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

  async pickExamDate(day) {
    const [year, month, date] = day.split('-').map(Number);
    await this.tap(/^Fecha del examen/);
    const calendar = this.page.locator('ion-datetime.datetime-ready');
    const wanted = `.calendar-month:nth-child(2) [data-day="${date}"][data-month="${month}"][data-year="${year}"]`;
    await expect(async () => {
      if ((await calendar.locator(wanted).count()) === 0)
        await calendar.getByRole('button', { name: 'Mes siguiente' }).click();
      await calendar.locator(wanted).click({ timeout: 1000 });
    }).toPass();
    await this.tap('Guardar');
  }

  async onboard({ examDate, reminders = false } = {}) {
    await this.tap('Empezar');
    if (examDate) await this.pickExamDate(examDate);
    await this.tap('Continuar');
    await this.tap(reminders ? 'Activar recordatorios' : 'Ahora no');
    await expect(this.id('readiness')).toBeVisible();
  }

  /** The bank's record of the question on show. */
  async question() {
    const text = (await this.id('question-text').textContent()).trim();
    const shown = await this.id('option').allTextContents();
    return bank.questions.find(
      (q) => q.text === text && q.options.every((option, index) => shown[index].includes(option)),
    );
  }

  /** Picks the right option, or a wrong one, in practice or in an exam. Returns the question. */
  async choose(right = true) {
    const question = await this.question();
    const option = this.id('option').nth((question.correctIndex + Number(!right)) % 3);
    await this.tap(option);
    await expect(option).toHaveAttribute('aria-pressed', 'true');
    return question;
  }

  /** Taps "Siguiente", and waits for the question on show to go. */
  async next() {
    const state = () =>
      this.page.evaluate(
        () => location.hash + [...document.querySelectorAll('[data-testid=position]')].at(-1)?.textContent,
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
}
