import { afterRenderEffect, Component, computed, ElementRef, inject, input, linkedSignal, model } from '@angular/core';
import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { Confirm } from '../../common/ui/confirm';
import { ExamDateSheet } from '../../common/ui/exam-date-sheet';
import { Icon } from '../../common/ui/icon';
import { examName, passWithdrawal } from '../../common/ui/standing-words';
import { testTitle } from '../../common/ui/words';
import type { Outcome, Settings } from '../../models/settings';
import type { Sitting } from '../../models/sitting';
import { earliestDate, sharesDate, withExamDate, withOutcome } from '../../models/sitting-changes';
import type { TestId } from '../../models/theory-test';
import type { Day } from '../../models/time/day';
import { ChequeredFlag } from './chequered-flag';

/** Asks how a real exam went, and answers. What was said can be taken back. */
@Component({
  selector: 'app-post-exam-card',
  imports: [ChequeredFlag, ExamDateSheet, Icon],
  templateUrl: './post-exam-card.html',
  // It takes the focus from its buttons, which go when pressed.
  host: { tabindex: '-1', 'aria-live': 'polite', 'data-testid': 'post-exam' },
  styles: `
    :host {
      display: block;
      outline: none;
      scroll-margin-top: 16px;
    }
    .headline {
      font-size: min(2.2rem, 12vw, 56px);
    }
    app-chequered-flag {
      margin: -16px -16px 0;
    }
    app-chequered-flag + .headline {
      font-size: min(2.9rem, 13vw, 64px);
    }
    :not(.spread) > .link {
      margin-block: min(0px, 1.5rem - 32px);
    }
    /* It continues the test's panel above it. */
    .undo {
      margin-top: -2px;
      padding-block: 0 8px;
    }
    .unfolded {
      padding-top: 4px;
    }
  `,
})
export class PostExamCard {
  private readonly store = inject(Store);
  private readonly confirm = inject(Confirm);
  protected readonly figures = inject(Figures);

  readonly sitting = input.required<Sitting>();
  /** Whether it is what matters most on Home. */
  readonly leads = input(false);
  /** The test that the learner last spoke of, since they came to Home. */
  readonly justReported = model.required<TestId | null>();

  protected readonly testTitle = testTitle;
  protected readonly icons = { fold: mdiChevronUp, unfold: mdiChevronDown };
  private readonly test = computed(() => this.sitting().test.id);
  protected readonly standing = computed(() => this.figures.examStanding(this.test()));
  protected readonly exam = computed(() => examName(this.test(), this.figures.sitsBoth()));
  protected readonly question = computed(() => {
    const opening = this.standing() === 'undated' ? '¿Ya has aprobado' : this.leads() ? '¿Qué tal' : '¿Ya has hecho';
    return `${opening} el ${this.exam()}?`;
  });
  protected readonly earliest = computed(() => earliestDate(this.sitting(), this.figures.now(), true));
  protected readonly dateHeading = computed(() =>
    sharesDate(this.store.settings()) ? 'Nueva fecha de los dos test' : `Nueva fecha del ${this.exam()}`,
  );
  /** A report moves the cards, so the other test's answers fold away: a second tap must not find one under the finger. */
  protected readonly folds = computed(
    () => this.standing() === 'undated' || ![null, this.test()].includes(this.justReported()),
  );
  /** Every change of the settings gives a new sitting, and so folds it again. */
  protected readonly isUnfolded = linkedSignal({ source: this.sitting, computation: () => false });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.standing();
      if (!this.leads() || this.justReported() !== this.test()) return;
      host.focus({ preventScroll: true });
      host.scrollIntoView({ block: 'start' });
    });
  }

  protected report(outcome: Outcome): void {
    this.change(withOutcome(this.test(), outcome));
  }

  protected async withdrawPass(): Promise<void> {
    if (await this.confirm.ask(passWithdrawal(this.test(), this.figures.sitsBoth()))) this.report(null);
  }

  protected setDate(date: Day | null): void {
    this.change(withExamDate(this.store.settings(), this.test(), date));
  }

  private change(change: Partial<Settings>): void {
    this.justReported.set(this.test());
    this.store.changeSettings(change);
  }
}
