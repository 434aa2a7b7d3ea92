import { daysBetween } from '../time/day';
import { sittingsAhead } from '../sitting';
import { studyDay } from '../time/study-day';
import { dayLoads } from './plan-day';
import type { PlanInput } from './plan-input';
import { workIn } from './plan-outline';
import { hasExamOn, type PlanStart, planStart } from './plan-start';
import { todaysPlan, type Work } from './study-plan';

/**
 * Returns a function that gives what `todaysPlan` would leave to do at a later moment, if nothing were studied until
 * then, or null with no exam ahead. It is quick enough to ask about every day of two months, in order: from tomorrow
 * on only the days left change, until an exam is over.
 */
export function plannedWorkAhead(input: PlanInput): (at: Date) => Work | null {
  const today = studyDay(input.now);
  const minutes = input.profile.settings.minutesPerDay ?? todaysPlan(input)?.minutesPerDay ?? 0;
  let start: PlanStart | null = null;
  return (at) => {
    const day = studyDay(at);
    if (day === today) return todaysPlan({ ...input, now: at });
    if (start?.goals.length !== sittingsAhead(input.profile.settings, at).length) {
      start = planStart({ ...input, now: at });
    }
    if (!start) return null;
    const passed = daysBetween(start.today, day);
    const goals = start.goals.map((goal) => ({ ...goal, daysLeft: goal.daysLeft - passed }));
    return workIn(dayLoads({ ...start, goals, minutes, isExamDay: hasExamOn(input, day) }));
  };
}
