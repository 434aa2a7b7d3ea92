<app-page heading="Ajustes" leave="back">
  @if (store.isKnown()) {
    <section class="stack">
      <h2>Estudio</h2>
      <div class="rows">
        <app-test-settings />
        <app-new-per-day-field name="new-per-day" />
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
