import { computed, inject, Injectable } from '@angular/core';
import { outlineAt } from '../../models/plan/outline';
import { planDays } from '../../models/plan/plan-days';
import { hasPassedLastMocks, timeFit } from '../../models/plan/time-fit';
import { syllabusesToCome } from '../../models/plan/todays-plan';
import { finishingDay } from '../../models/plan/undated-day';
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

  /** The plan's reviews on each day from today, for the forecast. */
  readonly reviews = computed(() => {
    const days = this.days();
    return days && [{ day: this.figures.today(), reviews: this.figures.plan()?.reviews ?? 0 }, ...days];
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
    return this.dated() ? null : finishingDay({ ...input, syllabuses: syllabusesToCome(input) });
  });
}
