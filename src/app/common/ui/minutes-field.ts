import { Component, input, output } from '@angular/core';
import { MINUTES_PER_DAY } from '../../models/settings';
import { NumberField } from './number-field';

@Component({
  selector: 'app-minutes-field',
  imports: [NumberField],
  template: `
    <app-number-field
      name="minutes-per-day"
      label="Minutos al día"
      [limits]="limits"
      [value]="minutes()"
      (valueChange)="minutesChange.emit($event)"
    >
      <ng-content />
    </app-number-field>
  `,
})
export class MinutesField {
  readonly minutes = input.required<number>();
  readonly minutesChange = output<number>();

  protected readonly limits = MINUTES_PER_DAY;
}
