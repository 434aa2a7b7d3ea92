import { computed, inject, Injectable, signal } from '@angular/core';
import { textSizeToShow } from '../../models/text-size';
import { Clock } from '../device/clock';
import { IS_PHONE_APP } from '../device/platform';
import { Store } from './store';

/** The size of the app's text. A browser applies its own font size underneath, so only a phone's is read. */
@Injectable({ providedIn: 'root' })
export class TextSizing {
  private readonly store = inject(Store);
  private readonly fontScale = signal(1);

  readonly ready = this.readFontScale();
  readonly size = computed(() => textSizeToShow(this.store.settings().textSize, this.fontScale()));
  readonly overridesPhone = computed(() => IS_PHONE_APP && this.store.settings().textSize !== null);

  constructor() {
    inject(Clock).resumes.subscribe(() => void this.readFontScale());
  }

  private async readFontScale(): Promise<void> {
    if (!IS_PHONE_APP) return;
    try {
      this.fontScale.set(await (await import('../device/font-scale')).readFontScale());
    } catch {
      // The text keeps its size, and the learner can still choose another.
    }
  }
}
