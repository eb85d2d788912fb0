import {createNotifications} from '../../../src/native/createNotifications';
import {createVirtualClock} from '../../simulation/virtualClock';
import {loadLibrary} from './reactNative';

const EVENT_NAME = 'app.notifee.notification-event';
const SHOW_PREVIEWS_WHEN_UNLOCKED = 2;

/** Returns the notifications adapter on Notifee's real JavaScript and a double of its native module. */
export function setUpNotifications({
  platform = 'android',
  initialNotification = null,
  showPreviews = SHOW_PREVIEWS_WHEN_UNLOCKED,
} = {}) {
  const clock = createVirtualClock();
  const channels = new Map();
  const displayed = new Map();
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    createChannel: async channel => channels.set(channel.id, channel),
    displayNotification: jest.fn(async notification =>
      displayed.set(notification.id, notification),
    ),
    cancelNotification: async id => displayed.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => displayed.delete(id),
    cancelAllNotifications: async () => displayed.clear(),
    getInitialNotification: async () => initialNotification,
    getNotificationSettings: async () => ({ios: {showPreviews}}),
  };
  const {library, nativeEvents, headlessTasks} = loadLibrary(
    '@notifee/react-native',
    {platform, nativeModules: {NotifeeApiModule: nativeModule}},
  );

  return {
    notifications: createNotifications({
      notifeeLibrary: library,
      clock,
      platform,
    }),
    library,
    nativeModule,
    clock,
    channels,
    listDisplayed: () => [...displayed.values()],
    emitInForeground: event => nativeEvents.emit(EVENT_NAME, event),
    emitInBackground: event => headlessTasks.get(EVENT_NAME)()(event),
  };
}
