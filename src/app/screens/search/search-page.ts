import {
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  linkedSignal,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { mdiClose, mdiMagnify } from '@mdi/js';
import { QuestionBank } from '../../common/state/question-bank';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { counted } from '../../common/ui/words';
import type { EntryKind } from '../../models/lookup/search-entries';
import { SHORTEST_QUERY } from '../../models/lookup/search-index';
import { SearchResult } from './search-result';
import { Searcher } from './searcher';

/** Results of each kind. Few at first, so that every kind is near the top and a keystroke has little to draw. */
const SHOWN = { atFirst: 3, more: 10 } as const;

const HEADINGS: Readonly<Record<EntryKind, string>> = {
  term: 'Glosario',
  sign: 'Señales',
  section: 'Teoría',
  question: 'Preguntas',
};

@Component({
  selector: 'app-search-page',
  imports: [Icon, Page, SearchResult],
  templateUrl: './search-page.html',
  styleUrl: './search-page.css',
})
export class SearchPage {
  private readonly page = viewChild.required(Page);
  private readonly field = viewChild.required<ElementRef<HTMLInputElement>>('field');
  protected readonly searcher = inject(Searcher);
  protected readonly tests = inject(QuestionBank).tests;

  protected readonly icons = { search: mdiMagnify, clear: mdiClose };
  protected readonly examples = ['rotonda', 'R-104', 'guantes', 'luces cortas', 'alcohol', 'arcén'];
  protected readonly counted = counted;
  protected readonly typed = signal('');
  protected readonly findings = computed(() =>
    this.typed().trim().length < SHORTEST_QUERY ? null : this.searcher.find(this.typed()),
  );
  private readonly limits = linkedSignal<string, Partial<Record<EntryKind, number>>>({
    source: this.typed,
    computation: () => ({}),
  });
  protected readonly groups = computed(() =>
    (this.findings()?.groups ?? []).map(({ kind, hits }) => ({
      kind,
      heading: HEADINGS[kind],
      total: hits.length,
      shown: hits.slice(0, this.limits()[kind] ?? SHOWN.atFirst),
    })),
  );
  protected readonly total = computed(() => this.groups().reduce((sum, { total }) => sum + total, 0));

  constructor() {
    effect(() => {
      this.tests();
      untracked(() => this.searcher.prepare());
    });
  }

  /** Called by Ionic. Coming back to results, the keyboard would hide them. */
  ionViewDidEnter(): void {
    if (!this.typed()) this.field().nativeElement.focus();
  }

  protected type(text: string): void {
    this.page().scrollToTop();
    this.typed.set(text);
  }

  protected showMore(kind: EntryKind): void {
    this.limits.update((limits) => ({ ...limits, [kind]: (limits[kind] ?? SHOWN.atFirst) + SHOWN.more }));
  }
}
