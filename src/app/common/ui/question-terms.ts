import { Component, computed, inject, input } from '@angular/core';
import { mdiBookAlphabet } from '@mdi/js';
import type { Question } from '../../models/bank/question';
import { Icon } from './icon';
import { Reference } from '../state/reference';
import { Sheet } from './sheet';
import { TermList } from './term-list';

/** A button that explains a question's terms. They are not marked in the options, where a tap would answer. */
@Component({
  selector: 'app-question-terms',
  imports: [Icon, Sheet, TermList],
  template: `
    <button
      class="icon-button"
      aria-label="Glosario de la pregunta"
      [disabled]="!terms().length"
      (click)="sheet.open()"
    >
      <app-icon [path]="icon" /> Glosario
    </button>
    <app-sheet #sheet heading="Glosario">
      @if (sheet.isOpen()) {
        <app-term-list [terms]="terms()" />
      }
    </app-sheet>
  `,
  styles: `
    :host {
      display: flex;
      margin-right: -4px;
    }
    button {
      flex-direction: column;
      gap: 0;
      color: var(--accent);
      font-size: 11px;
      font-weight: 600;
      line-height: 1.2;
    }
    /* It keeps its room, so that the heading stays put from one question to the next. */
    button:disabled {
      visibility: hidden;
    }
  `,
})
export class QuestionTerms {
  private readonly glossary = inject(Reference).glossary;

  readonly question = input.required<Question>();
  readonly isAnswered = input.required<boolean>();

  protected readonly icon = mdiBookAlphabet;
  protected readonly terms = computed(() => {
    const [glossary, question] = [this.glossary.value(), this.question()];
    if (this.isAnswered()) return glossary.termsOf(question);
    // A term's meaning may describe the sign on show.
    return question.signId ? [] : glossary.termsBeforeAnswer(question);
  });
}
