import { wordsIn } from './stems';

/** A piece of a text, which is either a word that was sought or what lies between two. */
export interface Piece {
  readonly text: string;
  readonly isSought: boolean;
}

/** In characters. */
const EXCERPT = { lead: 30, length: 130 } as const;

export function highlighted(text: string, stems: readonly string[]): Piece[] {
  const pieces: Piece[] = [];
  let done = 0;
  for (const { start, end } of wordsIn(text).filter(({ stem }) => stems.includes(stem))) {
    pieces.push({ text: text.slice(done, start), isSought: false }, { text: text.slice(start, end), isSought: true });
    done = end;
  }
  return [...pieces, { text: text.slice(done), isSought: false }].filter((piece) => piece.text);
}

/** A few lines of whole words, from where the text has most of the sought ones close together. */
export function excerpt(text: string, stems: readonly string[]): string {
  const sought = wordsIn(text).filter(({ stem }) => stems.includes(stem));
  const variety = (from: number): number =>
    new Set(
      sought
        .filter(({ start }) => start >= from && start < from + EXCERPT.length - EXCERPT.lead)
        .map(({ stem }) => stem),
    ).size;
  const best = sought.reduce((from, { start }) => (variety(start) > variety(from) ? start : from), 0);
  const start = best > EXCERPT.lead ? text.lastIndexOf(' ', best - EXCERPT.lead) + 1 : 0;
  const end = text.indexOf(' ', start + EXCERPT.length);
  return (start ? '…' : '') + (end < 0 ? text.slice(start) : `${text.slice(start, end)}…`);
}
