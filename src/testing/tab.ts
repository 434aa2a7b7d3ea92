import { PrivateCopy } from '../app/common/device/private-copy';
import { WaitingFile } from '../app/common/device/waiting-file';
import { Autosave } from '../app/common/state/autosave';
import { recordAnswers } from '../app/models/profile/profile';
import { aBank } from './builders';
import { Faults } from './device';

export const PHONE = { isPhone: true };

/**
 * One run of the app on `device`, after its first attempt to read. `plan` gives the faults of that start-up, and
 * `beforeListing` holds up the search for waiting changes.
 */
export async function openTab(
  device,
  { plan = undefined, isPhone = false, beforeListing = async () => undefined, bank = aBank(20, 10) } = {},
) {
  const faults = new Faults();
  faults.follow(plan);
  const { database, closeSilently } = await device.database(faults);
  const folder = device.folder(faults);
  const waitingFile = new WaitingFile(
    { ...folder, list: () => beforeListing().then(folder.list) },
    async () => () => bank,
  );
  const files = { privateCopy: new PrivateCopy(folder), waitingFile };
  const autosave = new Autosave(database, isPhone ? async () => files : undefined);
  await autosave.sync();
  if (autosave.problem.value === 'unreadable') await autosave.showCopy();
  return {
    autosave,
    faults,
    closeSilently,
    get profile() {
      return autosave.profile.value;
    },
    get problem() {
      return autosave.problem.value;
    },
    /** Resolves to whether they were saved. */
    record: (...answers) => autosave.apply((profile) => recordAnswers(profile, answers)),
    /** Resolves to whether it was saved. */
    replace: (change) =>
      autosave.replace(change).then(
        () => true,
        () => false,
      ),
  };
}

/** All that the next start-up would find. It looks at a clone, so that looking repairs nothing. */
export const recordsOn = async (device, options = {}) =>
  (await openTab(await device.clone(), options)).autosave.records();

export const recordsOf = ({ settings, cardStates, answers, examAttempts }) => ({
  settings,
  cardStates,
  answers,
  examAttempts,
});

/** Plans of faults, for the database alone. */
export const failingDatabase = ({ inDatabase }) => (inDatabase ? 'reject' : undefined);
export const failingWrites = ({ inDatabase, isWrite }) => (inDatabase && isWrite ? 'reject' : undefined);
