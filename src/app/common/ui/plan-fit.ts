import { Component, computed, input, output } from '@angular/core';
import type { TimeFit } from '../../models/plan/time-fit';
import type { TestId } from '../../models/theory-test';
import { counted, listed, testName } from './words';

/** What the learner's minutes a day will achieve and, if more would help, the offer of them. */
@Component({
  selector: 'app-plan-fit',
  template: `
    <h2 data-testid="fit" [class.headline]="isHeadline()">{{ heading() }}</h2>
    <p>{{ text() }}</p>
    <div class="pair">
      <ng-content />
      @if (fit().offer; as minutes) {
        <button class="button" data-testid="take-minutes" (click)="minutesChange.emit(minutes)">
          Subir a {{ minutes }} min
        </button>
      }
    </div>
  `,
  styles: `
    .pair {
      margin-top: 4px;
    }
    .pair:empty {
      display: none;
    }
  `,
  host: { 'aria-live': 'polite' },
})
export class PlanFit {
  readonly fit = input.required<TimeFit>();
  readonly sitsBoth = input.required<boolean>();
  readonly isHeadline = input(false);
  readonly minutesChange = output<number>();

  /** With nothing better to offer, it says what the plan does and not what it lacks. */
  protected readonly heading = computed(() => {
    const { short, offer, dated, undated, isExamDay } = this.fit();
    if (isExamDay) return 'Hoy es el examen';
    if (!short.length) return `Llegas a tiempo${undated.length && dated[0] ? ` al ${testName(dated[0])}` : ''}`;
    if (!short.some(({ unseen }) => unseen)) return 'Vas con lo justo';
    return offer ? 'No da tiempo a todo' : 'A por lo que más cae';
  });

  protected readonly text = computed(() => {
    const { minutesPerDay, short, offer, undated, isExamDay } = this.fit();
    if (isExamDay) return 'Hoy no toca nada nuevo: como mucho, un calentamiento con lo que ya has visto.';
    const ofTest = (test: TestId): string => (this.sitsBoth() ? ` del ${testName(test)}` : '');
    const unseen = short.filter((one) => one.unseen).map((one) => counted(one.unseen, 'pregunta') + ofTest(one.test));
    const tight = short.length === 1 && short[0] ? ofTest(short[0].test) : '';
    const outcome = unseen.length
      ? `quedarían sin ver ${listed(unseen)}. El plan pone por delante las que más caen.`
      : short.length
        ? `terminas el curso${tight}, pero con pocos repasos.`
        : 'te da para prepararte bien.';
    const plain =
      !offer && unseen.length
        ? 'no da para el curso entero, así que el plan pone por delante lo más preguntado.'
        : outcome;
    const later = undated.map(
      (test) => ` El ${testName(test)} no tiene fecha: entra en el plan después, o cuando se la pongas.`,
    );
    return `Con ${minutesPerDay} minutos al día ${plain}${later.join('')}`;
  });
}
