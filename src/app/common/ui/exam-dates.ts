import { Component, computed, input, output } from '@angular/core';
import type { Day } from '../../models/time/day';
import type { Settings } from '../../models/settings';
import { sittingsOf, withExamDate } from '../../models/sitting';
import type { TestId } from '../../models/theory-test';
import { ExamDateField } from './exam-date-field';
import { testName } from './words';

/** A date field for each test that the learner sits. */
@Component({
  selector: 'app-exam-dates',
  imports: [ExamDateField],
  template: `
    @for (sitting of sittings(); track sitting.test.id) {
      <app-exam-date-field
        [label]="sittings().length > 1 ? 'Fecha del ' + testName(sitting.test.id) : 'Fecha del examen'"
        [date]="sitting.date"
        [today]="today()"
        (dateChange)="setDate(sitting.test.id, $event)"
      />
    }
  `,
  host: { class: 'rows' },
})
export class ExamDates {
  readonly settings = input.required<Settings>();
  readonly today = input.required<Day>();
  readonly settingsChange = output<Partial<Settings>>();

  protected readonly testName = testName;
  protected readonly sittings = computed(() => sittingsOf(this.settings()));

  protected setDate(test: TestId, date: Day | null): void {
    this.settingsChange.emit(withExamDate(this.settings(), test, date));
  }
}
