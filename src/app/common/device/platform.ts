/** Capacitor's bridge defines this before the app's scripts run. Asking it keeps `@capacitor/core` out of start-up. */
const bridge = (globalThis as { Capacitor?: { getPlatform(): string } }).Capacitor;

export const PLATFORM = (bridge?.getPlatform() ?? 'web') as 'android' | 'ios' | 'web';
export const IS_PHONE_APP = PLATFORM !== 'web';
