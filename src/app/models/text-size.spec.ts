import { expect, it } from 'vitest';
import { textSizeToShow } from './text-size';

it.each([
  [0.85, 100],
  [1, 100],
  [1.15, 125],
  [1.3, 125],
  [1.5, 150],
  [1.8, 200],
  [3.1, 200],
])('follows a font scale of %d with %d%%', (fontScale, size) => {
  expect(textSizeToShow(null, fontScale)).toBe(size);
});

it("keeps the learner's choice, whatever the font scale", () => {
  expect([textSizeToShow(100, 2), textSizeToShow(200, 2), textSizeToShow(150, 1)]).toEqual([100, 200, 150]);
});
