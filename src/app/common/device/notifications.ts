import { LocalNotifications, type PermissionStatus } from '@capacitor/local-notifications';
import type { Reminder } from '../../models/reminders/reminder-plan';
import type { Permission } from '../../models/reminders/reminder-status';
import { PLATFORM } from './platform';

const CHANNEL = { id: 'recordatorios', name: 'Recordatorios de estudio' };

/** Android lets the learner silence one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  const { channels } = await LocalNotifications.listChannels();
  return channels.some(({ id, importance }) => id === CHANNEL.id && importance === 0);
}

/**
 * Chrome on Android grants permission and then throws a TypeError at every notification, which the plugin stops
 * checking once it has permission. Any other browser gets as far as copying `data`, fails there, and shows nothing.
 */
function browserRefusesNotifications(): boolean {
  try {
    new Notification('', { data: Symbol('cannot be copied') }).close();
    return false;
  } catch (error) {
    return error instanceof TypeError;
  }
}

async function permissionFrom(status: Promise<PermissionStatus>): Promise<Permission> {
  // Some browsers cannot notify at all, and there the plugin rejects even the question.
  const display = await status.then(
    ({ display }) => display,
    () => 'unavailable' as const,
  );
  // Android 13 and later report a first refusal this way, because they would ask once more.
  if (display === 'prompt-with-rationale') return 'denied';
  if (display !== 'granted') return display;
  if (PLATFORM === 'android' && (await isChannelBlocked())) return 'blocked';
  return PLATFORM === 'web' && browserRefusesNotifications() ? 'unavailable' : 'granted';
}

export const checkPermission = (): Promise<Permission> => permissionFrom(LocalNotifications.checkPermissions());
export const requestPermission = (): Promise<Permission> => permissionFrom(LocalNotifications.requestPermissions());

/** On Android this includes those whose time has passed, shown or not. */
export const pendingIds = async (): Promise<number[]> =>
  (await LocalNotifications.getPending()).notifications.map(({ id }) => id);

export async function cancel(ids: readonly number[]): Promise<void> {
  // The plugin rejects an empty list.
  if (ids.length > 0) await LocalNotifications.cancel({ notifications: ids.map((id) => ({ id })) });
}

/**
 * Android 8 to 11 need no permission for an exact alarm, and put no bound on how late an inexact one comes. Where it
 * is not granted, asking for one would open the "Alarms & reminders" screen on every call.
 */
const mayBeExact = async (): Promise<boolean> =>
  PLATFORM === 'android' && (await LocalNotifications.checkExactNotificationSetting()).exact_alarm === 'granted';

/**
 * Each replaces any that has its id. Call it only with permission, or the plugin asks for it.
 * Rejects unless the system now holds them all.
 */
export async function schedule(reminders: readonly Reminder[]): Promise<void> {
  if (reminders.length === 0) return;
  // In a browser the plugin would keep the old one beside the new.
  if (PLATFORM === 'web') await cancel(reminders.map(({ id }) => id));
  if (PLATFORM === 'android') await LocalNotifications.createChannel(CHANNEL);
  const isExactNotification = await mayBeExact();
  await LocalNotifications.schedule({
    notifications: reminders.map(({ at, ...text }) => ({
      ...text,
      channelId: CHANNEL.id,
      schedule: { at, allowWhileIdle: true },
      isExactNotification,
      // iOS is silent without a sound, and plays its own for a name that it does not find.
      ...(PLATFORM === 'ios' && { sound: 'default' }),
    })),
  });
  // iOS resolves before the system has accepted anything.
  const pending = await pendingIds();
  if (!reminders.every(({ id }) => pending.includes(id))) throw new Error('The system did not keep every reminder');
}

export async function onTap(listener: (id: number) => void): Promise<void> {
  await LocalNotifications.addListener('localNotificationActionPerformed', ({ notification }) =>
    listener(notification.id),
  );
}
