import { Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { gradually } from '../../common/ui/gradually';
import { Page } from '../../common/ui/page';
import { counted } from '../../common/ui/words';
import { LessonSection } from './lesson-section';

@Component({
  selector: 'app-topic-page',
  imports: [LessonSection, Page, RouterLink],
  templateUrl: './topic-page.html',
  styles: `
    .headline {
      font-size: min(2rem, 11vw);
    }
  `,
})
export default class TopicPage {
  private readonly content = inject(QuestionBank);
  private readonly figures = inject(Figures);

  readonly id = input.required<string>();
  /** Set when the lesson is opened from an explanation: the heading of the section that teaches it. */
  readonly section = input<string>();

  protected readonly counted = counted;
  private readonly test = computed(() => this.content.topic(this.id())?.test ?? 'specific');
  protected readonly topic = computed(() => this.figures.topicsOf(this.test()).find(({ id }) => id === this.id()));
  protected readonly wantsWhole = signal(false);
  /** The introduction, and then each `##` heading with its text. */
  private readonly sections = computed(
    () =>
      this.content
        .lessons(this.test())
        .find(({ id }) => id === this.id())
        ?.lessonMarkdown.split(/^(?=## )/m) ?? [],
  );
  private readonly rendered = gradually(2, () => this.sections().length);
  protected readonly excerpt = computed(() =>
    this.wantsWhole() ? undefined : this.sections().find((text) => text.startsWith(`## ${this.section()}\n`)),
  );
  protected readonly shown = computed(() => {
    const excerpt = this.excerpt();
    return excerpt ? [excerpt] : this.sections().slice(0, this.rendered());
  });
}
