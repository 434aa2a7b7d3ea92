import type { Reminder } from './reminder-plan';
import type { Permission } from './reminder-status';

export interface ReschedulingInput {
  readonly permission: Permission;
  readonly plan: readonly Reminder[];
  /** What the system lists. That is no proof of an alarm: Android still lists those that a force stop has removed. */
  readonly pendingIds: readonly number[];
  /** What the system has accepted since the app started. */
  readonly scheduled: readonly Reminder[];
}

export interface Rescheduling {
  /** Do this first, to make room: iOS keeps 64. */
  readonly cancel: readonly number[];
  readonly schedule: readonly Reminder[];
}

const isSame = (a: Reminder, b: Reminder): boolean =>
  a.id === b.id && a.title === b.title && a.body === b.body && a.at.getTime() === b.at.getTime();

/**
 * The least that makes the system hold the plan. A reminder that is still wanted is never cancelled, only replaced,
 * because iOS may suspend the app between the two steps. Without permission nothing stays, as it would be out of date
 * by the time it was allowed again.
 */
export function rescheduling({ permission, plan, pendingIds, scheduled }: ReschedulingInput): Rescheduling {
  const wanted = permission === 'granted' ? plan : [];
  const isInPlace = (reminder: Reminder): boolean =>
    pendingIds.includes(reminder.id) && scheduled.some((other) => isSame(other, reminder));
  return {
    cancel: pendingIds.filter((id) => !wanted.some((reminder) => reminder.id === id)),
    schedule: wanted.filter((reminder) => !isInPlace(reminder)),
  };
}
