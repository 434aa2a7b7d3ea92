import { Component, type ElementRef, input, signal, viewChild } from '@angular/core';
import { mdiClose } from '@mdi/js';
import { BACK_PRIORITY, onBackButton } from './back-button';
import { Icon } from './icon';
import { onLeavingScreen } from './navigation';

/** A modal panel at the bottom of the screen. Wrap heavy content in `@if (sheet.isOpen())`. */
@Component({
  selector: 'app-sheet',
  imports: [Icon],
  template: `
    <dialog #dialog [attr.aria-label]="heading()" (close)="isOpen.set(false)">
      <div class="stack">
        <div class="spread">
          <h2>{{ heading() }}</h2>
          <button class="icon-button" aria-label="Cerrar" (click)="close()"><app-icon [path]="closeIcon" /></button>
        </div>
        <ng-content />
      </div>
    </dialog>
  `,
  host: { '(click)': 'closeIfOutside($event)' },
  styles: `
    :host {
      display: contents;
    }
    dialog {
      width: 100%;
      max-width: var(--sheet-width, 520px);
      max-height: calc(100% - 12px - var(--ion-safe-area-top, 0px));
      margin: auto auto 0;
      padding: 0;
      border: 0;
      background: var(--panel);
      color: var(--ink);
    }
    dialog::backdrop {
      background: rgb(0 0 0 / 60%);
    }
    .stack {
      padding: 8px 16px max(16px, var(--ion-safe-area-bottom, 0px));
    }
    .spread {
      flex-wrap: nowrap;
      margin-right: -10px;
    }
  `,
})
export class Sheet {
  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');
  protected readonly closeIcon = mdiClose;

  readonly heading = input.required<string>();
  readonly isOpen = signal(false);

  constructor() {
    onBackButton(BACK_PRIORITY.sheet, () => this.close(), this.isOpen);
    onLeavingScreen(() => this.isOpen() && this.close());
  }

  open(): void {
    this.isOpen.set(true);
    this.dialog().nativeElement.showModal();
  }

  close(): void {
    this.dialog().nativeElement.close();
  }

  /** A tap on the backdrop has the dialog itself as its target. */
  protected closeIfOutside({ target }: Event): void {
    if (target === this.dialog().nativeElement) this.close();
  }
}
