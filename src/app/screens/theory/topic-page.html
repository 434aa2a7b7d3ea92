@let standing = topic();
@let returnsToQuestion = cameFromQuestion && !!section();
<app-page #page [heading]="'Tema ' + (standing?.order ?? '')" leave="back">
  <button slot="end" class="link" (click)="index.open()"><app-icon [path]="icons.index" /> Índice</button>
  @if (testTitle(); as title) {
    <p slot="below-header" class="muted" data-testid="lesson-test">{{ title }}</p>
  }
  @if (standing && showsBoard()) {
    <div class="board">
      <h2 class="headline">{{ standing.title }}</h2>
      <app-standing-bar [standing]="standing">
        @if (standing.mastery) {
          · {{ standing.mastery }}% dominado
        }
      </app-standing-bar>
    </div>
  }
  <article
    class="stack"
    [appReading]="id()"
    [lastHeading]="excerpt() ? undefined : headings().at(-1)"
    [sought]="{ section: section(), at: at() }"
  >
    @for (part of shown(); track part.markdown) {
      <section tabindex="-1" [attr.data-heading]="part.heading">
        <app-lesson-section [markdown]="part.markdown" [heading]="part.heading" [isAlone]="!!excerpt()" />
        @let ids = questionIds().get(part.heading) ?? [];
        @if (ids.length && !returnsToQuestion) {
          <a class="row" data-testid="section-practice" [routerLink]="['/practice/chosen', { ids: ids.join() }]">
            <span class="text">Ponte a prueba: {{ counted(ids.length, 'pregunta') }}</span>
            <app-icon [path]="icons.more" />
          </a>
        }
      </section>
    }
  </article>
  @if (excerpt()) {
    <button class="button" (click)="showWhole()">Leer el tema entero</button>
  }
  <footer class="pair">
    @if (returnsToQuestion) {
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
<app-sheet #index heading="Índice">
  @if (index.isOpen()) {
    <p class="muted small">{{ standing?.title }} · Has leído {{ read().length }} de {{ headings().length }}</p>
    <app-lesson-index
      [headings]="headings()"
      [read]="read()"
      [place]="place()"
      (chosen)="index.close(); jumpTo($event)"
    />
  }
</app-sheet>
