@let fields = form.controls;
<app-page [heading]="heading()" [leave]="step() ? 'step' : null" (leaving)="step.set(step() - 1)">
  @if (step()) {
    <app-meter [value]="step() + 1" [of]="steps" />
  }
  @switch (step()) {
    @case (0) {
      <section class="board">
        <img src="icons/mark.svg" alt="" />
        <h2 class="headline">A por el teórico de moto</h2>
        <p>
          El test del A1 y el A2: {{ exam.questions }} preguntas, {{ exam.minutes }} minutos y
          {{ exam.passMark }} aciertos para aprobar.
        </p>
      </section>
      <ul class="rows points">
        <li>
          <b>{{ figures.overall().total }} preguntas explicadas</b> Con las últimas reformas y, en las de normativa, su
          artículo.
        </li>
        <li><b>Un plan hasta tu examen</b> Lo que toca cada día y una estimación de si ya aprobarías.</li>
        <li><b>Sin conexión, cuenta ni anuncios</b> Tu progreso se queda en este dispositivo.</li>
      </ul>
      <app-restore-backup [backups]="backups" />
    }
    @case (1) {
      <section class="stack">
        <h2>¿Qué permiso te vas a sacar?</h2>
        <app-licence-field
          [licence]="fields.licenceClass.value"
          (licenceChange)="fields.licenceClass.setValue($event)"
        />
        <p class="muted small">El test específico es el mismo para los dos.</p>
      </section>
      <section class="stack">
        <h2>¿Ya tienes fecha?</h2>
        <app-exam-date-field
          [date]="fields.examDate.value"
          [today]="figures.calendarDay()"
          (dateChange)="fields.examDate.setValue($event)"
        />
        <p class="muted small">Con ella tendrás un plan día a día. Puedes ponerla o cambiarla más tarde.</p>
      </section>
      <app-common-test-notice />
    }
    @case (2) {
      <p>Un rato cada día rinde más que un atracón la víspera. Podemos recordarte cuántos repasos te esperan.</p>
      <app-reminder-time-field [time]="fields.reminderTime.value" (timeChange)="fields.reminderTime.setValue($event)" />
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
      <button class="button main" (click)="step.set(step() + 1)">{{ step() ? 'Continuar' : 'Empezar' }}</button>
    } @else {
      <button class="button" (click)="finish(false)">Ahora no</button>
      <button class="button main" (click)="finish(true)">Activar recordatorios</button>
    }
  </footer>
</app-page>
