import { amountOf } from './daily-work';
import type { Work } from './study-plan';
import type { TestId } from '../theory-test';

export type NextStep =
  { readonly kind: 'running-exam' | 'plan' | 'smart' } | { readonly kind: 'mock'; readonly test: TestId };

/** What is left of the day, as Home and the end of a practice both tell it. */
export interface DayAhead {
  /** Null while the app asks for no work. Reviews may still be due, so the day cannot be called done. */
  readonly heading: 'Para hoy' | 'Hecho por hoy' | 'Todo al día' | null;
  readonly left: number;
  readonly step: NextStep | null;
}

interface DaySoFar {
  /** Null while no test is to come. */
  readonly work: Work | null;
  readonly plan: { readonly queue: readonly unknown[]; readonly mockExams: readonly TestId[] } | null | undefined;
  readonly isExamRunning: boolean;
}

function nextStep({ plan, isExamRunning }: DaySoFar, left: number): NextStep | null {
  if (isExamRunning) return { kind: 'running-exam' };
  if (!left) return null;
  if (!plan) return { kind: 'smart' };
  const [test] = plan.mockExams;
  return test && !plan.queue.length ? { kind: 'mock', test } : { kind: 'plan' };
}

export function dayAhead(day: DaySoFar): DayAhead {
  const left = day.work ? amountOf(day.work) : 0;
  const whenDone = day.plan ? 'Hecho por hoy' : 'Todo al día';
  return { heading: day.work && (left ? 'Para hoy' : whenDone), left, step: nextStep(day, left) };
}
