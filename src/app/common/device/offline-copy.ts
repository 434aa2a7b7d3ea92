/**
 * Resolves once the service worker (`src/worker/`) holds the whole app, which is at once after the first visit.
 * Rejects if the connection drops first, without HTTPS, and in some private windows.
 */
export async function keepOfflineCopy(onDownloadStart: () => void): Promise<void> {
  const { active, installing, waiting } = await navigator.serviceWorker.register('ngsw-worker.js');
  const worker = installing ?? waiting;
  if (active || !worker) return;
  onDownloadStart();
  await new Promise<void>((resolve, reject) =>
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('The offline copy is incomplete'));
    }),
  );
}
