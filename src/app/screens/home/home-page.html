@let overall = figures.overall();
@let running = exams.attempt();
<app-page heading="Teórica Moto">
  <a slot="end" class="icon-button settings" routerLink="/settings" aria-label="Ajustes"
    ><app-icon [path]="icons.settings"
  /></a>

  @for (sitting of reports().leading; track sitting.test.id) {
    @defer (on immediate) {
      <app-post-exam-card [sitting]="sitting" [leads]="true" />
    }
  }
  @if (figures.nextSittings().length) {
    <app-today-board />
    @defer (on immediate) {
      <app-home-outlook />
    } @placeholder {
      <div class="verdicts" [style.--tests]="figures.studied().length"></div>
    }
  }
  @for (sitting of reports().others; track sitting.test.id) {
    @defer (on immediate) {
      <app-post-exam-card [sitting]="sitting" [leads]="false" />
    }
  }

  <nav class="rows" aria-label="Formas de estudiar">
    @for (sitting of figures.sittings(); track sitting.test.id) {
      @let test = sitting.test;
      <button
        class="row"
        [attr.data-testid]="test.id === 'common' ? 'start-exam-common' : 'start-exam'"
        [disabled]="!!running && running.test !== test.id"
        (click)="navigation.open('/start-exam/' + test.id)"
      >
        <app-icon [path]="icons.exam" />
        <span class="text">
          {{ figures.sitsBoth() ? 'Simulacro del ' + words.testName(test.id) : 'Simulacro de examen' }}
          <small>
            @if (!running) {
              {{ test.questions }} preguntas en {{ test.minutes }} minutos
            } @else {
              {{ running.test === test.id ? 'Lo tienes a medias' : 'Termina antes el que tienes a medias' }}
            }
          </small>
        </span>
        <app-icon [path]="icons.more" />
      </button>
    }
    <a class="row" routerLink="/practice/mistakes" data-testid="start-mistakes">
      <app-icon [path]="icons.mistakes" />
      <span class="text">
        Repasar errores
        <small>{{ overall.mistakes ? words.counted(overall.mistakes, 'pendiente') : 'Ninguno pendiente' }}</small>
      </span>
      <app-icon [path]="icons.more" />
    </a>
    @if (!smartLeads()) {
      <a class="row" routerLink="/practice/smart" data-testid="start-smart">
        <app-icon [path]="icons.smart" />
        <span class="text">Práctica inteligente <small>Repasos y unas cuantas nuevas</small></span>
        <app-icon [path]="icons.more" />
      </a>
    }
    <a class="row" routerLink="/practice/endless" data-testid="start-endless">
      <app-icon [path]="icons.endless" />
      <span class="text">Modo sin fin <small>Al azar, hasta que tú digas</small></span>
      <app-icon [path]="icons.more" />
    </a>
  </nav>

  <div class="rows">
    <app-week-card />
    <div class="panel memory small">
      <p class="spread">
        <span>Memoria a largo plazo</span> <b data-testid="readiness">{{ overall.readiness }}%</b>
      </p>
      <p class="muted">
        <span>Vistas {{ overall.seen }} de {{ overall.total }}</span>
        @if (figures.sitsBoth()) {
          {{
            figures.studied().length > 1 ? 'entre los dos test' : 'del ' + words.testName(figures.studied()[0]!.test.id)
          }}
        }
        · Tarda semanas en subir, y no es tu nota.
      </p>
    </div>
  </div>

  @defer (when isSettled()) {
    <app-offline-status />
  }
</app-page>
