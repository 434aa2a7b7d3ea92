import '@angular/compiler';
import { computed, createEnvironmentInjector, Injector, signal } from '@angular/core';
import { NEVER } from 'rxjs';
import { Clock } from '../app/common/device/clock';
import { Figures } from '../app/common/state/figures';
import { PassOutlook } from '../app/common/state/pass-outlook';
import { PlanOutlook } from '../app/common/state/plan-outlook';
import { undatedWork } from '../app/models/plan/undated-day';
import { QuestionBank } from '../app/common/state/question-bank';
import { Store } from '../app/common/state/store';
import { accuracyByDay } from '../app/models/figures/accuracy';
import { countdown } from '../app/models/figures/countdown';
import { blankCount, missedIds, timeUsedMs } from '../app/models/exam/exam';
import { forecast } from '../app/models/figures/forecast';
import { planReminders } from '../app/models/reminders/reminder-plan';

/** The app's own `Figures` and `PassOutlook`, over this profile and these syllabuses, with the clock stopped `at`. */
export function wiredFigures(profile, syllabuses, at) {
  const syllabus = (id) => syllabuses.find(({ test }) => test.id === id);
  const injector = createEnvironmentInjector(
    [
      { provide: Clock, useValue: { minutes: NEVER, now: () => new Date(at) } },
      { provide: Store, useValue: { profile: signal(profile), settings: computed(() => profile.settings) } },
      { provide: QuestionBank, useValue: { syllabuses: signal(syllabuses), syllabus } },
      Figures,
      PassOutlook,
      PlanOutlook,
    ],
    Injector.NULL,
  );
  return { figures: injector.get(Figures), outlook: injector.get(PassOutlook), ahead: injector.get(PlanOutlook) };
}

/** Every figure that the screens show to someone who sits the specific test. */
export function figuresOf(profile, bank, at) {
  const { figures, outlook, ahead } = wiredFigures(profile, [bank], at);
  const overall = figures.overall();
  const work = undatedWork(figures.planInput());
  return {
    ...overall,
    unseen: overall.total - overall.seen,
    due: work.reviews,
    allowance: work.fresh,
    streak: figures.streak(),
    countdown: countdown(figures.sittings()[0].date, figures.now()),
    forecast: forecast(figures.deck(), figures.today(), ahead.reviewsOf('specific')),
    accuracy: accuracyByDay(bank, profile.totals.histories, figures.today()),
    reminders: planReminders(figures.planInput()),
    exams: profile.examAttempts.map((attempt) => ({
      score: attempt.score,
      missed: missedIds(attempt).length,
      blanks: blankCount(attempt),
      timeUsedMs: timeUsedMs(attempt),
    })),
    plan: figures.plan(),
    estimate: outlook.estimates.specific(),
  };
}
