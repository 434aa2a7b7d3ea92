import { computed, inject, Injectable, signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { auditTime, filter, firstValueFrom, fromEvent, interval, merge, take, timer } from 'rxjs';
import { createAnswer, type PracticeMode } from '../../models/answer';
import { type Change, followsReading, recordAnswers } from '../../models/profile/profile';
import type { OptionIndex, Question } from '../../models/bank/question';
import type { Fields, Records } from '../../models/profile/records';
import { changeSettings, type Settings } from '../../models/settings';
import { newId, random } from '../device/chance';
import { Clock } from '../device/clock';
import { lightTap } from '../device/haptics';
import { IS_PHONE_APP } from '../device/platform';
import { Autosave, FILES_PATIENCE_MS, type PhoneFiles } from './autosave';

const RETRY_MS = 15_000;
const COPY_DELAY_MS = 5000;

const phoneFiles: PhoneFiles = () => import('../device/phone-files');

/** The learner's profile, and the actions that change it. */
@Injectable({ providedIn: 'root' })
export class Store {
  private readonly clock = inject(Clock);
  private readonly autosave = new Autosave(appDatabase, IS_PHONE_APP ? phoneFiles : undefined);
  private readonly source = toSignal(this.autosave.source, { requireSync: true });
  private isReloading = false;

  readonly profile = toSignal(this.autosave.profile, { requireSync: true });
  readonly settings = computed(() => this.profile().settings);
  readonly problem = toSignal(this.autosave.problem, { requireSync: true });
  /** False while the profile is only the defaults and what was done since: show none of it as the learner's. */
  readonly isKnown = computed(() => this.source() !== 'defaults');
  /** Whether the phone's private copy stands in for a database that cannot be read. */
  readonly showsCopy = computed(() => this.source() === 'copy');
  /** False while the profile on show may lack what is stored. */
  readonly isComplete = computed(() => this.problem() !== 'unreadable' && this.problem() !== 'newer');
  /** Whether, during a problem, what the learner does would outlive a kill. */
  readonly keepsWaitingChanges = toSignal(this.autosave.keepsWaitingChanges, { requireSync: true });

  /** Set by a restore that leaves its screen at once, until the learner has been told. */
  readonly hasJustRestored = signal(false);

  /** For the rules that a screen calls itself. */
  readonly random = random;

  /** Resolves once saved data has been read. If that fails or is slow, a phone's copy gets a moment to take its place. */
  readonly ready: Promise<void> = this.unlessInTrouble(firstValueFrom(this.autosave.reads)).then(async () => {
    if (this.problem() !== 'unreadable') return;
    await Promise.race([this.autosave.showCopy(), firstValueFrom(timer(FILES_PATIENCE_MS))]);
  });

  constructor() {
    const { writes } = this.autosave;
    const otherTabs = new BroadcastChannel('saved-data');
    writes.subscribe(() => otherTabs.postMessage(null));
    writes.pipe(take(1)).subscribe(() => void appDatabase.askToPersist());

    const retries = interval(RETRY_MS).pipe(filter(() => this.problem() !== null));
    merge(fromEvent(otherTabs, 'message'), this.clock.resumes, retries).subscribe(() => void this.retry());
    if (IS_PHONE_APP) {
      const settled = merge(this.autosave.reads, writes).pipe(auditTime(COPY_DELAY_MS));
      merge(settled, this.clock.pauses).subscribe(() => void this.autosave.updateCopy());
      this.clock.pauses.subscribe(() => void this.autosave.keepWaitingChanges());
    } else {
      addEventListener('beforeunload', (event) => {
        if (this.autosave.hasWaitingChanges && !this.isReloading) event.preventDefault();
      });
    }
    void this.retry();
  }

  /** A stage's reading was at least on show, and a glance cannot be told from a skip, so it always counts as read. */
  answer(question: Question, option: OptionIndex, mode: PracticeMode, { isInStage = false } = {}): void {
    const afterReading = isInStage ? !this.profile().cardStates[question.id] : followsReading(this.profile(), question);
    const answer = createAnswer(question, option, { id: newId(), mode, at: this.clock.now(), afterReading });
    this.apply((profile) => recordAnswers(profile, [answer]));
    void lightTap();
  }

  /** A change that was worked out from the defaults could erase a pass, so none is taken until the settings are known. */
  changeSettings(change: Partial<Settings>): void {
    if (!this.isKnown()) return;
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

  /** Resolves to whether all is read and saved. */
  retry(): Promise<boolean> {
    return this.autosave.sync();
  }

  /** Keeps what is waiting, where that can be done. Resolves to what a reload would still lose, if anything. */
  async changesAtRisk(): Promise<Fields | undefined> {
    await this.autosave.keepWaitingChanges();
    return this.autosave.hasWaitingChanges && !this.keepsWaitingChanges() ? this.autosave.waitingChanges() : undefined;
  }

  /** Without the browser's question, for a learner who has been asked already. */
  reload(): void {
    this.isReloading = true;
    location.reload();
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
