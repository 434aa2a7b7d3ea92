import { planStart } from './dated-day';
import { suggestedMinutes } from './outline';
import type { PlanInput } from './plan-input';

/**
 * The minutes a day once the common test is switched off: the learner's, unless one test needs fewer. Null if no date
 * is left, so that the next one brings a suggestion of its own.
 */
export function minutesWithoutCommonTest(input: PlanInput): number | null {
  const settings = { ...input.profile.settings, commonTest: false };
  const alone = { ...input, profile: { ...input.profile, settings } };
  const start = planStart(alone);
  return start && Math.min(settings.minutesPerDay ?? Infinity, suggestedMinutes(alone, start));
}
