import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ContentImage } from '../../common/ui/content-image';
import { MarkedTerms } from '../../common/ui/marked-terms';
import { Page } from '../../common/ui/page';
import { counted } from '../../common/ui/words';
import { Catalogue } from './catalogue';
import { SignCode } from './sign-code';

@Component({
  selector: 'app-sign-page',
  imports: [ContentImage, MarkedTerms, Page, RouterLink, SignCode],
  template: `
    <app-page heading="Señal" leave="back">
      @if (sign(); as sign) {
        <section class="panel">
          <app-content-image [asset]="sign.imageAsset" [alt]="'Señal ' + sign.code + '.'" />
          <app-sign-code [sign]="sign" />
          <h2>{{ sign.name }}</h2>
          <p data-testid="meaning" [textContent]="sign.meaning" [appMarkedTerms]="sign"></p>
        </section>
        @if (catalogue.familyOf(sign); as family) {
          <a class="link" [routerLink]="['/signs/family', family.id]">Ver su grupo: {{ family.title }}</a>
        }
      }
    </app-page>
  `,
  styles: `
    h2 {
      font: 700 min(1.25rem, 8vw) / 1.25 var(--ion-font-family);
      text-transform: none;
    }
  `,
})
export class SignPage {
  protected readonly catalogue = inject(Catalogue);

  /** The sign's code. */
  readonly id = input.required<string>();

  protected readonly counted = counted;
  protected readonly sign = computed(() => this.catalogue.sign(this.id()));
}
