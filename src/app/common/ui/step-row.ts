import { Component, computed, inject, input } from '@angular/core';
import { mdiBookOpenVariant, mdiCheckBold, mdiFire, mdiReplay, mdiStarOutline, mdiTimerOutline } from '@mdi/js';
import { minutesLeftIn, type Step } from '../../models/plan/step';
import { TESTS } from '../../models/theory-test';
import { QuestionBank } from '../state/question-bank';
import { Store } from '../state/store';
import { Icon } from './icon';
import { Navigation } from './navigation';
import { stepLink } from './step-link';
import { STEP_NAMES, stepName } from './step-words';
import { counted, listed, testLabel } from './words';

const ICONS: Readonly<Record<Step['kind'], string>> = {
  review: mdiReplay,
  'warm-up': mdiFire,
  stage: mdiBookOpenVariant,
  round: mdiStarOutline,
  mock: mdiTimerOutline,
};

/** One of the day's steps, or several of a kind. It opens the first that is not done. */
@Component({
  selector: 'app-step-row',
  imports: [Icon],
  template: `
    <button class="row" [attr.data-testid]="testId()" [disabled]="!next()" (click)="open()">
      <app-icon [class.tick]="!next()" [path]="icon()" />
      <span class="text">
        {{ title() }} <small>{{ details() }}</small>
      </span>
      <span class="muted duration">
        {{ next() ? minutes() + ' min' : 'Hecho' }}
        @if (isTotal()) {
          <small>en total</small>
        }
      </span>
    </button>
  `,
  styles: `
    .row {
      min-height: 52px;
      padding-block: 5px;
    }
    small {
      margin-top: 0;
    }
    .tick {
      color: var(--accent);
    }
  `,
})
export class StepRow {
  private readonly content = inject(QuestionBank);
  private readonly profile = inject(Store).profile;
  private readonly navigation = inject(Navigation);

  readonly steps = input.required<readonly Step[]>();
  readonly testId = input('day-step');

  protected readonly next = computed(() => this.steps().find(({ isDone }) => !isDone));
  private readonly step = computed(() => this.next() ?? (this.steps().at(-1) as Step));
  protected readonly icon = computed(() => (this.next() ? ICONS[this.step().kind] : mdiCheckBold));
  protected readonly minutes = computed(() => minutesLeftIn(this.steps()));

  protected readonly isTotal = computed(() => this.steps().filter(({ isDone }) => !isDone).length > 1);
  private readonly isFinishedGroup = computed(() => !this.next() && this.steps().length > 1);
  /** "Etapa 2 de 6". Empty for a step that is the only one of its kind. */
  private readonly place = computed(() => {
    const [steps, { kind }] = [this.steps(), this.step()];
    const unit = steps.some((step) => step.kind !== kind) ? 'Paso' : STEP_NAMES[kind];
    if (steps.length === 1) return kind === 'stage' ? unit : '';
    const done = steps.filter(({ isDone }) => isDone).length;
    return this.next() ? `${unit} ${done + 1} de ${steps.length}` : `${unit}s: ${done} de ${steps.length}`;
  });

  protected readonly title = computed(() =>
    this.isFinishedGroup() || this.step().kind === 'mock' ? this.place() || STEP_NAMES.mock : stepName(this.step()),
  );

  protected readonly details = computed(() => {
    const step = this.step();
    const tests = this.isFinishedGroup() ? [...new Set(this.steps().flatMap((one) => one.tests))] : step.tests;
    const whose = testLabel(tests, this.content.tests());
    if (this.isFinishedGroup()) return whose;
    // One line has room for two of the three.
    const parts = [step.kind !== 'mock' && this.place(), whose, this.describe(step)];
    return parts.filter(Boolean).slice(0, 2).join(' · ');
  });

  protected open(): void {
    this.navigation.open(stepLink(this.step()).url);
  }

  private describe(step: Step): string {
    const { length } = step.questions;
    switch (step.kind) {
      case 'stage':
        return this.content.topic(step.stage.topicId)?.title ?? '';
      case 'mock':
        return counted(TESTS[step.tests[0] ?? 'specific'].questions, 'pregunta');
      case 'round':
        return length ? counted(length, 'pregunta') : '';
      default: {
        const fresh = step.questions.filter(({ id }) => !this.profile().totals.histories[id]).length;
        if (!fresh) return counted(length || step.answered, 'pregunta');
        return listed([length - fresh && counted(length - fresh, 'repaso'), counted(fresh, 'nueva')]);
      }
    }
  }
}
