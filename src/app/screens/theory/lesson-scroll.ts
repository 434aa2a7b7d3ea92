import { anchoredIn, anchorOf } from '../../models/lesson/anchor';
import type { Span } from '../../models/lesson/lesson-visit';

/** The smallest parts of a lesson that can be the learner's place. */
const BLOCKS = 'h2, p, li, tbody tr, app-content-image';
/** In pixels: a block with less than this left at the top of the screen has gone. */
const SLIVER = 2;

const blocksIn = (section: Element): HTMLElement[] =>
  [...section.querySelectorAll<HTMLElement>(BLOCKS)].filter((block) => !block.closest('dialog'));

const textOf = (block: HTMLElement): string => block.querySelector('img')?.alt ?? block.textContent;

/** The block at the top of the screen, as it was last laid out. */
interface Held {
  readonly block: HTMLElement;
  /** From the start of the column's content. */
  readonly top: number;
  /** The share of it that has scrolled away. */
  readonly gone: number;
  readonly width: number;
}

/** Measures and moves the scrolling column that holds a lesson's `<section data-heading>` elements. */
export class LessonScroll {
  private held?: Held;

  constructor(private readonly column: HTMLElement) {
    // Safari does not anchor its scrolling, and no browser does when the phone turns, so `hold` does it for all.
    column.style.overflowAnchor = 'none';
  }

  /** Ionic keeps the page, hidden, under the next one. */
  isOnShow(): boolean {
    return this.column.clientHeight > 0 && !document.hidden;
  }

  spans(): Span[] {
    const { scrollTop, clientHeight } = this.column;
    const block = this.topBlock();
    return this.sections().map((section) => ({
      heading: section.dataset['heading'] ?? '',
      top: (section.offsetTop - scrollTop) / clientHeight,
      bottom: (section.offsetTop + section.offsetHeight - scrollTop) / clientHeight,
      at: block && section.contains(block) && !block.matches('h2') ? anchorOf(textOf(block)) : undefined,
    }));
  }

  /** To the block that has the anchor, or else to the section's start. */
  jumpTo(heading: string, at = ''): void {
    const section = this.section(heading);
    if (!section) return;
    this.column.scrollTop = this.topOf(this.blockAt(section, at) ?? section);
    this.note();
    section.focus({ preventScroll: true });
  }

  /** Marks the block that has the anchor, and brings it into view under as much of what leads to it as fits. */
  pointOut(heading: string, at: string): void {
    const section = this.section(heading);
    const block = section && this.blockAt(section, at);
    if (!block) return;
    block.classList.add('pointed-out');
    const spare = Math.max(0, this.column.clientHeight - block.offsetHeight);
    const top = this.topOf(block);
    if (top > spare) this.column.scrollTop = top - spare / 3;
    this.note();
  }

  focus(heading: string): void {
    this.section(heading)?.focus({ preventScroll: true });
  }

  /** Keeps the same words at the top when text is added above them, or the phone turns. Call it on each scroll too. */
  hold(): void {
    if (!this.column.clientHeight) return;
    if (this.held?.block.isConnected) {
      const { block, top, gone, width } = this.held;
      const moved = this.topOf(block) - top;
      if (width === this.column.clientWidth) {
        if (Math.abs(moved) >= 1) this.column.scrollTop += moved;
      } else if (gone >= 0) {
        this.column.scrollTop = top + moved + gone * block.offsetHeight;
      }
    }
    this.note();
  }

  private note(): void {
    const { scrollTop, clientWidth: width } = this.column;
    const block = this.topBlock();
    const top = block ? this.topOf(block) : 0;
    // At the very top of the page there is nothing to hold on to: it stays at the top.
    const gone = scrollTop ? Math.max(0, scrollTop - top) / (block?.offsetHeight || 1) : -1;
    this.held = block && { block, top, gone, width };
  }

  private topBlock(): HTMLElement | undefined {
    const edge = this.column.getBoundingClientRect().top + SLIVER;
    const isLeft = (element: Element): boolean => element.getBoundingClientRect().bottom > edge;
    return this.sections().filter(isLeft).slice(0, 2).flatMap(blocksIn).find(isLeft);
  }

  private topOf(element: Element): number {
    return element.getBoundingClientRect().top - this.column.getBoundingClientRect().top + this.column.scrollTop;
  }

  private blockAt(section: HTMLElement, at: string): HTMLElement | undefined {
    const blocks = blocksIn(section).filter((block) => !block.matches('h2'));
    return blocks[anchoredIn(blocks.map(textOf), at)];
  }

  private section(heading: string): HTMLElement | undefined {
    return this.sections().find(({ dataset }) => dataset['heading'] === heading);
  }

  private sections(): HTMLElement[] {
    return [...this.column.querySelectorAll<HTMLElement>('[data-heading]')];
  }
}
