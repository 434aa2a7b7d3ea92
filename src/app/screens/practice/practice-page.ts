import { afterRenderEffect, Component, computed, DestroyRef, ElementRef, inject, viewChild } from '@angular/core';
import { mdiArrowRight, mdiCheckBold, mdiCloseThick, mdiFlagCheckered } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Reminders } from '../../common/state/reminders';
import { EmptyState } from '../../common/ui/empty-state';
import { Explanation } from '../../common/ui/explanation';
import { Icon } from '../../common/ui/icon';
import { Meter } from '../../common/ui/meter';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { QuestionCard } from '../../common/ui/question-card';
import { PracticeSession } from './practice-session';
import { LastSummary } from './summary-page';

@Component({
  selector: 'app-practice-page',
  imports: [EmptyState, Explanation, Icon, Meter, Page, QuestionCard],
  providers: [PracticeSession],
  templateUrl: './practice-page.html',
  styleUrl: './practice-page.css',
})
export class PracticePage {
  private readonly lastSummary = inject(LastSummary);
  private readonly page = viewChild.required(Page);
  private readonly card = viewChild(QuestionCard);
  private readonly explanation = viewChild(Explanation, { read: ElementRef<HTMLElement> });
  protected readonly navigation = inject(Navigation);
  protected readonly content = inject(QuestionBank);
  protected readonly session = inject(PracticeSession);

  protected readonly icons = { right: mdiCheckBold, wrong: mdiCloseThick, next: mdiArrowRight, done: mdiFlagCheckered };
  protected readonly isAnswered = computed(() => this.session.chosen() !== null);
  protected readonly isRight = computed(() => this.session.chosen() === this.session.question()?.correctIndex);
  protected readonly position = computed(() => this.session.answered() + Number(!this.isAnswered()));
  protected readonly total = this.session.total;

  constructor() {
    const reminders = inject(Reminders);
    inject(DestroyRef).onDestroy(() => reminders.refresh());
    const today = inject(Figures).today;
    const openedOn = today();
    // "Nothing to ask" holds for one study day only.
    this.navigation.homeWhen(() => !this.session.question() && today() !== openedOn);
    afterRenderEffect(() => {
      const explanation = this.explanation()?.nativeElement as HTMLElement | undefined;
      if (explanation) {
        // As much of the explanation as leaves the question and its answer in view.
        explanation.scrollIntoView({ block: 'nearest' });
        this.card()?.showAnswer();
      } else {
        this.page().scrollToTop();
        this.card()?.announce();
      }
    });
  }

  protected next(): void {
    if (this.isAnswered() && !this.session.advance()) this.finish();
  }

  protected finish(): void {
    if (this.session.answered() === 0) return this.page().goBack();
    this.lastSummary.summary = this.session.summary();
    this.navigation.replace('/practice/summary');
  }
}
