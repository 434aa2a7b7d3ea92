import { Component, computed, input, model } from '@angular/core';
import type { Settings } from '../../models/settings';
import type { Held } from '../../models/theory-test';

const OPTIONS: readonly { held: Held; text: string }[] = [
  { held: 'nothing', text: 'Ninguno' },
  { held: 'AM', text: 'El AM, de ciclomotor' },
  { held: 'B', text: 'El B, de coche' },
  { held: 'A1', text: 'El A1, de moto' },
  { held: 'common-test', text: 'Ninguno, pero aprobé el test común hace menos de dos años' },
];

/** Which licence the learner already holds. */
@Component({
  selector: 'app-held-field',
  template: `
    @for (option of options(); track option.held) {
      <label class="row">
        <input type="radio" name="held" [checked]="option.held === held()" (change)="held.set(option.held)" />
        <span class="text">{{ option.text }}</span>
      </label>
    }
  `,
  host: { class: 'rows', role: 'radiogroup', 'aria-label': 'Permiso que ya tienes' },
  styles: `
    .row {
      min-height: 46px;
    }
    input {
      width: 20px;
      height: 20px;
      flex: none;
      margin: 0;
      accent-color: var(--accent);
    }
  `,
})
export class HeldField {
  readonly licence = input.required<Settings['licenceClass']>();
  readonly held = model.required<Held>();

  protected readonly options = computed(() => OPTIONS.filter(({ held }) => held !== this.licence()));
}
