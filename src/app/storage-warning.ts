import { computed, inject, Injectable, Injector, signal } from '@angular/core';
import { Store } from './common/state/store';
import { counted, listed } from './common/ui/words';
import type { Losses } from './models/profile/profile';
import type { StorageProblem } from './models/profile/storage-problem';

interface Warning {
  readonly text: string;
  readonly button: string;
  readonly act: () => void;
}

const CAUSES: Readonly<Record<StorageProblem, string>> = {
  unreadable: 'No se ha podido leer tu progreso.',
  unsaved: 'No se han podido guardar los últimos cambios.',
  full: 'No se han podido guardar los últimos cambios: no queda espacio.',
  newer: 'Tu progreso es de una versión más nueva de la app.',
};

function advice(problem: StorageProblem, outlivesClosing: boolean): string {
  if (problem === 'newer') return 'Actualízala: hasta entonces no se guardará nada.';
  if (outlivesClosing) return 'Puedes seguir: lo que hagas se apunta aparte.';
  if (problem === 'full') return 'Libera un poco y no cierres la app.';
  return 'Puedes seguir, pero no cierres la app.';
}

function describeLosses({ answers, exams, settings }: Losses): string {
  const lost = listed([
    answers && counted(answers, 'respuesta'),
    exams && counted(exams, 'simulacro'),
    settings && counted(settings, 'ajuste'),
  ]);
  const verb = answers + exams + settings === 1 ? 'se ha perdido' : 'se han perdido';
  return `Había datos dañados y ${verb} ${lost}. El resto está a salvo.${settings ? ' Revisa tus ajustes.' : ''}`;
}

/** What the banner above every screen says about saved data. */
@Injectable({ providedIn: 'root' })
export class StorageWarning {
  private readonly store = inject(Store);
  private readonly injector = inject(Injector);
  private readonly isRetrying = signal(false);
  private readonly losses = computed(() => this.store.profile().losses);

  readonly current = computed((): Warning | null => {
    const [problem, losses] = [this.store.problem(), this.losses()];
    if (problem) {
      const cause = this.store.showsCopy() ? 'No se ha podido leer tu progreso: ves su última copia.' : CAUSES[problem];
      const text = `${cause} ${advice(problem, this.store.keepsWaitingChanges())}`;
      return { text, button: this.isRetrying() ? 'Probando…' : 'Reintentar', act: () => void this.retry() };
    }
    const dismiss = (): void => this.store.apply((profile) => ({ ...profile, losses: null }));
    return losses && { text: describeLosses(losses), button: 'Entendido', act: dismiss };
  });

  /** WebKit can lose its connection to the database until the page is loaded again. That would not make room. */
  private async retry(): Promise<void> {
    if (this.isRetrying()) return;
    this.isRetrying.set(true);
    try {
      if ((await this.store.retry()) || this.store.problem() === 'full') return;
      await (await import('./reload')).reloadWithoutLoss(this.injector);
    } finally {
      this.isRetrying.set(false);
    }
  }
}
