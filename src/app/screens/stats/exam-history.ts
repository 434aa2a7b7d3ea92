import { Component, computed, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold, mdiChevronRight, mdiCloseThick, mdiMinusThick } from '@mdi/js';
import { Icon } from '../../common/ui/icon';
import { dateAndTime } from '../../common/ui/date-words';
import { resultWord } from '../../common/ui/words';
import { type ExamAttempt, wasSat } from '../../models/exam/exam';

const SHOWN = { atFirst: 3, more: 20 } as const;

/** One test's mock exams, each leading to its result. Its content goes above them. */
@Component({
  selector: 'app-exam-history',
  imports: [Icon, RouterLink],
  template: `
    <div class="spread">
      <h2>Tus simulacros</h2>
      @if (sat().length) {
        <span class="muted small" data-testid="mock-tally">Aprobados: {{ passed() }} de {{ sat().length }}</span>
      }
    </div>
    <ng-content />
    <ul class="rows">
      @for (exam of exams().slice(0, shown()); track exam.id) {
        <li>
          <a class="row" data-testid="attempt" [routerLink]="['/result', exam.id]">
            @if (wasSat(exam)) {
              <app-icon [class]="exam.passed ? 'right' : 'wrong'" [path]="exam.passed ? icons.passed : icons.failed" />
            } @else {
              <app-icon class="muted" [path]="icons.void" />
            }
            <span class="text"
              >{{ resultWord(exam) }} <small>{{ when(exam.startedAt) }}{{ remark(exam) }}</small></span
            >
            <span class="display score" [class.muted]="!wasSat(exam)"
              >{{ exam.score }}/{{ exam.questionIds.length }}</span
            >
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

  protected readonly icons = {
    passed: mdiCheckBold,
    failed: mdiCloseThick,
    void: mdiMinusThick,
    more: mdiChevronRight,
  };
  protected readonly shown = signal<number>(SHOWN.atFirst);
  protected readonly resultWord = resultWord;
  protected readonly wasSat = wasSat;
  protected readonly sat = computed(() => this.exams().filter(wasSat));
  protected readonly passed = computed(() => this.sat().filter(({ passed }) => passed).length);

  protected when(instant: string): string {
    return dateAndTime(new Date(instant));
  }

  protected remark(exam: ExamAttempt): string {
    if (wasSat(exam)) return '';
    return exam.annulled ? ' · No cuenta' : ' · Sin terminar: no cuenta';
  }

  protected showMore(): void {
    this.shown.update((count) => count + SHOWN.more);
  }
}
