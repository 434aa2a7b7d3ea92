import { Component, inject, viewChild } from '@angular/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { type Backup, type BackupFault, MAX_BACKUP_MB, readBackup, type Unsaved } from '../../models/profile/backup';
import { Backups } from '../state/backups';
import { ActionStatus, couldNot, type ActionResult, refusal } from './action-status';
import { Confirm } from './confirm';
import { Icon } from './icon';
import { dateAndTime } from './date-words';
import { counted } from './words';

const FAULTS: Readonly<Record<BackupFault, string>> = {
  empty: 'El archivo está vacío.',
  'too-large': `El archivo es demasiado grande: una copia ocupa como mucho ${MAX_BACKUP_MB} MB.`,
  cut: 'La copia está incompleta: el archivo se ha cortado o se ha editado. Vuelve a descargarlo o a exportarlo.',
  foreign: 'Este archivo no es una copia de Teórica Moto, o se ha vuelto a guardar con otro programa.',
  newer: 'La copia es de una versión más nueva de la app. Actualiza la app para restaurarla.',
  damaged: 'La copia está dañada: parte de sus datos no son válidos.',
};

function contentsOf({ exportedAt, answers, examAttempts }: Backup | Unsaved): string {
  const contents = `${counted(answers.length, 'respuesta')} y ${counted(examAttempts.length, 'simulacro')}`;
  return `Es del ${dateAndTime(new Date(exportedAt))} y tiene ${contents}.`;
}

/** The row "Restaurar una copia", with all that follows a tap: the picker, the question and the outcome. */
@Component({
  selector: 'app-restore-backup',
  imports: [ActionStatus, Icon],
  template: `
    <div class="rows">
      <ng-content select="[before]" />
      <button class="row" (click)="picker.click()">
        <app-icon [path]="icon" />
        <span class="text">
          Restaurar una copia
          <small>
            {{
              backups.isNewLearner() ? 'Si ya usabas la app en otro móvil' : 'Sustituye el progreso de este dispositivo'
            }}
          </small>
        </span>
      </button>
      <ng-content select="[after]" />
    </div>
    <input #picker type="file" hidden [attr.accept]="backups.fileTypes" (change)="pick(picker)" />
    <app-action-status />
  `,
  host: { class: 'stack' },
})
export class RestoreBackup {
  /** Rows that a screen adds, marked `before` or `after`, report here too. */
  readonly status = viewChild.required(ActionStatus);

  private readonly confirm = inject(Confirm);
  protected readonly backups = inject(Backups);
  protected readonly icon = mdiTrayArrowDown;

  protected pick(picker: HTMLInputElement): void {
    const file = picker.files?.[0];
    // Or choosing the same file again would do nothing.
    picker.value = '';
    if (file) void this.status().run(() => this.restore(file));
  }

  private async restore(file: File): Promise<ActionResult | null> {
    const reading = await readBackup(file).catch(() => null);
    if (!reading) return refusal('No se ha podido abrir el archivo.');
    if ('fault' in reading)
      return refusal(`${FAULTS[reading.fault]}${reading.at ? ` El primer error está en «${reading.at}».` : ''}`);
    if ('unsaved' in reading) return this.add(reading.unsaved);
    const question = {
      header: '¿Restaurar esta copia?',
      message: this.describe(reading.backup),
      yes: 'Restaurar',
      destructive: !this.backups.isNewLearner(),
    };
    if (!(await this.confirm.ask(question))) return null;
    const result = await this.backups.restore(reading.backup);
    return result === 'done' ? { text: 'Copia restaurada.' } : refusal(couldNot('restaurar la copia', result));
  }

  private async add(unsaved: Unsaved): Promise<ActionResult | null> {
    const message = `${contentsOf(unsaved)} Son los cambios que no se pudieron guardar: no sustituyen tu progreso.`;
    if (!(await this.confirm.ask({ header: '¿Sumar este archivo a tu progreso?', message, yes: 'Sumar' }))) return null;
    const result = await this.backups.addUnsaved(unsaved);
    return result === 'done' ? { text: 'Cambios sumados.' } : refusal(couldNot('sumar los cambios', result));
  }

  private describe(file: Backup): string {
    const backup = contentsOf(file);
    if (this.backups.isNewLearner()) return backup;
    const count = this.backups.answerCount();
    const present =
      count === null
        ? ', que ahora no se puede leer: no se sabe cuántas respuestas tiene'
        : ` (${counted(count, 'respuesta')})`;
    return `${backup} Sustituirá tus ajustes y tu progreso actual${present}.`;
  }
}
