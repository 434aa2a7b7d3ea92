import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { merge } from 'rxjs';
import { isPostExamPrompt, planReminders, type Reminder } from '../../models/reminders/reminder-plan';
import { isSwitchedOn, type Permission, reminderStatus } from '../../models/reminders/reminder-status';
import { rescheduling } from '../../models/reminders/rescheduling';
import { sameButForLessons } from '../../models/settings';
import { Clock } from '../device/clock';
import { IS_PHONE_APP } from '../device/platform';
import { Figures } from './figures';
import { Store } from './store';

/** The plugins load when first called, so that onboarding shows without them. */
const notifications = (): Promise<typeof import('../device/notifications')> => import('../device/notifications');

/** Keeps the system's pending notifications equal to the reminder plan. */
@Injectable({ providedIn: 'root' })
export class Reminders {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);
  private readonly figures = inject(Figures);
  private readonly permission = signal<Permission>('prompt');
  /** What the system has accepted since the app started. Undefined while that is not known. */
  private readonly scheduled = signal<readonly Reminder[] | undefined>(undefined);
  private readonly hasFailed = signal(false);
  private queue = Promise.resolve();
  /** The learner asked for reminders and was refused, so they start as soon as the system allows them. */
  private awaitingPermission = false;
  private hasAsked = false;

  readonly status = computed(() =>
    reminderStatus({
      permission: this.permission(),
      isWanted: this.store.settings().remindersOn,
      hasFailed: this.hasFailed(),
      scheduled: this.scheduled(),
    }),
  );
  readonly areOn = computed(() => isSwitchedOn(this.status()));
  /** A browser notifies only while the page is open, and has no settings page to link to. */
  readonly isPhoneApp = IS_PHONE_APP;

  constructor() {
    const examsGraded = computed(() => this.store.profile().examAttempts.filter(({ marks }) => marks).length);
    const settings = computed(this.store.settings, { equal: sameButForLessons });
    effect(() => {
      settings();
      this.store.isComplete();
      examsGraded();
      untracked(() => this.refresh());
    });
    merge(this.clock.resumes, this.clock.pauses).subscribe(() => this.refresh());
  }

  /** Asks for permission if need be. Without it, reminders stay off. */
  async turnOn(): Promise<void> {
    this.hasAsked = true;
    const permission = await (await notifications()).requestPermission();
    this.permission.set(permission);
    this.scheduled.set(undefined);
    this.awaitingPermission = permission !== 'granted';
    this.store.changeSettings({ remindersOn: permission === 'granted' });
    this.refresh();
  }

  turnOff(): void {
    this.awaitingPermission = false;
    this.store.changeSettings({ remindersOn: false });
  }

  async openSystemSettings(): Promise<void> {
    this.awaitingPermission = true;
    await (await import('../device/system-settings')).openAppSettings();
  }

  whenTapped(listener: (kind: 'study' | 'post-exam') => void): void {
    void notifications().then(({ onTap }) => onTap((id) => listener(isPostExamPrompt(id) ? 'post-exam' : 'study')));
  }

  refresh(): void {
    this.queue = this.queue
      .then(() => this.reschedule())
      .then(
        () => this.hasFailed.set(false),
        () => this.hasFailed.set(true),
      );
  }

  private async reschedule(): Promise<void> {
    const permission = await (await notifications()).checkPermission();
    this.permission.set(permission);
    if (permission === 'unavailable') return;
    if (permission === 'granted' && this.awaitingPermission) {
      this.awaitingPermission = false;
      this.store.changeSettings({ remindersOn: true });
    }
    if (!this.store.isComplete()) return;
    // Progress that came over from another phone has reminders on, but this phone has never been asked.
    const isUnasked = IS_PHONE_APP && permission === 'prompt' && !this.hasAsked;
    if (isUnasked && this.store.settings().remindersOn) return this.turnOn();
    const plan = planReminders({ ...this.figures.planInput(), now: this.clock.now() });
    const { pendingIds, cancel, schedule } = await notifications();
    const steps = rescheduling({ permission, plan, pendingIds: await pendingIds(), scheduled: this.scheduled() ?? [] });
    // Until both steps are through, nobody knows what the system holds.
    if (steps.cancel.length + steps.schedule.length > 0) this.scheduled.set(undefined);
    await cancel(steps.cancel);
    await schedule(steps.schedule);
    this.scheduled.set(permission === 'granted' ? plan : undefined);
  }
}
