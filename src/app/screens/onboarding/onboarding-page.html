<app-page [heading]="heading()" [leave]="step() ? 'step' : 'back'" (leaving)="step.set(step() - 1)">
  <app-meter [value]="step() + 1" [of]="steps" />
  @switch (step()) {
    @case (0) {
      <section class="stack">
        <h2>¿Qué permiso te vas a sacar?</h2>
        <app-licence-field [licence]="settings().licenceClass" (licenceChange)="choose({ licenceClass: $event })" />
      </section>
      <section class="stack">
        <h2>¿Cuál tienes ya?</h2>
        <app-held-field [licence]="settings().licenceClass" [(held)]="held" />
      </section>
    }
    @case (1) {
      <section class="board" data-testid="tests-required">
        @switch (required().length) {
          @case (0) {
            <h2>No tienes examen teórico</h2>
            <p>
              Con el A1, para el A2 te libras de los dos test. Aun así, puedes repasar la teoría de moto a tu ritmo.
            </p>
          }
          @case (1) {
            <h2>Te toca un solo test</h2>
            <p>
              El específico de moto: {{ tests.specific.questions }} preguntas, y se aprueba con
              {{ tests.specific.passMark }}.
            </p>
          }
          @default {
            <h2>Te tocan dos test</h2>
            <p>
              El <b>específico</b> de moto ({{ tests.specific.questions }} preguntas) y el <b>común</b> de normas y
              señales ({{ tests.common.questions }}).
            </p>
          }
        }
      </section>
      @if (required().length) {
        <div class="rows">
          <app-exam-dates [settings]="settings()" (settingsChange)="choose($event)" />
          @if (preview(); as preview) {
            <app-minutes-field [minutes]="preview.minutesPerDay" (minutesChange)="choose({ minutesPerDay: $event })" />
            <app-plan-fit
              class="panel"
              [fit]="preview"
              [sitsBoth]="settings().commonTest"
              (minutesChange)="choose({ minutesPerDay: $event })"
            />
          }
        </div>
        @if (!preview()) {
          <p class="muted small">¿Aún sin fecha? Empiezas el curso igual, y la pones cuando te la den.</p>
        }
      }
    }
    @case (2) {
      <p>Un rato cada día rinde más que un atracón la víspera. Podemos recordarte cuántos repasos te esperan.</p>
      <app-reminder-time-field [time]="settings().reminderTime" (timeChange)="choose({ reminderTime: $event })" />
      @if (!reminders.isPhoneApp) {
        <p class="notice small">
          Para recibir recordatorios necesitas la app del móvil. Un navegador solo avisa, si puede, mientras esta página
          sigue abierta.
        </p>
      }
    }
  }
  <footer class="stack">
    @if (step() < steps - 1) {
      <button class="button main" (click)="next()">Continuar</button>
    } @else {
      <button class="button" (click)="finish(false)">Ahora no</button>
      <button class="button main" (click)="finish(true)">Activar recordatorios</button>
    }
  </footer>
</app-page>
