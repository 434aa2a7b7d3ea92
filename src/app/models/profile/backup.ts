import * as v from 'valibot';
import { Count, Instant, localDay } from '../time/day';
import { Settings } from '../settings';
import { type Profile, profileOf } from './profile';
import { Answers, ExamAttempts, type Fields, FORMAT_VERSION, Records } from './records';
import { upgrade, upgradeChanges } from './upgrades';

const APP = 'teorica-moto';
export const MAX_BACKUP_MB = 100;

const Envelope = v.looseObject({ app: v.literal(APP) });
const Backup = v.object({ exportedAt: Instant, ...Records.entries });
export type Backup = v.InferOutput<typeof Backup>;

/** What could not be saved, exported before a reload. It is added to the progress, which a backup would replace. */
const Unsaved = v.object({
  exportedAt: Instant,
  settings: v.partial(Settings),
  answers: Answers,
  examAttempts: ExamAttempts,
});
export type Unsaved = v.InferOutput<typeof Unsaved>;

export type BackupFault = 'empty' | 'too-large' | 'cut' | 'foreign' | 'newer' | 'damaged';
export interface BackupRefusal {
  readonly fault: BackupFault;
  /** In a damaged file, the path of the first invalid value, such as `answers.12.correct`. */
  readonly at?: string;
}
export type BackupReading = { readonly backup: Backup } | { readonly unsaved: Unsaved } | BackupRefusal;

export const backupFileName = (now: Date): string => `${APP}-${localDay(now)}.json`;

export const unsavedFileName = (now: Date): string => `${APP}-sin-guardar-${localDay(now)}.json`;

export function writeBackup(records: Records | Fields, now: Date): string {
  return JSON.stringify({ app: APP, format: FORMAT_VERSION, exportedAt: now.toISOString(), ...records });
}

/** `changes` are what `describeChanges` gave. */
export const writeUnsaved = (changes: Fields, now: Date): string => writeBackup({ unsavedOnly: true, ...changes }, now);

const damage = ([issue]: readonly [v.GenericIssue, ...v.GenericIssue[]]): BackupRefusal => ({
  fault: 'damaged',
  at: v.getDotPath(issue) ?? undefined,
});

function parseBackup(text: string): BackupReading {
  if (!text.trim()) return { fault: 'empty' };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { fault: text.slice(0, 200).includes(`"${APP}"`) ? 'cut' : 'foreign' };
  }
  if (!v.is(Envelope, json)) return { fault: 'foreign' };
  const { format } = json;
  if (!v.is(Count, format)) return { fault: 'damaged', at: 'format' };
  if (format > FORMAT_VERSION) return { fault: 'newer' };
  if (json['unsavedOnly'] === true) {
    const { success, output, issues } = v.safeParse(Unsaved, upgradeChanges(json, format), { abortEarly: true });
    return success ? { unsaved: output } : damage(issues);
  }
  const { success, output, issues } = v.safeParse(Backup, upgrade(json, format), { abortEarly: true });
  return success ? { backup: output } : damage(issues);
}

/** `Blob.text()` decodes UTF-8 and drops a byte order mark. */
export async function readBackup(file: Blob): Promise<BackupReading> {
  return file.size > MAX_BACKUP_MB * 1_000_000 ? { fault: 'too-large' } : parseBackup(await file.text());
}

/** The profile that takes the place of the present one when these records are restored. */
export const restoredProfile = (records: Records): Profile =>
  profileOf({ ...records, settings: { ...records.settings, onboardingDone: true } });

/** What `records` still lack, so that a file that is restored twice adds nothing, however long ago the first time was. */
export function missingFrom(records: Records, { settings, answers, examAttempts }: Unsaved): Fields {
  const known = new Set([...records.answers, ...records.examAttempts.filter(({ marks }) => marks)].map(({ id }) => id));
  const isNew = ({ id }: { id: string }): boolean => !known.has(id);
  return { settings, answers: answers.filter(isNew), examAttempts: examAttempts.filter(isNew) };
}
