import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, anAnswer, profileWith } from '../../../testing/builders';
import { seeded } from '../../../testing/seeded';
import { AFTER_LOGS, logs } from '../../../testing/logs';
import { deckOf, dueCards } from '../card-state';
import { newAllowance } from '../figures/day-totals';
import { createAttempt, grade } from '../exam/exam';
import { bankToPractise, mistakesRound, nextEndless, nextSmart } from './practice-queue';
import { recordAnswers } from '../profile/profile';
import { studyDay } from '../time/study-day';

const NOW = new Date('2027-01-05T10:00');
const deckAfter = (log, bank) => deckOf(profileWith(log).cardStates, bank);

/** The ids that a session asks, until it ends or reaches `most`. `misses` are the turns answered wrong. */
function session(next, bank, { log = [], newPerDay = 20, misses = [], now = NOW, most = 300, seed = 1 } = {}) {
  const [asked, random] = [[], seeded(seed)];
  let profile = profileWith(log);
  while (asked.length < most) {
    const deck = deckOf(profile.cardStates, bank);
    const allowance = newAllowance(profile.totals.days, studyDay(now), newPerDay, bank.questions.length - deck.size);
    const question = next({ bank, deck, now, allowance, asked }, random);
    if (!question) break;
    profile = recordAnswers(profile, [anAnswer(question.id, !misses.includes(asked.length), now)]);
    asked.push(question.id);
  }
  return asked;
}

describe('Smart practice', () => {
  it('asks what is due, longest overdue first, then the new ones allowed, and ends', () => {
    const log = [
      anAnswer('q2', true, '2027-01-01T10:00'),
      anAnswer('q1', true, '2027-01-04T10:00'),
      anAnswer('q0', true, '2027-01-05T09:00'),
    ];
    const asked = session(nextSmart, aBank(50), { log, newPerDay: 5 });
    expect(asked.slice(0, 2)).toEqual(['q2', 'q1']);
    expect([asked.length, new Set(asked).size]).toEqual([6, 6]);
    expect(asked).not.toContain('q0');
  });

  it('has nothing to ask when all is seen and nothing is due', () => {
    expect(session(nextSmart, aBank(1), { log: [anAnswer('q0', true, NOW)] })).toEqual([]);
  });

  it('spreads new questions over the topics', () => {
    const bank = aBank(80, 60, 40, 20, 10);
    const topics = session(nextSmart, bank, { newPerDay: 5 }).map((id) => bank.byId.get(id).topicId);
    expect(new Set(topics).size).toBe(5);
  });

  it('brings a miss back after ten other questions', () => {
    const asked = session(nextSmart, aBank(50), { misses: [2] });
    expect([asked.lastIndexOf(asked[2]), asked.length]).toEqual([13, 21]);
  });

  it('brings a miss back sooner when nothing else is left', () => {
    const asked = session(nextSmart, aBank(50), { newPerDay: 5, misses: [3] });
    expect(asked.slice(5)).toEqual([asked[3]]);
  });

  it('always ends, having asked every due card, the allowance, and each miss again', async () => {
    const bank = aBank(6, 10);
    await fc.assert(
      fc.property(logs, fc.uniqueArray(fc.nat(4)), fc.nat(), (log, misses, seed) => {
        const due = dueCards(deckAfter(log, bank), AFTER_LOGS).map(({ questionId }) => questionId);
        const asked = session(nextSmart, bank, { log, misses, seed, newPerDay: 5, now: AFTER_LOGS });
        expect(asked.slice(0, due.length).toSorted()).toEqual(due.toSorted());
        expect(asked).toHaveLength(due.length + 5 + misses.length);
      }),
    );
  });
});

describe('Endless practice', () => {
  it('goes past the allowance and the bank, repeating none of the last 100', () => {
    const asked = session(nextEndless, aBank(120));
    expect(asked).toHaveLength(300);
    expect(asked.filter((id, turn) => asked.slice(Math.max(0, turn - 100), turn).includes(id))).toEqual([]);
  });

  it.each([1, 2])('never runs out in a bank of %i', (size) => {
    expect(session(nextEndless, aBank(size), { most: 10 })).toHaveLength(10);
  });
});

describe('the bank to practise', () => {
  const bank = aBank(2, 2);
  const graded = grade(createAttempt('old', 'specific', ['q0', 'q1'], NOW), bank, NOW).attempt;

  it('is whole when no exam is running', () => {
    expect(bankToPractise(bank, [graded])).toBe(bank);
  });

  it('lacks the questions of the running exam, in their topics too', () => {
    const { byId, byTopic } = bankToPractise(bank, [graded, createAttempt('new', 'common', ['q1', 'q2'], NOW)]);
    expect([...byId.keys()]).toEqual(['q0', 'q3']);
    expect([...byTopic.values()].flat().map(({ id }) => id)).toEqual(['q0', 'q3']);
  });
});

describe('the fixed queues', () => {
  const bank = aBank(5);

  it('Mistakes holds the questions whose last answer was wrong, blanks aside', () => {
    const results = { q0: [true, false], q1: [false, true], q2: [null], q3: [false, null], gone: [false] };
    const log = Object.entries(results).flatMap(([id, all]) => all.map((correct) => anAnswer(id, correct, NOW)));
    const queue = mistakesRound(bank.questions, deckAfter(log, bank), seeded(1));
    expect(queue.map(({ id }) => id).toSorted()).toEqual(['q0', 'q3']);
  });

  it('Mistakes goes in rounds, starting with those that have waited longest', () => {
    const large = aBank(45);
    const log = large.questions.map(({ id }, index) => anAnswer(id, false, NOW.getTime() - index * 1000));
    const round = mistakesRound(large.questions, deckAfter(log, large), seeded(1));
    expect(new Set(round)).toEqual(new Set(large.questions.slice(30)));
  });
});
