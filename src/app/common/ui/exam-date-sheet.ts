import { Component, computed, input, output, signal, viewChild } from '@angular/core';
import { isValidExamDate } from '../../models/settings';
import { type Day, dayAfter } from '../../models/time/day';
import { DatetimePicker } from './datetime-picker';
import { LoadFailure } from './load-failure';
import { Sheet } from './sheet';

/** The calendar needs a last day. */
const FURTHEST_DAYS = 730;

/** The calendar in which an exam's date is picked, or given up. */
@Component({
  selector: 'app-exam-date-sheet',
  imports: [DatetimePicker, LoadFailure, Sheet],
  template: `
    <app-sheet #sheet [heading]="heading()">
      @if (sheet.isOpen()) {
        @defer (on immediate) {
          <app-datetime-picker
            kind="date"
            [min]="earliest()"
            [max]="furthest()"
            [(value)]="draft"
            (valueChange)="error.set('')"
          />
        } @error {
          <app-load-failure />
        }
        <p class="wrong" role="alert">{{ error() }}</p>
        <div class="pair sheet-actions">
          @if (clearLabel()) {
            <button type="button" class="button" (click)="close(null)">{{ clearLabel() }}</button>
          }
          <button type="button" class="button main" (click)="save()">Guardar</button>
        </div>
      }
    </app-sheet>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class ExamDateSheet {
  private readonly sheet = viewChild.required(Sheet);

  readonly heading = input.required<string>();
  readonly earliest = input.required<Day>();
  /** On the button that leaves the exam with no date. Empty for no such button. */
  readonly clearLabel = input('');
  readonly picked = output<Day | null>();

  protected readonly draft = signal<Day | null>(null);
  protected readonly error = signal('');
  protected readonly furthest = computed(() => dayAfter(this.earliest(), FURTHEST_DAYS));

  open(date: Day | null = null): void {
    this.draft.set(isValidExamDate(date, this.earliest()) ? date : null);
    this.error.set('');
    this.sheet().open();
  }

  protected save(): void {
    if (isValidExamDate(this.draft(), this.earliest())) this.close(this.draft());
    else this.error.set('Elige un día en el calendario.');
  }

  protected close(date: Day | null): void {
    this.sheet().close();
    this.picked.emit(date);
  }
}
