import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { AFTER_LOGS, logs } from '../../../testing/logs';
import { deckOf, scheduleAll } from '../card-state';
import { standing } from './readiness';

const standingAfter = (log, bank) => standing(bank.questions, deckOf(scheduleAll({}, log), bank));

describe('readiness', () => {
  it.each([
    [0, 0],
    [81, 0],
    [82, 1],
    [772, 5],
  ])('after %i first right answers in a bank of 772 is %i%%', (seen, readiness) => {
    const log = Array.from({ length: seen }, (_, index) => anAnswer(`q${index}`, true, '2027-01-05T10:00'));
    expect(standingAfter(log, aBank(772))).toMatchObject({ total: 772, seen, readiness, mastery: 0 });
  });

  it('counts each question up to 21 days, and a missed or unseen one as nothing', () => {
    const deck = new Map([
      ['q0', { intervalDays: 365, lastResult: 'correct' }],
      ['q1', { intervalDays: 7, lastResult: 'correct' }],
      ['q2', { intervalDays: 30, lastResult: 'wrong' }],
    ]);
    const expected = { total: 4, seen: 3, known: 2, mistakes: 1, mastered: 1, mastery: 25, readiness: 33 };
    expect(standing(aBank(4).questions, deck)).toEqual(expected);
  });

  it('is 0 for a topic with no questions', () => {
    expect(standing([], new Map())).toMatchObject({ mastery: 0, readiness: 0 });
  });

  it('lies between mastery and 100, and never falls on a new question or a right answer', async () => {
    const bank = aBank(7);
    const nextAnswers = fc.oneof(
      fc.boolean().map((correct) => anAnswer('q6', correct, AFTER_LOGS)),
      fc.nat(5).map((question) => anAnswer(`q${question}`, true, AFTER_LOGS)),
    );
    await fc.assert(
      fc.property(logs, nextAnswers, (log, next) => {
        const { readiness, mastery } = standingAfter(log, bank);
        expect(mastery <= readiness && readiness <= 100).toBe(true);
        expect(standingAfter([...log, next], bank).readiness).toBeGreaterThanOrEqual(readiness);
      }),
    );
  });
});
