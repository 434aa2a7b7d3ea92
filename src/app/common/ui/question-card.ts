import { Component, computed, type ElementRef, input, output, viewChild } from '@angular/core';
import { mdiCheckBold, mdiCloseThick } from '@mdi/js';
import type { OptionIndex, Question } from '../../models/question';
import { ContentImage } from './content-image';
import { Icon } from './icon';
import { optionLetter } from './words';

const OPTIONS: readonly OptionIndex[] = [0, 1, 2];

/**
 * A question with its picture and options. Once `revealed`, it marks the right option and a wrong choice.
 * Its content goes just above the options, which then stay where the thumb left them.
 */
@Component({
  selector: 'app-question-card',
  imports: [ContentImage, Icon],
  templateUrl: './question-card.html',
  styleUrl: './question-card.css',
})
export class QuestionCard {
  private readonly text = viewChild.required<ElementRef<HTMLElement>>('text');

  readonly question = input.required<Question>();
  readonly chosen = input<OptionIndex | null>(null);
  readonly revealed = input(false);
  readonly choose = output<OptionIndex>();

  protected readonly options = computed(() => {
    const { options, correctIndex } = this.question();
    return OPTIONS.map((index) => {
      const isChosen = index === this.chosen();
      const right = {
        kind: 'right',
        icon: mdiCheckBold,
        words: isChosen ? 'Tu respuesta: correcta' : 'Respuesta correcta',
      };
      const wrong = isChosen ? { kind: 'wrong', icon: mdiCloseThick, words: 'Tu respuesta: incorrecta' } : null;
      const mark = this.revealed() ? (index === correctIndex ? right : wrong) : null;
      return { index, letter: optionLetter(index), text: options[index], isChosen, mark };
    });
  });

  /** Has a screen reader read the question out, and puts a keyboard just before the options. */
  announce(): void {
    this.text().nativeElement.focus({ preventScroll: true });
  }
}
