import { inject } from '@angular/core';
import { type CanActivateFn, type ResolveData, Router, type Routes } from '@angular/router';
import { SignDrill } from '../../common/state/sign-drill';
import { HOME } from '../../common/ui/navigation';
import { PRACTICE_KINDS } from './practice-kinds';
import { PracticePage } from './practice-page';
import { LastSummary } from './summary';
import { SummaryPage } from './summary-page';

const hasSummary: CanActivateFn = () => !!inject(LastSummary).summary || inject(Router).parseUrl(HOME);

const withDrill: ResolveData = { drill: () => inject(SignDrill).bank.load() };

const routes: Routes = [
  {
    path: 'summary',
    canActivate: [hasSummary],
    component: SummaryPage,
  },
  ...Object.entries(PRACTICE_KINDS).map(([kind, { mode }]) => ({
    path: kind,
    data: { kind },
    resolve: mode === 'signs' ? withDrill : {},
    component: PracticePage,
  })),
  { path: '**', redirectTo: HOME },
];

export default routes;
