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

/** Results of each kind. Few at first, so that every kind is near the top. */
const SHOWN = { atFirst: 3, more: 10 } as const;

/**
 * A keystroke draws only what the keyboard leaves in view: the first group, and the second after a lone result. The rest
 * follow one by one when typing pauses.
 */
const DRAWING = { pauseMs: 200, stepMs: 30 } as const;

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
  private readonly groups = computed(() =>
    (this.findings()?.groups ?? []).map(({ kind, hits }) => {
      const shown = hits.slice(0, this.limits()[kind] ?? SHOWN.atFirst);
      return { kind, heading: HEADINGS[kind], shown, left: hits.length - shown.length };
    }),
  );
  /** How many have been added since the last keystroke. */
  private readonly laterGroups = linkedSignal({ source: this.typed, computation: () => 0 });
  protected readonly drawn = computed(() => {
    const atOnce = this.groups()[0]?.shown.length === 1 ? 2 : 1;
    return this.groups().slice(0, atOnce + this.laterGroups());
  });
  protected readonly total = computed(() => this.findings()?.groups.flatMap(({ hits }) => hits).length ?? 0);

  constructor() {
    effect((onCleanup) => {
      if (this.drawn().length === this.groups().length) return;
      const delayMs = this.laterGroups() ? DRAWING.stepMs : DRAWING.pauseMs;
      const timer = setTimeout(() => this.laterGroups.update((count) => count + 1), delayMs);
      onCleanup(() => clearTimeout(timer));
    });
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
