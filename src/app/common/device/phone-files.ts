import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import type { Folder } from './folder';
import { PrivateCopy } from './private-copy';
import { WaitingFile } from './waiting-file';

/** Android's `data_extraction_rules.xml` names this folder, to carry it to a new phone. */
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
  write: (name, data) =>
    Filesystem.writeFile({ directory, path: `${FOLDER}/${name}`, data, encoding, recursive: true }),
  delete: (name) => Filesystem.deleteFile({ directory, path: `${FOLDER}/${name}` }),
};

export const privateCopy = new PrivateCopy(progressFolder);
export const waitingFile = new WaitingFile(progressFolder);
