import { computed, inject, Injectable } from '@angular/core';
import { type Backup, backupFileName, restoredProfile, writeBackup } from '../../models/profile/backup';
import type { StorageProblem } from '../../models/profile/storage-problem';
import { type Change, resetProgress } from '../../models/profile/profile';
import { Clock } from '../device/clock';
import { exportFile, forgetExports, isOutOfSpace } from '../device/exported-files';
import { PLATFORM } from '../device/platform';
import { StorageFailure } from './autosave';
import { Reminders } from './reminders';
import { Store } from './store';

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

  /**
   * No filter, because a messenger may rename a backup or drop its extension. With no types iOS would offer the camera,
   * so it gets the one that stands for any file.
   */
  readonly fileTypes = PLATFORM === 'ios' ? 'application/octet-stream,application/json,text/plain' : null;
  readonly answerCount = computed(() => (this.store.isComplete() ? this.store.profile().totals.answerCount : null));
  readonly isNewLearner = computed(() => this.answerCount() === 0 && !this.store.settings().onboardingDone);

  async export(): Promise<'done' | 'cancelled' | StorageProblem> {
    try {
      const now = this.clock.now();
      const isSaved = await exportFile(backupFileName(now), writeBackup(await this.store.records(), now));
      return isSaved ? 'done' : 'cancelled';
    } catch (error) {
      return causeOf(error);
    }
  }

  async restore(backup: Backup): Promise<'done' | StorageProblem> {
    const result = await this.replace(() => restoredProfile(backup));
    // The permission belongs to the phone, not to the backup. A browser may leave the question unanswered for ever.
    if (result === 'done' && backup.settings.remindersOn) void this.reminders.turnOn();
    return result;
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
