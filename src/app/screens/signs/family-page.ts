import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { gradually } from '../../common/ui/gradually';
import { Page } from '../../common/ui/page';
import { Thumbnail } from '../../common/ui/thumbnail';
import { counted } from '../../common/ui/words';
import { Catalogue } from './catalogue';
import { SignCode } from './sign-code';

/** About a screenful. */
const SIGNS_AT_A_TIME = 5;

@Component({
  selector: 'app-family-page',
  imports: [Page, RouterLink, SignCode, Thumbnail],
  template: `
    <app-page heading="Señales" leave="back">
      <h2>{{ family()?.title }}</h2>
      <ul class="rows">
        @for (sign of shown(); track sign.code) {
          <li>
            <a class="row" data-testid="sign" [routerLink]="['/signs', sign.code]">
              <app-thumbnail [asset]="sign.imageAsset" />
              <span class="text"><app-sign-code [sign]="sign" /> {{ sign.name }}</span>
              <span class="meaning small">{{ sign.meaning }}</span>
            </a>
          </li>
        }
      </ul>
    </app-page>
  `,
  styleUrl: './sign-rows.css',
  styles: `
    :host {
      --thumbnail-width: 128px;
    }
  `,
})
export class FamilyPage {
  private readonly catalogue = inject(Catalogue);

  readonly id = input.required<string>();

  protected readonly counted = counted;
  protected readonly family = computed(() => this.catalogue.family(this.id()));
  private readonly signs = computed(() => this.family()?.signs ?? []);
  private readonly rendered = gradually(1, () => this.signs().length / SIGNS_AT_A_TIME);
  protected readonly shown = computed(() => this.signs().slice(0, this.rendered() * SIGNS_AT_A_TIME));
}
