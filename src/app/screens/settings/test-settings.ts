import { Component, inject } from '@angular/core';
import { mdiCarMultiple } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { ExamDates } from '../../common/ui/exam-dates';
import { Icon } from '../../common/ui/icon';
import { LicenceField } from '../../common/ui/licence-field';
import { withCommonTest } from '../../models/sitting';

/** Which licence and tests the learner is preparing, and for when. */
@Component({
  selector: 'app-test-settings',
  imports: [ExamDates, Icon, LicenceField],
  template: `
    @let settings = store.settings();
    <app-licence-field
      [licence]="settings.licenceClass"
      (licenceChange)="store.changeSettings({ licenceClass: $event })"
    />
    <button
      class="row"
      role="switch"
      data-testid="common-test"
      [attr.aria-checked]="settings.commonTest"
      (click)="toggleCommonTest()"
    >
      <app-icon [path]="icon" />
      <span class="text">
        Preparar el test común
        <small>Lo necesitas si no tienes ya el B o el A1</small>
      </span>
      <span class="switch"></span>
    </button>
    <app-exam-dates
      [settings]="settings"
      [today]="figures.calendarDay()"
      (settingsChange)="store.changeSettings($event)"
    />
  `,
  host: { class: 'rows' },
})
export class TestSettings {
  protected readonly store = inject(Store);
  protected readonly figures = inject(Figures);

  protected readonly icon = mdiCarMultiple;

  protected toggleCommonTest(): void {
    const settings = this.store.settings();
    this.store.changeSettings(withCommonTest(settings, !settings.commonTest, this.figures.now()));
  }
}
