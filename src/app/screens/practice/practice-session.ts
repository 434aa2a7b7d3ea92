import { computed, inject, Injectable, signal } from '@angular/core';
import { ActivatedRoute, Router } from '@angular/router';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { SignDrill } from '../../common/state/sign-drill';
import { Store } from '../../common/state/store';
import { preloadPicture } from '../../common/ui/content-image';
import { questionsWithIds, type WordedBank } from '../../models/bank/bank';
import { deckOf, isMastered } from '../../models/card-state';
import { newAllowance } from '../../models/figures/day-totals';
import { bankToPractise, type SessionState } from '../../models/practice/practice-queue';
import type { OptionIndex, Question } from '../../models/bank/question';
import type { TestId } from '../../models/theory-test';
import {
  PRACTICE_KINDS,
  type PracticeKind,
  type PracticeKindName,
  type QuestionSource,
  sizeOf,
} from './practice-kinds';
import type { GivenAnswer, Summary } from './summary';

/** The feedback has been painted by then. */
const FEEDBACK_MS = 100;

/** The header has room for two short lines. A longer `;title=` is ignored. */
const LONGEST_TITLE = 30;

/** One session of practice, of the kind that the URL names. Every answer is saved as it is given. */
@Injectable()
export class PracticeSession {
  private readonly store = inject(Store);
  private readonly figures = inject(Figures);
  private readonly content = inject(QuestionBank);
  private readonly drill = inject(SignDrill);
  private readonly route = inject(ActivatedRoute).snapshot;
  private readonly router = inject(Router);
  private readonly atStart = this.store.profile();
  private readonly given = signal<readonly GivenAnswer[]>([]);

  private readonly results = computed(() =>
    this.given().map(({ question, chosen }) => chosen === question.correctIndex),
  );
  private readonly stage = this.content.stage(this.route.paramMap.get('topic'), this.route.paramMap.get('stage'));

  readonly kind: PracticeKind = PRACTICE_KINDS[this.route.data['kind'] as PracticeKindName];
  readonly tests = this.testsNamed();

  private readonly isDrill = this.kind.mode === 'signs';
  private readonly wholeBank = this.isDrill ? this.drill.bank.value() : this.bankOfTests();
  private readonly bank = bankToPractise(this.wholeBank, this.atStart.examAttempts);
  private readonly source = this.openSource(this.bank);
  private upcoming?: { question: Question | undefined; picture: HTMLImageElement | undefined };

  readonly heading = this.titleNamed() ?? this.source.heading ?? this.kind.heading;
  readonly question = signal(this.source.next([]));
  /** New at each showing, for the order of the options. */
  readonly seed = signal(this.newSeed());
  readonly chosen = signal<OptionIndex | null>(null);
  readonly answered = computed(() => this.given().length);
  /** The questions answered plus those to come, or null if there is no total to show. A miss can add one. */
  readonly total = signal(this.source.remaining([]));
  /** How many fewer questions it asks because they are in an exam that was left running. */
  readonly heldBack = this.bank === this.wholeBank ? 0 : sizeOf(this.openSource(this.wholeBank)) - sizeOf(this.source);

  answer(chosen: OptionIndex): void {
    const question = this.question();
    if (!question || this.chosen() !== null) return;
    this.chosen.set(chosen);
    this.upcoming = undefined;
    this.given.update((given) => [...given, { question, chosen, seed: this.seed() }]);
    this.store.answer(question, chosen, this.kind.mode, { isInStage: !!this.stage });
    setTimeout(() => this.pickUpcoming(), FEEDBACK_MS);
  }

  /** Returns false when there is no question left. */
  advance(): boolean {
    const next = this.pickUpcoming();
    if (!next) return false;
    this.question.set(next);
    this.seed.set(this.newSeed());
    this.chosen.set(null);
    return true;
  }

  summary(): Summary {
    const given = this.given();
    const wrong = given.filter(({ question, chosen }) => chosen !== question.correctIndex);
    const questions = [...new Set(given.map(({ question }) => question))];
    const missed = [...new Map(wrong.map((miss) => [miss.question, miss])).values()];
    const { again } = this.kind;
    const [before, after] = [
      deckOf(this.atStart.cardStates, this.bank),
      deckOf(this.store.profile().cardStates, this.bank),
    ];
    return {
      stage: this.stage,
      bank: this.bank,
      isDrill: this.isDrill,
      answered: questions.length,
      correct: questions.length - missed.length,
      newlyMastered: questions.filter(({ id }) => isMastered(after.get(id)) && !isMastered(before.get(id))),
      missed,
      again: again && this.openSource(this.bank).next([]) ? { label: again, url: this.router.url } : null,
    };
  }

  /** Whether the URL names a test, a topic or questions that the learner does not have, as when a test was switched off. */
  namesOtherContent(): boolean {
    const test = this.route.paramMap.get('test');
    return (test !== null && !this.tests.some((id) => id === test)) || this.scopeIn(this.wholeBank).length === 0;
  }

  private titleNamed(): string | undefined {
    const title = this.route.paramMap.get('title')?.trim();
    return title && title.length <= LONGEST_TITLE ? title : undefined;
  }

  private newSeed(): string {
    return String(this.store.random());
  }

  /** Once per answer, after the feedback. Picking early lets the picture load while the explanation is read. */
  private pickUpcoming(): Question | undefined {
    if (!this.upcoming) {
      const question = this.source.next(this.results());
      const remaining = this.source.remaining(this.results());
      this.total.set(remaining === null ? null : this.answered() + remaining);
      this.upcoming = { question, picture: preloadPicture(question?.imageAsset) };
    }
    return this.upcoming.question;
  }

  /** The test that the URL names, by itself or by a topic. Listed ids may be of any; else those studied. */
  private testsNamed(): readonly TestId[] {
    const { paramMap } = this.route;
    const named =
      this.content.tests().find((test) => test === paramMap.get('test')) ??
      this.content.topic(paramMap.get('topic'))?.test;
    if (named) return [named];
    return paramMap.has('ids') ? this.content.tests() : this.figures.studied().map(({ test }) => test.id);
  }

  private bankOfTests(): WordedBank {
    return this.tests.length > 1 ? this.content.allQuestions() : this.content.questions(this.tests[0] ?? 'specific');
  }

  private scopeIn(bank: WordedBank): readonly Question[] {
    const [ids, topicId] = [this.route.paramMap.get('ids'), this.route.paramMap.get('topic')];
    if (ids !== null) return questionsWithIds(bank, ids.split(','));
    return topicId ? (bank.byTopic.get(topicId) ?? []) : bank.questions;
  }

  private stateIn(bank: WordedBank): SessionState {
    const { cardStates, totals, settings } = this.store.profile();
    const deck = deckOf(cardStates, bank);
    return {
      bank,
      deck,
      now: this.figures.now(),
      allowance: newAllowance(totals.days, this.figures.today(), settings.newPerDay, bank.questions.length - deck.size),
      asked: this.given().map(({ question }) => question.id),
    };
  }

  private openSource(bank: WordedBank): QuestionSource {
    return this.kind.open({
      params: this.route.paramMap,
      bank,
      scope: this.scopeIn(bank),
      stage: this.stage && this.figures.progressOf(this.stage),
      state: computed(() => this.stateIn(bank)),
      plan: this.figures.plan,
      histories: this.atStart.totals.histories,
      signs: { families: this.drill.families.value(), results: this.atStart.totals.signs },
      random: this.store.random,
    });
  }
}
