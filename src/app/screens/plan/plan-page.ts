import { Component, computed, inject, signal } from '@angular/core';
import { mdiCalendar } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { EmptyState } from '../../common/ui/empty-state';
import { ExamDateField } from '../../common/ui/exam-date-field';
import { NumberField } from '../../common/ui/number-field';
import { Page } from '../../common/ui/page';
import { counted, weekdayDate } from '../../common/ui/words';
import { type PlanDay, planOutline } from '../../models/plan/plan-outline';
import { MINUTES_PER_DAY } from '../../models/settings';

const DAYS_AT_A_TIME = 30;

const PHASES: Readonly<Record<PlanDay['phase'], string>> = {
  cover: 'Ver todo el temario',
  review: 'Repasar y afinar',
  eve: 'La víspera',
  exam: 'El día del examen',
};

const FIT = { enough: 'Llegas a tiempo', tight: 'Vas con lo justo', short: 'Falta tiempo' } as const;

function describe({ fresh, reviews, mockExam }: PlanDay): string {
  const parts = [fresh && counted(fresh, 'nueva'), reviews && counted(reviews, 'repaso'), mockExam && 'simulacro'];
  return parts.filter(Boolean).join(' · ') || 'Descanso';
}

@Component({
  selector: 'app-plan-page',
  imports: [EmptyState, ExamDateField, NumberField, Page],
  templateUrl: './plan-page.html',
})
export default class PlanPage {
  protected readonly store = inject(Store);
  protected readonly figures = inject(Figures);

  protected readonly calendarIcon = mdiCalendar;
  protected readonly limits = MINUTES_PER_DAY;
  protected readonly words = { counted, describe, fit: FIT };
  protected readonly outline = computed(() => planOutline(this.figures.planInput()));
  protected readonly daysShown = signal(DAYS_AT_A_TIME);

  /** Every phase is listed however far away the exam is; a long one is cut short until the learner asks for more. */
  protected readonly phases = computed(() =>
    Object.entries(PHASES)
      .map(([phase, title]) => ({ title, days: this.outline()?.days.filter((day) => day.phase === phase) ?? [] }))
      .filter(({ days }) => days.length > 0),
  );

  protected dayName({ day }: PlanDay): string {
    return day === this.figures.calendarDay() ? 'Hoy' : weekdayDate(day);
  }

  protected showMore(): void {
    this.daysShown.update((count) => count + DAYS_AT_A_TIME);
  }
}
