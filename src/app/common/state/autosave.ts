import { BehaviorSubject, Subject } from 'rxjs';
import { NEW_PROFILE, type Profile } from '../../models/profile/profile';
import type { Records } from '../../models/profile/records';
import { UnusableData } from '../../models/profile/stored-format';
import { newId } from '../device/chance';
import type { KeyValue } from '../device/key-value';
import type { SavedData } from '../device/saved-data';

/** A pure function, because it runs again if the stored profile turns out not to be the one that it was made on. */
export type Change = (profile: Profile) => Profile;
export type StorageProblem = 'unreadable' | 'unsaved' | UnusableData['reason'];

/**
 * Shows each change at once, and saves it afterwards. The profile on show is always the stored one plus the changes
 * still to be saved. That one rule covers a failed read, a failed write and a second tab: when storage is next read,
 * the waiting changes are laid over whatever it holds.
 */
export class Autosave {
  readonly profile = new BehaviorSubject(NEW_PROFILE);
  readonly problem = new BehaviorSubject<StorageProblem | null>(null);
  /** Emits after each read that succeeds, and after each write of a change. */
  readonly reads = new Subject<void>();
  readonly writes = new Subject<void>();

  private stored = NEW_PROFILE;
  private waiting: { readonly id: string; readonly change: Change }[] = [];
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValue,
    private readonly data: SavedData,
  ) {}

  /** Resolves to whether the change has been saved. If not, it waits for the next attempt. */
  apply(change: Change): Promise<boolean> {
    this.waiting.push({ id: newId(), change });
    this.profile.next(change(this.profile.value));
    return this.sync();
  }

  /** Takes in what other tabs wrote, and saves what is waiting. */
  sync(): Promise<boolean> {
    return this.attempt(async () => {
      await this.read();
      if (this.waiting.length > 0 || !this.data.isEmpty) await this.write();
    });
  }

  /** For reset and import: all or nothing, and shown only once saved. Nothing else may write over damaged data. */
  async replace(change: Change): Promise<boolean> {
    const id = newId();
    const written = await this.attempt(async () => {
      await this.read().catch((error: unknown) => {
        if (!(error instanceof UnusableData && error.reason === 'damaged')) throw error;
        this.rebase(this.data.salvaged, 0);
      });
      await this.write({ id, change });
    });
    // A write can land and still report failure.
    if (!written) await this.sync();
    await this.updateCopy();
    return this.data.revisions.includes(id);
  }

  /** Rejects unless the whole history could be read. Unsaved changes are included. */
  records(): Promise<Records> {
    return this.inTurn(async () => {
      await this.read();
      return this.data.records(this.profile.value);
    });
  }

  /** A failure leaves the earlier copy whole, and the next call catches up. */
  updateCopy(): Promise<void> {
    return this.inTurn(() => this.data.updateCopy()).catch(() => undefined);
  }

  private async read(): Promise<void> {
    const stored = await this.data.read();
    const landed = this.waiting.findLastIndex(({ id }) => this.data.revisions.includes(id));
    if (stored !== this.stored || landed >= 0) this.rebase(stored, landed + 1);
    this.reads.next();
  }

  private async write(replacement?: { id: string; change: Change }): Promise<void> {
    const shown = this.profile.value;
    const count = this.waiting.length;
    // A replacement settles the waiting changes too: should it land unreported, they must not be laid over it.
    const last = this.waiting.at(-1)?.id ?? newId();
    const ids = replacement ? ([replacement.id, last] as const) : ([last] as const);
    const stored = await this.data
      .write(replacement?.change(shown) ?? shown, ids, !!replacement)
      .catch((cause: unknown) => {
        throw new WriteFailure('Could not save', { cause });
      });
    this.rebase(stored, count);
    if (count > 0 || replacement) this.writes.next();
  }

  /** Moves on to a stored profile that includes the first `saved` waiting changes. */
  private rebase(stored: Profile, saved: number): void {
    this.stored = stored;
    this.waiting = this.waiting.slice(saved);
    const profile = this.waiting.reduce((changed, { change }) => change(changed), stored);
    if (profile !== this.profile.value) this.profile.next(profile);
  }

  private async attempt(work: () => Promise<void>): Promise<boolean> {
    const problem = await this.inTurn(work).then(() => null, problemOf);
    this.problem.next(problem);
    return problem === null;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(() => this.storage.exclusively(work));
    this.queue = result.catch(() => undefined);
    return result;
  }
}

class WriteFailure extends Error {}

function problemOf(error: unknown): StorageProblem {
  if (error instanceof UnusableData) return error.reason;
  return error instanceof WriteFailure ? 'unsaved' : 'unreadable';
}
