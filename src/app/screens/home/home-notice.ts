import { Component, computed, effect, inject, linkedSignal, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChevronRight, mdiClipboardTextOutline, mdiFlagCheckered } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { PlanOutlook } from '../../common/state/plan-outlook';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { Icon } from '../../common/ui/icon';
import { PlanFit } from '../../common/ui/plan-fit';
import { finishingWords } from '../../common/ui/date-words';
import { testName } from '../../common/ui/words';
import { bankNews, withBankAnnounced } from '../../models/course/bank-news';
import { testToReview } from '../../models/lesson/final-review';
import { needsTimeNotice } from '../../models/plan/time-fit';
import { TEST_IDS } from '../../models/theory-test';
import { BankNews } from './bank-news';

/** The one notice that Home may have, under the tests. It loads just after the rest has shown. */
@Component({
  selector: 'app-home-notice',
  imports: [BankNews, Icon, PlanFit, RouterLink],
  template: `
    @if (news(); as count) {
      <app-bank-news [count]="count" (seen)="announce()" (dismissed)="announce(); news.set(0)" />
    } @else if (toReview(); as test) {
      <div class="rows">
        <a class="row" data-testid="final-review" [routerLink]="['/final-review', test]">
          <app-icon [path]="icons.review" />
          <span class="text">Repaso final <small>Cifras, trampas y lo que más fallas</small></span>
          <app-icon [path]="icons.more" />
        </a>
        <a class="row" data-testid="exam-guide" routerLink="/exam-guide">
          <app-icon [path]="icons.guide" />
          <span class="text">Cómo es el examen <small>Qué llevar y qué te vas a encontrar</small></span>
          <app-icon [path]="icons.more" />
        </a>
      </div>
    } @else if (shortage(); as fit) {
      <app-plan-fit
        class="notice"
        data-testid="time-notice"
        [fit]="fit"
        [sitsBoth]="figures.sitsBoth()"
        (minutesChange)="store.changeSettings({ minutesPerDay: $event })"
      >
        <button class="button" (click)="store.changeSettings({ timeNoticeDeclined: true })">Seguir así</button>
      </app-plan-fit>
    } @else if (toBook(); as tests) {
      <p class="notice" data-testid="ask-for-date">Ya estás a punto: pide fecha en tu autoescuela{{ tests }}</p>
    } @else if (outlook.finishingDay(); as day) {
      <p class="muted small" data-testid="finishing-day">{{ finishingWords(day, figures.today()) }}</p>
    } @else if (awaitsDate()) {
      <p class="muted small">Curso terminado. Cuando tengas fecha de examen, ponla en el plan.</p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class HomeNotice {
  private readonly content = inject(QuestionBank);
  private readonly estimates = inject(PassOutlook);
  protected readonly figures = inject(Figures);
  protected readonly store = inject(Store);
  protected readonly outlook = inject(PlanOutlook);

  protected readonly icons = { review: mdiFlagCheckered, guide: mdiClipboardTextOutline, more: mdiChevronRight };
  protected readonly finishingWords = finishingWords;
  private readonly unannounced = computed(() =>
    this.store.isComplete() ? bankNews(this.content.syllabuses(), this.figures.planInput().profile) : null,
  );
  /** Once seen it is noted, and stays until it is dismissed or the app is closed. */
  protected readonly news = linkedSignal<number | null, number>({
    source: this.unannounced,
    computation: (count, previous) => count ?? previous?.value ?? 0,
  });
  protected readonly toReview = computed(() => testToReview(this.figures.plan()?.dated?.start.goals ?? []));
  protected readonly shortage = computed(() => {
    const fit = this.outlook.fit();
    return fit && needsTimeNotice(fit, this.store.profile()) ? fit : null;
  });
  private readonly undated = computed(() =>
    this.figures.sittings().filter(({ test }) => this.figures.examStanding(test.id) === 'undated'),
  );
  /** Ends the sentence for a learner who is "Listo" in a test that has no date. */
  protected readonly toBook = computed(() => {
    const [first, second] = this.undated().filter(({ test }) => this.estimates.isReady(test.id));
    if (!first) return null;
    return this.figures.sitsBoth() ? ` para ${second ? 'los dos test' : `el ${testName(first.test.id)}`}.` : '.';
  });

  protected readonly awaitsDate = computed(() => !this.figures.plan()?.dated && this.undated().length > 0);

  constructor() {
    effect(() => this.unannounced() === 0 && untracked(() => this.announce()));
  }

  protected announce(): void {
    if (this.unannounced() === null) return;
    const syllabuses = TEST_IDS.map((test) => this.content.syllabus(test));
    this.store.apply((profile) => withBankAnnounced(profile, syllabuses));
  }
}
