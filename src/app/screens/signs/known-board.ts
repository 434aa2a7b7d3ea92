import { Component, computed, inject, input } from '@angular/core';
import { Meter } from '../../common/ui/meter';
import { knownAmong } from '../../models/signs/drill';
import type { Sign } from '../../models/signs/sign';
import { Catalogue } from './catalogue';

/** How many of some signs the learner knows. Its content goes above the figure. */
@Component({
  selector: 'app-known-board',
  imports: [Meter],
  template: `
    <ng-content />
    <p class="display" data-testid="signs-known">{{ known() }} de {{ signs().length }} acertadas</p>
    <app-meter [value]="known()" [of]="signs().length" />
  `,
  host: { class: 'board personal' },
  styles: `
    :host {
      gap: 8px;
    }
    p {
      color: var(--accent);
      font-size: min(1.75rem, 10vw);
    }
  `,
})
export class KnownBoard {
  private readonly catalogue = inject(Catalogue);

  readonly signs = input.required<readonly Sign[]>();

  protected readonly known = computed(() => knownAmong(this.signs(), this.catalogue.results()));
}
