import { atTime, type Day, dayAfter, localDay } from './day';

const FIRST_HOUR = 4;

/** Before 04:00 is still yesterday. Goes by the wall clock: subtracting hours errs on the nights the clocks change. */
export function studyDay(moment: Date): Day {
  const day = localDay(moment);
  return moment.getHours() < FIRST_HOUR ? dayAfter(day, -1) : day;
}

export const startOfStudyDay = (day: Day): Date => atTime(day, `0${FIRST_HOUR}:00`);

/** The study day that `moment` belongs to somewhere else, `utcOffset` minutes ahead of UTC. */
export function studyDayElsewhere(moment: number, utcOffset: number): Day {
  return new Date(moment + (utcOffset - FIRST_HOUR * 60) * 60_000).toISOString().slice(0, 10);
}

/** Minutes ahead of UTC. */
export const utcOffsetAt = (moment: Date): number => 0 - moment.getTimezoneOffset();
