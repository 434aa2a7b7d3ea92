import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { daysAnswered, missesOf, runOf, UNSEEN, withResult } from './track-record';

it('packed record read the same as the list of their last twelve days', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 60, size: 'max' }), (days) => {
      const record = days.reduce(withResult, UNSEEN);
      const kept = days.slice(-12);
      expect(daysAnswered(record)).toBe(kept.length);
      expect(missesOf(record)).toBe(kept.filter((correct) => !correct).length);
      expect(runOf(record)).toBe(kept.length - 1 - kept.lastIndexOf(false));
    }),
  );
});
