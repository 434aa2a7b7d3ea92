import * as v from 'valibot';
import { type Answer, isBlank, isDrill } from '../answer';
import { Count, Day } from '../time/day';

/** One study day of the answer log, added up. A day of blanks only is not a study day; one of the sign drill is. */
const DayTotal = v.object({
  answered: Count,
  /** Questions answered for the first time ever, in any mode. */
  fresh: Count,
  /** The time and the `utcOffset` of the day's first answer. */
  startedAt: v.number(),
  utcOffset: v.optional(v.number()),
});
export type DayTotal = Readonly<v.InferOutput<typeof DayTotal>>;

export const DayTotals = v.record(Day, DayTotal);
export type DayTotals = Readonly<Record<Day, DayTotal>>;

/** `seenBefore` tells whether a question had been answered before this batch. */
export function addToDays(days: DayTotals, answers: readonly Answer[], seenBefore: (id: string) => boolean): DayTotals {
  const next = { ...days };
  const seenNow = new Set<string>();
  for (const answer of answers) {
    if (isBlank(answer)) continue;
    const { questionId, studyDay, utcOffset } = answer;
    const day = (next[studyDay] ??= {
      answered: 0,
      fresh: 0,
      startedAt: Date.parse(answer.answeredAt),
      utcOffset,
    });
    if (isDrill(answer)) continue;
    next[studyDay] = {
      ...day,
      answered: day.answered + 1,
      fresh: day.fresh + Number(!seenNow.has(questionId) && !seenBefore(questionId)),
    };
    seenNow.add(questionId);
  }
  return next;
}

/** How many new questions Smart practice still offers on `today`. */
export function newAllowance(days: DayTotals, today: Day, newPerDay: number, unseen: number): number {
  return Math.min(unseen, Math.max(0, newPerDay - (days[today]?.fresh ?? 0)));
}
