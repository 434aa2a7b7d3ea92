import { expect, it, vi } from 'vitest';
import { Speech } from '../../../../e2e/support/speech-plugin';

/** The module as the app loads it, over the stand-in for the plugin. */
async function onA(platform) {
  const engine = new Speech(platform);
  const bridged = Object.entries(engine.methods).map(([name, method]) => [name, async (options) => method(options)]);
  vi.resetModules();
  vi.doMock('./platform', () => ({ PLATFORM: platform }));
  vi.doMock('@capacitor-community/text-to-speech', () => ({ TextToSpeech: Object.fromEntries(bridged) }));
  const speech = await import('./speech');
  const read = async (...lines) => {
    const voice = await speech.findVoice();
    for (const line of lines) await speech.say(line, voice);
  };
  const hears = (text) => vi.waitFor(() => expect([engine.texts.at(-1), engine.isSpeaking]).toEqual([text, true]));
  return { ...speech, engine, read, hears };
}

it.each([
  ['ios', true],
  ['ios', false],
  ['android', true],
])('on %s, after two lines were cut off (begun: %s), a reading says each line to its end', async (platform, begun) => {
  const { engine, read, hears, hush } = await onA(platform);
  Object.assign(engine, { isSlow: true, hasBegun: begun });
  void read('parada');
  await hears('parada');
  void hush();
  void read('pisada');
  await hears('pisada');

  const reading = read('uno', 'dos', 'tres');
  for (const line of ['uno', 'dos', 'tres']) {
    await hears(line);
    engine.finish();
  }
  await reading;
  expect(engine.texts).toEqual(['parada', 'pisada', 'uno', 'dos', 'tres']);
});

it('does not start a line that was stopped while it waited for its turn', async () => {
  const { engine, say, findVoice, hush } = await onA('ios');
  await Promise.all([say('uno', await findVoice()), hush()]);
  expect(engine.said).toEqual([]);
});

it('on Android takes the next voice when one is listed and not downloaded, and fails only after the last', async () => {
  const { engine, read } = await onA('android');
  engine.notDownloaded = ['es-es-x-eed-local'];
  await read('uno', 'dos');
  expect(engine.said.map(({ voice }) => voice)).toEqual(['es-us-x-sfb-local', 'es-us-x-sfb-local']);

  engine.notDownloaded.push('es-us-x-sfb-local');
  await expect(read('tres')).rejects.toThrow('Failed to read text.');
});
