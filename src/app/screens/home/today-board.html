@let day = plan();
<div class="date">
  <div class="spread">
    <p class="muted small">{{ figures.isExempt() ? 'Teoría de moto' : next().title }}</p>
    <a class="link small" routerLink="/plan">{{ day.dated || figures.isExempt() ? 'Ver plan' : 'Plan y fecha' }}</a>
  </div>
  <div class="spread">
    @if (figures.isExempt()) {
      <p class="display countdown">A tu ritmo</p>
    } @else {
      <p class="display countdown" data-testid="countdown">{{ next().countdown }}</p>
    }
    <app-streak />
  </div>
</div>

<div class="work">
  @if (day.next) {
    <p class="display headline" data-testid="minutes-left">{{ day.minutesLeft }} min</p>
  } @else {
    <app-icon class="tick" [path]="tick" />
  }
  <div>
    @if (!day.next) {
      <h2>{{ words.doneHeading(day) }}</h2>
      <p class="small" data-testid="day-done">{{ words.whatWasDone(day) }}</p>
    }
    <p class="muted small">
      <span
        >Para hoy: <span data-testid="for-today">{{ day.reviews + day.fresh }}</span></span
      >
      {{ words.noun(day.reviews + day.fresh, 'pregunta') }}{{ hasMock() ? ' y simulacro' : '' }} <br />
      <span data-testid="due">{{ words.counted(day.reviews, 'repaso') }}</span> ·
      <span data-testid="new">{{ words.counted(day.fresh, 'nueva') }}</span>
    </p>
  </div>
</div>

@if (exams.attempt()) {
  <p class="running"><b>Tienes un simulacro a medias.</b> Quedan {{ words.clockTime(exams.remainingMs()) }}.</p>
}
@if (nextStep.link(); as link) {
  <button class="button main" data-testid="start-plan" (click)="navigation.open(link.url)">{{ link.label }}</button>
} @else if (nextStep.extra(); as link) {
  <button class="button" data-testid="start-extra" (click)="navigation.open(link.url)">{{ link.label }}</button>
}
