// A device for unit tests: IndexedDB by fake-indexeddb, a folder in memory, and faults in both.
import 'fake-indexeddb/auto';
import { forceCloseDatabase } from 'fake-indexeddb';
import { openDB, unwrap } from 'idb';
import { Database } from '../app/common/device/database';

/**
 * Decides what becomes of each call to the database or the folder. `plan(call, index)` returns nothing to let it work,
 * 'reject', 'full', 'die' (the app is killed: no later call works), 'close' (the system closes the connection), 'hang',
 * or, for a file or a `commit`, 'land-and-reject' (it takes effect, and still fails).
 */
export class Faults {
  calls = [];
  isDead = false;
  private plan = (_call, _index) => undefined;

  /** Also starts counting calls afresh. With no plan, calls work again. */
  follow(plan = (_call, _index) => undefined) {
    this.plan = plan;
    this.calls = [];
  }

  get writes() {
    return this.calls.filter(({ isWrite }) => isWrite);
  }

  /** The fault that this call meets, if any. */
  meet(call) {
    const fault = this.isDead ? 'reject' : this.plan(call, this.calls.push(call) - 1);
    if (fault === 'die') this.isDead = true;
    return fault;
  }
}

const errorOf = (fault) => new DOMException(fault, fault === 'full' ? 'QuotaExceededError' : 'UnknownError');

const faultsByConnection = new WeakMap();
const { count } = IDBObjectStore.prototype;
for (const name of ['get', 'getAllKeys', 'put', 'delete', 'clear']) {
  const real = IDBObjectStore.prototype[name];
  IDBObjectStore.prototype[name] = function (...args) {
    const { db, mode } = this.transaction;
    const call = { name, key: args.at(-1), isWrite: mode === 'readwrite', inDatabase: true };
    const fault = faultsByConnection.get(db)?.meet(call);
    if (fault === 'hang') {
      // A transaction lasts as long as it has a request, and this one's first never answers.
      const keepAlive = () => (count.call(this).onsuccess = keepAlive);
      keepAlive();
      return new IDBRequest();
    }
    if (fault === 'close') forceCloseDatabase(db);
    if (fault) throw errorOf(fault);
    return real.apply(this, args);
  };
}

/** What outlives the app, and what its tabs share: the database and the private files. */
export class Device {
  files;
  private readonly factory = new IDBFactory();
  private readonly seeded;

  constructor(values = {}, files = {}) {
    this.files = new Map(Object.entries(files));
    this.seeded = this.change(values);
  }

  open(...args) {
    globalThis.indexedDB = this.factory;
    return openDB(...args);
  }

  private async transact(work) {
    await this.seeded;
    const database = await this.open('_ionicstorage', 2, { upgrade: (made) => made.createObjectStore('_ionickv') });
    const { store, done } = database.transaction('_ionickv', 'readwrite');
    const [result] = await Promise.all([work(store), done]);
    database.close();
    return result;
  }

  /** Behind the app's back. Null removes a key. */
  change(values) {
    const put = (store, [key, value]) => (value === null ? store.delete(key) : store.put(value, key));
    return this.transact((store) => Promise.all(Object.entries(values).map((entry) => put(store, entry))));
  }

  async stored() {
    const [keys, values] = await this.transact((store) => Promise.all([store.getAllKeys(), store.getAll()]));
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }

  async clone() {
    return new Device(await this.stored(), Object.fromEntries(this.files));
  }

  /** The phone after the system has reclaimed the WebView's storage, or a new one after a direct transfer. */
  withFilesOnly() {
    return new Device({}, Object.fromEntries(this.files));
  }

  /** The app's own `Database`, as one run of the app has it. */
  async database(faults) {
    await this.seeded;
    const connections = [];
    const database = new Database(async (...args) => {
      const fault = faults.meet({ name: 'open', inDatabase: true });
      if (fault === 'hang') await new Promise(() => undefined);
      if (fault) throw errorOf(fault);
      const connection = await this.open(...args);
      faultsByConnection.set(unwrap(connection), faults);
      connections.push(connection);
      return connection;
    });
    const write = database.write.bind(database);
    database.write = async (...args) => {
      const isWritten = await write(...args);
      const fault = isWritten && faults.meet({ name: 'commit', isWrite: true, inDatabase: true });
      if (fault === 'land-and-reject' || fault === 'die') throw errorOf(fault);
      return isWritten;
    };
    // The lock is one for the whole process, and only keeps a browser awake.
    database.stayAwake = (work) => work();
    return { database, closeSilently: () => connections.forEach((connection) => connection.close()) };
  }

  /** A `Folder` in which a kill leaves half of the file being written. */
  folder(faults) {
    const { files } = this;
    const run = async (call, effect, whenKilled = () => undefined) => {
      const fault = faults.meet(call);
      if (!fault) return effect();
      if (fault === 'land-and-reject') effect();
      if (fault === 'die') whenKilled();
      throw errorOf(fault);
    };
    const existing = (name) => {
      if (!files.has(name)) throw new Error(`No file named ${name}`);
      return name;
    };
    return {
      list: () => run({ name: 'list' }, () => [...files.keys()]),
      read: (key) => run({ name: 'read', key }, () => files.get(existing(key))),
      write: (key, text) =>
        run(
          { name: 'write', key, isWrite: true },
          () => files.set(key, text),
          () => files.set(key, text.slice(0, text.length / 2)),
        ),
      delete: (key) => run({ name: 'delete', key, isWrite: true }, () => files.delete(existing(key))),
    };
  }
}
