import { Component, computed, effect, inject, input, output, signal } from '@angular/core';
import { mdiMinus, mdiPlus } from '@mdi/js';
import * as v from 'valibot';
import { wholeNumberIn } from '../../models/settings';
import { Store } from '../state/store';
import { Icon } from './icon';

const STEP = 5;

/** A whole number within limits, typed or stepped. It saves as it goes, and never saves an invalid one. */
@Component({
  selector: 'app-number-field',
  imports: [Icon],
  template: `
    <div class="spread">
      <label [for]="name()">{{ label() }}</label>
      <div class="stepper" data-repeatable>
        <button type="button" class="icon-button" [attr.aria-label]="'Menos: ' + label()" (click)="step(-1)">
          <app-icon [path]="icons.less" />
        </button>
        <input
          #field
          class="display"
          inputmode="numeric"
          autocomplete="off"
          [id]="name()"
          [value]="text()"
          [attr.aria-invalid]="!isValid()"
          [attr.aria-describedby]="name() + '-error'"
          (focus)="beforeTyping = typed = value()"
          (blur)="beforeTyping = undefined"
          (input)="type(field.value)"
        />
        <button type="button" class="icon-button" [attr.aria-label]="'Más: ' + label()" (click)="step(1)">
          <app-icon [path]="icons.more" />
        </button>
      </div>
    </div>
    <p class="wrong small" role="alert" [id]="name() + '-error'">
      @if (!isValid()) {
        Escribe un número entero entre {{ limits().min }} y {{ limits().max }}. Se mantiene en {{ value() }}.
      }
    </p>
    <p class="muted small"><ng-content /></p>
  `,
  host: { class: 'panel' },
  styles: `
    :host {
      gap: 4px;
      padding-block: 10px;
    }
    label {
      flex: 1 1 7rem;
      font-weight: 600;
      line-height: 1.25;
    }
    .stepper {
      display: flex;
    }
    .icon-button {
      background: var(--pressed);
    }
    input {
      width: 3.25rem;
      border-block: 2px solid var(--pressed);
      font-size: 1.5rem;
      text-align: center;
    }
  `,
})
export class NumberField {
  /** The input's id. */
  readonly name = input.required<string>();
  readonly label = input.required<string>();
  readonly limits = input.required<{ readonly min: number; readonly max: number }>();
  readonly value = input.required<number>();
  readonly valueChange = output<number>();

  protected readonly icons = { less: mdiMinus, more: mdiPlus };
  protected readonly text = signal('');
  protected readonly isValid = computed(
    () => /^\s*\d+\s*$/.test(this.text()) && v.is(wholeNumberIn(this.limits()), Number(this.text())),
  );
  /** The value when the field took the focus. Typing "55" passes through "5", which must not be what stays. */
  protected beforeTyping?: number;
  /** What typing last saved. `value` catches up only at the next render, which a quick second key beats. */
  protected typed?: number;

  constructor() {
    const { settings } = inject(Store);
    effect(() => {
      // A restore may bring the same value, and must still clear what was typed.
      settings();
      const text = String(this.value());
      if (this.beforeTyping === undefined) this.text.set(text);
    });
  }

  protected type(text: string): void {
    this.text.set(text);
    const { beforeTyping = this.value() } = this;
    const next = this.isValid() ? Number(text) : beforeTyping;
    if (next !== this.typed) this.valueChange.emit(next);
    this.typed = next;
  }

  protected step(direction: 1 | -1): void {
    const { min, max } = this.limits();
    const next = Math.min(max, Math.max(min, this.value() + direction * STEP));
    this.text.set(String(next));
    this.typed = next;
    this.valueChange.emit(next);
  }
}
