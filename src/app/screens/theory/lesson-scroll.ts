import type { Span } from '../../models/lesson/lesson-visit';

/** Measures and moves the scrolling column that holds a lesson's `<section data-heading>` elements. */
export class LessonScroll {
  private held?: { readonly section: HTMLElement; readonly top: number };

  constructor(private readonly column: HTMLElement) {
    // Safari does not anchor its scrolling, so `hold` does it for every browser.
    column.style.overflowAnchor = 'none';
  }

  /** Ionic keeps the page, hidden, under the next one. */
  isOnShow(): boolean {
    return this.column.clientHeight > 0 && !document.hidden;
  }

  spans(): Span[] {
    const { scrollTop, clientHeight } = this.column;
    return this.sections().map(({ dataset, offsetTop, offsetHeight }) => ({
      heading: dataset['heading'] ?? '',
      top: (offsetTop - scrollTop) / clientHeight,
      bottom: (offsetTop + offsetHeight - scrollTop) / clientHeight,
    }));
  }

  jumpTo(heading: string): void {
    const section = this.sections().find(({ dataset }) => dataset['heading'] === heading);
    if (!section) return;
    this.column.scrollTop = section.offsetTop;
    this.held = { section, top: section.offsetTop };
    section.focus({ preventScroll: true });
  }

  /** Keeps the text still after sections have been added above the one that was jumped to. */
  hold(): void {
    if (!this.held || !this.isOnShow()) return;
    const { section, top } = this.held;
    if (section.offsetTop !== top) this.column.scrollTop += section.offsetTop - top;
    this.held = { section, top: section.offsetTop };
  }

  private sections(): HTMLElement[] {
    return [...this.column.querySelectorAll<HTMLElement>('[data-heading]')];
  }
}
