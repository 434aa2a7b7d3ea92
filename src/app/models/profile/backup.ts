import * as v from 'valibot';
import { Count, Instant, localDay } from '../time/day';
import { type Profile, profileOf } from './profile';
import { FORMAT_VERSION, Records } from './records';
import { upgrade } from './upgrades';

const APP = 'teorica-moto';
export const MAX_BACKUP_MB = 100;

const Envelope = v.looseObject({ app: v.literal(APP) });
const Backup = v.object({ exportedAt: Instant, ...Records.entries });
export type Backup = v.InferOutput<typeof Backup>;

export type BackupFault = 'empty' | 'too-large' | 'cut' | 'foreign' | 'newer' | 'damaged';
export interface BackupRefusal {
  readonly fault: BackupFault;
  /** In a damaged file, the path of the first invalid value, such as `answers.12.correct`. */
  readonly at?: string;
}
export type BackupReading = { readonly backup: Backup } | BackupRefusal;

export const backupFileName = (now: Date): string => `${APP}-${localDay(now)}.json`;

export function writeBackup(records: Records, now: Date): string {
  return JSON.stringify({ app: APP, format: FORMAT_VERSION, exportedAt: now.toISOString(), ...records });
}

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
  const { success, output, issues } = v.safeParse(Backup, upgrade(json, format), { abortEarly: true });
  return success ? { backup: output } : { fault: 'damaged', at: v.getDotPath(issues[0]) ?? undefined };
}

/** `Blob.text()` decodes UTF-8 and drops a byte order mark. */
export async function readBackup(file: Blob): Promise<BackupReading> {
  return file.size > MAX_BACKUP_MB * 1_000_000 ? { fault: 'too-large' } : parseBackup(await file.text());
}

/** The profile that takes the place of the present one when these records are restored. */
export const restoredProfile = (records: Records): Profile =>
  profileOf({ ...records, settings: { ...records.settings, onboardingDone: true } });
