import { Component } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Page } from '../../common/ui/page';
import { RestoreBackup } from '../../common/ui/restore-backup';
import { goHomeOnceOnboarded } from './once-onboarded';

/** A new learner's first screen. It is in the main bundle, like Home, so that it needs no second round of requests. */
@Component({
  selector: 'app-welcome-page',
  imports: [Page, RestoreBackup, RouterLink],
  template: `
    <app-page heading="Teórica Moto">
      <section class="board">
        <img src="icons/mark.svg" alt="" />
        <h2 class="headline">A por el teórico de moto</h2>
        <p>Los dos test del A1 y el A2, el de moto y el común, con lecciones y simulacros.</p>
      </section>
      @defer (on idle) {
        <app-restore-backup />
      } @placeholder {
        <div class="restore"></div>
      }
      <ul class="rows">
        <li><b>Un curso por etapas</b> Lees un poco, respondes y sabes cada día qué toca y si ya aprobarías.</li>
        <li><b>Cada pregunta, explicada</b> Con las últimas reformas y, en las de normativa, su artículo.</li>
        <li><b>Sin conexión, cuenta ni anuncios</b> Tu progreso se queda en este dispositivo.</li>
      </ul>
      <footer class="stack">
        <button class="button main" routerLink="/welcome/setup">Empezar</button>
      </footer>
    </app-page>
  `,
  styles: `
    li {
      padding: 12px 16px;
      background: var(--panel);
    }
    b {
      display: block;
    }
    img {
      width: 72px;
      height: 72px;
      margin: -6px 0 0 -8px;
    }
    .restore {
      height: 3.75rem;
      background: var(--panel);
    }
  `,
})
export class WelcomePage {
  constructor() {
    goHomeOnceOnboarded();
  }
}
