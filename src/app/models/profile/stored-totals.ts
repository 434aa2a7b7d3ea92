import * as v from 'valibot';
import { fingerprint } from '../bank/question';
import { type Fields, hasFields } from './records';
import { Totals, TOTALS_VERSION } from './totals';

/** Totals are mostly rows of bare numbers, in which a schema cannot tell a wrong one from a right one. */
function checksum(value: unknown, sum = 0): number {
  if (typeof value === 'object' && value !== null) {
    for (const part of Array.isArray(value) ? value : Object.values(value)) sum = checksum(part, sum);
    return sum;
  }
  // JSON, in which the private copy is kept, drops what is undefined.
  if (value === undefined) return sum;
  return (Math.imul(sum, 31) + (typeof value === 'string' ? fingerprint(value) : Number(value) | 0)) | 0;
}

export const storedTotals = (totals: Totals): Fields => ({
  ...totals,
  version: TOTALS_VERSION,
  checksum: checksum(totals),
});

/** Undefined if they were stored under another version, or have changed since: they must then be rebuilt. */
export function openTotals(stored: unknown): Totals | undefined {
  if (!hasFields(stored)) return undefined;
  const { version, checksum: expected, ...totals } = stored;
  return version === TOTALS_VERSION && expected === checksum(totals) && v.is(Totals, totals) ? totals : undefined;
}
