import { inject } from '@angular/core';
import type { Routes } from '@angular/router';
import { Reference } from '../../common/state/reference';
import { GlossaryPage } from './glossary-page';

const routes: Routes = [
  { path: '', resolve: { loaded: (): Promise<unknown> => inject(Reference).glossary.load() }, component: GlossaryPage },
];

export default routes;
