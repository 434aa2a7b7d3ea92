import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { deckOf, dueCards } from '../../models/card-state';
import { countdown, isExamOver } from '../../models/countdown';
import { localDay } from '../../models/day';
import { newAllowance } from '../../models/day-totals';
import { standing } from '../../models/readiness';
import { streak } from '../../models/streak';
import { studyDay } from '../../models/study-day';
import { type PlanInput, todaysPlan } from '../../models/plan/study-plan';
import { Clock } from '../device/clock';
import { QuestionBank } from './question-bank';
import { Store } from './store';

/** The figures that screens share, each worked out in one place, and only while a screen shows it. */
@Injectable({ providedIn: 'root' })
export class Figures {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);
  private readonly content = inject(QuestionBank);
  private readonly minute = toSignal(this.clock.minutes);
  private readonly cardStates = computed(() => this.store.profile().cardStates);

  /** Read afresh each minute and at each change, so that it is never older than the last answer. */
  readonly now = computed(() => {
    this.minute();
    this.store.profile();
    return this.clock.now();
  });
  readonly today = computed(() => studyDay(this.now()));
  readonly calendarDay = computed(() => localDay(this.now()));
  readonly days = computed(() => this.store.profile().totals.days);
  readonly deck = computed(() => deckOf(this.cardStates(), this.content.bank()));

  readonly overall = computed(() => standing(this.content.bank().questions, this.deck()));
  readonly topics = computed(() =>
    this.content
      .topics()
      .map((topic) => ({ ...topic, ...standing(this.content.bank().byTopic.get(topic.id) ?? [], this.deck()) })),
  );
  readonly unseen = computed(() => this.content.bank().questions.length - this.deck().size);
  readonly due = computed(() => dueCards(this.deck(), this.now()).length);
  readonly allowance = computed(() =>
    newAllowance(this.days(), this.today(), this.store.settings().newPerDay, this.unseen()),
  );
  readonly streak = computed(() => streak(this.days(), this.now()));
  readonly countdown = computed(() => countdown(this.store.settings().examDate, this.now()));
  readonly isExamOver = computed(() => isExamOver(this.store.settings().examDate, this.now()));

  readonly planInput = computed<PlanInput>(() => ({
    bank: this.content.bank(),
    deck: this.deck(),
    profile: this.store.profile(),
    now: this.now(),
  }));
  readonly plan = computed(() => todaysPlan(this.planInput()));
}
