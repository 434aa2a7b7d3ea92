import * as v from 'valibot';
import type { Answer } from '../answer';
import { CardStates, scheduleAll } from '../card-state';
import { Count } from '../day';
import { NEW_PROFILE, type Profile } from './profile';
import { Answers, ExamAttempts, FORMAT_VERSION, upgrade } from './records';
import { Settings } from '../settings';
import { Totals, totalsOf } from './totals';

/** Stored values by key. Null stands for a key that is absent, or is to be removed. */
export type StoredValues = Readonly<Record<string, unknown>>;

const PROFILE_KEYS = ['answers', 'cardStates', 'examAttempts', 'settings', 'archive', 'totals'] as const;
/** The keys that start-up reads. Their size does not grow with the answer log. */
export const HEAD_KEYS = [...PROFILE_KEYS, 'schemaVersion'] as const;

/** Answers to an archive page. Rewriting one long array on every answer would soon take tenths of a second. */
const PAGE_SIZE = 200;

export const pageKeys = (pages: number): string[] => Array.from({ length: pages }, (_, page) => `answers.${page}`);

export const isPageKey = (key: string): boolean => key.startsWith('answers.');

/** What was read is not a profile that this release may write over. */
export class UnusableData extends Error {
  constructor(readonly reason: 'newer' | 'damaged') {
    super(`The saved data is ${reason}`);
  }
}

const Head = v.object({
  settings: Settings,
  answers: v.nullish(Answers),
  examAttempts: v.nullish(ExamAttempts),
  archive: v.nullish(v.object({ id: v.string(), pages: Count, answers: Count })),
});

/** Returns the value itself, not a copy, so that `changedValues` can tell by identity what is as it was stored. */
function checked<T>(schema: v.GenericSchema<T>, value: unknown): T {
  if (!v.is(schema, value)) throw new UnusableData('damaged');
  return value;
}

function upgraded(stored: StoredValues): StoredValues {
  const version = checked(Count, stored['schemaVersion'] ?? 0);
  if (version > FORMAT_VERSION) throw new UnusableData('newer');
  try {
    return upgrade(stored, version);
  } catch {
    throw new UnusableData('damaged');
  }
}

export type PageReader = (keys: string[]) => Promise<unknown[]>;

export async function wholeLog(
  profile: Pick<Profile, 'archive' | 'answers'>,
  readPages: PageReader,
): Promise<Answer[]> {
  const pages = await readPages(pageKeys(profile.archive.pages));
  const older = pages.flatMap((page) => checked(Answers, page));
  if (older.length !== profile.archive.answers) throw new UnusableData('damaged');
  return [...older, ...profile.answers];
}

/** Checks and upgrades the head keys. It reads the archive only to rebuild cards or totals that are missing or off. */
export async function openProfile(stored: StoredValues, readPages: PageReader): Promise<Profile> {
  const values = upgraded(stored);
  const head = checked(Head, values);
  const answers = head.answers ?? NEW_PROFILE.answers;
  const archive = head.archive ?? NEW_PROFILE.archive;
  const log = (): Promise<Answer[]> => wholeLog({ archive, answers }, readPages);
  const { cardStates, totals } = values;
  const countsEveryAnswer = v.is(Totals, totals) && totals.answerCount === archive.answers + answers.length;
  return {
    settings: head.settings,
    examAttempts: head.examAttempts ?? NEW_PROFILE.examAttempts,
    answers,
    archive,
    cardStates: v.is(CardStates, cardStates) ? cardStates : scheduleAll({}, await log()),
    totals: countsEveryAnswer ? totals : totalsOf(await log()),
  };
}

/** What is left to go on when the data is damaged: the settings, if they are whole. */
export function salvagedProfile({ settings }: StoredValues): Profile {
  const usual = { ...NEW_PROFILE.settings, onboardingDone: true };
  return { ...NEW_PROFILE, settings: v.parse(v.fallback(Settings, usual), { ...usual, ...(settings as object) }) };
}

/** Moves the oldest answers to new pages, leaving between one and two pages' worth at hand. */
export function archived(profile: Profile, newId: string): { profile: Profile; pages: StoredValues } {
  const { archive, answers } = profile;
  const count = Math.floor(answers.length / PAGE_SIZE) - 1;
  if (count <= 0) return { profile, pages: {} };
  const keys = pageKeys(archive.pages + count).slice(archive.pages);
  return {
    profile: {
      ...profile,
      answers: answers.slice(count * PAGE_SIZE),
      archive: { id: archive.id || newId, pages: archive.pages + count, answers: archive.answers + count * PAGE_SIZE },
    },
    pages: Object.fromEntries(keys.map((key, page) => [key, answers.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)])),
  };
}

/** The head keys that must be written for `stored` to hold `profile`. What is empty is not stored. */
export function changedValues(stored: StoredValues, profile: Profile): StoredValues {
  const wanted = PROFILE_KEYS.map((key): [string, unknown] => {
    const isEmpty = key !== 'settings' && profile[key] === NEW_PROFILE[key];
    return [key, isEmpty ? null : profile[key]];
  });
  wanted.push(['schemaVersion', FORMAT_VERSION]);
  return Object.fromEntries(wanted.filter(([key, value]) => value !== (stored[key] ?? null)));
}
