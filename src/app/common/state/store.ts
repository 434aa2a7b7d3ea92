import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { auditTime, filter, firstValueFrom, fromEvent, interval, merge, take, timer } from 'rxjs';
import { createAnswer, type PracticeMode } from '../../models/answer';
import { recordAnswers } from '../../models/profile/profile';
import type { OptionIndex, Question } from '../../models/question';
import type { Records } from '../../models/profile/records';
import { changeSettings, type Settings } from '../../models/settings';
import { newId, random } from '../device/chance';
import { Clock } from '../device/clock';
import { Database } from '../device/database';
import { lightTap } from '../device/haptics';
import { IS_PHONE_APP } from '../device/platform';
import type { PrivateCopy } from '../device/private-copy';
import { SavedData } from '../device/saved-data';
import { Autosave, type Change } from './autosave';

/** After this long the app opens from memory, and the read goes on behind it. */
const START_UP_PATIENCE_MS = 4000;
const RETRY_MS = 15_000;
const COPY_DELAY_MS = 5000;

const privateCopy = async (): Promise<PrivateCopy> => (await import('../device/phone-files')).privateCopy;

/** The learner's profile, and the actions that change it. */
@Injectable({ providedIn: 'root' })
export class Store {
  private readonly clock = inject(Clock);
  private readonly database = new Database();
  private readonly autosave = new Autosave(
    this.database,
    new SavedData(this.database, IS_PHONE_APP ? privateCopy : undefined),
  );

  readonly profile = toSignal(this.autosave.profile, { requireSync: true });
  readonly settings = computed(() => this.profile().settings);
  readonly problem = toSignal(this.autosave.problem, { requireSync: true });
  /** False while the profile on show may lack what is stored. */
  readonly isComplete = computed(() => this.problem() === null || this.problem() === 'unsaved');

  /** For the rules that a screen calls itself. */
  readonly random = random;

  /** Resolves once saved data has been read, or has failed to be. */
  readonly ready: Promise<void> = this.open();

  constructor() {
    const { writes } = this.autosave;
    const otherTabs = new BroadcastChannel('saved-data');
    writes.subscribe(() => otherTabs.postMessage(null));
    writes.pipe(take(1)).subscribe(() => void this.database.askToPersist());

    const retries = interval(RETRY_MS).pipe(filter(() => this.problem() !== null));
    merge(fromEvent(otherTabs, 'message'), this.clock.resumes, retries).subscribe(() => this.retry());
    if (IS_PHONE_APP) {
      const settled = merge(this.autosave.reads, writes).pipe(auditTime(COPY_DELAY_MS));
      merge(settled, this.clock.pauses).subscribe(() => void this.autosave.updateCopy());
    }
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

  /** Replaces the whole history, or nothing. Resolves to which it was. */
  replace(change: Change): Promise<boolean> {
    return this.autosave.replace(change);
  }

  records(): Promise<Records> {
    return this.autosave.records();
  }

  retry(): void {
    void this.autosave.sync();
  }

  private async open(): Promise<void> {
    const read = firstValueFrom(this.autosave.reads).then(() => true);
    const tooSlow = firstValueFrom(timer(START_UP_PATIENCE_MS)).then(() => false);
    if (!(await Promise.race([read, this.autosave.sync(), tooSlow])) && !this.problem()) {
      this.autosave.problem.next('unreadable');
    }
  }
}
