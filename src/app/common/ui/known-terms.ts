import { Injectable, signal } from '@angular/core';
import { Glossary } from '../../models/lookup/glossary';

/** The glossary, for whatever text offers its terms. The shell fills it, so that no screen has to hand it down. */
@Injectable({ providedIn: 'root' })
export class KnownTerms {
  readonly glossary = signal(new Glossary([]));
}
