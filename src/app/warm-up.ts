import { createComponent, EnvironmentInjector, type Injector, type Type } from '@angular/core';
import { Figures } from './common/state/figures';
import { QuestionBank } from './common/state/question-bank';
import { Reference } from './common/state/reference';
import { Store } from './common/state/store';
import { weekdayDate } from './common/ui/words';
import { sectionsOf } from './models/lesson/lesson-sections';

/** Leaves room for a tap between two steps. */
const PAUSE_MS = 60;

/** Renders a component once, out of sight. Its first rendering costs several times a later one, and adds its styles. */
function rehearse(injector: Injector, component: Type<unknown>, inputs: Readonly<Record<string, unknown>>): void {
  const created = createComponent(component, { environmentInjector: injector.get(EnvironmentInjector) });
  for (const [name, value] of Object.entries(inputs)) created.setInput(name, value);
  created.changeDetectorRef.detectChanges();
  created.destroy();
}

/** Loads and runs once, in order of likely need, what would otherwise delay the first tap that uses it. */
export async function warmUp(injector: Injector): Promise<void> {
  const content = injector.get(QuestionBank);
  const steps: (() => unknown)[] = [
    (): unknown => injector.get(Store).settings().onboardingDone || import('./screens/onboarding/onboarding-page'),
    (): unknown => Promise.all([content.loadQuestions(), import('./screens/practice/practice-routes')]),
    async (): Promise<void> => {
      const question = content.allQuestions().questions.find(({ imageAsset, sources }) => imageAsset && sources.length);
      const { AnswerReview } = await import('./common/ui/answer-review');
      rehearse(injector, AnswerReview, { question, chosen: 0, seed: '' });
    },
    (): unknown =>
      Promise.all([
        content.loadLessons(),
        import('./screens/theory/stage-page'),
        import('./screens/theory/topic-page'),
      ]),
    async (): Promise<void> => {
      const { LessonSection } = await import('./screens/theory/lesson-section');
      const sections = sectionsOf(content.lessons('specific')[0]?.lessonMarkdown ?? '');
      for (const { markdown, heading } of sections.slice(0, 3))
        rehearse(injector, LessonSection, { markdown, heading });
    },
    (): unknown => Promise.all([import('./screens/exam/exam-page'), import('./screens/plan/plan-page')]),
    // The first date loads the locale.
    (): unknown => weekdayDate(injector.get(Figures).today()),
    (): unknown => import('./screens/exam/result-page'),
    (): unknown => Promise.all([import('./screens/theory/theory-page'), import('./screens/theory/final-review-page')]),
    (): unknown => Promise.all([import('./screens/stats/stats-page'), import('./screens/theory/exam-guide-routes')]),
    (): unknown => import('./screens/settings/settings-page'),
    (): unknown => Promise.all([injector.get(Reference).signFamilies.load(), import('./screens/signs/signs-routes')]),
    (): unknown =>
      Promise.all([import('./screens/search/search-routes'), import('./screens/glossary/glossary-routes')]),
  ];
  for (const step of steps) {
    await step();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
}
