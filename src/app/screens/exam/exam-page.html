@let current = attempt();
@let question = questions[position()];
<app-page heading="Simulacro" leave="close" leaveLabel="Salir del simulacro" (leaving)="leave()">
  <div slot="end" class="end">
    <span
      class="display timer"
      role="timer"
      aria-label="Tiempo restante"
      data-testid="timer"
      [class.late]="isNearlyOver()"
      >{{ timer() }}</span
    >
    <span class="screen-reader-only" role="alert">{{ isNearlyOver() ? 'Quedan menos de dos minutos.' : '' }}</span>
    @if (!isLast()) {
      <button class="link" (click)="submit()">Corregir</button>
    }
  </div>
  <div slot="below-header" class="strip" aria-hidden="true">
    @for (choice of current?.choices; track $index) {
      <i
        [class.answered]="choice !== null"
        [class.doubtful]="current?.doubts?.includes($index)"
        [class.current]="$index === position()"
      ></i>
    }
  </div>

  <div class="spread about">
    <p>
      @if (testLabel) {
        <span class="test" data-testid="test-name">{{ testLabel }}</span>
      }
      <span class="muted" data-testid="position">Pregunta {{ position() + 1 }} de {{ questions.length }}</span>
    </p>
    @if (question) {
      <app-speak-button subject="la pregunta" [lines]="questionSpeech(question, id)" [automatic]="true" />
    }
    <button class="link doubt" [attr.aria-pressed]="isDoubtful()" (click)="exams.setDoubt(position(), !isDoubtful())">
      <app-icon [path]="isDoubtful() ? icons.doubt : icons.sure" /> Dudosa
    </button>
  </div>
  @if (question) {
    <app-question-card
      [question]="question"
      [seed]="id"
      [chosen]="current?.choices?.[position()] ?? null"
      (choose)="choose($event)"
    >
      @if (scenes[position()]; as scene) {
        <app-road-scene [asset]="scene" />
      }
    </app-question-card>
  } @else {
    <p class="notice">Esta pregunta se ha retirado en una actualización. Contará como acierto.</p>
  }

  <footer>
    <button
      class="button"
      aria-label="Pregunta anterior"
      [disabled]="position() === 0"
      (click)="moveTo(position() - 1)"
    >
      <app-icon [path]="icons.previous" />
    </button>
    <button class="button" aria-label="Todas las preguntas" (click)="grid.open()">
      <app-icon [path]="icons.grid" />
    </button>
    @if (isLast()) {
      <button class="button main" (click)="submit()">Corregir</button>
    } @else {
      <button class="button main" data-testid="next" (click)="moveTo(position() + 1)">Siguiente</button>
    }
  </footer>
</app-page>

<app-sheet #grid heading="Preguntas">
  @if (current && grid.isOpen()) {
    <app-exam-grid
      [attempt]="current"
      [questions]="questions"
      [position]="position()"
      (jump)="moveTo($event); grid.close()"
    />
  }
</app-sheet>
