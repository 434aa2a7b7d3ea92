import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiMagnify } from '@mdi/js';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { Thumbnail } from '../../common/ui/thumbnail';
import { counted } from '../../common/ui/words';
import { Catalogue } from './catalogue';

const FAMILIES_IN_VIEW = 8;

@Component({
  selector: 'app-signs-page',
  imports: [Icon, Page, RouterLink, Thumbnail],
  template: `
    <app-page heading="Señales" leave="back">
      <a slot="end" class="icon-button" routerLink="/search" aria-label="Buscar"><app-icon [path]="searchIcon" /></a>
      <ul class="rows">
        @for (family of catalogue.families().slice(0, rendered()); track family.id) {
          <li>
            <a class="row" data-testid="sign-family" [routerLink]="['/signs/family', family.id]">
              @if (family.signs[0]; as first) {
                <app-thumbnail [asset]="first.imageAsset" />
              }
              <span class="text">
                {{ family.title }}
                <small>{{ counted(family.signs.length, 'señal', 'señales') }}</small>
              </span>
            </a>
          </li>
        }
      </ul>
      @if (rendered() >= catalogue.families().length) {
        <p class="muted small">
          Una selección de {{ catalogue.signs().length }} señales verticales del catálogo de 2025. Los dibujos son
          nuestros, y pueden diferir en algún detalle de los oficiales.
        </p>
      }
    </app-page>
  `,
  styleUrl: './sign-rows.css',
})
export class SignsPage {
  protected readonly catalogue = inject(Catalogue);
  protected readonly rendered = gradually(FAMILIES_IN_VIEW, () => this.catalogue.families().length);
  protected readonly counted = counted;
  protected readonly searchIcon = mdiMagnify;
}
