import { expect, it } from 'vitest';
import { lessonFaults } from './lesson-faults';

const TRAPS = '## Trampas habituales\n\n- Una.';
const faultsOf = (...blocks) => lessonFaults({ id: 'x', title: 'X', order: 1, lessonMarkdown: blocks.join('\n\n') });

it('accepts a lesson that closes with all that it needs', () => {
  const body = ['## A', '1 m, 2 m, 3 kg y 4 km/h.', '> **Ojo:** no.', '> **Novedad:** sí.'];
  expect(faultsOf(...body, '## Cifras para recordar', TRAPS, '## Qué ha cambiado')).toEqual([]);
});

it.each([
  ['lacks "## Trampas habituales"', ['## A']],
  ['lacks "## Cifras para recordar"', ['1 m, 2 m, 3 kg y 4 km/h.', TRAPS]],
  ['lacks "## Qué ha cambiado"', ['> **Novedad:** sí.', TRAPS]],
  ['must end with', [TRAPS, '## A']],
  ['must end with', ['## Qué ha cambiado', TRAPS]],
  ['repeats a heading', ['## A', '## A', TRAPS]],
  ['not Ojo or Novedad', ['> **Truco:** no.', TRAPS]],
  ['in the final review', [TRAPS, 'palabra '.repeat(600)]],
])('reports a lesson that %s', (fault, blocks) => {
  expect(faultsOf(...blocks)).toEqual([expect.stringContaining(fault)]);
});
