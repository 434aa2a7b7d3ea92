import type { Archive } from '../../models/profile/profile';
import { type PageReader, pageKeys, type StoredValues, UnusableData } from '../../models/profile/stored-format';

/** A folder of text files. A kill may leave the file being written cut short. */
export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<unknown>;
  delete(name: string): Promise<unknown>;
}

interface HeadFile {
  readonly serial: number;
  readonly revision: string;
  readonly archive: Archive;
  readonly values: StoredValues;
}

const headName = (serial: number): string => `head-${serial}.json`;
const pageName = (archive: Archive, key: string): string => `${archive.id}-${key}.json`;

/** Undefined for a file that was cut short. */
function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * A second copy of the saved data in the app's own files, which the system does not evict as it may a WebView's
 * database. Pages are written once. The head goes to a new file each time, so the last whole one always survives.
 */
export class PrivateCopy {
  private latest?: HeadFile;

  constructor(private readonly folder: Folder) {}

  /** Every key of the copy: none if there is no copy. */
  async read(): Promise<StoredValues> {
    const head = await this.latestHead();
    if (!head) return {};
    const values = { ...head.values };
    const names = await this.folder.list();
    for (const key of pageKeys(head.archive.pages)) {
      const name = pageName(head.archive, key);
      values[key] = names.includes(name) && parsed(await this.folder.read(name));
      // Unlike a failed read, this will not pass, so the learner must be free to restore a backup or start again.
      if (!values[key]) throw new UnusableData('damaged');
    }
    return values;
  }

  async write(revision: string, values: StoredValues, archive: Archive, readPages: PageReader): Promise<void> {
    const before = await this.latestHead();
    const keys = pageKeys(archive.pages);
    if (before?.revision !== revision) {
      for (const key of keys.slice(before?.archive.id === archive.id ? before.archive.pages : 0)) {
        const [page] = await readPages([key]);
        await this.folder.write(pageName(archive, key), JSON.stringify(page));
      }
      const head: HeadFile = { serial: (before?.serial ?? 0) + 1, revision, archive, values };
      // A write that fails may still have landed, and the pages that it names must not be written again.
      this.latest = undefined;
      await this.folder.write(headName(head.serial), JSON.stringify(head));
      this.latest = head;
    }
    const needed = new Set([headName(this.latest?.serial ?? 0), ...keys.map((key) => pageName(archive, key))]);
    for (const name of await this.folder.list()) if (!needed.has(name)) await this.folder.delete(name);
  }

  private async latestHead(): Promise<HeadFile | undefined> {
    if (this.latest) return this.latest;
    const names = (await this.folder.list()).filter((name) => name.startsWith('head-'));
    const texts = await Promise.all(names.map((name) => this.folder.read(name)));
    const whole = texts.flatMap((text) => (parsed(text) as HeadFile | undefined) ?? []);
    return (this.latest = whole.sort((a, b) => b.serial - a.serial)[0]);
  }
}
