import {
  afterRenderEffect,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  signal,
  viewChild,
} from '@angular/core';
import { mdiArrowRight, mdiCheckBold, mdiChevronDown, mdiCloseThick } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Reminders } from '../../common/state/reminders';
import { Explanation } from '../../common/ui/explanation';
import { Icon } from '../../common/ui/icon';
import { Meter } from '../../common/ui/meter';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { QuestionCard } from '../../common/ui/question-card';
import { QuestionTerms } from '../../common/ui/question-terms';
import { answerSpeech, questionSpeech } from '../../common/ui/question-speech';
import { SpeakButton } from '../../common/ui/speak-button';
import { heldBackWords, testLabel } from '../../common/ui/words';
import { NothingToAsk } from './nothing-to-ask';
import { PracticeSession } from './practice-session';
import { LastSummary } from './summary';

/** The share of the explanation's text that must have been on show for it to count as seen. */
const SEEN = 0.9;

@Component({
  selector: 'app-practice-page',
  imports: [Explanation, Icon, Meter, NothingToAsk, Page, QuestionCard, QuestionTerms, SpeakButton],
  providers: [PracticeSession],
  templateUrl: './practice-page.html',
  styleUrl: './practice-page.css',
})
export class PracticePage {
  private readonly lastSummary = inject(LastSummary);
  private readonly page = viewChild.required(Page);
  private readonly card = viewChild(QuestionCard);
  private readonly explanation = viewChild(Explanation);
  private readonly panel = viewChild<Explanation, ElementRef<HTMLElement>>(Explanation, { read: ElementRef });
  private readonly navigation = inject(Navigation);
  protected readonly content = inject(QuestionBank);
  protected readonly session = inject(PracticeSession);

  protected readonly icons = { right: mdiCheckBold, wrong: mdiCloseThick, next: mdiArrowRight, down: mdiChevronDown };
  protected readonly isAnswered = computed(() => this.session.chosen() !== null);
  protected readonly isRight = computed(() => this.session.chosen() === this.session.question()?.correctIndex);
  protected readonly position = computed(() => this.session.answered() + Number(!this.isAnswered()));
  protected readonly speech = computed(() => {
    const [question, chosen] = [this.session.question(), this.session.chosen()];
    if (!question) return [];
    return chosen === null ? questionSpeech(question, this.session.seed()) : answerSpeech(question, chosen);
  });
  protected readonly total = this.session.total;
  protected readonly heldBackWords = heldBackWords;
  protected readonly testLabel = computed(() => {
    const id = this.session.question()?.id ?? '';
    const asking = this.session.tests.filter((test) => this.content.questions(test).byId.has(id));
    return testLabel(asking, this.content.tests());
  });
  /** On a short screen the explanation may lie below the fold, where nothing else would point to it. */
  protected readonly isExplanationCut = signal(false);
  /** After a miss, the main button leads to the explanation until it has been seen. */
  protected readonly leadsToWhy = computed(() => this.isExplanationCut() && !this.isRight());

  constructor() {
    const reminders = inject(Reminders);
    inject(DestroyRef).onDestroy(() => reminders.refresh());
    const today = inject(Figures).today;
    const openedOn = today();
    // "Nothing to ask" holds for one study day only.
    this.navigation.homeWhen(() => !this.session.question() && today() !== openedOn);
    afterRenderEffect((onCleanup) => {
      const text = this.explanation()?.text().nativeElement;
      if (text) {
        // As much of the explanation as leaves the question and its answer in view.
        this.panel()?.nativeElement.scrollIntoView({ block: 'nearest' });
        this.card()?.showAnswer();
        const observer = new IntersectionObserver(
          (entries) => {
            const isSeen = entries.some(({ intersectionRatio }) => intersectionRatio >= SEEN);
            this.isExplanationCut.set(!isSeen);
            if (isSeen) observer.disconnect();
          },
          // What has scrolled off the top counts, or a text taller than the screen would never be seen.
          { root: this.page().column(), rootMargin: '1000% 0px 0px', threshold: SEEN },
        );
        observer.observe(text);
        onCleanup(() => observer.disconnect());
      } else {
        this.page().startOver(() => this.card()?.announce());
      }
    });
  }

  protected next(): void {
    if (!this.isAnswered()) return;
    this.isExplanationCut.set(false);
    if (!this.session.advance()) this.finish();
  }

  protected showExplanation(): void {
    this.isExplanationCut.set(false);
    this.panel()?.nativeElement.scrollIntoView({ block: 'nearest' });
    this.explanation()?.text().nativeElement.focus({ preventScroll: true });
  }

  protected finish(): void {
    if (this.session.answered() === 0) return this.page().goBack();
    this.navigation.replace(this.lastSummary.keep(this.session.summary()));
  }
}
