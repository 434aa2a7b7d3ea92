import {
  afterNextRender,
  Component,
  CUSTOM_ELEMENTS_SCHEMA,
  DestroyRef,
  ElementRef,
  inject,
  input,
  model,
} from '@angular/core';
import type { DatetimeCustomEvent } from '@ionic/core/components';
import { defineCustomElement } from '@ionic/core/components/ion-datetime.js';

/** ion-datetime words these labels in English whatever its locale. */
const SPANISH: readonly (readonly [string, string])[] = [
  ['Show year picker', 'Elegir mes y año'],
  ['Hide year picker', 'Volver al calendario'],
  ['Previous month', 'Mes anterior'],
  ['Next month', 'Mes siguiente'],
  ['Select a month', 'Mes'],
  ['Select a year', 'Año'],
  ['Select an hour', 'Hora'],
  ['Select a minute', 'Minuto'],
  ['Today, ', 'Hoy, '],
];

/** Its buttons move their labels into shadow roots of their own, so those are translated and watched too. */
function translate(root: ShadowRoot, observer: MutationObserver): void {
  observer.observe(root, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
  for (const element of root.querySelectorAll('*')) {
    if (element.shadowRoot) translate(element.shadowRoot, observer);
    const label = element.getAttribute('aria-label') ?? '';
    const [english, spanish] = SPANISH.find(([start]) => label.startsWith(start)) ?? [];
    if (!english || !spanish) continue;
    // The month on show must stay its button's name, for those who say it aloud to press it.
    const attribute = element.matches('.calendar-month-year-toggle') ? 'title' : 'aria-label';
    element.removeAttribute('aria-label');
    element.setAttribute(attribute, label.replace(english, spanish));
  }
}

/** A Spanish calendar or time wheel. Its value is `YYYY-MM-DD` or `HH:MM`, with no zone to shift it. */
@Component({
  selector: 'app-datetime-picker',
  // The element is used without its Angular wrapper, which would put Angular's forms into the main bundle.
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-datetime
      data-repeatable
      locale="es-ES"
      hourCycle="h23"
      size="cover"
      [firstDayOfWeek]="1"
      [presentation]="kind()"
      [min]="min()"
      [max]="max()"
      [value]="value() ?? undefined"
      (ionChange)="pick($event)"
    />
  `,
  styles: `
    ion-datetime {
      --background: var(--panel);
      --wheel-fade-background-rgb: var(--ion-background-color-rgb, 255, 255, 255);
      --wheel-highlight-background: var(--pressed);
      font-size: min(1rem, 20px);
    }
    /* Seven columns have to fit, whatever the size of the text. */
    ion-datetime::part(calendar-day) {
      width: min(42px, 11.5vw);
      min-width: 0;
      height: min(42px, 11.5vw);
      font-size: min(1rem, 20px);
    }
    ion-datetime::part(calendar-days-of-week) {
      font-size: min(0.875rem, 18px);
    }
    ion-datetime::part(navigation-button) {
      font-size: 14px;
    }
    ion-datetime::part(month-year-button) {
      padding-inline: 8px 0;
      font-size: min(1rem, 18px);
    }
  `,
})
export class DatetimePicker {
  readonly kind = input.required<'date' | 'time'>();
  readonly min = input<string>();
  readonly max = input<string>();
  readonly value = model.required<string | null>();

  constructor() {
    defineCustomElement();
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const destroyRef = inject(DestroyRef);
    afterNextRender(() => {
      const root = host.querySelector('ion-datetime')?.shadowRoot;
      if (!root) return;
      const observer: MutationObserver = new MutationObserver(() => translate(root, observer));
      translate(root, observer);
      destroyRef.onDestroy(() => observer.disconnect());
    });
  }

  protected pick(event: Event): void {
    const { detail } = event as DatetimeCustomEvent;
    const part = this.kind() === 'date' ? /\d{4}-\d\d-\d\d/ : /\d\d:\d\d/;
    this.value.set(part.exec(String(detail.value))?.[0] ?? null);
  }
}
