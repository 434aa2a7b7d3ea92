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
import { QUERY_LENGTH } from '../../models/lookup/query';
import { SearchResult } from './search-result';
import { Searcher } from './searcher';

/** A keystroke draws only the results that the keyboard leaves in view. The rest follow when typing pauses. */
const SHOWN = { whileTyping: 2, atFirst: 8, more: 10 } as const;
const PAUSE_MS = 250;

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
  protected readonly examples = ['¿puedo ir por el arcén?', 'triángulo al revés', 'luces cortas', 'R-104'];
  protected readonly longest = QUERY_LENGTH.longest;
  protected readonly typed = signal('');
  protected readonly findings = computed(() =>
    this.typed().trim().length < QUERY_LENGTH.shortest ? null : this.searcher.find(this.typed()),
  );
  protected readonly hits = computed(() => this.findings()?.hits ?? []);
  private readonly limit = linkedSignal<string, number>({ source: this.typed, computation: () => SHOWN.whileTyping });
  protected readonly shown = computed(() => this.hits().slice(0, this.limit()));
  protected readonly isTyping = computed(() => this.limit() < SHOWN.atFirst);
  protected readonly hasMore = computed(() => !this.isTyping() && this.limit() < this.hits().length);

  constructor() {
    effect((onCleanup) => {
      this.typed();
      const timer = setTimeout(() => this.limit.set(SHOWN.atFirst), PAUSE_MS);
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
    this.typed.set(text.slice(0, this.longest));
  }

  protected showMore(): void {
    this.limit.update((limit) => limit + SHOWN.more);
  }
}
