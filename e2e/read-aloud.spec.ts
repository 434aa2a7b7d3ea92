import { spoken } from '../src/app/models/speech';
import { topics } from './support/content';
import { expect, test } from './support/phone';
import { disconnect, test as webTest } from './support/site';

/** What should be said of the question on show, taken from the screen. */
async function questionOnShow(app) {
  const options = await app.id('option').locator('.wording').allTextContents();
  const lines = options.map((option, place) => `Opción ${'ABC'[place]}: ${option.trim()}`);
  return [await app.id('question-text').textContent(), ...lines].map(spoken);
}

for (const platform of ['android', 'ios']) {
  test.describe(platform, () => {
    test.use({ platform });

    test('a tap reads what is shown with a local voice, until it is stopped or left', async ({ app, phone }) => {
      const { speech } = phone;
      await app.openOnboarded({}, '/practice/endless');
      await app.tap('Escuchar la pregunta');
      await expect.poll(() => speech.texts).toEqual(await questionOnShow(app));
      expect(new Set(speech.said.map(({ voice }) => voice))).toEqual(new Set(['es-es-x-eed-local']));

      const question = await app.choose(false);
      await app.tap('Escuchar la explicación');
      const right = `La respuesta correcta es: ${question.options[question.correctIndex]}`;
      await expect.poll(() => speech.texts.slice(4)).toEqual([right, question.explanation].map(spoken));

      speech.isSlow = true;
      const interruptions = [
        () => app.tap('Dejar de leer'),
        () => phone.whileAway(() => undefined),
        () => app.next(),
        () => app.tap('Terminar'),
      ];
      for (const interrupt of interruptions) {
        const before = speech.said.length;
        await app.tap(/^Escuchar/);
        await expect.poll(() => speech.isSpeaking).toBe(true);
        await interrupt();
        await expect.poll(() => speech.isSpeaking).toBe(false);
        await expect(app.control('Dejar de leer')).toHaveCount(0);
        expect(speech.said).toHaveLength(before + 1);
      }
    });
  });
}

test('the setting reads questions, explanations and the section behind them with no tap', async ({ app, phone }) => {
  const { speech } = phone;
  await app.openOnboarded({}, '/settings');
  await app.tap(app.page.getByRole('switch', { name: /^Leer en voz alta/ }));
  await expect.poll(() => speech.texts).toEqual(['Así sonarán las preguntas.']);
  await app.saved();

  await app.open('/practice/endless');
  await expect.poll(() => speech.texts.slice(-4)).toEqual(await questionOnShow(app));
  const question = await app.choose(true);
  await expect.poll(() => speech.texts.slice(-2)).toEqual(['Correcto.', spoken(question.explanation)]);
  await app.tap('Ver en la teoría');
  await expect.poll(() => speech.texts).toContain(spoken(question.lessonSection));

  await app.open('/start-exam/specific');
  await app.choose(true);
  await app.next();
  await expect.poll(() => speech.texts.slice(-4)).toEqual(await questionOnShow(app));
});

test('the voice can be slower, and is stopped from anywhere in a lesson, or by a dialog', async ({
  app,
  page,
  phone,
}) => {
  const { speech } = phone;
  await app.openOnboarded({}, '/settings');
  await app.tap(page.getByRole('switch', { name: 'Voz más lenta' }));
  await expect.poll(() => speech.said.map(({ rate }) => rate)).toEqual([0.75]);

  speech.isSlow = true;
  await page.goto(`${app.url}#/topic/${topics[0].id}`);
  for (const control of ['Parar la voz', 'Índice']) {
    await app.tap('Escuchar la introducción');
    await expect.poll(() => speech.isSpeaking).toBe(true);
    await page.getByRole('main').evaluate((main) => main.scrollBy(0, 3000));
    await expect(app.control('Parar la voz')).toBeInViewport();
    await app.tap(control);
    await expect.poll(() => speech.isSpeaking).toBe(false);
    await expect(app.text('Parar la voz')).toHaveCount(0);
  }
});

test("a section's table is read row by row, with no markup or symbols", async ({ app, phone }) => {
  const topic = topics.find(({ lessonMarkdown }) => /## Qué ha cambiado[^#]*\| Antes \| Ahora \|/.test(lessonMarkdown));
  await app.openOnboarded({}, `/topic/${topic.id};section=${encodeURIComponent('Qué ha cambiado')}`);
  await app.tap('Escuchar «Qué ha cambiado»');
  await expect.poll(() => phone.speech.texts.join('\n')).toMatch(/^Qué ha cambiado\n[^]*\. Antes: .+\. Ahora: /);
  await expect(app.control('Dejar de leer')).toHaveCount(0);
  expect(phone.speech.texts.join()).not.toMatch(/[*|#%€]|km\/h/);
});

test('with no voice that works on the phone, a tap says how to get one', async ({ app, phone }) => {
  const { speech } = phone;
  const { voices } = speech;
  const troubles = [
    { voices: voices.filter(({ lang, localService }) => !localService || lang === 'en-US') },
    { voices: null },
    { voices, notDownloaded: voices.map(({ voiceURI }) => voiceURI) },
  ];
  speech.voices = null;
  await app.openOnboarded({ readAloud: true }, '/practice/endless');
  for (const trouble of troubles) {
    await expect(app.control('Escuchar la pregunta')).toBeVisible();
    Object.assign(speech, trouble);
    await app.tap('Escuchar la pregunta');
    await expect(app.page.getByRole('dialog', { name: 'Falta una voz' })).toContainText('En los ajustes del móvil');
    await app.tap('Cerrar');
  }
  expect(speech.said).toEqual([]);

  speech.notDownloaded = [];
  await app.tap('Escuchar la pregunta');
  await expect.poll(() => speech.texts).toEqual(await questionOnShow(app));
});

webTest('a browser that lists its voices late reads with the local one, offline', async ({ app, page, server }) => {
  await page.addInitScript(() => {
    const voices = [false, true].map((localService) => ({ lang: 'es-ES', voiceURI: 'Español', localService }));
    let timesAsked = 0;
    window.said = [];
    window.SpeechSynthesisUtterance = Object;
    Object.assign(speechSynthesis, {
      getVoices: () => (timesAsked++ ? voices : []),
      speak: ({ text, voice, onend }) => window.said.push(voice.localService && text) && onend(),
    });
  });
  await app.openOnboarded();
  await disconnect(app, server);
  await app.open('/practice/endless');
  await app.tap('Escuchar la pregunta');
  await expect.poll(() => page.evaluate(() => window.said)).toEqual(await questionOnShow(app));
});
