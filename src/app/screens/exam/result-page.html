<app-page heading="Resultado" leave="back">
  @if (attempt(); as attempt) {
    <section class="board">
      <div class="spread">
        <h2 class="verdict" data-testid="verdict" [class]="attempt.passed ? 'right' : 'wrong'">
          {{ attempt.passed ? 'Apto' : 'No apto' }}
        </h2>
        <p class="display verdict" data-testid="score">{{ attempt.score }}/{{ attempt.questionIds.length }}</p>
      </div>
      <p class="spread muted small">
        <span>Se aprueba con {{ test().passMark }} aciertos</span>
        <span
          >Tiempo: <b data-testid="time-used">{{ words.clockTime(words.timeUsedMs(attempt)) }}</b></span
        >
      </p>
      @if (attempt.state === 'expired') {
        <p>Se agotó el tiempo. Las preguntas sin responder cuentan como fallos.</p>
      }
      @if (mistakes()) {
        <a class="button main" [routerLink]="['/practice/redo', { exam: attempt.id }]">
          {{ mistakes() === 1 ? 'Practicar el fallo' : 'Practicar los ' + mistakes() + ' fallos' }}
        </a>
      }
    </section>

    @if (mistakes()) {
      <div class="segments" role="radiogroup" aria-label="Preguntas que se muestran">
        <label
          ><input
            type="radio"
            name="shown"
            [checked]="!onlyMistakes()"
            (change)="onlyMistakes.set(false)"
          />Todas</label
        >
        <label
          ><input type="radio" name="shown" [checked]="onlyMistakes()" (change)="onlyMistakes.set(true)" />Solo
          fallos</label
        >
      </div>
    }

    @for (item of items().slice(0, rendered()); track item.number) {
      @if (item.question) {
        <app-answer-review [question]="item.question" [seed]="attempt.id" [chosen]="item.chosen">
          <p class="spread small">
            <span class="mark" [class]="item.scored ? 'right' : 'wrong'">
              <app-icon [path]="item.scored ? icons.right : icons.wrong" />
              {{ item.number }}. {{ item.scored ? 'Acierto' : item.chosen === null ? 'Sin responder' : 'Fallo' }}
            </span>
            @if (item.wasDoubtful) {
              <span class="mark doubt"><app-icon [path]="icons.doubt" /> Dudosa</span>
            }
          </p>
          @if (item.keyChanged) {
            <p class="notice small">
              La respuesta correcta ha cambiado desde este simulacro. Aquí ves la de hoy; tu nota no varía.
            </p>
          }
        </app-answer-review>
      } @else {
        <p class="notice small">
          La pregunta {{ item.number }} ya no está en el banco. Contó como {{ item.scored ? 'acierto' : 'fallo' }}.
        </p>
      }
    }
  }
  <footer class="pair">
    <button class="button" (click)="sitAnother()">Repetir</button>
    <button class="button" [class.main]="!mistakes()" (click)="navigation.home()">Inicio</button>
  </footer>
</app-page>
