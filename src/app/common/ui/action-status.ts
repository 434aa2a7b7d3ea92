import { afterRenderEffect, Component, ElementRef, inject, signal } from '@angular/core';
import type { StorageProblem } from '../../models/profile/storage-problem';

export interface ActionResult {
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

export const refusal = (cause: string): ActionResult => ({ text: `${cause} No se ha cambiado nada.`, failed: true });

/** Runs one action on the learner's data at a time, and says how it went. */
@Component({
  selector: 'app-action-status',
  template: `
    @if (isBusy()) {
      <p class="muted">Un momento…</p>
    } @else if (result(); as result) {
      <p class="notice" [class.done]="!result.failed">{{ result.text }}</p>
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
  protected readonly result = signal<ActionResult | null>(null);

  constructor() {
    const { nativeElement } = inject<ElementRef<HTMLElement>>(ElementRef);
    afterRenderEffect(() => {
      if (this.result()) nativeElement.scrollIntoView({ block: 'nearest' });
    });
  }

  /** `action` resolves to null if the learner backs out. */
  async run(action: () => Promise<ActionResult | null>): Promise<void> {
    if (this.isBusy()) return;
    this.result.set(null);
    this.isBusy.set(true);
    this.result.set(await action().finally(() => this.isBusy.set(false)));
  }
}
