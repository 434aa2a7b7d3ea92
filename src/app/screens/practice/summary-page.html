@let plan = summary?.isDrill ? null : figures.plan();
@let next = step();
<app-page heading="Resumen" leave="back">
  @if (summary) {
    <section class="board">
      @if (stage(); as progress) {
        @let whose = words.testLabel([progress.stage.test], content.tests());
        <p class="muted small">{{ whose ? whose + ' · ' : '' }}{{ progress.stage.title }}</p>
        <h2 class="headline">{{ progress.status === 'done' ? 'Etapa hecha' : 'Etapa a medias' }}</h2>
        <p>{{ summary.correct }} de {{ summary.answered }} a la primera.</p>
        <app-course-meter [test]="progress.stage.test" />
      } @else {
        <h2 class="headline">{{ summary.correct }} de {{ summary.answered }} bien</h2>
        <app-meter [value]="summary.correct" [of]="summary.answered" />
      }
      @if (pending().length && summary.isDrill) {
        <p>Las señales que falles vuelven a salir hasta que las aciertes.</p>
      } @else if (pending().length) {
        <button class="button" [class.main]="!next" (click)="practisePending()">
          {{ words.practiseMisses(pending().length) }}
        </button>
      } @else {
        <p>{{ summary.missed.length ? 'Ya has acertado todo lo que fallaste.' : 'Ni un fallo. Sigue así.' }}</p>
      }
    </section>
    @if (plan) {
      <section class="panel day personal" data-testid="day-progress">
        @if (plan.next; as step) {
          <h2>Para hoy: {{ plan.minutesLeft }} min más</h2>
          <p class="small">
            Ahora toca: <b>{{ words.stepName(step) }}</b>
            @if (words.testLabel(step.tests, content.tests()); as label) {
              · {{ label }}
            }
          </p>
        } @else {
          <h2>{{ words.doneHeading(plan) }}</h2>
          <p class="small">{{ words.whatWasDone(plan) }}</p>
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
      @if (!summary.isDrill) {
        <div>
          <dt>Recién dominadas</dt>
          <dd class="display" data-testid="mastered">{{ summary.newlyMastered.length }}</dd>
        </div>
      }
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
    @if (extra(); as link) {
      <button class="button" (click)="navigation.replace(link.url)">{{ link.label }}</button>
    }
    <button
      class="button"
      aria-label="Volver al inicio"
      [class.main]="!next && !pending().length"
      (click)="navigation.home()"
    >
      {{ next || extra() ? 'Inicio' : 'Volver al inicio' }}
    </button>
    @if (next) {
      <button class="button main" data-testid="next-step" (click)="navigation.replace(next.url)">
        {{ next.label }}
      </button>
    }
  </footer>
</app-page>
