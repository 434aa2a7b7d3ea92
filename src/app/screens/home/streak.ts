import { Component, inject } from '@angular/core';
import { Figures } from '../../common/state/figures';
import { noun } from '../../common/ui/words';

@Component({
  selector: 'app-streak',
  template: `
    <span class="display" data-testid="streak">{{ streak() }}</span>
    <span class="small">{{ noun(streak(), 'día') }} de racha</span>
  `,
  styles: `
    :host {
      display: flex;
      align-items: baseline;
      gap: 5px;
    }
    .small {
      font-size: min(0.875rem, 6vmin);
    }
    .display {
      font-size: min(1.6rem, 40px);
    }
  `,
})
export class Streak {
  protected readonly streak = inject(Figures).streak;
  protected readonly noun = noun;
}
