import { DestroyRef, inject, type Signal, signal } from '@angular/core';

/** Long enough for a screen to have slid in and been painted. */
export const SETTLING_MS = 300;
/** Leaves room for a tap between two parts. */
const STEP_MS = 40;

/** Turns true once the screen has slid in, for what is out of view at first. */
export function onceSettled(): Signal<boolean> {
  const isSettled = signal(false);
  const timer = setTimeout(() => isSettled.set(true), SETTLING_MS);
  inject(DestroyRef).onDestroy(() => clearTimeout(timer));
  return isSettled;
}

/**
 * How many of a screen's `total` parts to render. It starts with those that are in view and adds one at a time, so a
 * long screen opens as fast as a short one.
 */
export function gradually(atFirst: number, total: () => number): Signal<number> {
  const count = signal(atFirst);
  const addOne = (): void => {
    count.set(count() + 1 < total() ? count() + 1 : Infinity);
    if (count() < Infinity) timer = setTimeout(addOne, STEP_MS);
  };
  let timer = setTimeout(addOne, SETTLING_MS);
  inject(DestroyRef).onDestroy(() => clearTimeout(timer));
  return count;
}
