import { Component, type ElementRef, signal, viewChild } from '@angular/core';
import { Sheet } from './sheet';

/** Shows a picture wider than a phone, to be dragged around. */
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
      display: contents;
    }
    .frame {
      max-height: 65vh;
      margin: 0 -16px;
      overflow: auto;
    }
    .enlarged {
      width: max(100%, min(160%, 960px));
    }
  `,
})
export class PictureZoom {
  private readonly sheet = viewChild.required(Sheet);
  private readonly frame = viewChild.required<ElementRef<HTMLElement>>('frame');
  protected readonly picture = signal<{ src: string; alt: string } | null>(null);
  protected readonly isEnlarged = signal(true);

  show({ src, alt }: HTMLImageElement): void {
    this.picture.set({ src, alt });
    this.sheet().open();
    this.centre();
  }

  protected centre(): void {
    const frame = this.frame().nativeElement;
    frame.scrollTo((frame.scrollWidth - frame.clientWidth) / 2, (frame.scrollHeight - frame.clientHeight) / 2);
  }
}
