import { Component, computed, inject, input, output } from '@angular/core';
import { mdiCalendar, mdiChevronRight, mdiFlagCheckered } from '@mdi/js';
import { standingOf } from '../../models/exam-standing';
import type { Settings } from '../../models/settings';
import type { Sitting } from '../../models/sitting';
import { earliestDate, withExamDate, withResit } from '../../models/sitting-changes';
import type { Day } from '../../models/time/day';
import { Figures } from '../state/figures';
import { Confirm } from './confirm';
import { ExamDateSheet } from './exam-date-sheet';
import { Icon } from './icon';
import { longDate } from './date-words';
import { passWithdrawal, STANDING_WORDS } from './standing-words';

/** The standing with its date, where it has one that still matters. */
function sittingWords(sitting: Sitting, now: Date): string {
  const standing = standingOf(sitting, now);
  if (!sitting.date || sitting.outcome) return STANDING_WORDS[standing];
  return longDate(sitting.date) + (standing === 'awaiting' ? ` · ${STANDING_WORDS[standing]}` : '');
}

/** Shows a test's date or its standing, and lets the learner pick a date or clear it. */
@Component({
  selector: 'app-exam-date-field',
  imports: [ExamDateSheet, Icon],
  template: `
    <button type="button" class="row" (click)="sheet.open(sitting().date)">
      <app-icon [path]="isPassed() ? icons.passed : icons.calendar" />
      <span class="text"
        >{{ label() }} <small>{{ wording() }}</small></span
      >
      <app-icon [path]="icons.more" />
    </button>
    <app-exam-date-sheet
      #sheet
      [heading]="label()"
      [earliest]="earliest()"
      [clearLabel]="sitting().date && !isPassed() ? 'Quitar fecha' : ''"
      (picked)="setDate($event)"
    />
  `,
})
export class ExamDateField {
  private readonly now = inject(Figures).now;
  private readonly confirm = inject(Confirm);

  readonly label = input.required<string>();
  readonly sitting = input.required<Sitting>();
  readonly settings = input.required<Settings>();
  readonly settingsChange = output<Partial<Settings>>();

  protected readonly icons = { calendar: mdiCalendar, passed: mdiFlagCheckered, more: mdiChevronRight };
  protected readonly isPassed = computed(() => this.sitting().outcome === 'passed');
  protected readonly earliest = computed(() => earliestDate(this.sitting(), this.now()));
  protected readonly wording = computed(() => sittingWords(this.sitting(), this.now()));

  protected async setDate(date: Day | null): Promise<void> {
    const test = this.sitting().test.id;
    if (!this.isPassed()) this.settingsChange.emit(withExamDate(this.settings(), test, date));
    else if (await this.confirm.ask(passWithdrawal(test, this.settings().commonTest)))
      this.settingsChange.emit(withResit(test, date));
  }
}
