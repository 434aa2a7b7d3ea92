import { Storage } from '@ionic/storage-angular';
import { firstValueFrom, from, timeout } from 'rxjs';
import type { KeyValue } from './key-value';

/** An open that never answers leaves every call pending. A write may be a whole imported history. */
const PATIENCE_MS = { read: 8000, write: 60_000 } as const;
/** localForage's name for IndexedDB. */
const INDEXED_DB = 'asyncStorage';

/** What Ionic Storage wraps. */
interface LocalForage {
  setDriver(driver: string): Promise<void>;
}

/** Ionic Storage on IndexedDB alone: its fallback would show an empty localStorage to a learner whose data is here. */
export class Database implements KeyValue {
  private storage?: Storage;
  private connection?: Promise<Storage>;

  get(key: string): Promise<unknown> {
    return this.call((storage) => storage.get(key), PATIENCE_MS.read);
  }

  set(key: string, value: unknown): Promise<unknown> {
    return this.call((storage) => storage.set(key, value), PATIENCE_MS.write);
  }

  remove(key: string): Promise<unknown> {
    return this.call((storage) => storage.remove(key), PATIENCE_MS.write);
  }

  keys(): Promise<string[]> {
    return this.call((storage) => storage.keys(), PATIENCE_MS.read);
  }

  exclusively<T>(work: () => Promise<T>): Promise<T> {
    // Browsers offer locks to secure pages only.
    if (!isSecureContext) return work();
    return navigator.locks.request('saved-data', { signal: AbortSignal.timeout(PATIENCE_MS.write) }, work);
  }

  /** Asks the browser not to evict the data when space runs short. It may refuse, or have no way to be asked. */
  async askToPersist(): Promise<void> {
    if ('storage' in navigator) await navigator.storage.persist().catch(() => false);
  }

  private async call<T>(action: (storage: Storage) => Promise<T>, patienceMs: number): Promise<T> {
    this.connection ??= this.connect();
    try {
      return await firstValueFrom(from(this.connection.then(action)).pipe(timeout(patienceMs)));
    } catch (error) {
      this.connection = undefined;
      throw error;
    }
  }

  /** Starts the same instance again after a failure: one whose open failed or hung breaks every instance made later. */
  private async connect(): Promise<Storage> {
    if (!this.storage) return (this.storage = new Storage({ driverOrder: [INDEXED_DB] })).create();
    await (this.storage['_db'] as LocalForage).setDriver(INDEXED_DB);
    return this.storage;
  }
}
