import type { Injector } from '@angular/core';
import { Backups } from './common/state/backups';
import { Store } from './common/state/store';
import { Confirm } from './common/ui/confirm';

/** Loads the app again: at once if nothing would be lost, and otherwise after offering to export what would. */
export async function reloadWithoutLoss(injector: Injector): Promise<void> {
  const [store, confirm] = [injector.get(Store), injector.get(Confirm)];
  const changes = await store.changesAtRisk();
  if (!changes) return store.reload();

  const wantsExport = await confirm.ask({
    header: '¿Exportar lo que no se ha guardado?',
    message: 'Sigue fallando, y volver a cargar la app suele arreglarlo. Antes puedes exportar tus últimos cambios.',
    yes: 'Exportar',
    no: 'No',
  });
  const isExported = wantsExport && (await injector.get(Backups).exportUnsaved(changes)) === 'done';
  // Asked in either case: a browser may drop a download if the page goes too soon.
  const wantsReload = await confirm.ask({
    header: '¿Volver a cargar la app?',
    message: isExported
      ? 'Comprueba que tienes el archivo. Después, súmalo a tu progreso en Ajustes, con «Restaurar una copia».'
      : 'Tus últimos cambios no se han guardado ni exportado, y se perderán.',
    yes: 'Volver a cargar',
    destructive: !isExported,
  });
  if (wantsReload) store.reload();
}
