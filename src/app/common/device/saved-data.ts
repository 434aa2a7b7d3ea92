import * as v from 'valibot';
import type { Profile } from '../../models/profile/profile';
import type { Records } from '../../models/profile/records';
import {
  archived,
  changedValues,
  HEAD_KEYS,
  isPageKey,
  openProfile,
  type PageReader,
  salvagedProfile,
  type StoredValues,
  wholeLog,
} from '../../models/profile/stored-format';
import type { KeyValue } from './key-value';
import type { PrivateCopy } from './private-copy';

/** Enough for a tab to find its own last write after a run of another tab's. */
const REVISIONS_KEPT = 50;
const Revisions = v.fallback(v.array(v.string()), []);
const Journal = v.fallback(v.record(v.string(), v.unknown()), {});

/**
 * Keeps a profile in key-value storage, where one change touches several keys.
 *
 * A change is first written whole, under the key `journal`; from then on it is saved. It is then copied to its own
 * keys, and the journal removed. Reading lays a journal that was left behind over the keys, so an interruption
 * anywhere gives either the old profile or the new one.
 *
 * Call `read` and then `write` inside one `KeyValue.exclusively`.
 */
export class SavedData {
  /** The head keys as last read or written, and the profile that they hold, if they hold a usable one. */
  private head: StoredValues = {};
  private profile?: Profile;
  /** Values that are not yet under their own keys. */
  private journal: StoredValues = {};
  /** Ids of the latest writes, newest first. */
  revisions: readonly string[] = [];

  constructor(
    private readonly storage: KeyValue,
    /** Loaded when first needed, to keep its plugin out of start-up. */
    private readonly copy?: () => Promise<PrivateCopy>,
  ) {}

  get isEmpty(): boolean {
    return Object.values(this.head).every((value) => value === null);
  }

  /** After a read that found the data damaged. */
  get salvaged(): Profile {
    return salvagedProfile(this.head);
  }

  /** Reads two small keys, and the rest only when another tab has written. */
  async read(): Promise<Profile> {
    this.journal = v.parse(Journal, await this.storage.get('journal'));
    const revisions = v.parse(Revisions, await this.value('revisions'));
    if (this.profile && revisions[0] && revisions[0] === this.revisions[0]) return this.profile;

    this.profile = undefined;
    this.revisions = revisions;
    await this.readHead();
    if (this.isEmpty && this.copy) {
      // The system may have evicted the database. The copy stands in as a journal, which the next write applies.
      this.journal = await (await this.copy()).read();
      await this.readHead();
    }
    return (this.profile = await openProfile(this.head, this.readPages));
  }

  /**
   * Returns the profile as stored, its older answers archived. `ids` become the latest revisions, newest first.
   * `replacesLog` drops the pages that were there.
   */
  async write(wanted: Profile, ids: readonly [string, ...string[]], replacesLog: boolean): Promise<Profile> {
    const { profile, pages } = archived(wanted, ids[0]);
    const changed = changedValues(this.head, profile);
    if (!replacesLog && Object.keys({ ...this.journal, ...changed }).length === 0) return profile;

    const oldKeys = replacesLog ? [...(await this.storage.keys()), ...Object.keys(this.journal)] : [];
    const dropped = Object.fromEntries(oldKeys.filter(isPageKey).map((key) => [key, null]));
    const revisions = [...ids, ...this.revisions].slice(0, REVISIONS_KEPT);
    const journal = { ...this.journal, ...dropped, ...pages, ...changed, revisions };
    await this.put('journal', journal);
    Object.assign(this, { journal, revisions, profile, head: { ...this.head, ...changed } });

    try {
      for (const [key, value] of Object.entries(journal)) await this.put(key, value);
      await this.put('journal', null);
      this.journal = {};
    } catch {
      // The change is safe in the journal, and the next write finishes the job.
    }
    return profile;
  }

  /** Everything in `profile`, with its archived answers. */
  async records(profile: Profile): Promise<Records> {
    const { settings, cardStates, examAttempts } = profile;
    return { settings, cardStates, examAttempts: [...examAttempts], answers: await wholeLog(profile, this.readPages) };
  }

  /** Brings the phone's private copy up to what was last written. */
  async updateCopy(): Promise<void> {
    const [revision] = this.revisions;
    if (!this.copy || !this.profile || !revision) return;
    await (await this.copy()).write(revision, this.head, this.profile.archive, this.readPages);
  }

  private async readHead(): Promise<void> {
    const entries = HEAD_KEYS.map(async (key): Promise<[string, unknown]> => [key, await this.value(key)]);
    this.head = Object.fromEntries(await Promise.all(entries));
  }

  private readonly readPages: PageReader = (keys) => Promise.all(keys.map((key) => this.value(key)));

  private value(key: string): Promise<unknown> {
    return key in this.journal ? Promise.resolve(this.journal[key]) : this.storage.get(key);
  }

  /** Tries twice. */
  private put(key: string, value: unknown): Promise<unknown> {
    const attempt = (): Promise<unknown> => (value === null ? this.storage.remove(key) : this.storage.set(key, value));
    return attempt().catch(attempt);
  }
}
