import { effect, inject, untracked } from '@angular/core';
import { Store } from '../../common/state/store';
import { Navigation } from '../../common/ui/navigation';

/** Whether it was this screen that finished, or a restore, or another tab, whose choices must stand. */
export function goHomeOnceOnboarded(): void {
  const [store, navigation] = [inject(Store), inject(Navigation)];
  effect(() => store.settings().onboardingDone && untracked(() => navigation.startAtHome()));
}
