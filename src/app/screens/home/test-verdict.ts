import { Component, computed, inject, input } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { VerdictCard } from '../../common/ui/verdict-card';
import { countdownWords, testTitle } from '../../common/ui/words';
import { countdown } from '../../models/figures/countdown';
import type { Sitting } from '../../models/sitting';

/** "Am I ready?" for one test. It loads just after the rest of Home has shown. */
@Component({
  selector: 'app-test-verdict',
  imports: [VerdictCard],
  template: `
    <app-verdict-card
      data-testid="pass-verdict"
      [heading]="heading()"
      [estimate]="outlook.estimates[sitting().test.id]()"
    />
  `,
})
export class TestVerdict {
  private readonly figures = inject(Figures);
  protected readonly outlook = inject(PassOutlook);

  readonly sitting = input.required<Sitting>();

  /** The test that the board above does not count down to has its countdown here. */
  protected readonly heading = computed(() => {
    const { test, date } = this.sitting();
    if (!this.figures.sitsBoth()) return '¿Aprobarías hoy?';
    const isNext = this.figures.nextSittings().some((next) => next.test.id === test.id);
    const when = !isNext && countdownWords(countdown(date, this.figures.now()));
    return [testTitle(test.id), when].filter(Boolean).join(' · ');
  });
}
