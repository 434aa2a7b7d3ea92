@if (standing() === 'passed') {
  @if (leads()) {
    <div class="board">
      <app-chequered-flag />
      @if (figures.hasPassedAll()) {
        <h2 class="headline">¡Enhorabuena!</h2>
        <p>
          <b>{{ figures.sitsBoth() ? 'Los dos test, aprobados.' : 'Teórico aprobado.' }}</b>
          Se acabaron los repasos y los recordatorios. Ahora, a por el práctico.
        </p>
      } @else {
        <h2 class="headline">¡Uno menos!</h2>
        <p>
          <b>{{ testTitle(sitting().test.id) }} aprobado.</b> Ya no entra en tu plan.
        </p>
      }
      <button class="link small" (click)="withdrawPass()">Cambiar mi respuesta</button>
    </div>
  } @else {
    <div class="panel undo">
      <button class="link small" (click)="withdrawPass()">Cambiar mi respuesta</button>
    </div>
  }
} @else if (standing() === 'failed') {
  <div class="board">
    <h2 class="headline">A la próxima</h2>
    <p>Todo lo que has estudiado sigue aquí. Pon la nueva fecha del {{ exam() }} y el plan se rehará con ello.</p>
    <button class="button main" (click)="calendar.open()">Nueva fecha</button>
    <div class="spread">
      <button class="link small" (click)="setDate(null)">Aún no tengo fecha</button>
      <button class="link small" (click)="report(null)">Cambiar mi respuesta</button>
    </div>
  </div>
} @else {
  @if (folds()) {
    <button class="row" [attr.aria-expanded]="isUnfolded()" (click)="isUnfolded.set(!isUnfolded())">
      <span class="text">{{ question() }}</span>
      <app-icon [path]="isUnfolded() ? icons.fold : icons.unfold" />
    </button>
  }
  @if (!folds() || isUnfolded()) {
    <div [class]="folds() ? 'panel unfolded' : leads() ? 'board' : 'panel'">
      @if (!folds()) {
        <h2 [class.headline]="leads()">{{ question() }}</h2>
      }
      <div class="pair">
        @if (sitting().date) {
          <button class="button" (click)="report('failed')">He suspendido</button>
        }
        <button class="button" [class.main]="leads()" (click)="report('passed')">He aprobado</button>
      </div>
      @if (sitting().date) {
        <button class="link small" (click)="calendar.open()">Se ha aplazado</button>
      }
    </div>
  }
}
<app-exam-date-sheet
  #calendar
  [heading]="dateHeading()"
  [earliest]="earliest()"
  [clearLabel]="standing() === 'failed' ? '' : 'Aún sin fecha'"
  (picked)="setDate($event)"
/>
