import { Component, input, model } from '@angular/core';
import type { TestId } from '../../models/theory-test';
import { testTitle } from './words';

/** Chooses which test a screen shows. Someone who sits only one sees nothing. */
@Component({
  selector: 'app-test-tabs',
  template: `
    @if (tests().length > 1) {
      <div class="segments" role="radiogroup" aria-label="Test">
        @for (test of tests(); track test) {
          <label>
            <input type="radio" [name]="name()" [checked]="test === chosen()" (change)="chosen.set(test)" />
            {{ testTitle(test) }}
          </label>
        }
      </div>
    }
  `,
  host: { '[hidden]': 'tests().length < 2' },
})
export class TestTabs {
  /** Of the radio group. Ionic keeps other screens in the document, so each needs its own. */
  readonly name = input.required<string>();
  readonly tests = input.required<readonly TestId[]>();
  readonly chosen = model.required<TestId>();

  protected readonly testTitle = testTitle;
}
