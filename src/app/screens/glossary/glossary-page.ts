import { Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiMagnify } from '@mdi/js';
import { Reference } from '../../common/state/reference';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { TermList } from '../../common/ui/term-list';

@Component({
  selector: 'app-glossary-page',
  imports: [Icon, Page, RouterLink, TermList],
  template: `
    <app-page heading="Glosario" leave="back">
      @if (!sought()) {
        <a slot="end" class="icon-button" routerLink="/search" aria-label="Buscar"><app-icon [path]="searchIcon" /></a>
      }
      @if (sought(); as term) {
        <section class="board">
          <h2 class="headline">{{ term.name }}</h2>
          <p data-testid="meaning">{{ term.meaning }}</p>
        </section>
      }
      <div class="initials" role="group" aria-label="Letra inicial" data-repeatable>
        @for (group of groups; track group.initial) {
          <button class="display" [attr.aria-pressed]="group.initial === initial()" (click)="choose(group.initial)">
            {{ group.initial }}
          </button>
        }
      </div>
      @for (group of shown(); track group.initial) {
        <section class="panel">
          <h2>{{ group.initial }}</h2>
          <app-term-list [terms]="group.terms" />
        </section>
      }
    </app-page>
  `,
  styles: `
    .headline {
      font-size: min(2rem, 9vw);
    }
    .initials {
      display: grid;
      gap: 2px;
      grid-template-columns: repeat(auto-fill, minmax(44px, 1fr));
    }
    .initials button {
      height: 44px;
      background: var(--pressed);
      font-size: min(1.25rem, 28px);
      text-align: center;
    }
    .initials button:is([aria-pressed='true'], :active) {
      background: var(--ink);
      color: var(--ground);
    }
    .panel {
      gap: 0;
      padding-bottom: 6px;
      content-visibility: auto;
      contain-intrinsic-size: auto 800px;
    }
  `,
})
export class GlossaryPage {
  private readonly glossary = inject(Reference).glossary.value();

  /** Set when it is opened from a search: the name of the term to lead with. */
  readonly term = input<string>();

  protected readonly searchIcon = mdiMagnify;
  protected readonly sought = computed(() => this.glossary.named(this.term()));
  protected readonly groups = this.glossary.byInitial();
  /** The only letter on show, or null for all of them. */
  protected readonly initial = signal<string | null>(null);
  private readonly rendered = gradually(1, () => this.groups.length);
  protected readonly shown = computed(() =>
    this.initial()
      ? this.groups.filter(({ initial }) => initial === this.initial())
      : this.groups.slice(0, this.rendered()),
  );

  protected choose(initial: string): void {
    this.initial.update((before) => (before === initial ? null : initial));
  }
}
