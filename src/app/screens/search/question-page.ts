import { Component, computed, inject, input } from '@angular/core';
import { QuestionBank } from '../../common/state/question-bank';
import { Explanation } from '../../common/ui/explanation';
import { Page } from '../../common/ui/page';
import { QuestionCard } from '../../common/ui/question-card';

/** A question that was looked up, with its answer. Reading it counts as no answer. */
@Component({
  selector: 'app-question-page',
  imports: [Explanation, Page, QuestionCard],
  template: `
    <app-page heading="Pregunta" leave="back">
      @if (question(); as question) {
        <p class="muted small">{{ content.topic(question.topicId)?.title }}</p>
        <app-question-card [question]="question" [seed]="question.id" [revealed]="true" />
        <app-explanation [question]="question" />
      }
    </app-page>
  `,
})
export default class QuestionPage {
  protected readonly content = inject(QuestionBank);

  readonly id = input.required<string>();

  protected readonly question = computed(() => this.content.allQuestions().byId.get(this.id()));
}
