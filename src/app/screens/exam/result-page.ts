import {
  afterNextRender,
  Component,
  computed,
  type ElementRef,
  inject,
  Injector,
  input,
  linkedSignal,
  signal,
  viewChildren,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { mdiCheckBold, mdiCloseThick, mdiFlag } from '@mdi/js';
import { ExamRunner } from '../../common/state/exam-runner';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { AnswerReview } from '../../common/ui/answer-review';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Navigation } from '../../common/ui/navigation';
import { Page } from '../../common/ui/page';
import { reviewSpeech } from '../../common/ui/question-speech';
import { SpeakButton } from '../../common/ui/speak-button';
import { counted, heldBackWords, practiseMisses, testLabel } from '../../common/ui/words';
import { questionsWithIds } from '../../models/bank/bank';
import { hasKeyChanged, missedIds } from '../../models/exam/exam';
import { sortedBy } from '../../models/ordering';
import { heldBackIds } from '../../models/practice/practice-queue';
import { ResultBoard } from './result-board';
import { ResultGrid } from './result-grid';

@Component({
  selector: 'app-result-page',
  imports: [AnswerReview, Icon, Page, ResultBoard, ResultGrid, RouterLink, SpeakButton],
  templateUrl: './result-page.html',
  styles: `
    a.main {
      margin-top: 4px;
    }
    app-speak-button {
      margin: -12px -8px -12px auto;
    }
    .measured app-answer-review {
      content-visibility: visible;
    }
    .tag {
      display: flex;
      align-items: center;
      gap: 4px;
      font-weight: 700;
    }
    .doubt {
      color: var(--doubt);
    }
  `,
})
export default class ResultPage {
  private readonly injector = inject(Injector);
  private readonly store = inject(Store);
  private readonly content = inject(QuestionBank);
  private readonly places = viewChildren<ElementRef<HTMLElement>>('place');
  protected readonly navigation = inject(Navigation);
  protected readonly exams = inject(ExamRunner);
  protected readonly reviewSpeech = reviewSpeech;

  readonly id = input.required<string>();

  protected readonly words = { counted, heldBackWords, practiseMisses };
  protected readonly missedIds = missedIds;
  protected readonly icons = { right: mdiCheckBold, wrong: mdiCloseThick, doubt: mdiFlag };
  protected readonly attempt = computed(() => this.store.profile().examAttempts.findLast(({ id }) => id === this.id()));
  protected readonly test = computed(() => this.attempt()?.test ?? 'specific');
  protected readonly testLabel = computed(() => testLabel([this.test()], this.content.tests()));
  protected readonly isSat = computed(() => this.content.tests().includes(this.test()));
  private readonly bank = computed(() => this.content.questions(this.test()));
  private readonly heldBack = computed(() => heldBackIds(this.store.profile().examAttempts));

  /** How many of the misses can be practised now, and how many are in an exam that is running. */
  protected readonly misses = computed(() => {
    const attempt = this.attempt();
    const missed = questionsWithIds(this.bank(), attempt ? missedIds(attempt) : []);
    const heldBack = missed.filter(({ id }) => this.heldBack().includes(id)).length;
    return { free: missed.length - heldBack, heldBack };
  });
  protected readonly items = computed(() => {
    const { questionIds = [], choices = [], marks = [], doubts = [] } = this.attempt() ?? {};
    const mistakesFirst = sortedBy([...questionIds.keys()], (position) => Number(marks[position]));
    return questionIds.map((id, position) => {
      const question = this.bank().byId.get(id);
      const chosen = choices[position] ?? null;
      const scored = marks[position] ?? false;
      const isBlank = !scored && chosen === null;
      return {
        position,
        question,
        chosen,
        scored,
        isBlank,
        outcome: scored ? 'Acierto' : isBlank ? 'Sin responder' : 'Fallo',
        keyChanged: !!question && hasKeyChanged(question, chosen, scored),
        isHeldBack: !!question && this.heldBack().includes(id),
        wasDoubtful: doubts.includes(position),
        /** Its turn to be rendered. */
        turn: mistakesFirst.indexOf(position),
      };
    });
  });
  protected readonly hasMistakes = computed(() => this.items().some(({ scored }) => !scored));
  protected readonly showsAll = linkedSignal(() => !this.hasMistakes());
  protected readonly rendered = gradually(1, () => this.items().length);
  /** A jump lands on its target only if every question is rendered, at its true height. */
  protected readonly hasJumped = signal(false);

  constructor() {
    this.navigation.homeWhen(() => !this.attempt());
  }

  protected jumpTo(position: number): void {
    this.hasJumped.set(true);
    if (this.items()[position]?.scored) this.showsAll.set(true);
    const show = (): void => {
      const place = this.places()[position]?.nativeElement;
      place?.scrollIntoView();
      place?.focus({ preventScroll: true });
    };
    afterNextRender(show, { injector: this.injector });
  }
}
