import { Component, computed, inject } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { AnswerReview } from '../../common/ui/answer-review';
import { CourseMeter } from '../../common/ui/course-meter';
import { gradually } from '../../common/ui/gradually';
import { Meter } from '../../common/ui/meter';
import { Navigation } from '../../common/ui/navigation';
import { NextStep } from '../../common/ui/next-step';
import { Page } from '../../common/ui/page';
import { doneHeading, stepName, whatWasDone } from '../../common/ui/step-words';
import { counted, practiseMisses, testLabel } from '../../common/ui/words';
import { deckOf, isMistake } from '../../models/card-state';
import { percent } from '../../models/figures/readiness';
import { sectionBehind } from '../../models/lesson/section-to-read';
import { SectionLink } from './section-link';
import { LastSummary } from './summary';

@Component({
  selector: 'app-summary-page',
  imports: [AnswerReview, CourseMeter, Meter, Page, SectionLink],
  templateUrl: './summary-page.html',
  styles: `
    .day {
      gap: 2px;
      padding-block: 12px;
    }
  `,
})
export class SummaryPage {
  private readonly store = inject(Store);
  private readonly nextStep = inject(NextStep);
  protected readonly content = inject(QuestionBank);
  protected readonly figures = inject(Figures);
  protected readonly navigation = inject(Navigation);
  protected readonly summary = inject(LastSummary).summary;

  protected readonly words = {
    counted,
    doneHeading,
    percent,
    practiseMisses,
    stepName,
    testLabel,
    whatWasDone,
  };
  private readonly deck = computed(() => this.summary && deckOf(this.store.profile().cardStates, this.summary.bank));
  /** The misses that have not been put right since. */
  protected readonly pending = computed(
    () =>
      this.summary?.missed.filter(
        ({ question }) => this.summary?.isDrill || isMistake(this.deck()?.get(question.id)),
      ) ?? [],
  );
  protected readonly reading = computed(() => {
    const [deck, missed] = [this.deck(), this.pending().map(({ question }) => question)];
    return this.summary?.isDrill === false && deck && sectionBehind(missed, this.summary.bank.questions, deck);
  });
  protected readonly stage = computed(() => {
    const stage = this.summary?.stage;
    return stage && this.figures.progressOf(stage);
  });
  protected readonly step = computed(() => this.summary?.again ?? this.nextStep.link());
  /** Whoever ends the day with a stage may want one more. */
  protected readonly extra = computed(() => (this.stage() && !this.step() ? this.nextStep.extra() : null));
  protected readonly rendered = gradually(1, () => this.pending().length);

  protected practisePending(): void {
    const ids = this.pending().map(({ question }) => question.id);
    this.navigation.replace(`/practice/mistakes;ids=${ids.join()}`);
  }
}
