<app-page heading="Buscar" leave="back">
  <div slot="below-header" class="field" role="search">
    <app-icon [path]="icons.search" />
    <input
      #field
      type="search"
      data-testid="search"
      aria-label="Buscar en la teoría, las señales y las preguntas"
      placeholder="Tu duda, o una señal"
      [maxLength]="longest"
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
    @if (typed().length >= longest) {
      Solo caben {{ longest }} caracteres.
    }
    @if (!findings()) {
      Pregunta con tus palabras, o describe una señal. Por ejemplo:
    } @else if (searcher.stage() === 'building') {
      Buscando…
    } @else if (!hits().length) {
      No hay nada sobre «{{ typed().trim() }}». Prueba con otras palabras.
    } @else if (findings()?.isPartial) {
      Nada coincide del todo. Esto es lo más parecido:
    } @else {
      Mejores resultados:
    }
  </p>
  @if (!findings()) {
    <div class="examples">
      @for (example of examples; track example) {
        <button (click)="type(example)">{{ example }}</button>
      }
    </div>
  }
  <div class="rows" [attr.aria-busy]="isTyping()">
    <!-- Tracked by position, so that a keystroke rewrites the rows instead of making new ones. -->
    @for (hit of shown(); track $index) {
      <app-search-result [hit]="hit" [sought]="findings()?.stems ?? []" [testsSat]="tests()" />
    }
    @if (hasMore()) {
      <button class="link" (click)="showMore()">Ver más resultados</button>
    }
  </div>
</app-page>
