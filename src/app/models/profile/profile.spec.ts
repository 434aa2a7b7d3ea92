import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aSyllabus, anAnswer, aQuestion, profileWith } from '../../../testing/builders';
import { figuresOf } from '../../../testing/figures';
import { aStudiedProfile } from '../../../testing/history';
import { logs } from '../../../testing/logs';
import { daysFrom } from '../time/day';
import { choose, createAttempt } from '../exam/exam';
import {
  discardExam,
  gradeExam,
  NEW_PROFILE,
  recordAnswers,
  resetProgress,
  runningExam,
  startExam,
  updateExam,
} from './profile';

const bank = aBank(20);
const ids = bank.questions.map(({ id }) => id);
const NOW = new Date('2027-01-05T10:00');
const chooseFirst = (option) => (attempt) => choose(attempt, 0, option, NOW);
const inExam = (profile, option = 0) =>
  updateExam(
    startExam(profile, createAttempt('e', 'specific', ids, NOW), () => bank),
    'e',
    chooseFirst(option),
  );
const masteredAll = profileWith(
  daysFrom('2026-12-31', 5).flatMap((day) => ids.map((id) => anAnswer(id, true, `${day}T10:00`))),
);

describe('recording answers', () => {
  it('starts from nothing but the allowance', () => {
    expect(figuresOf(NEW_PROFILE, aBank(772), NOW)).toMatchObject({ readiness: 0, streak: 0, due: 0, allowance: 20 });
  });

  it('logs a repeat that leaves the schedule alone', () => {
    const profile = profileWith([anAnswer('q0', true, NOW), anAnswer('q0', true, NOW)]);
    expect([profile.answers.length, profile.cardStates.q0.reps]).toEqual([2, 1]);
  });

  it('keeps the best streak when a new one begins', () => {
    expect(recordAnswers(masteredAll, [anAnswer('q0', true, '2027-02-01T10:00')]).settings.bestStreak).toBe(5);
  });

  it('gives the same profile one by one as from the whole log', async () => {
    await fc.assert(
      fc.property(logs, (log) => {
        expect(log.reduce((profile, answer) => recordAnswers(profile, [answer]), NEW_PROFILE)).toEqual(
          profileWith(log),
        );
      }),
    );
  });
});

describe('an exam', () => {
  it('counts for nothing until it is graded', () => {
    expect(inExam(NEW_PROFILE)).toMatchObject({ answers: [], examAttempts: [{ state: 'running' }] });
  });

  it('is graded once, and takes no choice afterwards', () => {
    const graded = gradeExam(inExam(NEW_PROFILE), 'e', bank, NOW);
    expect(graded.answers).toHaveLength(20);
    expect(gradeExam(graded, 'e', bank, NOW)).toBe(graded);
    expect(updateExam(graded, 'e', chooseFirst(1))).toBe(graded);
  });

  it('reschedules what was answered, and its blanks undo nothing', () => {
    const graded = gradeExam(inExam(masteredAll, 1), 'e', bank, NOW);
    expect(figuresOf(graded, bank, NOW)).toMatchObject({ mastered: 19, mistakes: 1, due: 1 });
  });

  it('earns no study day for a late day of grading', () => {
    const later = new Date('2027-01-08T10:00');
    const graded = gradeExam(inExam(NEW_PROFILE), 'e', bank, later);
    expect([figuresOf(graded, bank, NOW).streak, figuresOf(graded, bank, later).streak]).toEqual([1, 0]);
  });

  it('can be discarded only while it has no choice', () => {
    expect(discardExam(inExam(masteredAll, null), 'e')).toEqual(masteredAll);
    expect(discardExam(inExam(NEW_PROFILE), 'e').examAttempts).toHaveLength(1);
  });

  it('marks a first answer as following a reading, if its section was ticked', () => {
    const settings = { ...NEW_PROFILE.settings, lessons: [{ topicId: 'topic-0', place: null, read: ['Uno'] }] };
    const markedIn = (profile) => gradeExam(inExam(profile), 'e', bank, NOW).answers.at(-20).afterReading;
    expect([NEW_PROFILE, { ...NEW_PROFILE, settings }, { ...masteredAll, settings }].map(markedIn)).toEqual([
      undefined,
      true,
      undefined,
    ]);
  });

  it('runs alone: starting another grades it with its choices', () => {
    const { examAttempts } = startExam(inExam(NEW_PROFILE), createAttempt('next', 'specific', ids, NOW), () => bank);
    expect(examAttempts).toMatchObject([
      { id: 'e', state: 'submitted', score: 1 },
      { id: 'next', state: 'running' },
    ]);
  });
});

describe('a reset', () => {
  it('drops all progress, the best streak and a running exam, and keeps the settings', () => {
    const studied = aStudiedProfile(bank, {
      answers: 120,
      now: NOW,
      settings: { examDate: '2027-02-01', newPerDay: 35 },
    });
    const reset = resetProgress(inExam(studied));
    expect(reset).toEqual({ ...NEW_PROFILE, settings: { ...studied.settings, bestStreak: 0 } });
    expect(runningExam(reset)).toBeUndefined();
  });
});

describe('an update that drops one question, adds one and corrects one key', () => {
  const updated = aSyllabus([aQuestion('q1', { correctIndex: 2 }), ...bank.questions.slice(2), aQuestion('new')]);
  const allRight = ids.reduce(
    (sat, _, position) => choose(sat, position, 0, NOW),
    createAttempt('e', 'specific', ids, NOW),
  );
  const profile = gradeExam(
    startExam(masteredAll, allRight, () => bank),
    'e',
    bank,
    NOW,
  );

  it('makes the figures follow the new bank', () => {
    expect(figuresOf(profile, bank, NOW)).toMatchObject({ seen: 20, readiness: 100, due: 0 });
    const expected = { total: 20, seen: 19, unseen: 1, allowance: 1, mastered: 18, readiness: 90, due: 1, streak: 6 };
    expect(figuresOf(profile, updated, NOW)).toMatchObject(expected);
  });

  it('leaves an old result with its score', () => {
    expect(figuresOf(profile, updated, NOW).exams).toMatchObject([{ score: 20, missed: 0 }]);
  });

  it('never takes readiness past 100% in a smaller bank', () => {
    expect(figuresOf(profile, aBank(5), NOW)).toMatchObject({ seen: 5, unseen: 0, readiness: 100 });
  });
});
