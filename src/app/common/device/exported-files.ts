import { IS_PHONE_APP } from './platform';

/** "Save as" on Android, the share sheet on iOS, a download on the web. Resolves to false if the learner backs out. */
export async function exportFile(name: string, json: string): Promise<boolean> {
  if (IS_PHONE_APP) return (await import('./phone-exports')).exportFromPhone(name, json);
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return true;
}

/** Removes what exporting left in the app's own cache. */
export async function forgetExports(): Promise<void> {
  if (IS_PHONE_APP) await (await import('./phone-exports')).removeExports();
}

/** Android's plugins pass on the system's English message. On iOS it is in the phone's language. */
export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof Error && /ENOSPC|space|espacio/i.test(error.message);
