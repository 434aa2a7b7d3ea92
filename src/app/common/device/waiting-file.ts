import type { Change, Profile } from '../../models/profile/profile';
import { FORMAT_VERSION, hasFields } from '../../models/profile/records';
import type { BankOf } from '../../models/profile/waiting-changes';
import { type Folder, type NumberedFile, readNumbered } from './folder';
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
const nameOf = ({ serial, id }: NumberedFile): string => `waiting-${serial}-${String(id)}.json`;
const formatOf = ({ format }: NumberedFile): number => Number(format);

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
  /** The settings that the files taken in had changed. */
  private changedEarlier: string[] = [];

  constructor(
    private readonly folder: Folder,
    /** An exam that gives way to another is graded, and that needs the keys. */
    private readonly readBanks: () => Promise<BankOf>,
  ) {}

  read(): Promise<KeptChanges | undefined> {
    return this.inTurn(async () => {
      const names = (await this.folder.list()).filter(isWaitingFile);
      if (names.length === 0) return undefined;
      const [files, bankOf, { takeInChanges }, { upgradeChanges }] = await Promise.all([
        readNumbered(this.folder, names),
        this.readBanks(),
        rules(),
        import('../../models/profile/upgrades'),
      ]);
      this.serial = files.at(-1)?.serial ?? 0;
      // A later release's file is left for that release.
      const newer = files.filter((file) => formatOf(file) > FORMAT_VERSION);
      const kept = files.filter((file) => !newer.includes(file)).map((file) => upgradeChanges(file, formatOf(file)));
      const own = (): Promise<void> => {
        this.known.push(...names.filter((name) => !newer.map(nameOf).includes(name)));
        this.changedEarlier = kept.flatMap(({ settings }) => (hasFields(settings) ? Object.keys(settings) : []));
        return Promise.resolve();
      };
      return {
        changes: kept.map((file) => ({
          id: String(file['id']),
          change: (profile) => takeInChanges(profile, file, bankOf),
        })),
        // In turn, because a write or a deletion that was asked for earlier knows nothing of these changes.
        markTakenIn: () => void this.inTurn(own),
      };
    });
  }

  /** Keeps what `shown` has and `stored` lacks, in place of what was kept before. `id` is that of the last change. */
  write(id: string, stored: Profile, shown: Profile): Promise<void> {
    return this.inTurn(async () => {
      if (id === this.lastWrittenId) return;
      const changes = (await rules()).describeChanges(stored, shown, this.changedEarlier);
      const file = { serial: ++this.serial, id, format: FORMAT_VERSION, ...changes };
      const name = nameOf(file);
      this.known.push(name);
      await this.folder.write(name, JSON.stringify(file));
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
      this.changedEarlier = [];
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
