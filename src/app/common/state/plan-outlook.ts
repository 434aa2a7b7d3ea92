import { computed, inject, Injectable } from '@angular/core';
import { outlineAt } from '../../models/plan/outline';
import { planDays, plannedReviews } from '../../models/plan/plan-days';
import { hasPassedLastMocks, timeFit } from '../../models/plan/time-fit';
import { finishingDay } from '../../models/plan/undated-day';
import type { TestId } from '../../models/theory-test';
import type { Day } from '../../models/time/day';
import { Figures } from './figures';
import { PassOutlook } from './pass-outlook';

/** The days after today. They are apart from `Figures` so that Home need not wait for them. */
@Injectable({ providedIn: 'root' })
export class PlanOutlook {
  private readonly figures = inject(Figures);
  private readonly estimates = inject(PassOutlook);
  private readonly dated = computed(() => this.figures.plan()?.dated);
  private readonly outline = computed(() => {
    const dated = this.dated();
    return dated && outlineAt(this.figures.planInput(), dated.start)(dated.minutesPerDay);
  });

  /** Null with no exam date, like `fit`. */
  readonly days = computed(() => {
    const [dated, outline] = [this.dated(), this.outline()];
    return dated && outline ? planDays(outline, this.figures.today(), dated.start.pace) : null;
  });

  /** A learner who is "Listo", or who keeps passing mocks, is not also told that time is short. */
  readonly fit = computed(() => {
    const [input, dated, outline] = [this.figures.planInput(), this.dated(), this.outline()];
    if (!dated || !outline) return null;
    const ready = dated.start.goals
      .map(({ test }) => test.id)
      .filter((test) => hasPassedLastMocks(input.profile, test) || this.estimates.isReady(test));
    return timeFit(input, dated, outline, ready);
  });

  /** When the course will end, for a learner with no exam date who has some of it left. */
  readonly finishingDay = computed(() => {
    const input = this.figures.planInput();
    return this.dated() ? null : finishingDay({ ...input, syllabuses: this.figures.toCome() });
  });

  /** The plan's reviews for one test on each day from today, for the forecast. Null if that test is not in the plan. */
  reviewsOf(test: TestId): { day: Day; reviews: number }[] | null {
    const [plan, outline, input] = [this.figures.plan(), this.outline(), this.figures.planInput()];
    return plan && outline ? plannedReviews(test, input, plan, outline) : null;
  }
}
