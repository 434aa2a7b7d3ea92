import { Parser, type Tokens } from 'marked';
import { sum } from '../../models/ordering';

/** In rem: a generous letter, a cell's padding, and the least that a column can be read in. */
const [LETTER, PADDING, NARROWEST] = [0.54, 1, 5.9];

const longestWord = (cells: readonly (Tokens.TableCell | undefined)[]): number =>
  Math.max(...cells.flatMap((cell) => cell?.text.replaceAll('*', '').split(' ') ?? '').map(({ length }) => length));

/** The width, in rem, below which the columns no longer fit side by side. */
export const tableWidth = ({ header, rows }: Tokens.Table): number =>
  sum(
    header.map((cell, column) => longestWord([cell, ...rows.map((cells) => cells[column])])),
    (letters) => Math.max(NARROWEST, letters * LETTER + PADDING),
  );

/** Each cell carries its column's name, which shows when the cells are stacked. */
export function tableHtml({ header, rows }: Tokens.Table): string {
  const html = ({ tokens }: Tokens.TableCell): string => new Parser().parseInline(tokens);
  const names = header.map(html);
  const cell = (content: Tokens.TableCell, column: number): string =>
    `<td>${column ? `<span class="column">${names[column]}: </span>` : ''}${html(content)}</td>`;
  const head = names.map((name) => `<th>${name}</th>`).join('');
  const body = rows.map((cells) => `<tr>${cells.map(cell).join('')}</tr>`).join('');
  return `<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}
