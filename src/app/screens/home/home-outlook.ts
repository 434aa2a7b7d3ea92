import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChevronRight, mdiFlagCheckered } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { Icon } from '../../common/ui/icon';
import { PlanFit } from '../../common/ui/plan-fit';
import { SectionLink } from '../../common/ui/section-link';
import { VerdictCard } from '../../common/ui/verdict-card';
import { countdownWords, testTitle } from '../../common/ui/words';
import { countdown } from '../../models/figures/countdown';
import { testToReview } from '../../models/lesson/final-review';
import { sectionToRead } from '../../models/plan/section-to-read';
import { isToCome, type Sitting } from '../../models/sitting';

/** "Am I ready?", and what to do if not. It loads just after the rest of Home has shown. */
@Component({
  selector: 'app-home-outlook',
  imports: [Icon, PlanFit, RouterLink, SectionLink, VerdictCard],
  template: `
    <div class="rows">
      @for (sitting of pending(); track sitting.test.id) {
        <app-verdict-card
          data-testid="pass-verdict"
          [heading]="heading(sitting)"
          [estimate]="outlook.estimates[sitting.test.id]()"
          [topics]="content.syllabus(sitting.test.id).topics"
        />
      }
    </div>
    @if (toReview(); as test) {
      <a class="row" data-testid="final-review" [routerLink]="['/final-review', test]">
        <app-icon [path]="icons.review" />
        <span class="text">Repaso final <small>Cifras, trampas y lo que más fallas</small></span>
        <app-icon [path]="icons.more" />
      </a>
    }
    @if (shortage(); as shortage) {
      <app-plan-fit
        class="notice"
        [outline]="shortage.outline"
        [minutesPerDay]="shortage.minutesPerDay"
        (minutesChange)="store.changeSettings({ minutesPerDay: $event })"
      />
    }
    @if (reading(); as reading) {
      <app-section-link [reading]="reading" />
    }
  `,
  host: { class: 'stack' },
})
export class HomeOutlook {
  private readonly figures = inject(Figures);
  protected readonly store = inject(Store);
  protected readonly content = inject(QuestionBank);
  protected readonly outlook = inject(PassOutlook);

  protected readonly icons = { review: mdiFlagCheckered, more: mdiChevronRight };
  /** The nearest first, and one with no date last. */
  protected readonly pending = computed(() =>
    this.figures
      .sittings()
      .filter((sitting) => isToCome(sitting, this.figures.now()))
      .sort((a, b) => Number(!a.date) - Number(!b.date) || Date.parse(a.date ?? '') - Date.parse(b.date ?? '') || 0),
  );
  protected readonly reading = computed(() => sectionToRead(this.figures.bank().questions, this.figures.deck()));
  protected readonly toReview = computed(() => testToReview(this.figures.plan()?.start.goals ?? []));
  /** On the day of an exam there is no time left to find. */
  protected readonly shortage = computed(() => {
    const [plan, outline] = [this.figures.plan(), this.outlook.outline()];
    if (!plan || !outline || outline.fit === 'enough' || plan.start.isExamDay) return null;
    return { outline, minutesPerDay: plan.minutesPerDay };
  });

  /** The test that the board above does not count down to has its countdown here. */
  protected heading({ test, date }: Sitting): string {
    if (!this.figures.sitsBoth()) return '¿Aprobarías hoy?';
    const now = this.figures.now();
    const isNext = this.figures.nextSittings().some((next) => next.test.id === test.id);
    return [testTitle(test.id), !isNext && countdownWords(countdown(date, now))].filter(Boolean).join(' · ');
  }
}
