import type { Archive } from '../../models/profile';
import { type PageReader, pageKeys, type StoredValues } from '../../models/stored-format';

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
    for (const key of pageKeys(head.archive.pages)) {
      values[key] = JSON.parse(await this.folder.read(pageName(head.archive, key)));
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
    const whole = texts.flatMap((text) => {
      try {
        return [JSON.parse(text) as HeadFile];
      } catch {
        return [];
      }
    });
    return (this.latest = whole.sort((a, b) => b.serial - a.serial)[0]);
  }
}
