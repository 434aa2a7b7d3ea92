import { computed, inject, Injectable } from '@angular/core';
import {
  type Backup,
  backupFileName,
  missingFrom,
  restoredProfile,
  type Unsaved,
  unsavedFileName,
  writeBackup,
  writeUnsaved,
} from '../../models/profile/backup';
import type { Fields } from '../../models/profile/records';
import type { StorageProblem } from '../../models/profile/storage-problem';
import { type Change, resetProgress } from '../../models/profile/profile';
import { takeInChanges } from '../../models/profile/waiting-changes';
import { Clock } from '../device/clock';
import { exportFile, forgetExports, isOutOfSpace } from '../device/exported-files';
import { PLATFORM } from '../device/platform';
import { StorageFailure } from './autosave';
import { QuestionBank } from './question-bank';
import { Reminders } from './reminders';
import { Store } from './store';

type ExportResult = 'done' | 'cancelled' | StorageProblem;

const outcomeOf = (saving: Promise<boolean>): Promise<ExportResult> =>
  saving.then((isSaved) => (isSaved ? 'done' : 'cancelled'), causeOf);

function causeOf(error: unknown): StorageProblem {
  if (error instanceof StorageFailure) return error.problem;
  return isOutOfSpace(error) ? 'full' : 'unsaved';
}

/** What acts on the whole history at once. */
@Injectable({ providedIn: 'root' })
export class Backups {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);
  private readonly reminders = inject(Reminders);
  private readonly content = inject(QuestionBank);

  /**
   * No filter, because a messenger may rename a backup or drop its extension. With no types iOS would offer the camera,
   * so it gets the one that stands for any file.
   */
  readonly fileTypes = PLATFORM === 'ios' ? 'application/octet-stream,application/json,text/plain' : null;
  readonly answerCount = computed(() => (this.store.isComplete() ? this.store.profile().totals.answerCount : null));
  readonly isNewLearner = computed(() => this.answerCount() === 0 && !this.store.settings().onboardingDone);

  export(): Promise<ExportResult> {
    const now = this.clock.now();
    return outcomeOf(
      this.store.records().then((records) => exportFile(backupFileName(now), writeBackup(records, now))),
    );
  }

  exportUnsaved(changes: Fields): Promise<ExportResult> {
    const now = this.clock.now();
    return outcomeOf(exportFile(unsavedFileName(now), writeUnsaved(changes, now)));
  }

  async restore(backup: Backup): Promise<'done' | StorageProblem> {
    const leavesWelcome = this.isNewLearner();
    const result = await this.replace(() => restoredProfile(backup));
    if (result !== 'done') return result;
    this.store.hasJustRestored.set(leavesWelcome);
    // The permission belongs to the phone, not to the backup. A browser may leave the question unanswered for ever.
    if (backup.settings.remindersOn || backup.settings.remindersAwaited) void this.reminders.turnOn();
    return result;
  }

  async addUnsaved(unsaved: Unsaved): Promise<'done' | StorageProblem> {
    try {
      const changes = missingFrom(await this.store.records(), unsaved);
      this.store.apply((profile) => takeInChanges(profile, changes, (test) => this.content.syllabus(test)));
      return 'done';
    } catch (error) {
      return causeOf(error);
    }
  }

  async reset(): Promise<'done' | StorageProblem> {
    const result = await this.replace(resetProgress);
    if (result === 'done') await forgetExports();
    return result;
  }

  private replace(change: Change): Promise<'done' | StorageProblem> {
    return this.store.replace(change).then(() => 'done', causeOf);
  }
}
