import { Component, computed, inject, input } from '@angular/core';
import type { TestId } from '../../models/theory-test';
import { QuestionBank } from '../state/question-bank';
import { Store } from '../state/store';
import { Meter } from './meter';

/** How much of a test's course is done. It counts questions, so it moves however they are met. */
@Component({
  selector: 'app-course-meter',
  imports: [Meter],
  template: `
    <p class="small" data-testid="course-progress">
      Curso: <b>{{ percent() }}%</b>
      @if (!isBrief()) {
        · {{ seen() }} de {{ total() }} preguntas
      }
    </p>
    <app-meter [value]="seen()" [of]="total()" />
  `,
  host: { class: 'personal' },
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 3px;
    }
    app-meter {
      height: 6px;
    }
  `,
})
export class CourseMeter {
  private readonly content = inject(QuestionBank);
  private readonly profile = inject(Store).profile;

  readonly test = input.required<TestId>();
  readonly isBrief = input(false);

  private readonly questions = computed(() => this.content.syllabus(this.test()).questions);
  private readonly cards = computed(() => this.profile().cardStates);
  protected readonly total = computed(() => this.questions().length);
  /** Rounded down, so that it is 100 only at the end. */
  protected readonly percent = computed(() => Math.floor((100 * this.seen()) / this.total()));
  protected readonly seen = computed(() => {
    const cards = this.cards();
    return this.questions().filter(({ id }) => cards[id]).length;
  });
}
