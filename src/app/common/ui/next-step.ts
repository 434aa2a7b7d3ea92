import { computed, inject, Injectable } from '@angular/core';
import { extraStage } from '../../models/plan/todays-plan';
import { runningExam } from '../../models/profile/profile';
import { Figures } from '../state/figures';
import { Store } from '../state/store';
import { RUNNING_EXAM, stageUrl, stepLink, type StepLink } from './step-link';

export const ENDLESS: StepLink = { label: 'Practicar sin fin', url: '/practice/endless' };

/** What to do next, as Home, a reminder and the end of a practice all offer it. */
@Injectable({ providedIn: 'root' })
export class NextStep {
  private readonly figures = inject(Figures);
  private readonly profile = inject(Store).profile;

  /** A running exam, or else the day's next step. Null when the day is done. */
  readonly link = computed<StepLink | null>(() => {
    if (runningExam(this.profile())) return RUNNING_EXAM;
    const next = this.figures.plan()?.next;
    return next ? stepLink(next) : null;
  });

  /** For a learner who has done the day and wants more. Exam day offers nothing. */
  readonly extra = computed<StepLink | null>(() => {
    const plan = this.figures.plan();
    if (!plan || plan.dated?.start.goals[0]?.daysLeft === 0) return null;
    const next = extraStage(this.figures.planInput());
    return next ? { label: 'Otra etapa', url: stageUrl(next.stage) } : ENDLESS;
  });
}
