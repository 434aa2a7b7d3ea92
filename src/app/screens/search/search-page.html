<app-page heading="Buscar" leave="back">
  <div slot="below-header" class="field" role="search">
    <app-icon [path]="icons.search" />
    <input
      #field
      type="search"
      data-testid="search"
      aria-label="Buscar en la teoría, las señales y las preguntas"
      placeholder="Palabra o señal"
      enterkeyhint="search"
      autocomplete="off"
      autocapitalize="off"
      spellcheck="false"
      [value]="typed()"
      (input)="type(field.value)"
      (keydown.enter)="field.blur()"
    />
    @if (typed()) {
      <button class="icon-button" aria-label="Borrar la búsqueda" (click)="type(''); field.focus()">
        <app-icon [path]="icons.clear" />
      </button>
    }
  </div>

  @if (searcher.stage() === 'failed') {
    <div class="notice" role="alert">
      <p>No se ha podido cargar todo el contenido, así que pueden faltar resultados.</p>
      <button class="link" (click)="searcher.prepare()">Reintentar</button>
    </div>
  }
  <p class="muted small" role="status">
    @if (!findings()) {
      Busca en la teoría, las señales, el glosario y las preguntas. Por ejemplo:
    } @else if (searcher.stage() === 'building') {
      Buscando…
    } @else if (!total()) {
      No hay nada sobre «{{ typed().trim() }}». Prueba con otra palabra, o con el código de una señal.
    } @else if (findings()?.isPartial) {
      Nada tiene todas esas palabras. Esto es lo más parecido:
    } @else {
      {{ counted(total(), 'resultado') }}
    }
  </p>
  @if (!findings()) {
    <div class="examples">
      @for (example of examples; track example) {
        <button (click)="type(example)">{{ example }}</button>
      }
    </div>
  }
  <!-- Tracked by position, so that a keystroke rewrites the rows instead of making new ones. -->
  @for (group of drawn(); track $index) {
    <section class="rows">
      <h2>{{ group.heading }}</h2>
      @for (hit of group.shown; track $index) {
        <app-search-result [hit]="hit" [testsSat]="tests()" />
      }
      @if (group.left; as left) {
        <button class="link" (click)="showMore(group.kind)">
          Ver más <span class="screen-reader-only">de {{ group.heading }}</span> ({{ left }})
        </button>
      }
    </section>
  }
</app-page>
