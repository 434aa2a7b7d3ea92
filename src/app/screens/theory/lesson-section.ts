import { Component, computed, input, ViewEncapsulation } from '@angular/core';
import { ContentImage } from '../../common/ui/content-image';
import { lessonBlocks } from './lesson-blocks';

@Component({
  selector: 'app-lesson-section',
  imports: [ContentImage],
  template: `
    @for (block of blocks(); track block) {
      @switch (block.kind) {
        @case ('picture') {
          <app-content-image [asset]="block.asset" [alt]="block.alt" />
        }
        @case ('gallery') {
          <div class="gallery" [class.square]="block.isSquare">
            @for (picture of block.pictures; track picture) {
              <figure>
                <app-content-image [asset]="picture.asset" [alt]="picture.alt" />
                <figcaption aria-hidden="true">{{ picture.alt }}</figcaption>
              </figure>
            }
          </div>
        }
        @case ('table') {
          <div class="table" tabindex="0" role="group" aria-label="Tabla" [innerHTML]="block.html"></div>
        }
        @case ('prose') {
          <div [innerHTML]="block.html"></div>
        }
      }
    }
  `,
  host: { class: 'lesson' },
  styleUrl: './lesson.css',
  // The lesson's HTML is not made by the template, so scoped styles would miss it.
  encapsulation: ViewEncapsulation.None,
})
export class LessonSection {
  readonly markdown = input.required<string>();

  protected readonly blocks = computed(() => lessonBlocks(this.markdown()));
}
