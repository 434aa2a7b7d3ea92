import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiBookOpenVariant } from '@mdi/js';
import type { Question } from '../../models/bank/question';
import { citations } from '../../models/bank/source';
import { Icon } from './icon';
import { MarkedTerms } from './marked-terms';

/** Why the answer is what it is, the provisions behind it, and the way to its lesson or its sign. */
@Component({
  selector: 'app-explanation',
  imports: [Icon, MarkedTerms, RouterLink],
  template: `
    <p data-testid="explanation" [textContent]="question().explanation" [appMarkedTerms]="question()"></p>
    @if (citations().length) {
      <ul class="muted" aria-label="Base legal" data-testid="sources">
        @for (citation of citations(); track citation.norm) {
          <li>{{ citation.norm }}: {{ citation.provisions.join(', ') }}</li>
        }
      </ul>
    }
    @if (question().signId; as signId) {
      <!-- Its own URL, or Ionic would close the round to go back to the sign's page that it began on. -->
      <a class="link" [routerLink]="['/signs', signId, { from: 'drill' }]">
        <app-icon [path]="bookIcon" /> Ver la señal y sus parecidas
      </a>
    } @else {
      <a class="link" [routerLink]="['/topic', question().topicId, { section: question().lessonSection }]">
        <app-icon [path]="bookIcon" /> Ver en la teoría
      </a>
    }
  `,
  host: { class: 'panel' },
  styles: `
    :host {
      gap: 6px;
      padding: 14px 14px 4px;
      border-left: 4px solid var(--ink);
    }
    ul {
      font-size: 0.8125rem;
    }
  `,
})
export class Explanation {
  readonly question = input.required<Question>();

  protected readonly bookIcon = mdiBookOpenVariant;
  protected readonly citations = computed(() => citations(this.question().sources));
}
