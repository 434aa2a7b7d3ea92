@let today = plan();
<app-page heading="Resumen" leave="back">
  @if (summary) {
    <section class="board">
      <h2 class="headline">{{ summary.correct }} de {{ summary.answered }} bien</h2>
      @if (today) {
        <app-meter [value]="today.done" [of]="today.total" />
        @if (today.done < today.total) {
          <p>Llevas {{ today.done }} de las {{ today.total }} preguntas de hoy.</p>
        } @else {
          <p><b>Hecho por hoy.</b> Has cumplido el plan.</p>
        }
      } @else {
        <p>
          {{
            summary.missed.length ? 'Lo que has fallado volverá a salir hasta que lo sepas.' : 'Ni un fallo. Sigue así.'
          }}
        </p>
      }
    </section>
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
    @if (summary.missed.length) {
      <h2>{{ words.counted(summary.missed.length, 'fallo') }} para repasar</h2>
      @for (miss of summary.missed.slice(0, rendered()); track miss.question.id) {
        <app-answer-review [question]="miss.question" [seed]="miss.seed" [chosen]="miss.chosen" />
      }
    }
  }
  <footer class="pair">
    @let goesOn = today && today.done < today.total;
    <button class="button" [class.main]="!goesOn" (click)="navigation.home()">
      {{ goesOn ? 'Inicio' : 'Volver al inicio' }}
    </button>
    @if (today?.queue?.length) {
      <button class="button main" (click)="navigation.replace('/practice/plan')">Otra ronda</button>
    } @else if (goesOn) {
      <button class="button main" (click)="navigation.replace('/start-exam/' + today?.mockExams?.[0])">
        Hacer el simulacro
      </button>
    }
  </footer>
</app-page>
