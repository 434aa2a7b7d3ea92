import { Component, effect, inject, signal } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { PassOutlook } from '../../common/state/pass-outlook';
import { QuestionBank } from '../../common/state/question-bank';
import { EstimateCard } from '../../common/ui/estimate-card';
import { SETTLING_MS } from '../../common/ui/gradually';

/** The part of Home that loads after the rest has shown. The topics' titles arrive with the background work. */
@Component({
  selector: 'app-home-estimate',
  imports: [EstimateCard],
  template: `
    @if (topics().length) {
      <app-estimate-card [estimate]="estimate()" [topics]="topics()" />
    }
  `,
})
export class HomeEstimate {
  private readonly latest = inject(PassOutlook).estimate;
  protected readonly topics = inject(QuestionBank).topics;
  /** It follows a moment behind, so that fitting it again does not delay the return to Home. */
  protected readonly estimate = signal(this.latest());

  constructor() {
    const { planInput } = inject(Figures);
    effect((onCleanup) => {
      planInput();
      const timer = setTimeout(() => this.estimate.set(this.latest()), SETTLING_MS);
      onCleanup(() => clearTimeout(timer));
    });
  }
}
