import { computed, inject, Injectable } from '@angular/core';
import { estimatePass } from '../../models/pass-estimate';
import { Figures } from './figures';

/** The pass estimate. It is apart from `Figures` so that its mathematics loads after Home has shown. */
@Injectable({ providedIn: 'root' })
export class PassOutlook {
  private readonly figures = inject(Figures);

  readonly estimate = computed(() => estimatePass(this.figures.planInput()));
}
