@let plan = figures.plan();
<app-page heading="Tu plan" leave="back" [isPersonal]="true">
  @if (outlook.fit(); as fit) {
    <app-plan-fit
      class="board"
      [isHeadline]="true"
      [fit]="fit"
      [sitsBoth]="figures.sitsBoth()"
      (minutesChange)="store.changeSettings({ minutesPerDay: $event })"
    />
  } @else if (plan) {
    @let finish = outlook.finishingDay();
    <section class="board">
      <h2 class="headline">{{ finish ? 'A tu ritmo' : 'Curso terminado' }}</h2>
      <p>
        {{
          finish
            ? finishingWords(finish, figures.today())
            : 'Cada día repasas lo que toca' + (figures.isExempt() ? '.' : ', con un simulacro a la semana.')
        }}
        @if (!figures.isExempt()) {
          Cuando tengas fecha de examen, ponla aquí y el plan se ajustará a ella.
        }
      </p>
    </section>
  } @else if (figures.hasPassedAll()) {
    <app-empty-state [icon]="icons.passed" heading="Teórico aprobado">
      <p>Ya no necesitas un plan.</p>
    </app-empty-state>
  } @else {
    <app-empty-state [icon]="icons.calendar" heading="Sin examen a la vista">
      <p>Con la fecha de tu examen, el plan reparte las etapas, los repasos y los simulacros día a día.</p>
    </app-empty-state>
  }

  <div class="rows">
    @if (!figures.isExempt()) {
      <app-exam-dates [settings]="store.settings()" (settingsChange)="store.changeSettings($event)" />
    }
    @if (plan?.dated; as dated) {
      <app-minutes-field
        [minutes]="dated.minutesPerDay"
        (minutesChange)="store.changeSettings({ minutesPerDay: $event })"
      >
        Son una media: las etapas no se parten y, si hay tiempo, los dos primeros días son más cortos. Si te saltas un
        día, el curso sigue donde lo dejaste.
      </app-minutes-field>
    } @else if (plan) {
      <app-new-per-day-field name="plan-new-per-day" />
    }
  </div>

  @if (plan) {
    <section class="stack" data-testid="plan-today">
      <div class="spread">
        <h2>Hoy</h2>
        <span class="muted small">{{ plan.next ? plan.minutesLeft + ' min' : doneHeading(plan) }}</span>
      </div>
      <div class="rows">
        @for (step of plan.steps; track $index) {
          <app-step-row testId="plan-step" [steps]="[step]" />
        }
      </div>
    </section>
  }

  @if (isSettled()) {
    @for (phase of phases(); track $index) {
      <section class="stack">
        <div class="spread">
          <h2>{{ phase.title }}</h2>
          @if (phase.days.length > 1) {
            <span class="muted small">{{ phase.days.length }} días</span>
          }
        </div>
        <ol class="rows">
          @for (day of phase.days.slice(0, daysShown()); track day.day) {
            <li class="row" data-testid="plan-day">
              <span class="text"
                >{{ weekdayDate(day.day) }} <small>{{ describe(day) }}</small></span
              >
              @if (day.minutes) {
                <span class="muted duration">{{ day.minutes }} min</span>
              }
            </li>
          }
        </ol>
        @if (phase.days.length > daysShown()) {
          <button class="button" (click)="showMore()">Ver más días</button>
        }
      </section>
    }
    @if (phases().length) {
      <p class="muted small">Los próximos días son una previsión: cambian con lo que hagas y con lo que falles.</p>
    }
  }
</app-page>
