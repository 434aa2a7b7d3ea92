import { Injectable } from '@angular/core';
import { Glossary } from '../../models/lookup/glossary';
import type { Synonyms } from '../../models/lookup/query';
import type { SignFamily } from '../../models/signs/sign';
import { readExamGuide, readSigns, readSynonyms, readTerms } from '../device/bundled-content';
import { OnDemand } from './on-demand';

/** The bundled content that is there to be looked up, whichever tests the learner sits. */
@Injectable({ providedIn: 'root' })
export class Reference {
  readonly signFamilies = new OnDemand<readonly SignFamily[]>([], readSigns);
  readonly examGuide = new OnDemand('', readExamGuide);
  readonly glossary = new OnDemand(new Glossary([]), async () => new Glossary(await readTerms()));
  readonly synonyms = new OnDemand<Synonyms>([], readSynonyms);
}
