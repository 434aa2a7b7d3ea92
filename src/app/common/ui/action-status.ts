import { afterRenderEffect, Component, ElementRef, inject, signal } from '@angular/core';
import type { StorageProblem } from '../../models/profile/storage-problem';

export interface Outcome {
  readonly text: string;
  readonly failed?: boolean;
}

const CAUSES: Readonly<Record<StorageProblem, string>> = {
  unreadable: 'ahora mismo no se puede leer tu progreso. Vuelve a intentarlo.',
  unsaved: 'el dispositivo ha dado un error al guardar. Vuelve a intentarlo.',
  full: 'no queda espacio en el dispositivo.',
  newer: 'tu progreso es de una versión más nueva de la app. Actualízala.',
};

/** `action` is an infinitive: "crear la copia". */
export const couldNot = (action: string, problem: StorageProblem): string =>
  `No se ha podido ${action}: ${CAUSES[problem]}`;

export const refusal = (cause: string): Outcome => ({ text: `${cause} No se ha cambiado nada.`, failed: true });

/** Runs one action on the learner's data at a time, and says how it went. */
@Component({
  selector: 'app-action-status',
  template: `
    @if (isBusy()) {
      <p class="muted">Un momento…</p>
    } @else if (outcome(); as outcome) {
      <p class="notice" [class.done]="!outcome.failed">{{ outcome.text }}</p>
    }
  `,
  host: { role: 'status', 'data-testid': 'data-status' },
  styles: `
    :host {
      display: block;
      overflow-wrap: anywhere;
    }
    .done {
      border-color: var(--right);
      background: var(--right-ground);
    }
  `,
})
export class ActionStatus {
  protected readonly isBusy = signal(false);
  protected readonly outcome = signal<Outcome | null>(null);

  constructor() {
    const { nativeElement } = inject<ElementRef<HTMLElement>>(ElementRef);
    afterRenderEffect(() => {
      if (this.outcome()) nativeElement.scrollIntoView({ block: 'nearest' });
    });
  }

  /** `action` resolves to null if the learner backs out. */
  async run(action: () => Promise<Outcome | null>): Promise<void> {
    if (this.isBusy()) return;
    this.outcome.set(null);
    this.isBusy.set(true);
    this.outcome.set(await action().finally(() => this.isBusy.set(false)));
  }
}
