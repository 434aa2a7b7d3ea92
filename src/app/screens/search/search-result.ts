import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Thumbnail } from '../../common/ui/thumbnail';
import { testLabel } from '../../common/ui/words';
import { anchorOf } from '../../models/lesson/anchor';
import { highlighted } from '../../models/lookup/highlight';
import type { EntryKind, SearchEntry } from '../../models/lookup/search-entries';
import type { Hit } from '../../models/lookup/search-index';
import type { TestId } from '../../models/theory-test';

interface Kind {
  readonly name: string;
  /** `at` is the anchor of the sentence on show. */
  readonly link: (entry: SearchEntry, at: string) => unknown[];
}

const KINDS: Readonly<Record<EntryKind, Kind>> = {
  term: { name: 'Glosario', link: ({ id }) => ['/glossary', { term: id }] },
  sign: { name: 'Señal', link: ({ id }) => ['/signs', id] },
  section: { name: 'Teoría', link: ({ id, title }, at) => ['/topic', id, { section: title, at }] },
  guide: { name: 'Cómo es el examen', link: ({ title }, at) => ['/exam-guide', { section: title, at }] },
  question: { name: 'Pregunta', link: ({ id }) => ['/search/question', id] },
};

@Component({
  selector: 'app-search-result',
  imports: [RouterLink, Thumbnail],
  template: `
    <a class="row" data-testid="search-result" [attr.data-kind]="entry().kind" [routerLink]="link()">
      <span class="text">
        <small>{{ origin() }}</small>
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
  /** The stems to highlight. */
  readonly sought = input.required<readonly string[]>();
  readonly testsSat = input.required<readonly TestId[]>();

  protected readonly entry = computed(() => this.hit().entry);
  private readonly answer = computed(() => this.hit().answer());
  protected readonly link = computed(() =>
    KINDS[this.entry().kind].link(this.entry(), anchorOf(this.answer()[0] ?? '')),
  );
  protected readonly origin = computed(() => {
    const { kind, code, topic, tests } = this.entry();
    const name = [KINDS[kind].name, code].filter(Boolean).join(' ');
    return [name, testLabel(tests, this.testsSat()), topic].filter(Boolean).join(' · ');
  });
  protected readonly lines = computed(() =>
    [this.entry().title, this.answer().join(' ')].map((text) => highlighted(text, this.sought())),
  );
}
