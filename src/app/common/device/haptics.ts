import { IS_PHONE_APP } from './platform';

export async function lightTap(): Promise<void> {
  if (!IS_PHONE_APP) return;
  const { Haptics, ImpactStyle } = await import('@capacitor/haptics');
  // Not every phone has a vibrator.
  await Haptics.impact({ style: ImpactStyle.Light }).catch(() => undefined);
}
