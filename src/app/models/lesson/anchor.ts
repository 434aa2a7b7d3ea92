import { folded } from '../lookup/words';

const ANCHOR_LENGTH = 48;

const lettersOf = (text: string): string => folded(text).replace(/[^a-z\d]/g, '');

/** Names a place in a lesson by its first letters, so that it holds through any layout, and most rewriting. */
export const anchorOf = (text: string): string => lettersOf(text).slice(0, ANCHOR_LENGTH);

/** Which of the texts has the anchor: the first to start with it, or else the first to hold it. -1 if none does. */
export function anchoredIn(texts: readonly string[], anchor: string): number {
  const letters = anchor ? texts.map(lettersOf) : [];
  const opening = letters.findIndex((text) => text.slice(0, ANCHOR_LENGTH) === anchor);
  return opening < 0 ? letters.findIndex((text) => text.includes(anchor)) : opening;
}
