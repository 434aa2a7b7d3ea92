import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { type Folder, PrivateCopy } from './private-copy';

const FOLDER = 'progress';
/** Private to the app, and left out of cloud backups. */
const directory = Directory.LibraryNoCloud;
const encoding = Encoding.UTF8;

const progressFolder: Folder = {
  async list() {
    // This rejects when the folder exists. If it could not be made, listing it fails too.
    await Filesystem.mkdir({ directory, path: FOLDER, recursive: true }).catch(() => undefined);
    return (await Filesystem.readdir({ directory, path: FOLDER })).files.map(({ name }) => name);
  },
  read: async (name) => (await Filesystem.readFile({ directory, path: `${FOLDER}/${name}`, encoding })).data as string,
  write: (name, data) => Filesystem.writeFile({ directory, path: `${FOLDER}/${name}`, data, encoding }),
  delete: (name) => Filesystem.deleteFile({ directory, path: `${FOLDER}/${name}` }),
};

export const privateCopy = new PrivateCopy(progressFolder);

/** The share sheet hands over a file, which must outlive the call: the receiving app reads it later. */
const EXPORTS = { directory: Directory.Cache, path: 'exports' };

/** Rejects when there is nothing to remove. */
export const removeSharedFiles = (): Promise<void> =>
  Filesystem.rmdir({ ...EXPORTS, recursive: true }).catch(() => undefined);

/** Resolves to false if the learner closes the share sheet. */
export async function shareFile(name: string, data: string): Promise<boolean> {
  await removeSharedFiles();
  const { uri } = await Filesystem.writeFile({
    ...EXPORTS,
    path: `${EXPORTS.path}/${name}`,
    data,
    encoding,
    recursive: true,
  });
  try {
    await Share.share({ files: [uri], dialogTitle: 'Guardar la copia' });
    return true;
  } catch (error) {
    if (/cancel/i.test((error as Error).message)) return false;
    throw error;
  }
}
