import { Component, input, output } from '@angular/core';
import type { Settings } from '../../models/settings';

type Licence = Settings['licenceClass'];

@Component({
  selector: 'app-licence-field',
  template: `
    <div class="segments" role="radiogroup" aria-label="Permiso">
      @for (option of options; track option) {
        <label>
          <input type="radio" name="licence" [checked]="option === licence()" (change)="licenceChange.emit(option)" />
          Permiso {{ option }}
        </label>
      }
    </div>
  `,
})
export class LicenceField {
  readonly licence = input.required<Licence>();
  readonly licenceChange = output<Licence>();

  protected readonly options: readonly Licence[] = ['A1', 'A2'];
}
