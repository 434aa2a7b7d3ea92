import {
  afterRenderEffect,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { mdiChevronRight, mdiFormatListChecks } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { Sheet } from '../../common/ui/sheet';
import { StandingBar } from '../../common/ui/standing-bar';
import { counted, testTitle } from '../../common/ui/words';
import { progressIn } from '../../models/lesson/lesson-progress';
import { sectionsOf } from '../../models/lesson/lesson-sections';
import { mostNeededFirst } from '../../models/practice/priority';
import { dayNumber } from '../../models/time/day';
import { LessonIndex } from './lesson-index';
import { LessonSection } from './lesson-section';
import { Reading } from './reading';

/** How many of its own questions a section offers. */
const OFFERED = 5;
const SHOWS_A_QUESTION = /^\/(practice|result|search\/question)\b/;

interface Target {
  readonly place: string | null;
  readonly at?: string;
  /** It is on show already, and needs no jump. */
  readonly stays?: boolean;
}

@Component({
  selector: 'app-topic-page',
  imports: [Icon, LessonIndex, LessonSection, Page, Reading, RouterLink, Sheet, StandingBar],
  templateUrl: './topic-page.html',
  styles: `
    .headline {
      font-size: min(2rem, 11vw);
    }
    .board {
      gap: 4px;
    }
    [slot='end'] {
      align-self: center;
      font-size: min(1rem, 20px);
    }
    [slot='below-header'] {
      margin-top: -14px;
      padding: 0 var(--gutter) 6px calc(var(--gutter) + 36px);
      font-size: min(0.8125rem, 16px);
      font-weight: 600;
      pointer-events: none;
    }
    article .row {
      min-height: 48px;
      margin-bottom: 14px;
    }
  `,
})
export default class TopicPage {
  private readonly content = inject(QuestionBank);
  private readonly figures = inject(Figures);
  private readonly store = inject(Store);
  private readonly reading = viewChild.required(Reading);

  readonly id = input.required<string>();
  /** The heading of a section to show by itself, such as the one that teaches a question. */
  readonly section = input<string>();
  /** The anchor of a sentence in it to point out. */
  readonly at = input<string>();

  protected readonly counted = counted;
  protected readonly icons = { index: mdiFormatListChecks, more: mdiChevronRight };
  protected readonly cameFromQuestion = SHOWS_A_QUESTION.test(
    String(inject(Router).currentNavigation()?.previousNavigation?.finalUrl),
  );
  private readonly test = computed(() => this.content.topic(this.id())?.test ?? 'specific');
  protected readonly topic = computed(() => this.figures.topicsOf(this.test()).find(({ id }) => id === this.id()));
  /** Named only for a learner who sits both. */
  protected readonly testTitle = computed(() => this.figures.sitsBoth() && testTitle(this.test()));
  private readonly sections = computed(() =>
    sectionsOf(this.content.lessons(this.test()).find(({ id }) => id === this.id())?.lessonMarkdown ?? ''),
  );
  protected readonly headings = computed(() => this.sections().flatMap(({ heading }) => heading || []));
  private readonly progress = computed(() => progressIn(this.store.settings().lessons, this.id()));
  protected readonly read = computed(() => this.headings().filter((heading) => this.progress().read.includes(heading)));
  protected readonly place = computed(() => this.reading().visit().place);

  /** Where the lesson was opened or last jumped to. It is a new object for each jump, even to the same place. */
  private readonly target = linkedSignal((): Target => {
    const section = this.section();
    if (section) return { place: section, stays: true };
    return progressIn(untracked(this.store.settings).lessons, this.id());
  });
  private readonly wantsWhole = signal(false);
  protected readonly excerpt = computed(() =>
    this.wantsWhole() ? undefined : this.sections().find(({ heading }) => heading && heading === this.section()),
  );
  private readonly reach = gradually(2, () => this.sections().length + 1);
  /** The lesson is rendered outwards from the target, so that it opens as fast at its end as at its start. */
  protected readonly shown = computed(() => {
    const [excerpt, sections] = [this.excerpt(), this.sections()];
    if (excerpt) return [excerpt];
    const start = Math.max(
      0,
      sections.findIndex(({ heading }) => heading === this.target().place),
    );
    return sections.slice(Math.max(0, start + 2 - this.reach()), start + this.reach());
  });
  protected readonly showsBoard = computed(() => !!this.excerpt() || this.shown()[0] === this.sections()[0]);
  protected readonly questionIds = computed(() => {
    const questions = this.content.syllabus(this.test()).byTopic.get(this.id()) ?? [];
    const ranked = mostNeededFirst(questions, this.store.profile().totals.histories, dayNumber(this.figures.today()));
    const idsUnder = (heading: string): string[] =>
      ranked.flatMap(({ id, lessonSection }) => (lessonSection === heading ? id : [])).slice(0, OFFERED);
    return new Map(this.headings().map((heading) => [heading, idsUnder(heading)]));
  });

  constructor() {
    afterRenderEffect(() => {
      const { place, at, stays } = this.target();
      if (place && !stays) this.reading().scroll().jumpTo(place, at);
    });
    // Its test can be switched off in another tab.
    inject(Navigation).homeWhen(() => !this.content.topic(this.id()));
  }

  protected jumpTo(place: string): void {
    this.wantsWhole.set(true);
    this.target.set({ place });
  }

  /** The rest of the lesson appears around the section, which stays where it is. */
  protected showWhole(): void {
    this.wantsWhole.set(true);
    this.reading()
      .scroll()
      .focus(this.section() ?? '');
  }
}
