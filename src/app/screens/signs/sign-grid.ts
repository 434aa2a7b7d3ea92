import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold, mdiCloseThick } from '@mdi/js';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Thumbnail } from '../../common/ui/thumbnail';
import { isKnown } from '../../models/signs/drill';
import type { Sign } from '../../models/signs/sign';
import { Catalogue } from './catalogue';

/** Some rows. Each drawing is a small document of its own, which a slow phone takes a while to make. */
const SIGNS_AT_A_TIME = 9;

const KNOWN = { kind: 'known', icon: mdiCheckBold, words: 'Acertada' };
const MISSED = { kind: 'missed', icon: mdiCloseThick, words: 'Fallada' };

/** Signs to be told by sight, each with how its last question in the drill went. */
@Component({
  selector: 'app-sign-grid',
  imports: [Icon, RouterLink, Thumbnail],
  template: `
    <ul [class.named]="isNamed()">
      @for (tile of tiles(); track tile.sign.id) {
        @let sign = tile.sign;
        <li>
          <a data-testid="sign" [routerLink]="['/signs', sign.id]">
            <app-thumbnail [asset]="sign.imageAsset" />
            <span class="caption">
              @if (sign.code && !isNamed()) {
                {{ sign.code }} <span class="screen-reader-only">{{ sign.name }}</span>
              } @else {
                {{ sign.name }}
              }
              @if (sign.isNew) {
                <span class="new">Nueva</span>
              }
            </span>
            @if (tile.result; as result) {
              <span class="result" role="img" [class]="result.kind" [attr.aria-label]="result.words">
                <app-icon [path]="result.icon" />
              </span>
            }
          </a>
        </li>
      }
    </ul>
  `,
  styleUrl: './sign-grid.css',
})
export class SignGrid {
  private readonly catalogue = inject(Catalogue);

  readonly signs = input.required<readonly Sign[]>();
  /** Captions each with its name, in place of its code. */
  readonly isNamed = input.required<boolean>();

  private readonly rendered = gradually(1, () => this.signs().length / SIGNS_AT_A_TIME);
  protected readonly tiles = computed(() =>
    this.signs()
      .slice(0, this.rendered() * SIGNS_AT_A_TIME)
      .map((sign) => {
        const known = isKnown(sign, this.catalogue.results());
        return { sign, result: known === undefined ? null : known ? KNOWN : MISSED };
      }),
  );
}
