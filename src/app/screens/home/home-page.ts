import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChevronRight, mdiCog, mdiInfinity, mdiLightningBolt, mdiReplay, mdiTimerOutline } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { clockTime, counted, noun } from '../../common/ui/words';
import { EXAM } from '../../models/exam';
import { HomeEstimate } from './home-estimate';
import { OfflineStatus } from './offline-status';
import { PlanCard } from './plan-card';
import { PostExamCard } from './post-exam-card';

const COUNTDOWN = { none: 'Sin fecha', today: 'Hoy', tomorrow: 'Mañana', past: '' } as const;

@Component({
  selector: 'app-home-page',
  imports: [HomeEstimate, Icon, OfflineStatus, Page, PlanCard, PostExamCard, RouterLink],
  templateUrl: './home-page.html',
  styleUrl: './home-page.css',
})
export class HomePage {
  private readonly navigation = inject(Navigation);
  protected readonly exams = inject(ExamRunner);
  protected readonly figures = inject(Figures);
  protected readonly settings = inject(Store).settings;

  protected readonly exam = EXAM;
  protected readonly words = { clockTime, counted, noun };
  protected readonly icons = {
    settings: mdiCog,
    smart: mdiLightningBolt,
    exam: mdiTimerOutline,
    mistakes: mdiReplay,
    endless: mdiInfinity,
    more: mdiChevronRight,
  };
  /** The estimate comes last on the page, and must not delay the rest. */
  protected readonly estimatesShown = gradually(0, () => 1);
  protected readonly forToday = computed(() => this.figures.due() + this.figures.allowance());
  protected readonly smartLeads = computed(
    () => !this.figures.plan() && !this.exams.attempt() && !this.figures.isExamOver(),
  );
  protected readonly countdown = computed(() => {
    const countdown = this.figures.countdown();
    return countdown.kind === 'days' ? `Faltan ${countdown.days} días` : COUNTDOWN[countdown.kind];
  });

  protected sitExam(): void {
    this.exams.start();
    this.navigation.open('/exam');
  }
}
