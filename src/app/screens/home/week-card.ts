import { Component, computed, inject, input } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { counted } from '../../common/ui/words';
import { mistakesFixedOn, weekOf } from '../../models/figures/small-wins';
import { Streak } from './streak';

/** The small wins: this week's days, and the mistakes put right today. */
@Component({
  selector: 'app-week-card',
  imports: [Streak],
  template: `
    <div class="spread">
      @if (showsStreak()) {
        <app-streak />
      } @else {
        <span class="small">Esta semana</span>
      }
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

  /** For a Home with no board to show it. */
  readonly showsStreak = input.required<boolean>();

  protected readonly letters = 'LMXJVSD';
  protected readonly words = { counted };
  protected readonly week = computed(() => weekOf(this.figures.days(), this.figures.today()));
  protected readonly studied = computed(() => this.week().filter(({ studied }) => studied).length);
  protected readonly fixed = computed(() => mistakesFixedOn(this.figures.today(), this.figures.deck()));
}
