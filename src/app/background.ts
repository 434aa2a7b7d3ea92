import { effect, type Injector, untracked } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { debounceTime, filter } from 'rxjs';
import { ExamRunner } from './common/state/exam-runner';
import { Figures } from './common/state/figures';
import { PassOutlook } from './common/state/pass-outlook';
import { PlanOutlook } from './common/state/plan-outlook';
import { Reference } from './common/state/reference';
import { Reminders } from './common/state/reminders';
import { Store } from './common/state/store';
import { SETTLING_MS } from './common/ui/gradually';
import { Navigation } from './common/ui/navigation';
import { stepLink } from './common/ui/step-link';
import { warmUp } from './warm-up';

/** The plan's first suggestion becomes the learner's own minutes, so that they never change overnight. */
function keepSuggestedMinutes(injector: Injector): void {
  const [store, figures] = [injector.get(Store), injector.get(Figures)];
  effect(
    () => {
      const plan = store.settings().minutesPerDay === null && store.isComplete() && figures.plan()?.dated;
      if (plan) untracked(() => store.changeSettings({ minutesPerDay: plan.minutesPerDay }));
    },
    { injector },
  );
}

/** Works out Home's figures while a summary or a result is being read, so that going back does not wait for them. */
function prepareHome(injector: Injector): void {
  const [figures, outlook] = [injector.get(Figures), injector.get(PassOutlook)];
  injector
    .get(Router)
    .events.pipe(
      filter(
        (event) => event instanceof NavigationEnd && /^\/(practice\/summary|result)/.test(event.urlAfterRedirects),
      ),
      debounceTime(SETTLING_MS),
    )
    .subscribe(() => {
      figures.overall();
      injector.get(PlanOutlook).fit();
      for (const { test } of figures.studied()) outlook.estimates[test.id]();
    });
}

/** Starts what the first screen did not need. */
export function startBackgroundWork(injector: Injector): void {
  keepSuggestedMinutes(injector);
  injector.get(Reminders).whenTapped((kind) => {
    if (injector.get(ExamRunner).attempt()) return;
    const step = kind === 'study' ? injector.get(Figures).plan()?.next : undefined;
    // A mock's time would start to run, so it waits on Home for a tap, like the post-exam card.
    injector.get(Navigation).home(step && step.kind !== 'mock' ? stepLink(step).url : undefined);
  });
  // Until the glossary has loaded, or if it cannot, texts are shown with no term marked.
  injector
    .get(Reference)
    .glossary.load()
    .catch(() => undefined);
  prepareHome(injector);
  void injector.get(Store).loadOlderExams();
  // Whatever fails here is loaded again, and reported, by the screen that needs it.
  warmUp(injector).catch(() => undefined);
}
