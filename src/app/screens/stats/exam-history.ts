import { Component, computed, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold, mdiChevronRight, mdiCloseThick } from '@mdi/js';
import { Icon } from '../../common/ui/icon';
import { dateAndTime } from '../../common/ui/words';
import type { ExamAttempt } from '../../models/exam/exam';

const SHOWN = { atFirst: 3, more: 20 } as const;

/** One test's mock exams, each leading to its result. */
@Component({
  selector: 'app-exam-history',
  imports: [Icon, RouterLink],
  template: `
    <div class="spread">
      <h2>Últimos simulacros</h2>
      @if (exams().length) {
        <span class="muted small">Aprobados: {{ passed() }} de {{ exams().length }}</span>
      }
    </div>
    <ul class="rows">
      @for (exam of exams().slice(0, shown()); track exam.id) {
        <li>
          <a class="row" data-testid="attempt" [routerLink]="['/result', exam.id]">
            <app-icon [class]="exam.passed ? 'right' : 'wrong'" [path]="exam.passed ? icons.passed : icons.failed" />
            <span class="text"
              >{{ exam.passed ? 'Apto' : 'No apto' }} <small>{{ when(exam.startedAt) }}</small></span
            >
            <span class="display score">{{ exam.score }}/{{ exam.questionIds.length }}</span>
            <app-icon [path]="icons.more" />
          </a>
        </li>
      } @empty {
        <li class="row muted">Aún no has hecho ninguno. Puedes empezar uno desde Inicio.</li>
      }
    </ul>
    @if (exams().length > shown()) {
      <button class="button" (click)="showMore()">Ver más simulacros</button>
    }
  `,
  host: { class: 'stack' },
  styles: `
    .score {
      font-size: min(1.5rem, 30px);
    }
  `,
})
export class ExamHistory {
  /** Graded, the latest first. */
  readonly exams = input.required<readonly ExamAttempt[]>();

  protected readonly icons = { passed: mdiCheckBold, failed: mdiCloseThick, more: mdiChevronRight };
  protected readonly shown = signal<number>(SHOWN.atFirst);
  protected readonly passed = computed(() => this.exams().filter(({ passed }) => passed).length);

  protected when(instant: string): string {
    return dateAndTime(new Date(instant));
  }

  protected showMore(): void {
    this.shown.update((count) => count + SHOWN.more);
  }
}
