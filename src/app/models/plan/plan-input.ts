import type { Profile } from '../profile/profile';
import type { Syllabus } from '../syllabus';

/** All that the plan depends on. It keeps no state of its own. */
export interface PlanInput {
  /** Of each test that the learner sits. */
  readonly syllabuses: readonly Syllabus[];
  readonly profile: Profile;
  readonly now: Date;
}
