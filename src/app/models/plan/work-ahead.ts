import { joinBanks } from '../bank/bank';
import { type Deck, deckOf, dueCards } from '../card-state';
import { paceOn } from '../history/pace';
import { sum } from '../ordering';
import { sittingsAhead } from '../sitting';
import { dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { dayShares, type Share } from './day-shares';
import { type Goal, goalsOn } from './goal';
import { daysSinceMock, daysStudied } from './mock-days';
import type { PlanInput } from './plan-input';
import { syllabusesToCome, todaysPlan } from './todays-plan';

/** What Home will say of a day. */
export interface DayAhead {
  readonly reviews: number;
  readonly hasUnseen: boolean;
  /** Something was studied, and no step is left. */
  readonly isDone: boolean;
}

/** A review asks the misses, then what an update added, which is counted as new, and then the rest. */
const reviewsProper = ({ reviews, goal: { owed, added, daysLeft } }: Share): number =>
  daysLeft ? reviews - Math.min(added, Math.max(0, reviews - (owed - added))) : reviews;

/** Works `make` out again only when it is asked for under another key. */
function lastMade<T>(): (key: unknown, make: () => T) => T {
  let last: { key: unknown; value: T } | undefined;
  return (key, make) => (last && last.key === key ? last : (last = { key, value: make() })).value;
}

/**
 * Returns a function that gives what `todaysPlan` would say at a later moment, if nothing were studied until then.
 * It is quick enough to ask about every day of two months, in order: from the day after tomorrow only the counts of
 * days change, until an exam is over.
 */
export function workAhead(input: PlanInput): (at: Date) => DayAhead {
  const { profile } = input;
  const today = dayNumber(studyDay(input.now));
  const minutes = profile.settings.minutesPerDay ?? todaysPlan(input)?.dated?.minutesPerDay ?? 0;
  const pace = paceOn(profile.totals.pace, today + 1);
  const cachedCards = lastMade<{ deck: Deck; hasUnseen: boolean }>();
  const cachedGoals = lastMade<{ day: number; goals: Goal[] }>();
  return (now) => {
    const [later, day] = [{ ...input, now }, dayNumber(studyDay(now))];
    const toCome = syllabusesToCome(later);
    const { deck, hasUnseen } = cachedCards(toCome.length, () => {
      const bank = joinBanks(toCome);
      const cards = deckOf(profile.cardStates, bank);
      return { deck: cards, hasUnseen: cards.size < bank.questions.length };
    });
    const dated = sittingsAhead(profile.settings, now).length;
    if (day === today) {
      const plan = todaysPlan(later);
      const isDone = !plan?.next && (!!dated || !!profile.totals.days[studyDay(now)]?.answered);
      return { reviews: plan?.reviews ?? 0, hasUnseen, isDone };
    }
    if (!dated) return { reviews: dueCards(deck, now).length, hasUnseen, isDone: false };

    const made = cachedGoals(`${dated} ${day === today + 1}`, () => ({ day, goals: goalsOn(later, day) }));
    const goals = made.goals.map((goal) => ({
      ...goal,
      daysLeft: goal.daysLeft - (day - made.day),
      daysSinceMock: daysSinceMock(profile, goal.test.id, day),
    }));
    const shares = dayShares({ goals, minutes, pace, daysStudied: daysStudied(profile, day) });
    const reviews = sum(shares, (share) => reviewsProper(share));
    return { reviews, hasUnseen, isDone: !reviews && goals.some(({ daysLeft }) => daysLeft === 0) };
  };
}
