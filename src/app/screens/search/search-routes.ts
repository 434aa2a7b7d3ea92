import { inject } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { bankToPractise } from '../../models/practice/practice-queue';
import { SearchPage } from './search-page';

const canBeShown: CanActivateFn = async ({ paramMap }) => {
  const [content, store, router] = [inject(QuestionBank), inject(Store), inject(Router)];
  await content.loadQuestions();
  const { byId } = bankToPractise(content.allQuestions(), store.profile().examAttempts);
  return byId.has(paramMap.get('id') ?? '') || router.parseUrl('/search');
};

const routes: Routes = [
  // It waits for no content, so that the learner can type at once.
  { path: '', component: SearchPage },
  { path: 'question/:id', canActivate: [canBeShown], loadComponent: () => import('./question-page') },
];

export default routes;
