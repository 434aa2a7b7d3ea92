import { computed, inject, Injectable } from '@angular/core';
import { estimatePass } from '../../models/estimate/pass-estimate';
import { studyDay } from '../../models/study-day';
import { Figures } from './figures';

/** The pass estimate. It is apart from `Figures` so that its mathematics loads after Home has shown. */
@Injectable({ providedIn: 'root' })
export class PassOutlook {
  private readonly figures = inject(Figures);

  /** The estimate reads only the totals and the study day, so an exam's choices or a setting do not fit it again. */
  private readonly input = computed(() => this.figures.planInput(), {
    equal: (a, b) => a.profile.totals === b.profile.totals && studyDay(a.now) === studyDay(b.now),
  });

  readonly estimate = computed(() => estimatePass(this.input()));
}
