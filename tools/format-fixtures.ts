// Writes the fixtures of the present format: npm run fixtures
// They are what today's code makes of the format 1 fixtures. Once a format has been released, its files never change.
import { readFileSync, writeFileSync } from 'node:fs';
import { readBackup, restoredProfile, writeBackup } from '../src/app/models/profile/backup';
import { FORMAT_VERSION } from '../src/app/models/profile/records';
import { repair } from '../src/app/models/profile/repair';
import type { StoredValues } from '../src/app/models/profile/stored-keys';
import { storedValuesOf } from '../src/testing/history';

const pathOf = (name: string): string => `src/testing/fixtures/${name}.json`;

// More exams than the format 1 store has, so that one page of them is archived.
const profile = repair(JSON.parse(readFileSync(pathOf('store-1'), 'utf8')) as StoredValues);
const earlier = profile.examAttempts
  .slice(0, 1)
  .flatMap((attempt) => Array.from({ length: 45 }, (_, copy) => ({ ...attempt, id: `earlier-${copy}` })));
const stored = storedValuesOf({ ...profile, examAttempts: [...earlier, ...profile.examAttempts] });
writeFileSync(pathOf(`store-${FORMAT_VERSION}`), `${JSON.stringify(stored)}\n`);

const reading = await readBackup(new Blob([readFileSync(pathOf('backup-1'))]));
if (!('backup' in reading)) throw new Error('backup-1.json is not read as a backup');
const { settings, cardStates, answers, examAttempts } = restoredProfile(reading.backup);
const records = { settings, cardStates, answers: [...answers], examAttempts: [...examAttempts] };
writeFileSync(pathOf(`backup-${FORMAT_VERSION}`), writeBackup(records, new Date(reading.backup.exportedAt)));
