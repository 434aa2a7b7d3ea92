import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChevronRight, mdiCog, mdiInfinity, mdiLightningBolt, mdiReplay, mdiTimerOutline } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { counted, testName } from '../../common/ui/words';
import { reportsOf } from '../../models/sitting';
import { HomeOutlook } from './home-outlook';
import { OfflineStatus } from './offline-status';
import { PostExamCard } from './post-exam-card';
import { TodayBoard } from './today-board';
import { WeekCard } from './week-card';

@Component({
  selector: 'app-home-page',
  imports: [HomeOutlook, Icon, OfflineStatus, Page, PostExamCard, RouterLink, TodayBoard, WeekCard],
  templateUrl: './home-page.html',
  styles: `
    .settings {
      margin-right: -10px;
    }
    .verdicts {
      height: calc(var(--tests) * 8.25rem);
      background: var(--panel);
    }
    .memory {
      padding-block: 10px;
      gap: 2px;
    }
    .row:disabled {
      color: var(--muted);
    }
  `,
})
export class HomePage {
  protected readonly navigation = inject(Navigation);
  protected readonly exams = inject(ExamRunner);
  protected readonly figures = inject(Figures);

  protected readonly words = { counted, testName };
  protected readonly icons = {
    settings: mdiCog,
    smart: mdiLightningBolt,
    exam: mdiTimerOutline,
    mistakes: mdiReplay,
    endless: mdiInfinity,
    more: mdiChevronRight,
  };
  protected readonly isSettled = gradually(0, () => 1);
  protected readonly reports = computed(() => reportsOf(this.figures.sittings(), this.figures.now()));
  /** Then the board has its button. */
  protected readonly smartLeads = computed(() => this.figures.dayAhead().step?.kind === 'smart');
}
