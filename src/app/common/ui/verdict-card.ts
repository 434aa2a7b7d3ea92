import { Component, input } from '@angular/core';
import type { Disagreement } from '../../models/estimate/disagreement';
import type { Verdict } from '../../models/estimate/pass-chance';
import type { PassEstimate } from '../../models/estimate/pass-estimate';

const VERDICTS: Readonly<Record<Verdict, string>> = { 'not-yet': 'Aún no', nearly: 'Casi', ready: 'Listo' };

/** Each fits one line of a phone. */
const REASONS: Readonly<Record<Disagreement, string>> = {
  'real-paper-has-new-questions': 'El examen real trae preguntas nuevas.',
  'time-has-passed': 'Desde tu último simulacro, algo se olvida.',
  'other-answers-are-worse': 'Sueles acertar menos que en tus simulacros.',
  'passes-are-narrow': 'Apruebas simulacros, pero por poco.',
  'studied-since': 'Has avanzado desde tu último simulacro.',
  'other-answers-are-better': 'Tu último simulacro fue peor de lo normal.',
};

/** "Am I ready?" for one test: the verdict, and the score to expect in the real exam. Until then, the last mock's. */
@Component({
  selector: 'app-verdict-card',
  template: `
    @let result = estimate();
    @let test = result.test;
    <div class="spread">
      <h2>{{ heading() }}</h2>
      @if (result.kind === 'known') {
        <span class="display verdict" [class]="result.verdict">{{ verdicts[result.verdict] }}</span>
      }
    </div>
    @if (result.kind === 'known') {
      <p>
        <b>Hoy sacarías {{ result.score }} de {{ test.questions }}.</b> Necesitas&nbsp;{{ test.passMark }}.
      </p>
      @if (result.disagreement; as reason) {
        <p class="muted reason" data-testid="verdict-reason">{{ reasons[reason] }}</p>
      } @else if (result.verdict === 'nearly' && result.score >= test.passMark) {
        <p class="muted reason">El margen aún es pequeño.</p>
      }
    } @else if (result.lastMockScore !== null) {
      <p>
        <b>Último simulacro: {{ result.lastMockScore }} de {{ test.questions }}.</b> Necesitas&nbsp;{{ test.passMark }}.
      </p>
    } @else {
      <p><b>Aún no tienes nota.</b> Necesitas&nbsp;{{ test.passMark }} de&nbsp;{{ test.questions }}.</p>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .spread {
      min-height: 30px;
    }
    .verdict {
      padding: 3px 12px;
      background: var(--pressed);
      color: var(--ink);
      font-size: min(1.4rem, 34px);
      clip-path: polygon(6px 0, 100% 0, calc(100% - 6px) 100%, 0 100%);
    }
    .nearly {
      background: var(--doubt-ground);
      color: var(--doubt);
    }
    .ready {
      background: var(--lime);
      color: var(--on-lime);
    }
    .reason {
      font-size: 0.8125rem;
    }
  `,
})
export class VerdictCard {
  readonly heading = input.required<string>();
  readonly estimate = input.required<PassEstimate>();

  protected readonly verdicts = VERDICTS;
  protected readonly reasons = REASONS;
}
