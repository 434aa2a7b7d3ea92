// Apart from `stored-format.ts`, so that the database can be read before any schema has loaded.

/** Stored values by key. Null stands for a key that is to be removed. */
export type StoredValues = Readonly<Record<string, unknown>>;

export const PROFILE_KEYS = [
  'settings',
  'answers',
  'examAttempts',
  'cardStates',
  'archive',
  'totals',
  'losses',
] as const;
/** The keys that start-up reads. Their size does not grow with the number of answers or exams. */
export const HEAD_KEYS = [...PROFILE_KEYS, 'counts', 'schemaVersion', 'revisions'] as const;
/** Set by a repair that could not read the phone's private copy, so that the next start-up tries again. */
export const COPY_UNREAD_KEY = 'copyUnread';

/** Ids of the latest changes that were written, newest first. */
export const revisionsIn = ({ revisions }: StoredValues): string[] =>
  Array.isArray(revisions) ? revisions.filter((id) => typeof id === 'string') : [];
