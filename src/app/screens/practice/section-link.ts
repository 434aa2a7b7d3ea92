import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiBookOpenVariant, mdiChevronRight } from '@mdi/js';
import type { SectionToRead } from '../../models/lesson/section-to-read';
import { Icon } from '../../common/ui/icon';

/** Offers the lesson section behind a cluster of mistakes. */
@Component({
  selector: 'app-section-link',
  imports: [Icon, RouterLink],
  template: `
    <a
      class="row"
      data-testid="read-section"
      [routerLink]="['/topic', reading().topicId, { section: reading().section }]"
    >
      <app-icon [path]="icons.read" />
      <span class="text">
        Lee «{{ reading().section }}» <small>Explica {{ reading().mistakes }} de tus errores pendientes</small>
      </span>
      <app-icon [path]="icons.more" />
    </a>
  `,
})
export class SectionLink {
  readonly reading = input.required<SectionToRead>();

  protected readonly icons = { read: mdiBookOpenVariant, more: mdiChevronRight };
}
