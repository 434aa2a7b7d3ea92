import { Component, computed, inject, Injectable } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { AnswerReview } from '../../common/ui/answer-review';
import { gradually } from '../../common/ui/gradually';
import { Meter } from '../../common/ui/meter';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { SectionLink } from '../../common/ui/section-link';
import { counted, practiseMisses } from '../../common/ui/words';
import { deckOf, isMistake } from '../../models/card-state';
import { sectionBehind } from '../../models/plan/section-to-read';
import { percent } from '../../models/figures/readiness';
import type { Summary } from './practice-session';
import { nextStepLink, PLAN_URL } from './step-link';

/** Carries a session's summary to its page. It is not stored: after a reload the page leads Home. */
@Injectable({ providedIn: 'root' })
export class LastSummary {
  private count = 0;
  summary?: Summary;

  /** Returns its URL. Each has its own, or Ionic would bring back an older summary that is still in its stack. */
  keep(summary: Summary): string {
    this.summary = summary;
    return `/practice/summary;n=${++this.count}`;
  }
}

@Component({
  selector: 'app-summary-page',
  imports: [AnswerReview, Meter, Page, SectionLink],
  templateUrl: './summary-page.html',
})
export class SummaryPage {
  private readonly store = inject(Store);
  protected readonly figures = inject(Figures);
  protected readonly navigation = inject(Navigation);
  protected readonly summary = inject(LastSummary).summary;

  protected readonly words = { counted, percent, practiseMisses };
  private readonly deck = computed(() => this.summary && deckOf(this.store.profile().cardStates, this.summary.bank));
  /** The misses that have not been put right since. */
  protected readonly pending = computed(
    () => this.summary?.missed.filter(({ question }) => isMistake(this.deck()?.get(question.id))) ?? [],
  );
  protected readonly reading = computed(() => {
    const [deck, missed] = [this.deck(), this.pending().map(({ question }) => question)];
    return this.summary && deck && sectionBehind(missed, this.summary.bank.questions, deck);
  });
  protected readonly nextStep = computed(() => {
    const step = nextStepLink(this.figures);
    return step?.url === PLAN_URL && this.summary?.kind === 'plan' ? { ...step, label: 'Otra ronda' } : step;
  });
  protected readonly rendered = gradually(1, () => this.pending().length);

  protected practisePending(): void {
    this.navigation.replace(
      `/practice/mistakes;ids=${this.pending()
        .map(({ question }) => question.id)
        .join()}`,
    );
  }
}
