@let settings = store.settings();
<app-page heading="Ajustes" leave="back">
  <section class="stack">
    <h2>Estudio</h2>
    <div class="rows">
      <app-licence-field
        [licence]="settings.licenceClass"
        (licenceChange)="store.changeSettings({ licenceClass: $event })"
      />
      <app-exam-date-field
        [date]="settings.examDate"
        [today]="figures.calendarDay()"
        (dateChange)="store.changeSettings({ examDate: $event })"
      />
      <app-number-field
        name="new-per-day"
        label="Preguntas nuevas al día"
        [limits]="newPerDay"
        [value]="settings.newPerDay"
        (valueChange)="store.changeSettings({ newPerDay: $event ?? settings.newPerDay })"
      >
        Solo limita la práctica inteligente; el plan lleva su propio ritmo.
      </app-number-field>
    </div>
  </section>

  <app-reminder-settings />

  <app-text-size-settings />

  <app-data-settings />

  <a class="row" routerLink="/about">
    <app-icon [path]="icons.about" />
    <span class="text"
      >Acerca de <small>{{ figures.overall().total }} preguntas, sus fuentes y tu privacidad</small></span
    >
    <app-icon [path]="icons.more" />
  </a>
</app-page>
