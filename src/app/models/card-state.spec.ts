import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer, aQuestion } from '../../testing/builders';
import { logs } from '../../testing/logs';
import { inZone } from '../../testing/zones';
import { createAnswer } from './answer';
import { indexBank } from './bank/bank';
import { CardState, deckOf, dueCards, isDue, isMastered, schedule, scheduleAll } from './card-state';
import { dayAfter } from './time/day';

/** One answer a day from 5 January: R is right, W is wrong. */
const daily = (results) =>
  [...results].map((result, day) => anAnswer('q0', result === 'R', `${dayAfter('2027-01-05', day)}T10:00`));
const cardAfter = (answers) => scheduleAll({}, answers).q0;

describe('the scheduler', () => {
  it.each([
    ['R', { intervalDays: 1, ease: 2.5, reps: 1, lapses: 0, lastResult: 'correct' }],
    ['RR', { intervalDays: 3, ease: 2.5, reps: 2 }],
    ['RRR', { intervalDays: 8, reps: 3 }],
    ['RRRR', { intervalDays: 20 }],
    ['RRRRR', { intervalDays: 50 }],
    ['W', { intervalDays: 0, ease: 2.3, reps: 0, lapses: 1, lastResult: 'wrong' }],
    ['RRW', { intervalDays: 0, ease: 2.3, reps: 0, lapses: 1 }],
    ['RRWR', { intervalDays: 1, ease: 2.35, reps: 1, lapses: 1 }],
    ['WRRR', { intervalDays: 7, ease: 2.45 }],
    ['WWWWWWW', { ease: 1.3, lapses: 7 }],
    ['R'.repeat(60), { intervalDays: 365, ease: 2.5 }],
  ])('after %s on successive days gives %o', (results, expected) => {
    expect(cardAfter(daily(results))).toMatchObject(expected);
  });

  it.each([
    ['2027-01-05T10:00', '2027-01-06T04:00:00+01:00'],
    ['2027-01-06T01:30', '2027-01-06T04:00:00+01:00'],
    ['2027-03-27T10:00', '2027-03-28T04:00:00+02:00'],
    ['2027-10-30T10:00', '2027-10-31T04:00:00+01:00'],
  ])('makes a first right answer at %s due at %s, and no sooner', (at, dueAt) => {
    const card = cardAfter([anAnswer('q0', true, at)]);
    expect(isDue(card, new Date(Date.parse(dueAt) - 1))).toBe(false);
    expect(isDue(card, new Date(dueAt))).toBe(true);
  });

  it('makes a miss due at once, also after midnight', () => {
    expect(isDue(cardAfter([anAnswer('q0', false, '2027-01-06T01:30')]), new Date('2027-01-06T01:30'))).toBe(true);
  });

  it.each([
    ['five right answers in a sitting count as one', ['10:00', '10:01', '10:02', '10:03', '10:04'], 'RRRRR', 1],
    ['a miss counts even after a right answer', ['10:00', '10:01'], 'RW', 0],
    ['a right answer after that miss counts too', ['10:00', '10:01', '10:02'], 'RWR', 1],
    ['00:00 and 03:59 are one study day', ['00:00', '03:59'], 'RR', 1],
    ['03:59 and 04:00 are two', ['03:59', '04:00'], 'RR', 3],
  ])('%s', (_, times, results, intervalDays) => {
    const answers = times.map((time, index) => anAnswer('q0', results[index] === 'R', `2027-01-05T${time}`));
    expect(cardAfter(answers).intervalDays).toBe(intervalDays);
  });

  it('leaves a card alone on a blank, and makes none for an unseen question', () => {
    const cards = scheduleAll({}, daily('RRR'));
    const blanks = ['q0', 'q1'].map((id) => anAnswer(id, null, '2027-02-01T10:00', 'exam'));
    expect(scheduleAll(cards, blanks)).toEqual(cards);
  });

  it('moves on a saved card that kept its repetitions through a miss', () => {
    const card = { ...cardAfter(daily('RRRW')), reps: 3 };
    expect(schedule(card, anAnswer('q0', true, '2027-01-09T10:00')).intervalDays).toBeGreaterThan(0);
  });

  it('keeps every card valid and in range, and due straight away only after a miss', async () => {
    await fc.assert(
      fc.property(logs, (log) => {
        for (const card of Object.values(scheduleAll({}, log))) {
          const given = log.filter((answer) => answer.questionId === card.questionId && answer.chosenIndex !== null);
          expect(v.is(CardState, card)).toBe(true);
          expect(card.ease >= 1.3 && card.ease <= 2.5 && card.intervalDays <= 365).toBe(true);
          expect(card.lapses).toBe(given.filter(({ correct }) => !correct).length);
          expect(isDue(card, new Date(card.lastAnsweredAt))).toBe(!given.at(-1).correct);
        }
      }),
    );
  });
});

describe('mastery', () => {
  it.each([
    [20, 'correct', false],
    [21, 'correct', true],
    [21, 'wrong', false],
  ])('of a card at %i days whose last answer was %s is %s', (intervalDays, lastResult, mastered) => {
    expect(isMastered({ intervalDays, lastResult })).toBe(mastered);
  });
});

describe('the deck', () => {
  const cards = scheduleAll({}, daily('RRRRR'));
  const now = new Date('2027-01-09T11:00');
  const deckWith = (question) => deckOf(cards, indexBank([question]));

  it('counts as due neither unseen questions nor those of a later day', () => {
    const missed = scheduleAll(cards, [anAnswer('q1', false, now)]);
    expect(dueCards(deckOf(missed, aBank(5)), now).map(({ questionId }) => questionId)).toEqual(['q1']);
  });

  it('leaves out a question that left the bank', () => {
    expect(deckWith(aQuestion('other')).size).toBe(0);
  });

  it.each([
    ['another option is right', { correctIndex: 1 }, false],
    ['the right option says something else', { options: ['Nunca.', 'No.', 'A veces.'] }, false],
    ['the options only moved', { options: ['No.', 'Sí.', 'A veces.'], correctIndex: 1 }, true],
    ['the explanation was reworded', { explanation: 'Otra.' }, true],
  ])('when %s (%o), a mastered question stays so: %s', (_, change, stays) => {
    const card = deckWith(aQuestion('q0', change)).get('q0');
    expect([isMastered(card), isDue(card, now)]).toEqual([stays, !stays]);
  });

  it('learns a corrected key from the start, even on the day of the last answer', () => {
    const corrected = aQuestion('q0', { correctIndex: 1 });
    const relearnt = scheduleAll(cards, [createAnswer(corrected, 1, { id: 'a', mode: 'smart', at: now })]);
    const card = deckOf(relearnt, indexBank([corrected])).get('q0');
    expect([card.intervalDays, isDue(card, now)]).toEqual([1, false]);
  });
});

it('a card answered right in the Canaries, where it fell due before 04:00, is not left due', () => {
  const inMadrid = scheduleAll({}, [anAnswer('q0', true, '2027-01-05T11:00')]);
  inZone('Atlantic/Canary', () => {
    const night = new Date('2027-01-06T03:10');
    const { q0 } = scheduleAll(inMadrid, [anAnswer('q0', true, night)]);
    expect([isDue(inMadrid.q0, night), isDue(q0, night), q0.reps]).toEqual([true, false, 1]);
  });
});
