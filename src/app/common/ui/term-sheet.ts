import { afterNextRender, Component, input, viewChild } from '@angular/core';
import type { Term } from '../../models/lookup/glossary';
import { Sheet } from './sheet';

/** One term's meaning, over the text that uses it. It opens as soon as it is made. */
@Component({
  selector: 'app-term-sheet',
  imports: [Sheet],
  template: `
    <app-sheet [heading]="term().name">
      <p data-testid="meaning">{{ term().meaning }}</p>
    </app-sheet>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class TermSheet {
  private readonly sheet = viewChild.required(Sheet);

  readonly term = input.required<Term>();

  constructor() {
    afterNextRender(() => this.sheet().open());
  }
}
