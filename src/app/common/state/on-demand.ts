import { signal, type WritableSignal } from '@angular/core';

/** Content that is read once, when first asked for. A read that failed is tried again the next time. */
export class OnDemand<T> {
  private readonly loaded: WritableSignal<T>;
  private reading?: Promise<T>;

  constructor(
    untilLoaded: T,
    private readonly read: () => Promise<T>,
  ) {
    this.loaded = signal(untilLoaded);
  }

  value(): T {
    return this.loaded();
  }

  load(): Promise<T> {
    return (this.reading ??= this.readAndKeep());
  }

  private async readAndKeep(): Promise<T> {
    try {
      const value = await this.read();
      this.loaded.set(value);
      return value;
    } catch (error) {
      this.reading = undefined;
      throw error;
    }
  }
}
