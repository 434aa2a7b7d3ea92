import { TextToSpeech } from '@capacitor-community/text-to-speech';
import { bestVoice } from '../../models/speech';

/** A browser's list of voices is empty when first asked for, and Android's engine refuses until it has started. */
const ENGINE_START_MS = 600;

/** The plugin knows a voice by its place in its list. */
export interface ChosenVoice {
  readonly voice: number;
  readonly lang: string;
}

async function listedVoice(): Promise<ChosenVoice | undefined> {
  const { voices } = await TextToSpeech.getSupportedVoices().catch(() => ({ voices: [] }));
  const best = bestVoice(voices);
  return best && { voice: voices.findIndex((voice) => voice === best), lang: best.lang.replace('_', '-') };
}

/** Ask before each reading: installing a voice moves the others in the list. */
export async function findVoice(): Promise<ChosenVoice | undefined> {
  return (await listedVoice()) ?? new Promise((resolve) => setTimeout(resolve, ENGINE_START_MS)).then(listedVoice);
}

/** Resolves once it has been said. If it is interrupted it resolves on iOS, rejects in a browser, and hangs on Android. */
export const say = (text: string, voice: ChosenVoice): Promise<void> => TextToSpeech.speak({ text, ...voice });

/** With no engine there is nothing to stop. */
export const hush = (): Promise<void> => TextToSpeech.stop().catch(() => undefined);
