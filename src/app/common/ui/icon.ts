import { Component, input } from '@angular/core';

/** A decorative icon, from a path of `@mdi/js`. */
@Component({
  selector: 'app-icon',
  template: `<svg viewBox="0 0 24 24" aria-hidden="true"><path [attr.d]="path()" /></svg>`,
  styles: `
    :host {
      display: inline-flex;
      flex: none;
    }
    svg {
      width: var(--icon-size, 24px);
      height: var(--icon-size, 24px);
      fill: currentColor;
    }
  `,
})
export class Icon {
  readonly path = input.required<string>();
}
