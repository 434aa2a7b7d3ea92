/**
 * Why progress could not be read or written. `full` is a write refused for lack of space, `unsaved` one that failed or
 * hangs for any other reason, and `newer` data that a later release saved.
 */
export type StorageProblem = 'unreadable' | 'unsaved' | 'full' | 'newer';
