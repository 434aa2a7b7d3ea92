import { createAnswer } from '../../src/app/models/answer';
import { choose, createAttempt } from '../../src/app/models/exam/exam';
import { drawExam } from '../../src/app/models/exam/exam-draw';
import { todaysPlan } from '../../src/app/models/plan/todays-plan';
import { withReturns } from '../../src/app/models/practice/round';
import { gradeExam, NEW_PROFILE, recordAnswers, startExam } from '../../src/app/models/profile/profile';
import { seeded } from '../../src/testing/seeded';
import { bank, commonBank } from './content';

/** A learner on the real banks, moved on by the app's own rules, for weeks that would take too long to tap through. */
export class Journey {
  random = seeded(7);

  constructor(settings, now) {
    this.syllabuses = settings.commonTest ? [bank, commonBank] : [bank];
    this.profile = { ...NEW_PROFILE, settings: { ...NEW_PROFILE.settings, onboardingDone: true, ...settings } };
    this.now = new Date(now);
    this.change({ minutesPerDay: this.plan().dated?.minutesPerDay ?? null });
  }

  change(settings) {
    this.profile = { ...this.profile, settings: { ...this.profile.settings, ...settings } };
  }

  plan() {
    return todaysPlan({ syllabuses: this.syllabuses, profile: this.profile, now: this.now });
  }

  /** Takes this many of the day's steps, or all of them. */
  study(steps = Infinity) {
    for (let step; steps-- > 0 && (step = this.plan()?.next);) {
      if (step.kind === 'mock') this.sitMock(this.syllabuses.find(({ test }) => step.tests.includes(test.id)));
      else this.practise(step);
    }
  }

  /** Three in four right at first sight, and nearly all after that. */
  pick({ id, correctIndex }) {
    const isSeen = id in this.profile.cardStates;
    this.now = new Date(this.now.getTime() + (isSeen ? 12_000 : 25_000));
    return this.random() < (isSeen ? 0.95 : 0.75) ? correctIndex : (correctIndex + 1) % 3;
  }

  practise({ kind, questions }) {
    const results = [];
    const round = () => (kind === 'stage' || kind === 'round' ? withReturns(questions, results) : questions);
    for (let question; (question = round()[results.length]);) {
      const choice = this.pick(question);
      const context = { id: this.now.toISOString(), mode: 'smart', at: this.now, afterReading: kind === 'stage' };
      this.profile = recordAnswers(this.profile, [createAnswer(question, choice, context)]);
      results.push(choice === question.correctIndex);
    }
  }

  sitMock(syllabus) {
    const ids = drawExam(syllabus, this.profile.examAttempts, this.random);
    const attempt = ids.reduce(
      (running, id, position) => choose(running, position, this.pick(syllabus.byId.get(id)), this.now),
      createAttempt(this.now.toISOString(), syllabus.test.id, ids, this.now),
    );
    this.profile = gradeExam(
      startExam(this.profile, attempt, () => syllabus),
      attempt.id,
      syllabus,
      this.now,
    );
  }
}
