@let standing = topic();
<app-page #page [heading]="'Tema ' + standing?.order" leave="back">
  @if (standing) {
    <section class="board">
      <h2 class="headline">{{ standing.title }}</h2>
      <p class="spread muted small">
        <span>Vistas {{ standing.seen }} de {{ standing.total }} preguntas</span>
        <span>{{ standing.mastery }}% dominado</span>
      </p>
    </section>
  }
  <article class="stack">
    @for (markdown of shown(); track markdown) {
      <app-lesson-section [markdown]="markdown" />
    }
  </article>
  @if (excerpt()) {
    <button class="button" (click)="wantsWhole.set(true); page.announce()">Leer el tema entero</button>
  }
  <footer class="pair">
    @if (section() && page.canGoBack()) {
      <button class="button main" (click)="page.goBack()">Volver a la pregunta</button>
    } @else {
      @if (standing?.mistakes; as mistakes) {
        <a
          class="button"
          [attr.aria-label]="'Repasar ' + counted(mistakes, 'error', 'errores')"
          [routerLink]="['/practice/mistakes', { topic: id() }]"
          >{{ counted(mistakes, 'error', 'errores') }}</a
        >
      }
      <a class="button main" [routerLink]="['/practice/topic', { topic: id() }]">Practicar el tema</a>
    }
  </footer>
</app-page>
