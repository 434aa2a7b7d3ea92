import type { Injector } from '@angular/core';
import { QuestionBank } from './common/state/question-bank';
import { Reference } from './common/state/reference';
import { Store } from './common/state/store';

/** Leaves room for a tap between two steps. */
const PAUSE_MS = 60;

type Loading = readonly Promise<unknown>[];

/** The Markdown parser compiles its patterns as it first uses them, which would hold up the first stage. */
async function parseALesson(content: QuestionBank): Promise<void> {
  const { parseLesson } = await import('./screens/theory/lesson-blocks');
  parseLesson(content.lessons('specific')[0]?.lessonMarkdown ?? '');
}

/** Loads, in order of likely need, what would otherwise delay the first tap that uses it. */
export async function warmUp(injector: Injector): Promise<void> {
  const content = injector.get(QuestionBank);
  const isNew = !injector.get(Store).settings().onboardingDone;
  const steps: (() => Loading)[] = [
    (): Loading => (isNew ? [import('./screens/onboarding/onboarding-page')] : []),
    (): Loading => [content.loadQuestions(), import('./screens/practice/practice-routes')],
    (): Loading => [content.loadLessons(), import('./screens/theory/stage-page')],
    (): Loading => [parseALesson(content)],
    (): Loading => [import('./screens/exam/exam-page'), import('./screens/plan/plan-page')],
    (): Loading => [import('./screens/theory/theory-page'), import('./screens/theory/topic-page')],
    (): Loading => [import('./screens/exam/result-page'), import('./screens/stats/stats-page')],
    (): Loading => [import('./screens/theory/final-review-page'), import('./screens/theory/exam-guide-routes')],
    (): Loading => [import('./screens/settings/settings-page')],
    (): Loading => [injector.get(Reference).signFamilies.load(), import('./screens/signs/signs-routes')],
    (): Loading => [import('./screens/search/search-routes'), import('./screens/glossary/glossary-routes')],
  ];
  for (const step of steps) {
    await Promise.all(step());
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
}
