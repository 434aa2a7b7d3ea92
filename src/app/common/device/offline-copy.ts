import type { OfflineState } from '../../models/offline-state';

/**
 * Has the service worker (`src/worker/`) download whatever it lacks of the app, and reports how that goes. It fails
 * if the connection drops first, without HTTPS, and in some private windows.
 */
export async function keepOfflineCopy(report: (state: OfflineState) => void): Promise<void> {
  const ask = (worker: ServiceWorker): void => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<OfflineState>): void => report(data);
    worker.postMessage(null, [port2]);
  };
  try {
    const { serviceWorker } = navigator;
    // The next release takes over with a whole copy, even if this one's could not be filled again.
    serviceWorker.oncontrollerchange = (): void => void (serviceWorker.controller && ask(serviceWorker.controller));
    const { active, installing, waiting } = await serviceWorker.register('ngsw-worker.js');
    if (active) return ask(active);
    const first = installing ?? waiting;
    report('downloading');
    first?.addEventListener('statechange', () => {
      if (first.state === 'activated') ask(first);
      if (first.state === 'redundant') report('failed');
    });
  } catch {
    report('failed');
  }
}
