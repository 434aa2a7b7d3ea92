import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { merge } from 'rxjs';
import { planReminders, POST_EXAM_ID } from '../../models/reminder-plan';
import { Clock } from '../device/clock';
import type { Permission } from '../device/notifications';
import { IS_PHONE_APP } from '../device/platform';
import { Figures } from './figures';
import { Store } from './store';

export type ReminderStatus = Permission | 'failed';

/** The plugins load when first called, so that onboarding shows without them. */
const notifications = (): Promise<typeof import('../device/notifications')> => import('../device/notifications');

/** Keeps the system's pending notifications equal to the reminder plan. */
@Injectable({ providedIn: 'root' })
export class Reminders {
  private readonly clock = inject(Clock);
  private readonly store = inject(Store);
  private readonly figures = inject(Figures);
  private readonly currentStatus = signal<ReminderStatus>('prompt');
  private queue = Promise.resolve();
  /** The plan that the system holds, to spare it sixty identical alarms at every pause. */
  private scheduled?: string;
  /** The learner asked for reminders and was refused, so they start as soon as the system allows them. */
  private awaitingPermission = false;

  readonly status = this.currentStatus.asReadonly();
  readonly areOn = computed(() => this.store.settings().remindersOn && this.status() === 'granted');
  /** A browser notifies only while the page is open, and has no settings page to link to. */
  readonly isPhoneApp = IS_PHONE_APP;

  constructor() {
    const examsGraded = computed(() => this.store.profile().examAttempts.filter(({ marks }) => marks).length);
    effect(() => {
      this.store.settings();
      this.store.isComplete();
      examsGraded();
      untracked(() => this.refresh());
    });
    merge(this.clock.resumes, this.clock.pauses).subscribe(() => this.refresh());
  }

  /** Asks for permission if need be. Without it, reminders stay off. */
  async turnOn(): Promise<void> {
    const permission = await (await notifications()).requestPermission();
    this.currentStatus.set(permission);
    this.awaitingPermission = permission !== 'granted';
    this.store.changeSettings({ remindersOn: permission === 'granted' });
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
    void notifications().then(({ onTap }) => onTap((id) => listener(id === POST_EXAM_ID ? 'post-exam' : 'study')));
  }

  refresh(): void {
    this.queue = this.queue.then(() => this.reschedule()).catch(() => this.currentStatus.set('failed'));
  }

  private async reschedule(): Promise<void> {
    const { checkPermission, replacePending } = await notifications();
    const permission = await checkPermission();
    if (permission !== 'granted') {
      this.scheduled = undefined;
      // What was scheduled before a revocation would be out of date by the time it was allowed again.
      if (permission === 'denied') await replacePending([]);
    } else if (this.awaitingPermission) {
      this.awaitingPermission = false;
      this.store.changeSettings({ remindersOn: true });
    } else if (this.store.isComplete()) {
      const plan = planReminders(this.store.settings(), this.figures.deck(), this.figures.unseen(), this.clock.now());
      const description = JSON.stringify(plan);
      if (description !== this.scheduled) {
        this.scheduled = undefined;
        await replacePending(plan);
        this.scheduled = description;
      }
    }
    this.currentStatus.set(permission);
  }
}
