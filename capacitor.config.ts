import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'es.teoricamoto.app',
  appName: 'Teórica Moto',
  webDir: 'www',
  // Never set a hostname or a scheme here: the learner's database belongs to the origin.
  server: { errorPath: 'cannot-start.html' },
  // The oldest Chrome that Angular builds for. The error page names it too.
  android: { minWebViewVersion: 119 },
  ios: { allowsLinkPreview: false },
  plugins: {
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#ccf52b' },
    SystemBars: { initialViewportFitValueHint: 'cover' },
  },
};

export default config;
