import { registerPlugin } from '@capacitor/core';
import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { PLATFORM } from './platform';

/** The app's own plugin: `SaveFilePlugin.java`. */
const SaveFile = registerPlugin<{
  save(options: { name: string; uri: string }): Promise<{ saved: boolean }>;
}>('SaveFile');

/** The system is handed a file, which on iOS must outlive the call: the receiving app reads it later. */
const EXPORTS = { directory: Directory.Cache, path: 'exports' };

/** The plugin rejects when there is nothing to remove. */
export const removeExports = (): Promise<void> =>
  Filesystem.rmdir({ ...EXPORTS, recursive: true }).catch(() => undefined);

/** iOS's sheet always has "Guardar en Archivos", and tells whether the chosen action was completed. */
async function share(uri: string): Promise<boolean> {
  try {
    await Share.share({ files: [uri] });
    return true;
  } catch (error) {
    if (/cancel/i.test((error as Error).message)) return false;
    throw error;
  }
}

/** Resolves to true once the file exists outside the app, and to false if the learner backs out. */
export async function exportFromPhone(name: string, data: string): Promise<boolean> {
  await removeExports();
  const path = `${EXPORTS.path}/${name}`;
  const { uri } = await Filesystem.writeFile({ ...EXPORTS, path, data, encoding: Encoding.UTF8, recursive: true });
  if (PLATFORM === 'ios') return share(uri);
  // Android's share sheet often has nowhere to save, and reports success for a draft that was discarded.
  return (await SaveFile.save({ name, uri }).finally(removeExports)).saved;
}
