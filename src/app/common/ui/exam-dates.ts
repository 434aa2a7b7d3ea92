import { Component, computed, inject, input, output } from '@angular/core';
import { mdiLinkVariant } from '@mdi/js';
import type { Settings } from '../../models/settings';
import { sittingsOf } from '../../models/sitting';
import { dateToShare, offersSharedDate, sharesDate, withSharedDate } from '../../models/sitting-changes';
import { Figures } from '../state/figures';
import { ExamDateField } from './exam-date-field';
import { Icon } from './icon';
import { examName } from './standing-words';
import { dayAndMonth } from './date-words';

/** A date field for each test that the learner sits, or one for both if they choose so. */
@Component({
  selector: 'app-exam-dates',
  imports: [ExamDateField, Icon],
  template: `
    @if (offersSharing()) {
      <button class="row" role="switch" data-testid="shared-date" [attr.aria-checked]="isShared()" (click)="toggle()">
        <app-icon [path]="icon" />
        <span class="text">
          Misma fecha para los dos
          @if (!isShared() && dateOfBoth(); as date) {
            <small>Sería el {{ dayAndMonth(date) }}</small>
          }
        </span>
        <span class="switch"></span>
      </button>
    }
    @for (field of fields(); track field.sitting.test.id) {
      <app-exam-date-field
        [label]="field.label"
        [sitting]="field.sitting"
        [settings]="settings()"
        (settingsChange)="settingsChange.emit($event)"
      />
    }
  `,
  host: { class: 'rows' },
})
export class ExamDates {
  private readonly now = inject(Figures).now;

  readonly settings = input.required<Settings>();
  readonly settingsChange = output<Partial<Settings>>();

  protected readonly icon = mdiLinkVariant;
  protected readonly dayAndMonth = dayAndMonth;
  protected readonly isShared = computed(() => sharesDate(this.settings()));
  protected readonly offersSharing = computed(() => offersSharedDate(this.settings(), this.now()));
  /** Null if sharing would move no date. */
  protected readonly dateOfBoth = computed(() => {
    const settings = this.settings();
    return settings.examDate === settings.commonExamDate ? null : dateToShare(settings, this.now());
  });
  protected readonly fields = computed(() => {
    const settings = this.settings();
    const fields = sittingsOf(settings).map((sitting) => ({
      sitting,
      label: this.isShared() ? 'Fecha de los dos test' : `Fecha del ${examName(sitting.test.id, settings.commonTest)}`,
    }));
    return this.isShared() ? fields.slice(0, 1) : fields;
  });

  protected toggle(): void {
    this.settingsChange.emit(withSharedDate(this.settings(), !this.isShared(), this.now()));
  }
}
