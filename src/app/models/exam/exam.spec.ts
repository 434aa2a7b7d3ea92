import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { afterExam, aLearner } from '../../../testing/plan-builders';
import { aCommonBank, aBank } from '../../../testing/builders';
import { indexBank } from '../bank/bank';
import {
  blankCount,
  choose,
  createAttempt,
  ExamAttempt,
  grade,
  missedIds,
  noteTime,
  passMargin,
  remainingMs,
  resumePosition,
  setDoubt,
  timeUsedMs,
} from './exam';

const MINUTE = 60_000;
const bank = aBank(20);
const ids = bank.questions.map(({ id }) => id);
const at = (time) => new Date(`2027-01-05T${time}`);
const started = createAttempt('e', 'specific', ids, at('10:00'));
/** Option 0 is right, and null leaves a blank. */
const withChoices = (options) =>
  options.reduce(
    (sat, option, position) => (option === null ? sat : choose(sat, position, option, at('10:01'))),
    started,
  );

describe('the timer', () => {
  it.each([
    ['10:00', 20 * MINUTE],
    ['10:08', 12 * MINUTE],
    ['10:19:59', 1000],
    ['10:20', 0],
    ['10:21', 0],
    ['09:00', 20 * MINUTE],
  ])('of an exam begun at 10:00 has, at %s, %i ms left', (time, left) => {
    expect(remainingMs(started, at(time))).toBe(left);
  });

  it.each(['2027-03-28T01:50+01:00', '2027-10-31T02:50+02:00'])('gives 20 real minutes from %s', (start) => {
    expect(Date.parse(createAttempt('e', 'specific', ids, new Date(start)).deadlineAt) - Date.parse(start)).toBe(
      20 * MINUTE,
    );
  });

  it('adds no time when the clock is set back', () => {
    const observed = noteTime(started, at('09:15'), 60 * MINUTE);
    expect(remainingMs(observed, at('09:15'))).toBe(5 * MINUTE);
    expect(timeUsedMs(grade(observed, bank, at('09:16')).attempt)).toBe(16 * MINUTE);
  });
});

describe('choosing', () => {
  it('can be undone, which leaves a blank like any other', () => {
    const cleared = choose(withChoices([1]), 0, null, at('10:05'));
    expect(grade(cleared, bank, at('10:10'))).toEqual(grade(started, bank, at('10:10')));
  });

  it('can be changed, and the last choice counts with its own time', () => {
    const changed = choose(withChoices([1]), 0, 0, at('10:05'));
    const [answer] = grade(changed, bank, at('10:10')).answers;
    expect(answer).toMatchObject({ chosenIndex: 0, correct: true, answeredAt: at('10:05').toISOString() });
  });

  it.each([
    ['10:19:59', 2],
    ['10:20:00', null],
  ])('at %s leaves the choice %s', (time, choice) => {
    expect(choose(started, 3, 2, at(time)).choices[3]).toBe(choice);
  });

  it('flags a doubt once, clears it, and keeps the flags for the result', () => {
    const flagged = [4, 7, 4].reduce((attempt, position) => setDoubt(attempt, position, true), started);
    expect(flagged.doubts.toSorted()).toEqual([4, 7]);
    expect(grade(setDoubt(flagged, 7, false), bank, at('10:10')).attempt.doubts).toEqual([4]);
  });
});

describe('grading', () => {
  it.each([
    [20, true],
    [18, true],
    [17, false],
    [0, false],
  ])('%i right passes: %s', (score, passed) => {
    const { attempt } = grade(withChoices(ids.map((_, position) => Number(position >= score))), bank, at('10:07'));
    expect(attempt).toMatchObject({ state: 'submitted', score, passed });
    expect(timeUsedMs(attempt)).toBe(7 * MINUTE);
  });

  it('past the deadline gives an expired attempt that used 20:00, with blanks wrong', () => {
    const { attempt } = grade(withChoices(Array(7).fill(0)), bank, at('10:21'));
    expect(attempt).toMatchObject({ state: 'expired', score: 7, passed: false });
    expect([timeUsedMs(attempt), blankCount(attempt)]).toEqual([20 * MINUTE, 13]);
  });

  it('dates a blank at the start and a choice when it was made, however late the grading', () => {
    const attempt = choose(createAttempt('e', 'specific', ids, at('03:50')), 0, 0, at('04:05'));
    const [chosen, blank] = grade(attempt, bank, new Date('2027-01-09T12:00')).answers;
    expect(chosen).toMatchObject({ mode: 'exam', examId: 'e', studyDay: '2027-01-05' });
    expect(blank).toMatchObject({ chosenIndex: null, correct: false, studyDay: '2027-01-04' });
    expect(blank.answeredAt).toBe(attempt.startedAt);
  });

  it('annuls a question that left the bank during the exam', () => {
    const { attempt, answers } = grade(started, indexBank(bank.questions.slice(1)), at('10:10'));
    expect([attempt.score, attempt.annulled, answers.length]).toEqual([1, 1, 19]);
    expect(grade(started, bank, at('10:10')).attempt).not.toHaveProperty('annulled');
  });

  it('scores exactly the choices that match the key, wherever the key is', async () => {
    const twenty = (...values) => fc.array(fc.constantFrom(...values), { minLength: 20, maxLength: 20 });
    await fc.assert(
      fc.property(twenty(0, 1, 2), twenty(0, 1, 2, null), (keys, choices) => {
        const keyed = indexBank(bank.questions.map((question, index) => ({ ...question, correctIndex: keys[index] })));
        const { attempt, answers } = grade(withChoices(choices), keyed, at('10:10'));
        const missed = ids.filter((_, position) => choices[position] !== keys[position]);
        expect([attempt.score, missedIds(attempt)]).toEqual([20 - missed.length, missed]);
        expect(answers.map(({ chosenIndex }) => chosenIndex)).toEqual(choices);
        expect(answers.filter(({ correct }) => !correct).map(({ questionId }) => questionId)).toEqual(missed);
        expect(new Set(answers.map(({ id }) => id)).size).toBe(20);
        expect(v.is(ExamAttempt, attempt)).toBe(true);
      }),
    );
  });
});

describe('the common test', () => {
  it.each([
    [27, true],
    [26, false],
  ])('with %i of 30 passes: %s, in an attempt that can be stored', (right, passed) => {
    const [attempt] = afterExam(aLearner(), aCommonBank(60), at('10:00'), right).examAttempts;
    expect(attempt).toMatchObject({ test: 'common', score: right, passed, deadlineAt: at('10:30').toISOString() });
    expect([v.is(ExamAttempt, attempt), v.is(ExamAttempt, { ...attempt, test: 'specific' })]).toEqual([true, false]);
  });

  it('left with no answers earns no study day', () => {
    expect(afterExam(aLearner(), aCommonBank(60), at('10:00'), 0).totals.days).toEqual({});
  });
});

describe('resuming', () => {
  it.each([
    ['the question that was left, even if answered', { position: 1 }, 1],
    ['the first blank, if no position was recorded', {}, 3],
    ['the last question, if the position is beyond it', { position: 99 }, 19],
  ])('opens on %s', (_, recorded, expected) => {
    expect(resumePosition({ ...withChoices([0, 0, 0]), ...recorded })).toBe(expected);
  });

  it('leaves nothing on the graded attempt', () => {
    expect(grade({ ...started, position: 4 }, bank, at('10:05')).attempt).not.toHaveProperty('position');
  });
});

it.each([
  ['specific', 18, 0],
  ['specific', 15, -3],
  ['common', 26, -1],
  ['common', 30, 3],
])('in the %s test, %i right is a margin of %i', (test, score, margin) => {
  expect(passMargin({ ...started, test, score })).toBe(margin);
});
