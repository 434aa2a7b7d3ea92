import { Component, inject, input, viewChild } from '@angular/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { type Backup, type BackupFault, MAX_BACKUP_MB, readBackup } from '../../models/profile/backup';
import type { StorageProblem } from '../../models/profile/storage-problem';
import { ActionStatus, couldNot, type ActionResult, refusal } from './action-status';
import { Confirm } from './confirm';
import { Icon } from './icon';
import { counted, dateAndTime } from './words';

/** What the component needs of the `Backups` service. */
export interface Restorer {
  /** For the file picker's `accept`. */
  readonly fileTypes: string | null;
  /** How many answers a restore would replace, or null if they cannot be read. */
  answerCount(): number | null;
  isNewLearner(): boolean;
  restore(backup: Backup): Promise<'done' | StorageProblem>;
}

const FAULTS: Readonly<Record<BackupFault, string>> = {
  empty: 'El archivo está vacío.',
  'too-large': `El archivo es demasiado grande: una copia ocupa como mucho ${MAX_BACKUP_MB} MB.`,
  cut: 'La copia está incompleta: el archivo se ha cortado o se ha editado. Vuelve a descargarlo o a exportarlo.',
  foreign: 'Este archivo no es una copia de Teórica Moto, o se ha guardado con una codificación que no es UTF-8.',
  newer: 'La copia es de una versión más nueva de la app. Actualiza la app para restaurarla.',
  damaged: 'La copia está dañada: parte de sus datos no son válidos.',
};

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
              backups().isNewLearner()
                ? 'Si ya usabas la app en otro móvil'
                : 'Sustituye el progreso de este dispositivo'
            }}
          </small>
        </span>
      </button>
      <ng-content select="[after]" />
    </div>
    <input #picker type="file" hidden [attr.accept]="backups().fileTypes" (change)="pick(picker)" />
    <app-action-status />
  `,
  host: { class: 'stack' },
})
export class RestoreBackup {
  readonly backups = input.required<Restorer>();
  /** Rows that a screen adds, marked `before` or `after`, report here too. */
  readonly status = viewChild.required(ActionStatus);

  private readonly confirm = inject(Confirm);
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
    const question = {
      header: '¿Restaurar esta copia?',
      message: this.describe(reading.backup),
      yes: 'Restaurar',
      destructive: !this.backups().isNewLearner(),
    };
    if (!(await this.confirm.ask(question))) return null;
    const result = await this.backups().restore(reading.backup);
    return result === 'done' ? { text: 'Copia restaurada.' } : refusal(couldNot('restaurar la copia', result));
  }

  private describe({ exportedAt, answers, examAttempts }: Backup): string {
    const contents = `${counted(answers.length, 'respuesta')} y ${counted(examAttempts.length, 'simulacro')}`;
    const backup = `Es del ${dateAndTime(new Date(exportedAt))} y tiene ${contents}.`;
    if (this.backups().isNewLearner()) return backup;
    const count = this.backups().answerCount();
    const present =
      count === null
        ? ', que ahora no se puede leer: no se sabe cuántas respuestas tiene'
        : ` (${counted(count, 'respuesta')})`;
    return `${backup} Sustituirá tus ajustes y tu progreso actual${present}.`;
  }
}
