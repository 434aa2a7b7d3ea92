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
      this.store.isKnown();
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
    this.store.changeSettings({ remindersOn: permission === 'granted', remindersAwaited: permission !== 'granted' });
    this.refresh();
  }

  turnOff(): void {
    this.store.changeSettings({ remindersOn: false, remindersAwaited: false });
  }

  async openSystemSettings(): Promise<void> {
    // Saved, because the system may end the app while its settings are open.
    this.store.changeSettings({ remindersAwaited: true });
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
        () => this.giveUp(),
      );
  }

  /** The switch will read off, so no daily reminder may stay behind it. The next refresh tries again. */
  private async giveUp(): Promise<void> {
    this.hasFailed.set(true);
    this.scheduled.set(undefined);
    await notifications()
      .then(async ({ pendingIds, cancel }) => cancel((await pendingIds()).filter((id) => !isPostExamPrompt(id))))
      .catch(() => undefined);
  }

  private async reschedule(): Promise<void> {
    const permission = await (await notifications()).checkPermission();
    this.permission.set(permission);
    if (permission === 'unavailable' || !this.store.isKnown()) return;
    if (permission === 'granted' && this.store.settings().remindersAwaited)
      this.store.changeSettings({ remindersOn: true, remindersAwaited: false });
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
