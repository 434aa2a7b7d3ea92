/** Storage with no transactions: any call may fail, and the app may be killed between any two. */
export interface KeyValue {
  /** Null for an absent key. */
  get(key: string): Promise<unknown>;
  set(key: string, value: unknown): Promise<unknown>;
  remove(key: string): Promise<unknown>;
  keys(): Promise<string[]>;
  /** Runs `work` while no other tab is inside this call. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
}
