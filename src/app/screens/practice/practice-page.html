@let question = session.question();
<app-page [heading]="session.heading" leave="close" leaveLabel="Terminar" (leaving)="finish()">
  @if (question) {
    <app-question-terms slot="end" [question]="question" [isAnswered]="session.chosen() !== null" />
  }
  @if (question) {
    <app-speak-button
      slot="end"
      [lines]="speech()"
      [subject]="isAnswered() ? 'la explicación' : 'la pregunta'"
      [automatic]="true"
    />
  }
  @if (question) {
    <span slot="end" class="display count" data-testid="position"
      >{{ position() }}{{ total() ? '/' + total() : '' }}</span
    >
  }
  @if (question && total(); as total) {
    <app-meter slot="below-header" [value]="session.answered()" [of]="total" />
  }

  @if (question) {
    @if (session.heldBack && position() === 1) {
      <p class="notice small" data-testid="held-back">{{ heldBackWords(session.heldBack) }}</p>
    }
    @if (!question.signId) {
      <p class="muted about" [class.names-test]="testLabel()">
        @if (testLabel()) {
          <b data-testid="test-name">{{ testLabel() }}</b> ·
        }
        {{ content.topic(question.topicId)?.title }}
      </p>
    }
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
    <app-nothing-to-ask />
  }

  @if (question) {
    <footer [class.waiting]="!isAnswered()" [class.leads-to-why]="leadsToWhy()">
      <div>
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
        @if (isExplanationCut() && isRight()) {
          <button class="why" (click)="showExplanation()">Ver por qué <app-icon [path]="icons.down" /></button>
        }
      </div>
      @if (leadsToWhy()) {
        <button class="button main" (click)="showExplanation()">Ver por qué</button>
      }
      @if (isAnswered()) {
        <button class="button" data-testid="next" [class.main]="!leadsToWhy()" (click)="next()">
          <span [class.screen-reader-only]="leadsToWhy()">Siguiente</span> <app-icon [path]="icons.next" />
        </button>
      } @else {
        <p class="muted hint">Elige una respuesta</p>
      }
    </footer>
  }
</app-page>
