import { signal } from '@angular/core';
import type { TestId } from '../../models/theory-test';

/** Content that is read once for each test, when first asked for. A read that failed is tried again the next time. */
export class PerTest<T> {
  private readonly loaded = signal<Partial<Record<TestId, T>>>({});
  private readonly reads = new Map<TestId, Promise<T>>();

  constructor(
    private readonly untilLoaded: T,
    private readonly read: (test: TestId) => Promise<T>,
  ) {}

  of(test: TestId): T {
    return this.loaded()[test] ?? this.untilLoaded;
  }

  load(test: TestId): Promise<T> {
    const read = this.reads.get(test) ?? this.readAndKeep(test);
    this.reads.set(test, read);
    return read;
  }

  private async readAndKeep(test: TestId): Promise<T> {
    try {
      const value = await this.read(test);
      this.loaded.update((loaded) => ({ ...loaded, [test]: value }));
      return value;
    } catch (error) {
      this.reads.delete(test);
      throw error;
    }
  }
}
