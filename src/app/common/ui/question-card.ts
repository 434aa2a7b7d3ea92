import { Component, computed, type ElementRef, input, output, viewChild, viewChildren } from '@angular/core';
import { mdiCheckBold, mdiCloseThick } from '@mdi/js';
import { optionOrder } from '../../models/bank/option-order';
import type { OptionIndex, Question } from '../../models/bank/question';
import { ContentImage } from './content-image';
import { Icon } from './icon';
import { optionLetter } from './words';

/**
 * A question with its picture and options. Once `revealed`, it points out the right option and a wrong choice.
 * Its content goes under the question's text.
 */
@Component({
  selector: 'app-question-card',
  imports: [ContentImage, Icon],
  templateUrl: './question-card.html',
  styleUrl: './question-card.css',
  host: { '[attr.data-question]': 'question().id' },
})
export class QuestionCard {
  private readonly text = viewChild.required<ElementRef<HTMLElement>>('text');
  private readonly buttons = viewChildren<ElementRef<HTMLElement>>('button');

  readonly question = input.required<Question>();
  /** Decides the order of the options. `chosen` and `choose` are the bank's indices, whatever the order. */
  readonly seed = input.required<string>();
  readonly chosen = input<OptionIndex | null>(null);
  readonly revealed = input(false);
  readonly choose = output<OptionIndex>();

  private readonly order = computed(() => optionOrder(this.question(), this.seed()));
  /** In the order on show. */
  protected readonly options = computed(() => {
    const { options, correctIndex } = this.question();
    return this.order().map((index, place) => {
      const isChosen = index === this.chosen();
      const right = {
        kind: 'right',
        icon: mdiCheckBold,
        words: isChosen ? 'Tu respuesta: correcta' : 'Respuesta correcta',
      };
      const wrong = isChosen ? { kind: 'wrong', icon: mdiCloseThick, words: 'Tu respuesta: incorrecta' } : null;
      const feedback = this.revealed() ? (index === correctIndex ? right : wrong) : null;
      return { index, letter: optionLetter(place), text: options[index], isChosen, feedback };
    });
  });

  /** Has a screen reader read the question out, and puts a keyboard just before the options. */
  announce(): void {
    this.text().nativeElement.focus({ preventScroll: true });
  }

  /** Scrolls no further than it must to show the question and the right option. If both do not fit, the option wins. */
  showAnswer(): void {
    const right = this.buttons()[this.order().indexOf(this.question().correctIndex)];
    for (const part of [this.text(), right]) part?.nativeElement.scrollIntoView({ block: 'nearest' });
  }
}
