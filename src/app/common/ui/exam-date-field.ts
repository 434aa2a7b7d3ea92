import { Component, computed, input, output, signal, viewChild } from '@angular/core';
import { mdiCalendar, mdiChevronRight } from '@mdi/js';
import { type Day, dayAfter } from '../../models/time/day';
import { isValidExamDate } from '../../models/settings';
import { DatetimePicker } from './datetime-picker';
import { Icon } from './icon';
import { LoadFailure } from './load-failure';
import { Sheet } from './sheet';
import { longDate } from './words';

/** The calendar needs a last day. */
const FURTHEST_DAYS = 730;

/** Shows the exam date, and lets the learner pick one from today on, or clear it. */
@Component({
  selector: 'app-exam-date-field',
  imports: [DatetimePicker, Icon, LoadFailure, Sheet],
  template: `
    <button type="button" class="row" (click)="open()">
      <app-icon [path]="icons.calendar" />
      <span class="text"
        >{{ label() }} <small>{{ wording() }}</small></span
      >
      <app-icon [path]="icons.more" />
    </button>
    <app-sheet #sheet [heading]="label()">
      @if (sheet.isOpen()) {
        @defer (on immediate) {
          <app-datetime-picker
            kind="date"
            [min]="today()"
            [max]="furthest()"
            [(value)]="draft"
            (valueChange)="error.set('')"
          />
        } @error {
          <app-load-failure />
        }
        <p class="wrong" role="alert">{{ error() }}</p>
        <div class="pair sheet-actions">
          @if (date()) {
            <button type="button" class="button" (click)="close(null)">Quitar fecha</button>
          }
          <button type="button" class="button main" (click)="save()">Guardar</button>
        </div>
      }
    </app-sheet>
  `,
})
export class ExamDateField {
  private readonly sheet = viewChild.required(Sheet);

  readonly label = input.required<string>();
  readonly date = input.required<Day | null>();
  readonly today = input.required<Day>();
  readonly dateChange = output<Day | null>();

  protected readonly icons = { calendar: mdiCalendar, more: mdiChevronRight };
  protected readonly draft = signal<Day | null>(null);
  protected readonly error = signal('');
  protected readonly furthest = computed(() => dayAfter(this.today(), FURTHEST_DAYS));
  protected readonly wording = computed(() => {
    const date = this.date();
    return date ? longDate(date) : 'Sin fecha';
  });

  open(): void {
    this.draft.set(isValidExamDate(this.date(), this.today()) ? this.date() : null);
    this.error.set('');
    this.sheet().open();
  }

  protected save(): void {
    if (isValidExamDate(this.draft(), this.today())) this.close(this.draft());
    else this.error.set('Elige un día de hoy en adelante.');
  }

  protected close(date: Day | null): void {
    this.dateChange.emit(date);
    this.sheet().close();
  }
}
