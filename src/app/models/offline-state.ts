/** Whether a browser holds the whole app, as the service worker tells a page that asks. */
export type OfflineState = 'downloading' | 'ready' | 'failed';
