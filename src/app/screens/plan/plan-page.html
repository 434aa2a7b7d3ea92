@let plan = outline();
<app-page heading="Tu plan" leave="back">
  @if (plan) {
    <section class="board" aria-live="polite">
      <h2 class="headline" data-testid="fit">{{ words.fit[plan.fit] }}</h2>
      <p>
        @switch (plan.fit) {
          @case ('enough') {
            Con {{ plan.minutesPerDay }} minutos al día ves todo el temario y te da tiempo a repasarlo.
          }
          @case ('tight') {
            Con {{ plan.minutesPerDay }} minutos al día ves todo el temario, pero con pocos repasos.
          }
          @case ('short') {
            Con {{ plan.minutesPerDay }} minutos al día
            {{
              plan.unseenAtExam
                ? 'dejarías ' + words.counted(plan.unseenAtExam, 'pregunta') + ' sin ver'
                : 'apenas podrás repasar'
            }}. El plan aprovecha el tiempo que hay. Si puedes, estudia más rato o retrasa el examen.
          }
        }
      </p>
    </section>
  } @else {
    <app-empty-state [icon]="calendarIcon" heading="Ponle fecha">
      <p>Con la fecha de tu examen, el plan reparte el temario, los repasos y los simulacros día a día.</p>
    </app-empty-state>
  }

  <div class="rows">
    <app-exam-date-field
      [date]="store.settings().examDate"
      [today]="figures.calendarDay()"
      (dateChange)="store.changeSettings({ examDate: $event })"
    />
    @if (plan) {
      <app-number-field
        name="minutes-per-day"
        label="Minutos al día"
        [limits]="limits"
        [value]="plan.minutesPerDay"
        [isSuggested]="store.settings().minutesPerDay === null"
        (valueChange)="store.changeSettings({ minutesPerDay: $event })"
      >
        Para esta fecha te sugerimos {{ plan.suggestedMinutes }}. Si te saltas un día, el plan se reajusta solo.
        @if (store.settings().minutesPerDay !== null) {
          <br /><button class="link" (click)="store.changeSettings({ minutesPerDay: null })">Usar lo sugerido</button>
        }
      </app-number-field>
    }
  </div>

  @for (phase of phases(); track phase.title) {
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
              >{{ dayName(day) }} <small>{{ words.describe(day) }}</small></span
            >
            @if (day.minutes) {
              <span class="muted small">{{ day.minutes }} min</span>
            }
          </li>
        }
      </ol>
      @if (phase.days.length > daysShown()) {
        <button class="button" (click)="showMore()">Ver más días</button>
      }
    </section>
  }
</app-page>
