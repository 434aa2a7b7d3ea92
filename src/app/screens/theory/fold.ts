import { Component, input, signal } from '@angular/core';
import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { Icon } from '../../common/ui/icon';

/** A row that opens in place. Wrap its content in `@if (fold.isOpen())`. */
@Component({
  selector: 'app-fold',
  imports: [Icon],
  template: `
    <button class="row" [attr.aria-expanded]="isOpen()" (click)="isOpen.set(!isOpen())">
      <span class="text">
        {{ heading() }} <small>{{ caption() }}</small>
      </span>
      <app-icon [path]="isOpen() ? icons.close : icons.open" />
    </button>
    <ng-content />
  `,
  styles: `
    :host {
      display: block;
    }
    .row > .text {
      font-size: min(1rem, 7vw);
    }
    [aria-expanded='true'] {
      margin-bottom: 10px;
      background: var(--pressed);
    }
  `,
})
export class Fold {
  readonly heading = input.required<string>();
  readonly caption = input.required<string>();
  readonly isOpen = signal(false);

  protected readonly icons = { open: mdiChevronDown, close: mdiChevronUp };
}
