import { Injectable, isDevMode, signal } from '@angular/core';
import type { OfflineState } from '../../models/offline-state';
import { keepOfflineCopy } from '../device/offline-copy';
import { IS_PHONE_APP } from '../device/platform';

/** Whether the web version would open with no network. */
@Injectable({ providedIn: 'root' })
export class OfflineReadiness {
  private readonly currentState = signal<OfflineState | undefined>(undefined);

  /** Undefined until it is known, and always in the phone app, which carries its own files. */
  readonly state = this.currentState.asReadonly();

  /** Downloads the app unless the browser holds it, and tries again whenever the connection returns. */
  prepare(): void {
    if (IS_PHONE_APP || isDevMode()) return;
    this.download();
    addEventListener('online', () => this.download());
  }

  private download(): void {
    void keepOfflineCopy((state) => this.currentState.set(state));
  }
}
