import { inject } from '@angular/core';
import {
  type ActivatedRouteSnapshot,
  type CanActivateFn,
  type ResolveData,
  Router,
  type Routes,
} from '@angular/router';
import { ExamRunner } from './common/state/exam-runner';
import { QuestionBank } from './common/state/question-bank';
import { Store } from './common/state/store';
import { HOME } from './common/ui/navigation';
import { type ExamAttempt, isRunning } from './models/exam/exam';
import { HomePage } from './screens/home/home-page';
import { WelcomePage } from './screens/onboarding/welcome-page';
import { StartUp } from './start-up';
import { Tabs } from './tabs';

/** A learner whose data could not be read is not new, and is not asked to start again. */
function needsOnboarding(): boolean {
  const store = inject(Store);
  return store.isComplete() && !store.settings().onboardingDone;
}

const unless =
  (isBarred: (id: string | null) => boolean, instead: string): CanActivateFn =>
  (route) =>
    !isBarred(route.paramMap.get('id')) || inject(Router).parseUrl(instead);

const onceLoaded: CanActivateFn = (_, { url }) => inject(StartUp).admit(url);

const withQuestions = { questions: (): Promise<void> => inject(QuestionBank).loadQuestions() };
const withLessons = { lessons: (): Promise<void> => inject(QuestionBank).loadLessons() };

const attemptWith = (id: string | null): ExamAttempt | undefined =>
  inject(Store)
    .profile()
    .examAttempts.findLast((attempt) => (id ? attempt.id === id : isRunning(attempt)));

/** The questions of the exam that the URL names, or else of the running one. */
const withExamQuestions: ResolveData = {
  questions: ({ paramMap }: ActivatedRouteSnapshot): Promise<void> =>
    inject(QuestionBank).loadQuestions([attemptWith(paramMap.get('id'))?.test ?? 'specific']),
};

/** Scenes are decoration, so an exam opens without them if they cannot be read. */
const withScenes = { scenes: (): Promise<unknown> => Promise.allSettled([inject(QuestionBank).scenes.load()]) };

/** The one way to start a mock exam. Its time starts only once its questions have loaded. */
const startExam: CanActivateFn = async ({ paramMap }) => {
  const [content, exams, router] = [inject(QuestionBank), inject(ExamRunner), inject(Router)];
  const test = content.tests().find((id) => id === paramMap.get('test'));
  if (!test) return router.parseUrl(HOME);
  await content.loadQuestions([test]);
  exams.start(test);
  return router.parseUrl('/exam');
};

const SCREENS: Routes = [
  {
    path: 'tabs',
    component: Tabs,
    children: [
      { path: 'home', component: HomePage },
      { path: 'theory', loadComponent: () => import('./screens/theory/theory-page') },
      { path: 'stats', loadComponent: () => import('./screens/stats/stats-page') },
      { path: '**', redirectTo: 'home' },
    ],
  },
  {
    path: 'topic/:id',
    canActivate: [unless((id) => !inject(QuestionBank).topic(id), '/tabs/theory')],
    resolve: withLessons,
    loadComponent: () => import('./screens/theory/topic-page'),
  },
  {
    path: 'stage/:topicId/:number',
    resolve: withLessons,
    loadComponent: () => import('./screens/theory/stage-page'),
  },
  {
    path: 'final-review/:id',
    canActivate: [
      unless(
        (id) =>
          !inject(QuestionBank)
            .tests()
            .some((test) => test === id),
        '/tabs/theory',
      ),
    ],
    resolve: { ...withLessons, ...withQuestions },
    loadComponent: () => import('./screens/theory/final-review-page'),
  },
  { path: 'search', loadChildren: () => import('./screens/search/search-routes') },
  { path: 'signs', loadChildren: () => import('./screens/signs/signs-routes') },
  { path: 'exam-guide', loadChildren: () => import('./screens/theory/exam-guide-routes') },
  { path: 'glossary', loadChildren: () => import('./screens/glossary/glossary-routes') },
  { path: 'plan', loadComponent: () => import('./screens/plan/plan-page') },
  { path: 'practice', resolve: withQuestions, loadChildren: () => import('./screens/practice/practice-routes') },
  { path: 'start-exam/:test', canActivate: [startExam], children: [] },
  {
    path: 'exam',
    canActivate: [unless(() => !inject(ExamRunner).attempt(), HOME)],
    resolve: { ...withExamQuestions, ...withScenes },
    loadComponent: () => import('./screens/exam/exam-page'),
  },
  {
    path: 'result/:id',
    canActivate: [unless((id) => (attemptWith(id)?.state ?? 'running') === 'running', HOME)],
    resolve: withExamQuestions,
    loadComponent: () => import('./screens/exam/result-page'),
  },
  { path: 'settings', loadComponent: () => import('./screens/settings/settings-page') },
  { path: 'about', loadComponent: () => import('./screens/settings/about-page') },
  { path: '**', redirectTo: HOME },
];

export const ROUTES: Routes = [
  {
    path: '',
    canActivate: [onceLoaded],
    children: [
      {
        path: 'welcome',
        canActivate: [unless(() => !needsOnboarding(), HOME)],
        children: [
          { path: '', component: WelcomePage },
          { path: 'setup', loadComponent: () => import('./screens/onboarding/onboarding-page') },
        ],
      },
      { path: '', canActivate: [unless(needsOnboarding, '/welcome')], children: SCREENS },
    ],
  },
];
