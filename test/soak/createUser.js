import {StorageError} from '../../src/database/StorageError';
import {instrumentServices} from './instrumentServices';
import {createModel, recordDisturbance} from './model';

/** Returns a user with a phone at Welcome, the `model` of that phone, and its active faults. */
export async function createUser({simulation, log, chooser}, name, mtu) {
  const phone = await simulation.addPhone({
    step: 'welcome',
    radio: simulation.medium.addRadio({mtu}),
  });

  const user = {
    name,
    phone,
    model: createModel(),
    installCount: 0,
    nameCount: 0,
    disturbanceCount: 0,
    sleepDurationMs: 0,
    hasUnstoredClockJump: false,
    // The process is killed before the statement that takes this count to 0.
    statementsUntilKill: Infinity,
    // Monotonic times.
    lastSleepEndMs: -Infinity,
    disturbanceEndMs: 0,
    faultEndTimesMs: {disk: 0, writes: 0, services: 0},

    reportViolation: message => log.addViolation(name, message),

    hasFault: kind =>
      phone.clock.getMonotonicTimeMs() < user.faultEndTimesMs[kind],

    /**
     * Dispatches as a screen does. Resolves the result if the thunk confirms, and null if it
     * refuses or storage fails. Never settles once the process was killed.
     */
    async dispatch(thunk) {
      const {store} = phone;
      let result = null;
      try {
        result = (await store.dispatch(thunk)) ?? {};
      } catch (error) {
        if (!(error instanceof StorageError)) {
          throw error;
        }
        log.countEvent('outcome: storage error');
      }
      if (store !== phone.store) {
        return new Promise(() => {});
      }
      return result?.error ? null : result;
    },

    /** Kills the process, calls `whileClosed`, and starts the app again. */
    restart(whileClosed) {
      const {model} = user;
      phone.kill();
      whileClosed?.();
      model.isRadarOn = false;
      model.deletedContacts = [];
      // What could not be written ends with the process.
      if (user.hasUnstoredClockJump) {
        model.captureTimes.clear();
      }
      model.proExpiresAt = model.hasAccount ? readProExpiryTime(phone) : 0;
      recordDisturbance(user);
      phone.services.appLifecycle.controls.setForeground(true);
      phone.start();
    },
  };

  instrumentServices(user, {log, chooser});
  user.restart();
  return user;
}

function readProExpiryTime(phone) {
  const [account] = phone.queryFile('SELECT * FROM account');
  return account.is_pro ? account.pro_expires_at : 0;
}
