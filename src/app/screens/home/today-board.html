@let plan = figures.plan();
@let work = figures.work();
@let day = figures.dayAhead();
@if (next(); as next) {
  <div class="date">
    <div class="spread">
      <p class="muted small">{{ next.title }}</p>
      <a class="link small" routerLink="/plan">{{ plan ? 'Ver plan' : 'Poner fecha' }}</a>
    </div>
    <p class="display countdown" data-testid="countdown">{{ next.countdown }}</p>
  </div>
}

<div class="work">
  <p class="display headline" data-testid="for-today">{{ day.left }}</p>
  <div>
    <h2>{{ day.heading }}</h2>
    <p class="muted small">
      <span data-testid="due">{{ words.counted(work.reviews, 'repaso') }}</span> ·
      <span data-testid="new">{{ words.counted(work.fresh, 'nueva') }}</span>
    </p>
  </div>
</div>
@if (plan) {
  <app-meter [value]="plan.done" [of]="plan.total" />
  <p class="spread muted small">
    <span data-testid="plan-progress">Llevas {{ plan.done }} de {{ plan.total }}</span>
    @if (plan.minutesLeft) {
      <span>{{ plan.minutesLeft }} min{{ plan.mockExams.length ? ', con simulacro' : '' }}</span>
    }
  </p>
}

@if (!day.step) {
  @if (!plan) {
    <a class="button main" routerLink="/practice/endless">Practicar sin fin</a>
  }
} @else if (day.step.kind === 'running-exam') {
  <p><b>Tienes un simulacro a medias.</b> Quedan {{ words.clockTime(exams.remainingMs()) }}.</p>
  <a class="button main" routerLink="/exam">Volver al simulacro</a>
} @else if (day.step.kind === 'mock') {
  <a class="button main" [routerLink]="['/start-exam', day.step.test]" data-testid="start-plan">
    {{ words.mockLabel(day.step.test, figures.sitsBoth()) }}
  </a>
} @else if (day.step.kind === 'plan') {
  <a class="button main" routerLink="/practice/plan" data-testid="start-plan">
    {{ plan?.done ? 'Seguir con el plan' : 'Empezar el plan' }}
  </a>
} @else {
  <a class="button main" routerLink="/practice/smart" data-testid="start-smart">Práctica inteligente</a>
}
