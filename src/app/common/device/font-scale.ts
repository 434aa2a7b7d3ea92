import { TextZoom } from '@capacitor/text-zoom';

/** Phones only: the text size chosen in the system's settings, where 1 is normal. */
export const readFontScale = async (): Promise<number> => (await TextZoom.getPreferred()).value;
