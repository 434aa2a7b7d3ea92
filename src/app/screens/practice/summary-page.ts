import { Component, computed, inject, Injectable } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { AnswerReview } from '../../common/ui/answer-review';
import { gradually } from '../../common/ui/gradually';
import { Meter } from '../../common/ui/meter';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { counted } from '../../common/ui/words';
import { percent } from '../../models/readiness';
import type { Summary } from './practice-session';

/** Carries a session's summary to its page. It is not stored: after a reload the page leads Home. */
@Injectable({ providedIn: 'root' })
export class LastSummary {
  summary?: Summary;
}

@Component({
  selector: 'app-summary-page',
  imports: [AnswerReview, Meter, Page],
  templateUrl: './summary-page.html',
})
export class SummaryPage {
  private readonly figures = inject(Figures);
  protected readonly navigation = inject(Navigation);
  protected readonly summary = inject(LastSummary).summary;

  protected readonly words = { counted, percent };
  protected readonly plan = computed(() => (this.summary?.kind === 'plan' ? this.figures.plan() : null));
  protected readonly rendered = gradually(1, () => this.summary?.missed.length ?? 0);
}
