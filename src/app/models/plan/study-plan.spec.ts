import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank, aSyllabus } from '../../../testing/builders';
import { seeded } from '../../../testing/seeded';
import { afterExam as afterMock, afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { dayAfter, daysFrom } from '../time/day';
import { shuffled } from '../random';
import { archived } from '../profile/stored-format';
import { todaysPlan } from './study-plan';
import { plannedWorkAhead } from './work-ahead';

const bank = aBank(100, 60, 40);
const TODAY = '2027-01-05';
const NOW = `${TODAY}T10:00`;

const examIn = (days, minutesPerDay: number | null = 10) =>
  aLearner({ examDate: dayAfter(TODAY, days), minutesPerDay });
const planOf = (profile, now = NOW) => todaysPlan(planInput(bank, profile, now));
const ids = (questions) => questions.map(({ id }) => id);
const havingSeenAll = (profile, options = {}) => afterSitting(profile, bank.questions, '2027-01-02T10:00', options);

const afterExam = (profile, answered = 20) => afterMock(profile, bank, NOW, answered);

describe("today's plan", () => {
  it('exists only while an exam lies ahead', () => {
    expect(planOf(aLearner())).toBeNull();
    expect(planOf(examIn(0), `${TODAY}T17:59`)).not.toBeNull();
    expect(planOf(examIn(0), `${TODAY}T18:00`)).toBeNull();
  });

  it("fills the first day's minutes with new questions, spread over the topics", () => {
    const plan = planOf(examIn(20));
    expect(plan).toMatchObject({ total: 40, done: 0, minutesLeft: 10, fresh: 40, reviews: 0, mockExams: [] });
    const inTopic = (topic) => plan.queue.filter(({ topicId }) => topicId === `topic-${topic}`).length;
    [20, 12, 8].forEach((quota, topic) => expect(Math.abs(inTopic(topic) - quota)).toBeLessThanOrEqual(1));
  });

  it('asks the frequent questions first, each topic in its own order', () => {
    const marked = aSyllabus(bank.questions.map((question, index) => ({ ...question, frequent: index % 4 === 3 })));
    const { queue } = todaysPlan(planInput(marked, examIn(20, 15), NOW));
    expect(queue.map(({ frequent }) => frequent)).toEqual([...Array(50).fill(true), ...Array(10).fill(false)]);
    expect(ids(queue.slice(0, 3))).toEqual(['q3', 'q103', 'q163']);
  });

  it('has an end, and leaves a miss for the next day', () => {
    const { queue } = planOf(examIn(20));
    const profile = afterSitting(examIn(20), queue, NOW, { isRight: (_, index) => index !== 7 });
    expect(planOf(profile, `${TODAY}T12:00`)).toMatchObject({
      done: 40,
      minutesLeft: 0,
      queue: [],
      reviews: 0,
    });
    expect(planOf(profile, '2027-01-06T03:59').queue).toEqual([]);
    expect(planOf(profile, '2027-01-06T04:00').queue[0]).toBe(queue[7]);
  });

  it('reviews misses first, and asks only for as many as fit', () => {
    const plan = planOf(havingSeenAll(examIn(20), { isRight: (_, index) => index >= 5 }));
    expect(ids(plan.queue.slice(0, 5)).sort()).toEqual(['q0', 'q1', 'q2', 'q3', 'q4']);
    expect(plan).toMatchObject({ reviews: 40, fresh: 0 });
  });

  it("sets the next day's total by the learner's pace, and keeps today's", () => {
    const profile = afterSitting(examIn(20, 50), bank.questions.slice(0, 150), NOW, { seconds: 30 });
    expect(planOf(profile)).toMatchObject({ total: 200, done: 150, minutesLeft: 13 });
    expect(planOf(profile, '2027-01-06T10:00').total).toBe(103);
  });

  it('counts practice outside the plan, each question once', () => {
    const some = bank.questions.slice(0, 10);
    expect(planOf(afterSitting(examIn(20), [...some, ...some], NOW))).toMatchObject({ total: 40, done: 10 });
  });

  it('skips questions that have left the bank', () => {
    expect(planOf(afterSitting(examIn(20), [{ id: 'gone' }], NOW))).toEqual(planOf(examIn(20)));
  });

  it('is only a warm-up on the day of the exam, unless there are questions still unseen', () => {
    expect(planOf(havingSeenAll(examIn(0, 45)))).toMatchObject({ total: 30, mockExams: [] });
    expect(planOf(examIn(0, 45)).total).toBe(120);
  });

  it('keeps its total and its order while the learner works through it', () => {
    const learners = fc.record({
      days: fc.constantFrom(0, 1, 2, 4, 20, 365),
      minutes: fc.option(fc.integer({ min: 5, max: 180 })),
      seen: fc.array(fc.nat(200), { maxLength: 3 }),
      seconds: fc.integer({ min: 3, max: 60 }),
      seed: fc.nat(),
    });
    fc.assert(
      fc.property(learners, ({ days, minutes, seen, seconds, seed }) => {
        const random = seeded(seed);
        const isRight = () => random() < 0.7;
        let profile = seen.reduce(
          (before, count, day) =>
            afterSitting(before, shuffled(bank.questions, random).slice(0, count), `2027-01-0${day + 1}T10:00`, {
              isRight,
            }),
          examIn(days, minutes),
        );
        const { total, queue } = planOf(profile);
        expect(new Set(queue).size).toBe(queue.length);
        for (let done = 0; done < queue.length; done += 45) {
          const round = queue.slice(done, done + 45);
          profile = archived(afterSitting(profile, round, NOW, { isRight, seconds }), 'log').profile;
          const plan = planOf(profile, `${TODAY}T16:00`);
          expect([plan.total, plan.done]).toEqual([total, done + round.length]);
          expect(ids(plan.queue)).toEqual(ids(queue.slice(done + 45)));
        }
      }),
      { numRuns: 60 },
    );
  });
});

describe('mock exams', () => {
  it('one is part of the eve, and sitting it leaves the rest of the day as long as it was', () => {
    const eve = havingSeenAll(examIn(1, 30));
    const started = afterSitting(eve, planOf(eve).queue.slice(0, 60), NOW);
    expect(planOf(started)).toMatchObject({ total: 120, done: 60, mockExams: ['specific'] });
    expect(planOf(afterExam(started))).toMatchObject({ total: 120, done: 80, mockExams: [] });
  });

  it('one handed in blank was not sat', () => {
    expect(planOf(afterExam(havingSeenAll(examIn(1)), 0))).toMatchObject({ done: 0, mockExams: ['specific'] });
  });

  it('one that was not planned counts towards the day', () => {
    expect(planOf(afterExam(examIn(20)))).toMatchObject({ total: 40, done: 20, mockExams: [] });
  });

  it('they wait until half the bank is seen, except on the eve', () => {
    expect(planOf(examIn(4)).mockExams).toEqual([]);
    expect(planOf(havingSeenAll(examIn(4))).mockExams).toEqual(['specific']);
    expect(planOf(examIn(1)).mockExams).toEqual(['specific']);
  });
});

describe('the plan for both tests', () => {
  const common = aCommonBank(200, bank.questions.slice(0, 50));
  const sitting = (specificIn, commonIn, settings = {}) =>
    aLearner({
      commonTest: true,
      examDate: dayAfter(TODAY, specificIn),
      commonExamDate: dayAfter(TODAY, commonIn),
      minutesPerDay: 20,
      ...settings,
    });
  const planOfBoth = (profile, now = NOW) => todaysPlan(planInput([bank, common], profile, now));
  const commonOnly = ({ queue }) => queue.filter(({ id }) => id.startsWith('c-')).length;

  it('shares one budget between them', () => {
    const plan = planOfBoth(sitting(20, 20));
    expect([plan.total, commonOnly(plan)]).toEqual([80, 40]);
  });

  it('gives more to the nearer test, and to the weaker', () => {
    expect(commonOnly(planOfBoth(sitting(40, 10)))).toBeGreaterThan(50);
    const strong = afterSitting(sitting(20, 20), bank.questions, '2027-01-02T10:00');
    const both = afterSitting(strong, common.byTopic.get('own'), '2027-01-02T12:00', { isRight: (_, n) => n % 2 > 0 });
    expect(commonOnly(planOfBoth(both))).toBeGreaterThan(50);
  });

  it('leaves most of a distant test for after the nearer one, but never sets it aside', () => {
    const forCommon = commonOnly(planOfBoth(sitting(10, 40)));
    expect(forCommon).toBeGreaterThan(0);
    expect(forCommon).toBeLessThan(12);
  });

  it('foretells for a later day what that day gives, also once the nearer exam is over', () => {
    const profile = afterSitting(sitting(5, 12), bank.questions, '2027-01-02T10:00', { isRight: (_, n) => n % 3 > 0 });
    const workAt = plannedWorkAhead(planInput([bank, common], profile, NOW));
    for (const evening of daysFrom(TODAY, 12).map((day) => `${day}T19:00`)) {
      expect(planOfBoth(profile, evening)).toMatchObject(workAt(new Date(evening)));
    }
  });

  it('asks a shared question once', () => {
    const { queue, total } = planOfBoth(sitting(20, 10, { minutesPerDay: 180 }));
    expect([total, new Set(ids(queue)).size]).toEqual([400, 400]);
  });

  it('drops a test that is passed, keeping what it shares, and ends with the last', () => {
    expect(planOfBoth(sitting(0, 20, { outcome: 'passed' })).start.goals).toMatchObject([{ unseen: 250 }]);
    expect(planOfBoth(sitting(0, 0, { outcome: 'passed', commonOutcome: 'failed' }))).toBeNull();
  });

  it("asks no more once the morning's exam is reported", () => {
    const morning = sitting(0, 20);
    const warmedUp = afterSitting(morning, planOfBoth(morning).queue, NOW);
    const passed = { ...warmedUp, settings: { ...warmedUp.settings, outcome: 'passed' } };
    expect(planOfBoth(passed, `${TODAY}T14:00`).queue).toEqual([]);
  });

  it("plans each test's mock on a day of its own, and takes no other for it", () => {
    const twoDaysBefore = sitting(2, 2);
    expect(planOfBoth(twoDaysBefore).mockExams).toEqual(['common']);
    expect(planOfBoth(twoDaysBefore, '2027-01-06T10:00').mockExams).toEqual(['specific']);
    expect(planOfBoth(afterMock(twoDaysBefore, bank, NOW)).mockExams).toEqual(['common']);
    expect(planOfBoth(afterMock(twoDaysBefore, common, NOW)).mockExams).toEqual([]);
  });
});
