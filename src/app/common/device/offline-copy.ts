import { isDevMode } from '@angular/core';
import { IS_PHONE_APP } from './platform';

/**
 * On the web, a service worker keeps the whole app for use with no network. A new release is fetched in the
 * background and used from the next start, so it never interrupts anything. The phone app carries its own files.
 */
export async function keepOfflineCopy(): Promise<void> {
  if (IS_PHONE_APP || isDevMode() || !('serviceWorker' in navigator)) return;
  // Private windows may refuse. The app then works while the server can be reached.
  await navigator.serviceWorker.register('ngsw-worker.js').catch(() => undefined);
}
