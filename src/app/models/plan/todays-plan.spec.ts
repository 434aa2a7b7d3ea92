import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank, aSyllabus } from '../../../testing/builders';
import { afterDay, afterExam, afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { isMissed } from '../history/history';
import { dayAfter, daysFrom } from '../time/day';
import { minutesLeftIn, stepsInRows } from './step';
import { extraStage, todaysPlan } from './todays-plan';
import { finishingDay } from './undated-day';
import { workAhead } from './work-ahead';

const TODAY = '2027-01-05';
const bank = aSyllabus(aBank(120, 120).questions.map((question, index) => ({ ...question, frequent: index % 5 < 2 })));
const common = aCommonBank(120, bank.questions.slice(0, 24));
const both = [bank, common];

const planOn = (day, profile, banks = bank) => todaysPlan(planInput(banks, profile, `${day}T09:00`));
const kinds = ({ steps }) => steps.map(({ kind }) => kind);
const ids = (questions) => questions.map(({ id }) => id).sort();
const dated = (days, minutesPerDay, more = {}) => aLearner({ examDate: dayAfter(TODAY, days), minutesPerDay, ...more });
const everyThird = { isRight: (_, index) => index % 3 > 0 };
const studied = (profile, days, banks = bank, options = everyThird) =>
  daysFrom(TODAY, days).reduce((learner, day) => afterDay(learner, banks, day, options), profile);

describe('a day with a date', () => {
  it('is light at first, and then fills the minutes, reading included', () => {
    // A stage is two minutes of reading, and twelve questions of 25 seconds of which four come back.
    const minutes = [0, 1, 2].map((days) => planOn(dayAfter(TODAY, days), studied(dated(20, 24), days)).minutesLeft);
    expect(minutes).toEqual([8, 17, 26]);
  });

  it('has the minutes that its steps add up to, one by one and in rows', () => {
    const { steps, minutesLeft } = planOn(dayAfter(TODAY, 2), studied(dated(20, 24), 2));
    expect(steps.map((step) => minutesLeftIn([step]))).toEqual([2, 8, 8, 8]);
    expect([...stepsInRows(steps).map(minutesLeftIn), minutesLeft]).toEqual([2, 24, 26]);
  });

  it('starts with the misses of the day before, even those that were put right', () => {
    const missed = bank.questions.slice(0, 4);
    const wrong = afterSitting(dated(20, 24), missed, `${TODAY}T09:00`, { isRight: () => false });
    const { steps } = planOn(dayAfter(TODAY), afterSitting(wrong, bank.questions.slice(0, 12), `${TODAY}T10:00`));
    expect([steps[0].kind, ids(steps[0].questions), steps[1].stage.number]).toEqual(['review', ids(missed), 2]);
  });

  it('gives the review half the minutes at most after skipped days', () => {
    const learner = afterSitting(dated(60, 20), bank.questions.slice(0, 120), `${TODAY}T09:00`, {
      isRight: () => false,
      seconds: 1,
    });
    const back = daysFrom(dayAfter(TODAY), 2).reduce(
      (profile, day) => afterSitting(profile, bank.questions.slice(0, 1), `${day}T09:00`),
      learner,
    );
    const plan = planOn(dayAfter(TODAY, 9), back);
    expect([plan.steps[0].secondsLeft, kinds(plan)]).toEqual([600, ['review', 'stage']]);
  });

  it('counts any stage as one of its own, but lets nothing stand in for a miss', () => {
    const day = dayAfter(TODAY, 2);
    const learner = studied(dated(20, 24), 2);
    const others = [...bank.questions.slice(-12), ...bank.questions.slice(1, 3)];
    const strayed = planOn(day, afterSitting(learner, others, `${day}T08:00`));
    expect(strayed.steps.map(({ isDone }) => isDone)).toEqual([false, true, false, false]);
    expect(strayed.reviews).toBe(planOn(day, learner).reviews);
  });

  it('is rounds of the most asked questions when the course does not fit', () => {
    const plan = planOn(TODAY, dated(4, 30));
    expect(kinds(plan)).toEqual(Array(4).fill('round'));
    expect(plan.steps.flatMap(({ questions }) => questions).filter(({ frequent }) => frequent)).toHaveLength(60);
  });

  it('goes on with the other questions, still with no reading, once those have all been met', () => {
    const { steps } = planOn(dayAfter(TODAY, 2), studied(dated(4, 30), 2));
    expect(steps.filter(({ kind }) => kind === 'stage')).toEqual([]);
    expect(steps.at(-1)).toMatchObject({ kind: 'round', isFrequent: false });
  });

  it('has a mock each week, every third day in the last, and on the eve', () => {
    const { examAttempts } = studied(dated(21, 15), 21);
    expect(examAttempts.map(({ startedAt }) => 26 - Number(startedAt.slice(8, 10)))).toEqual([15, 8, 5, 1]);
  });

  it('takes no mock that was left mostly blank for the planned one', () => {
    const learner = dated(1, 30);
    const isDoneAfter = (answered) =>
      planOn(TODAY, afterExam(learner, bank, `${TODAY}T08:00`, answered)).steps[0].isDone;
    expect([isDoneAfter(9), isDoneAfter(10)]).toEqual([false, true]);
  });

  it('is a short warm-up for that test alone on the morning of an exam', () => {
    const learner = studied(dated(3, 40, { commonTest: true, commonExamDate: dayAfter(TODAY, 6) }), 3, both);
    expect(planOn(dayAfter(TODAY, 3), learner, both)).toMatchObject({
      reviews: 20,
      fresh: 0,
      steps: [{ kind: 'warm-up', tests: ['specific'] }],
    });
  });

  it('gives a later test only the time that the nearer can spare', () => {
    const tests = (days) => {
      const learner = studied(dated(10, 45, { commonTest: true, commonExamDate: dayAfter(TODAY, days) }), 2, both);
      return [...new Set(planOn(dayAfter(TODAY, 2), learner, both).steps.flatMap((step) => step.tests))];
    };
    expect([tests(10), tests(60)]).toEqual([['specific', 'common'], ['specific']]);
  });
});

describe('a day with no date', () => {
  it('has stages until the allowance is spent, and gives the counts of the spec', () => {
    const plan = planOn(TODAY, aLearner());
    expect([kinds(plan), plan.reviews, plan.fresh]).toEqual([['stage', 'stage'], 0, 20]);
    expect(kinds(planOn(TODAY, aLearner({ newPerDay: 5 })))).toEqual(['stage']);
  });

  it('is done once Smart practice has spent the allowance', () => {
    const scattered = bank.questions.filter((_, index) => index % 12 === 0);
    expect(planOn(TODAY, afterSitting(aLearner(), scattered, `${TODAY}T08:00`)).next).toBeUndefined();
  });

  it('starts with the due cards, and has a mock each week', () => {
    const learner = studied(aLearner(), 14, bank, {});
    expect(learner.examAttempts.map(({ startedAt }) => startedAt.slice(0, 10))).toEqual(['2027-01-11', '2027-01-18']);
    expect(planOn(dayAfter(TODAY), studied(aLearner(), 1, bank, {})).steps[0]).toMatchObject({
      kind: 'review',
      questions: { length: 24 },
    });
  });

  it('takes two courses in turns', () => {
    const { steps } = planOn(TODAY, aLearner({ commonTest: true }), both);
    expect(steps.map(({ tests }) => tests)).toEqual([['specific'], ['common']]);
  });

  it('says when the course will end, and is within two days of it', () => {
    const day = finishingDay(planInput(bank, aLearner(), `${TODAY}T09:00`));
    expect(day).toBe('2027-01-14');
    expect(finishingDay(planInput(bank, studied(aLearner(), 12, bank, {}), '2027-01-17T09:00'))).toBeNull();
  });
});

describe('a learner who strays', () => {
  it('finds a stage that was left halfway begun, even with its reading skipped', () => {
    const learner = afterSitting(dated(20, 24), bank.questions.slice(0, 5), `${TODAY}T08:00`);
    expect(planOn(TODAY, learner).next).toMatchObject({ isBegun: true, questions: { length: 7 } });
  });

  const extraTest = (profile) => extraStage(planInput(both, profile, `${TODAY}T12:00`))?.stage.test;

  it('is offered one more stage of the nearest exam', () => {
    const learner = dated(2, 30, { commonTest: true, commonExamDate: dayAfter(TODAY, 60) });
    expect(extraTest(afterSitting(learner, bank.questions.slice(0, 60), `${TODAY}T08:00`))).toBe('specific');
  });

  it('is offered a stage of the test with no date once the other course is done', () => {
    const learner = dated(20, 30, { commonTest: true });
    expect(extraTest(afterSitting(learner, bank.questions, `${TODAY}T08:00`))).toBe('common');
  });
});

describe('whatever the dates, the minutes and the days skipped', () => {
  const learners = fc.record({
    days: fc.integer({ min: 1, max: 12 }),
    commonDays: fc.option(fc.integer({ min: 1, max: 12 })),
    minutes: fc.integer({ min: 10, max: 60 }),
    skipped: fc.array(fc.integer({ min: 0, max: 11 }), { maxLength: 4 }),
  });

  it('a day keeps its steps, ends, leaves no miss of yesterday, and is what its reminder said', async () => {
    const holds = ({ days, commonDays, minutes, skipped }) => {
      const banks = commonDays ? both : [bank];
      let profile = dated(
        days,
        minutes,
        commonDays && { commonTest: true, commonExamDate: dayAfter(TODAY, commonDays) },
      );
      let foretell = workAhead(planInput(banks, profile, `${TODAY}T08:00`));
      daysFrom(TODAY, Math.min(days, commonDays ?? days)).forEach((day, index) => {
        const first = planOn(day, profile, banks);
        expect(foretell(new Date(`${day}T09:00`)).reviews).toBe(first.reviews);
        if (skipped.includes(index)) return;
        expect(stepsInRows(first.steps).length).toBeLessThanOrEqual(3);
        if (kinds(first).some((kind) => kind !== 'mock')) expect(kinds(first).at(-1)).not.toBe('mock');
        const missed = Object.entries(profile.totals.histories).flatMap(([id, history]) =>
          isMissed(history) ? id : [],
        );
        if (!skipped.includes(index - 1))
          expect(ids(first.steps.flatMap((step) => step.questions))).toEqual(expect.arrayContaining(missed));

        const plans = [];
        profile = afterDay(profile, banks, day, { ...everyThird, watch: (plan) => plans.push(plan) });
        expect(plans.length - 1).toBeLessThanOrEqual(first.steps.length);
        expect(plans.at(-1)).toMatchObject({ reviews: 0, fresh: 0, minutesLeft: 0 });
        foretell = workAhead(planInput(banks, profile, `${day}T22:00`));
      });
    };
    await fc.assert(fc.property(learners, holds), { numRuns: 40 });
  });
});
