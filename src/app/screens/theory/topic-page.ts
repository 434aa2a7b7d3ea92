import {
  afterRenderEffect,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  viewChildren,
  ViewEncapsulation,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { ContentImage } from '../../common/ui/content-image';
import { Page } from '../../common/ui/page';
import { counted } from '../../common/ui/words';
import { lessonBlocks } from './lesson-blocks';

@Component({
  selector: 'app-topic-page',
  imports: [ContentImage, Page, RouterLink],
  templateUrl: './topic-page.html',
  styleUrl: './lesson.css',
  // The lesson's HTML is not made by the template, so scoped styles would miss it.
  encapsulation: ViewEncapsulation.None,
})
export default class TopicPage {
  private readonly content = inject(QuestionBank);
  private readonly figures = inject(Figures);
  private readonly headings = viewChildren<ElementRef<HTMLElement>>('heading');

  readonly id = input.required<string>();
  /** Set when the lesson is opened from an explanation: the heading to start at. */
  readonly section = input<string>();

  protected readonly counted = counted;
  protected readonly topic = computed(() => this.figures.topics().find(({ id }) => id === this.id()));
  protected readonly blocks = computed(() => lessonBlocks(this.content.topic(this.id())?.lessonMarkdown ?? ''));

  constructor() {
    afterRenderEffect(() => {
      const heading = this.headings().find(
        ({ nativeElement }) => nativeElement.textContent === this.section(),
      )?.nativeElement;
      // Not `scrollIntoView`, which would also scroll the outlet that is sliding this page in.
      heading?.offsetParent?.scrollTo({ top: heading.offsetTop - 8 });
    });
  }
}
