import { Files, Notifications, ShareSheet } from './phone-plugins';
import { SaveAs } from './save-file-plugin';
import { Speech } from './speech-plugin';
import { test as base, expect } from './test';

/** Runs in the page, in place of Capacitor's native-bridge.js. The plugins' own JavaScript runs on top of it. */
function installBridge({ platform, headers }) {
  if (platform === 'android') window.androidBridge = {};
  else window.webkit = { messageHandlers: { bridge: {} } };

  const listeners = {};
  const send = async (plugin, method, options) => {
    const { data, error } = await window.callNative(plugin, method, JSON.stringify(options ?? {}), Date.now());
    if (error) throw new Error(error);
    return data;
  };
  window.Capacitor = {
    getPlatform: () => platform,
    isNativePlatform: () => true,
    isPluginAvailable: (name) => headers.some((plugin) => plugin.name === name),
    PluginHeaders: headers,
    nativePromise: send,
    nativeCallback(plugin, method, { eventName }, callback) {
      if (method !== 'addListener') throw new Error(`The fake phone has no ${plugin}.${method}`);
      listeners[eventName] = callback;
      return eventName;
    },
  };

  // Android sends `backbutton` only once the document listens for it.
  const addEventListener = document.addEventListener.bind(document);
  document.addEventListener = (type, ...rest) => {
    if (type === 'backbutton') listeners.backbutton = () => document.dispatchEvent(new Event(type));
    addEventListener(type, ...rest);
  };
  window.nativeListeners = listeners;
}

/** The phone around the WebView. It lives on the test's side, so it outlasts a kill of the app. */
class Phone {
  files = new Files();
  shareSheet = new ShareSheet(this.files);
  saveAs = new SaveAs(this.files);
  vibrations = 0;
  hasVibrator = true;
  fontScale = 1;
  timesLeft = 0;
  settingsOpened = [];

  constructor(page, platform) {
    this.page = page;
    this.platform = platform;
    this.notifications = new Notifications(platform);
    this.speech = new Speech(platform);
    const leave = () => void this.timesLeft++;
    const vibrate = () => {
      this.vibrations++;
      if (!this.hasVibrator) throw new Error('No vibrator');
    };
    this.plugins = {
      LocalNotifications: this.notifications.methods,
      Filesystem: this.files.methods,
      App: { minimizeApp: leave, exitApp: leave },
      Haptics: { impact: vibrate },
      TextToSpeech: this.speech.methods,
      TextZoom: { getPreferred: () => ({ value: this.fontScale }) },
      ...(platform === 'ios' && { Share: this.shareSheet.methods }),
      ...(platform === 'android' && {
        SaveFile: this.saveAs.methods,
        NativeSettings: { openAndroid: (options) => ({ status: this.settingsOpened.push(options) > 0 }) },
      }),
    };
  }

  async install() {
    await this.page.exposeFunction('callNative', async (plugin, method, json, now) => {
      try {
        return { data: await this.plugins[plugin][method](JSON.parse(json), now) };
      } catch (error) {
        return { error: error.message };
      }
    });
    const headers = Object.entries(this.plugins).map(([name, methods]) => ({
      name,
      methods: [...Object.keys(methods).map((name) => ({ name, rtype: 'promise' })), { name: 'addListener' }],
    }));
    await this.page.addInitScript(installBridge, { platform: this.platform, headers });
  }

  pause() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('pause')));
  }

  resume() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('resume')));
  }

  /** Leaves the app, lets something happen, and comes back. */
  async whileAway(happen) {
    await this.pause();
    await happen();
    await this.resume();
  }

  pressBack() {
    return this.emit('backbutton');
  }

  tapNotification({ id, title, body }) {
    return this.emit('localNotificationActionPerformed', { actionId: 'tap', notification: { id, title, body } });
  }

  /** The event is kept until the app listens, as Capacitor keeps the tap that launched the app. */
  async emit(name, data) {
    await expect.poll(() => this.page.evaluate((name) => name in window.nativeListeners, name)).toBe(true);
    await this.page.evaluate(([name, data]) => void window.nativeListeners[name](data), [name, data]);
  }
}

/** Runs the production build as the phone app. */
export const test = base.extend({
  platform: ['android', { option: true }],

  phone: [
    async ({ page, platform }, use) => {
      const phone = new Phone(page, platform);
      await phone.install();
      await use(phone);
      expect(phone.notifications.shown, 'notifications scheduled in the past').toEqual([]);
      expect(phone.notifications.openedAlarmSettings, 'opened "Alarms & reminders"').toBe(false);
    },
    { auto: true },
  ],
});

export { expect };
