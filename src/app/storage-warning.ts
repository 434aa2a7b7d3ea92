import { computed, inject, Injectable } from '@angular/core';
import { Store } from './common/state/store';
import { counted } from './common/ui/words';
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
  if (outlivesClosing) return 'Puedes seguir: lo que hagas se apunta aparte y se sumará después.';
  if (problem === 'full') return 'Libera un poco y no cierres la app.';
  return 'Puedes seguir, pero no cierres la app o perderás lo que hagas ahora.';
}

function describeLosses({ answers, exams, settings }: Losses): string {
  const lost = [
    answers && counted(answers, 'respuesta'),
    exams && counted(exams, 'simulacro'),
    settings && counted(settings, 'ajuste'),
  ].filter((part) => part !== 0);
  const listed = new Intl.ListFormat('es-ES').format(lost);
  const verb = answers + exams + settings === 1 ? 'se ha perdido' : 'se han perdido';
  return `Había datos dañados y ${verb} ${listed}. El resto está a salvo.${settings ? ' Revisa tus ajustes.' : ''}`;
}

/** What the banner above every screen says about saved data. */
@Injectable({ providedIn: 'root' })
export class StorageWarning {
  private readonly store = inject(Store);
  private readonly losses = computed(() => this.store.profile().losses);

  readonly current = computed((): Warning | null => {
    const [problem, losses] = [this.store.problem(), this.losses()];
    if (problem) {
      const text = `${CAUSES[problem]} ${advice(problem, this.store.keepsWaitingChanges())}`;
      return { text, button: 'Reintentar', act: () => this.store.retry() };
    }
    const dismiss = (): void => this.store.apply((profile) => ({ ...profile, losses: null }));
    return losses && { text: describeLosses(losses), button: 'Entendido', act: dismiss };
  });
}
