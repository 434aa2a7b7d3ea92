import type { MarkedToken, Token } from 'marked';

const plain = (tokens: readonly Token[]): string =>
  (tokens as MarkedToken[])
    .map((token) => {
      if (token.type === 'image') return '';
      if ('tokens' in token && token.tokens) return plain(token.tokens);
      return 'text' in token ? token.text : ' ';
    })
    .join('');

function linesOf(token: MarkedToken): string[] {
  if (token.type === 'list') {
    return token.items.map(({ tokens }, index) => (token.ordered ? `${index + 1}: ` : '') + plain(tokens));
  }
  if (token.type === 'table') {
    const columns = token.header.map(({ tokens }) => plain(tokens));
    return token.rows.map((cells) =>
      cells.map(({ tokens }, column) => (column ? `${columns[column]}: ` : '') + plain(tokens)).join('. '),
    );
  }
  return [plain([token])];
}

/** Markdown as it is read aloud: a line for each paragraph, item and row, and no pictures. */
export const lessonSpeech = (tokens: readonly MarkedToken[]): string[] =>
  tokens.flatMap(linesOf).filter((line) => line.trim());
