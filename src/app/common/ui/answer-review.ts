import { Component, input } from '@angular/core';
import type { OptionIndex, Question } from '../../models/bank/question';
import { Explanation } from './explanation';
import { QuestionCard } from './question-card';

/** An answered question, to be read again: the choice, the right answer and why. Its content goes above it. */
@Component({
  selector: 'app-answer-review',
  imports: [Explanation, QuestionCard],
  template: `
    <ng-content />
    <app-question-card [question]="question()" [seed]="seed()" [chosen]="chosen()" [revealed]="true" />
    <app-explanation [question]="question()" />
  `,
  host: { class: 'stack', 'data-testid': 'review' },
  styles: `
    :host {
      padding-top: 16px;
      border-top: 2px solid var(--ink);
      /* A result has twenty of these, and only the first is in view. */
      content-visibility: auto;
      contain-intrinsic-size: auto 560px;
    }
  `,
})
export class AnswerReview {
  readonly question = input.required<Question>();
  /** The seed that it was asked with, so that the options are where they were. */
  readonly seed = input.required<string>();
  readonly chosen = input.required<OptionIndex | null>();
}
