import { Component, inject, input, model } from '@angular/core';
import { Figures } from '../../common/state/figures';
import type { Sitting } from '../../models/sitting';
import type { TestId } from '../../models/theory-test';
import { PostExamCard } from './post-exam-card';
import { TestPanel } from './test-panel';

/** At the foot of Home: the tests that were passed, and those with no date that may have been. */
@Component({
  selector: 'app-other-reports',
  imports: [PostExamCard, TestPanel],
  template: `
    @for (sitting of figures.sittings(); track sitting.test.id) {
      @if (sitting.outcome === 'passed') {
        <app-test-panel [sitting]="sitting" />
      }
      @if (others().includes(sitting)) {
        <app-post-exam-card [sitting]="sitting" [(justReported)]="justReported" />
      }
    }
  `,
  host: { class: 'rows' },
  styles: `
    :host:empty {
      display: none;
    }
  `,
})
export class OtherReports {
  protected readonly figures = inject(Figures);

  readonly others = input.required<readonly Sitting[]>();
  readonly justReported = model.required<TestId | null>();
}
