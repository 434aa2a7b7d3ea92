<app-page heading="Progreso" [isPersonal]="true">
  @if (!hasData()) {
    <app-empty-state [icon]="icons.empty" heading="Aún no hay datos">
      <p>Responde tus primeras preguntas y aquí verás cómo avanzas en cada tema.</p>
      <button class="button main" (click)="start()">Empezar a practicar</button>
    </app-empty-state>
  } @else {
    @let outlook = estimate();
    <app-test-tabs name="stats-test" [tests]="content.tests()" [(chosen)]="test" />
    <app-verdict-card [heading]="figures.sitsBoth() ? testTitle(test()) : '¿Aprobarías hoy?'" [estimate]="outlook">
      @if (outlook.kind === 'known') {
        <div class="chance">
          <p>
            <span class="display" data-testid="estimate">{{ outlook.chance || 'Menos del 1' }}%</span> de probabilidad
            de aprobar el examen real
          </p>
          <p class="muted small">
            Es una estimación. Cuenta con que un {{ untaught }}% de sus preguntas te sean nuevas, y las nuevas las
            aciertas el {{ outlook.firstSightAccuracy }}% de las veces.
          </p>
        </div>
      }
    </app-verdict-card>

    @if (outlook.weakTopics.length) {
      <section class="stack">
        <h2>Donde más fallas</h2>
        <div class="rows">
          @for (weak of outlook.weakTopics; track weak.topicId) {
            <a class="row" data-testid="weak-topic" [routerLink]="['/practice/topic', { topic: weak.topicId }]">
              <span class="text">
                {{ content.topic(weak.topicId)?.title }}
                <small>Has fallado {{ weak.missed }} de {{ weak.answered }} últimamente</small>
              </span>
              <app-icon [path]="icons.more" />
            </a>
          }
        </div>
      </section>
    }

    <app-exam-history [exams]="exams()" />

    @if (partsShown() > 0) {
      <section class="stack">
        <h2>Por temas</h2>
        <div class="rows">
          @for (topic of topics(); track topic.id) {
            <a class="row" data-testid="topic-standing" [routerLink]="['/practice/topic', { topic: topic.id }]">
              <span class="text">{{ topic.order }}. {{ topic.title }} <app-standing-bar [standing]="topic" /></span>
              <app-icon [path]="icons.more" />
            </a>
          }
        </div>
      </section>
    }

    <section class="panel">
      <div class="spread">
        <h2>Memoria a largo plazo</h2>
        <b data-testid="stats-readiness">{{ standing().readiness }}%</b>
      </div>
      <p class="muted small">
        Sube al acertar cada pregunta en días cada vez más separados, así que tarda semanas. No es tu nota. Dominas
        {{ standing().mastered }} de {{ standing().total }} preguntas: esas aguantan tres semanas sin repaso.
      </p>
      <p class="key muted small" aria-hidden="true">
        <span><i></i> Memoria</span> <span><i></i> Dominadas</span>
      </p>
      <div class="by-topic" [style.--topics]="topics().length">
        @defer (when partsShown() > 3) {
          <app-chart [spec]="topicChart()" [textSize]="textSize()" />
        } @error {
          <app-load-failure />
        }
      </div>
    </section>

    @if (figures.sitsBoth()) {
      <h2>En los dos test</h2>
    }
    <dl class="figures">
      <div>
        <dt>Racha</dt>
        <dd class="display" data-testid="stats-streak">{{ figures.streak() }}</dd>
      </div>
      <div>
        <dt>Mejor racha</dt>
        <dd class="display" data-testid="best-streak">{{ bestStreak() }}</dd>
      </div>
    </dl>
    <section class="panel">
      <h2>Aciertos en los últimos {{ spans.accuracy }} días</h2>
      <div class="by-day">
        @defer (when partsShown() > 1) {
          <app-chart [spec]="accuracyChart()" [textSize]="textSize()" />
        } @error {
          <app-load-failure />
        }
      </div>
    </section>
    @if (figures.nextSittings().length) {
      <section class="panel" data-testid="forecast">
        <h2>
          {{
            figures.plan()?.dated
              ? 'Próximos repasos de tu plan'
              : 'Repasos de los próximos ' + spans.forecast + ' días'
          }}
        </h2>
        <div class="by-day">
          @defer (when partsShown() > 2) {
            <app-chart [spec]="forecastChart()" [textSize]="textSize()" />
          } @error {
            <app-load-failure />
          }
        </div>
      </section>
    }
  }
</app-page>
