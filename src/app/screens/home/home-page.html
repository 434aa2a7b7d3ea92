@let overall = figures.overall();
<app-page heading="Teórica Moto">
  <a slot="end" class="icon-button settings" routerLink="/settings" aria-label="Ajustes"
    ><app-icon [path]="icons.settings"
  /></a>

  @for (sitting of reports().leading; track sitting.test.id) {
    @defer (on immediate) {
      <app-post-exam-card [sitting]="sitting" [leads]="true" [(justReported)]="justReported" />
    } @error {
      <app-load-failure />
    }
  }
  @if (!isKnown()) {
    <app-unknown-progress />
  } @else if (figures.plan(); as plan) {
    <div class="rows">
      <app-today-board [plan]="plan" />
      @for (row of rows(); track $index) {
        <app-step-row [steps]="row" />
      }
    </div>
  }
  @if (pending().length) {
    <div class="rows">
      @for (sitting of pending(); track sitting.test.id) {
        <app-test-panel [sitting]="sitting" />
      }
    </div>
  }
  @if (isKnown()) {
    @defer (on idle) {
      <app-home-notice />
    }
  }
  @for (sitting of reports().today; track sitting.test.id) {
    @defer (on immediate) {
      <app-post-exam-card [sitting]="sitting" [(justReported)]="justReported" />
    }
  }

  <nav aria-label="Otras formas de practicar">
    <a routerLink="/practice/mistakes" data-testid="start-mistakes">
      <app-icon [path]="icons.mistakes" /> Repasar errores
      @if (isKnown() && !figures.hasPassedAll()) {
        <small>{{ overall.mistakes ? counted(overall.mistakes, 'pendiente') : 'Ninguno pendiente' }}</small>
      }
    </a>
    <a routerLink="/practice/smart" data-testid="start-smart">
      <app-icon [path]="icons.smart" /> Práctica inteligente <small>Repasos y nuevas</small>
    </a>
    <a routerLink="/practice/endless" data-testid="start-endless">
      <app-icon [path]="icons.endless" /> Modo sin fin <small>Al azar</small>
    </a>
  </nav>

  @if (isKnown()) {
    <div class="rows">
      <app-week-card [showsStreak]="!figures.plan()" />
      <div class="panel memory small">
        <p class="spread">
          <span>Memoria a largo plazo</span> <b data-testid="readiness">{{ overall.readiness }}%</b>
        </p>
        <p class="muted">
          <span>Vistas {{ overall.seen }} de {{ overall.total }}</span>
          @if (figures.sitsBoth()) {
            {{ figures.studied().length > 1 ? 'entre los dos test' : 'del ' + testName(figures.studied()[0]!.test.id) }}
          }
          · Sube al acertar en días distintos, y no es tu nota.
        </p>
      </div>
    </div>
  }

  @if (isKnown()) {
    @defer (on idle) {
      <app-other-reports [others]="reports().others" [(justReported)]="justReported" />
    }
  }

  <app-offline-status />
</app-page>
