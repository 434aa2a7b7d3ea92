import { Component, computed, inject, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChartBar, mdiChevronRight } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { PlanOutlook } from '../../common/state/plan-outlook';
import { Navigation } from '../../common/ui/navigation';
import { ENDLESS, NextStep } from '../../common/ui/next-step';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { TextSizing } from '../../common/state/text-sizing';
import { EmptyState } from '../../common/ui/empty-state';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { LoadFailure } from '../../common/ui/load-failure';
import { Page } from '../../common/ui/page';
import { StandingBar } from '../../common/ui/standing-bar';
import { TestTabs } from '../../common/ui/test-tabs';
import { VerdictCard } from '../../common/ui/verdict-card';
import { testTitle } from '../../common/ui/words';
import { ACCURACY_DAYS, accuracyByDay } from '../../models/figures/accuracy';
import { UNTAUGHT_SHARE } from '../../models/estimate/pass-estimate';
import { isRunning } from '../../models/exam/exam';
import { forecast, FORECAST_DAYS } from '../../models/figures/forecast';
import { percent } from '../../models/figures/readiness';
import type { TestId } from '../../models/theory-test';
import { ChartView } from './chart';
import { accuracyChart, forecastChart, topicChart } from './chart-specs';
import { ExamHistory } from './exam-history';

@Component({
  selector: 'app-stats-page',
  imports: [
    ChartView,
    EmptyState,
    ExamHistory,
    Icon,
    LoadFailure,
    Page,
    RouterLink,
    StandingBar,
    TestTabs,
    VerdictCard,
  ],
  templateUrl: './stats-page.html',
  styleUrl: './stats-page.css',
})
export default class StatsPage {
  private readonly profile = inject(Store).profile;
  private readonly outlook = inject(PassOutlook);
  private readonly planOutlook = inject(PlanOutlook);
  private readonly navigation = inject(Navigation);
  private readonly nextStep = inject(NextStep);
  protected readonly content = inject(QuestionBank);
  protected readonly figures = inject(Figures);
  protected readonly textSize = inject(TextSizing).size;

  protected readonly testTitle = testTitle;
  protected readonly untaught = percent(UNTAUGHT_SHARE, 1);
  protected readonly spans = { accuracy: ACCURACY_DAYS, forecast: FORECAST_DAYS };
  protected readonly icons = { empty: mdiChartBar, more: mdiChevronRight };
  /** The topics, and then each chart, follow what is in view. */
  protected readonly partsShown = gradually(0, () => 4);

  protected readonly test = linkedSignal<TestId>(() => this.figures.studied()[0]?.test.id ?? 'specific');
  protected readonly hasData = computed(() => {
    const { totals, examAttempts } = this.profile();
    return totals.answerCount + this.figures.deck().size > 0 || !examAttempts.every(isRunning);
  });
  protected readonly estimate = computed(() => this.outlook.estimates[this.test()]());
  protected readonly standing = computed(() => this.figures.standingIn(this.test()));
  protected readonly topics = computed(() => this.figures.topicsOf(this.test()));
  protected readonly exams = computed(() =>
    this.profile()
      .examAttempts.filter((attempt) => attempt.test === this.test() && !isRunning(attempt))
      .reverse(),
  );
  protected readonly bestStreak = computed(() => Math.max(this.profile().settings.bestStreak, this.figures.streak()));

  protected readonly topicChart = computed(() => topicChart(this.topics()));
  protected readonly accuracyChart = computed(() =>
    accuracyChart(accuracyByDay(this.figures.days(), this.figures.today())),
  );
  protected readonly forecastChart = computed(() =>
    forecastChart(forecast(this.figures.deck(), this.figures.today(), this.planOutlook.reviews())),
  );

  protected start(): void {
    this.navigation.open((this.nextStep.link() ?? ENDLESS).url);
  }
}
