import { Component, DestroyRef, ElementRef, inject, input, output } from '@angular/core';
import { counted } from '../../common/ui/words';

/** Says how many questions an update replaced. It may be below the fold, so it tells when it has been in view. */
@Component({
  selector: 'app-bank-news',
  template: `
    <p>
      <b>Hemos puesto al día las preguntas:</b> {{ counted(count(), 'nueva sustituye', 'nuevas sustituyen') }} a otras.
      Tu historial se conserva entero, y las nuevas te irán saliendo en las etapas y los repasos.
    </p>
    <button class="link" (click)="dismissed.emit()">Entendido</button>
  `,
  host: { class: 'notice', 'data-testid': 'bank-news' },
})
export class BankNews {
  readonly count = input.required<number>();
  readonly seen = output();
  readonly dismissed = output();

  protected readonly counted = counted;

  constructor() {
    const observer = new IntersectionObserver((entries) => entries.at(-1)?.isIntersecting && this.seen.emit(), {
      threshold: 0.5,
    });
    observer.observe(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }
}
