import {createPhoneClock} from '../../../test/simulation/phoneClock';
import {createFakeServices} from '../../fakes/createFakeServices';
import {browserRandom} from '../browserRandom';
import {createSqlJsDriver} from './createSqlJsDriver';

/**
 * Returns one phone's hardware and operating system: the services that outlive an app process.
 * `position` is `{x, y}` in metres on `medium`, and `file` holds the database.
 */
export function createDevice({clock, medium, platform, position, file}) {
  const services = {
    ...createFakeServices({clock, platform}),
    databaseDriver: createSqlJsDriver(file),
    radio: medium.addRadio({position, platform}),
    random: browserRandom,
  };
  let cleanUps = [];

  /** Returns `service` with the subscriptions of `methodName` tied to the current process. */
  function scopeSubscriptions(service, methodName) {
    return {
      ...service,
      [methodName](listener) {
        const unsubscribe = service[methodName](listener);
        cleanUps.push(unsubscribe);
        return unsubscribe;
      },
    };
  }

  /** Ends the app process without letting it run any shutdown code. */
  function killProcess() {
    cleanUps.forEach(cleanUp => cleanUp());
    cleanUps = [];
    services.radio.controls.killProcess();
    services.notifications.cancelRadarStatus();
  }

  /** Ends any running process, and returns the argument of `startRuntime` for a new one. */
  function startProcess() {
    killProcess();
    const processClock = createPhoneClock(clock);
    cleanUps.push(processClock.dispose);
    return {
      ...services,
      clock: processClock,
      appLifecycle: scopeSubscriptions(services.appLifecycle, 'subscribe'),
      billing: scopeSubscriptions(services.billing, 'onEntitlementChange'),
      connectivity: scopeSubscriptions(services.connectivity, 'subscribe'),
      notifications: scopeSubscriptions(services.notifications, 'subscribe'),
    };
  }

  return {services, startProcess, killProcess};
}
