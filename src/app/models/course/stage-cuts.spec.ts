import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { cutIntoStages } from './stage-cuts';

const cut = (sizes) => cutIntoStages(sizes, (size) => size);

it.each([
  {
    sizes: [0, 8, 4, 5, 6, 2, 0, 0],
    stages: [
      [0, 8, 4],
      [5, 6, 2],
    ],
  },
  { sizes: [11, 0, 12], stages: [[11], [0, 12]] },
  { sizes: [16, 5], stages: [[16], [5]] },
  { sizes: [0, 0], stages: [] },
])('cuts sections of $sizes questions', ({ sizes, stages }) => {
  expect(cut(sizes)).toEqual(stages);
});

it('keeps every section with questions, in order, in stages of 5 to 20', async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 5, maxLength: 16 }), (sizes) => {
      const stages = cut(sizes);
      expect(stages.flat()).toEqual(sizes);
      for (const stage of stages) expect(stage.reduce((a, b) => a + b)).toSatisfy((size) => size >= 5 && size <= 20);
    }),
  );
});
