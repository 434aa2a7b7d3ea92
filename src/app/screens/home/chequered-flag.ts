import { Component } from '@angular/core';

const [COLUMNS, ROWS, SIDE] = [16, 4, 20];
/** How far the cloth rises and falls, and how far its columns lean. */
const [SWELL, LEAN] = [9, 4];

const corner = (column: number, row: number): string =>
  `${column * SIDE - row * LEAN},${(SWELL + row * SIDE + SWELL * Math.sin(column * 0.62 + row * 0.2)).toFixed(1)}`;

/** One more column than fits, to fill the corner that the lean leaves. */
const LIGHT_SQUARES = Array.from({ length: (COLUMNS + 1) * ROWS }, (_, cell) => {
  const [column, row] = [Math.floor(cell / ROWS), cell % ROWS];
  if ((column + row) % 2) return '';
  return `M${corner(column, row)} ${corner(column + 1, row)} ${corner(column + 1, row + 1)} ${corner(column, row + 1)}Z`;
}).join('');

/** The flag that ends a race, across the top of a board. The board's own ground makes its dark squares. */
@Component({
  selector: 'app-chequered-flag',
  template: ` <svg [attr.viewBox]="viewBox" preserveAspectRatio="xMidYMax slice"><path [attr.d]="squares" /></svg> `,
  host: { role: 'img', 'aria-label': 'Bandera a cuadros' },
  styles: `
    svg {
      display: block;
      width: 100%;
      max-height: 130px;
      fill: var(--ink);
    }
  `,
})
export class ChequeredFlag {
  protected readonly squares = LIGHT_SQUARES;
  protected readonly viewBox = `0 ${2 * SWELL} ${COLUMNS * SIDE} ${ROWS * SIDE}`;
}
