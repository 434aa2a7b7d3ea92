import { Component, computed, inject, input, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { ContentImage } from '../../common/ui/content-image';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { TestTabs } from '../../common/ui/test-tabs';
import { counted } from '../../common/ui/words';
import { mostMissed, topicReview } from '../../models/lesson/final-review';
import { sum } from '../../models/ordering';
import { bankToPractise } from '../../models/practice/practice-queue';
import type { TestId } from '../../models/theory-test';
import { Fold } from './fold';
import { LessonSection } from './lesson-section';

@Component({
  selector: 'app-final-review-page',
  imports: [ContentImage, Fold, Icon, LessonSection, Page, RouterLink, TestTabs],
  templateUrl: './final-review-page.html',
  styles: `
    .headline {
      font-size: min(2rem, 9vw);
    }
    .board,
    .panel {
      gap: 6px;
    }
    .panel {
      --picture-width: 240px;
    }
    .answer {
      display: flex;
      gap: 6px;
      font-weight: 600;
    }
  `,
})
export default class FinalReviewPage {
  private readonly content = inject(QuestionBank);
  private readonly figures = inject(Figures);
  private readonly outlook = inject(PassOutlook);
  private readonly profile = inject(Store).profile;

  readonly id = input.required<TestId>();

  protected readonly counted = counted;
  protected readonly tick = mdiCheckBold;
  protected readonly tests = this.content.tests;
  protected readonly test = linkedSignal(() => this.id());
  private readonly reviews = computed(() => this.content.lessons(this.test()).map(topicReview));
  protected readonly minutes = computed(() => sum(this.reviews(), ({ minutes }) => minutes));
  /** The weak topics are those that Progreso names. */
  protected readonly groups = computed(() => {
    const { weakTopics } = this.outlook.estimates[this.test()]();
    const weak = weakTopics.flatMap(({ topicId }) => this.reviews().find(({ id }) => id === topicId) ?? []);
    const others = this.reviews().filter((review) => !weak.includes(review));
    return [
      { heading: 'Empieza por tus temas flojos', reviews: weak },
      { heading: weak.length ? 'Los demás temas' : 'Tema a tema', reviews: others },
    ].filter(({ reviews }) => reviews.length);
  });
  /** They are shown with their answers, so a running exam's are left out. */
  protected readonly missed = computed(() => {
    const bank = bankToPractise(this.content.questions(this.test()), this.profile().examAttempts);
    return mostMissed(bank.questions, this.figures.deckOf(this.test()));
  });
  protected readonly missedIds = computed(() => this.missed().map(({ id }) => id));
}
