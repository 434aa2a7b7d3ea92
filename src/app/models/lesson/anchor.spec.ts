import { expect, it } from 'vitest';
import { anchoredIn, anchorOf } from './anchor';

const paragraphs = ['Mira antes de girar. Avisa.', 'Avisa.', 'AutovíaMáxima: 120\u00a0km/h'];

it.each([
  ['Mira antes de girar. Avisa.', 0],
  ['Avisa.', 1],
  ['antes de girar', 0],
  ['Autovía · Máxima: 120 km/h', 2],
  ['Un texto que se quitó.', -1],
  ['', -1],
])('the anchor of "%s" is in paragraph %i', (text, place) => {
  expect(anchoredIn(paragraphs, anchorOf(text))).toBe(place);
});
