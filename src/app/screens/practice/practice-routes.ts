import { inject } from '@angular/core';
import { Router, type Routes } from '@angular/router';
import { HOME } from '../../common/ui/navigation';
import { PRACTICE_KINDS } from './practice-kinds';
import { PracticePage } from './practice-page';
import { LastSummary, SummaryPage } from './summary-page';

const routes: Routes = [
  {
    path: 'summary',
    canActivate: [() => !!inject(LastSummary).summary || inject(Router).parseUrl(HOME)],
    component: SummaryPage,
  },
  ...Object.keys(PRACTICE_KINDS).map((kind) => ({ path: kind, data: { kind }, component: PracticePage })),
  { path: '**', redirectTo: HOME },
];

export default routes;
