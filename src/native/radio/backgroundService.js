import {RadioError, RadioErrorCode} from '../../domain/radio';
import {NativeEvent} from './nativeEvents';
import {createTaskQueue} from './promises';

/** The key under which `RadarForegroundService` starts its headless task. */
export const RADAR_TASK_NAME = 'RadarTask';

/** `Radio.backgroundService` on Android, through the `RadarService` module. */
export function createAndroidBackgroundService({
  radarService,
  serviceEvents,
  system,
}) {
  // The module tracks one start at a time.
  const enqueue = createTaskQueue();

  async function startService({title, body, channelName}) {
    const start = usesLocation =>
      radarService.start(title, body, channelName, usesLocation);
    // A grant of precise location includes this one.
    const hasLocation = await system.hasPermission(
      'android.permission.ACCESS_COARSE_LOCATION',
    );
    // The `location` service type also needs a visible app. The radar works without it.
    await (hasLocation ? start(true).catch(() => start(false)) : start(false));
  }

  function runCommand(command) {
    return enqueue(command).catch(() => {
      throw new RadioError(RadioErrorCode.SERVICE_FAILED);
    });
  }

  function subscribeToStop(listener) {
    const subscription = serviceEvents.addListener(
      NativeEvent.SERVICE_STOP,
      () => listener(),
    );
    return () => subscription.remove();
  }

  return {
    start: notification => runCommand(() => startService(notification)),
    stop: () => runCommand(() => radarService.stop()),
    isRunning: () => runCommand(() => radarService.isRunning()),
    subscribeToStop,
  };
}

/**
 * iOS has no service: the Bluetooth background modes wake the app for as long as the process lives.
 * A new process therefore reports that the background radar is not running.
 */
export function createIosBackgroundService() {
  let isStarted = false;
  return {
    async start() {
      isStarted = true;
    },
    async stop() {
      isStarted = false;
    },
    isRunning: async () => isStarted,
    subscribeToStop: () => () => {},
  };
}

/**
 * The body of the headless task. React Native runs JavaScript timers in the background while it is
 * pending. It never rejects, because a rejection would leave the task registered.
 */
export function waitForServiceStop({radarService, serviceEvents}) {
  return new Promise(resolve => {
    const subscription = serviceEvents.addListener(
      NativeEvent.SERVICE_STOP,
      finish,
    );

    function finish() {
      subscription.remove();
      resolve();
    }

    // The service can stop before its task starts.
    radarService.isRunning().then(isRunning => {
      if (!isRunning) {
        finish();
      }
    }, finish);
  });
}
