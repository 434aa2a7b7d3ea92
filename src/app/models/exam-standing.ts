import { isExamOver } from './figures/countdown';
import type { Sitting } from './sitting';
import type { TestId } from './theory-test';
import { studyDay } from './time/study-day';

/** Where a learner stands with one real exam. `awaiting` is sat, with no word yet of how it went. */
export type ExamStanding = 'exempt' | 'undated' | 'dated' | 'awaiting' | 'passed' | 'failed';

export function standingOf({ date, outcome, isExempt }: Sitting, now: Date): ExamStanding {
  if (outcome) return outcome;
  if (!date) return isExempt ? 'exempt' : 'undated';
  return isExamOver(date, now) ? 'awaiting' : 'dated';
}

/** Whether "would you pass today?" means anything. */
export const needsVerdict = (standing: ExamStanding): boolean => standing !== 'passed' && standing !== 'exempt';

/** Whether the learner can say how it went, or change what they said. An exam may be in the morning, but not at night. */
function canBeReported(sitting: Sitting, now: Date): boolean {
  const standing = standingOf(sitting, now);
  return standing === 'dated' ? !!sitting.date && sitting.date <= studyDay(now) : standing !== 'exempt';
}

export interface Reports {
  /** What was just reported, then what waits for the learner (how did it go? when is the next try?), or the last pass. */
  readonly leading: readonly Sitting[];
  /** Today's exams, which may have been sat by now. */
  readonly today: readonly Sitting[];
  /** An earlier pass, or a test with no date that may have been passed. */
  readonly others: readonly Sitting[];
}

/** The sittings that can be reported, by how much they matter now. */
export function reportsOf(sittings: readonly Sitting[], now: Date, justReported: TestId | null = null): Reports {
  const open = sittings.filter((sitting) => canBeReported(sitting, now));
  const standing = (...wanted: ExamStanding[]): Sitting[] =>
    open.filter((sitting) => wanted.includes(standingOf(sitting, now)));
  const passed = standing('passed').toSorted((a, b) => (a.date ?? '').localeCompare(b.date ?? ''));
  const news = standing('passed', 'failed').filter(({ test }) => test.id === justReported);
  const lastPass = passed.length === sittings.length && !news.length ? passed.slice(-1) : [];
  const leading = [...new Set([...news, ...lastPass, ...standing('awaiting', 'failed')])];
  const others = standing('passed', 'undated').filter((sitting) => !leading.includes(sitting));
  return { leading, today: standing('dated'), others };
}
