import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank, anAnswer } from '../../../testing/builders';
import { afterSitting, aLearner } from '../../../testing/plan-builders';
import { seeded } from '../../../testing/seeded';
import { indexBank } from '../bank/bank';
import { choose, createAttempt } from '../exam/exam';
import { drawExam } from '../exam/exam-draw';
import { sum } from '../ordering';
import { gradeExam, recordAnswers, startExam } from '../profile/profile';
import { shuffled } from '../random';
import { TESTS } from '../theory-test';
import { dayAfter, daysFrom } from '../time/day';
import { needsLevelTest } from './level-test';
import { passChance } from './pass-chance';
import { estimatePass } from './pass-estimate';

const bank = aBank(35, 50, 40, 50, 51, 47, 40, 55, 83, 66, 38, 39, 20, 54, 52, 52);
const small = aBank(60, 60, 40, 40);
const TODAY = '2027-01-05';

const estimateOf = ({ totals, examAttempts }, syllabus = bank, today = TODAY) =>
  estimatePass(syllabus, totals, examAttempts, today);
const oneMissIn = (count) => ({ isRight: (_, index) => index % count > 0 });
const times = (count, score) => Array(count).fill(score);

/** The whole bank on each of the days up to 5 January. */
const afterDays = (count, isRight, { questions } = small, before = aLearner()) =>
  daysFrom(dayAfter(TODAY, 1 - count), count).reduce(
    (profile, day) => afterSitting(profile, questions, `${day}T10:00`, { isRight }),
    before,
  );

/** Mocks with these scores, `perDay` a day up to `last`. The `rest` of each is a wrong option, or null for blanks. */
const afterMocks = (before, scores, { perDay = 99, last = TODAY, rest = 1, gradedOn = (_ids) => bank } = {}) =>
  scores.reduce((profile, score, index) => {
    const at = new Date(`${dayAfter(last, -Math.floor((scores.length - 1 - index) / perDay))}T18:00`);
    const ids = drawExam(bank, profile.examAttempts, seeded(index));
    const attempt = ids.reduce(
      (running, _, position) => choose(running, position, position < score ? 0 : rest, at),
      createAttempt(`e${profile.examAttempts.length}`, 'specific', ids, at),
    );
    return gradeExam(
      startExam(profile, attempt, () => bank),
      attempt.id,
      gradedOn(ids),
      at,
    );
  }, before);

const afterStages = (questions, isRight = (_index) => true) =>
  recordAnswers(
    aLearner(),
    questions.map(({ id }, index) => ({ ...anAnswer(id, isRight(index), `${TODAY}T09:00`), afterReading: true })),
  );

/** Four in five at first sight, and then the whole bank right on three days. */
const learnt = afterDays(
  3,
  () => true,
  bank,
  afterSitting(aLearner(), bank.questions, '2027-01-01T10:00', oneMissIn(5)),
);
const TOMORROW = '2027-01-06';

it.each([
  ['specific', 0, 0],
  ['specific', 0.5, 211 / 2 ** 20],
  ['specific', 0.9, 0.676927],
  ['specific', 1, 1],
  ['common', 0.9, 0.647439],
])('the %s test is passed at an accuracy of %f with the chance %f', (test, accuracy, chance) => {
  expect(passChance(TESTS[test], accuracy)).toBeCloseTo(chance, 6);
});

describe('until there is an estimate', () => {
  it('it waits for a hundred answers, to which repeats and questions that left the bank add nothing', () => {
    const some = bank.questions.slice(0, 99);
    const profile = afterSitting(aLearner(), [...some, ...some, { id: 'gone' }], '2027-01-05T10:00');
    expect(estimateOf(aLearner())).toMatchObject({ kind: 'early', answersUntilEstimate: 100, lastMockScore: null });
    expect(estimateOf(profile)).toMatchObject({ kind: 'early', answersUntilEstimate: 1 });
    expect(estimateOf(afterSitting(profile, [bank.questions[99]], '2027-01-05T20:00')).kind).toBe('known');
  });

  it('a first mock is offered as a level test, and then its mark is given', () => {
    const isOffered = ({ totals, examAttempts }) => needsLevelTest(bank, totals.histories, examAttempts);
    const [tested, abandoned] = [afterMocks(aLearner(), [12]), afterMocks(aLearner(), [3], { rest: null })];
    expect([aLearner(), abandoned, tested, learnt].map(isOffered)).toEqual([true, true, false, false]);
    expect(estimateOf(tested)).toMatchObject({ kind: 'early', lastMockScore: 12 });
  });
});

describe.each([
  ['on one day', 99],
  ['two a day', 2],
  ['one a day', 1],
])('the verdict believes mocks sat %s', (_, perDay) => {
  const lastDay = (scores) => dayAfter(TODAY, Math.ceil(scores.length / perDay));
  const withBlanks = [14, 15, 16, 15, 14, 16, 15, 16];
  const falling = [...times(6, 19), ...times(6, 13)];

  it('eight with 14 to 16 right and the rest blank are "Aún no", and name the topics left blank', () => {
    const profile = afterMocks(aLearner(), withBlanks, { perDay, rest: null });
    const { verdict, weakTopics } = estimateOf(profile);
    const blanks = profile.answers.filter(({ chosenIndex }) => chosenIndex === null);
    expect([verdict, weakTopics.length]).toEqual(['not-yet', 3]);
    for (const { topicId, missed } of weakTopics) {
      expect(blanks.filter(({ questionId }) => bank.byId.get(questionId).topicId === topicId)).toHaveLength(missed);
    }
  });

  it('six of 19 and then six of 13 are "Aún no"', () => {
    expect(estimateOf(afterMocks(aLearner(), falling, { perDay })).verdict).toBe('not-yet');
  });

  it.each([
    ['blanks', withBlanks, null],
    ['a fall', falling, 1],
  ])('and %s outweigh a bank that was learnt', (_, scores, rest) => {
    const last = lastDay(scores);
    expect(estimateOf(afterMocks(learnt, scores, { perDay, last, rest }), bank, last).verdict).toBe('not-yet');
  });

  it('six of 10 and then fourteen of 20 on unseen questions are "Listo", with no weak topic', () => {
    const profile = afterMocks(aLearner(), [...times(6, 10), ...times(14, 20)], { perDay });
    expect(estimateOf(profile)).toMatchObject({ verdict: 'ready', weakTopics: [], disagreement: null });
  });
});

describe('a mock that was not sat', () => {
  it('is left out when an update annulled its five wrong answers', () => {
    const gradedOn = (ids) => indexBank(ids.slice(0, 15).map((id) => bank.byId.get(id)));
    const profile = afterMocks(aLearner(), [15], { gradedOn });
    expect(profile.examAttempts).toMatchObject([{ score: 20, annulled: 5 }]);
    expect(estimateOf(profile)).toMatchObject({ lastMockScore: null, answersUntilEstimate: 85 });
  });

  it('costs nothing when it was abandoned', () => {
    const abandoned = afterMocks(learnt, [0, 0, 0], { rest: null, last: TOMORROW });
    expect(estimateOf(abandoned, bank, TOMORROW)).toEqual(estimateOf(learnt, bank, TOMORROW));
  });
});

describe('the estimate', () => {
  it('does not depend on the mocks that start-up leaves out', () => {
    const profile = afterMocks(aLearner(), [...times(10, 11), ...times(30, 17)], { perDay: 4, rest: null });
    expect(estimateOf({ ...profile, examAttempts: profile.examAttempts.slice(-24) })).toEqual(estimateOf(profile));
  });

  it('remembers what was left blank at first sight, long after those mocks', () => {
    const sure = afterMocks(aLearner(), times(48, 12), { rest: null, perDay: 8, last: '2026-12-28' });
    const { firstSightAccuracy } = estimateOf(afterMocks(sure, times(40, 20), { perDay: 8 }));
    expect(firstSightAccuracy).toBeLessThan(70);
  });

  it('is not raised by cramming', () => {
    const once = afterSitting(aLearner(), small.questions, '2027-01-05T10:00', oneMissIn(3));
    const crammed = afterSitting(once, Array(5).fill(small.questions).flat(), '2027-01-05T11:00');
    expect(estimateOf(crammed, small)).toEqual(estimateOf(once, small));
  });

  it('is within half a mark, on average, for learners who always get nine in ten right', () => {
    const errors = [1, 2, 3, 4, 5, 6].map(seeded).map((random) => {
      const profile = afterDays(10, () => random() < 0.9);
      return Math.abs(estimateOf(profile, small).exactScore - 18);
    });
    expect(sum(errors, (error) => error) / errors.length).toBeLessThan(0.5);
  });

  it('never promises a pass', () => {
    const perfect = { score: 20, chance: 99, verdict: 'ready', weakTopics: [] };
    expect(
      estimateOf(
        afterDays(10, () => true),
        small,
      ),
    ).toMatchObject(perfect);
  });

  it.each([9, 20])('expects untaught questions to go as first sights did, %i days of practice later', (days) => {
    const guessed = afterSitting(aLearner(), small.questions, '2026-12-01T10:00', oneMissIn(2));
    const { exactScore, firstSightAccuracy } = estimateOf(
      afterDays(days, () => true, small, guessed),
      small,
    );
    expect(Math.abs(firstSightAccuracy - 50)).toBeLessThan(8);
    expect(exactScore).toBeCloseTo(20 * (0.85 + 0.15 * 0.5), 0);
  });

  it('turns down while the learner stays away', () => {
    const [today, later] = [estimateOf(learnt), estimateOf(learnt, bank, '2027-07-05')];
    expect(later.exactScore).toBeLessThan(today.exactScore - 0.5);
    expect(later.chance).toBeLessThan(today.chance - 10);
  });

  it('gives a verdict that agrees with its figures, whatever was answered', async () => {
    const accuracies = fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0.7, max: 1, noNaN: true }));
    const days = fc.constantFrom('2020-01-01', TODAY, '2037-01-01');
    await fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 }), accuracies, days, (count, accuracy, today) => {
        const random = seeded(count);
        const { score, chance, verdict } = estimateOf(
          afterDays(count, () => random() < accuracy),
          small,
          today,
        );
        expect([score, chance].every(Number.isInteger)).toBe(true);
        expect(verdict).toBe(chance >= 85 && score >= 18 ? 'ready' : score >= 17 ? 'nearly' : 'not-yet');
      }),
      { numRuns: 25 },
    );
  });
});

describe('answers that follow a reading', () => {
  const stages = bank.questions.slice(0, 175);

  it('do not pass for first sights, nor for the other topics', () => {
    const read = estimateOf(afterStages(stages));
    expect(read).toMatchObject({ verdict: 'not-yet' });
    expect(read.firstSightAccuracy).toBeLessThan(78);
    expect(estimateOf(afterSitting(aLearner(), stages, `${TODAY}T09:00`)).firstSightAccuracy).toBeGreaterThan(95);
  });

  it('lower the prior when they are missed all the same', () => {
    expect(estimateOf(afterStages(stages, (index) => index % 2 > 0)).firstSightAccuracy).toBeLessThan(55);
  });

  it('in mocks show what is known of the bank, and not of a question that it does not teach', () => {
    const lessons = bank.topics.map(({ id }) => ({ topicId: id, place: null, read: ['Uno'] }));
    const { exactScore, firstSightAccuracy } = estimateOf(afterMocks(aLearner({ lessons }), times(8, 20)));
    expect(firstSightAccuracy).toBeLessThan(78);
    expect(exactScore).toBeGreaterThan(18);
  });
});

describe('when the verdict and the last mocks differ, it says why', () => {
  const guessed = afterDays(
    3,
    () => true,
    bank,
    afterSitting(aLearner(), bank.questions, '2027-01-01T10:00', { isRight: (_, n) => n % 5 < 2 }),
  );
  const halfWay = afterSitting(aLearner(), bank.questions.slice(0, 300), '2027-01-04T10:00', oneMissIn(3));
  const sinceMock = afterDays(3, () => true, bank, afterMocks(aLearner(), [14], { last: '2026-12-30' }));

  it.each([
    [null, 'ready', afterMocks(learnt, [19, 20], { last: TOMORROW }), TOMORROW],
    [null, 'not-yet', afterMocks(halfWay, [14, 15]), TODAY],
    ['real-paper-has-new-questions', 'nearly', afterMocks(guessed, [20, 19], { last: TOMORROW }), TOMORROW],
    ['time-has-passed', 'nearly', afterMocks(learnt, [20, 20], { last: TOMORROW }), '2027-06-05'],
    ['other-answers-are-worse', 'not-yet', afterMocks(halfWay, [19]), TODAY],
    ['passes-are-narrow', 'nearly', afterMocks(aLearner(), times(8, 18)), TODAY],
    ['studied-since', 'ready', sinceMock, TODAY],
    ['other-answers-are-better', 'ready', afterMocks(learnt, [20, 17], { last: TOMORROW }), TOMORROW],
  ])('%s, with the verdict %s', (disagreement, verdict, profile, today) => {
    expect(estimateOf(profile, bank, today)).toMatchObject({ verdict, disagreement });
  });
});

describe('the weak topics', () => {
  it('are only those missed, worst first, however small', () => {
    const missEvery = { 'topic-3': 2, 'topic-1': 5 };
    const profile = afterDays(2, ({ topicId }, index) => index % missEvery[topicId] !== 0);
    expect(estimateOf(profile, small).weakTopics).toEqual([
      { topicId: 'topic-3', missed: 15, asked: 30 },
      { topicId: 'topic-1', missed: 6, asked: 30 },
    ]);
  });

  it('name a small topic at 50% among others at 90%, nine times in ten, after a week of 40 answers a day', () => {
    const isNamed = (_, seed) => {
      const random = seeded(seed);
      const isRight = ({ topicId }) => random() < (topicId === 'topic-0' ? 0.5 : 0.9);
      const profile = daysFrom('2026-12-29', 7).reduce(
        (before, day) =>
          afterSitting(before, shuffled(bank.questions, random).slice(0, 40), `${day}T10:00`, { isRight }),
        aLearner(),
      );
      return estimateOf(profile).weakTopics.some(({ topicId }) => topicId === 'topic-0');
    };
    expect(Array.from({ length: 30 }, isNamed).filter(Boolean).length).toBeGreaterThanOrEqual(27);
  });
});

describe('with both tests', () => {
  const studied = afterSitting(aLearner(), bank.questions.slice(0, 250), '2026-12-20T10:00', oneMissIn(5));

  it("three passes through the common test's own questions leave the specific estimate as it was", () => {
    const after = afterDays(3, () => true, aCommonBank(772), studied);
    expect(estimateOf(after)).toEqual(estimateOf(studied));
    expect(estimateOf(after).kind).toBe('known');
  });

  it('an answer to a shared question counts for both', () => {
    const common = aCommonBank(100, bank.questions.slice(0, 40));
    expect(estimateOf(studied, common)).toMatchObject({ kind: 'early', answersUntilEstimate: 60 });
  });
});
