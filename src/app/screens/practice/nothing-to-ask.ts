import { Component, computed, inject } from '@angular/core';
import { mdiFlagCheckered } from '@mdi/js';
import { EmptyState } from '../../common/ui/empty-state';
import { Navigation } from '../../common/ui/navigation';
import { counted, heldBackWords } from '../../common/ui/words';
import { DayAhead, type NextStep } from './day-ahead';
import { UP_TO_DATE } from './practice-kinds';
import { PracticeSession } from './practice-session';

const ENDLESS: NextStep = { label: 'Practicar sin fin', url: '/practice/endless' };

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
  private readonly day = inject(DayAhead);
  private readonly navigation = inject(Navigation);

  protected readonly icon = mdiFlagCheckered;
  protected readonly step = computed(() => this.day.nextStep() ?? ENDLESS);
  protected readonly reason = computed(() => {
    const { heldBack, kind } = this.session;
    if (heldBack) return { heading: 'Primero, el simulacro', text: heldBackWords(heldBack) };
    const left = this.day.left();
    // "Todo al día" would contradict Home.
    if (left && kind.nothing.heading === UP_TO_DATE.heading)
      return { heading: 'Aquí no queda nada', text: `Para hoy aún tienes ${counted(left, 'pregunta')}.` };
    return kind.nothing;
  });

  protected go(): void {
    this.navigation.replace(this.step().url);
  }
}
