import { Component, computed, input, ViewEncapsulation } from '@angular/core';
import { ContentImage } from '../../common/ui/content-image';
import { MarkedTerms } from '../../common/ui/marked-terms';
import { SpeakButton } from '../../common/ui/speak-button';
import { parseLesson } from './lesson-blocks';

@Component({
  selector: 'app-lesson-section',
  imports: [ContentImage, SpeakButton],
  template: `
    <app-speak-button
      [lines]="parsed().speech"
      [subject]="heading() ? '«' + heading() + '»' : 'la introducción'"
      [automatic]="isAlone()"
    />
    @for (block of parsed().blocks; track block) {
      @switch (block.kind) {
        @case ('picture') {
          <app-content-image [asset]="block.asset" [alt]="block.alt" />
        }
        @case ('gallery') {
          <div class="gallery" [class.narrow]="block.isNarrow">
            @for (picture of block.pictures; track picture) {
              <figure>
                <app-content-image [asset]="picture.asset" [alt]="picture.alt" />
                <figcaption aria-hidden="true">{{ picture.alt }}</figcaption>
              </figure>
            }
          </div>
        }
        @case ('table') {
          <div class="table" [style.font-size.rem]="block.width / 10" [innerHTML]="block.html"></div>
        }
        @case ('prose') {
          <div [innerHTML]="block.html"></div>
        }
      }
    }
  `,
  host: { class: 'lesson' },
  hostDirectives: [{ directive: MarkedTerms, inputs: ['appMarkedTerms: markdown'] }],
  styleUrl: './lesson.css',
  // The lesson's HTML is not made by the template, so scoped styles would miss it.
  encapsulation: ViewEncapsulation.None,
})
export class LessonSection {
  readonly markdown = input.required<string>();
  readonly heading = input.required<string>();
  /** A section that is opened by itself is read aloud at once, if the learner has asked for that. */
  readonly isAlone = input(false);

  protected readonly parsed = computed(() => parseLesson(this.markdown()));
}
