import { inject } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { HOME } from '../../common/ui/navigation';
import { PRACTICE_KINDS } from './practice-kinds';
import { PracticePage } from './practice-page';
import { LastSummary } from './summary';
import { SummaryPage } from './summary-page';

const hasSummary: CanActivateFn = () => !!inject(LastSummary).summary || inject(Router).parseUrl(HOME);

const routes: Routes = [
  {
    path: 'summary',
    canActivate: [hasSummary],
    component: SummaryPage,
  },
  ...Object.keys(PRACTICE_KINDS).map((kind) => ({ path: kind, data: { kind }, component: PracticePage })),
  { path: '**', redirectTo: HOME },
];

export default routes;
