import { Component, input, output } from '@angular/core';
import { mdiCheckBold } from '@mdi/js';
import { Icon } from '../../common/ui/icon';

/** A lesson's sections, with a tick on those that were read. */
@Component({
  selector: 'app-lesson-index',
  imports: [Icon],
  template: `
    <ol>
      @for (heading of headings(); track heading) {
        <li>
          <button
            class="row"
            data-testid="index-entry"
            [attr.aria-current]="heading === place() ? 'location' : null"
            (click)="chosen.emit(heading)"
          >
            <span class="text">{{ heading }}</span>
            @if (read().includes(heading)) {
              <app-icon role="img" aria-label="Leído" [path]="tick" />
            }
          </button>
        </li>
      }
    </ol>
  `,
  styles: `
    .row {
      min-height: 46px;
      padding: 6px 4px 6px 10px;
      border-top: 1px solid var(--line);
    }
    .row > .text {
      font-size: min(1rem, 7vw);
    }
    [aria-current] {
      background: var(--ground);
      box-shadow: inset 4px 0 var(--accent);
    }
    app-icon {
      color: var(--accent);
    }
  `,
})
export class LessonIndex {
  readonly headings = input.required<readonly string[]>();
  readonly read = input.required<readonly string[]>();
  readonly place = input.required<string | null>();
  readonly chosen = output<string>();

  protected readonly tick = mdiCheckBold;
}
