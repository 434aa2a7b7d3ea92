import type { Change, Profile } from '../../models/profile/profile';
import { type Folder, readNumbered } from './folder';
import { inTurns } from './in-turns';

/** A change that has not reached the database. Once it does, its id is among the revisions. */
export interface WaitingChange {
  readonly id: string;
  readonly change: Change;
}

/** What earlier runs left. */
export interface KeptChanges {
  /** Oldest first. */
  readonly changes: readonly WaitingChange[];
  /** Call once they are in the profile on show. Until then their files are neither replaced nor deleted. */
  markTakenIn(): void;
}

const isWaitingFile = (name: string): boolean => name.startsWith('waiting-');

/** Start-up looks for the file, and seldom finds one, so the rules are loaded only when there is work for them. */
const rules = (): Promise<typeof import('../../models/profile/waiting-changes')> =>
  import('../../models/profile/waiting-changes');

/** Keeps, beside the private copy, the changes that the database would not take, so that they outlive a kill. */
export class WaitingFile {
  private readonly inTurn = inTurns();
  /** The files that this run has written, or whose changes it has taken in. No other is deleted. */
  private known: string[] = [];
  private serial = 0;
  private lastWrittenId?: string;

  constructor(private readonly folder: Folder) {}

  read(): Promise<KeptChanges | undefined> {
    return this.inTurn(async () => {
      const names = (await this.folder.list()).filter(isWaitingFile);
      if (names.length === 0) return undefined;
      const [files, { takeInChanges }] = await Promise.all([readNumbered(this.folder, names), rules()]);
      this.serial = files.at(-1)?.serial ?? 0;
      return {
        changes: files.map((file) => ({ id: String(file['id']), change: (profile) => takeInChanges(profile, file) })),
        // In turn, because a write or a deletion that was asked for earlier knows nothing of these changes.
        markTakenIn: () => void this.inTurn(() => Promise.resolve(this.known.push(...names))),
      };
    });
  }

  /** Keeps what `shown` has and `stored` lacks, in place of what was kept before. `id` is that of the last change. */
  write(id: string, stored: Profile, shown: Profile): Promise<void> {
    return this.inTurn(async () => {
      if (id === this.lastWrittenId) return;
      const serial = ++this.serial;
      const name = `waiting-${serial}-${id}.json`;
      const changes = (await rules()).describeChanges(stored, shown);
      this.known.push(name);
      await this.folder.write(name, JSON.stringify({ serial, id, ...changes }));
      this.lastWrittenId = id;
      await this.deleteWhere((other) => other !== name && this.known.includes(other));
      this.known = [name];
    });
  }

  /** For when all that was kept has reached the database. */
  deleteSaved(): Promise<void> {
    return this.inTurn(async () => {
      if (this.known.length > 0) await this.deleteWhere((name) => this.known.includes(name));
      this.known = [];
    });
  }

  /** For a reset or a restore. */
  deleteAll(): Promise<void> {
    return this.inTurn(() => this.deleteWhere(isWaitingFile));
  }

  private async deleteWhere(isObsolete: (name: string) => boolean): Promise<void> {
    for (const name of (await this.folder.list()).filter(isObsolete)) await this.folder.delete(name);
  }
}
