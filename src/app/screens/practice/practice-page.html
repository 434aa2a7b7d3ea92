@let question = session.question();
<app-page [heading]="session.heading" leave="close" leaveLabel="Terminar" (leaving)="finish()">
  @if (question) {
    <span slot="end" class="display count" data-testid="position"
      >{{ position() }}{{ total() ? '/' + total() : '' }}</span
    >
  }
  @if (question && total(); as total) {
    <app-meter slot="below-header" [value]="session.answered()" [of]="total" />
  }

  @if (question) {
    <p class="muted topic">{{ content.topic(question.topicId)?.title }}</p>
    <app-question-card
      [question]="question"
      [seed]="session.seed()"
      [chosen]="session.chosen()"
      [revealed]="isAnswered()"
      (choose)="session.answer($event)"
    />
    @if (isAnswered()) {
      <app-explanation [question]="question" />
    }
  } @else {
    <app-empty-state [icon]="icons.done" [heading]="session.kind.nothing.heading">
      <p>{{ session.kind.nothing.text }}</p>
      <button class="button main" (click)="navigation.replace('/practice/endless')">Practicar sin fin</button>
    </app-empty-state>
  }

  @if (question) {
    <footer [class.waiting]="!isAnswered()">
      <p role="status" data-testid="verdict">
        @if (isAnswered()) {
          <span class="display verdict" [class]="isRight() ? 'right' : 'wrong'">
            <app-icon [path]="isRight() ? icons.right : icons.wrong" />
            {{ isRight() ? 'Correcto' : 'Incorrecto' }}
          </span>
          @if (!isRight()) {
            <span class="screen-reader-only"
              >La respuesta correcta es: {{ question.options[question.correctIndex] }}</span
            >
          }
        }
      </p>
      @if (isAnswered()) {
        <button class="button main" data-testid="next" (click)="next()">
          Siguiente <app-icon [path]="icons.next" />
        </button>
      } @else {
        <p class="muted hint">Elige una respuesta</p>
      }
    </footer>
  }
</app-page>
