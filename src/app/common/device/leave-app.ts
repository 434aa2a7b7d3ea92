import { App } from '@capacitor/app';

/** What Android's back button does on an app's first screen. */
export const leaveApp = (): Promise<void> => App.minimizeApp();
