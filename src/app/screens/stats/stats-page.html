@let overall = figures.standingIn(test());
<app-page heading="Progreso">
  @if (!hasData()) {
    <app-empty-state [icon]="icons.empty" heading="Aún no hay datos">
      <p>Responde tus primeras preguntas y aquí verás cómo avanzas en cada tema.</p>
      <a class="button main" routerLink="/practice/smart">Empezar a practicar</a>
    </app-empty-state>
  } @else {
    <app-test-tabs name="stats-test" [tests]="tests()" [(chosen)]="test" />
    <section class="board">
      <div class="spread">
        <h2>Preparación</h2>
        <p class="display headline" data-testid="stats-readiness">{{ overall.readiness }}%</p>
      </div>
      <app-meter [value]="overall.readiness" [of]="100" />
      <p class="muted small">
        Vistas {{ overall.seen }} de {{ overall.total }}. Sube al acertar cada pregunta en días distintos; no es tu
        probabilidad de aprobar.
      </p>
    </section>
    <dl class="figures">
      <div>
        <dt>Racha</dt>
        <dd class="display" data-testid="stats-streak">{{ figures.streak() }}</dd>
      </div>
      <div>
        <dt>Mejor racha</dt>
        <dd class="display" data-testid="best-streak">{{ bestStreak() }}</dd>
      </div>
      <div>
        <dt>Dominadas</dt>
        <dd class="display">{{ overall.mastered }}</dd>
      </div>
    </dl>
    <app-verdict-card heading="¿Aprobarías hoy?" [estimate]="outlook.estimates[test()]()" [topics]="topics()" />

    <section class="panel">
      <h2>Aciertos en los últimos {{ spans.accuracy }} días</h2>
      <div class="by-day">
        @defer (when chartsShown() > 0) {
          <app-chart [spec]="accuracyChart()" />
        }
      </div>
    </section>
    <section class="panel">
      <h2>Repasos de los próximos {{ spans.forecast }} días</h2>
      <div class="by-day">
        @defer (when chartsShown() > 1) {
          <app-chart [spec]="forecastChart()" />
        }
      </div>
    </section>

    <section class="stack">
      <div class="spread">
        <h2>Simulacros</h2>
        @if (exams().length) {
          <span class="muted small">Aprobados: {{ examsPassed() }} de {{ exams().length }}</span>
        }
      </div>
      <ul class="rows">
        @for (exam of exams().slice(0, examsShown()); track exam.id) {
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
      @if (exams().length > examsShown()) {
        <button class="button" (click)="showMoreExams()">Ver más simulacros</button>
      }
    </section>

    <section class="panel">
      <h2>Por temas</h2>
      <p class="key muted small" aria-hidden="true">
        <span><i></i> Preparación</span> <span><i></i> Dominado</span>
      </p>
      <div [style.height.px]="30 + 44 * topics().length">
        @defer (when chartsShown() > 2) {
          <app-chart [spec]="topicChart()" />
        }
      </div>
    </section>
  }
</app-page>
