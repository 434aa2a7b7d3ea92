import { Component, inject, signal } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { ExamDateField } from '../../common/ui/exam-date-field';
import { EXAM_PASSED } from '../../models/settings';

@Component({
  selector: 'app-post-exam-card',
  imports: [ExamDateField],
  template: `
    <!-- It takes the focus from its buttons, which go when pressed. -->
    <div #board class="board" tabindex="-1" aria-live="polite" data-testid="post-exam">
      @if (store.settings().examPassed) {
        <h2 class="headline">¡Enhorabuena!</h2>
        <p>Teórico superado. Ya no recibirás recordatorios. Ahora, a por el práctico.</p>
      } @else if (hasFailed()) {
        <h2 class="headline">A la próxima</h2>
        <p>Todo lo que has estudiado sigue aquí. Pon la nueva fecha y el plan se rehará con ello.</p>
      } @else {
        <h2 class="headline">¿Qué tal el examen?</h2>
        <div class="pair">
          <button class="button" (click)="hasFailed.set(true); board.focus()">He suspendido</button>
          <button class="button main" (click)="store.changeSettings(passed); board.focus()">He aprobado</button>
        </div>
      }
    </div>
    @if (hasFailed()) {
      <app-exam-date-field [date]="null" [today]="today()" (dateChange)="store.changeSettings({ examDate: $event })" />
      <button class="link" (click)="store.changeSettings({ examDate: null })">Aún no tengo fecha</button>
    }
  `,
  host: { class: 'stack' },
})
export class PostExamCard {
  protected readonly store = inject(Store);
  protected readonly today = inject(Figures).calendarDay;
  protected readonly passed = EXAM_PASSED;
  protected readonly hasFailed = signal(false);
}
