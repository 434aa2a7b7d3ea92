import { Component, inject } from '@angular/core';
import { PassOutlook } from '../../common/state/pass-outlook';
import { QuestionBank } from '../../common/state/question-bank';
import { EstimateCard } from '../../common/ui/estimate-card';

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
  protected readonly estimate = inject(PassOutlook).estimate;
  protected readonly topics = inject(QuestionBank).topics;
}
