import { Component, inject, input } from '@angular/core';
import { mdiCheckBold, mdiCircleHalfFull, mdiCircleOutline } from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { stageUrl } from '../../common/ui/step-link';
import type { StageProgress } from '../../models/course/course';
import type { Stage } from '../../models/course/stage';
import { stageFacts } from './stage-facts';

/** A lesson's stages, as done, begun or not begun. They are buttons, as so many router links would slow every navigation. */
@Component({
  selector: 'app-stage-list',
  imports: [Icon],
  template: `
    @for (progress of stages(); track progress.stage.id) {
      @let isNext = progress.stage === next();
      <button
        class="row"
        data-testid="stage"
        [class.next]="isNext"
        [attr.data-status]="progress.status"
        (click)="open(progress.stage)"
      >
        <app-icon class="personal" [class]="progress.status" [path]="icons[progress.status]" />
        <span class="text">
          {{ progress.stage.title }} <small>{{ stageFacts(progress, pace()) }}</small>
        </span>
        @if (isNext) {
          <span class="display mark personal">Siguiente</span>
        }
      </button>
    }
  `,
  styles: `
    .row {
      min-height: 48px;
      flex-wrap: wrap;
      gap: 2px 12px;
      padding: 4px 10px 4px 16px;
    }
    .row > .text {
      flex-basis: 8rem;
      font-size: min(0.9375rem, 7vw);
      font-weight: 400;
    }
    small {
      margin-top: 0;
    }
    .not-begun {
      color: var(--muted);
    }
    .done,
    .begun {
      color: var(--accent);
    }
    .next > .text {
      font-weight: 600;
    }
    .mark {
      padding: 4px 10px;
      background: var(--lime);
      clip-path: polygon(5px 0, 100% 0, calc(100% - 5px) 100%, 0 100%);
      color: var(--on-lime);
      font-size: min(1rem, 22px);
    }
  `,
})
export class StageList {
  private readonly navigation = inject(Navigation);

  readonly stages = input.required<readonly StageProgress[]>();
  /** The course's next stage, which may be in another lesson. */
  readonly next = input.required<Stage | undefined>();

  protected readonly pace = inject(Figures).pace;
  protected readonly icons = { done: mdiCheckBold, begun: mdiCircleHalfFull, 'not-begun': mdiCircleOutline };
  protected readonly stageFacts = stageFacts;

  protected open(stage: Stage): void {
    this.navigation.open(stageUrl(stage));
  }
}
