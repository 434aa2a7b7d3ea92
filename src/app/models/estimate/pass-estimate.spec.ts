import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank, aQuestion, aSyllabus } from '../../../testing/builders';
import { afterSitting, aLearner } from '../../../testing/plan-builders';
import { seeded } from '../../../testing/seeded';
import { daysFrom } from '../time/day';
import { shuffled } from '../random';
import { TESTS } from '../theory-test';
import { passChance } from './pass-chance';
import { estimatePass } from './pass-estimate';

const bank = aBank(60, 60, 40, 40);
const TODAY = '2027-01-05';

const estimateOf = (profile, today = TODAY, syllabus = bank) => estimatePass(syllabus, profile.totals.recall, today);
const oneMissIn = (count) => ({ isRight: (_, index) => index % count > 0 });

/** The whole bank on each of the days up to 5 January. */
const afterDays = (count, isRight, { questions } = bank, before = aLearner()) =>
  daysFrom('2026-12-27', 10)
    .slice(-count)
    .reduce((profile, day) => afterSitting(profile, questions, `${day}T10:00`, { isRight }), before);

it.each([
  ['specific', 0, 0],
  ['specific', 0.5, 211 / 2 ** 20],
  ['specific', 0.9, 0.676927],
  ['specific', 1, 1],
  ['common', 0.9, 0.647439],
])('the %s test is passed at an accuracy of %f with the chance %f', (test, accuracy, chance) => {
  expect(passChance(TESTS[test], accuracy)).toBeCloseTo(chance, 6);
});

describe('the estimate', () => {
  it('waits for a hundred answers, to which repeats and questions that left the bank add nothing', () => {
    const some = bank.questions.slice(0, 99);
    const profile = afterSitting(aLearner(), [...some, ...some, { id: 'gone' }], '2027-01-05T10:00');
    expect(estimateOf(aLearner())).toMatchObject({ kind: 'early', answersUntilEstimate: 100 });
    expect(estimateOf(profile)).toMatchObject({ kind: 'early', answersUntilEstimate: 1 });
    expect(estimateOf(afterSitting(profile, [bank.questions[99]], '2027-01-05T20:00')).kind).toBe('known');
  });

  it.each([
    ['by day', '2027-01-05T10:00', '2027-01-05T11:00'],
    ['across 04:00', '2027-01-05T03:00', '2027-01-05T04:00'],
  ])('is not raised by cramming %s', (_, first, again) => {
    const once = afterSitting(aLearner(), bank.questions, first, oneMissIn(3));
    const crammed = afterSitting(once, Array(5).fill(bank.questions).flat(), again);
    expect(estimateOf(crammed)).toEqual(estimateOf(once));
  });

  it('comes close to the truth for a learner whose accuracy never changes', () => {
    const random = seeded(3);
    const estimate = estimateOf(afterDays(10, () => random() < 0.9));
    expect(Math.abs(estimate.chance - 68)).toBeLessThan(10);
    expect(estimate).toMatchObject({ score: 18, verdict: 'nearly' });
  });

  it('never promises a pass', () => {
    const perfect = { score: 20, chance: 99, verdict: 'ready', advice: { kind: 'mock' }, weakTopics: [] };
    expect(estimateOf(afterDays(10, () => true))).toMatchObject(perfect);
  });

  it('expects the questions that the bank does not teach to go as first sights did', () => {
    const guessed = afterSitting(aLearner(), bank.questions, '2026-12-26T10:00', oneMissIn(2));
    const { exactScore, firstSightAccuracy } = estimateOf(afterDays(9, () => true, bank, guessed));
    expect(firstSightAccuracy).toBe(50);
    expect(exactScore).toBeCloseTo(20 * (0.85 + 0.15 * 0.5), 0);
  });

  it("gives the week's change, which turns down while the learner stays away", () => {
    const profile = afterDays(
      3,
      () => true,
      bank,
      afterSitting(aLearner(), bank.questions, '2027-01-02T10:00', oneMissIn(2)),
    );
    const [today, later] = [estimateOf(profile), estimateOf(profile, '2027-03-05')];
    expect(today.change).toBeGreaterThan(4);
    expect(later.change).toBeLessThanOrEqual(0);
    expect(later.chance).toBeLessThan(today.chance - 10);
  });

  it('gives a verdict that agrees with its figures, whatever was answered', () => {
    const accuracies = fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0.7, max: 1, noNaN: true }));
    const days = fc.constantFrom('2020-01-01', TODAY, '2037-01-01');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 }), accuracies, days, (count, accuracy, today) => {
        const random = seeded(count);
        const { score, change, chance, verdict } = estimateOf(
          afterDays(count, () => random() < accuracy),
          today,
        );
        expect([score, change, chance].every(Number.isInteger)).toBe(true);
        expect(verdict).toBe(chance >= 80 && score >= 18 ? 'ready' : score >= 17 ? 'nearly' : 'not-yet');
      }),
      { numRuns: 25 },
    );
  });
});

describe('what would help most', () => {
  it.each([
    [
      'unseen',
      afterSitting(
        aLearner(),
        bank.questions.filter((_, index) => index % 2),
        `${TODAY}T10:00`,
        oneMissIn(4),
      ),
    ],
    ['mistakes', afterDays(4, oneMissIn(4).isRight)],
    ['review', afterSitting(aLearner(), bank.questions, '2026-06-01T10:00', oneMissIn(8))],
    [
      'lessons',
      afterDays(
        9,
        () => true,
        bank,
        afterSitting(aLearner(), bank.questions, '2026-12-26T10:00', { isRight: (_, n) => n % 3 === 0 }),
      ),
    ],
    ['topic', afterDays(4, ({ topicId }) => topicId !== 'topic-3')],
  ])('can be %s', (kind, profile) => expect(estimateOf(profile).advice.kind).toBe(kind));
});

describe('the weak topics', () => {
  it('are only those missed, worst first, however small', () => {
    const missEvery = { 'topic-3': 2, 'topic-1': 5 };
    const profile = afterDays(2, ({ topicId }, index) => index % missEvery[topicId] !== 0);
    expect(estimateOf(profile).weakTopics).toEqual([
      { topicId: 'topic-3', missed: 15, answered: 30 },
      { topicId: 'topic-1', missed: 6, answered: 30 },
    ]);
  });

  it('name a small topic at 50% among others at 90%, nine times in ten, after a week of 40 answers a day', () => {
    const whole = aBank(35, 50, 40, 50, 51, 47, 40, 55, 83, 66, 38, 39, 20, 54, 52, 52);
    const isNamed = (_, seed) => {
      const random = seeded(seed);
      const isRight = ({ topicId }) => random() < (topicId === 'topic-0' ? 0.5 : 0.9);
      const profile = daysFrom('2026-12-29', 7).reduce(
        (before, day) =>
          afterSitting(before, shuffled(whole.questions, random).slice(0, 40), `${day}T10:00`, { isRight }),
        aLearner(),
      );
      return estimateOf(profile, TODAY, whole).weakTopics.some(({ topicId }) => topicId === 'topic-0');
    };
    expect(Array.from({ length: 30 }, isNamed).filter(Boolean).length).toBeGreaterThanOrEqual(27);
  });
});

describe('with both tests', () => {
  const specific = aSyllabus(
    Array.from({ length: 320 }, (_, index) => aQuestion(`t${index % 16}-${index}`, { topicId: `t${index % 16}` })),
  );
  const studied = afterSitting(aLearner(), specific.questions.slice(0, 250), '2026-12-20T10:00', oneMissIn(5));

  it("three passes through the common test's own questions leave the specific estimate as it was", () => {
    const after = afterDays(3, () => true, aCommonBank(772), studied);
    expect(estimateOf(after, TODAY, specific)).toEqual(estimateOf(studied, TODAY, specific));
    expect(estimateOf(after, TODAY, specific).kind).toBe('known');
  });

  it('an answer to a shared question counts for both', () => {
    const common = aCommonBank(100, specific.questions.slice(0, 40));
    expect(estimateOf(studied, TODAY, common)).toMatchObject({ kind: 'early', answersUntilEstimate: 60 });
  });
});
