import { effect, type Injector, untracked } from '@angular/core';
import { ExamRunner } from './common/state/exam-runner';
import { Figures } from './common/state/figures';
import { OfflineReadiness } from './common/state/offline-readiness';
import { QuestionBank } from './common/state/question-bank';
import { Reference } from './common/state/reference';
import { Reminders } from './common/state/reminders';
import { Store } from './common/state/store';
import { KnownTerms } from './common/ui/known-terms';
import { Navigation } from './common/ui/navigation';
import { weekdayDate } from './common/ui/words';

/** Leaves room for a tap between two steps of warming up. */
const PAUSE_MS = 100;

/** Loads, in order of likely need, what would otherwise delay the first tap that uses it. */
async function warmUp(injector: Injector): Promise<void> {
  const content = injector.get(QuestionBank);
  const steps: (() => unknown)[] = [
    (): unknown => Promise.all([content.loadQuestions(), import('./screens/practice/practice-routes')]),
    (): unknown => import('./screens/exam/exam-page'),
    (): unknown => Promise.all([content.loadLessons(), import('./screens/theory/topic-page')]),
    // The first parse compiles the parser's many patterns, and the first date loads the locale.
    async (): Promise<unknown> =>
      (await import('./screens/theory/lesson-blocks')).parseLesson(
        content.lessons('specific')[0]?.lessonMarkdown ?? '',
      ),
    (): unknown => weekdayDate(injector.get(Figures).today()),
    (): unknown => import('./screens/exam/result-page'),
    (): unknown => Promise.all([import('./screens/theory/theory-page'), import('./screens/theory/final-review-page')]),
    (): unknown => Promise.all([injector.get(Reference).signFamilies.load(), import('./screens/signs/signs-routes')]),
    (): unknown =>
      Promise.all([import('./screens/search/search-routes'), import('./screens/glossary/glossary-routes')]),
  ];
  for (const step of steps) {
    await step();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
}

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

/** Until the glossary has loaded, or if it cannot, texts are shown with no term marked. */
function shareGlossary(injector: Injector): void {
  const [{ glossary }, known] = [injector.get(Reference), injector.get(KnownTerms)];
  effect(() => known.glossary.set(glossary.value()), { injector });
  glossary.load().catch(() => undefined);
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
  shareGlossary(injector);
  injector.get(OfflineReadiness).prepare();
  void injector.get(Store).loadOlderExams();
  // Whatever fails here is loaded again, and reported, by the screen that needs it.
  warmUp(injector).catch(() => undefined);
}
