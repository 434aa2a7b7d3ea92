import { IS_PHONE_APP } from './platform';

/** The share sheet on a phone, a download on the web. Resolves to false if the learner backs out. */
export async function exportFile(name: string, json: string): Promise<boolean> {
  if (IS_PHONE_APP) return (await import('./phone-files')).shareFile(name, json);
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return true;
}

/** Removes what exporting left in the app's own cache. */
export async function forgetExports(): Promise<void> {
  if (IS_PHONE_APP) await (await import('./phone-files')).removeSharedFiles();
}
