import type { Profile } from '../profile/profile';
import type { Syllabus } from '../bank/syllabus';

/** All that the plan depends on. It keeps no state of its own. */
export interface PlanInput {
  /** Of each test that the learner sits. */
  readonly syllabuses: readonly Syllabus[];
  readonly profile: Profile;
  readonly now: Date;
}

/**
 * Whether a profile gives the plan that an earlier one gave. Starting an exam, or choosing in it, changes the profile
 * but not the plan. Grading it does, and replaces the cards.
 */
export const givesSamePlan = (a: Profile, b: Profile): boolean =>
  a.settings === b.settings && a.cardStates === b.cardStates && a.totals === b.totals;
