import { afterRenderEffect, Component, computed, effect, inject, signal, untracked, viewChild } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { Backups } from '../../common/state/backups';
import { Figures } from '../../common/state/figures';
import { Reminders } from '../../common/state/reminders';
import { Store } from '../../common/state/store';
import { CommonTestNotice } from '../../common/ui/common-test-notice';
import { ExamDateField } from '../../common/ui/exam-date-field';
import { LicenceField } from '../../common/ui/licence-field';
import { Meter } from '../../common/ui/meter';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { ReminderTimeField } from '../../common/ui/reminder-time-field';
import { RestoreBackup } from '../../common/ui/restore-backup';
import type { Day } from '../../models/day';
import { EXAM } from '../../models/exam';
import { DEFAULT_SETTINGS } from '../../models/settings';

const HEADINGS = ['Teórica Moto', 'Tu examen', 'Un aviso al día'] as const;

@Component({
  selector: 'app-onboarding-page',
  imports: [CommonTestNotice, ExamDateField, LicenceField, Meter, Page, ReminderTimeField, RestoreBackup],
  templateUrl: './onboarding-page.html',
  styles: `
    .points li {
      padding: 12px 16px;
      background: var(--panel);
    }
    .points b {
      display: block;
    }
    .board img {
      width: 72px;
      height: 72px;
      margin: -6px 0 0 -8px;
    }
  `,
})
export default class OnboardingPage {
  private readonly store = inject(Store);
  private readonly navigation = inject(Navigation);
  private readonly page = viewChild.required(Page);
  protected readonly reminders = inject(Reminders);
  protected readonly backups = inject(Backups);
  protected readonly figures = inject(Figures);

  protected readonly exam = EXAM;
  protected readonly steps = HEADINGS.length;
  protected readonly step = signal(0);
  protected readonly heading = computed(() => HEADINGS[this.step()] ?? '');
  protected readonly form = new FormGroup({
    licenceClass: new FormControl(DEFAULT_SETTINGS.licenceClass, { nonNullable: true }),
    examDate: new FormControl<Day | null>(null),
    reminderTime: new FormControl(DEFAULT_SETTINGS.reminderTime, { nonNullable: true }),
  });

  constructor() {
    // Also when it is another tab that finishes, whose choices must stand.
    effect(() => this.store.settings().onboardingDone && untracked(() => this.navigation.startAtHome()));
    afterRenderEffect(() => {
      this.step();
      this.page().announce();
    });
  }

  /** It does not wait for the system's question, which a browser may leave unanswered for ever. */
  protected finish(wantsReminders: boolean): void {
    this.store.changeSettings({ ...this.form.getRawValue(), onboardingDone: true });
    if (wantsReminders) void this.reminders.turnOn();
  }
}
