import { Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCog, mdiInfinity, mdiLightningBolt, mdiReplay } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { Icon } from '../../common/ui/icon';
import { LoadFailure } from '../../common/ui/load-failure';
import { onLeavingScreen } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { StepRow } from '../../common/ui/step-row';
import { UnknownProgress } from '../../common/ui/unknown-progress';
import { counted, testName } from '../../common/ui/words';
import { reportsOf } from '../../models/exam-standing';
import { stepsInRows } from '../../models/plan/step';
import type { TestId } from '../../models/theory-test';
import { HomeNotice } from './home-notice';
import { OfflineStatus } from './offline-status';
import { OtherReports } from './other-reports';
import { PostExamCard } from './post-exam-card';
import { TestPanel } from './test-panel';
import { TodayBoard } from './today-board';
import { WeekCard } from './week-card';

@Component({
  selector: 'app-home-page',
  imports: [
    HomeNotice,
    Icon,
    LoadFailure,
    OfflineStatus,
    OtherReports,
    Page,
    PostExamCard,
    RouterLink,
    StepRow,
    TestPanel,
    TodayBoard,
    UnknownProgress,
    WeekCard,
  ],
  templateUrl: './home-page.html',
  styleUrl: './home-page.css',
})
export class HomePage {
  protected readonly figures = inject(Figures);
  protected readonly isKnown = inject(Store).isKnown;

  protected readonly counted = counted;
  protected readonly testName = testName;
  protected readonly icons = { settings: mdiCog, smart: mdiLightningBolt, mistakes: mdiReplay, endless: mdiInfinity };
  protected readonly justReported = signal<TestId | null>(null);
  protected readonly reports = computed(() =>
    reportsOf(this.figures.sittings(), this.figures.now(), this.justReported()),
  );
  /** The board of a finished day says what was done. */
  protected readonly rows = computed(() => {
    const plan = this.figures.plan();
    return plan?.next ? stepsInRows(plan.steps) : [];
  });
  /** The tests that are still to be passed, the nearest first. */
  protected readonly pending = computed(() => {
    const toCome = this.figures.sittingsToCome();
    const sat = this.figures.sittings().filter(({ test }) => !toCome.some((other) => other.test === test));
    return [...toCome, ...sat.filter(({ outcome }) => outcome !== 'passed')];
  });

  constructor() {
    onLeavingScreen(() => this.justReported.set(null));
  }
}
