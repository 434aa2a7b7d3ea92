import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Page } from '../../common/ui/page';
import { Catalogue } from './catalogue';
import { KnownBoard } from './known-board';
import { SignGrid } from './sign-grid';

@Component({
  selector: 'app-family-page',
  imports: [KnownBoard, Page, RouterLink, SignGrid],
  template: `
    <app-page heading="Señales" leave="back">
      @if (family(); as family) {
        <app-known-board [signs]="family.signs">
          <h2>{{ family.title }}</h2>
        </app-known-board>
        <app-sign-grid [signs]="family.signs" [isNamed]="!family.isVertical" />
      }
      <footer>
        <a class="button main" data-testid="practise-family" [routerLink]="['/practice/signs', { family: id() }]">
          Practicar este grupo
        </a>
      </footer>
    </app-page>
  `,
})
export class FamilyPage {
  private readonly catalogue = inject(Catalogue);

  readonly id = input.required<string>();

  protected readonly family = computed(() => this.catalogue.family(this.id()));
}
