import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { PassEstimate } from '../../models/estimate/pass-estimate';
import type { Topic } from '../../models/topic';
import { counted, noun } from './words';

@Component({
  selector: 'app-estimate-card',
  imports: [RouterLink],
  template: `
    <h2>¿Aprobarías hoy?</h2>
    @let result = estimate();
    @if (result.kind === 'early') {
      <p class="muted">
        Todavía es pronto para saberlo. Responde {{ counted(result.answersNeeded, 'pregunta') }} más y tendrás una
        estimación. Repetir una pregunta el mismo día no cuenta.
      </p>
    } @else {
      <p>
        <span class="display headline" data-testid="estimate">{{ range() }}</span>
        de probabilidad de aprobar, <b>con preguntas de este banco</b>.
      </p>
      <p class="small muted">
        El examen real traerá preguntas que no has visto. Las que ves por primera vez las aciertas el
        <b>{{ result.firstSightAccuracy }}%</b> de las veces.
      </p>
      <h3>Donde más puntos pierdes</h3>
      <ul>
        @for (topic of result.costliestTopics; track topic.topicId) {
          <li class="row">
            <span class="text">
              {{ title(topic.topicId) }}
              <small>{{ cost(topic.marks) }} por examen</small>
            </span>
            <a
              class="link"
              [routerLink]="['/practice/topic', { topic: topic.topicId }]"
              [attr.aria-label]="'Practicar ' + title(topic.topicId)"
              >Practicar</a
            >
          </li>
        }
      </ul>
    }
  `,
  host: { class: 'panel' },
  styles: `
    .headline {
      display: block;
      margin-bottom: 4px;
      color: var(--ink);
      font-size: min(2.4rem, 13vw);
    }
    .row {
      flex-wrap: wrap;
      gap: 0 12px;
      padding: 6px 0;
      border-top: 1px solid var(--line);
    }
    .row > .text {
      flex-basis: 9rem;
    }
  `,
})
export class EstimateCard {
  readonly estimate = input.required<PassEstimate>();
  readonly topics = input.required<readonly Topic[]>();

  protected readonly counted = counted;
  protected readonly range = computed(() => {
    const estimate = this.estimate();
    if (estimate.kind === 'early') return '';
    const { low, high } = estimate;
    if (high === 0) return 'Menos del 1%';
    return low === high ? `Un ${low}%` : `Del ${low} al ${high}%`;
  });

  protected cost(marks: number): string {
    const rounded = Math.round(marks * 10) / 10;
    return rounded ? `${String(rounded).replace('.', ',')} ${noun(rounded, 'fallo')}` : 'Menos de 0,1 fallos';
  }

  protected title(topicId: string): string {
    return this.topics().find(({ id }) => id === topicId)?.title ?? '';
  }
}
