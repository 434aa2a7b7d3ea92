import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'es.teoricamoto.app',
  appName: 'Teórica Moto',
  webDir: 'www',
  // Never set a hostname or a scheme here: the learner's database belongs to the origin.
  server: { errorPath: 'cannot-start.html' },
  ios: {
    allowsLinkPreview: false,
    // Every plugin but capacitor-native-settings, which compiles in private URLs that Apple rejects apps for.
    includePlugins: [
      '@capacitor-community/text-to-speech',
      '@capacitor/app',
      '@capacitor/filesystem',
      '@capacitor/haptics',
      '@capacitor/local-notifications',
      '@capacitor/share',
      '@capacitor/text-zoom',
    ],
  },
  plugins: {
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#ccf52b' },
    SystemBars: { initialViewportFitValueHint: 'cover' },
  },
};

export default config;
