import { isPostExamPrompt, type Reminder } from './reminder-plan';

/** `prompt`: not asked yet. `blocked`: the app may notify, but Android's channel for reminders is silenced. */
export type Permission = 'granted' | 'prompt' | 'denied' | 'blocked' | 'unavailable';

/** `idle`: switched on, with no daily reminder left before the exam. */
export type ReminderStatus = 'on' | 'idle' | 'off' | 'failed' | 'denied' | 'blocked' | 'unavailable';

export interface ReminderFacts {
  readonly permission: Permission;
  /** The learner's setting. */
  readonly isWanted: boolean;
  /** The last try to schedule failed. */
  readonly hasFailed: boolean;
  /** What the system has accepted, if that is known yet. */
  readonly scheduled: readonly Reminder[] | undefined;
}

/** What the switch in Ajustes may claim. */
export function reminderStatus({ permission, isWanted, hasFailed, scheduled }: ReminderFacts): ReminderStatus {
  if (permission === 'prompt') return 'off';
  if (permission !== 'granted') return permission;
  if (!isWanted) return 'off';
  if (hasFailed) return 'failed';
  return scheduled?.every(({ id }) => isPostExamPrompt(id)) ? 'idle' : 'on';
}

export const isSwitchedOn = (status: ReminderStatus): boolean => status === 'on' || status === 'idle';
