import { type Bank, joinBanks } from '../bank/bank';
import { type Deck, dueCards } from '../card-state';
import { newAllowance } from '../figures/day-totals';
import type { PlanInput } from './plan-input';
import type { Work } from './study-plan';
import type { Profile } from '../profile/profile';
import type { Settings } from '../settings';
import { testsPending } from '../sitting';
import { studyDay } from '../time/study-day';
import type { Syllabus } from '../bank/syllabus';

export const NO_WORK: Work = { reviews: 0, fresh: 0 };

export const amountOf = ({ reviews, fresh }: Work): number => reviews + fresh;

/** The tests that practice draws on: those still to be passed, or all of them once none is. */
export function syllabusesStudied(syllabuses: PlanInput['syllabuses'], settings: Settings): readonly Syllabus[] {
  const pending = testsPending(settings);
  return pending.length ? syllabuses.filter(({ test }) => pending.includes(test.id)) : syllabuses;
}

export const bankStudied = ({ syllabuses, profile }: PlanInput): Bank =>
  joinBanks(syllabusesStudied(syllabuses, profile.settings));

/** What Smart practice has to ask: the due cards, and the day's allowance of new questions. */
export function smartWork(bank: Bank, deck: Deck, { totals, settings }: Profile, now: Date): Work {
  const unseen = bank.questions.length - deck.size;
  return {
    reviews: dueCards(deck, now).length,
    fresh: newAllowance(totals.days, studyDay(now), settings.newPerDay, unseen),
  };
}
