import * as v from 'valibot';
import type { Profile } from '../../models/profile/profile';
import { allPageKeys, headValues } from '../../models/profile/stored-format';
import type { StoredValues } from '../../models/profile/stored-keys';
import { type Folder, readJson, readNumbered } from './folder';
import { inTurns } from './in-turns';

const HeadFile = v.object({
  serial: v.number(),
  revision: v.string(),
  /** Format 1 has no pages of exams. */
  archive: v.object({ id: v.string(), pages: v.number(), answers: v.number(), examPages: v.optional(v.number(), 0) }),
  values: v.record(v.string(), v.unknown()),
});
type HeadFile = v.InferOutput<typeof HeadFile>;

const headName = (serial: number): string => `head-${serial}.json`;
const isHead = (name: string): boolean => name.startsWith('head-');
const pageName = (archiveId: string, key: string): string => `${archiveId}-${key}.json`;
const isPage = (name: string): boolean => /\.\d+\.json$/.test(name);

/**
 * A second copy of the saved data in the app's own files, which the system does not evict as it may a WebView's
 * database. Pages are written once. The head goes to a new file each time, so the last whole one always survives.
 */
export class PrivateCopy {
  private readonly inTurn = inTurns();
  private latest?: HeadFile;

  constructor(private readonly folder: Folder) {}

  /** Every key of the copy that is still there, unchecked: none if there is no copy. */
  read(): Promise<StoredValues> {
    return this.inTurn(async () => {
      const names = await this.folder.list();
      const head = await this.latestHead(names);
      // With the head lost, any page is better than none.
      const isOurs = (name: string): boolean => !head || name.startsWith(`${head.archive.id}-`);
      const named = head && new Set(allPageKeys(head.archive));
      const values: Record<string, unknown> = head ? { ...head.values, revisions: [head.revision] } : {};
      for (const name of names.filter((name) => isPage(name) && isOurs(name))) {
        const key = name.slice(name.lastIndexOf('-') + 1, -'.json'.length);
        if (!named || named.has(key)) values[key] = await readJson(this.folder, name);
      }
      return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null && value !== undefined));
    });
  }

  /** `readPages` must reject rather than return a damaged page. The copy then stays as it was. */
  write(revision: string, head: Profile, readPages: (keys: string[]) => Promise<StoredValues>): Promise<void> {
    return this.inTurn(async () => {
      const { archive } = head;
      const names = await this.folder.list();
      const before = await this.latestHead(names);
      // A page that no head names yet may have been cut short.
      const copied = new Set(before?.archive.id === archive.id ? allPageKeys(before.archive) : []);
      const keys = allPageKeys(archive);
      for (const key of keys.filter((key) => !copied.has(key) || !names.includes(pageName(archive.id, key)))) {
        await this.folder.write(pageName(archive.id, key), JSON.stringify((await readPages([key]))[key]));
      }
      let latest = before;
      if (latest?.revision !== revision) {
        latest = { serial: (before?.serial ?? 0) + 1, revision, archive, values: headValues(head) };
        // A write that fails may still have landed, so the folder has to be read again.
        this.latest = undefined;
        await this.folder.write(headName(latest.serial), JSON.stringify(latest));
        this.latest = latest;
      }
      const needed = new Set([headName(latest.serial), ...keys.map((key) => pageName(archive.id, key))]);
      for (const name of names) if ((isHead(name) || isPage(name)) && !needed.has(name)) await this.folder.delete(name);
    });
  }

  private async latestHead(names: readonly string[]): Promise<HeadFile | undefined> {
    if (this.latest && names.includes(headName(this.latest.serial))) return this.latest;
    const file = (await readNumbered(this.folder, names.filter(isHead))).findLast((file) => v.is(HeadFile, file));
    return (this.latest = file && v.parse(HeadFile, file));
  }
}
