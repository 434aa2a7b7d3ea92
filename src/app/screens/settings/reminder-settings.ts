import { Component, inject } from '@angular/core';
import { mdiBellOutline } from '@mdi/js';
import { Reminders } from '../../common/state/reminders';
import { Store } from '../../common/state/store';
import { Icon } from '../../common/ui/icon';
import { ReminderTimeField } from '../../common/ui/reminder-time-field';
import type { ReminderStatus } from '../../models/reminders/reminder-status';

@Component({
  selector: 'app-reminder-settings',
  imports: [Icon, ReminderTimeField],
  template: `
    @let status = reminders.status();
    <h2>Recordatorios</h2>
    <div class="rows">
      <button
        class="row"
        role="switch"
        [attr.aria-checked]="reminders.areOn()"
        [disabled]="status === 'unavailable'"
        (click)="toggle()"
      >
        <app-icon [path]="bell" />
        <span class="text">
          Recordatorio diario
          <small aria-live="polite">{{ captions[status] }}</small>
        </span>
        <span class="switch"></span>
      </button>
      <app-reminder-time-field
        [time]="store.settings().reminderTime"
        (timeChange)="store.changeSettings({ reminderTime: $event })"
      />
    </div>
    @if (reminders.isPhoneApp) {
      @if (status === 'denied' || status === 'blocked') {
        <button class="link" (click)="reminders.openSystemSettings()">Abrir los ajustes del sistema</button>
      }
    } @else {
      <p class="muted small">
        Para recibir recordatorios necesitas la app del móvil.
        @if (status !== 'unavailable') {
          Un navegador solo avisa mientras esta página sigue abierta.
        }
        @if (status === 'denied') {
          Para que lo haga, permite las notificaciones en los ajustes de este sitio, junto a la barra de direcciones.
        }
      </p>
    }
  `,
  host: { class: 'stack' },
})
export class ReminderSettings {
  protected readonly store = inject(Store);
  protected readonly reminders = inject(Reminders);

  protected readonly bell = mdiBellOutline;
  protected readonly captions: Readonly<Record<ReminderStatus, string>> = {
    on: 'Activado',
    idle: 'Sin avisos por delante. Volverán cuando pongas otra fecha de examen.',
    off: 'Desactivado',
    denied: 'Permiso denegado',
    blocked: 'Permiso denegado para las notificaciones de «Recordatorios de estudio»',
    failed: 'Desactivado: no se han podido programar los avisos. Toca para reintentarlo.',
    unavailable: 'No disponible en este navegador',
  };

  protected toggle(): void {
    if (this.reminders.areOn()) this.reminders.turnOff();
    else void this.reminders.turnOn();
  }
}
