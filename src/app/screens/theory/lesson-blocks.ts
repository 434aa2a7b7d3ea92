import { marked, type MarkedToken } from 'marked';
import { lessonSpeech } from './lesson-speech';
import { tableHtml, tableWidth } from './lesson-table';

interface Picture {
  readonly asset: string;
  readonly alt: string;
}

export type LessonBlock =
  | ({ readonly kind: 'picture' } & Picture)
  | { readonly kind: 'gallery'; readonly pictures: readonly Picture[]; readonly isNarrow: boolean }
  | { readonly kind: 'prose'; readonly html: string }
  | { readonly kind: 'table'; readonly html: string; readonly width: number };

/** A figure and its unit stay on one line. */
const UNIT = /(\d) (?=(?:km|m|cm|mm|kW|kg|mg|g)\b|[%€])/g;
const unbroken = (html: string): string => html.replace(UNIT, '$1&nbsp;');

/** Danger and regulatory signs stand in the middle of their drawings, whose empty sides can be cut off. */
const NARROW_SIGN = /\bsign-[pr]-/;

function toBlock(token: MarkedToken): LessonBlock {
  const inline = token.type === 'paragraph' ? (token.tokens as MarkedToken[]) : [];
  const pictures = inline.flatMap((part) => (part.type === 'image' ? { asset: part.href, alt: part.text } : []));
  if (pictures.length > 1)
    return { kind: 'gallery', pictures, isNarrow: pictures.every(({ asset }) => NARROW_SIGN.test(asset)) };
  if (pictures[0]) return { kind: 'picture', ...pictures[0] };
  if (token.type === 'table') return { kind: 'table', html: unbroken(tableHtml(token)), width: tableWidth(token) };
  return { kind: 'prose', html: unbroken(marked.parser([token])) };
}

export interface ParsedLesson {
  /** Split so that the pictures can be components. The rest is HTML, for Angular to sanitise. */
  readonly blocks: readonly LessonBlock[];
  readonly speech: readonly string[];
}

export function parseLesson(markdown: string): ParsedLesson {
  const tokens = (marked.lexer(markdown) as MarkedToken[]).filter(({ type }) => type !== 'space');
  return { blocks: tokens.map(toBlock), speech: lessonSpeech(tokens) };
}
