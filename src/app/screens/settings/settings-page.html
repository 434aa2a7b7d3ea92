@let settings = store.settings();
<app-page heading="Ajustes" leave="back">
  @if (store.isKnown()) {
    <section class="stack">
      <h2>Estudio</h2>
      <div class="rows">
        <app-test-settings />
        <app-number-field
          name="new-per-day"
          label="Preguntas nuevas al día"
          [limits]="newPerDay"
          [value]="settings.newPerDay"
          (valueChange)="store.changeSettings({ newPerDay: $event })"
        >
          Solo limita la práctica inteligente; el plan lleva su propio ritmo.
        </app-number-field>
      </div>
    </section>

    <app-reminder-settings />

    <app-text-size-settings />

    <app-read-aloud-settings />
  } @else {
    <app-unknown-progress />
  }

  <app-data-settings />

  <a class="row" routerLink="/about">
    <app-icon [path]="icons.about" />
    <span class="text">Acerca de <small>Las preguntas, sus fuentes y tu privacidad</small></span>
    <app-icon [path]="icons.more" />
  </a>
</app-page>
