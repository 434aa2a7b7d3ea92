import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiMagnify } from '@mdi/js';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { Thumbnail } from '../../common/ui/thumbnail';
import { knownAmong } from '../../models/signs/drill';
import { Catalogue } from './catalogue';
import { KnownBoard } from './known-board';

const FAMILIES_IN_VIEW = 7;

@Component({
  selector: 'app-signs-page',
  imports: [Icon, KnownBoard, Page, RouterLink, Thumbnail],
  template: `
    <app-page heading="Señales" leave="back">
      <a slot="end" class="icon-button" routerLink="/search" aria-label="Buscar"><app-icon [path]="searchIcon" /></a>
      <app-known-board [signs]="catalogue.signs()" />
      <ul class="rows">
        @for (family of catalogue.families().slice(0, rendered()); track family.id) {
          <li>
            <a class="row" data-testid="sign-family" [routerLink]="['/signs/family', family.id]">
              @if (family.signs[0]; as first) {
                <app-thumbnail [asset]="first.imageAsset" />
              }
              <span class="text">
                {{ family.title }}
                <small class="personal"
                  >{{ knownAmong(family.signs, catalogue.results()) }} de {{ family.signs.length }} acertadas</small
                >
              </span>
            </a>
          </li>
        }
      </ul>
      @if (rendered() >= catalogue.families().length) {
        <p class="muted small">
          Una señal cuenta como acertada si respondiste bien la última vez que salió. Practicarlas mantiene tu racha, y
          no cambia tu plan ni tu nota estimada.
        </p>
        <p class="muted small">
          Es una selección de las señales en vigor. Los dibujos son nuestros, y pueden diferir en algún detalle de los
          oficiales.
        </p>
      }
      <footer>
        <a class="button main" data-testid="practise-signs" routerLink="/practice/signs">Practicar señales</a>
      </footer>
    </app-page>
  `,
  styles: `
    .row {
      flex-wrap: wrap;
      gap: 8px 12px;
      padding: 8px;
    }
    /* With large text the words drop below the picture. */
    .row > .text {
      flex-basis: 8rem;
    }
  `,
})
export class SignsPage {
  protected readonly catalogue = inject(Catalogue);
  protected readonly rendered = gradually(FAMILIES_IN_VIEW, () => this.catalogue.families().length);
  protected readonly knownAmong = knownAmong;
  protected readonly searchIcon = mdiMagnify;
}
