import { Component, type ElementRef, signal, viewChild } from '@angular/core';
import { Sheet } from './sheet';

/** A picture that fills less of the screen's width than this is enlarged enough when it is shown whole. */
const SMALL = 0.6;

/** Shows a picture whole, or wider than a phone, to be dragged around. */
@Component({
  selector: 'app-picture-zoom',
  imports: [Sheet],
  template: `
    <app-sheet heading="Imagen ampliada">
      <div #frame class="frame" tabindex="0" role="group" aria-label="Imagen">
        @if (picture(); as picture) {
          <img
            class="picture"
            [class.enlarged]="isEnlarged()"
            [src]="picture.src"
            [alt]="picture.alt"
            (load)="centre()"
          />
        }
      </div>
      <button class="button" (click)="isEnlarged.set(!isEnlarged())">
        {{ isEnlarged() ? 'Ver entera' : 'Acercar' }}
      </button>
    </app-sheet>
  `,
  styles: `
    :host {
      --sheet-width: 960px;
      /* What the heading and the button leave. */
      --room: min(65vh, 100vh - 170px);
      display: contents;
      text-align: start;
    }
    .frame {
      max-height: var(--room);
      margin: 0 -16px;
      overflow: auto;
    }
    img {
      max-height: var(--room);
      object-fit: contain;
    }
    .enlarged {
      max-height: none;
      width: max(100%, min(160%, 960px));
    }
  `,
})
export class PictureZoom {
  private readonly sheet = viewChild.required(Sheet);
  private readonly frame = viewChild.required<ElementRef<HTMLElement>>('frame');
  protected readonly picture = signal<{ src: string; alt: string } | null>(null);
  protected readonly isEnlarged = signal(true);

  show({ src, alt, width }: HTMLImageElement): void {
    this.isEnlarged.set(width >= SMALL * innerWidth);
    this.picture.set({ src, alt });
    this.sheet().open();
    this.centre();
  }

  protected centre(): void {
    const frame = this.frame().nativeElement;
    frame.scrollTo((frame.scrollWidth - frame.clientWidth) / 2, (frame.scrollHeight - frame.clientHeight) / 2);
  }
}
