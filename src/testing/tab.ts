import { PrivateCopy } from '../app/common/device/private-copy';
import { SavedData } from '../app/common/device/saved-data';
import { Autosave } from '../app/common/state/autosave';
import { recordAnswers } from '../app/models/profile/profile';
import { Faults, memoryFolder, memoryStorage } from './memory-storage';

/** One run of the app on `device`, after its first attempt to read. `plan` gives the faults of that start-up. */
export async function openTab(device, { plan = undefined, isPhone = false } = {}) {
  const faults = new Faults();
  faults.follow(plan);
  const storage = memoryStorage(device, faults);
  const copy = new PrivateCopy(memoryFolder(device, faults));
  const autosave = new Autosave(storage, new SavedData(storage, isPhone ? async () => copy : undefined));
  await autosave.sync();
  return {
    autosave,
    faults,
    get profile() {
      return autosave.profile.value;
    },
    get problem() {
      return autosave.problem.value;
    },
    /** Resolves to whether they were saved. */
    record: (...answers) => autosave.apply((profile) => recordAnswers(profile, answers)),
  };
}

/** All that the next start-up would find. It looks at a clone, so that looking repairs nothing. */
export const recordsOn = async (device, options = {}) => (await openTab(device.clone(), options)).autosave.records();

export const recordsOf = ({ settings, cardStates, answers, examAttempts }) => ({
  settings,
  cardStates,
  answers,
  examAttempts,
});

export const failingReads = ({ isWrite }) => (isWrite ? undefined : 'reject');
export const failingWrites = ({ isWrite }) => (isWrite ? 'reject' : undefined);
