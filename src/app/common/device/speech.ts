import { TextToSpeech, type TTSOptions } from '@capacitor-community/text-to-speech';
import { usableVoices } from '../../models/speech';
import { PLATFORM } from './platform';

/** A browser's list of voices is empty when first asked for, and Android's engine refuses until it has started. */
const ENGINE_START_MS = 600;
/** How long iOS is given to report that it has cancelled a line. For one that had not begun, it never does. */
const CANCEL_REPORT_MS = 200;

/** The voice of one reading. Android also lists voices that are not downloaded, so it keeps the others in reserve. */
export interface ChosenVoice {
  /** Best first. The plugin knows a voice by its place in its list. */
  readonly candidates: { readonly voice: number; readonly lang: string }[];
}

/** On iOS, the plugin's calls that have not settled. */
const openCalls = new Set<Promise<void>>();
let currentLine: object | undefined;
let lastStop: Promise<unknown> = Promise.resolve();

const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

async function listedVoice(): Promise<ChosenVoice | undefined> {
  const { voices } = await TextToSpeech.getSupportedVoices().catch(() => ({ voices: [] }));
  const candidates = usableVoices(voices).map((usable) => ({
    voice: voices.findIndex((voice) => voice === usable),
    lang: usable.lang.replace('_', '-'),
  }));
  return candidates.length > 0 ? { candidates } : undefined;
}

/** Ask before each reading: installing a voice moves the others in the list. */
export const findVoice = async (): Promise<ChosenVoice | undefined> =>
  (await listedVoice()) ?? wait(ENGINE_START_MS).then(listedVoice);

/**
 * When a line ends, the iOS plugin resolves its oldest call, whichever line that was for. A line stopped before it
 * began leaves its call behind for good, so the end of this one is the next call to settle, and not always its own.
 */
function utter(options: TTSOptions): Promise<void> {
  if (PLATFORM !== 'ios') return TextToSpeech.speak(options);
  const call: Promise<void> = TextToSpeech.speak(options).finally(() => openCalls.delete(call));
  return Promise.race(openCalls.add(call));
}

/**
 * Cuts off the line before, and resolves once this one has been said. `rate` is 1 for the usual speed.
 * Rejects if no candidate can say it. If it is interrupted it may resolve, or never settle.
 */
export async function say(text: string, { candidates }: ChosenVoice, rate = 1): Promise<void> {
  if (currentLine) void hush();
  const line = (currentLine = {});
  await lastStop;
  while (currentLine === line) {
    try {
      await utter({ text, rate, ...candidates[0] });
    } catch (error) {
      // A browser also rejects a line that was interrupted.
      if (currentLine !== line) return;
      if (candidates.length === 1) throw error;
      candidates.shift();
      continue;
    }
    if (currentLine === line) currentLine = undefined;
  }
}

export async function hush(): Promise<void> {
  // The report of this cancellation must not be taken for the end of the next line.
  const reported = currentLine && openCalls.size > 0 && Promise.race([...openCalls, wait(CANCEL_REPORT_MS)]);
  currentLine = undefined;
  // With no engine there is nothing to stop.
  await (lastStop = Promise.allSettled([lastStop, TextToSpeech.stop(), reported]).then(() => undefined));
}
