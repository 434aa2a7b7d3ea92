<app-page heading="Resultado" leave="back">
  @if (attempt(); as attempt) {
    <app-result-board [attempt]="attempt" [testLabel]="testLabel()">
      @if (misses().free; as free) {
        <a
          class="button main"
          [routerLink]="['/practice/chosen', { ids: missedIds(attempt).join(), title: 'Fallos del simulacro' }]"
        >
          {{ misses().heldBack ? 'Practicar ' + words.counted(free, 'fallo') : words.practiseMisses(free) }}
        </a>
      }
      @if (misses().heldBack; as heldBack) {
        <p class="small" data-testid="held-back">{{ words.heldBackWords(heldBack) }}</p>
      }
    </app-result-board>

    <app-result-grid [cells]="items()" (jump)="jumpTo($event)" />

    @if (hasMistakes()) {
      <div class="segments" role="radiogroup" aria-label="Preguntas que se muestran">
        <label>
          <input type="radio" [name]="attempt.id" [checked]="!showsAll()" (change)="showsAll.set(false)" />
          Solo fallos
        </label>
        <label>
          <input type="radio" [name]="attempt.id" [checked]="showsAll()" (change)="showsAll.set(true)" />
          Todas
        </label>
      </div>
    }

    @for (item of items(); track item.position) {
      <div #place tabindex="-1" [class.measured]="hasJumped()" [hidden]="item.scored && !showsAll()">
        @if (hasJumped() || item.turn < rendered()) {
          @if (item.isHeldBack) {
            <p class="notice small" data-testid="review-held-back">
              La pregunta {{ item.position + 1 }} está en el simulacro que tienes a medias. La verás cuando lo termines.
            </p>
          } @else if (item.question) {
            <app-answer-review [question]="item.question" [seed]="attempt.id" [chosen]="item.chosen">
              <div class="spread small">
                <span class="tag" [class]="item.scored ? 'right' : 'wrong'">
                  <app-icon [path]="item.scored ? icons.right : icons.wrong" />
                  {{ item.position + 1 }}. {{ item.outcome }}
                </span>
                @if (item.wasDoubtful) {
                  <span class="tag doubt"><app-icon [path]="icons.doubt" /> Dudosa</span>
                }
                <app-speak-button
                  [subject]="'la pregunta ' + (item.position + 1)"
                  [lines]="reviewSpeech(item.question, attempt.id, item.chosen)"
                />
              </div>
              @if (item.keyChanged) {
                <p class="notice small">
                  La respuesta correcta ha cambiado desde este simulacro. Aquí ves la de hoy; tu nota no varía.
                </p>
              }
            </app-answer-review>
          } @else {
            <p class="notice small">
              La pregunta {{ item.position + 1 }} ya no entra en este test. Contó como
              {{ item.scored ? 'acierto' : 'fallo' }}.
            </p>
          }
        }
      </div>
    }
  }
  <footer class="pair">
    @if (exams.attempt()) {
      <button class="button" (click)="navigation.replace('/exam')">Volver al simulacro</button>
    } @else if (isSat()) {
      <button class="button" (click)="navigation.replace('/start-exam/' + test())">Otro simulacro</button>
    }
    <button class="button" [class.main]="!misses().free" (click)="navigation.home()">Inicio</button>
  </footer>
</app-page>
