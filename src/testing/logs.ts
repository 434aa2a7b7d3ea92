import * as fc from 'fast-check';
import { anAnswer } from './builders';

const START = Date.parse('2027-03-15T00:00');
export const AFTER_LOGS = new Date('2027-04-14T12:00');

/** Answers to q0…q5, blanks among them, in order of time, over a month in which the clocks change. */
export const logs = fc
  .array(fc.tuple(fc.nat(30 * 24 * 60), fc.nat(5), fc.constantFrom(true, true, true, false, null)), {
    maxLength: 60,
    size: 'max',
  })
  .map((rows) =>
    rows
      .toSorted(([a], [b]) => a - b)
      .map(([minute, question, correct]) => anAnswer(`q${question}`, correct, START + minute * 60_000)),
  );
