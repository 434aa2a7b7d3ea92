import { Injectable } from '@angular/core';
import type { StepLink } from '../../common/ui/step-link';
import type { WordedBank } from '../../models/bank/bank';
import type { OptionIndex, Question } from '../../models/bank/question';
import type { Stage } from '../../models/course/stage';

export interface GivenAnswer {
  readonly question: Question;
  readonly chosen: OptionIndex;
  /** Of the order in which the options were shown. */
  readonly seed: string;
}

export interface Summary {
  readonly bank: WordedBank;
  /** The sign drill has no cards, and is no part of the day's work. */
  readonly isDrill: boolean;
  /** If the practice was a stage's. */
  readonly stage: Stage | undefined;
  /** Questions, each counted once, and those of them that were right at the first try. */
  readonly answered: number;
  readonly correct: number;
  readonly newlyMastered: readonly Question[];
  /** The last wrong choice for each question that was missed. */
  readonly missed: readonly GivenAnswer[];
  /** To another round of the same, if it has one. */
  readonly again: StepLink | null;
}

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
