import { Component, input, output } from '@angular/core';

export interface ResultCell {
  readonly position: number;
  readonly scored: boolean;
  /** "Acierto", "Fallo" or "Sin responder". */
  readonly outcome: string;
}

/** Every question of a graded exam, right or wrong, to jump to. */
@Component({
  selector: 'app-result-grid',
  template: `
    @for (cell of cells(); track cell.position) {
      <button
        class="display"
        [class]="cell.scored ? 'right' : 'wrong'"
        [attr.aria-label]="'Pregunta ' + (cell.position + 1) + ': ' + cell.outcome"
        (click)="jump.emit(cell.position)"
      >
        {{ cell.position + 1 }} <small>{{ cell.scored ? '✓' : '✕' }}</small>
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
    small {
      margin-left: 3px;
      font: 700 12px var(--ion-font-family);
    }
  `,
})
export class ResultGrid {
  readonly cells = input.required<readonly ResultCell[]>();
  readonly jump = output<number>();
}
