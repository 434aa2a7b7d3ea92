import { inject } from '@angular/core';
import type { Routes } from '@angular/router';
import { Reference } from '../../common/state/reference';
import { ExamGuidePage } from './exam-guide-page';

const loaded = (): Promise<unknown> => inject(Reference).examGuide.load();

const routes: Routes = [{ path: '', resolve: { loaded }, component: ExamGuidePage }];

export default routes;
