import { Component, inject, input } from '@angular/core';
import { NEW_PER_DAY } from '../../models/settings';
import { Store } from '../state/store';
import { NumberField } from './number-field';

@Component({
  selector: 'app-new-per-day-field',
  imports: [NumberField],
  template: `
    <app-number-field
      label="Preguntas nuevas al día"
      [name]="name()"
      [limits]="limits"
      [value]="store.settings().newPerDay"
      (valueChange)="store.changeSettings({ newPerDay: $event })"
    >
      Marca el ritmo del curso mientras no tengas fecha de examen, y el de la práctica inteligente.
    </app-number-field>
  `,
})
export class NewPerDayField {
  protected readonly store = inject(Store);

  /** The input's id. Ionic keeps other screens in the document, so each needs its own. */
  readonly name = input.required<string>();

  protected readonly limits = NEW_PER_DAY;
}
