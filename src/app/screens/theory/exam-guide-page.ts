import { Component, computed, inject, input, linkedSignal } from '@angular/core';
import { Reference } from '../../common/state/reference';
import { gradually } from '../../common/ui/gradually';
import { Page } from '../../common/ui/page';
import { sectionsOf } from '../../models/lesson/lesson-sections';
import { LessonSection } from './lesson-section';
import { Reading } from './reading';

/** What to bring to the real exam, how it works, and what follows it. */
@Component({
  selector: 'app-exam-guide-page',
  imports: [LessonSection, Page, Reading],
  template: `
    <app-page #page heading="Cómo es el examen" leave="back">
      <article class="stack" appReading [sought]="{ section: section(), at: at() }">
        @for (part of excerpt() ?? sections.slice(0, rendered()); track part.heading) {
          <section [attr.data-heading]="part.heading">
            <app-lesson-section [markdown]="part.markdown" [heading]="part.heading" [isAlone]="!!excerpt()" />
          </section>
        }
      </article>
      @if (excerpt()) {
        <button class="button" (click)="sought.set(undefined); page.announce()">Leer la página entera</button>
      }
    </app-page>
  `,
})
export class ExamGuidePage {
  /** Set when it is opened from a search: the heading of the one section to show. */
  readonly section = input<string>();
  /** The anchor of the sentence in it that was found. */
  readonly at = input<string>();

  protected readonly sections = sectionsOf(inject(Reference).examGuide.value());
  protected readonly rendered = gradually(2, () => this.sections.length);
  protected readonly sought = linkedSignal(() => this.section());
  protected readonly excerpt = computed(() => {
    const section = this.sections.find(({ heading }) => heading === this.sought());
    return section && [section];
  });
}
