import { Component, input } from '@angular/core';
import { pictureUrl } from './content-image';

/** A small picture beside the words that name it. */
@Component({
  selector: 'app-thumbnail',
  template: `<img class="picture" alt="" loading="lazy" [src]="pictureUrl(asset())" />`,
  styles: `
    :host {
      width: var(--thumbnail-width, 96px);
      flex: none;
    }
  `,
})
export class Thumbnail {
  readonly asset = input.required<string>();

  protected readonly pictureUrl = pictureUrl;
}
