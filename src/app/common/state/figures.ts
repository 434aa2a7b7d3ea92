import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { joinBanks } from '../../models/bank/bank';
import { type Deck, deckOf } from '../../models/card-state';
import { courseOf, type StageProgress } from '../../models/course/course';
import type { Stage } from '../../models/course/stage';
import { paceOn } from '../../models/history/pace';
import { dayNumber, localDay } from '../../models/time/day';
import { givesSamePlan, type PlanInput } from '../../models/plan/plan-input';
import { syllabusesToCome, todaysPlan } from '../../models/plan/todays-plan';
import { type Standing, standing } from '../../models/figures/readiness';
import { type ExamStanding, standingOf } from '../../models/exam-standing';
import { nextSittings, sittingOf, sittingsOf, sittingsToCome, testsPending, testsStudied } from '../../models/sitting';
import { streak } from '../../models/figures/streak';
import { studyDay } from '../../models/time/study-day';
import type { TestId } from '../../models/theory-test';
import type { TopicHeading } from '../../models/lesson/topic';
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
  readonly streak = computed(() => streak(this.days(), this.now()));

  readonly sittings = computed(() => sittingsOf(this.store.settings()));
  readonly sitsBoth = computed(() => this.sittings().length > 1);
  /** Empty while every test is passed, or has just been sat. The app then asks for no work. */
  readonly nextSittings = computed(() => nextSittings(this.store.settings(), this.now()));
  readonly sittingsToCome = computed(() => sittingsToCome(this.store.settings(), this.now()));
  readonly hasPassedAll = computed(() => testsPending(this.store.settings()).length === 0);
  /** An A1 holder who has set no date follows the course, and is told nothing of an exam. */
  readonly isExempt = computed(() => this.nextSittings().some(({ test }) => this.examStanding(test.id) === 'exempt'));
  /** The tests that practice draws on, their questions together, and the cards of those. */
  readonly studied = computed(
    () => this.content.syllabuses().filter(({ test }) => testsStudied(this.store.settings()).includes(test.id)),
    {
      equal: (a, b) => a.length === b.length && a[0] === b[0],
    },
  );
  readonly bank = computed(() => joinBanks(this.studied()));
  readonly deck = computed(() => deckOf(this.cardStates(), this.bank()));
  readonly overall = computed(() => standing(this.bank().questions, this.deck()));

  /** Spares Home working the plan out again while an exam is starting. */
  private readonly plannedProfile = computed(() => this.store.profile(), { equal: givesSamePlan });
  readonly planInput = computed<PlanInput>(() => {
    this.minute();
    return { syllabuses: this.content.syllabuses(), profile: this.plannedProfile(), now: this.clock.now() };
  });
  readonly plan = computed(() => todaysPlan(this.planInput()));
  readonly toCome = computed(() => syllabusesToCome(this.planInput()));
  readonly pace = computed(() => paceOn(this.plannedProfile().totals.pace, dayNumber(this.today())));

  examStanding(test: TestId): ExamStanding {
    return standingOf(sittingOf(this.store.settings(), test), this.now());
  }

  courseOf(test: TestId): StageProgress[] {
    return courseOf(this.content.syllabus(test), this.plannedProfile());
  }

  progressOf(stage: Stage): StageProgress | undefined {
    return courseOf({ stages: [stage] }, this.plannedProfile())[0];
  }

  /** One test's cards, even if it has been passed. */
  deckOf(test: TestId): Deck {
    return deckOf(this.cardStates(), this.content.syllabus(test));
  }

  standingIn(test: TestId): Standing {
    return standing(this.content.syllabus(test).questions, this.deckOf(test));
  }

  topicsOf(test: TestId): (TopicHeading & Standing)[] {
    const { topics, byTopic } = this.content.syllabus(test);
    const deck = this.deckOf(test);
    return topics.map((topic) => ({ ...topic, ...standing(byTopic.get(topic.id) ?? [], deck) }));
  }
}
