import { computed, inject, Injectable, signal } from '@angular/core';
import {
  choose,
  clockSetBackMs,
  createAttempt,
  type ExamAttempt,
  observeClock,
  remainingMs,
  setDoubt,
} from '../../models/exam';
import { drawExam } from '../../models/exam-draw';
import { gradeExam, runningExam, startExam, updateExam } from '../../models/profile/profile';
import type { OptionIndex } from '../../models/question';
import type { TestId } from '../../models/theory-test';
import { newId, random } from '../device/chance';
import { Clock } from '../device/clock';
import { lightTap } from '../device/haptics';
import { QuestionBank } from './question-bank';
import { Store } from './store';

/** How often the time is noted on the attempt, which bounds what setting the clock back after a kill can gain. */
const NOTE_TIME_MS = 30_000;

/** The one running exam. It follows the clock whichever screen is on show. */
@Injectable({ providedIn: 'root' })
export class ExamRunner {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);
  private readonly content = inject(QuestionBank);
  private readonly checkedAt = signal(this.clock.now());
  private lastLook?: {
    readonly id: string;
    readonly deadlineAt: string;
    readonly wallMs: number;
    readonly steadyMs: number;
  };

  readonly attempt = computed(() => runningExam(this.store.profile()));
  readonly remainingMs = computed(() => {
    const attempt = this.attempt();
    return attempt ? remainingMs(attempt, this.checkedAt()) : 0;
  });
  /** The id of the last attempt that ran out of time. */
  readonly expired = signal<string | null>(null);

  /** Call once the bank has loaded: an exam cannot be graded without it. */
  watchClock(): void {
    this.look();
    this.clock.seconds.subscribe(() => this.look());
    this.clock.pauses.subscribe(() => this.update((attempt, now) => observeClock(attempt, now, 0)));
  }

  /** Does nothing if an exam is running. */
  start(test: TestId): void {
    if (this.look()) return;
    const ids = drawExam(this.content.syllabus(test), this.store.profile().examAttempts, random);
    const attempt = createAttempt(newId(), test, ids, this.clock.now());
    this.store.apply((profile) => startExam(profile, attempt, (id) => this.content.syllabus(id)));
    this.look();
  }

  choose(position: number, option: OptionIndex): void {
    this.update((attempt, now) => choose(attempt, position, option, now));
    void lightTap();
  }

  setDoubt(position: number, doubtful: boolean): void {
    this.update((attempt) => setDoubt(attempt, position, doubtful));
  }

  submit(): void {
    const attempt = this.look();
    if (attempt) this.grade(attempt);
  }

  private update(change: (attempt: ExamAttempt, now: Date) => ExamAttempt): void {
    const id = this.look()?.id;
    const now = this.clock.now();
    if (id) this.store.apply((profile) => updateExam(profile, id, (attempt) => change(attempt, now)));
  }

  private grade({ id, test }: ExamAttempt): void {
    const [bank, now] = [this.content.syllabus(test), this.clock.now()];
    this.store.apply((profile) => gradeExam(profile, id, bank, now));
  }

  /** Brings the attempt up to the present, and returns it if it is still running. */
  private look(): ExamAttempt | undefined {
    const attempt = this.attempt();
    if (!attempt) return undefined;
    const { id, deadlineAt } = attempt;
    const [now, steadyMs] = [this.clock.now(), this.clock.steadyMs()];
    const notedMs = Date.parse(attempt.seenAt ?? attempt.startedAt);
    // Once the deadline has been moved, here or in another tab, an earlier look no longer applies.
    const last = this.lastLook?.id === id && this.lastLook.deadlineAt === deadlineAt ? this.lastLook : undefined;
    const setBackMs = clockSetBackMs(last ? last.wallMs + steadyMs - last.steadyMs : notedMs, now);
    this.lastLook = { id, deadlineAt, wallMs: now.getTime(), steadyMs };
    this.checkedAt.set(now);

    if (setBackMs > 0) {
      this.store.apply((profile) =>
        updateExam(profile, id, (stored) =>
          stored.deadlineAt === deadlineAt ? observeClock(stored, now, setBackMs) : stored,
        ),
      );
    } else if (remainingMs(attempt, now) === 0) {
      this.grade(attempt);
      this.expired.set(id);
    } else if (now.getTime() - notedMs >= NOTE_TIME_MS) {
      this.store.apply((profile) => updateExam(profile, id, (stored) => observeClock(stored, now, 0)));
    }
    return this.attempt();
  }
}
