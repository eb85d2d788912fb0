import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {startRuntime} from '../../src/runtime/startRuntime';
import {createPhoneClock} from '../simulation/phoneClock';
import {openSqlCipherFile} from './sqlCipherDriver';

/** Returns `service` with a `method` whose subscriptions are added to `unsubscribeFunctions`. */
function trackSubscriptions(service, method, unsubscribeFunctions) {
  return {
    ...service,
    [method](listener) {
      const unsubscribe = service[method](listener);
      unsubscribeFunctions.push(unsubscribe);
      return unsubscribe;
    },
  };
}

/**
 * Returns one simulated phone. Its `services`, database file and `clock` outlive the app's process,
 * which `start` launches and `kill` ends without warning.
 */
export function createPhone({
  baseClock,
  databaseDriver,
  platform,
  radio,
  random,
  overrides,
}) {
  const clock = createPhoneClock(baseClock);
  const services = {
    ...createFakeServices({clock, platform}),
    databaseDriver,
    radio,
    random,
    ...overrides,
  };
  const unsubscribeFunctions = [];
  const track = (name, method = 'subscribe') =>
    trackSubscriptions(services[name], method, unsubscribeFunctions);

  const phone = {
    clock,
    services,
    processClock: null,
    store: null,

    /** Resolves when the stored data has loaded. */
    start() {
      phone.processClock = createPhoneClock(clock);
      const runtime = startRuntime({
        ...services,
        clock: phone.processClock,
        appLifecycle: track('appLifecycle'),
        billing: track('billing', 'onEntitlementChange'),
        connectivity: track('connectivity'),
        notifications: track('notifications'),
      });
      phone.store = runtime.store;
      return runtime.ready;
    },

    kill() {
      phone.processClock?.dispose();
      unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
      radio.controls?.killProcess?.();
      databaseDriver.controls.killProcess();
    },

    restart() {
      phone.kill();
      services.appLifecycle.controls.setForeground(true);
      return phone.start();
    },

    dispatch: action => phone.store.dispatch(action),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),

    /** Returns the rows of `sql`, read from the file through a connection of its own. */
    queryFile(sql) {
      const {filePath} = databaseDriver.controls;
      const database = openSqlCipherFile(
        filePath,
        services.keyStore.controls.getKey(),
      );
      try {
        return database.prepare(sql).all();
      } finally {
        database.close();
      }
    },
  };
  return phone;
}
