@let overall = figures.overall();
<app-page heading="Teórica Moto">
  <a slot="end" class="icon-button settings" routerLink="/settings" aria-label="Ajustes"
    ><app-icon [path]="icons.settings"
  /></a>

  @if (countdown() || exams.attempt()) {
    <section class="board">
      @if (countdown()) {
        <div class="date">
          <div class="spread">
            <p class="muted small">Examen del {{ settings().licenceClass }}</p>
            @if (figures.plan()) {
              <a class="link small" routerLink="/plan">Ver plan</a>
            } @else if (!settings().examDate) {
              <a class="link small" routerLink="/plan">Poner fecha</a>
            }
          </div>
          <p class="display headline" data-testid="countdown">{{ countdown() }}</p>
        </div>
      }
      @if (exams.attempt()) {
        <p><b>Tienes un simulacro a medias.</b> Quedan {{ words.clockTime(exams.remainingMs()) }}.</p>
        <button class="button main" (click)="sitExam()">Volver al simulacro</button>
      } @else if (figures.plan(); as plan) {
        <app-plan-card [plan]="plan" (sitExam)="sitExam()" />
      } @else if (smartLeads()) {
        <p>
          @if (forToday()) {
            <b>Hoy te {{ words.noun(forToday(), 'toca', 'tocan') }} {{ words.counted(forToday(), 'pregunta') }}.</b>
            Primero los repasos y después las nuevas.
          } @else {
            <b>Todo al día.</b> Si quieres más, haz un simulacro o practica sin fin.
          }
        </p>
        <a class="button main" routerLink="/practice/smart" data-testid="start-smart">Práctica inteligente</a>
      }
    </section>
  }
  @if (figures.isExamOver()) {
    @defer (on immediate) {
      <app-post-exam-card />
    }
  }

  <div class="stack">
    <dl class="figures">
      <div>
        <dt>Preparación</dt>
        <dd class="display" data-testid="readiness">{{ overall.readiness }}%</dd>
        <dd>Vistas {{ overall.seen }} de {{ overall.total }}</dd>
      </div>
      <div>
        <dt>Racha</dt>
        <dd class="display" data-testid="streak">{{ figures.streak() }}</dd>
        <dd>{{ words.noun(figures.streak(), 'día seguido', 'días seguidos') }}</dd>
      </div>
      <div>
        <dt>Para hoy</dt>
        <dd class="display" data-testid="for-today">{{ forToday() }}</dd>
        <dd data-testid="due">{{ words.counted(figures.due(), 'repaso') }}</dd>
        <dd data-testid="new">{{ words.counted(figures.allowance(), 'nueva') }}</dd>
      </div>
    </dl>
    @if (figures.plan()?.deferredReviews; as deferred) {
      <p class="muted small" data-testid="deferred">
        {{ words.counted(deferred, 'repaso puede', 'repasos pueden') }} esperar: el plan pone primero lo que más te
        conviene.
      </p>
    }
  </div>

  <nav class="rows" aria-label="Formas de estudiar">
    @if (!smartLeads()) {
      <a class="row" routerLink="/practice/smart" data-testid="start-smart">
        <app-icon [path]="icons.smart" />
        <span class="text">Práctica inteligente <small>Tus repasos y unas cuantas nuevas</small></span>
        <app-icon [path]="icons.more" />
      </a>
    }
    <button class="row" data-testid="start-exam" (click)="sitExam()">
      <app-icon [path]="icons.exam" />
      <span class="text"
        >Simulacro de examen <small>{{ exam.questions }} preguntas en {{ exam.minutes }} minutos</small></span
      >
      <app-icon [path]="icons.more" />
    </button>
    <a class="row" routerLink="/practice/mistakes" data-testid="start-mistakes">
      <app-icon [path]="icons.mistakes" />
      <span class="text">
        Repasar errores
        <small>{{ overall.mistakes ? words.counted(overall.mistakes, 'pendiente') : 'Ninguno pendiente' }}</small>
      </span>
      <app-icon [path]="icons.more" />
    </a>
    <a class="row" routerLink="/practice/endless" data-testid="start-endless">
      <app-icon [path]="icons.endless" />
      <span class="text">Modo sin fin <small>Preguntas al azar hasta que tú digas</small></span>
      <app-icon [path]="icons.more" />
    </a>
  </nav>

  @defer (when estimatesShown()) {
    <app-home-estimate />
    <app-offline-status />
  }
</app-page>
