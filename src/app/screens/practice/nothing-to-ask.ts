import { Component, computed, inject } from '@angular/core';
import { mdiFlagCheckered } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { EmptyState } from '../../common/ui/empty-state';
import { Navigation } from '../../common/ui/navigation';
import { counted, heldBackWords } from '../../common/ui/words';
import { UP_TO_DATE } from './practice-kinds';
import { PracticeSession } from './practice-session';
import { nextStepLink, type StepLink } from './step-link';

const ENDLESS: StepLink = { label: 'Practicar sin fin', url: '/practice/endless' };

/** Says why a practice has no questions, and what to do instead. */
@Component({
  selector: 'app-nothing-to-ask',
  imports: [EmptyState],
  template: `
    <app-empty-state [icon]="icon" [heading]="reason().heading">
      <p>{{ reason().text }}</p>
      <button class="button main" (click)="go()">{{ step().label }}</button>
    </app-empty-state>
  `,
})
export class NothingToAsk {
  private readonly session = inject(PracticeSession);
  private readonly figures = inject(Figures);
  private readonly navigation = inject(Navigation);

  protected readonly icon = mdiFlagCheckered;
  protected readonly step = computed(() => nextStepLink(this.figures) ?? ENDLESS);
  protected readonly reason = computed(() => {
    const { heldBack, kind } = this.session;
    if (heldBack) return { heading: 'Primero, el simulacro', text: heldBackWords(heldBack) };
    const { heading, left } = this.figures.dayAhead();
    const isDayDone = heading && !left;
    if (isDayDone || kind.nothing.heading !== UP_TO_DATE.heading) return kind.nothing;
    const text = left
      ? `Para hoy aún tienes ${counted(left, 'pregunta')}.`
      : 'Sin un examen a la vista, no hay tarea para hoy.';
    return { heading: 'Aquí no queda nada', text };
  });

  protected go(): void {
    this.navigation.replace(this.step().url);
  }
}
