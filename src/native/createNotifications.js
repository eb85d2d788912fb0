import {
  STOP_ACTION_ID,
  createNotificationEvents,
} from './createNotificationEvents';

/** Both equal the values in `RadarForegroundService`, whose notification this one replaces. */
const RADAR_NOTIFICATION_ID = 'radar';
const RADAR_CHANNEL_ID = 'radar';

const RADAR_STOPPED_NOTIFICATION_ID = 'radar_stopped';
const BUZZ_CHANNEL_ID = 'buzz';

const COMMON_ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#C4401C',
  pressAction: {id: 'default'},
};

function escapeHtml(text) {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Creates the `notifications` service. `notifeeLibrary` is the @notifee/react-native module. */
export function createNotifications({notifeeLibrary, clock, platform}) {
  const {
    default: notifee,
    AndroidCategory,
    AndroidImportance,
    AndroidVisibility,
    IOSShowPreviewsSetting,
  } = notifeeLibrary;
  const isAndroid = platform === 'android';

  // Notifee runs calls on a thread pool, where a cancellation could overtake an earlier display.
  let lastOperation = Promise.resolve();
  function serializeCalls(operation) {
    return options => {
      const result = lastOperation.then(() => operation(options));
      lastOperation = result.catch(() => {});
      return result;
    };
  }

  /** Notifee parses titles and bodies as HTML on Android. */
  function encodeText(text) {
    return isAndroid ? escapeHtml(text) : text;
  }

  async function displayNotification({title, body, channel, android, ...rest}) {
    await notifee.createChannel(channel);
    await notifee.displayNotification({
      ...rest,
      title: encodeText(title),
      body: encodeText(body),
      android: {
        ...COMMON_ANDROID_OPTIONS,
        channelId: channel.id,
        // Android 7 has no channels and reads the importance from the notification.
        importance: channel.importance,
        ...android,
      },
    });
  }

  function buildRadarChannel(name) {
    return {
      id: RADAR_CHANNEL_ID,
      name,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false,
    };
  }

  /** An iOS app cannot hide a body from the lock screen; only this user setting does. */
  async function isBodyShownOnLockScreen() {
    if (isAndroid) {
      return false;
    }
    const settings = await notifee.getNotificationSettings();
    return settings.ios.showPreviews === IOSShowPreviewsSetting.ALWAYS;
  }

  async function showBuzz({peerId, title, body, channelName}) {
    await displayNotification({
      id: `buzz_${peerId}`,
      title,
      body: (await isBodyShownOnLockScreen()) ? '' : body,
      data: {peerId, shownAt: String(clock.getTimeMs())},
      channel: {
        id: BUZZ_CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
        vibration: true,
      },
      android: {
        category: AndroidCategory.SOCIAL,
        showTimestamp: true,
        sound: 'default',
        // PRIVATE would still show the text under Android's default lock screen setting.
        visibility: AndroidVisibility.SECRET,
      },
      ios: {sound: 'default'},
    });
  }

  async function showRadarStatus({title, body, stopLabel, channelName}) {
    // iOS has no persistent notifications.
    if (!isAndroid) {
      return;
    }
    await notifee.cancelNotification(RADAR_STOPPED_NOTIFICATION_ID);
    await displayNotification({
      id: RADAR_NOTIFICATION_ID,
      title,
      body,
      channel: buildRadarChannel(channelName),
      android: {
        actions: [
          {title: encodeText(stopLabel), pressAction: {id: STOP_ACTION_ID}},
        ],
        autoCancel: false,
        category: AndroidCategory.SERVICE,
        ongoing: true,
        onlyAlertOnce: true,
      },
    });
  }

  function showRadarStopped({title, body, channelName}) {
    return displayNotification({
      id: RADAR_STOPPED_NOTIFICATION_ID,
      title,
      body,
      channel: buildRadarChannel(channelName),
      android: {showTimestamp: true},
    });
  }

  return {
    showBuzz: serializeCalls(showBuzz),
    showRadarStatus: serializeCalls(showRadarStatus),
    showRadarStopped: serializeCalls(showRadarStopped),
    cancelRadarStatus: serializeCalls(() =>
      notifee.cancelNotification(RADAR_NOTIFICATION_ID),
    ),
    cancelAll: serializeCalls(() => notifee.cancelAllNotifications()),
    subscribe: createNotificationEvents({notifeeLibrary, platform}).subscribe,
  };
}
