// The native halves of the plugins, with the quirks that their Kotlin and Swift sources show. Each method takes the
// call's options and the phone's time, and throws where the plugin rejects.

/** iOS drops the rest without a word. */
const MOST_PENDING_ON_IOS = 64;

export class Notifications {
  permission = 'prompt';
  /** What the learner answers when the system asks. */
  reply = 'granted';
  timesAsked = 0;
  /** `rejects`, or `silently`, as on iOS, which resolves before the system has accepted anything. */
  scheduleFails = null;
  /** Scheduled for a time already past, and so shown at once. */
  shown = [];
  /** Android 8 to 11. From 12 on it needs a permission that the app does not declare. */
  allowsExactAlarms = false;
  openedAlarmSettings = false;
  /** Android: the learner has silenced the app's channels, and left its permission alone. */
  areChannelsBlocked = false;
  /** The id of every pending notification that the app has cancelled. */
  cancelled = [];
  #channels = new Set();
  #held = new Map();
  #platform;

  constructor(platform) {
    this.#platform = platform;
  }

  /** What the learner will get, soonest first. Android shows nothing on a channel that it does not know. */
  get pending() {
    return [...this.#held.values()]
      .filter(({ hasNoAlarm }) => !hasNoAlarm)
      .filter(({ channelId }) => this.#platform === 'ios' || !channelId || this.#channels.has(channelId))
      .map(({ id, title, body, schedule, isExact }) => ({ id, title, body, at: new Date(schedule.at), isExact }))
      .sort((a, b) => a.at - b.at);
  }

  #ask() {
    if (this.permission.startsWith('prompt')) {
      this.timesAsked++;
      // Android asks twice, and reads differently after the first refusal.
      const mayAskAgain = this.#platform === 'android' && this.permission === 'prompt' && this.reply === 'denied';
      this.permission = mayAskAgain ? 'prompt-with-rationale' : this.reply;
    }
    return { display: this.permission === 'granted' ? 'granted' : 'denied' };
  }

  #cancel(ids) {
    for (const id of ids) if (this.#held.delete(id)) this.cancelled.push(id);
  }

  /** Android drops the alarms of an app that is force-stopped, and the plugin goes on listing them. */
  forceStop() {
    for (const notification of this.#held.values()) notification.hasNoAlarm = true;
  }

  methods = {
    checkPermissions: () => ({ display: this.permission }),
    requestPermissions: () => this.#ask(),
    checkExactNotificationSetting: () => {
      if (this.#platform === 'ios') throw new Error('not implemented');
      return { exact_alarm: this.allowsExactAlarms ? 'granted' : 'denied' };
    },
    createChannel: ({ id }) => {
      if (this.#platform === 'ios') throw new Error('not implemented');
      this.#channels.add(id);
    },
    listChannels: () => {
      if (this.#platform === 'ios') throw new Error('not implemented');
      return { channels: [...this.#channels].map((id) => ({ id, importance: this.areChannelsBlocked ? 0 : 3 })) };
    },
    schedule: ({ notifications }, now) => {
      if (this.#ask().display !== 'granted') throw new Error('Notifications not enabled on this device');
      if (this.scheduleFails === 'rejects') throw new Error('Unable to schedule');
      for (const notification of this.scheduleFails ? [] : notifications) {
        const { id, schedule, isExactNotification } = notification;
        if (id !== (id | 0)) throw new Error('The identifier should be a Java int');
        const isExact = this.#platform === 'android' && isExactNotification !== false;
        if (isExact && !this.allowsExactAlarms) this.openedAlarmSettings = true;
        const hasRoom = this.#platform !== 'ios' || this.#held.has(id) || this.#held.size < MOST_PENDING_ON_IOS;
        if (Date.parse(schedule.at) <= now) this.shown.push(notification);
        else if (hasRoom) this.#held.set(id, { ...notification, isExact });
      }
      return { notifications: notifications.map(({ id }) => ({ id })) };
    },
    getPending: () => ({ notifications: [...this.#held.values()] }),
    cancel: ({ notifications }) => {
      if (!notifications?.length) throw new Error('Must provide notifications array as notifications option');
      this.#cancel(notifications.map(({ id }) => id));
    },
  };
}

const located = ({ directory, path }) => `${directory}/${path}`;
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export class Files {
  /** Text by `DIRECTORY/path`. */
  texts = new Map();
  isFull = false;
  #folders = new Set();

  #hasFolder(path) {
    return !path.includes('/') || this.#folders.has(path);
  }

  #inside(folder) {
    if (!this.#hasFolder(folder)) throw new Error('Folder does not exist');
    return [...this.texts.keys()].filter((path) => parentOf(path) === folder);
  }

  #existing(file) {
    if (!this.texts.has(located(file))) throw new Error('File does not exist');
    return located(file);
  }

  methods = {
    mkdir: (folder) => {
      if (this.#hasFolder(located(folder))) throw new Error('Directory already exists');
      this.#folders.add(located(folder));
    },
    readdir: (folder) => ({
      files: this.#inside(located(folder)).map((path) => ({ name: path.split('/').at(-1), type: 'file' })),
    }),
    rmdir: (folder) => {
      const paths = this.#inside(located(folder));
      if (paths.length > 0 && !folder.recursive) throw new Error('Folder is not empty');
      for (const path of paths) this.texts.delete(path);
      this.#folders.delete(located(folder));
    },
    writeFile: (file) => {
      const path = located(file);
      if (this.isFull) throw new Error('No space left on device');
      if (!file.encoding) throw new Error('The supplied data is not valid base64 content');
      if (file.recursive) this.#folders.add(parentOf(path));
      if (!this.#hasFolder(parentOf(path))) throw new Error('Missing parent directory');
      this.texts.set(path, file.data);
      return { uri: `file:///${path}` };
    },
    readFile: (file) => ({ data: this.texts.get(this.#existing(file)) }),
    deleteFile: (file) => void this.texts.delete(this.#existing(file)),
  };
}

/** iOS's. The Android app declares no file provider, so it could share no file. */
export class ShareSheet {
  isDismissed = false;
  /** What the receiving app got. */
  received = [];
  #files;

  constructor(files) {
    this.#files = files;
  }

  methods = {
    share: ({ files }) => {
      if (this.isDismissed) throw new Error('Share canceled');
      for (const path of files.map((uri) => uri.replace('file:///', ''))) {
        this.received.push({ name: path.split('/').at(-1), text: this.#files.texts.get(path) });
      }
      return { activityType: '' };
    },
  };
}
