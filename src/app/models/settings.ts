import * as v from 'valibot';
import { Count, Day } from './time/day';
import { LessonProgress } from './lesson/lesson-progress';
import { TEXT_SIZES } from './text-size';

export const NEW_PER_DAY = { min: 5, max: 50 } as const;
export const MINUTES_PER_DAY = { min: 5, max: 180 } as const;

export const wholeNumberIn = ({ min, max }: { min: number; max: number }): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** How a real exam went. Null until the learner says. */
const Outcome = v.nullable(v.picklist(['passed', 'failed']));
export type Outcome = v.InferOutput<typeof Outcome>;

export const Settings = v.object({
  licenceClass: v.picklist(['A1', 'A2']),
  /** Of the specific test. `sitting.ts` reads these seven, and `sitting-changes.ts` changes them. */
  examDate: v.nullable(Day),
  outcome: Outcome,
  commonTest: v.boolean(),
  commonExamDate: v.nullable(Day),
  commonOutcome: Outcome,
  /** The learner's choice of one date for both tests. Nothing else copies a date, so one left empty stays empty. */
  sharedDate: v.boolean(),
  /** An A1 holder going for A2 has no theory exam, unless they set a date. */
  isExempt: v.boolean(),
  remindersOn: v.boolean(),
  /** The learner asked for reminders and was refused, so they start as soon as the system allows them. */
  remindersAwaited: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  newPerDay: wholeNumberIn(NEW_PER_DAY),
  onboardingDone: v.boolean(),
  bestStreak: Count,
  /** The study plan's daily budget. Null until there is a plan, whose first suggestion then stays. */
  minutesPerDay: v.nullable(wholeNumberIn(MINUTES_PER_DAY)),
  /** Holds until a date or the minutes change. */
  timeNoticeDeclined: v.boolean(),
  /** With null, the text follows the system's font scale. */
  textSize: v.nullable(v.picklist(TEXT_SIZES)),
  /** Whether questions and explanations are read aloud without a tap. */
  readAloud: v.boolean(),
  slowSpeech: v.boolean(),
  /** Of each lesson that has been started. */
  lessons: v.array(LessonProgress),
  /** The highest `serial` of the bank that the learner was last told of. Null until they have met one. */
  bankAnnounced: v.nullable(Count),
  /** Ids of the done stages to which the last update added questions. Whether any other is done follows from the log. */
  stagesDone: v.array(v.string()),
});
export type Settings = Readonly<v.InferOutput<typeof Settings>>;

export const DEFAULT_SETTINGS: Settings = {
  licenceClass: 'A2',
  examDate: null,
  outcome: null,
  commonTest: false,
  commonExamDate: null,
  commonOutcome: null,
  sharedDate: false,
  isExempt: false,
  remindersOn: false,
  remindersAwaited: false,
  reminderTime: '19:00',
  newPerDay: 20,
  onboardingDone: false,
  bestStreak: 0,
  minutesPerDay: null,
  timeNoticeDeclined: false,
  textSize: null,
  readAloud: false,
  slowSpeech: false,
  lessons: [],
  bankAnnounced: null,
  stagesDone: [],
};

export const isValidExamDate = (day: Day | null, today: Day): boolean => v.is(Day, day) && day >= today;

export const sameButForLessons = (a: Settings, b: Settings): boolean =>
  (Object.keys(a) as (keyof Settings)[]).every((name) => name === 'lessons' || a[name] === b[name]);

/** What a notice about time speaks of. */
const TIME_AVAILABLE = ['examDate', 'commonExamDate', 'commonTest', 'minutesPerDay'] as const;

/** An invalid change is not made. */
export function changeSettings(settings: Settings, change: Partial<Settings>): Settings {
  const changesTime = TIME_AVAILABLE.some((name) => name in change && change[name] !== settings[name]);
  const changed = { ...settings, ...(changesTime && { timeNoticeDeclined: false }), ...change };
  return v.is(Settings, changed) ? changed : settings;
}
