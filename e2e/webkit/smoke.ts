// Takes the built app through real WebKit in Ionic's iOS mode: `npm run webkit`. It checks the engine only, with no
// Capacitor bridge or safe areas. Screenshots go to the folder given as an argument, or to test-results/webkit.
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { serve } from '../../tools/static-server';
import { bank, WWW } from '../support/content';
import { until, withWebKit } from './driver';

const SCREENSHOTS = process.argv[2] ?? 'test-results/webkit';
/** The app drops a second tap on one spot within 300 ms. */
const BETWEEN_TAPS_MS = 320;

const id = (testId) => `[data-testid=${testId}]`;

/** Ionic keeps visited pages in the document, so only what is visible counts. `host >>> inner` enters a shadow root. */
const VISIBLE = `
  const [host, inner] = arguments[0].split(' >>> ');
  const found = inner ? document.querySelector(host).shadowRoot.querySelectorAll(inner) : document.querySelectorAll(host);
  const visible = [...found].filter((element) => element.getClientRects().length > 0);`;

const NOTE_ERRORS = `
  window.errors = [];
  addEventListener('error', ({ message, target }) => errors.push(message ?? target.src), true);
  addEventListener('unhandledrejection', ({ reason }) => errors.push(String(reason)));
  console.error = (...parts) => errors.push(parts.join(' '));`;

class Learner {
  #screenshots = 0;

  constructor(send) {
    this.send = send;
  }

  run(script, ...args) {
    return this.send('POST', '/execute/sync', { script, args });
  }

  texts(selector) {
    return this.run(`${VISIBLE} return visible.map((element) => element.textContent.trim());`, selector);
  }

  sees(selector, pattern = /./) {
    return until(`${pattern} in ${selector}`, async () => (await this.texts(selector)).find((t) => pattern.test(t)));
  }

  async tap(selector, text = '') {
    const script = `${VISIBLE}
      const isSliding = document.getAnimations().some(({ playState }) => playState === 'running');
      return isSliding ? null : visible.find((element) => element.textContent.includes(arguments[1]));`;
    await sleep(BETWEEN_TAPS_MS);
    await until(`a tap on ${selector} ${text}`, async () => {
      const element = await this.run(script, selector, text);
      if (element) await this.send('POST', `/element/${Object.values(element)[0]}/click`, {});
      return element;
    });
  }

  async choose(right) {
    await this.sees(id('question-text'));
    const questionId = await this.run(`${VISIBLE} return visible.at(-1).dataset.question;`, 'app-question-card');
    const { correctIndex } = bank.byId.get(questionId);
    await this.tap(`[data-option="${(correctIndex + Number(!right)) % 3}"]`);
    await this.sees(`${id('option')}[aria-pressed=true]`);
  }

  async screenshot(name) {
    await sleep(BETWEEN_TAPS_MS);
    const picture = await this.send('GET', '/screenshot');
    writeFileSync(`${SCREENSHOTS}/${String(++this.#screenshots).padStart(2, '0')}-${name}.png`, picture, 'base64');
  }

  /** A step fails on an error in the page, or on a screen that scrolls sideways. */
  async step(name, act) {
    try {
      await act();
      assert.deepEqual(await this.run('return errors'), []);
      const overflow = `${VISIBLE} return visible.some((element) => element.scrollWidth > element.clientWidth);`;
      assert.equal(await this.run(overflow, 'main'), false, 'The screen scrolls sideways');
      console.log(`ok ${name}`);
    } finally {
      await this.screenshot(name);
    }
  }
}

async function smoke(send, url) {
  const learner = new Learner(send);
  await send('POST', '/window/rect', { width: 447, height: 900 });

  await learner.step('welcome', async () => {
    await send('POST', '/url', { url: `${url}?ionic:mode=ios` });
    await learner.run(NOTE_ERRORS);
    await learner.sees('button', /Empezar/);
    assert.equal(await learner.run('return document.documentElement.getAttribute("mode")'), 'ios');
  });
  await learner.step('calendar', async () => {
    await learner.tap('button', 'Empezar');
    await learner.tap('label', 'El B, de coche');
    await learner.tap('button', 'Continuar');
    await learner.tap('button', 'Fecha del examen');
    await learner.tap('ion-datetime.datetime-ready >>> .calendar-day-today');
  });
  await learner.step('time', async () => {
    await learner.tap('button', 'Guardar');
    await learner.tap('button', 'Fecha del examen');
    await learner.tap('button', 'Quitar fecha');
    await learner.tap('button', 'Continuar');
    await learner.tap('button', 'Hora del recordatorio');
    await learner.sees('ion-datetime.datetime-ready >>> ion-picker-column-option', /19/);
  });
  await learner.step('home', async () => {
    await learner.tap('button', 'Guardar');
    await learner.sees('button', /Hora del recordatorio 19:00/);
    await learner.tap('button', 'Ahora no');
    await learner.sees(id('countdown'), /^Sin fecha$/);
    await learner.sees(id('streak'), /^0$/);
  });
  await learner.step('practice', async () => {
    await learner.tap(id('start-smart'));
    await learner.choose(true);
    await learner.sees(id('verdict'), /^Correcto/);
    await learner.tap(id('next'));
    await learner.sees(id('position'), /^2\//);
    await learner.choose(false);
    await learner.sees(id('explanation'));
  });
  await learner.step('summary', async () => {
    await learner.tap('[aria-label=Terminar]');
    await learner.sees(id('accuracy'), /^50%$/);
  });
  await learner.step('exam', async () => {
    await learner.tap('[aria-label="Volver al inicio"]');
    await learner.tap(id('start-exam'));
    for (let number = 1; number <= 19; number++) {
      await learner.sees(id('position'), new RegExp(`^Pregunta ${number} de 20$`));
      await learner.choose(number !== 1);
      await learner.tap(id('next'));
    }
    await learner.tap('footer button', 'Corregir');
    await learner.sees('ion-alert', /1 pregunta sin responder/);
  });
  await learner.step('result', async () => {
    await learner.tap('ion-alert button', 'Corregir');
    await learner.sees(id('score'), /^18\/20$/);
    await learner.sees(id('verdict'), /^Apto$/);
  });
  await learner.step('reload', async () => {
    await learner.tap('footer button', 'Inicio');
    const seen = await learner.sees('span', /^Vistas [1-9]/);
    await send('POST', '/refresh', {});
    await learner.run(NOTE_ERRORS);
    await learner.sees('span', new RegExp(`^${seen}$`));
    await learner.sees(id('streak'), /^[12]$/);
  });
  await learner.step('stats', async () => {
    await learner.tap('[role=tab]', 'Progreso');
    await learner.sees(id('attempt'), /18\/20/);
    await until('the charts', async () => (await learner.texts('canvas')).length === 4);
  });
  await learner.step('stage', async () => {
    await learner.tap('[role=tab]', 'Teoría');
    await learner.tap(id('stage'));
    await learner.sees('article h2');
    await learner.tap(id('stage-questions'));
    await learner.choose(true);
  });
}

mkdirSync(SCREENSHOTS, { recursive: true });
const server = await serve(WWW);
try {
  await withWebKit((send) => smoke(send, server.url));
} finally {
  await server.close();
}
