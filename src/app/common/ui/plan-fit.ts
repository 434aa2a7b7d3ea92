import { Component, computed, input, output } from '@angular/core';
import type { PlanOutline } from '../../models/plan/plan-outline';
import { counted } from './words';

const HEADINGS = { enough: 'Llegas a tiempo', tight: 'Vas con lo justo', short: 'Falta tiempo' } as const;

function achievement({ fit, unseenAtExam }: PlanOutline): string {
  if (fit === 'enough') return 'te da tiempo a prepararte bien';
  if (fit === 'tight') return 'ves todo el temario, pero con pocos repasos';
  return unseenAtExam ? `dejarías ${counted(unseenAtExam, 'pregunta')} sin ver` : 'apenas podrás repasar';
}

/** What the learner's minutes a day will achieve and, if that is too little, the minutes that would do. */
@Component({
  selector: 'app-plan-fit',
  template: `
    <h2 data-testid="fit" [class.headline]="isHeadline()">{{ heading() }}</h2>
    <p>
      Con {{ minutesPerDay() }} minutos al día {{ achievement() }}.
      @if (outline().unseenAtExam) {
        El plan empieza por las que más caen.
      }
      @if (outline().fit !== 'enough' && !offer() && outline().days.length > 1) {
        Si puedes, estudia más rato o retrasa el examen.
      }
    </p>
    @if (offer(); as minutes) {
      <button class="button" data-testid="take-minutes" (click)="minutesChange.emit(minutes)">
        Subir a {{ minutes }} minutos al día
      </button>
    }
  `,
  host: { 'aria-live': 'polite' },
})
export class PlanFit {
  readonly outline = input.required<PlanOutline>();
  readonly minutesPerDay = input.required<number>();
  readonly isHeadline = input(false);
  readonly minutesChange = output<number>();

  protected readonly heading = computed(() => HEADINGS[this.outline().fit]);
  protected readonly achievement = computed(() => achievement(this.outline()));
  protected readonly offer = computed(() => (this.outline().fit === 'enough' ? null : this.outline().minutesNeeded));
}
