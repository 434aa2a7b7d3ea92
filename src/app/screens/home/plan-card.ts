import { Component, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Meter } from '../../common/ui/meter';
import { counted } from '../../common/ui/words';
import type { TodaysPlan } from '../../models/plan/study-plan';

@Component({
  selector: 'app-plan-card',
  imports: [Meter, RouterLink],
  template: `
    @let today = plan();
    @let left = today.total - today.done;
    <div class="spread">
      <h2>{{ left ? 'Plan de hoy' : 'Hecho por hoy' }}</h2>
      <span class="muted small" data-testid="plan-progress">{{ today.done }} de {{ today.total }}</span>
    </div>
    <app-meter [value]="today.done" [of]="today.total" />
    @if (left) {
      <p>
        <b>{{ counted(left, 'pregunta') }}</b>{{ today.mockExam === 'pending' ? ', simulacro incluido' : '' }} ·
        {{ today.minutesLeft > 1 ? 'unos ' + today.minutesLeft + ' minutos' : 'un minuto' }}
      </p>
      @if (today.queue.length) {
        <a class="button main" routerLink="/practice/plan" data-testid="start-plan">
          {{ today.done ? 'Seguir con el plan' : 'Empezar el plan' }}
        </a>
      } @else {
        <button class="button main" data-testid="start-plan" (click)="sitExam.emit()">Hacer el simulacro</button>
      }
    } @else {
      <p>Has cumplido el plan. Descansar también ayuda a recordar.</p>
    }
  `,
  host: { class: 'stack' },
})
export class PlanCard {
  readonly plan = input.required<TodaysPlan>();
  readonly sitExam = output();

  protected readonly counted = counted;
}
