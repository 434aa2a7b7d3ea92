import { Component, computed, inject } from '@angular/core';
import { mdiFlagCheckered } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { EmptyState } from '../../common/ui/empty-state';
import { Navigation } from '../../common/ui/navigation';
import { ENDLESS, NextStep } from '../../common/ui/next-step';
import { stepName } from '../../common/ui/step-words';
import { heldBackWords } from '../../common/ui/words';
import { PracticeSession } from './practice-session';

/** Says why a practice has no questions, and what to do instead. */
@Component({
  selector: 'app-nothing-to-ask',
  imports: [EmptyState],
  template: `
    <app-empty-state [icon]="icon" [heading]="reason().heading">
      <p>{{ reason().text }}</p>
      <button class="button main" (click)="navigation.replace(step().url)">{{ step().label }}</button>
    </app-empty-state>
  `,
})
export class NothingToAsk {
  private readonly session = inject(PracticeSession);
  private readonly plan = inject(Figures).plan;
  private readonly isKnown = inject(Store).isKnown;
  private readonly sitsBoth = inject(Figures).sitsBoth;
  private readonly nextStep = inject(NextStep);
  protected readonly navigation = inject(Navigation);

  protected readonly icon = mdiFlagCheckered;
  protected readonly step = computed(() => this.nextStep.link() ?? ENDLESS);
  protected readonly reason = computed(() => {
    const { heldBack, kind } = this.session;
    if (heldBack) return { heading: 'Primero, el simulacro', text: heldBackWords(heldBack) };
    if (!this.isKnown())
      return { heading: 'Ahora no se puede saber', text: 'Depende de tu progreso, que no se ha podido leer.' };
    if (this.session.namesOtherContent()) {
      const hint = this.sitsBoth() ? '' : ' Si son del test común, puedes activarlo en Ajustes.';
      return { heading: 'No hay preguntas', text: `Estas preguntas no están en tu temario.${hint}` };
    }
    if (kind.nothing) return kind.nothing;
    const plan = this.plan();
    if (plan && !plan.next)
      return { heading: 'Todo al día', text: 'No te quedan repasos ni preguntas nuevas por hoy.' };
    const text = plan?.next
      ? `Tu día sigue con «${stepName(plan.next)}».`
      : 'Sin un examen a la vista, no hay tarea para hoy.';
    return { heading: 'Aquí no queda nada', text };
  });
}
