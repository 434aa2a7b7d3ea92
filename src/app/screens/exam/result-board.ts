import { Component, computed, input } from '@angular/core';
import { clockTime, counted, resultWord } from '../../common/ui/words';
import { type ExamAttempt, passMargin, timeUsedMs, wasSat } from '../../models/exam/exam';
import { TESTS } from '../../models/theory-test';

/** The verdict of a graded exam. A pass gets the chequered flag. Its content goes at the bottom. */
@Component({
  selector: 'app-result-board',
  template: `
    @let graded = attempt();
    @if (graded.passed && !graded.annulled) {
      <div class="flag"></div>
    }
    @if (testLabel()) {
      <p class="small" data-testid="test-name">
        <b>{{ testLabel() }}</b>
      </p>
    }
    <div class="spread">
      <h2 class="verdict" data-testid="verdict" [class]="graded.annulled ? '' : graded.passed ? 'right' : 'wrong'">
        {{ resultWord(graded) }}
      </h2>
      <p class="display verdict" data-testid="score">{{ graded.score }}/{{ graded.questionIds.length }}</p>
    </div>
    @if (graded.annulled; as annulled) {
      <p data-testid="annulled">
        <b>Esta nota no te sirve de guía.</b>
        @if (annulled === 1) {
          Se anuló 1 pregunta, que ya no entra en este test, y contó como acierto.
        } @else {
          Se anularon {{ annulled }} preguntas, que ya no entran en este test, y contaron como aciertos.
        }
      </p>
    } @else {
      <p class="margin" data-testid="margin">
        <b>{{ margin() }}</b>
      </p>
    }
    <p class="spread muted small">
      <span>Se aprueba con {{ passMark() }} aciertos</span>
      <span
        >Tiempo: <b data-testid="time-used">{{ timeUsed() }}</b></span
      >
    </p>
    @if (graded.state === 'expired') {
      <p class="small">Se agotó el tiempo. Las preguntas sin responder cuentan como fallos.</p>
    }
    @if (!graded.annulled && !wasSat(graded)) {
      <p class="small">Respondiste a menos de la mitad, así que este simulacro no cuenta en Progreso.</p>
    }
    <ng-content />
  `,
  host: { class: 'board' },
  styles: `
    :host {
      gap: 6px;
    }
    .flag {
      height: 24px;
      margin: -16px -16px 6px;
      background: repeating-conic-gradient(var(--ink) 0 25%, var(--board) 0 50%) 0 0 / 24px 24px;
    }
    .margin {
      font-size: min(1rem, 8vw);
    }
    .verdict {
      font-size: min(3.6rem, 17vw, 76px);
    }
  `,
})
export class ResultBoard {
  readonly attempt = input.required<ExamAttempt>();
  readonly testLabel = input.required<string>();

  protected readonly resultWord = resultWord;
  protected readonly wasSat = wasSat;
  protected readonly passMark = computed(() => TESTS[this.attempt().test].passMark);
  protected readonly timeUsed = computed(() => clockTime(timeUsedMs(this.attempt())));
  protected readonly margin = computed(() => {
    const { score, questionIds } = this.attempt();
    const margin = passMargin(this.attempt());
    if (margin < 0) return `Te ${margin === -1 ? 'ha' : 'han'} faltado ${counted(-margin, 'acierto')}.`;
    if (score === questionIds.length) return '¡Enhorabuena! Ni un solo fallo.';
    return `¡Enhorabuena! Has aprobado ${margin ? `con ${counted(margin, 'acierto')} de sobra` : 'con lo justo'}.`;
  });
}
