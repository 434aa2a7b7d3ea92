// The browser's real IndexedDB, under Ionic Storage's default names. The page must be on the app's origin.

const transact = (page, json) =>
  page.evaluate(async (json) => {
    const done = (request, event = 'onsuccess') =>
      new Promise((resolve, reject) =>
        Object.assign(request, { [event]: () => resolve(request.result), onerror: reject }),
      );
    const opening = indexedDB.open('_ionicstorage');
    opening.onupgradeneeded = () => opening.result.createObjectStore('_ionickv');
    const database = await done(opening);
    const transaction = database.transaction('_ionickv', json ? 'readwrite' : 'readonly');
    const store = transaction.objectStore('_ionickv');
    for (const [key, value] of Object.entries(JSON.parse(json ?? '{}'))) store.put(value, key);
    const [keys, values] = json ? [] : [store.getAllKeys(), store.getAll()];
    await done(transaction, 'oncomplete');
    database.close();
    return JSON.stringify(Object.fromEntries(keys?.result.map((key, index) => [key, values.result[index]]) ?? []));
  }, json);

export const writeKeys = (page, values) => transact(page, JSON.stringify(values));

export const readKeys = async (page) => JSON.parse(await transact(page, null));

/** The whole answer log among stored keys, oldest first. */
export const logOf = (keys) => [
  ...Array.from({ length: keys.archive?.pages ?? 0 }, (_, page) => keys[`answers.${page}`]).flat(),
  ...(keys.answers ?? []),
];
