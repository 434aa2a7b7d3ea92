import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Advice } from '../../models/estimate/advice';
import type { PassEstimate, Verdict } from '../../models/estimate/pass-estimate';
import type { TestId } from '../../models/theory-test';
import type { TopicHeading } from '../../models/lesson/topic';
import { counted } from './words';

const VERDICTS: Readonly<Record<Verdict, string>> = { 'not-yet': 'Aún no', nearly: 'Casi', ready: 'Listo' };

function nextStep(advice: Advice, test: TestId, topics: readonly TopicHeading[]): { text: string; link: unknown[] } {
  switch (advice.kind) {
    case 'unseen':
      return { text: 'ver preguntas nuevas', link: ['/practice/unseen', { test }] };
    case 'mistakes':
      return { text: 'repasar las que fallaste', link: ['/practice/shaky', { test }] };
    case 'review':
      return { text: 'repasar lo que ya viste', link: ['/practice/shaky', { test }] };
    case 'lessons':
      return { text: 'leer la teoría, para las preguntas que no conoces', link: ['/tabs/theory'] };
    case 'mock':
      return { text: 'ensayar con un simulacro', link: ['/start-exam', test] };
    case 'topic': {
      const title = topics.find(({ id }) => id === advice.topicId)?.title;
      return { text: `practicar «${title}»`, link: ['/practice/topic', { topic: advice.topicId }] };
    }
  }
}

/** "Am I ready?" for one test: the score to expect in the real exam, the verdict, and what would help most. */
@Component({
  selector: 'app-verdict-card',
  imports: [RouterLink],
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
      <p class="muted small">{{ change() }}</p>
      @if (step(); as step) {
        <a class="link small" [routerLink]="step.link">Lo que más te ayuda: {{ step.text }}</a>
      }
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
  readonly topics = input.required<readonly TopicHeading[]>();

  protected readonly counted = counted;
  protected readonly verdicts = VERDICTS;
  protected readonly step = computed(() => {
    const estimate = this.estimate();
    return estimate.kind === 'known' ? nextStep(estimate.advice, estimate.test.id, this.topics()) : null;
  });
  protected readonly change = computed(() => {
    const estimate = this.estimate();
    const change = estimate.kind === 'known' ? estimate.change : 0;
    if (!change) return 'Igual que hace una semana';
    return `${counted(Math.abs(change), 'acierto')} ${change > 0 ? 'más' : 'menos'} que hace una semana`;
  });
}
