import { computed, inject, Injectable } from '@angular/core';
import { Reference } from '../../common/state/reference';
import { type Sign, type SignFamily, signsOf } from '../../models/signs/sign';

/** The signs as the catalogue's screens list them. */
@Injectable({ providedIn: 'root' })
export class Catalogue {
  private readonly bundled = inject(Reference).signFamilies;

  readonly signs = computed(() => signsOf(this.bundled.value()));
  /** The law's families, and then the new signs of them all together. */
  readonly families = computed((): SignFamily[] => [
    ...this.bundled.value(),
    { id: 'nuevas', title: 'Nuevas en 2025', signs: this.signs().filter(({ isNew }) => isNew) },
  ]);

  family(id: string): SignFamily | undefined {
    return this.families().find((family) => family.id === id);
  }

  sign(id: string): Sign | undefined {
    return this.signs().find((sign) => sign.id === id);
  }

  familyOf(sign: Sign): SignFamily | undefined {
    return this.families().find(({ signs }) => signs.includes(sign));
  }
}
