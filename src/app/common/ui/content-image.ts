import {
  afterRenderEffect,
  Component,
  computed,
  input,
  linkedSignal,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { mdiMagnifyPlusOutline } from '@mdi/js';
import { Icon } from './icon';
import { PictureZoom } from './picture-zoom';

export const pictureUrl = (asset: string): string => `assets/content/${asset}`;

/** A bundled picture that enlarges when tapped, or a placeholder of the same size if it cannot be loaded. */
@Component({
  selector: 'app-content-image',
  imports: [Icon, PictureZoom],
  template: `
    @if (isMissing()) {
      <div class="picture" role="img" [attr.aria-label]="'Imagen no disponible. ' + alt()">Imagen no disponible</div>
    } @else {
      <button [attr.aria-label]="alt() + ' Ampliar la imagen'" (click)="tapped.set({ image })">
        <!-- Synchronous, so that a question never shows beside the picture of the one before. -->
        <img #image class="picture" decoding="sync" [src]="url()" [alt]="alt()" (error)="isMissing.set(true)" />
        <app-icon [path]="zoomIcon" />
      </button>
      <!-- Made at the first tap: a lesson may have a hundred pictures. -->
      @if (tapped()) {
        <app-picture-zoom />
      }
    }
  `,
  styles: `
    :host {
      display: block;
      width: 100%;
      max-width: var(--picture-width, 480px);
      margin-inline: auto;
    }
    button {
      position: relative;
      display: block;
      width: 100%;
      outline-offset: 0;
    }
    .picture {
      box-shadow: 0 0 0 1px var(--line);
    }
    app-icon {
      position: absolute;
      right: 0;
      bottom: 0;
      padding: 4px;
      background: rgb(17 20 16 / 60%);
      color: #fff;
      scale: 0.75;
      transform-origin: right bottom;
    }
  `,
})
export class ContentImage {
  private readonly zoom = viewChild(PictureZoom);

  readonly asset = input.required<string>();
  readonly alt = input.required<string>();

  protected readonly zoomIcon = mdiMagnifyPlusOutline;
  protected readonly url = computed(() => pictureUrl(this.asset()));
  protected readonly isMissing = linkedSignal({ source: this.asset, computation: () => false });
  protected readonly tapped = signal<{ readonly image: HTMLImageElement } | null>(null);

  constructor() {
    afterRenderEffect(() => {
      const tapped = this.tapped();
      if (tapped) untracked(() => this.zoom()?.show(tapped.image));
    });
  }
}

/** Loads a question's picture ahead of time. Keep the result until it is shown, or the browser may drop it. */
export function preloadPicture(asset: string | null | undefined): HTMLImageElement | undefined {
  return asset ? Object.assign(new Image(), { src: pictureUrl(asset) }) : undefined;
}
