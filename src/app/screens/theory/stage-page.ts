import { Component, computed, inject, input } from '@angular/core';
import { mdiArrowRight } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { stageQuestionsUrl } from '../../common/ui/step-link';
import { counted, testLabel } from '../../common/ui/words';
import { questionsToAsk } from '../../models/course/course';
import { sectionsOf } from '../../models/lesson/lesson-sections';
import { LessonSection } from './lesson-section';
import { Reading } from './reading';
import { stageFacts } from './stage-facts';

/** A stage's reading, with the way to its questions always under the thumb. */
@Component({
  selector: 'app-stage-page',
  imports: [Icon, LessonSection, Page, Reading],
  template: `
    <app-page heading="Etapa" leave="back">
      @if (progress(); as progress) {
        <div class="board">
          <p class="muted small">{{ lesson() }}</p>
          <h2 class="headline">{{ progress.stage.title }}</h2>
          <p class="small" data-testid="stage-facts">{{ facts() }}</p>
        </div>
      }
      <article class="stack" [appReading]="topicId()">
        @for (section of sections().slice(0, rendered()); track section.heading) {
          <section [attr.data-heading]="section.heading">
            <app-lesson-section [markdown]="section.markdown" [heading]="section.heading" />
          </section>
        }
      </article>
      <footer class="stack">
        <button class="button main" data-testid="stage-questions" (click)="toQuestions()">
          {{ label() }} <app-icon [path]="icon" />
        </button>
      </footer>
    </app-page>
  `,
  styles: `
    .board {
      gap: 4px;
    }
    .headline {
      font-size: min(2rem, 11vw);
    }
  `,
})
export default class StagePage {
  private readonly content = inject(QuestionBank);
  private readonly figures = inject(Figures);
  private readonly navigation = inject(Navigation);

  readonly topicId = input.required<string>();
  readonly number = input.required<string>();

  protected readonly icon = mdiArrowRight;
  private readonly stage = computed(() => this.content.stage(this.topicId(), this.number()));
  protected readonly progress = computed(() => {
    const stage = this.stage();
    return stage && this.figures.progressOf(stage);
  });
  protected readonly lesson = computed(() => {
    const stage = this.stage();
    if (!stage) return '';
    const parts = this.content.syllabus(stage.test).stages.filter(({ topicId }) => topicId === stage.topicId).length;
    const title = `${this.content.topic(stage.topicId)?.title}, parte ${stage.number} de ${parts}`;
    return [testLabel([stage.test], this.content.tests()), title].filter(Boolean).join(' · ');
  });
  protected readonly facts = computed(() => {
    const progress = this.progress();
    return progress && stageFacts(progress, this.figures.pace());
  });
  protected readonly label = computed(() => {
    const progress = this.progress();
    const count = progress ? questionsToAsk(progress).length : 0;
    return count === 1 ? 'Ir a la pregunta' : `Ir a las ${counted(count, 'pregunta')}`;
  });
  /** A lesson's first stage has its introduction too. */
  protected readonly sections = computed(() => {
    const stage = this.stage();
    const lesson = stage && this.content.lessons(stage.test).find(({ id }) => id === stage.topicId);
    return sectionsOf(lesson?.lessonMarkdown ?? '').filter(({ heading }) =>
      heading ? stage?.headings.includes(heading) : stage?.number === 1,
    );
  });
  protected readonly rendered = gradually(1, () => this.sections().length);

  constructor() {
    // Its test can be switched off in another tab.
    this.navigation.homeWhen(() => !this.stage());
  }

  protected toQuestions(): void {
    const stage = this.stage();
    if (stage) this.navigation.replace(stageQuestionsUrl(stage));
  }
}
