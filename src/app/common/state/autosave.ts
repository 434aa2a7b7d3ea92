import { BehaviorSubject, firstValueFrom, from, Subject, timeout } from 'rxjs';
import { type Change, NEW_PROFILE, type Profile } from '../../models/profile/profile';
import type { Fields, Records } from '../../models/profile/records';
import type { StorageProblem } from '../../models/profile/storage-problem';
import { newId } from '../device/chance';
import type { Database } from '../device/database';
import { inTurns } from '../device/in-turns';
import type { PrivateCopy } from '../device/private-copy';
import { DamagedPage, NewerData, SavedData } from '../device/saved-data';
import type { KeptChanges, WaitingChange, WaitingFile } from '../device/waiting-file';

/** How long start-up waits for the phone's files. */
export const FILES_PATIENCE_MS = 3000;

export class StorageFailure extends Error {
  constructor(
    readonly problem: StorageProblem,
    cause?: unknown,
  ) {
    super(`Storage problem: ${problem}`, { cause });
  }
}

function problemOf(error: unknown): StorageProblem {
  if (error instanceof StorageFailure) return error.problem;
  return error instanceof NewerData ? 'newer' : 'unreadable';
}

/** What a phone keeps outside the database. Loaded apart, to keep its plugin out of the web version's start-up. */
export type PhoneFiles = () => Promise<{ readonly privateCopy: PrivateCopy; readonly waitingFile: WaitingFile }>;

/** What the profile on show rests on. Until the database has been read, that is the phone's copy or only the defaults. */
export type Source = 'defaults' | 'copy' | 'database';

/**
 * Shows each change at once, and saves it afterwards. The profile on show is always the stored one plus the changes
 * still to be saved. That one rule covers a failed read, a failed write and a second tab: when storage is next read,
 * the waiting changes are laid over whatever it holds.
 */
export class Autosave {
  readonly profile = new BehaviorSubject(NEW_PROFILE);
  readonly source = new BehaviorSubject<Source>('defaults');
  readonly problem = new BehaviorSubject<StorageProblem | null>(null);
  /** Whether changes that the database would not take outlive a kill: on a phone, while its files can be written. */
  readonly keepsWaitingChanges: BehaviorSubject<boolean>;
  /** Emits after each read that succeeds, and after each write of a change. */
  readonly reads = new Subject<void>();
  readonly writes = new Subject<void>();

  private readonly data: SavedData;
  private readonly inTurn = inTurns();
  private stored = NEW_PROFILE;
  private waiting: WaitingChange[] = [];
  /** A sync that has yet to start. It will serve whoever else asks meanwhile. */
  private nextSync?: Promise<boolean>;
  private copyReading?: Promise<void>;
  private hasStarted = false;
  private wasAskedToReplace = false;

  constructor(
    private readonly database: Database,
    private readonly phoneFiles?: PhoneFiles,
  ) {
    this.data = new SavedData(
      database,
      phoneFiles && (async (): Promise<PrivateCopy> => (await phoneFiles()).privateCopy),
    );
    this.keepsWaitingChanges = new BehaviorSubject(!!phoneFiles);
    database.onStall = (mode): void => this.report(mode === 'readonly' ? 'unreadable' : 'unsaved');
  }

  get hasWaitingChanges(): boolean {
    return this.waiting.length > 0;
  }

  /** Resolves to whether the change has been saved. If not, it waits for the next attempt. */
  apply(change: Change): Promise<boolean> {
    const changed = change(this.profile.value);
    this.waiting.push({ id: newId(), change });
    this.profile.next(changed);
    if (this.problem.value) void this.keepWaitingChanges();
    return this.sync();
  }

  /** Takes in what other tabs wrote, and saves what is waiting. */
  sync(): Promise<boolean> {
    return (this.nextSync ??= this.attempt(async () => {
      this.nextSync = undefined;
      // A write notices by itself that another tab has written, so an ordinary change is a single transaction.
      if (this.waiting.length === 0 || this.problem.value) await this.read();
      while (this.waiting.length > 0 || this.data.needsWriting) {
        if (await this.write()) break;
        await this.read();
      }
    }).then((problem) => problem === null));
  }

  /** From now on, the profile also holds the archived exams. */
  async includeOlderExams(): Promise<void> {
    const { archive } = this.stored;
    if (this.data.readsOlderExams) return;
    this.data.readsOlderExams = true;
    if (archive.examPages > 0) await this.attempt(() => this.read()).then(() => this.data.needsWriting && this.sync());
  }

  /** For reset and restore: all or nothing, and shown only once saved. Rejects with a `StorageFailure` if it is not. */
  async replace(change: Change): Promise<void> {
    this.wasAskedToReplace = true;
    const replacement = { id: newId(), change };
    const isSaved = (): boolean => this.data.revisions.includes(replacement.id);
    const problem = await this.attempt(async () => {
      do await this.read();
      while (!isSaved() && !(await this.write(replacement)));
    });
    // A write can land and still report failure.
    if (problem) await this.sync();
    if (!isSaved()) throw new StorageFailure(problem ?? 'unsaved');
    await this.phoneFiles?.()
      .then(({ waitingFile }) => waitingFile.deleteAll())
      .catch(() => undefined);
    await this.updateCopy();
  }

  /** The whole history on show, with what is unsaved. Rejects with a `StorageFailure` if it cannot be read. */
  async records(): Promise<Records> {
    const readAll = async (): Promise<Records> => {
      await this.read();
      return this.data.records(this.profile.value);
    };
    try {
      return await this.inTurn(() =>
        readAll().catch((error: unknown) =>
          error instanceof DamagedPage ? readAll() : Promise.reject(error as Error),
        ),
      );
    } catch (error) {
      if (this.source.value !== 'copy') throw new StorageFailure(problemOf(error), error);
      const { settings, cardStates, answers, examAttempts } = this.profile.value;
      return { settings, cardStates, answers: [...answers], examAttempts: [...examAttempts] };
    } finally {
      if (this.data.needsWriting) void this.sync();
    }
  }

  /** What is waiting, as data. */
  async waitingChanges(): Promise<Fields> {
    const { describeChanges } = await import('../../models/profile/waiting-changes');
    return describeChanges(this.stored, this.profile.value);
  }

  /** While the database has not been read, shows the phone's copy in its place. Nothing is written from that. */
  showCopy(): Promise<void> {
    const show = async (): Promise<void> => {
      if (this.source.value !== 'defaults') return;
      const copy = await this.data.profileInCopy().catch(() => undefined);
      if (!copy || this.source.value !== 'defaults') return;
      this.rebase(copy, 0);
      this.source.next('copy');
    };
    return (this.copyReading ??= show().finally(() => (this.copyReading = undefined)));
  }

  /** A failure leaves the earlier copy whole, and the next call catches up. */
  async updateCopy(): Promise<void> {
    // A write that is under way comes first. The copy is then made out of turn, so that it never holds up an answer.
    await this.inTurn(() => Promise.resolve());
    await this.data.updateCopy().catch((error: unknown) => error instanceof DamagedPage && this.sync());
  }

  /** On a phone, puts what is waiting in a file. It does not wait its turn, because the database may be hanging. */
  async keepWaitingChanges(): Promise<void> {
    if (!this.phoneFiles || !this.hasStarted || this.problem.value === 'newer') return;
    const isKept = await this.phoneFiles()
      .then(({ waitingFile }) => {
        const last = this.waiting.at(-1);
        return last ? waitingFile.write(last.id, this.stored, this.profile.value) : waitingFile.deleteSaved();
      })
      .then(
        () => true,
        () => false,
      );
    this.keepsWaitingChanges.next(isKept);
  }

  /** Takes in what an earlier run kept. Whatever cannot be read now stays in its file for the next start. */
  private async takeInKeptChanges(phoneFiles: PhoneFiles): Promise<void> {
    const reading = phoneFiles().then(({ waitingFile }) => waitingFile.read());
    const kept = await firstValueFrom(from(reading).pipe(timeout(FILES_PATIENCE_MS))).catch(() => {
      reading.then((late) => late && this.takeInLate(late)).catch(() => undefined);
    });
    if (!kept) return;
    this.waiting.unshift(...kept.changes);
    this.rebase(this.stored, 0);
    kept.markTakenIn();
  }

  /** Start-up went on without them, so they join the queue as new changes. They must not undo a reset or a restore. */
  private async takeInLate(kept: KeptChanges): Promise<void> {
    // The first read tells which of them have already been saved.
    await this.inTurn(() => Promise.resolve());
    if (this.wasAskedToReplace) return;
    for (const { id, change } of kept.changes) if (!this.data.revisions.includes(id)) void this.apply(change);
    kept.markTakenIn();
  }

  private async read(): Promise<void> {
    const stored = await this.data.read();
    const landed = this.waiting.findLastIndex(({ id }) => this.data.revisions.includes(id));
    if (stored !== this.stored || landed >= 0) this.rebase(stored, landed + 1);
    if (this.source.value !== 'database') this.source.next('database');
    this.reads.next();
  }

  /** Tries twice. Resolves to false if the database has to be read first. */
  private async write(replacement?: WaitingChange): Promise<boolean> {
    const shown = this.profile.value;
    const count = this.waiting.length;
    // A replacement settles the waiting changes too: should it land unreported, they must not be laid over it.
    const [latest = newId(), ...earlier] = [...this.waiting, ...(replacement ? [replacement] : [])]
      .map(({ id }) => id)
      .reverse();
    const wanted = replacement?.change(shown) ?? shown;
    const write = (): Promise<Profile | undefined> => this.data.write(wanted, [latest, ...earlier], !!replacement);
    const stored = await write()
      .catch(write)
      .catch((cause: unknown) => {
        throw new StorageFailure((cause as Error | null)?.name === 'QuotaExceededError' ? 'full' : 'unsaved', cause);
      });
    if (!stored) return false;
    this.rebase(stored, count);
    this.writes.next();
    return true;
  }

  /** Moves on to a stored profile that includes the first `saved` waiting changes. */
  private rebase(stored: Profile, saved: number): void {
    this.stored = stored;
    this.waiting = this.waiting.slice(saved);
    const profile = this.waiting.reduce((changed, { change }) => change(changed), stored);
    if (profile !== this.profile.value) this.profile.next(profile);
  }

  private attempt(work: () => Promise<void>): Promise<StorageProblem | null> {
    const start = async (): Promise<void> => {
      if (this.phoneFiles) await this.takeInKeptChanges(this.phoneFiles);
      this.hasStarted = true;
      await work();
    };
    return this.inTurn(async () => {
      // The first read is already under way, and asking for a lock would only delay it.
      const problem = await (this.hasStarted ? this.database.stayAwake(work) : start()).then(() => null, problemOf);
      this.report(problem);
      return problem;
    });
  }

  private report(problem: StorageProblem | null): void {
    if (problem !== this.problem.value) this.problem.next(problem);
    if (problem === 'unreadable') void this.showCopy();
    if (problem || this.waiting.length === 0) void this.keepWaitingChanges();
  }
}
