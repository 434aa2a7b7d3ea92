import * as v from 'valibot';
import { Count, Day } from './day';
import { TEXT_SIZES } from './text-size';

export const NEW_PER_DAY = { min: 5, max: 50 } as const;
export const MINUTES_PER_DAY = { min: 5, max: 180 } as const;

const wholeNumberIn = ({ min, max }: { min: number; max: number }): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const Settings = v.object({
  licenceClass: v.picklist(['A1', 'A2']),
  examDate: v.nullable(Day),
  remindersOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  newPerDay: wholeNumberIn(NEW_PER_DAY),
  onboardingDone: v.boolean(),
  bestStreak: Count,
  /** The study plan's daily budget. With null, the plan takes what the exam date needs. */
  minutesPerDay: v.nullable(wholeNumberIn(MINUTES_PER_DAY)),
  examPassed: v.boolean(),
  /** With null, the text follows the system's font scale. */
  textSize: v.nullable(v.picklist(TEXT_SIZES)),
});
export type Settings = Readonly<v.InferOutput<typeof Settings>>;

export const DEFAULT_SETTINGS: Settings = {
  licenceClass: 'A2',
  examDate: null,
  remindersOn: false,
  reminderTime: '19:00',
  newPerDay: 20,
  onboardingDone: false,
  bestStreak: 0,
  minutesPerDay: null,
  examPassed: false,
  textSize: null,
};

export const isValidSetting = (name: keyof Settings, value: unknown): boolean => v.is(Settings.entries[name], value);

export const isValidExamDate = (day: Day | null, today: Day): boolean => v.is(Day, day) && day >= today;

/** An invalid change is not made. Another exam date opens the question of how it went again. */
export function changeSettings(settings: Settings, change: Partial<Settings>): Settings {
  const changed = { ...settings, ...('examDate' in change && { examPassed: false }), ...change };
  return v.is(Settings, changed) ? changed : settings;
}

/** What answering "he aprobado" changes. */
export const EXAM_PASSED: Partial<Settings> = { examPassed: true, remindersOn: false };
