import { stemOf } from './stems';
import { wordsIn } from './words';

/** A piece of a text, which is either a word that was sought or what lies between two. */
export interface Piece {
  readonly text: string;
  readonly isSought: boolean;
}

export function highlighted(text: string, stems: readonly string[]): Piece[] {
  const pieces: Piece[] = [];
  let done = 0;
  for (const { start, end } of wordsIn(text).filter(({ spelling }) => stems.includes(stemOf(spelling)))) {
    pieces.push({ text: text.slice(done, start), isSought: false }, { text: text.slice(start, end), isSought: true });
    done = end;
  }
  return [...pieces, { text: text.slice(done), isSought: false }].filter((piece) => piece.text);
}
