import { Component, input, output } from '@angular/core';
import { mdiFlag } from '@mdi/js';
import { Icon } from '../../common/ui/icon';

export interface ResultCell {
  readonly position: number;
  readonly scored: boolean;
  readonly isBlank: boolean;
  readonly wasDoubtful: boolean;
  /** "Acierto", "Fallo" or "Sin responder". */
  readonly outcome: string;
}

/** Every question of a graded exam, right, wrong or blank and with its doubt flag, to jump to. */
@Component({
  selector: 'app-result-grid',
  imports: [Icon],
  template: `
    @for (cell of cells(); track cell.position) {
      <button
        class="display"
        [class]="cell.isBlank ? 'blank' : cell.scored ? 'right' : 'wrong'"
        [attr.aria-label]="
          'Pregunta ' + (cell.position + 1) + ': ' + cell.outcome + (cell.wasDoubtful ? ', dudosa' : '')
        "
        (click)="jump.emit(cell.position)"
      >
        {{ cell.position + 1 }} <small>{{ cell.isBlank ? '–' : cell.scored ? '✓' : '✕' }}</small>
        @if (cell.wasDoubtful) {
          <app-icon [path]="flag" />
        }
      </button>
    }
  `,
  host: { role: 'group', 'aria-label': 'Ir a una pregunta' },
  styles: `
    :host {
      display: grid;
      gap: 2px;
      grid-template-columns: repeat(auto-fill, minmax(44px, 1fr));
    }
    button {
      position: relative;
      display: flex;
      height: 44px;
      align-items: center;
      justify-content: center;
      background: var(--right-ground);
      font-size: 19px;
    }
    button:active {
      filter: brightness(0.85);
    }
    .wrong {
      background: var(--wrong);
      color: var(--panel);
    }
    .blank {
      background: var(--panel);
      box-shadow: inset 0 0 0 2px var(--wrong);
      color: var(--wrong);
    }
    app-icon {
      position: absolute;
      top: -4px;
      right: -4px;
      scale: 0.6;
    }
    small {
      margin-left: 3px;
      font: 700 12px var(--ion-font-family);
    }
  `,
})
export class ResultGrid {
  readonly cells = input.required<readonly ResultCell[]>();
  readonly jump = output<number>();

  protected readonly flag = mdiFlag;
}
