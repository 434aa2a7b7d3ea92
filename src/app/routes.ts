import { inject } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { ExamRunner } from './common/state/exam-runner';
import { QuestionBank } from './common/state/question-bank';
import { Store } from './common/state/store';
import { HOME } from './common/ui/navigation';
import { HomePage } from './screens/home/home-page';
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

const withTopics = { topics: (): Promise<void> => inject(QuestionBank).loadTopics() };

const SCREENS: Routes = [
  {
    path: 'tabs',
    component: Tabs,
    children: [
      { path: 'home', component: HomePage },
      { path: 'theory', resolve: withTopics, loadComponent: () => import('./screens/theory/theory-page') },
      { path: 'stats', resolve: withTopics, loadComponent: () => import('./screens/stats/stats-page') },
      { path: '**', redirectTo: 'home' },
    ],
  },
  {
    path: 'topic/:id',
    canActivate: [
      unless(
        (id) =>
          !inject(QuestionBank)
            .bank()
            .byTopic.has(id ?? ''),
        '/tabs/theory',
      ),
    ],
    resolve: withTopics,
    loadComponent: () => import('./screens/theory/topic-page'),
  },
  { path: 'plan', loadComponent: () => import('./screens/plan/plan-page') },
  { path: 'practice', resolve: withTopics, loadChildren: () => import('./screens/practice/practice-routes') },
  {
    path: 'exam',
    canActivate: [unless(() => !inject(ExamRunner).attempt(), HOME)],
    loadComponent: () => import('./screens/exam/exam-page'),
  },
  {
    path: 'result/:id',
    canActivate: [
      unless(
        (id) =>
          !inject(Store)
            .profile()
            .examAttempts.some((attempt) => attempt.id === id && attempt.state !== 'running'),
        HOME,
      ),
    ],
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
        loadComponent: () => import('./screens/onboarding/onboarding-page'),
      },
      { path: '', canActivate: [unless(needsOnboarding, '/welcome')], children: SCREENS },
    ],
  },
];
