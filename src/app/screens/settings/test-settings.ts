import { Component, computed, inject } from '@angular/core';
import { mdiCardAccountDetailsOutline, mdiCarMultiple } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { ExamDates } from '../../common/ui/exam-dates';
import { Icon } from '../../common/ui/icon';
import { LicenceField } from '../../common/ui/licence-field';
import { minutesWithoutCommonTest } from '../../models/plan/one-test-minutes';
import { withCommonTest } from '../../models/sitting-changes';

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
    @if (settings.licenceClass === 'A2') {
      <button
        class="row"
        role="switch"
        [attr.aria-checked]="settings.isExempt"
        (click)="store.changeSettings({ isExempt: !settings.isExempt })"
      >
        <app-icon [path]="icons.held" />
        <span class="text">Ya tengo el A1 <small>Con él no haces el teórico del A2</small></span>
        <span class="switch"></span>
      </button>
    }
    <button
      class="row"
      role="switch"
      data-testid="common-test"
      [attr.aria-checked]="settings.commonTest"
      [disabled]="isCommonTestInUse()"
      (click)="toggleCommonTest()"
    >
      <app-icon [path]="icons.common" />
      <span class="text">
        Preparar el test común
        <small>{{
          isCommonTestInUse()
            ? 'Para quitarlo, termina antes el simulacro que tienes a medias'
            : 'Lo necesitas si no tienes ya el B o el A1'
        }}</small>
      </span>
      <span class="switch"></span>
    </button>
    <app-exam-dates [settings]="settings" (settingsChange)="store.changeSettings($event)" />
  `,
  host: { class: 'rows' },
})
export class TestSettings {
  private readonly exams = inject(ExamRunner);
  protected readonly store = inject(Store);
  private readonly figures = inject(Figures);

  protected readonly icons = { held: mdiCardAccountDetailsOutline, common: mdiCarMultiple };
  protected readonly isCommonTestInUse = computed(
    () => this.store.settings().commonTest && this.exams.attempt()?.test === 'common',
  );

  protected toggleCommonTest(): void {
    const settings = this.store.settings();
    this.store.changeSettings({
      ...withCommonTest(settings, !settings.commonTest, this.figures.now()),
      ...(settings.commonTest && { minutesPerDay: minutesWithoutCommonTest(this.figures.planInput()) }),
    });
  }
}
