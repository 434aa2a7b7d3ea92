<app-page heading="Repaso final" leave="back">
  <app-test-tabs name="final-review-test" [tests]="tests()" [(chosen)]="test" />
  <div class="board">
    <h2 class="headline">Lo esencial en {{ minutes() }}&nbsp;min</h2>
    <p class="muted small">Las cifras, las trampas y lo que ha cambiado en cada tema.</p>
  </div>
  @if (missed().length) {
    <app-fold
      #questions
      data-testid="most-missed"
      heading="Las preguntas que más fallas"
      [caption]="counted(missed().length, 'pregunta') + ', con su respuesta'"
    >
      @if (questions.isOpen()) {
        <ol class="rows">
          @for (question of missed(); track question.id) {
            <li class="panel">
              @if (question.imageAsset; as asset) {
                <app-content-image [asset]="asset" [alt]="question.imageAlt ?? ''" />
              }
              <p>{{ question.text }}</p>
              <p class="answer right">
                <app-icon role="img" aria-label="Respuesta correcta" [path]="tick" />
                {{ question.options[question.correctIndex] }}
              </p>
              <p class="muted small">Fallada {{ counted(question.misses, 'vez', 'veces') }}</p>
            </li>
          }
        </ol>
      }
    </app-fold>
  }
  @for (group of groups(); track group.heading) {
    <section class="stack">
      <h2>{{ group.heading }}</h2>
      <div class="rows">
        @for (review of group.reviews; track review.id) {
          <app-fold #fold data-testid="topic-review" [heading]="review.title" [caption]="review.minutes + ' min'">
            @if (fold.isOpen()) {
              @for (part of review.parts; track part.heading) {
                <app-lesson-section [markdown]="part.markdown" [heading]="part.heading" />
              }
            }
          </app-fold>
        }
      </div>
    </section>
  }
  @if (missed().length) {
    <footer class="pair">
      <a class="button main" [routerLink]="['/practice/chosen', { ids: missedIds().join() }]">
        Practicar lo que más fallas
      </a>
    </footer>
  }
</app-page>
