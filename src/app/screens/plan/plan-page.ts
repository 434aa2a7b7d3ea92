import { Component, computed, inject, signal } from '@angular/core';
import { mdiCalendar } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { Store } from '../../common/state/store';
import { EmptyState } from '../../common/ui/empty-state';
import { ExamDates } from '../../common/ui/exam-dates';
import { NumberField } from '../../common/ui/number-field';
import { Page } from '../../common/ui/page';
import { PlanFit } from '../../common/ui/plan-fit';
import { counted, testName, weekdayDate } from '../../common/ui/words';
import type { PlanDay } from '../../models/plan/plan-outline';
import { MINUTES_PER_DAY } from '../../models/settings';
import type { TestId } from '../../models/theory-test';

const DAYS_SHOWN = { atFirst: 7, more: 30 } as const;

const PHASES: Readonly<Record<PlanDay['phase'], string>> = {
  cover: 'Ver todo el temario',
  review: 'Repasar y afinar',
  eve: 'La víspera',
  exam: 'El día del examen',
};

@Component({
  selector: 'app-plan-page',
  imports: [EmptyState, ExamDates, NumberField, Page, PlanFit],
  templateUrl: './plan-page.html',
})
export default class PlanPage {
  protected readonly store = inject(Store);
  protected readonly figures = inject(Figures);
  protected readonly outline = inject(PassOutlook).outline;

  protected readonly calendarIcon = mdiCalendar;
  protected readonly limits = MINUTES_PER_DAY;
  protected readonly daysShown = signal<number>(DAYS_SHOWN.atFirst);

  /** Every phase is listed however far away the exam is; a long one is cut short until the learner asks for more. */
  protected readonly phases = computed(() => {
    const phases: { title: string; days: PlanDay[] }[] = [];
    for (const day of this.outline()?.days ?? []) {
      const title = PHASES[day.phase] + this.ofTests(day.exams, ':');
      if (phases.at(-1)?.title !== title) phases.push({ title, days: [] });
      phases.at(-1)?.days.push(day);
    }
    return phases;
  });

  /** By the study day, as on Home: at 01:00, yesterday's work is still "Hoy". */
  protected dayName({ day }: PlanDay): string {
    return day === this.figures.today() ? 'Hoy' : weekdayDate(day);
  }

  protected describe({ fresh, reviews, mockExams }: PlanDay): string {
    const mock = mockExams.length ? `, con simulacro${this.ofTests(mockExams, ' del')}` : '';
    const parts = [reviews && counted(reviews, 'repaso') + mock, fresh && counted(fresh, 'nueva')];
    return parts.filter(Boolean).join(' · ') || 'Hecho';
  }

  protected showMore(): void {
    this.daysShown.update((count) => count + DAYS_SHOWN.more);
  }

  private ofTests(tests: readonly TestId[], lead: string): string {
    return tests.length && this.figures.sitsBoth() ? `${lead} ${tests.map(testName).join(' y ')}` : '';
  }
}
