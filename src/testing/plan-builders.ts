import { choose, createAttempt } from '../app/models/exam/exam';
import { drawExam } from '../app/models/exam/exam-draw';
import { todaysPlan } from '../app/models/plan/todays-plan';
import { gradeExam, NEW_PROFILE, recordAnswers, startExam } from '../app/models/profile/profile';
import { seeded } from './seeded';
import { anAnswer } from './builders';

export const aLearner = (settings = {}) => ({ ...NEW_PROFILE, settings: { ...NEW_PROFILE.settings, ...settings } });

/** `banks` is one syllabus, or both. */
export const planInput = (banks, profile, now) => ({ syllabuses: [banks].flat(), profile, now: new Date(now) });

/** Answers the questions in one sitting that begins at `from`. */
export function afterSitting(profile, questions, from, { isRight = (_question, _index) => true, seconds = 15 } = {}) {
  const start = new Date(from).getTime();
  return recordAnswers(
    profile,
    questions.map((question, index) => anAnswer(question.id, isRight(question, index), start + index * seconds * 1000)),
  );
}

/** Sits a mock exam of this syllabus's test, gets the first `right` questions right and leaves the rest blank. */
export function afterExam(profile, syllabus, when, right = syllabus.test.questions) {
  const at = new Date(when);
  const ids = drawExam(syllabus, profile.examAttempts, seeded(1));
  let attempt = createAttempt(`exam-${profile.examAttempts.length}`, syllabus.test.id, ids, at);
  for (let position = 0; position < right; position++) attempt = choose(attempt, position, 0, at);
  return gradeExam(
    startExam(profile, attempt, () => syllabus),
    attempt.id,
    syllabus,
    at,
  );
}

/** Does one step as the app would ask it, but for the returns of its misses. */
export function afterStep(profile, banks, step, at, options = {}) {
  if (step.kind !== 'mock') return afterSitting(profile, step.questions, at, options);
  return afterExam(
    profile,
    [banks].flat().find(({ test }) => step.tests.includes(test.id)),
    at,
  );
}

/** Takes the next step until the day is done. `watch` is given the plan before each step, and at the end. */
export function afterDay(profile, banks, day, { watch = (_plan) => undefined, ...options } = {}) {
  for (let at = new Date(`${day}T09:00`).getTime(); ; at += 20 * 60_000) {
    const plan = todaysPlan(planInput(banks, profile, at));
    watch(plan);
    if (!plan?.next) return profile;
    profile = afterStep(profile, banks, plan.next, at, { seconds: 1, ...options });
  }
}
