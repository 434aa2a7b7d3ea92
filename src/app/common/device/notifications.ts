import { LocalNotifications, type PermissionStatus } from '@capacitor/local-notifications';
import type { Reminder } from '../../models/reminder-plan';
import { PLATFORM } from './platform';

export type Permission = 'granted' | 'denied' | 'prompt' | 'unavailable';

const CHANNEL = { id: 'recordatorios', name: 'Recordatorios de estudio' };

/** Some browsers cannot notify at all, and there the plugin rejects even the question. */
const permissionFrom = (status: Promise<PermissionStatus>): Promise<Permission> =>
  status.then(
    ({ display }) => (display === 'prompt-with-rationale' ? 'prompt' : display),
    () => 'unavailable',
  );

export const checkPermission = (): Promise<Permission> => permissionFrom(LocalNotifications.checkPermissions());
export const requestPermission = (): Promise<Permission> => permissionFrom(LocalNotifications.requestPermissions());

/** Schedule only with permission, or the plugin asks for it. Rejects unless the system now holds them all. */
export async function replacePending(reminders: readonly Reminder[]): Promise<void> {
  await LocalNotifications.cancelAll();
  if (reminders.length === 0) return;
  if (PLATFORM === 'android') await LocalNotifications.createChannel(CHANNEL);
  await LocalNotifications.schedule({
    notifications: reminders.map(({ at, ...text }) => ({
      ...text,
      channelId: CHANNEL.id,
      schedule: { at, allowWhileIdle: true },
      // An exact alarm would open Android's "Alarms & reminders" screen on every call.
      isExactNotification: false,
      // iOS is silent without a sound, and plays its own for a name that it does not find.
      ...(PLATFORM === 'ios' && { sound: 'default' }),
    })),
  });
  // iOS resolves before the system has accepted anything.
  const { notifications } = await LocalNotifications.getAll({ state: 'SCHEDULED' });
  if (notifications.length < reminders.length) throw new Error('The system did not keep every reminder');
}

export async function onTap(listener: (id: number) => void): Promise<void> {
  await LocalNotifications.addListener('localNotificationActionPerformed', ({ notification }) =>
    listener(notification.id),
  );
}
