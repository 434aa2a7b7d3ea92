import { Component, computed, inject, input } from '@angular/core';
import { mdiTimerOutline } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { CourseMeter } from '../../common/ui/course-meter';
import { Icon } from '../../common/ui/icon';
import { LoadFailure } from '../../common/ui/load-failure';
import { Navigation } from '../../common/ui/navigation';
import { standingTitle } from '../../common/ui/standing-words';
import { mockUrl } from '../../common/ui/step-link';
import { testName, testTitle } from '../../common/ui/words';
import { needsLevelTest } from '../../models/estimate/level-test';
import type { Sitting } from '../../models/sitting';
import { TestVerdict } from './test-verdict';

/** One test on Home: its expected mark, how much of its course is done, and its mock. */
@Component({
  selector: 'app-test-panel',
  imports: [CourseMeter, Icon, LoadFailure, TestVerdict],
  template: `
    @let id = sitting().test.id;
    @let running = exams.attempt();
    @if (hasVerdict()) {
      @defer (on idle) {
        <app-test-verdict class="personal" [sitting]="sitting()" />
      } @placeholder {
        <div class="verdict personal"></div>
      } @error {
        <app-load-failure />
      }
    } @else if (figures.sitsBoth() && standing() !== 'passed') {
      <h2>{{ words.testTitle(id) }}</h2>
    }
    <div class="course">
      @if (standing() === 'passed') {
        <b class="passed" data-testid="exam-standing">{{ words.standingTitle(id, 'passed', figures.sitsBoth()) }}</b>
      } @else {
        <app-course-meter [test]="id" [isBrief]="true" />
      }
      <button
        class="link small"
        [attr.data-testid]="id === 'common' ? 'start-exam-common' : 'start-exam'"
        [attr.aria-label]="
          (isLevelTest() ? 'Prueba de nivel: ' : '') +
          (figures.sitsBoth() ? 'Simulacro del ' + words.testName(id) : 'Simulacro de examen')
        "
        [disabled]="!!running && running.test !== id"
        (click)="navigation.open(url())"
      >
        <app-icon [path]="icon" /> {{ isLevelTest() ? 'Prueba de nivel' : 'Simulacro' }}
      </button>
    </div>
  `,
  host: { class: 'panel' },
  styles: `
    :host {
      gap: 0;
      padding-block: 8px 2px;
    }
    .verdict {
      height: 3.25rem;
    }
    .course {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 0 14px;
    }
    app-course-meter,
    .passed {
      flex: 1 1 7rem;
    }
    :disabled {
      color: var(--muted);
    }
  `,
})
export class TestPanel {
  private readonly content = inject(QuestionBank);
  private readonly profile = inject(Store).profile;
  protected readonly figures = inject(Figures);
  protected readonly exams = inject(ExamRunner);
  protected readonly navigation = inject(Navigation);

  readonly sitting = input.required<Sitting>();

  protected readonly icon = mdiTimerOutline;
  protected readonly words = { standingTitle, testName, testTitle };
  protected readonly standing = computed(() => this.figures.examStanding(this.sitting().test.id));
  protected readonly hasVerdict = computed(() => this.standing() === 'dated' || this.standing() === 'undated');
  protected readonly isLevelTest = computed(() => {
    const { totals, examAttempts } = this.profile();
    return (
      this.hasVerdict() && needsLevelTest(this.content.syllabus(this.sitting().test.id), totals.histories, examAttempts)
    );
  });
  protected readonly url = computed(() => mockUrl(this.sitting().test.id));
}
