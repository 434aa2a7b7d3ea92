import { afterRenderEffect, Component, type ElementRef, inject, signal, viewChild } from '@angular/core';
import { mdiDeleteOutline, mdiTrayArrowDown, mdiTrayArrowUp } from '@mdi/js';
import { Backups } from '../../common/state/backups';
import { Store } from '../../common/state/store';
import { Confirm } from '../../common/ui/confirm';
import { Icon } from '../../common/ui/icon';
import { counted, dateAndTime } from '../../common/ui/words';
import { type Backup, type BackupFault, MAX_BACKUP_MB, readBackup } from '../../models/profile/backup';

const FAULTS: Readonly<Record<BackupFault, string>> = {
  empty: 'El archivo está vacío.',
  'too-large': `El archivo es demasiado grande: una copia ocupa como mucho ${MAX_BACKUP_MB} MB.`,
  cut: 'La copia está incompleta: el archivo se ha cortado o se ha editado. Vuelve a descargarlo o a exportarlo.',
  foreign: 'Este archivo no es una copia de Teórica Moto, o se ha guardado con una codificación que no es UTF-8.',
  newer: 'La copia es de una versión más nueva de la app. Actualiza la app para restaurarla.',
  damaged: 'La copia está dañada: parte de sus datos no son válidos.',
};

interface Outcome {
  readonly text: string;
  readonly failed?: boolean;
}

const refusal = (cause: string): Outcome => ({ text: `${cause} No se ha cambiado nada.`, failed: true });

@Component({
  selector: 'app-data-settings',
  imports: [Icon],
  template: `
    <h2>Tus datos</h2>
    <div class="rows">
      <button class="row" (click)="run(export)">
        <app-icon [path]="icons.export" />
        <span class="text">Exportar una copia <small>Para guardarla o cambiar de móvil</small></span>
      </button>
      <button class="row" (click)="picker.click()">
        <app-icon [path]="icons.import" />
        <span class="text">Restaurar una copia <small>Sustituye el progreso de este dispositivo</small></span>
      </button>
      <button class="row wrong" (click)="run(reset)">
        <app-icon [path]="icons.reset" />
        <span class="text">Borrar el progreso <small>Tus ajustes se conservan</small></span>
      </button>
    </div>
    <input #picker type="file" hidden [attr.accept]="backups.fileTypes" (change)="pick(picker)" />
    <div #status role="status" data-testid="data-status">
      @if (isBusy()) {
        <p class="muted">Un momento…</p>
      } @else if (outcome(); as outcome) {
        <p class="notice" [class.done]="!outcome.failed">{{ outcome.text }}</p>
      }
    </div>
  `,
  host: { class: 'stack' },
  styles: `
    .done {
      border-color: var(--right);
      background: var(--right-ground);
    }
  `,
})
export class DataSettings {
  protected readonly backups = inject(Backups);
  private readonly store = inject(Store);
  private readonly confirm = inject(Confirm);
  private readonly status = viewChild.required<ElementRef<HTMLElement>>('status');

  protected readonly icons = { export: mdiTrayArrowUp, import: mdiTrayArrowDown, reset: mdiDeleteOutline };
  protected readonly isBusy = signal(false);
  protected readonly outcome = signal<Outcome | null>(null);

  constructor() {
    afterRenderEffect(() => {
      if (this.outcome()) this.status().nativeElement.scrollIntoView({ block: 'nearest' });
    });
  }

  protected readonly export = (): Promise<Outcome | null> =>
    this.backups.export().then(
      (done) => (done ? { text: 'Copia exportada.' } : null),
      () => ({
        text: 'No se ha podido crear la copia. Comprueba que queda espacio y vuelve a intentarlo.',
        failed: true,
      }),
    );

  protected readonly reset = async (): Promise<Outcome | null> => {
    const message = 'Se borrarán tus respuestas, tus simulacros y tu racha. No se puede deshacer.';
    if (!(await this.confirm.ask({ header: '¿Borrar el progreso?', message, yes: 'Borrar', destructive: true })))
      return null;
    return (await this.backups.reset())
      ? { text: 'Progreso borrado.' }
      : refusal('No se ha podido borrar el progreso.');
  };

  protected pick(picker: HTMLInputElement): void {
    const file = picker.files?.[0];
    // Or choosing the same file again would do nothing.
    picker.value = '';
    if (file) void this.run(() => this.restore(file));
  }

  /** One action at a time. */
  protected async run(action: () => Promise<Outcome | null>): Promise<void> {
    if (this.isBusy()) return;
    this.outcome.set(null);
    this.isBusy.set(true);
    this.outcome.set(await action().finally(() => this.isBusy.set(false)));
  }

  private async restore(file: File): Promise<Outcome | null> {
    const reading = await readBackup(file).catch(() => null);
    if (!reading) return refusal('No se ha podido abrir el archivo.');
    if ('fault' in reading) return refusal(FAULTS[reading.fault]);
    const question = {
      header: '¿Restaurar esta copia?',
      message: this.describe(reading.backup),
      yes: 'Restaurar',
      destructive: true,
    };
    if (!(await this.confirm.ask(question))) return null;
    return (await this.backups.restore(reading.backup))
      ? { text: 'Copia restaurada.' }
      : refusal('No se ha podido guardar la copia en este dispositivo.');
  }

  private describe({ exportedAt, answers, examAttempts }: Backup): string {
    const present = counted(this.store.profile().totals.answerCount, 'respuesta');
    return (
      `Es del ${dateAndTime(new Date(exportedAt))} y tiene ${counted(answers.length, 'respuesta')} y ` +
      `${counted(examAttempts.length, 'simulacro')}. Sustituirá tus ajustes y tu progreso actual (${present}).`
    );
  }
}
