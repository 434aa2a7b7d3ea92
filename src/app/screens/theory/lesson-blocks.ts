import { marked, type MarkedToken } from 'marked';

export type LessonBlock =
  | { readonly kind: 'picture'; readonly asset: string; readonly alt: string }
  | { readonly kind: 'prose' | 'table'; readonly html: string };

/** A figure and its unit stay on one line. */
const UNIT = /(\d) (?=(?:km|m|cm|mm|kW|kg|mg|g)\b|[%€])/g;

function toBlock(token: MarkedToken): LessonBlock {
  const [first] = token.type === 'paragraph' ? (token.tokens as MarkedToken[]) : [];
  if (first?.type === 'image') return { kind: 'picture', asset: first.href, alt: first.text };
  return { kind: token.type === 'table' ? 'table' : 'prose', html: marked.parser([token]).replace(UNIT, '$1&nbsp;') };
}

/** Splits Markdown so that its pictures can be components. The rest is HTML, for Angular to sanitise. */
export const lessonBlocks = (markdown: string): LessonBlock[] =>
  (marked.lexer(markdown) as MarkedToken[]).filter(({ type }) => type !== 'space').map(toBlock);
