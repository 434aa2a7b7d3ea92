/**
 * Decides what becomes of each call to storage or to the folder. `plan(call, index)` returns nothing to let it work,
 * 'reject', 'land-and-reject' (it takes effect, and still fails), or 'die' (the app is killed: no later call works).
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

  async run(call, effect, whenKilled = () => undefined) {
    if (this.isDead) throw new Error('Killed');
    const fault = this.plan(call, this.calls.push(call) - 1);
    if (!fault) return effect();
    if (fault === 'land-and-reject') effect();
    if (fault === 'die') {
      this.isDead = true;
      whenKilled();
    }
    throw new Error(`${fault}: ${call.name} ${call.key}`);
  }
}

/** What outlives the app, and what its tabs share: the database's values, its lock, and the private files. */
export class Device {
  values;
  files;
  lock = Promise.resolve();

  constructor(values = {}, files = {}) {
    this.values = new Map(Object.entries(values));
    this.files = new Map(Object.entries(files));
  }

  get stored() {
    return Object.fromEntries(this.values);
  }

  clone() {
    return new Device(this.stored, Object.fromEntries(this.files));
  }

  /** The system reclaims the WebView's storage, and leaves the app's own files. */
  evict() {
    this.values.clear();
  }
}

/** A `KeyValue` that, like IndexedDB, stores and returns copies. */
export function memoryStorage(device, faults) {
  const { values } = device;
  return {
    get: (key) => faults.run({ name: 'get', key }, () => structuredClone(values.get(key) ?? null)),
    set: (key, value) => faults.run({ name: 'set', key, isWrite: true }, () => values.set(key, structuredClone(value))),
    remove: (key) => faults.run({ name: 'remove', key, isWrite: true }, () => values.delete(key)),
    keys: () => faults.run({ name: 'keys' }, () => [...values.keys()]),
    exclusively(work) {
      const result = device.lock.then(work);
      device.lock = result.catch(() => undefined);
      return result;
    },
  };
}

/** A `Folder` in which a kill leaves half of the file being written. */
export function memoryFolder({ files }, faults) {
  const existing = (name) => {
    if (!files.has(name)) throw new Error(`No file named ${name}`);
    return name;
  };
  return {
    list: () => faults.run({ name: 'list' }, () => [...files.keys()]),
    read: (key) => faults.run({ name: 'read', key }, () => files.get(existing(key))),
    write: (key, text) =>
      faults.run(
        { name: 'write', key, isWrite: true },
        () => files.set(key, text),
        () => files.set(key, text.slice(0, text.length / 2)),
      ),
    delete: (key) => faults.run({ name: 'delete', key, isWrite: true }, () => files.delete(existing(key))),
  };
}
