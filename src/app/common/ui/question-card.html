<div class="stem">
  <h2 #text tabindex="-1" data-testid="question-text">{{ question().text }}</h2>
  <!-- A new element for each picture: a reused one would show the old picture until the new one had loaded. -->
  @for (asset of question().imageAsset ? [question().imageAsset!] : []; track asset) {
    <app-content-image [asset]="asset" [alt]="question().imageAlt ?? ''" />
  }
  <ng-content />
</div>
<div class="options" role="group" aria-label="Respuestas">
  @for (option of options(); track option.letter) {
    <button
      #button
      data-testid="option"
      [attr.data-option]="option.index"
      [class]="option.feedback?.kind"
      [attr.aria-pressed]="option.isChosen"
      [attr.aria-disabled]="revealed()"
      (click)="revealed() || choose.emit(option.index)"
    >
      <span class="letter display">
        @if (option.feedback) {
          <app-icon [path]="option.feedback.icon" />
        } @else {
          {{ option.letter }}
        }
      </span>
      <span class="wording">
        {{ option.text }}
        @if (option.feedback) {
          <small>{{ option.feedback.words }}</small>
        }
      </span>
    </button>
  }
</div>
