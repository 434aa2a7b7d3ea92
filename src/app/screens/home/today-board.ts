import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { NextStep } from '../../common/ui/next-step';
import { doneHeading, whatWasDone } from '../../common/ui/step-words';
import { clockTime, countdownWords, counted, noun, testName } from '../../common/ui/words';
import { countdown } from '../../models/figures/countdown';
import type { TodaysPlan } from '../../models/plan/todays-plan';
import { Streak } from './streak';

/** The countdown, the streak, the minutes that are left of the day, and the one button that starts on them. */
@Component({
  selector: 'app-today-board',
  imports: [Icon, RouterLink, Streak],
  templateUrl: './today-board.html',
  styleUrl: './today-board.css',
  host: { class: 'board' },
})
export class TodayBoard {
  private readonly settings = inject(Store).settings;
  protected readonly figures = inject(Figures);
  protected readonly exams = inject(ExamRunner);
  protected readonly navigation = inject(Navigation);
  protected readonly nextStep = inject(NextStep);

  readonly plan = input.required<TodaysPlan>();

  protected readonly tick = mdiCheckBold;
  protected readonly words = { clockTime, counted, doneHeading, noun, whatWasDone };
  protected readonly hasMock = computed(() => this.plan().steps.some(({ kind, isDone }) => kind === 'mock' && !isDone));
  protected readonly next = computed(() => {
    const [first, second] = this.figures.nextSittings();
    const whole = `${second ? 'Los dos test' : 'Examen'} del ${this.settings().licenceClass}`;
    return {
      title: first && this.figures.sitsBoth() && !second ? `Próximo: ${testName(first.test.id)}` : whole,
      countdown: countdownWords(countdown(first?.date ?? null, this.figures.now())),
    };
  });
}
