import { Component, input } from '@angular/core';
import type { Sign } from '../../models/signs/sign';

/** A sign's code if it has one, with a mark if it is new. */
@Component({
  selector: 'app-sign-code',
  template: `
    {{ sign().code }}
    @if (sign().isNew) {
      <span>Nueva en 2025</span>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 2px 8px;
      color: var(--muted);
      font-size: 0.875em;
      font-weight: 700;
    }
    span {
      padding: 1px 6px;
      background: var(--doubt-ground);
      color: var(--doubt);
    }
  `,
})
export class SignCode {
  readonly sign = input.required<Sign>();
}
