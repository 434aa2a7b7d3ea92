import { computed, inject, Injectable, type Signal } from '@angular/core';
import { estimatePass, type PassEstimate } from '../../models/estimate/pass-estimate';
import { isRunning } from '../../models/exam/exam';
import type { TestId } from '../../models/theory-test';
import { Figures } from './figures';
import { QuestionBank } from './question-bank';
import { Store } from './store';

/** The estimates, and what follows from them. They are apart from `Figures` so that Home need not wait for them. */
@Injectable({ providedIn: 'root' })
export class PassOutlook {
  private readonly figures = inject(Figures);
  private readonly content = inject(QuestionBank);
  private readonly profile = inject(Store).profile;
  /** An exam's choices or a setting leave these as they are, so they do not work the estimates out again. */
  private readonly totals = computed(() => this.profile().totals);
  private readonly graded = computed(() => this.profile().examAttempts.filter((attempt) => !isRunning(attempt)), {
    equal: (a, b) => a.at(-1) === b.at(-1),
  });

  readonly estimates: Readonly<Record<TestId, Signal<PassEstimate>>> = {
    specific: this.estimateOf('specific'),
    common: this.estimateOf('common'),
  };

  private estimateOf(test: TestId): Signal<PassEstimate> {
    return computed(() =>
      estimatePass(this.content.syllabus(test), this.totals(), this.graded(), this.figures.today()),
    );
  }

  isReady(test: TestId): boolean {
    const estimate = this.estimates[test]();
    return estimate.kind === 'known' && estimate.verdict === 'ready';
  }
}
