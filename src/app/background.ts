import { effect, type Injector, untracked } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { debounceTime, filter } from 'rxjs';
import { ExamRunner } from './common/state/exam-runner';
import { Figures } from './common/state/figures';
import { PassOutlook } from './common/state/pass-outlook';
import { Reference } from './common/state/reference';
import { Reminders } from './common/state/reminders';
import { Store } from './common/state/store';
import { SETTLING_MS } from './common/ui/gradually';
import { Navigation } from './common/ui/navigation';
import { warmUp } from './warm-up';

/** The plan's first suggestion becomes the learner's own minutes, so that they never change overnight. */
function keepSuggestedMinutes(injector: Injector): void {
  const [store, figures] = [injector.get(Store), injector.get(Figures)];
  effect(
    () => {
      const plan = store.settings().minutesPerDay === null && store.isComplete() && figures.plan();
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
      outlook.outline();
      for (const { test } of figures.studied()) outlook.estimates[test.id]();
    });
}

/** Starts what the first screen did not need. */
export function startBackgroundWork(injector: Injector): void {
  keepSuggestedMinutes(injector);
  injector.get(Reminders).whenTapped((kind) => {
    if (injector.get(ExamRunner).attempt()) return;
    const plan = injector.get(Figures).plan();
    // Home has the post-exam card, and what is left of a plan whose questions are done.
    const staysHome = kind === 'post-exam' || plan?.queue.length === 0;
    injector.get(Navigation).home(staysHome ? undefined : plan ? '/practice/plan' : '/practice/smart');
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
