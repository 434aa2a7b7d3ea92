import { Component, computed, inject, input } from '@angular/core';
import { mdiBookAlphabet } from '@mdi/js';
import type { Question } from '../../models/question';
import { Icon } from './icon';
import { KnownTerms } from './known-terms';
import { Sheet } from './sheet';
import { TermList } from './term-list';

/** A button that explains a question's terms. They are not marked in the options, where a tap would answer. */
@Component({
  selector: 'app-question-terms',
  imports: [Icon, Sheet, TermList],
  template: `
    @if (terms().length) {
      <button class="link small" data-testid="question-terms" (click)="sheet.open()">
        <app-icon [path]="icon" /> Vocabulario
      </button>
      <app-sheet #sheet heading="Vocabulario">
        @if (sheet.isOpen()) {
          <app-term-list [terms]="terms()" />
        }
      </app-sheet>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class QuestionTerms {
  private readonly glossary = inject(KnownTerms).glossary;

  readonly question = input.required<Question>();

  protected readonly icon = mdiBookAlphabet;
  protected readonly terms = computed(() => this.glossary().termsOf(this.question()));
}
