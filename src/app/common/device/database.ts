import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import { HEAD_KEYS, revisionsIn, type StoredValues } from '../../models/profile/stored-keys';

/** Ionic Storage's names, under which release 1.0 saved. */
const NAME = '_ionicstorage';
const STORE = '_ionickv';
/** How long the database may go without a sign of life before the learner is warned, and before it is given up. */
export const SILENCE_MS = { warning: 3000, limit: 8000 } as const;

type Mode = 'readonly' | 'readwrite';
/** Calls `alive` as each request succeeds, so that a long transaction is not taken for a hung one. */
type Work<M extends Mode, T> = (
  store: IDBPObjectStore<unknown, [typeof STORE], typeof STORE, M>,
  alive: () => void,
) => Promise<T>;

export interface Contents {
  /** Those of the keys asked for that exist. */
  readonly values: StoredValues;
  /** The name of every key in the database. */
  readonly keys: readonly string[];
}

const reading =
  (wanted?: readonly string[]): Work<'readonly', Contents> =>
  async (store, alive) => {
    const entry = async (key: string): Promise<[string, unknown]> => [key, await store.get(key).finally(alive)];
    const listing = store.getAllKeys().then((keys) => keys.filter((key) => typeof key === 'string'));
    const entries = wanted ? Promise.all(wanted.map(entry)) : listing.then((keys) => Promise.all(keys.map(entry)));
    const [keys, found] = await Promise.all([listing, entries]);
    return { keys, values: Object.fromEntries(found.filter(([, value]) => value !== undefined && value !== null)) };
  };

/** IndexedDB. Each call is one transaction, and a connection that has closed, failed or hung is opened anew. */
export class Database {
  /** Told when a call has gone quiet. The call may still succeed. */
  onStall?: (mode: Mode) => void;
  private connection?: Promise<IDBPDatabase>;
  private headReadAhead?: Promise<Contents>;
  /** Those that have not finished. One that hangs would hold up every later one, so it is aborted. */
  private readonly transactions = new Set<{ abort(): void }>();

  constructor(private readonly open = openDB) {}

  /** Starts the first `readHead` now, so that the database works while Angular starts. */
  readAhead(): void {
    this.headReadAhead = this.transact('readonly', reading(HEAD_KEYS), () => undefined);
    // `readHead` reports the failure.
    this.headReadAhead.catch(() => undefined);
  }

  readHead(): Promise<Contents> {
    const started = this.headReadAhead;
    this.headReadAhead = undefined;
    return started ? this.watched('readonly', () => started) : this.read(HEAD_KEYS);
  }

  /** With no `keys`, reads everything. */
  read(keys?: readonly string[]): Promise<Contents> {
    return this.watched('readonly', (alive) => this.transact('readonly', reading(keys), alive));
  }

  /**
   * Writes all of `values` or none. Resolves to false, with nothing written, if the latest stored revision is no longer
   * `revision`: another tab has written. `replacesAll` removes every other key.
   */
  write(values: StoredValues, revision: string | undefined, replacesAll: boolean): Promise<boolean> {
    const writing: Work<'readwrite', boolean> = async (store, alive) => {
      const revisions: unknown = await store.get('revisions').finally(alive);
      if (revisionsIn({ revisions })[0] !== revision) return false;
      if (replacesAll) await store.clear();
      const put = async ([key, value]: [string, unknown]): Promise<unknown> =>
        (value === null ? store.delete(key) : store.put(value, key)).finally(alive);
      await Promise.all(Object.entries(values).map(put));
      return true;
    };
    return this.watched('readwrite', (alive) => this.transact('readwrite', writing, alive));
  }

  /** Browsers do not freeze a hidden tab that holds a lock. Tabs share this one, so none waits for another. */
  stayAwake<T>(work: () => Promise<T>): Promise<T> {
    return 'locks' in navigator ? navigator.locks.request('saved-data', { mode: 'shared' }, work) : work();
  }

  /** Asks the browser not to evict the data when space runs short. It may refuse, or have no way to be asked. */
  async askToPersist(): Promise<void> {
    if ('storage' in navigator) await navigator.storage.persist().catch(() => false);
  }

  private async watched<T>(mode: Mode, call: (alive: () => void) => Promise<T>): Promise<T> {
    let timers: ReturnType<typeof setTimeout>[] = [];
    let isOver = false;
    try {
      return await new Promise<T>((resolve, reject) => {
        const alive = (): void => {
          timers.forEach(clearTimeout);
          if (isOver) return;
          timers = [
            setTimeout(() => this.onStall?.(mode), SILENCE_MS.warning),
            setTimeout(() => reject(new DOMException('No answer', 'TimeoutError')), SILENCE_MS.limit),
          ];
        };
        alive();
        call(alive).then(resolve, reject);
      });
    } catch (error) {
      this.disconnect();
      throw error;
    } finally {
      isOver = true;
      timers.forEach(clearTimeout);
    }
  }

  private async transact<M extends Mode, T>(mode: M, work: Work<M, T>, alive: () => void): Promise<T> {
    const connection = (this.connection ??= this.connect());
    const database = await connection;
    if (connection !== this.connection) throw new DOMException('The connection was given up', 'AbortError');
    const transaction = database.transaction(STORE, mode);
    this.transactions.add(transaction);
    const done = transaction.done.finally(() => this.transactions.delete(transaction));
    try {
      return (await Promise.all([work(transaction.objectStore(STORE), alive), done]))[0];
    } catch (error) {
      this.abortTransactions();
      // When the disk is full, the requests only say that they were aborted.
      throw transaction.error ?? error;
    }
  }

  /** Takes the database at whatever version it has. */
  private async connect(version?: number): Promise<IDBPDatabase> {
    const database = await this.open(NAME, version, {
      upgrade: (created) => created.createObjectStore(STORE),
      blocking: () => this.disconnect(),
      terminated: () => this.disconnect(),
    });
    if (database.objectStoreNames.contains(STORE)) return database;
    database.close();
    return this.connect(database.version + 1);
  }

  private disconnect(): void {
    this.abortTransactions();
    this.connection?.then((database) => database.close()).catch(() => undefined);
    this.connection = undefined;
  }

  private abortTransactions(): void {
    for (const transaction of this.transactions) {
      try {
        transaction.abort();
      } catch {
        // It has ended already, or is being committed.
      }
    }
    this.transactions.clear();
  }
}

declare global {
  /** The app's one database. `src/read-ahead.ts` makes it, and shares no module with the rest of the app. */
  var appDatabase: Database;
}
