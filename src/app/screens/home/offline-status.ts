import { Component, effect, inject, linkedSignal } from '@angular/core';
import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudDownloadOutline } from '@mdi/js';
import { OfflineReadiness } from '../../common/state/offline-readiness';
import { Icon } from '../../common/ui/icon';
import type { OfflineState } from '../../models/offline-state';

const MESSAGES: Readonly<Record<OfflineState, { icon: string; text: string }>> = {
  downloading: { icon: mdiCloudDownloadOutline, text: 'Descargando para usarla sin conexión…' },
  ready: { icon: mdiCloudCheckOutline, text: 'Lista para usar sin conexión' },
  failed: { icon: mdiCloudAlertOutline, text: 'No se ha podido descargar la app: por ahora necesita conexión.' },
};
/** Long enough to read how the download ended. */
const LINGER_MS = 4000;

/** Home's last line on the web. While the app downloads, and for a moment after, it stays in view. */
@Component({
  selector: 'app-offline-status',
  imports: [Icon],
  template: `
    @if (state(); as state) {
      <p class="muted small" role="status" data-testid="offline-status" [class.in-view]="staysInView()">
        <app-icon [path]="messages[state].icon" />
        {{ messages[state].text }}
      </p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    p {
      display: flex;
      align-items: center;
      gap: 8px;
    }
    .in-view {
      position: sticky;
      bottom: -16px;
      margin-inline: calc(-1 * var(--gutter));
      padding: 6px var(--gutter);
      border-top: 1px solid var(--line);
      background: var(--ground);
      font-size: min(0.875rem, 16px);
      pointer-events: none;
    }
  `,
})
export class OfflineStatus {
  protected readonly state = inject(OfflineReadiness).state;
  protected readonly messages = MESSAGES;
  protected readonly staysInView = linkedSignal<OfflineState | undefined, boolean>({
    source: this.state,
    computation: (state, previous) => state === 'downloading' || previous?.source === 'downloading',
  });

  constructor() {
    effect((onCleanup) => {
      if (!this.staysInView() || this.state() === 'downloading') return;
      const timer = setTimeout(() => this.staysInView.set(false), LINGER_MS);
      onCleanup(() => clearTimeout(timer));
    });
  }
}
