@let plan = figures.plan();
@let day = figures.dayAhead();
@let step = nextStep();
<app-page heading="Resumen" leave="back">
  @if (summary) {
    <section class="board">
      <h2 class="headline">{{ summary.correct }} de {{ summary.answered }} bien</h2>
      <app-meter [value]="summary.correct" [of]="summary.answered" />
      @if (pending().length) {
        <button class="button" [class.main]="!step" (click)="practisePending()">
          {{ words.practiseMisses(pending().length) }}
        </button>
      } @else {
        <p>{{ summary.missed.length ? 'Ya has acertado todo lo que fallaste.' : 'Ni un fallo. Sigue así.' }}</p>
      }
    </section>
    @if (day.heading) {
      <section class="panel" data-testid="day-progress">
        <div class="spread">
          <h2>{{ day.heading }}{{ day.left ? ': ' + day.left : '' }}</h2>
          @if (plan) {
            <p class="muted small">Llevas {{ plan.done }} de {{ plan.total }}</p>
          }
        </div>
        @if (plan) {
          <app-meter [value]="plan.done" [of]="plan.total" />
        }
      </section>
    }
    @if (reading(); as reading) {
      <app-section-link [reading]="reading" />
    }
    <dl class="figures">
      <div>
        <dt>Respondidas</dt>
        <dd class="display" data-testid="answered">{{ summary.answered }}</dd>
      </div>
      <div>
        <dt>Aciertos</dt>
        <dd class="display" data-testid="accuracy">{{ words.percent(summary.correct, summary.answered) }}%</dd>
      </div>
      <div>
        <dt>Recién dominadas</dt>
        <dd class="display" data-testid="mastered">{{ summary.newlyMastered.length }}</dd>
      </div>
    </dl>
    @if (summary.newlyMastered.length) {
      <section class="stack">
        <h2>Ya las dominas</h2>
        <ul class="rows small">
          @for (question of summary.newlyMastered; track question.id) {
            <li class="row">{{ question.text }} {{ question.options[question.correctIndex] }}</li>
          }
        </ul>
      </section>
    }
    @if (pending().length) {
      <h2>{{ words.counted(pending().length, 'fallo') }} para repasar</h2>
      @for (miss of pending().slice(0, rendered()); track miss.question.id) {
        <app-answer-review [question]="miss.question" [seed]="miss.seed" [chosen]="miss.chosen" />
      }
    }
  }
  <footer class="pair">
    <button
      class="button"
      aria-label="Volver al inicio"
      [class.main]="!step && !pending().length"
      (click)="navigation.home()"
    >
      {{ step ? 'Inicio' : 'Volver al inicio' }}
    </button>
    @if (step) {
      <button class="button main" (click)="navigation.replace(step.url)">{{ step.label }}</button>
    }
  </footer>
</app-page>
