import { marked, type MarkedToken } from 'marked';

interface Picture {
  readonly asset: string;
  readonly alt: string;
}

export type LessonBlock =
  | ({ readonly kind: 'picture' } & Picture)
  | { readonly kind: 'gallery'; readonly pictures: readonly Picture[]; readonly isSquare: boolean }
  | { readonly kind: 'prose' | 'table'; readonly html: string };

/** A figure and its unit stay on one line. */
const UNIT = /(\d) (?=(?:km|m|cm|mm|kW|kg|mg|g)\b|[%€])/g;

/** Danger and regulatory signs stand in the middle of their drawings, whose empty sides can be cut off. */
const NARROW_SIGN = /\bsign-[pr]-/;

function toBlock(token: MarkedToken): LessonBlock {
  const inline = token.type === 'paragraph' ? (token.tokens as MarkedToken[]) : [];
  const pictures = inline.flatMap((part) => (part.type === 'image' ? { asset: part.href, alt: part.text } : []));
  if (pictures.length > 1)
    return { kind: 'gallery', pictures, isSquare: pictures.every(({ asset }) => NARROW_SIGN.test(asset)) };
  if (pictures[0]) return { kind: 'picture', ...pictures[0] };
  return { kind: token.type === 'table' ? 'table' : 'prose', html: marked.parser([token]).replace(UNIT, '$1&nbsp;') };
}

/** Splits Markdown so that its pictures can be components. The rest is HTML, for Angular to sanitise. */
export const lessonBlocks = (markdown: string): LessonBlock[] =>
  (marked.lexer(markdown) as MarkedToken[]).filter(({ type }) => type !== 'space').map(toBlock);
