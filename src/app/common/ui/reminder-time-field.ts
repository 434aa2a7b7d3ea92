import { Component, input, output, signal } from '@angular/core';
import { mdiChevronRight, mdiClockOutline } from '@mdi/js';
import { DatetimePicker } from './datetime-picker';
import { Icon } from './icon';
import { LoadFailure } from './load-failure';
import { Sheet } from './sheet';

@Component({
  selector: 'app-reminder-time-field',
  imports: [DatetimePicker, Icon, LoadFailure, Sheet],
  template: `
    <button type="button" class="row" (click)="draft.set(time()); sheet.open()">
      <app-icon [path]="icons.clock" />
      <span class="text"
        >Hora del recordatorio <small>{{ time() }}</small></span
      >
      <app-icon [path]="icons.more" />
    </button>
    <app-sheet #sheet heading="Hora del recordatorio">
      @if (sheet.isOpen()) {
        @defer (on immediate) {
          <app-datetime-picker kind="time" [(value)]="draft" />
        } @error {
          <app-load-failure />
        }
        <div class="pair sheet-actions">
          <button type="button" class="button main" (click)="timeChange.emit(draft() ?? time()); sheet.close()">
            Guardar
          </button>
        </div>
      }
    </app-sheet>
  `,
})
export class ReminderTimeField {
  readonly time = input.required<string>();
  readonly timeChange = output<string>();

  protected readonly icons = { clock: mdiClockOutline, more: mdiChevronRight };
  protected readonly draft = signal<string | null>(null);
}
