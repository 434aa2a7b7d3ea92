import { Component, inject } from '@angular/core';
import { mdiDeleteOutline, mdiTrayArrowUp } from '@mdi/js';
import { Backups } from '../../common/state/backups';
import { Store } from '../../common/state/store';
import { couldNot, type ActionResult, refusal } from '../../common/ui/action-status';
import { Confirm } from '../../common/ui/confirm';
import { Icon } from '../../common/ui/icon';
import { RestoreBackup } from '../../common/ui/restore-backup';

@Component({
  selector: 'app-data-settings',
  imports: [Icon, RestoreBackup],
  template: `
    <h2>Tus datos</h2>
    <app-restore-backup #rows>
      <button before class="row" (click)="rows.status().run(export)">
        <app-icon [path]="icons.export" />
        <span class="text">Exportar una copia <small>Para guardarla o cambiar de móvil</small></span>
      </button>
      <button after class="row wrong" (click)="rows.status().run(reset)">
        <app-icon [path]="icons.reset" />
        <span class="text">Borrar el progreso <small>Tus ajustes se conservan</small></span>
      </button>
    </app-restore-backup>
  `,
  host: { class: 'stack' },
})
export class DataSettings {
  private readonly backups = inject(Backups);
  private readonly settings = inject(Store).settings;
  private readonly confirm = inject(Confirm);

  protected readonly icons = { export: mdiTrayArrowUp, reset: mdiDeleteOutline };

  protected readonly export = async (): Promise<ActionResult | null> => {
    const result = await this.backups.export();
    if (result === 'cancelled') return null;
    return result === 'done'
      ? { text: 'Copia exportada.' }
      : { text: couldNot('crear la copia', result), failed: true };
  };

  protected readonly reset = async (): Promise<ActionResult | null> => {
    const { outcome, commonOutcome } = this.settings();
    const message =
      'Se borrarán tus respuestas, tus simulacros, tu racha, las etapas hechas, las lecciones leídas y tu avance en las señales.' +
      (outcome || commonOutcome ? ' También el aprobado o el suspenso que anotaste.' : '') +
      ' No se puede deshacer.';
    if (!(await this.confirm.ask({ header: '¿Borrar el progreso?', message, yes: 'Borrar', destructive: true })))
      return null;
    const result = await this.backups.reset();
    return result === 'done' ? { text: 'Progreso borrado.' } : refusal(couldNot('borrar el progreso', result));
  };
}
