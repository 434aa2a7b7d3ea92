import { Component, input } from '@angular/core';
import type { PassEstimate, Verdict } from '../../models/estimate/pass-estimate';
import { counted } from './words';

const VERDICTS: Readonly<Record<Verdict, string>> = { 'not-yet': 'Aún no', nearly: 'Casi', ready: 'Listo' };

/** "Am I ready?" for one test: the score to expect in the real exam and the verdict. */
@Component({
  selector: 'app-verdict-card',
  template: `
    @let result = estimate();
    <div class="spread">
      <h2>{{ heading() }}</h2>
      @if (result.kind === 'known') {
        <span class="display verdict" [class]="result.verdict">{{ verdicts[result.verdict] }}</span>
      }
    </div>
    @if (result.kind === 'known') {
      <p>
        <b>Hoy sacarías {{ result.score }} de {{ result.test.questions }}.</b> Necesitas&nbsp;{{
          result.test.passMark
        }}.
        @if (result.verdict === 'nearly' && result.score >= result.test.passMark) {
          Aún vas sin margen.
        }
      </p>
    } @else {
      <p>
        Responde {{ counted(result.answersUntilEstimate, 'pregunta') }} más, sin repetir, y te diremos qué nota
        sacarías.
      </p>
      <p class="muted small needs">Necesitas {{ result.test.passMark }} de {{ result.test.questions }}.</p>
    }
    <ng-content />
  `,
  styles: `
    :host {
      gap: 2px;
      padding-block: 12px 2px;
    }
    .spread {
      min-height: 30px;
    }
    .verdict {
      padding: 3px 12px;
      background: var(--wrong-ground);
      color: var(--wrong);
      font-size: min(1.4rem, 34px);
      clip-path: polygon(6px 0, 100% 0, calc(100% - 6px) 100%, 0 100%);
    }
    .nearly {
      background: var(--doubt-ground);
      color: var(--doubt);
    }
    .ready {
      background: var(--right-ground);
      color: var(--right);
    }
    .needs {
      margin-bottom: 12px;
    }
  `,
  host: { class: 'panel' },
})
export class VerdictCard {
  readonly heading = input.required<string>();
  readonly estimate = input.required<PassEstimate>();

  protected readonly counted = counted;
  protected readonly verdicts = VERDICTS;
}
