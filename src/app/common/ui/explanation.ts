import { afterRenderEffect, Component, computed, type ElementRef, input, linkedSignal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiBookOpenVariant, mdiChevronDown, mdiChevronUp } from '@mdi/js';
import type { Question } from '../../models/bank/question';
import { citations } from '../../models/bank/source';
import { Icon } from './icon';
import { MarkedTerms } from './marked-terms';

/** Why the answer is what it is, the provisions behind it, and the way to its lesson or its sign. */
@Component({
  selector: 'app-explanation',
  imports: [Icon, MarkedTerms, RouterLink],
  template: `
    <p
      #text
      tabindex="-1"
      data-testid="explanation"
      [textContent]="question().explanation"
      [appMarkedTerms]="question()"
    ></p>
    <div class="spread">
      @if (question().signId; as signId) {
        <!-- Its own URL, or Ionic would close the round to go back to the sign's page that it began on. -->
        <a class="link" [routerLink]="['/signs', signId, { from: 'drill' }]">
          <app-icon [path]="icons.book" /> Ver la señal y sus parecidas
        </a>
      } @else {
        <a class="link" [routerLink]="['/topic', question().topicId, { section: question().lessonSection }]">
          <app-icon [path]="icons.book" /> Ver en la teoría
        </a>
      }
      @if (citations().length) {
        <button class="link source" [attr.aria-expanded]="isCited()" (click)="isCited.set(!isCited())">
          Fuente <app-icon [path]="isCited() ? icons.fold : icons.unfold" />
        </button>
      }
    </div>
    @if (isCited()) {
      <ul #list class="muted" aria-label="Base legal" data-testid="sources">
        @for (citation of citations(); track citation.norm) {
          <li>{{ citation.norm }}: {{ citation.provisions.join(', ') }}</li>
        }
      </ul>
    }
  `,
  host: { class: 'panel' },
  styles: `
    :host {
      gap: 6px;
      padding: 14px 14px 4px;
      border-left: 4px solid var(--ink);
    }
    .spread {
      row-gap: 0;
    }
    .source {
      gap: 0;
      color: var(--muted);
    }
    ul {
      padding-bottom: 10px;
      font-size: 0.8125rem;
    }
  `,
})
export class Explanation {
  private readonly list = viewChild<ElementRef<HTMLElement>>('list');
  /** The paragraph that explains. */
  readonly text = viewChild.required<ElementRef<HTMLElement>>('text');

  readonly question = input.required<Question>();

  protected readonly icons = { book: mdiBookOpenVariant, fold: mdiChevronUp, unfold: mdiChevronDown };
  protected readonly isCited = linkedSignal({ source: this.question, computation: () => false });
  protected readonly citations = computed(() => citations(this.question().sources));

  constructor() {
    afterRenderEffect(() => this.list()?.nativeElement.scrollIntoView({ block: 'nearest' }));
  }
}
