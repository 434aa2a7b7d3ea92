import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { daysAnswered, missesOf, runOf, UNSEEN, withResult } from './results';

it('packed results read the same as the list of their last twelve days', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 60, size: 'max' }), (days) => {
      const results = days.reduce(withResult, UNSEEN);
      const kept = days.slice(-12);
      expect(daysAnswered(results)).toBe(kept.length);
      expect(missesOf(results)).toBe(kept.filter((correct) => !correct).length);
      expect(runOf(results)).toBe(kept.length - 1 - kept.lastIndexOf(false));
    }),
  );
});
