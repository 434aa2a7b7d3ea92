import { inject, Injectable } from '@angular/core';
import { type Backup, backupFileName, restoredProfile, writeBackup } from '../../models/profile/backup';
import { type Profile, resetProgress } from '../../models/profile/profile';
import { Clock } from '../device/clock';
import { exportFile, forgetExports } from '../device/exported-files';
import { PLATFORM } from '../device/platform';
import { Store } from './store';

/** What acts on the whole history at once. */
@Injectable({ providedIn: 'root' })
export class Backups {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);

  /** Android's picker would hide a backup that another app has relabelled. With no types, iOS offers the camera. */
  readonly fileTypes = PLATFORM === 'android' ? null : '.json,application/json';

  /** Resolves to false if the learner backs out. Rejects if the history cannot be read whole, or the file written. */
  async export(): Promise<boolean> {
    const now = this.clock.now();
    return exportFile(backupFileName(now), writeBackup(await this.store.records(), now));
  }

  /** Like `reset`, resolves to false if it could not be saved, and then nothing has changed. */
  restore(backup: Backup): Promise<boolean> {
    return this.store.replace((): Profile => restoredProfile(backup));
  }

  async reset(): Promise<boolean> {
    const done = await this.store.replace(resetProgress);
    if (done) await forgetExports();
    return done;
  }
}
