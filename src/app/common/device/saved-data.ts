import type { ExamAttempt } from '../../models/exam/exam';
import { type Archive, NEW_PROFILE, type Profile } from '../../models/profile/profile';
import { FORMAT_VERSION, type Records } from '../../models/profile/records';
import {
  allPageKeys,
  archived,
  archivedRecords,
  formatOf,
  headValues,
  isWholePage,
  openHead,
  PAGE_SIZE,
  pageKeys,
} from '../../models/profile/stored-format';
import { COPY_UNREAD_KEY, revisionsIn, type StoredValues } from '../../models/profile/stored-keys';
import type { Database } from './database';
import type { PrivateCopy } from './private-copy';

/** Enough for a tab to find its own last write after a run of another tab's. */
const REVISIONS_KEPT = 50;
/** Few enough to be checked without holding up a tap. */
const PAGES_AT_A_TIME = 10;

/** The data was saved by a later release, and this one must not write over it. */
export class NewerData extends Error {}

/** A page of the archive is not whole. The next `read` repairs it. */
export class DamagedPage extends Error {}

/** What the database was last found to hold, or was given. */
interface Snapshot {
  /** The profile as the head keys hold it. */
  readonly head: Profile;
  /** All of the archived exams, or none if they have not been read. */
  readonly olderExams: readonly ExamAttempt[];
  /** The two together. */
  readonly profile: Profile;
  /** The latest revision under the database's own key. */
  readonly revision: string | undefined;
  /** An upgrade or a repair is only in memory until the next write, which replaces every key. */
  readonly isWritten: boolean;
}

function snapshotOf(head: Profile, olderExams: readonly ExamAttempt[], revision?: string, isWritten = true): Snapshot {
  const profile = olderExams.length > 0 ? { ...head, examAttempts: [...olderExams, ...head.examAttempts] } : head;
  return { head, olderExams, profile, revision, isWritten };
}

const areAllOf = (olderExams: readonly ExamAttempt[], archive: Archive): boolean =>
  olderExams.length === archive.examPages * PAGE_SIZE.examAttempts;

/** Keeps a profile in the database and, on a phone, in the private copy. Make one `read` or `write` at a time. */
export class SavedData {
  /** Ids of the latest changes that were written, newest first. */
  revisions: readonly string[] = [];
  /** Home needs none of the archived exams, so `read` leaves them out until this is set. */
  readsOlderExams = false;
  private snapshot?: Snapshot;
  private hasDamagedPage = false;
  /** The private copy may hold records that the database has lost, so it must not be written over. */
  private isCopyUnread = false;

  constructor(
    private readonly database: Database,
    /** Only a phone has one. */
    private readonly copy?: () => Promise<PrivateCopy>,
  ) {}

  get needsWriting(): boolean {
    return this.snapshot?.isWritten === false;
  }

  /** Reads one small key, and the rest only the first time or when another tab has written. */
  async read(): Promise<Profile> {
    const known = this.snapshot;
    const isCurrent = known && revisionsIn((await this.database.read(['revisions'])).values)[0] === known.revision;
    if (this.hasDamagedPage) this.snapshot = await this.openWhole();
    else this.snapshot = isCurrent ? known : await this.open(known);

    const { head, olderExams, revision } = this.snapshot;
    if (this.readsOlderExams && !areAllOf(olderExams, head.archive)) {
      this.snapshot = await this.readPages(pageKeys('examAttempts', head.archive), head.archive).then(
        (pages) => snapshotOf(head, archivedRecords('examAttempts', head.archive, pages), revision),
        (error: unknown) => {
          this.snapshot = known;
          if (error instanceof DamagedPage) return this.openWhole();
          throw error;
        },
      );
    }
    return this.snapshot.profile;
  }

  /**
   * Saves a profile made from the one last read, and returns it as stored. `changeIds`, newest first, become the latest
   * revisions. Returns undefined, with nothing written, if the database has to be read first.
   */
  async write(
    wanted: Profile,
    changeIds: readonly [string, ...string[]],
    startsNewHistory: boolean,
  ): Promise<Profile | undefined> {
    const before = this.snapshot;
    if (!before) return undefined;
    const replacesAll = startsNewHistory || !before.isWritten;
    const olderExams = replacesAll ? [] : before.olderExams;
    const keepsExams = !replacesAll && wanted.examAttempts === before.profile.examAttempts;
    let examAttempts = keepsExams ? before.head.examAttempts : wanted.examAttempts;
    if (!keepsExams && olderExams.length > 0) examAttempts = examAttempts.slice(olderExams.length);

    const { profile: head, pages } = archived({ ...wanted, examAttempts }, changeIds[0]);
    const revisions = [...changeIds, ...(startsNewHistory ? [] : this.revisions.slice(0, REVISIONS_KEPT))];
    const isCopyUnread = this.isCopyUnread && !startsNewHistory;
    const values = {
      ...pages,
      ...headValues(head, replacesAll ? undefined : before.head),
      ...(isCopyUnread && { [COPY_UNREAD_KEY]: true }),
      revisions,
    };
    if (!(await this.database.write(values, before.revision, replacesAll))) return undefined;

    this.revisions = revisions;
    this.isCopyUnread = isCopyUnread;
    if (head.archive === wanted.archive) {
      this.snapshot = { head, olderExams, profile: wanted, revision: changeIds[0], isWritten: true };
    } else {
      const justArchived = examAttempts.slice(0, examAttempts.length - head.examAttempts.length);
      const allOlder = areAllOf(olderExams, wanted.archive) ? [...olderExams, ...justArchived] : [];
      this.snapshot = snapshotOf(head, allOlder, changeIds[0]);
    }
    return this.snapshot.profile;
  }

  /** Everything in a profile made from the one last read, with what is archived. */
  async records({ settings, cardStates, answers, examAttempts, archive }: Profile): Promise<Records> {
    const recentExams = examAttempts.slice(this.snapshot?.olderExams.length);
    const pages = await this.readPages(allPageKeys(archive), archive);
    return {
      settings,
      cardStates,
      examAttempts: [...archivedRecords('examAttempts', archive, pages), ...recentExams],
      answers: [...archivedRecords('answers', archive, pages), ...answers],
    };
  }

  /** Brings the phone's private copy up to what was last written. */
  async updateCopy(): Promise<void> {
    if (!this.copy || !this.snapshot?.isWritten || this.isCopyUnread) return;
    const { head, revision } = this.snapshot;
    if (!revision) return;
    const readPages = (keys: string[]): Promise<StoredValues> => this.readPages(keys, head.archive);
    await (await this.copy()).write(revision, head, readPages);
  }

  /** The profile in the phone's private copy, to show while the database cannot be read. Undefined unless it is whole. */
  async profileInCopy(): Promise<Profile | undefined> {
    const { losses: _losses, ...copy } = await this.readCopy();
    if (revisionsIn(copy).length === 0 || formatOf(copy) > FORMAT_VERSION) return undefined;
    const profile = (await import('../../models/profile/repair')).repair(copy);
    return profile.losses ? undefined : profile;
  }

  private async open(known?: Snapshot): Promise<Snapshot> {
    const { values, keys } = await this.database.readHead();
    // On a phone, the system may have evicted the database, or brought the private copy from another phone.
    const isNew = keys.length === 0 && Object.keys(await this.readCopy()).length === 0;
    const head = isNew ? NEW_PROFILE : openHead(values, keys);
    if (!head) return this.openWhole();
    this.revisions = revisionsIn(values);
    const isSameArchive = known?.head.archive.id === head.archive.id && areAllOf(known.olderExams, head.archive);
    return snapshotOf(head, isSameArchive ? known.olderExams : [], this.revisions[0]);
  }

  /** Upgrades and repairs. That is rare, so its code is loaded only now. */
  private async openWhole(): Promise<Snapshot> {
    const [{ values, keys }, { repair, withJournalApplied }] = await Promise.all([
      this.database.read(),
      import('../../models/profile/repair'),
    ]);
    const stored = keys.length > 0 ? withJournalApplied(values) : await this.readCopy();
    if (formatOf(stored) > FORMAT_VERSION) {
      this.snapshot = undefined;
      throw new NewerData();
    }

    let profile = repair(stored);
    this.isCopyUnread = false;
    // Every write leaves revisions, so a store without them may have lost more than it can tell.
    const mayHaveGaps = profile.losses || COPY_UNREAD_KEY in stored || revisionsIn(stored).length === 0;
    if (keys.length > 0 && mayHaveGaps) {
      const copy = await this.readCopy().catch(() => undefined);
      this.isCopyUnread = !copy;
      if (copy && Object.keys(copy).length > 0) profile = repair(stored, copy);
    }
    this.hasDamagedPage = false;
    this.revisions = revisionsIn(stored);
    return snapshotOf(profile, [], revisionsIn(values)[0], false);
  }

  private async readCopy(): Promise<StoredValues> {
    return this.copy ? (await this.copy()).read() : {};
  }

  /** Rejects unless each is whole, and the database still has this archive. */
  private async readPages(keys: readonly string[], archive: Archive): Promise<StoredValues> {
    const pages: Record<string, unknown> = {};
    for (let start = 0; start < keys.length; start += PAGES_AT_A_TIME) {
      const some = keys.slice(start, start + PAGES_AT_A_TIME);
      const { archive: stored, ...values } = (await this.database.read([...some, 'archive'])).values;
      const isSameArchive = (stored as Archive | undefined)?.id === archive.id;
      if (!isSameArchive || !some.every((key) => isWholePage(key, values[key]))) {
        this.hasDamagedPage = true;
        throw new DamagedPage();
      }
      Object.assign(pages, values);
    }
    return pages;
  }
}
