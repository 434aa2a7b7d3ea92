import { Component } from '@angular/core';

/** RGCond arts. 47 and 54. It is said up front so that "ready" is never taken to cover the common test. */
@Component({
  selector: 'app-common-test-notice',
  template: `
    <b>Esta app prepara el test específico de moto.</b>
    <p>
      Si no tienes ya un permiso como el B o el A1, también tendrás que aprobar el <b>test común</b>, de 30 preguntas,
      que aquí no se prepara. El permiso AM no te libra de él.
    </p>
  `,
  host: { class: 'notice small' },
})
export class CommonTestNotice {}
