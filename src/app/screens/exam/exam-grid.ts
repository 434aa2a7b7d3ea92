import { Component, computed, input, output } from '@angular/core';
import { mdiFlag } from '@mdi/js';
import { Icon } from '../../common/ui/icon';
import { counted, optionLetter } from '../../common/ui/words';
import { blankCount, type ExamAttempt } from '../../models/exam/exam';
import { optionOrder } from '../../models/bank/option-order';
import type { Question } from '../../models/bank/question';

/** Every question of a running exam, with its choice and its doubt flag, to jump to. */
@Component({
  selector: 'app-exam-grid',
  imports: [Icon],
  template: `
    <div class="grid">
      @for (cell of cells(); track $index) {
        <button
          [class.answered]="cell.letter"
          [class.doubtful]="cell.isDoubtful"
          [attr.aria-current]="$index === position()"
          (click)="jump.emit($index)"
        >
          <span class="screen-reader-only">{{ cell.label }}</span>
          <span class="display" aria-hidden="true">{{ $index + 1 }}</span>
          <small aria-hidden="true">{{ cell.letter ?? '–' }}</small>
          @if (cell.isDoubtful) {
            <app-icon [path]="flag" />
          }
        </button>
      }
    </div>
    <p class="muted small">{{ blanks() }} sin responder · {{ counted(attempt().doubts.length, 'dudosa') }}</p>
    <p class="muted small">Para quitar una respuesta, tócala otra vez.</p>
  `,
  host: { class: 'stack' },
  styles: `
    .grid {
      display: grid;
      gap: 6px;
      grid-template-columns: repeat(5, 1fr);
    }
    button {
      position: relative;
      display: grid;
      height: 58px;
      place-content: center;
      border: 2px solid var(--line);
      text-align: center;
    }
    .display {
      font-size: 24px;
    }
    small {
      font-size: 13px;
      line-height: 1;
    }
    .answered {
      border-color: var(--ink);
      background: var(--ink);
      color: var(--panel);
    }
    .doubtful {
      border-color: var(--doubt);
      background: var(--doubt-ground);
      color: var(--doubt);
    }
    [aria-current='true'] {
      box-shadow: 0 0 0 3px var(--accent);
    }
    app-icon {
      position: absolute;
      top: -3px;
      right: -3px;
      scale: 0.7;
    }
  `,
})
export class ExamGrid {
  readonly attempt = input.required<ExamAttempt>();
  readonly questions = input.required<readonly (Question | undefined)[]>();
  readonly position = input.required<number>();
  readonly jump = output<number>();

  protected readonly flag = mdiFlag;
  protected readonly counted = counted;
  protected readonly blanks = computed(() => blankCount(this.attempt()));
  protected readonly cells = computed(() =>
    this.attempt().choices.map((choice, position) => {
      const question = this.questions()[position];
      const letter =
        question && choice !== null ? optionLetter(optionOrder(question, this.attempt().id).indexOf(choice)) : null;
      const isDoubtful = this.attempt().doubts.includes(position);
      const state = letter ? `respuesta ${letter}` : 'sin responder';
      return { letter, isDoubtful, label: `Pregunta ${position + 1}, ${state}${isDoubtful ? ', dudosa' : ''}` };
    }),
  );
}
