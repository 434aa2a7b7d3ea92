import { Component, input } from '@angular/core';
import { Icon } from './icon';

/** Says why there is nothing here. Its content says what to do next. */
@Component({
  selector: 'app-empty-state',
  imports: [Icon],
  template: `
    <app-icon [path]="icon()" />
    <h2 class="headline">{{ heading() }}</h2>
    <ng-content />
  `,
  host: { class: 'board' },
})
export class EmptyState {
  readonly icon = input.required<string>();
  readonly heading = input.required<string>();
}
