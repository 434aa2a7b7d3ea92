<div class="stem">
  <h2 #text tabindex="-1" data-testid="question-text">{{ question().text }}</h2>
  <!-- A new element for each picture: a reused one would show the old picture until the new one had loaded. -->
  @for (asset of question().imageAsset ? [question().imageAsset!] : []; track asset) {
    <app-content-image [asset]="asset" [alt]="question().imageAlt ?? ''" />
  }
</div>
<ng-content />
<div class="options" role="group" aria-label="Respuestas">
  @for (option of options(); track option.index) {
    <button
      data-testid="option"
      [class]="option.mark?.kind"
      [attr.aria-pressed]="option.isChosen"
      [attr.aria-disabled]="revealed()"
      (click)="revealed() || choose.emit(option.index)"
    >
      <span class="letter display">
        @if (option.mark) {
          <app-icon [path]="option.mark.icon" />
        } @else {
          {{ option.letter }}
        }
      </span>
      <span class="wording">
        {{ option.text }}
        @if (option.mark) {
          <small>{{ option.mark.words }}</small>
        }
      </span>
    </button>
  }
</div>
