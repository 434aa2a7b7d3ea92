import { Component, computed, inject, signal } from '@angular/core';
import { mdiCalendar, mdiFlagCheckered } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PlanOutlook } from '../../common/state/plan-outlook';
import { Store } from '../../common/state/store';
import { EmptyState } from '../../common/ui/empty-state';
import { ExamDates } from '../../common/ui/exam-dates';
import { onceSettled } from '../../common/ui/gradually';
import { MinutesField } from '../../common/ui/minutes-field';
import { NewPerDayField } from '../../common/ui/new-per-day-field';
import { Page } from '../../common/ui/page';
import { PlanFit } from '../../common/ui/plan-fit';
import { StepRow } from '../../common/ui/step-row';
import { doneHeading } from '../../common/ui/step-words';
import { finishingWords, weekdayDate } from '../../common/ui/date-words';
import { counted, testName } from '../../common/ui/words';
import type { PlanDay } from '../../models/plan/plan-days';
import type { TestId } from '../../models/theory-test';

const DAYS_SHOWN = { atFirst: 7, more: 30 } as const;

const PHASES: Readonly<Record<PlanDay['phase'], string>> = {
  course: 'El curso',
  review: 'Repasar y afinar',
  eve: 'La víspera',
  exam: 'El día del examen',
};

@Component({
  selector: 'app-plan-page',
  imports: [EmptyState, ExamDates, MinutesField, NewPerDayField, Page, PlanFit, StepRow],
  templateUrl: './plan-page.html',
})
export default class PlanPage {
  protected readonly store = inject(Store);
  protected readonly figures = inject(Figures);
  protected readonly outlook = inject(PlanOutlook);

  protected readonly icons = { calendar: mdiCalendar, passed: mdiFlagCheckered };
  protected readonly doneHeading = doneHeading;
  protected readonly finishingWords = finishingWords;
  protected readonly weekdayDate = weekdayDate;
  protected readonly isSettled = onceSettled();
  protected readonly daysShown = signal<number>(DAYS_SHOWN.atFirst);

  /** Every phase is listed however far away the exam is; a long one is cut short until the learner asks for more. */
  protected readonly phases = computed(() => {
    const phases: { title: string; days: PlanDay[] }[] = [];
    for (const day of this.outlook.days() ?? []) {
      const title = PHASES[day.phase] + this.ofTests(day.exams, ':');
      if (phases.at(-1)?.title !== title) phases.push({ title, days: [] });
      phases.at(-1)?.days.push(day);
    }
    return phases;
  });

  protected describe({ phase, reviews, stages, inRounds, mocks }: PlanDay): string {
    if (phase === 'exam') return reviews ? `Calentamiento de ${counted(reviews, 'pregunta')}` : 'Nada que estudiar';
    const parts = [
      reviews && counted(reviews, 'repaso'),
      mocks.length && `simulacro${this.ofTests(mocks, ' del')}`,
      stages && counted(stages, 'etapa'),
      inRounds && counted(inRounds, 'nueva'),
    ];
    return parts.filter(Boolean).join(' · ') || 'Descanso';
  }

  protected showMore(): void {
    this.daysShown.update((count) => count + DAYS_SHOWN.more);
  }

  private ofTests(tests: readonly TestId[], lead: string): string {
    return tests.length && this.figures.sitsBoth() ? `${lead} ${tests.map(testName).join(' y ')}` : '';
  }
}
