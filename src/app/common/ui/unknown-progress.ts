import { Component } from '@angular/core';

/** Takes the place of the learner's figures and settings while `Store.isKnown` is false. */
@Component({
  selector: 'app-unknown-progress',
  template: `Tus datos y tus ajustes aparecerán aquí en cuanto se puedan leer. Mientras tanto, puedes practicar.`,
  host: { class: 'panel muted', 'data-testid': 'unknown-progress' },
})
export class UnknownProgress {}
