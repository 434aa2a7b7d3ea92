import type { Bank } from '../bank';
import type { Deck } from '../card-state';
import type { Profile } from '../profile/profile';

/** All that the plan and the pass estimate depend on. Neither keeps a state of its own. */
export interface PlanInput {
  readonly bank: Bank;
  readonly deck: Deck;
  readonly profile: Profile;
  readonly now: Date;
}
