import { Component, inject } from '@angular/core';
import { Store } from '../../common/state/store';
import { TextSizing } from '../../common/state/text-sizing';
import { TEXT_SIZES } from '../../models/text-size';

@Component({
  selector: 'app-text-size-settings',
  template: `
    <h2 id="text-size">Tamaño del texto</h2>
    <div class="segments" role="radiogroup" aria-labelledby="text-size">
      @for (size of sizes; track size) {
        <label>
          <input
            type="radio"
            name="text-size"
            [checked]="size === textSizing.size()"
            (change)="store.changeSettings({ textSize: size })"
          />
          {{ size }}%
        </label>
      }
    </div>
    @if (textSizing.overridesPhone()) {
      <button class="link" (click)="store.changeSettings({ textSize: null })">Usar el tamaño del móvil</button>
    }
    <p class="muted small">El tema claro u oscuro sigue al de tu dispositivo.</p>
  `,
  host: { class: 'stack' },
})
export class TextSizeSettings {
  protected readonly store = inject(Store);
  protected readonly textSizing = inject(TextSizing);

  protected readonly sizes = TEXT_SIZES;
}
