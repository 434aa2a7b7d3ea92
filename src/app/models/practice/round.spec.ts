import { expect, it } from 'vitest';
import { firstRound, withReturns } from './round';

it.each([
  [0, 0],
  [7, 7],
  [15, 15],
  [16, 8],
  [174, 15],
])('%i questions start with a round of %i', (count, round) => {
  expect(firstRound(Array(count).fill('q'))).toHaveLength(round);
});

it.each([
  [[true, true, true], 'abc'],
  [[false, true], 'abca'],
  [[false, false, true, true], 'abcab'],
  [[false, true, true, false, false], 'abcaa'],
])('a miss comes back at the end, twice at most: %j', (results, round) => {
  expect(withReturns([...'abc'], results).join('')).toBe(round);
});
