import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank } from '../../../testing/builders';
import { seeded } from '../../../testing/seeded';
import { afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { daysFrom } from '../day';
import { passChance } from './pass-chance';
import { estimatePass } from './pass-estimate';

const bank = aBank(60, 60, 40, 40);
const NOW = '2027-01-05T20:00';

const estimateOf = (profile, now = NOW) => estimatePass(planInput(bank, profile, now));
const oneMissIn = (count) => ({ isRight: (_, index) => index % count > 0 });

/** The whole bank on each of the days up to 5 January. */
const afterDays = (count, isRight) =>
  daysFrom('2026-12-27', 10)
    .slice(-count)
    .reduce((profile, day) => afterSitting(profile, bank.questions, `${day}T10:00`, { isRight }), aLearner());

it.each([
  [0, 0],
  [0.5, 211 / 2 ** 20],
  [0.9, 0.676927],
  [1, 1],
])('an accuracy of %f gets 18 of 20 with the chance %f', (accuracy, chance) => {
  expect(passChance(accuracy)).toBeCloseTo(chance, 6);
});

describe('the pass estimate', () => {
  it('waits for a hundred answers, to which repeats and questions that left the bank add nothing', () => {
    const some = bank.questions.slice(0, 99);
    const profile = afterSitting(aLearner(), [...some, ...some, { id: 'gone' }], '2027-01-05T10:00');
    expect(estimateOf(aLearner())).toEqual({ kind: 'early', answersNeeded: 100 });
    expect(estimateOf(profile)).toEqual({ kind: 'early', answersNeeded: 1 });
    expect(estimateOf(afterSitting(profile, [bank.questions[99]], NOW)).kind).toBe('range');
  });

  it.each([
    ['by day', '2027-01-05T10:00', '2027-01-05T11:00'],
    ['across 04:00', '2027-01-05T03:00', '2027-01-05T04:00'],
  ])('is not raised by cramming %s', (_, first, again) => {
    const once = afterSitting(aLearner(), bank.questions, first, oneMissIn(3));
    const crammed = afterSitting(once, Array(5).fill(bank.questions).flat(), again);
    expect(estimateOf(crammed)).toEqual(estimateOf(once));
  });

  it('comes close to the true chance of a learner whose accuracy never changes', () => {
    const random = seeded(3);
    const { chance, low, high } = estimateOf(afterDays(10, () => random() < 0.9));
    expect(Math.abs(chance - 68)).toBeLessThan(10);
    expect([low <= 68, high >= 68]).toEqual([true, true]);
  });

  it('never promises a pass', () => {
    expect(estimateOf(afterDays(10, () => true))).toMatchObject({ chance: 99, high: 99, firstSightAccuracy: 100 });
  });

  it('falls while the learner stays away', () => {
    const profile = afterDays(2, oneMissIn(10).isRight);
    expect(estimateOf(profile, '2027-03-05T10:00').chance).toBeLessThan(estimateOf(profile).chance - 10);
  });

  it('keeps the accuracy on first sight apart from later answers', () => {
    const first = afterSitting(aLearner(), bank.questions, '2027-01-04T10:00', oneMissIn(4));
    expect(estimateOf(afterSitting(first, bank.questions, '2027-01-05T10:00')).firstSightAccuracy).toBe(75);
  });

  it('names the three topics that cost the most marks', () => {
    const { costliestTopics } = estimateOf(afterDays(4, ({ topicId }) => topicId !== 'topic-3'));
    expect(costliestTopics.map(({ topicId }) => topicId)).toEqual(['topic-3', 'topic-0', 'topic-1']);
    // The topic is a fifth of the bank, so it has four questions in an exam.
    expect(costliestTopics[0].marks).toBeGreaterThan(3);
    expect(costliestTopics[0].marks).toBeLessThan(4);
  });

  it('is an ordered range of whole percents, whatever was answered', () => {
    const accuracies = fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0, max: 1, noNaN: true }));
    const moments = fc.constantFrom('2020-01-01T10:00', NOW, '2037-01-01T10:00');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 }), accuracies, moments, (days, accuracy, now) => {
        const random = seeded(days);
        const { low, chance, high } = estimateOf(
          afterDays(days, () => random() < accuracy),
          now,
        );
        const figures = [0, low, chance, high, 99];
        expect(figures.every(Number.isInteger)).toBe(true);
        expect(figures.toSorted((a, b) => a - b)).toEqual(figures);
      }),
      { numRuns: 25 },
    );
  });
});
