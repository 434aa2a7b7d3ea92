import { computed, inject, Injectable, signal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { Store } from '../../common/state/store';
import { preloadPicture } from '../../common/ui/content-image';
import { bankWithout, joinBanks } from '../../models/bank';
import { deckOf, isMastered } from '../../models/card-state';
import type { Desk } from '../../models/practice-queue';
import { runningExam } from '../../models/profile/profile';
import type { OptionIndex, Question } from '../../models/question';
import type { TestId } from '../../models/theory-test';
import { PRACTICE_KINDS, type PracticeKindName, type QuestionSource } from './practice-kinds';

/** The feedback has been painted by then. */
const FEEDBACK_MS = 100;

export interface Summary {
  readonly kind: PracticeKindName;
  readonly answered: number;
  readonly correct: number;
  readonly newlyMastered: readonly Question[];
  /** The last wrong choice for each question that was missed. */
  readonly missed: readonly { readonly question: Question; readonly chosen: OptionIndex; readonly seed: string }[];
}

/** One sitting of practice, of the kind that the URL names. Every answer is saved as it is given. */
@Injectable()
export class PracticeSession {
  private readonly store = inject(Store);
  private readonly figures = inject(Figures);
  private readonly content = inject(QuestionBank);
  private readonly route = inject(ActivatedRoute).snapshot;
  /** Without the questions of an exam that was left running, whose answers practice would give away. */
  private readonly bank = bankWithout(
    joinBanks(this.tests().map((test) => this.content.questions(test))),
    runningExam(this.store.profile())?.questionIds ?? [],
  );
  private readonly deck = computed(() => deckOf(this.store.profile().cardStates, this.bank));
  private readonly kindName = this.route.data['kind'] as PracticeKindName;
  private readonly deckAtStart = this.deck();
  private readonly given = signal<readonly { question: Question; chosen: OptionIndex; seed: string }[]>([]);
  private readonly desk = computed<Desk>(() => ({
    bank: this.bank,
    deck: this.deck(),
    now: this.figures.now(),
    allowance: this.figures.smartWork().fresh,
    asked: this.given().map(({ question }) => question.id),
  }));

  readonly kind = PRACTICE_KINDS[this.kindName];
  private readonly source = this.openSource();
  private upcoming?: { question: Question | undefined; picture: HTMLImageElement | undefined };

  readonly question = signal(this.source.next(this.desk()));
  /** New at each showing, for the order of the options. */
  readonly seed = signal(String(this.store.random()));
  readonly chosen = signal<OptionIndex | null>(null);
  readonly answered = computed(() => this.given().length);
  /** The questions answered plus those to come, or null with no end. A miss can add one. */
  readonly total = signal(this.source.remaining(this.desk()));

  answer(chosen: OptionIndex): void {
    const question = this.question();
    if (!question || this.chosen() !== null) return;
    this.chosen.set(chosen);
    this.upcoming = undefined;
    this.given.update((given) => [...given, { question, chosen, seed: this.seed() }]);
    this.store.answer(question, chosen, this.kind.mode);
    setTimeout(() => this.pickUpcoming(), FEEDBACK_MS);
  }

  /** Returns false when there is no question left. */
  advance(): boolean {
    const next = this.pickUpcoming();
    if (!next) return false;
    this.question.set(next);
    this.seed.set(String(this.store.random()));
    this.chosen.set(null);
    return true;
  }

  summary(): Summary {
    const given = this.given();
    const wrong = given.filter(({ question, chosen }) => chosen !== question.correctIndex);
    const deck = this.deck();
    return {
      kind: this.kindName,
      answered: given.length,
      correct: given.length - wrong.length,
      newlyMastered: [...new Set(given.map(({ question }) => question))].filter(
        ({ id }) => isMastered(deck.get(id)) && !isMastered(this.deckAtStart.get(id)),
      ),
      missed: [...new Map(wrong.map((miss) => [miss.question, miss])).values()],
    };
  }

  /** Once per answer, after the feedback. Picking early lets the picture load while the explanation is read. */
  private pickUpcoming(): Question | undefined {
    if (!this.upcoming) {
      const question = this.source.next(this.desk());
      const remaining = this.source.remaining(this.desk());
      this.total.set(remaining === null ? null : this.answered() + remaining);
      this.upcoming = { question, picture: preloadPicture(question?.imageAsset) };
    }
    return this.upcoming.question;
  }

  /** The test that the URL names, by itself or by a topic or an exam, or else those being studied. */
  private tests(): TestId[] {
    const { paramMap } = this.route;
    const named =
      this.content.tests().find((test) => test === paramMap.get('test')) ??
      this.content.topic(paramMap.get('topic'))?.test ??
      this.store.profile().examAttempts.findLast(({ id }) => id === paramMap.get('exam'))?.test;
    return named ? [named] : this.figures.studied().map(({ test }) => test.id);
  }

  private openSource(): QuestionSource {
    const topicId = this.route.paramMap.get('topic');
    const examId = this.route.paramMap.get('exam');
    return this.kind.open({
      ...this.desk(),
      scope: topicId ? (this.bank.byTopic.get(topicId) ?? []) : this.bank.questions,
      // A running exam has no mistakes yet, and must not give its answers away.
      attempt: this.store.profile().examAttempts.find(({ id, marks }) => id === examId && marks),
      plan: this.figures.plan,
      recall: this.store.profile().totals.recall,
      random: this.store.random,
    });
  }
}
