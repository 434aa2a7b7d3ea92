import type { TestId } from '../../models/theory-test';
import { OnDemand } from './on-demand';

/** Content that is read on demand for each test. */
export class PerTest<T> {
  private readonly contents: Readonly<Record<TestId, OnDemand<T>>>;

  constructor(untilLoaded: T, read: (test: TestId) => Promise<T>) {
    const contentOf = (test: TestId): OnDemand<T> => new OnDemand(untilLoaded, () => read(test));
    this.contents = { specific: contentOf('specific'), common: contentOf('common') };
  }

  of(test: TestId): T {
    return this.contents[test].value();
  }

  load(test: TestId): Promise<T> {
    return this.contents[test].load();
  }
}
