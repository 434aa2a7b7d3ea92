import { Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChartBar, mdiCheckBold, mdiChevronRight, mdiCloseThick } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { Store } from '../../common/state/store';
import { EmptyState } from '../../common/ui/empty-state';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Meter } from '../../common/ui/meter';
import { Page } from '../../common/ui/page';
import { TestTabs } from '../../common/ui/test-tabs';
import { VerdictCard } from '../../common/ui/verdict-card';
import type { TestId } from '../../models/theory-test';
import { QuestionBank } from '../../common/state/question-bank';
import { dateAndTime } from '../../common/ui/words';
import { ACCURACY_DAYS, accuracyByDay } from '../../models/accuracy';
import { isRunning } from '../../models/exam';
import { forecast, FORECAST_DAYS } from '../../models/forecast';
import { ChartView } from './chart';
import { accuracyChart, forecastChart, topicChart } from './chart-specs';

const EXAMS_SHOWN = { atFirst: 5, more: 20 } as const;

@Component({
  selector: 'app-stats-page',
  imports: [ChartView, EmptyState, Icon, Meter, Page, RouterLink, TestTabs, VerdictCard],
  templateUrl: './stats-page.html',
  styles: `
    .key {
      display: flex;
      flex-wrap: wrap;
      gap: 0 16px;
    }
    .key i {
      display: inline-block;
      width: 10px;
      height: 10px;
      background: var(--ink);
    }
    .key :first-child > i {
      background: var(--accent);
    }
    .by-day {
      height: 180px;
    }
    .score {
      font-size: min(1.5rem, 30px);
    }
  `,
})
export default class StatsPage {
  private readonly profile = inject(Store).profile;
  protected readonly figures = inject(Figures);
  protected readonly outlook = inject(PassOutlook);
  protected readonly tests = inject(QuestionBank).tests;
  protected readonly test = linkedSignal<TestId>(() => this.figures.studied()[0]?.test.id ?? 'specific');
  protected readonly topics = computed(() => this.figures.topicsOf(this.test()));

  protected readonly spans = { accuracy: ACCURACY_DAYS, forecast: FORECAST_DAYS };
  protected readonly icons = { empty: mdiChartBar, passed: mdiCheckBold, failed: mdiCloseThick, more: mdiChevronRight };
  protected readonly exams = computed(() =>
    this.profile()
      .examAttempts.filter((attempt) => attempt.test === this.test() && !isRunning(attempt))
      .reverse(),
  );
  protected readonly bestStreak = computed(() => Math.max(this.profile().settings.bestStreak, this.figures.streak()));
  protected readonly examsPassed = computed(() => this.exams().filter(({ passed }) => passed).length);
  protected readonly examsShown = signal<number>(EXAMS_SHOWN.atFirst);
  protected readonly hasData = computed(
    () => this.profile().totals.answerCount + this.figures.deck().size + this.exams().length > 0,
  );
  protected readonly chartsShown = gradually(0, () => 3);
  protected readonly topicChart = computed(() => topicChart(this.topics()));
  protected readonly accuracyChart = computed(() =>
    accuracyChart(accuracyByDay(this.figures.days(), this.figures.today())),
  );
  protected readonly forecastChart = computed(() =>
    forecastChart(forecast(this.figures.deck(), this.figures.today(), this.outlook.outline())),
  );

  protected when(instant: string): string {
    return dateAndTime(new Date(instant));
  }

  protected showMoreExams(): void {
    this.examsShown.update((count) => count + EXAMS_SHOWN.more);
  }
}
