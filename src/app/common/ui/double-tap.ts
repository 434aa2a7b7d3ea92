const WITHIN = { ms: 300, pixels: 24 } as const;

/**
 * Drops the second tap of a double tap, which would land on whatever the first one brought up: the next question's
 * option, or a dialog's button. Controls that are meant to be tapped repeatedly sit inside `[data-repeatable]`.
 */
export function ignoreDoubleTaps(): void {
  let last: Pick<MouseEvent, 'timeStamp' | 'clientX' | 'clientY'> | undefined;
  const filter = (tap: MouseEvent): void => {
    // A keyboard or a screen reader clicks with no count, and a label repeats its click on its input.
    if (tap.detail === 0 || (tap.target as Element).closest('[data-repeatable], label')) return;
    const isSecond =
      last &&
      tap.timeStamp - last.timeStamp < WITHIN.ms &&
      Math.hypot(tap.clientX - last.clientX, tap.clientY - last.clientY) < WITHIN.pixels;
    if (isSecond) {
      tap.stopPropagation();
      tap.preventDefault();
    } else {
      last = { timeStamp: tap.timeStamp, clientX: tap.clientX, clientY: tap.clientY };
    }
  };
  document.addEventListener('click', filter, { capture: true });
}
