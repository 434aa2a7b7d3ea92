import * as v from 'valibot';
import { Count, Day } from './time/day';
import { LessonProgress } from './lesson/lesson-progress';
import { TEXT_SIZES } from './text-size';

export const NEW_PER_DAY = { min: 5, max: 50 } as const;
export const MINUTES_PER_DAY = { min: 5, max: 180 } as const;

const wholeNumberIn = ({ min, max }: { min: number; max: number }): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** How a real exam went. Null until the learner says. */
const Outcome = v.nullable(v.picklist(['passed', 'failed']));
export type Outcome = v.InferOutput<typeof Outcome>;

export const Settings = v.object({
  licenceClass: v.picklist(['A1', 'A2']),
  /** Of the specific test. `sitting.ts` reads and changes these five. */
  examDate: v.nullable(Day),
  outcome: Outcome,
  commonTest: v.boolean(),
  commonExamDate: v.nullable(Day),
  commonOutcome: Outcome,
  remindersOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  newPerDay: wholeNumberIn(NEW_PER_DAY),
  onboardingDone: v.boolean(),
  bestStreak: Count,
  /** The study plan's daily budget. Null until there is a plan, whose first suggestion then stays. */
  minutesPerDay: v.nullable(wholeNumberIn(MINUTES_PER_DAY)),
  /** With null, the text follows the system's font scale. */
  textSize: v.nullable(v.picklist(TEXT_SIZES)),
  /** Whether questions and explanations are read aloud without a tap. */
  readAloud: v.boolean(),
  /** Of each lesson that has been started. */
  lessons: v.array(LessonProgress),
});
export type Settings = Readonly<v.InferOutput<typeof Settings>>;

export const DEFAULT_SETTINGS: Settings = {
  licenceClass: 'A2',
  examDate: null,
  outcome: null,
  commonTest: false,
  commonExamDate: null,
  commonOutcome: null,
  remindersOn: false,
  reminderTime: '19:00',
  newPerDay: 20,
  onboardingDone: false,
  bestStreak: 0,
  minutesPerDay: null,
  textSize: null,
  readAloud: false,
  lessons: [],
};

export const isValidExamDate = (day: Day | null, today: Day): boolean => v.is(Day, day) && day >= today;

export const sameButForLessons = (a: Settings, b: Settings): boolean =>
  (Object.keys(a) as (keyof Settings)[]).every((name) => name === 'lessons' || a[name] === b[name]);

/** An invalid change is not made. */
export function changeSettings(settings: Settings, change: Partial<Settings>): Settings {
  const changed = { ...settings, ...change };
  return v.is(Settings, changed) ? changed : settings;
}
