import { afterNextRender, Component, DestroyRef, ElementRef, inject, input, linkedSignal } from '@angular/core';
import { pictureUrl } from '../../common/ui/content-image';

/** With less room than this, a scene would be a stamp. */
const LEAST_HEIGHT_PX = 80;

/**
 * Decoration under a question's text. It adds no height to the card: it takes what the options leave over, and where
 * that is too little it leaves the card as if it had no scene.
 */
@Component({
  selector: 'app-road-scene',
  template: `
    <!-- A new element for each scene: a reused one would show the old scene until the new one had loaded. -->
    @for (shown of [asset()]; track shown) {
      <img alt="" decoding="sync" data-testid="scene" [src]="pictureUrl(shown)" (error)="isMissing.set(true)" />
    }
  `,
  host: { '[class.missing]': 'isMissing()' },
  styles: `
    :host {
      position: relative;
      /* The height of a question's own picture, and the gap above it. */
      max-height: calc(min(var(--picture-width), 100cqw - 32px) * 5 / 8 + var(--stem-gap));
      flex: 1 1 0;
      margin-top: calc(-1 * var(--stem-gap));
    }
    :host(.cramped),
    :host(.missing) {
      display: none;
    }
    img {
      position: absolute;
      bottom: 0;
      left: 50%;
      height: calc(100% - var(--stem-gap));
      aspect-ratio: 8 / 5;
      box-shadow: 0 0 0 1px var(--line);
      translate: -50%;
    }
  `,
})
export class RoadScene {
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  readonly asset = input.required<string>();

  protected readonly pictureUrl = pictureUrl;
  protected readonly isMissing = linkedSignal({ source: this.asset, computation: () => false });

  constructor() {
    const observer = new ResizeObserver(() => this.fit());
    afterNextRender(() => {
      for (const element of [this.host.parentElement, this.host.previousElementSibling])
        if (element) observer.observe(element);
    });
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }

  /** Sets the class itself, before the frame is painted. A binding would follow a frame later, and the text would jump. */
  private fit(): void {
    this.host.classList.remove('cramped');
    this.host.classList.toggle('cramped', (this.host.querySelector('img')?.offsetHeight ?? 0) < LEAST_HEIGHT_PX);
  }
}
