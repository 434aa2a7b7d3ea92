import { NgTemplateOutlet } from '@angular/common';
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
import { TestTabs } from '../../common/ui/test-tabs';
import { counted } from '../../common/ui/words';
import { ACCURACY_DAYS, accuracyByDay } from '../../models/figures/accuracy';
import { isRunning, wasSat } from '../../models/exam/exam';
import { forecast, FORECAST_DAYS } from '../../models/figures/forecast';
import { testOnShow } from '../../models/figures/test-on-show';
import { TESTS } from '../../models/theory-test';
import { ChartView } from './chart';
import { accuracyChart, forecastChart, mockChart, topicChart, topicChartHeight } from './chart-specs';
import { ExamHistory } from './exam-history';
import { OutlookBoard } from './outlook-board';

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
    NgTemplateOutlet,
    TestTabs,
    OutlookBoard,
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

  protected readonly counted = counted;
  protected readonly topicChartHeight = topicChartHeight;
  protected readonly spans = { accuracy: ACCURACY_DAYS, forecast: FORECAST_DAYS };
  protected readonly icons = { empty: mdiChartBar, more: mdiChevronRight };
  /** The charts follow the board, one at a time. */
  protected readonly partsShown = gradually(0, () => 4);

  /** The learner's own choice holds until this changes. */
  private readonly firstTest = computed(() => testOnShow(this.figures.studied(), this.profile(), this.figures.now()));
  protected readonly test = linkedSignal(this.firstTest);
  /** The sign drill leaves no card. */
  protected readonly hasData = computed(() => {
    const { cardStates, examAttempts } = this.profile();
    return Object.keys(cardStates).length > 0 || !examAttempts.every(isRunning);
  });
  private readonly sitting = computed(() => this.figures.sittingsToCome().find(({ test }) => test.id === this.test()));
  protected readonly isToCome = computed(() => !!this.sitting());
  protected readonly isPlanned = computed(() => !!this.sitting()?.date);
  protected readonly estimate = computed(() => this.outlook.estimates[this.test()]());
  protected readonly standing = computed(() => this.figures.standingIn(this.test()));
  protected readonly topics = computed(() => this.figures.topicsOf(this.test()));
  protected readonly exams = computed(() =>
    this.profile()
      .examAttempts.filter((attempt) => attempt.test === this.test() && !isRunning(attempt))
      .reverse(),
  );
  protected readonly bestStreak = computed(() => Math.max(this.profile().settings.bestStreak, this.figures.streak()));

  protected readonly mockChart = computed(() => {
    const sat = this.exams().filter(wasSat).reverse();
    return sat.length ? mockChart(TESTS[this.test()], sat) : null;
  });
  protected readonly topicChart = computed(() => topicChart(this.topics(), this.textSize()));
  protected readonly accuracyChart = computed(() =>
    accuracyChart(
      accuracyByDay(this.content.syllabus(this.test()), this.profile().totals.histories, this.figures.today()),
    ),
  );
  protected readonly forecastChart = computed(() =>
    forecastChart(
      forecast(this.figures.deckOf(this.test()), this.figures.today(), this.planOutlook.reviewsOf(this.test())),
    ),
  );

  protected latest(count: number): string {
    return count === 1 ? 'la última pregunta' : `las últimas ${count} preguntas`;
  }

  protected start(): void {
    this.navigation.open((this.nextStep.link() ?? ENDLESS).url);
  }
}
