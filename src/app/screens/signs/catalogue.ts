import { computed, inject, Injectable } from '@angular/core';
import { Reference } from '../../common/state/reference';
import { Store } from '../../common/state/store';
import { familiesListed, type Sign, type SignFamily, signsOf } from '../../models/signs/sign';

/** The signs as the catalogue's screens list them, and which of them the learner knows. */
@Injectable({ providedIn: 'root' })
export class Catalogue {
  private readonly bundled = inject(Reference).signFamilies;
  private readonly store = inject(Store);

  readonly signs = computed(() => signsOf(this.bundled.value()));
  readonly families = computed(() => familiesListed(this.bundled.value()));
  readonly results = computed(() => this.store.profile().totals.signs);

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
