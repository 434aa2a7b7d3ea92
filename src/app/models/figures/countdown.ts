import { atTime, type Day, daysBetween, localDay } from '../time/day';

export type Countdown =
  { readonly kind: 'none' | 'today' | 'tomorrow' | 'past' } | { readonly kind: 'days'; readonly days: number };

/** Counts calendar days, so it turns over at midnight and not with the study day. */
export function countdown(examDate: Day | null, now: Date): Countdown {
  if (!examDate) return { kind: 'none' };
  const days = daysBetween(localDay(now), examDate);
  if (days < 0) return { kind: 'past' };
  return days > 1 ? { kind: 'days', days } : { kind: days === 0 ? 'today' : 'tomorrow' };
}

/** From this moment the exam counts as sat, and the app asks how it went. */
export const postExamMoment = (examDate: Day): Date => atTime(examDate, '18:00');

export const isExamOver = (examDate: Day | null, now: Date): boolean => !!examDate && now >= postExamMoment(examDate);
