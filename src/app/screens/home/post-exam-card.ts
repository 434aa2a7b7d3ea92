import { Component, inject, input } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { ExamDateField } from '../../common/ui/exam-date-field';
import { testName, testTitle } from '../../common/ui/words';
import type { Day } from '../../models/time/day';
import type { Outcome } from '../../models/settings';
import { type Sitting, withExamDate, withOutcome } from '../../models/sitting';

/** Asks how a real exam went, and answers. What was said can be taken back. */
@Component({
  selector: 'app-post-exam-card',
  imports: [ExamDateField],
  template: `
    @let id = sitting().test.id;
    <!-- It takes the focus from its buttons, which go when pressed. -->
    <div #card tabindex="-1" aria-live="polite" data-testid="post-exam" [class]="leads() ? 'board' : 'panel'">
      @switch (sitting().outcome) {
        @case ('passed') {
          @if (figures.hasPassedAll()) {
            <h2 [class.headline]="leads()">{{ leads() ? '¡Enhorabuena!' : words.testTitle(id) + ': aprobado' }}</h2>
            @if (leads()) {
              <p>
                {{
                  figures.sitsBoth()
                    ? words.testTitle(id) + ' aprobado, y con él todo el teórico.'
                    : 'Teórico superado.'
                }}
                Ya no recibirás recordatorios. Ahora, a por el práctico.
              </p>
            }
          } @else {
            <h2>{{ words.testTitle(id) }}: aprobado</h2>
            <p>¡Uno menos! Ya solo estudias para el otro.</p>
          }
        }
        @case ('failed') {
          <h2 [class.headline]="leads()">A la próxima</h2>
          <p>
            Todo lo que has estudiado sigue aquí. Pon la nueva fecha{{
              figures.sitsBoth() ? ' del ' + words.testName(id) : ''
            }}
            y el plan se rehará con ello.
          </p>
        }
        @default {
          <h2 [class.headline]="leads()">
            {{ leads() ? '¿Qué tal el' : '¿Ya has hecho el' }} {{ figures.sitsBoth() ? words.testName(id) : 'examen' }}?
          </h2>
          <div class="pair">
            <button class="button" (click)="report('failed'); card.focus()">He suspendido</button>
            <button class="button" [class.main]="leads()" (click)="report('passed'); card.focus()">He aprobado</button>
          </div>
        }
      }
      @if (sitting().outcome) {
        <button class="link small undo" (click)="report(null); card.focus()">Cambiar mi respuesta</button>
      }
    </div>
    @if (sitting().outcome === 'failed') {
      <app-exam-date-field
        label="Nueva fecha"
        [date]="null"
        [today]="figures.calendarDay()"
        (dateChange)="setDate($event)"
      />
      <button class="link" (click)="setDate(null)">Aún no tengo fecha</button>
    }
  `,
  host: { class: 'stack' },
  styles: `
    .headline {
      font-size: min(2.2rem, 12vw, 56px);
    }
    .undo {
      margin-block: -10px;
    }
  `,
})
export class PostExamCard {
  private readonly store = inject(Store);
  protected readonly figures = inject(Figures);

  readonly sitting = input.required<Sitting>();
  /** Whether it is what matters most on Home. */
  readonly leads = input.required<boolean>();

  protected readonly words = { testName, testTitle };

  protected report(outcome: Outcome): void {
    this.store.changeSettings(withOutcome(this.sitting().test.id, outcome));
  }

  protected setDate(date: Day | null): void {
    this.store.changeSettings(withExamDate(this.store.settings(), this.sitting().test.id, date));
  }
}
