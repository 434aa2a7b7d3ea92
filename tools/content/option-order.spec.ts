import { expect, it } from 'vitest';
import { aQuestion } from '../../src/testing/builders';
import { checkOptionOrder, serialFinder } from './option-order';

const record = checkOptionOrder('', [aQuestion('q0'), aQuestion('q1')]);

it('refuses options that have changed places, naming the question', () => {
  const moved = aQuestion('q1', { options: ['No.', 'Sí.', 'A veces.'], correctIndex: 1 });
  expect(() => checkOptionOrder(record, [moved])).toThrow(/question q1: an option has moved/);
});

it('lets an option be reworded or a key corrected, and remembers a question that has gone', () => {
  const updated = checkOptionOrder(record, [
    aQuestion('q1', { options: ['Sí.', 'Nunca.', 'A veces.'], correctIndex: 2 }),
  ]);
  expect(updated).not.toBe(record);
  expect(updated.split('\n')[0]).toBe(record.split('\n')[0]);
});

it('numbers a question by its line, or by when it joined a test', () => {
  const serialOf = serialFinder(checkOptionOrder('a 1 2 3\nb 1 2 3\na@common\n', []));
  expect([serialOf('a', 'specific'), serialOf('b', 'common'), serialOf('a', 'common')]).toEqual([1, 2, 3]);
});
