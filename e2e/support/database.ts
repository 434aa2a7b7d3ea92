// The browser's real IndexedDB, under Ionic Storage's default names. The page must be on the app's origin.
import type { Page } from '@playwright/test';
import type { Profile } from '../../src/app/models/profile/profile';
import { archivedRecords } from '../../src/app/models/profile/stored-format';
import type { StoredValues } from '../../src/app/models/profile/stored-keys';

/** Values cross as one JSON text, which is far quicker than Playwright's own encoding of 50,000 answers. */
const transact = (page: Page, json: string | null) =>
  page.evaluate(
    (json) =>
      new Promise<string>((resolve, reject) => {
        const opening = indexedDB.open('_ionicstorage');
        opening.onerror = reject;
        opening.onupgradeneeded = () => opening.result.createObjectStore('_ionickv');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('_ionickv', json ? 'readwrite' : 'readonly');
          const store = transaction.objectStore('_ionickv');
          for (const [key, value] of Object.entries(JSON.parse(json ?? '{}'))) store.put(value, key);
          const [keys, values] = json ? [] : [store.getAllKeys(), store.getAll()];
          transaction.onerror = reject;
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(JSON.stringify(Object.fromEntries(keys?.result.map((key, at) => [key, values?.result[at]]) ?? [])));
          };
        };
      }),
    json,
  );

export const writeKeys = (page: Page, values: StoredValues) => transact(page, JSON.stringify(values));

export const readKeys = async (page: Page) => JSON.parse(await transact(page, null));

/** The whole answer log among stored keys, oldest first. */
export const logOf = (keys: Partial<Profile> & StoredValues) => [
  ...(keys.archive ? archivedRecords('answers', keys.archive, keys) : []),
  ...(keys.answers ?? []),
];
