@let standing = topic();
<app-page #page [heading]="'Tema ' + standing?.order" leave="back">
  @if (standing) {
    <section class="board">
      <h2 class="headline lesson-title">{{ standing.title }}</h2>
      <p class="spread muted small">
        <span>Vistas {{ standing.seen }} de {{ standing.total }} preguntas</span>
        <span>{{ standing.mastery }}% dominado</span>
      </p>
    </section>
  }
  <article class="lesson">
    @for (block of blocks(); track block) {
      @switch (block.kind) {
        @case ('heading') {
          <h2 #heading>{{ block.text }}</h2>
        }
        @case ('picture') {
          <app-content-image [asset]="block.asset" [alt]="block.alt" />
        }
        @case ('table') {
          <div class="table" tabindex="0" role="group" aria-label="Tabla" [innerHTML]="block.html"></div>
        }
        @case ('prose') {
          <div [innerHTML]="block.html"></div>
        }
      }
    }
  </article>
  <footer class="pair">
    @if (section()) {
      <button class="button main" (click)="page.goBack()">Volver a la pregunta</button>
    } @else {
      @if (standing?.mistakes; as mistakes) {
        <a class="button" routerLink="/practice/mistakes" [queryParams]="{ topic: id() }">{{
          counted(mistakes, 'error', 'errores')
        }}</a>
      }
      <a class="button main" routerLink="/practice/topic" [queryParams]="{ topic: id() }">Practicar el tema</a>
    }
  </footer>
</app-page>
