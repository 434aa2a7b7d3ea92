import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { auditTime, filter, firstValueFrom, fromEvent, interval, merge, take } from 'rxjs';
import { createAnswer, type PracticeMode } from '../../models/answer';
import { type Change, recordAnswers } from '../../models/profile/profile';
import type { OptionIndex, Question } from '../../models/bank/question';
import type { Records } from '../../models/profile/records';
import { changeSettings, type Settings } from '../../models/settings';
import { newId, random } from '../device/chance';
import { Clock } from '../device/clock';
import { lightTap } from '../device/haptics';
import { IS_PHONE_APP } from '../device/platform';
import { Autosave, type PhoneFiles } from './autosave';

const RETRY_MS = 15_000;
const COPY_DELAY_MS = 5000;

const phoneFiles: PhoneFiles = () => import('../device/phone-files');

/** The learner's profile, and the actions that change it. */
@Injectable({ providedIn: 'root' })
export class Store {
  private readonly clock = inject(Clock);
  private readonly autosave = new Autosave(appDatabase, IS_PHONE_APP ? phoneFiles : undefined);

  readonly profile = toSignal(this.autosave.profile, { requireSync: true });
  readonly settings = computed(() => this.profile().settings);
  readonly problem = toSignal(this.autosave.problem, { requireSync: true });
  /** False while the profile on show may lack what is stored. */
  readonly isComplete = computed(() => this.problem() !== 'unreadable' && this.problem() !== 'newer');
  /** Whether, during a problem, what the learner does would outlive a kill. */
  readonly keepsWaitingChanges = toSignal(this.autosave.keepsWaitingChanges, { requireSync: true });

  /** For the rules that a screen calls itself. */
  readonly random = random;

  /** Resolves once saved data has been read, or has failed or is slow to be. */
  readonly ready: Promise<void> = this.unlessInTrouble(firstValueFrom(this.autosave.reads));

  constructor() {
    const { writes } = this.autosave;
    const otherTabs = new BroadcastChannel('saved-data');
    writes.subscribe(() => otherTabs.postMessage(null));
    writes.pipe(take(1)).subscribe(() => void appDatabase.askToPersist());

    const retries = interval(RETRY_MS).pipe(filter(() => this.problem() !== null));
    merge(fromEvent(otherTabs, 'message'), this.clock.resumes, retries).subscribe(() => this.retry());
    if (IS_PHONE_APP) {
      const settled = merge(this.autosave.reads, writes).pipe(auditTime(COPY_DELAY_MS));
      merge(settled, this.clock.pauses).subscribe(() => void this.autosave.updateCopy());
      this.clock.pauses.subscribe(() => void this.autosave.keepWaitingChanges());
    }
    this.retry();
  }

  answer(question: Question, option: OptionIndex, mode: PracticeMode): void {
    const answer = createAnswer(question, option, { id: newId(), mode, at: this.clock.now() });
    this.apply((profile) => recordAnswers(profile, [answer]));
    void lightTap();
  }

  changeSettings(change: Partial<Settings>): void {
    this.apply((profile) => ({ ...profile, settings: changeSettings(profile.settings, change) }));
  }

  apply(change: Change): void {
    void this.autosave.apply(change);
  }

  /** Replaces the whole history, or rejects with a `StorageFailure` and changes nothing. */
  replace(change: Change): Promise<void> {
    return this.autosave.replace(change);
  }

  records(): Promise<Records> {
    return this.autosave.records();
  }

  retry(): void {
    void this.autosave.sync();
  }

  /** Adds the archived exams to the profile. Start-up leaves them out, because Home has no use for them. */
  loadOlderExams(): Promise<void> {
    return this.unlessInTrouble(this.autosave.includeOlderExams());
  }

  /** Waits for `work`, but not once there is a problem: the app then runs from memory. */
  private async unlessInTrouble(work: Promise<void>): Promise<void> {
    await Promise.race([work, firstValueFrom(this.autosave.problem.pipe(filter(Boolean)))]);
  }
}
