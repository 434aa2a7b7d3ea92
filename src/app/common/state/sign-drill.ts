import { inject, Injectable } from '@angular/core';
import { indexBank, type WordedBank } from '../../models/bank/bank';
import { drillBank } from '../../models/signs/drill';
import { readSignDrill } from '../device/bundled-content';
import { OnDemand } from './on-demand';
import { Reference } from './reference';

/** The sign drill's questions, which belong to neither test. */
@Injectable({ providedIn: 'root' })
export class SignDrill {
  readonly families = inject(Reference).signFamilies;
  readonly bank = new OnDemand<WordedBank>(indexBank([]), async () =>
    drillBank(...(await Promise.all([this.families.load(), readSignDrill()]))),
  );
}
