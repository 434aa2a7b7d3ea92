// Faults in the browser's real IndexedDB. They are kept in the tab's session, so they can be set before the app starts.

function installFaults() {
  const faults = () => JSON.parse(sessionStorage.getItem('faults') ?? '{}');
  const lasting = Object.entries(faults()).filter(([, fault]) => fault !== 'fails until reload');
  sessionStorage.setItem('faults', JSON.stringify(Object.fromEntries(lasting)));
  /** The request never reports, and its transaction, if it has one, stays open until it is aborted. */
  const hang = (request) => {
    request.addEventListener('success', (event) => event.stopImmediatePropagation());
    const keepOpen = () => (request.source.count().onsuccess = keepOpen);
    if (request.source) keepOpen();
    return request;
  };
  const intercept = (owner, method, kind, errorName) => {
    const real = owner.prototype[method];
    owner.prototype[method] = function (...args) {
      const fault = faults()[kind];
      if (!fault) return real.apply(this, args);
      if (fault === 'hangs') return hang(real.apply(this, args));
      if (fault === 'fails once') sessionStorage.setItem('faults', JSON.stringify({ ...faults(), [kind]: null }));
      throw new DOMException('A fault set by the test', errorName);
    };
  };
  intercept(IDBFactory, 'open', 'open', 'UnknownError');
  intercept(IDBObjectStore, 'get', 'read', 'UnknownError');
  intercept(IDBObjectStore, 'put', 'write', 'QuotaExceededError');
}

/**
 * Returns a function that sets the faults: `open`, `read` or `write`, each `fails`, `fails once`, `hangs` or, as WebKit's
 * lost connection does, `fails until reload`.
 */
export async function faultyStorage(page) {
  await page.addInitScript(installFaults);
  return (faults) => page.evaluate((json) => sessionStorage.setItem('faults', json), JSON.stringify(faults));
}
