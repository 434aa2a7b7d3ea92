import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Thumbnail } from '../../common/ui/thumbnail';
import { testLabel } from '../../common/ui/words';
import { excerpt, highlighted } from '../../models/lookup/excerpt';
import type { EntryKind, SearchEntry } from '../../models/lookup/search-entries';
import type { Hit } from '../../models/lookup/search-index';
import type { TestId } from '../../models/theory-test';

const LINKS: Readonly<Record<EntryKind, (entry: SearchEntry) => unknown[]>> = {
  term: ({ id }) => ['/glossary', { term: id }],
  sign: ({ id }) => ['/signs', id],
  section: ({ id, title }) => ['/topic', id, { section: title }],
  question: ({ id }) => ['/search/question', id],
};

@Component({
  selector: 'app-search-result',
  imports: [RouterLink, Thumbnail],
  template: `
    <a class="row" data-testid="search-result" [attr.data-kind]="entry().kind" [routerLink]="link()">
      <span class="text">
        @if (origin()) {
          <small>{{ origin() }}</small>
        }
        @for (line of lines(); track $index) {
          <span class="line" [class.body]="$index">
            @for (piece of line; track $index) {
              <span [class.sought]="piece.isSought">{{ piece.text }}</span>
            }
          </span>
        }
      </span>
      @if (entry().imageAsset; as asset) {
        <app-thumbnail [asset]="asset" />
      }
    </a>
  `,
  styles: `
    :host {
      --thumbnail-width: 80px;
    }
    .row {
      flex-wrap: wrap;
      gap: 6px 10px;
      padding: 10px 12px;
    }
    .row > .text {
      flex-basis: 10rem;
    }
    .row small {
      margin: 0 0 2px;
    }
    .line {
      display: block;
    }
    .body {
      margin-top: 3px;
      font-size: 0.875em;
      font-weight: 400;
      line-height: 1.35;
    }
    .sought {
      background: var(--doubt-ground);
      font-weight: 700;
    }
  `,
})
export class SearchResult {
  readonly hit = input.required<Hit>();
  readonly testsSat = input.required<readonly TestId[]>();

  protected readonly entry = computed(() => this.hit().entry);
  protected readonly link = computed(() => LINKS[this.entry().kind](this.entry()));
  protected readonly origin = computed(() => {
    const { kind, id, topic, tests } = this.entry();
    return [kind === 'sign' && id, testLabel(tests, this.testsSat()), topic].filter(Boolean).join(' · ');
  });
  /** The title, and then an excerpt of the body. A term's meaning is shown whole, which often saves opening it. */
  protected readonly lines = computed(() => {
    const { entry, stems } = this.hit();
    const body = entry.kind === 'term' ? entry.body : excerpt(entry.body, stems);
    return [entry.title, body].map((text) => highlighted(text, stems));
  });
}
