import { Component, computed, inject, input } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { standingTitle } from '../../common/ui/standing-words';
import { VerdictCard } from '../../common/ui/verdict-card';
import { counted } from '../../common/ui/words';
import { type PassEstimate, UNTAUGHT_SHARE } from '../../models/estimate/pass-estimate';
import { needsVerdict } from '../../models/exam-standing';
import { percent } from '../../models/figures/readiness';

/** One test's verdict and chance, or why it needs none. */
@Component({
  selector: 'app-outlook-board',
  imports: [VerdictCard],
  template: `
    @let outlook = estimate();
    @if (needsVerdict(standing())) {
      <app-verdict-card heading="¿Aprobarías hoy?" [estimate]="outlook" />
      @if (outlook.kind === 'known') {
        <p class="chance">
          <span class="display headline" data-testid="estimate">{{ outlook.chance || '<1' }}%</span>
          <span>de probabilidad de aprobar el examen real</span>
        </p>
        <p class="muted small">
          Es una estimación. Supone que el {{ untaught }}% de sus preguntas te serán nuevas, y que de esas acertarás el
          {{ outlook.firstSightAccuracy }}%.
        </p>
      } @else {
        <p class="muted small">
          Con {{ counted(outlook.answersUntilEstimate, 'pregunta') }} más podremos estimar tu nota en el examen real.
        </p>
      }
    } @else {
      <h2 data-testid="exam-standing">{{ standingTitle(outlook.test.id, standing(), figures.sitsBoth()) }}</h2>
      <p class="muted small">Aquí queda lo que has practicado.</p>
    }
  `,
  host: { class: 'board' },
  styles: `
    :host {
      gap: 8px;
    }
    .chance {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 0 12px;
      line-height: 1.2;
    }
    .chance > :last-child {
      flex: 1 1 9rem;
    }
  `,
})
export class OutlookBoard {
  protected readonly figures = inject(Figures);

  readonly estimate = input.required<PassEstimate>();

  protected readonly standing = computed(() => this.figures.examStanding(this.estimate().test.id));
  protected readonly untaught = percent(UNTAUGHT_SHARE, 1);
  protected readonly needsVerdict = needsVerdict;
  protected readonly standingTitle = standingTitle;
  protected readonly counted = counted;
}
