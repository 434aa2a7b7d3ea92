import { Component, computed, inject } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { counted, noun } from '../../common/ui/words';
import { mistakesFixedOn, weekOf } from '../../models/figures/small-wins';

/** The small wins: the streak, this week's days, and the mistakes put right today. */
@Component({
  selector: 'app-week-card',
  template: `
    <div class="spread">
      <p class="streak">
        <span class="display" data-testid="streak">{{ figures.streak() }}</span>
        <span class="small">{{ words.noun(figures.streak(), 'día', 'días') }} de racha</span>
      </p>
      <div class="week" role="img" [attr.aria-label]="'Esta semana has estudiado ' + words.counted(studied(), 'día')">
        @for (day of week(); track $index) {
          <span [class.studied]="day.studied" [class.today]="day.day === figures.today()">{{ letters[$index] }}</span>
        }
      </div>
    </div>
    @if (fixed()) {
      <p class="small right">Hoy has corregido {{ words.counted(fixed(), 'error', 'errores') }}.</p>
    }
  `,
  host: { class: 'panel' },
  styles: `
    :host {
      gap: 4px;
      padding-block: 10px;
    }
    .streak {
      display: flex;
      align-items: baseline;
      gap: 6px;
    }
    .display {
      font-size: 1.6rem;
    }
    .week {
      display: flex;
      gap: 3px;
    }
    .week span {
      width: 21px;
      background: var(--pressed);
      color: var(--muted);
      font-size: 12px;
      font-weight: 600;
      line-height: 28px;
      text-align: center;
      transform: skewX(-10deg);
    }
    .week .studied {
      background: var(--lime);
      color: var(--on-lime);
    }
    .today {
      box-shadow: inset 0 -3px var(--ink);
    }
  `,
})
export class WeekCard {
  protected readonly figures = inject(Figures);

  protected readonly letters = 'LMXJVSD';
  protected readonly words = { counted, noun };
  protected readonly week = computed(() => weekOf(this.figures.days(), this.figures.today()));
  protected readonly studied = computed(() => this.week().filter(({ studied }) => studied).length);
  protected readonly fixed = computed(() => mistakesFixedOn(this.figures.today(), this.figures.deck()));
}
