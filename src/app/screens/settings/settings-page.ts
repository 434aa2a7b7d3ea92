import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiChevronRight, mdiInformationOutline } from '@mdi/js';
import { Store } from '../../common/state/store';
import { Icon } from '../../common/ui/icon';
import { NewPerDayField } from '../../common/ui/new-per-day-field';
import { Page } from '../../common/ui/page';
import { UnknownProgress } from '../../common/ui/unknown-progress';
import { DataSettings } from './data-settings';
import { ReadAloudSettings } from './read-aloud-settings';
import { ReminderSettings } from './reminder-settings';
import { TestSettings } from './test-settings';
import { TextSizeSettings } from './text-size-settings';

@Component({
  selector: 'app-settings-page',
  imports: [
    DataSettings,
    Icon,
    NewPerDayField,
    Page,
    ReadAloudSettings,
    ReminderSettings,
    RouterLink,
    TestSettings,
    TextSizeSettings,
    UnknownProgress,
  ],
  templateUrl: './settings-page.html',
})
export default class SettingsPage {
  protected readonly store = inject(Store);

  protected readonly icons = { about: mdiInformationOutline, more: mdiChevronRight };
}
