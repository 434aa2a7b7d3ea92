import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ExamRunner } from '../../common/state/exam-runner';
import { Figures } from '../../common/state/figures';
import { Store } from '../../common/state/store';
import { Meter } from '../../common/ui/meter';
import { clockTime, countdownWords, counted, mockLabel, testName } from '../../common/ui/words';
import { countdown } from '../../models/figures/countdown';

/** The countdown, the day's one amount of work, and the button that starts it. */
@Component({
  selector: 'app-today-board',
  imports: [Meter, RouterLink],
  templateUrl: './today-board.html',
  styleUrl: './today-board.css',
  host: { class: 'board' },
})
export class TodayBoard {
  private readonly settings = inject(Store).settings;
  protected readonly exams = inject(ExamRunner);
  protected readonly figures = inject(Figures);

  protected readonly words = { clockTime, counted, mockLabel };
  protected readonly next = computed(() => {
    const [first, second] = this.figures.nextSittings();
    if (!first) return null;
    const whole = `${second ? 'Los dos test' : 'Examen'} del ${this.settings().licenceClass}`;
    return {
      title: this.figures.sitsBoth() && !second ? `Próximo examen: ${testName(first.test.id)}` : whole,
      countdown: countdownWords(countdown(first.date, this.figures.now())),
    };
  });
}
