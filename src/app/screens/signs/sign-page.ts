import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ContentImage } from '../../common/ui/content-image';
import { MarkedTerms } from '../../common/ui/marked-terms';
import { Page } from '../../common/ui/page';
import { isKnown } from '../../models/signs/drill';
import { lookAlikesOf } from '../../models/signs/sign';
import { Catalogue } from './catalogue';
import { SignCode } from './sign-code';
import { SignGrid } from './sign-grid';

@Component({
  selector: 'app-sign-page',
  imports: [ContentImage, MarkedTerms, Page, RouterLink, SignCode, SignGrid],
  template: `
    <app-page heading="Señal" leave="back">
      @if (sign(); as sign) {
        @let known = isKnown(sign, catalogue.results());
        <section class="panel">
          <app-content-image [asset]="sign.imageAsset" [alt]="sign.look" />
          <app-sign-code [sign]="sign" />
          <h2 class="name">{{ sign.name }}</h2>
          <p data-testid="meaning" [textContent]="sign.meaning" [appMarkedTerms]="sign"></p>
          @if (known !== undefined) {
            <p class="small" [class]="known ? 'right' : 'wrong'">
              La última vez la {{ known ? 'acertaste' : 'fallaste' }}.
            </p>
          }
        </section>
        <h2>No la confundas con</h2>
        <app-sign-grid [signs]="lookAlikes()" [isNamed]="true" />
        @if (catalogue.familyOf(sign); as family) {
          <a class="link" [routerLink]="['/signs/family', family.id]">Ver su grupo: {{ family.title }}</a>
        }
      }
      <footer>
        <a class="button main" data-testid="practise-sign" [routerLink]="['/practice/signs', { sign: id() }]">
          Practicar
        </a>
      </footer>
    </app-page>
  `,
  styles: `
    app-content-image {
      --picture-width: min(480px, 60vh);
    }
    .name {
      font: 700 min(1.25rem, 8vw) / 1.25 var(--ion-font-family);
      text-transform: none;
    }
  `,
})
export class SignPage {
  protected readonly catalogue = inject(Catalogue);

  readonly id = input.required<string>();

  protected readonly isKnown = isKnown;
  protected readonly sign = computed(() => this.catalogue.sign(this.id()));
  protected readonly lookAlikes = computed(() => {
    const sign = this.sign();
    return sign ? lookAlikesOf(sign, this.catalogue.signs()) : [];
  });
}
