<app-page heading="Progreso">
  @if (!hasData()) {
    <app-empty-state [icon]="icons.empty" heading="Aún no hay datos">
      <p>Responde tus primeras preguntas y aquí verás cómo avanzas en cada tema.</p>
      <a class="button main" href="" (click)="start(); $event.preventDefault()">Empezar a practicar</a>
    </app-empty-state>
    @if (bestStreak()) {
      <ng-container [ngTemplateOutlet]="streaks" />
    }
  } @else {
    @let outlook = estimate();
    <app-test-tabs name="stats-test" [tests]="content.tests()" [(chosen)]="test" />
    <app-outlook-board [estimate]="outlook" />

    <app-exam-history [exams]="exams()">
      @if (mockChart(); as spec) {
        <div class="panel" data-testid="mock-chart">
          <div class="by-day">
            @defer (when partsShown() > 0) {
              <app-chart [spec]="spec" [textSize]="textSize()" />
            } @error {
              <app-load-failure />
            }
          </div>
        </div>
      }
    </app-exam-history>

    @if (outlook.weakTopics.length) {
      <section class="stack">
        <h2>Donde más fallas</h2>
        <div class="rows">
          @for (weak of outlook.weakTopics; track weak.topicId) {
            <a class="row" data-testid="weak-topic" [routerLink]="['/practice/topic', { topic: weak.topicId }]">
              <span class="text">
                {{ content.topic(weak.topicId)?.title }}
                <small>{{ counted(weak.missed, 'fallo') }} en {{ latest(weak.asked) }}</small>
              </span>
              <app-icon [path]="icons.more" />
            </a>
          }
        </div>
      </section>
    }

    <section class="panel">
      <h2>Aciertos en los últimos {{ spans.accuracy }} días</h2>
      <p class="muted small">Las preguntas de cada día que acertaste sin ningún fallo.</p>
      <div class="by-day">
        @defer (when partsShown() > 1) {
          <app-chart [spec]="accuracyChart()" [textSize]="textSize()" />
        } @error {
          <app-load-failure />
        }
      </div>
    </section>
    @if (isToCome()) {
      <section class="panel" data-testid="forecast">
        <h2>
          {{ isPlanned() ? 'Próximos repasos de tu plan' : 'Repasos de los próximos ' + spans.forecast + ' días' }}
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
    <ng-container [ngTemplateOutlet]="streaks" />

    <section class="panel">
      <div class="spread">
        <h2>Memoria a largo plazo</h2>
        <b data-testid="stats-readiness">{{ standing().readiness }}%</b>
      </div>
      <p class="muted small">
        No es tu nota: se puede aprobar con ella baja. Sube al acertar cada pregunta en días distintos; con cinco días
        sin fallo, o más si antes la fallaste, la dominas. Dominas {{ standing().mastered }} de {{ standing().total }}.
      </p>
      <p class="key muted small" aria-hidden="true">
        <span><i></i> Memoria</span> <span><i></i> Dominadas</span>
      </p>
      <div [style.height.px]="topicChartHeight(topics().length, textSize())">
        @defer (when partsShown() > 3) {
          <app-chart [spec]="topicChart()" [textSize]="textSize()" />
        } @error {
          <app-load-failure />
        }
      </div>
    </section>
  }
</app-page>

<ng-template #streaks>
  <dl class="figures">
    <div>
      <dt>{{ figures.sitsBoth() ? 'Racha total' : 'Racha' }}</dt>
      <dd class="display" data-testid="stats-streak">{{ figures.streak() }}</dd>
    </div>
    <div>
      <dt>Mejor racha</dt>
      <dd class="display" data-testid="best-streak">{{ bestStreak() }}</dd>
    </div>
  </dl>
</ng-template>
