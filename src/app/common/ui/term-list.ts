import { Component, input } from '@angular/core';
import type { Term } from '../../models/lookup/glossary';

/** Terms with their meanings. */
@Component({
  selector: 'app-term-list',
  template: `
    <dl>
      @for (term of terms(); track term.name) {
        <div data-testid="term">
          <dt>{{ term.name }}</dt>
          <dd>{{ term.meaning }}</dd>
        </div>
      }
    </dl>
  `,
  styles: `
    :host {
      display: block;
    }
    div {
      padding: 10px 0;
    }
    div + div {
      border-top: 1px solid var(--line);
    }
    dt {
      font-weight: 700;
    }
  `,
})
export class TermList {
  readonly terms = input.required<readonly Term[]>();
}
