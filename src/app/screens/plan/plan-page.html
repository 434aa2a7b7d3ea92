@let plan = figures.plan();
@let ahead = outline();
<app-page heading="Tu plan" leave="back">
  @if (plan && ahead) {
    <app-plan-fit
      class="board"
      [isHeadline]="true"
      [outline]="ahead"
      [minutesPerDay]="plan.minutesPerDay"
      (minutesChange)="store.changeSettings({ minutesPerDay: $event })"
    />
  } @else {
    <app-empty-state [icon]="calendarIcon" heading="Ponle fecha">
      <p>Con la fecha de tu examen, el plan reparte el temario, los repasos y los simulacros día a día.</p>
    </app-empty-state>
  }

  <div class="rows">
    <app-exam-dates
      [settings]="store.settings()"
      [today]="figures.calendarDay()"
      (settingsChange)="store.changeSettings($event)"
    />
    @if (plan) {
      <app-number-field
        name="minutes-per-day"
        label="Minutos al día"
        [limits]="limits"
        [value]="plan.minutesPerDay"
        (valueChange)="store.changeSettings({ minutesPerDay: $event })"
      >
        Solo cambian si los cambias tú. Si te saltas un día, el plan reparte lo que quedó.
      </app-number-field>
    }
  </div>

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
              >{{ dayName(day) }} <small>{{ describe(day) }}</small></span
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
