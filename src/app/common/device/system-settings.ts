import { AndroidSettings, IOSSettings, NativeSettings } from 'capacitor-native-settings';

/** Phones only. */
export async function openAppSettings(): Promise<void> {
  await NativeSettings.open({ optionAndroid: AndroidSettings.ApplicationDetails, optionIOS: IOSSettings.App });
}
