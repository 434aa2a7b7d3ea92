import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { unpackSyllabus } from '../../models/bank/syllabus';
import type { BankOf } from '../../models/profile/waiting-changes';
import { readSyllabuses } from './bundled-content';
import type { Folder } from './folder';
import { PrivateCopy } from './private-copy';
import { WaitingFile } from './waiting-file';

/** Android's `data_extraction_rules.xml` names this folder, to carry it to a new phone. */
const FOLDER = 'progress';
/** Private to the app, and left out of cloud backups. */
const directory = Directory.LibraryNoCloud;
const encoding = Encoding.UTF8;

const listFiles = async (): Promise<string[]> =>
  (await Filesystem.readdir({ directory, path: FOLDER })).files.map(({ name }) => name);

const progressFolder: Folder = {
  // On the first run there is no folder. If listing failed for another reason, making the folder fails too.
  list: () => listFiles().catch(() => Filesystem.mkdir({ directory, path: FOLDER, recursive: true }).then(listFiles)),
  read: async (name) => (await Filesystem.readFile({ directory, path: `${FOLDER}/${name}`, encoding })).data as string,
  write: (name, data) =>
    Filesystem.writeFile({ directory, path: `${FOLDER}/${name}`, data, encoding, recursive: true }),
  delete: (name) => Filesystem.deleteFile({ directory, path: `${FOLDER}/${name}` }),
};

async function readBanks(): Promise<BankOf> {
  const packed = await readSyllabuses();
  return (test) => unpackSyllabus(test, packed[test]);
}

export const privateCopy = new PrivateCopy(progressFolder);
export const waitingFile = new WaitingFile(progressFolder, readBanks);
