import { describe, expect, it } from 'vitest';
import { aBank, aCommonBank, aSyllabus } from '../../../testing/builders';
import { afterSitting, aLearner, planInput } from '../../../testing/plan-builders';
import { todaysPlan } from '../plan/todays-plan';
import { resetProgress } from '../profile/profile';
import { bankNews, withBankAnnounced } from './bank-news';
import { courseOf, questionsToAsk } from './course';

const NOW = '2027-01-05T10:00';
const bank = aBank(36);
const ids = (questions) => questions.map(({ id }) => id);
const statuses = (syllabus, profile) => courseOf(syllabus, profile).map(({ status }) => status);

describe('the course', () => {
  const learner = afterSitting(aLearner(), bank.questions.slice(0, 20), NOW, { isRight: () => false });

  it('has stages done, begun and not begun, whatever the mode and the results', () => {
    expect(statuses(bank, learner)).toEqual(['done', 'begun', 'not-begun']);
  });

  it('asks only what has not been met, and everything when a stage is taken again', () => {
    const [done, begun] = courseOf(bank, learner).map(questionsToAsk);
    expect([done.length, ids(begun)]).toEqual([12, ['q20', 'q21', 'q22', 'q23']]);
  });

  it('counts what was met in the other test', () => {
    expect(statuses(aCommonBank(12, bank.questions.slice(0, 12)), learner)).toEqual(['not-begun', 'done']);
  });
});

describe('after an update that replaces a question in each stage', () => {
  const updated = aSyllabus(
    bank.questions.map((question, index) => (index % 12 ? question : { ...question, id: `new${index}`, serial: 2 })),
  );
  const learner = afterSitting(aLearner({ bankAnnounced: 1 }), bank.questions.slice(0, 20), '2027-01-04T10:00');
  const told = withBankAnnounced(learner, [updated]);

  it('the learner is told once', () => {
    expect([bankNews([updated], learner), bankNews([updated], told)]).toEqual([3, null]);
  });

  it('someone who knew no other bank is not told', () => {
    expect([aLearner(), aLearner({ bankAnnounced: 1 })].map((one) => bankNews([updated], one))).toEqual([0, 0]);
  });

  it('being told changes nothing of a day that is under way', () => {
    const busy = afterSitting(
      aLearner({ examDate: '2027-01-12', minutesPerDay: 60 }),
      bank.questions.slice(0, 12),
      NOW,
    );
    const [before, after] = [busy, withBankAnnounced(busy, [bank])].map((one) => todaysPlan(planInput(bank, one, NOW)));
    expect(after.steps).toEqual(before.steps);
  });

  it('a stage that was done stays done, until a reset', () => {
    for (const profile of [learner, told]) expect(statuses(updated, profile)).toEqual(['done', 'begun', 'not-begun']);
    expect(statuses(updated, resetProgress(told))).toEqual(Array(3).fill('not-begun'));
  });

  it.each([null, '2027-02-05'])('its new question joins the review, with the date %s', (examDate) => {
    const [review] = todaysPlan(planInput(updated, { ...told, settings: { ...told.settings, examDate } }, NOW)).steps;
    expect([review.kind, ids(review.questions).filter((id) => id.startsWith('new'))]).toEqual(['review', ['new0']]);
  });
});
