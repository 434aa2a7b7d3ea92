import { computed, inject, Injectable } from '@angular/core';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { testName } from '../../common/ui/words';
import { amountOf } from '../../models/daily-work';

export const PLAN_URL = '/practice/plan';

export interface NextStep {
  readonly label: string;
  readonly url: string;
}

/** What is left of the day when a practice has ended, or has nothing to ask. It agrees with Home. */
@Injectable({ providedIn: 'root' })
export class DayAhead {
  private readonly figures = inject(Figures);
  private readonly exams = inject(ExamRunner);

  /** "Para hoy". */
  readonly left = computed(() => amountOf(this.figures.work()));
  /** Null when the day's work is done. */
  readonly nextStep = computed((): NextStep | null => {
    if (this.exams.attempt()) return { label: 'Volver al simulacro', url: '/exam' };
    if (!this.left()) return null;
    const plan = this.figures.plan();
    if (!plan) return { label: 'Seguir con lo de hoy', url: '/practice/smart' };
    const [mock] = plan.mockExams;
    if (plan.queue.length || !mock) return { label: 'Seguir con el plan', url: PLAN_URL };
    const label = this.figures.sittings().length > 1 ? `Simulacro del ${testName(mock)}` : 'Hacer el simulacro';
    return { label, url: `/start-exam/${mock}` };
  });
}
