import { AndroidSettings, NativeSettings } from 'capacitor-native-settings';
import { PLATFORM } from './platform';

/** Phones only. The iOS build leaves the plugin out; there Capacitor hands any outside address to the system. */
export async function openAppSettings(): Promise<void> {
  if (PLATFORM === 'ios') location.assign('app-settings:');
  else await NativeSettings.openAndroid({ option: AndroidSettings.ApplicationDetails });
}
