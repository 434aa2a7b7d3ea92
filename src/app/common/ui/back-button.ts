import { DestroyRef, inject } from '@angular/core';
import type { BackButtonEvent } from '@ionic/core/components';

/** The highest that applies wins. Ionic's own popping of the stack is 0, and its alerts are 100. */
export const BACK_PRIORITY = { app: 1, page: 10, sheet: 100 } as const;

/** Handles Android's back button for as long as the calling component lives. */
export function onBackButton(priority: number, handle: () => void, applies: () => boolean = () => true): void {
  const listener = (event: Event): void => {
    if (applies()) (event as BackButtonEvent).detail.register(priority, () => handle());
  };
  document.addEventListener('ionBackButton', listener);
  inject(DestroyRef).onDestroy(() => document.removeEventListener('ionBackButton', listener));
}
