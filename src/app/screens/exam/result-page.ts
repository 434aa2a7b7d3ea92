import { Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold, mdiCloseThick, mdiFlag } from '@mdi/js';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { AnswerReview } from '../../common/ui/answer-review';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { clockTime } from '../../common/ui/words';
import { hasKeyChanged, missedIds, timeUsedMs } from '../../models/exam';
import { TESTS } from '../../models/theory-test';

@Component({
  selector: 'app-result-page',
  imports: [AnswerReview, Icon, Page, RouterLink],
  templateUrl: './result-page.html',
  styles: `
    .verdict {
      font-size: min(3.6rem, 17vw, 76px);
    }
    .mark {
      display: flex;
      align-items: center;
      gap: 4px;
      font-weight: 700;
    }
    .doubt {
      color: var(--doubt);
    }
  `,
})
export default class ResultPage {
  private readonly store = inject(Store);
  private readonly content = inject(QuestionBank);
  protected readonly navigation = inject(Navigation);

  readonly id = input.required<string>();

  protected readonly test = computed(() => TESTS[this.attempt()?.test ?? 'specific']);
  protected readonly words = { clockTime, timeUsedMs };
  protected readonly icons = { right: mdiCheckBold, wrong: mdiCloseThick, doubt: mdiFlag };
  protected readonly onlyMistakes = signal(false);
  protected readonly attempt = computed(() => this.store.profile().examAttempts.findLast(({ id }) => id === this.id()));
  protected readonly mistakes = computed(() => {
    const attempt = this.attempt();
    return attempt ? missedIds(attempt).filter((id) => this.content.questions(this.test().id).byId.has(id)).length : 0;
  });
  protected readonly items = computed(() => {
    const { questionIds = [], choices = [], marks = [], doubts = [] } = this.attempt() ?? {};
    return questionIds
      .map((id, position) => {
        const question = this.content.questions(this.test().id).byId.get(id);
        const chosen = choices[position] ?? null;
        const scored = marks[position] ?? false;
        const keyChanged = !!question && hasKeyChanged(question, chosen, scored);
        return { number: position + 1, question, chosen, scored, keyChanged, wasDoubtful: doubts.includes(position) };
      })
      .filter(({ scored }) => !scored || !this.onlyMistakes());
  });

  protected readonly rendered = gradually(2, () => this.items().length);

  constructor() {
    this.navigation.homeWhen(() => !this.attempt());
  }

  protected sitAnother(): void {
    this.navigation.replace(`/start-exam/${this.test().id}`);
  }
}
