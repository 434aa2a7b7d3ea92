import { Component } from '@angular/core';

/** Stands in for a part of the app that did not download. A browser does not ask for a failed script again. */
@Component({
  selector: 'app-load-failure',
  template: `
    No se ha podido cargar esta parte de la app.
    <button type="button" class="link" (click)="reload()">Volver a cargar</button>
  `,
  host: { class: 'notice' },
})
export class LoadFailure {
  protected reload(): void {
    location.reload();
  }
}
