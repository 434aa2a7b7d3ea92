import { Component, input } from '@angular/core';

/** A bar that fills. It is decoration: the same figure stands beside it in words. */
@Component({
  selector: 'app-meter',
  template: `<div [style.transform]="'scaleX(' + (of() ? value() / of() : 0) + ')'"></div>`,
  host: { 'aria-hidden': 'true' },
  styles: `
    :host {
      display: block;
      height: 8px;
      flex: none;
      background: var(--line);
      transform: skewX(-20deg);
    }
    div {
      height: 100%;
      background: var(--accent);
      transform-origin: left;
      transition: transform 160ms;
    }
  `,
})
export class Meter {
  readonly value = input.required<number>();
  readonly of = input.required<number>();
}
