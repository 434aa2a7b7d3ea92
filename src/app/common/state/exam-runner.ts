import { computed, inject, Injectable, signal } from '@angular/core';
import { choose, createAttempt, type ExamAttempt, noteTime, remainingMs, setDoubt } from '../../models/exam/exam';
import { clockAction, type ClockReading } from '../../models/exam/exam-clock';
import { drawExam } from '../../models/exam/exam-draw';
import { discardExam, gradeExam, runningExam, startExam, updateExam } from '../../models/profile/profile';
import type { OptionIndex } from '../../models/bank/question';
import type { TestId } from '../../models/theory-test';
import { newId, random } from '../device/chance';
import { Clock } from '../device/clock';
import { lightTap } from '../device/haptics';
import { QuestionBank } from './question-bank';
import { Store } from './store';

/** The one running exam. It follows the clock whichever screen is on show. */
@Injectable({ providedIn: 'root' })
export class ExamRunner {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);
  private readonly content = inject(QuestionBank);
  private readonly checkedAt = signal(this.clock.now());
  private lastReading?: ClockReading;

  readonly attempt = computed(() => runningExam(this.store.profile()));
  readonly remainingMs = computed(() => {
    const attempt = this.attempt();
    return attempt ? remainingMs(attempt, this.checkedAt()) : 0;
  });
  /** The id of the last attempt that ran out of time. */
  readonly expired = signal<string | null>(null);

  /** Call once the bank has loaded: an exam cannot be graded without it. */
  watchClock(): void {
    this.checkClock();
    this.clock.seconds.subscribe(() => this.checkClock());
    this.clock.pauses.subscribe(() => this.update((attempt, now) => noteTime(attempt, now, 0)));
  }

  /** Does nothing if an exam is running. */
  start(test: TestId): void {
    if (this.checkClock()) return;
    const ids = drawExam(this.content.syllabus(test), this.store.profile().examAttempts, random);
    const attempt = createAttempt(newId(), test, ids, this.clock.now());
    this.store.apply((profile) => startExam(profile, attempt, (id) => this.content.syllabus(id)));
    this.checkClock();
  }

  choose(position: number, option: OptionIndex | null): void {
    this.update((attempt, now) => choose(attempt, position, option, now));
    void lightTap();
  }

  setDoubt(position: number, doubtful: boolean): void {
    this.update((attempt) => setDoubt(attempt, position, doubtful));
  }

  /** Records which question is on show, so that the exam resumes there. */
  moveTo(position: number): void {
    this.update((attempt) => ({ ...attempt, position }));
  }

  submit(): void {
    const attempt = this.checkClock();
    if (attempt) this.grade(attempt);
  }

  /** Does nothing if the exam has a choice. */
  discard(): void {
    const id = this.checkClock()?.id;
    if (id) this.store.apply((profile) => discardExam(profile, id));
  }

  private update(change: (attempt: ExamAttempt, now: Date) => ExamAttempt): void {
    const id = this.checkClock()?.id;
    const now = this.clock.now();
    if (id) this.store.apply((profile) => updateExam(profile, id, (attempt) => change(attempt, now)));
  }

  private grade({ id, test }: ExamAttempt): void {
    const [bank, now] = [this.content.syllabus(test), this.clock.now()];
    this.store.apply((profile) => gradeExam(profile, id, bank, now));
  }

  /** Brings the attempt up to the present, and returns it if it is still running. */
  private checkClock(): ExamAttempt | undefined {
    const attempt = this.attempt();
    if (!attempt) return undefined;
    const { id, deadlineAt } = attempt;
    const reading = { attempt, now: this.clock.now(), steadyMs: this.clock.steadyMs() };
    const action = clockAction(reading, this.lastReading);
    this.lastReading = reading;
    this.checkedAt.set(reading.now);

    if (action.kind === 'expire') {
      this.grade(attempt);
      this.expired.set(id);
    } else if (action.kind === 'note-time') {
      // Another tab may have moved the deadline first.
      const note = (stored: ExamAttempt): ExamAttempt =>
        stored.deadlineAt === deadlineAt ? noteTime(stored, reading.now, action.setBackMs) : stored;
      this.store.apply((profile) => updateExam(profile, id, note));
    }
    return this.attempt();
  }
}
