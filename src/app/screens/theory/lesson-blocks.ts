import { marked, type Token, type Tokens } from 'marked';

export type LessonBlock =
  | { readonly kind: 'heading'; readonly text: string }
  | { readonly kind: 'picture'; readonly asset: string; readonly alt: string }
  | { readonly kind: 'prose' | 'table'; readonly html: string };

function toBlock(token: Token): LessonBlock {
  if (token.type === 'heading' && token.depth === 2) return { kind: 'heading', text: (token as Tokens.Heading).text };
  const [first] = token.type === 'paragraph' ? (token.tokens ?? []) : [];
  if (first?.type === 'image')
    return { kind: 'picture', asset: (first as Tokens.Image).href, alt: (first as Tokens.Image).text };
  return { kind: token.type === 'table' ? 'table' : 'prose', html: marked.parser([token]) };
}

/** Splits a lesson so that its pictures and headings can be components. The rest is HTML, for Angular to sanitise. */
export const lessonBlocks = (markdown: string): LessonBlock[] =>
  marked
    .lexer(markdown)
    .filter(({ type }) => type !== 'space')
    .map(toBlock);
