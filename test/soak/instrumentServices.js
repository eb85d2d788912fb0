import {isFree, recordDisturbance} from './model';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE)/;
const WRITE_FAILURE_PROBABILITY = 0.25;
const MAX_STATEMENT_DELAY_MS = 3;

/** Returns `service` with each of `methodNames` replaced by `wrapMethod(method)`. */
function wrapMethods(service, methodNames, wrapMethod) {
  return {
    ...service,
    ...Object.fromEntries(
      methodNames.map(name => [name, wrapMethod(service[name])]),
    ),
  };
}

/** Statements take time, as on a phone, so that actions and radio events overlap with them. */
function instrumentDatabase(user, {log, chooser}) {
  const {phone} = user;

  function isFailing(sql) {
    const isWrite = WRITE_PATTERN.test(sql);
    return (
      (isWrite && user.hasFault('disk')) ||
      ((isWrite || sql === 'COMMIT') &&
        user.hasFault('writes') &&
        chooser.chooseBoolean(WRITE_FAILURE_PROBABILITY))
    );
  }

  function waitForDisk() {
    const delayMs = chooser.chooseInteger(1, MAX_STATEMENT_DELAY_MS);
    return new Promise(resolve =>
      phone.processClock.setTimeout(resolve, delayMs),
    );
  }

  async function execute(connection, sql, params) {
    await waitForDisk();
    user.statementsUntilKill -= 1;
    if (user.statementsUntilKill === 0) {
      log.addEvent(user.name, 'outcome: killed at a statement');
      user.restart();
    } else if (isFailing(sql)) {
      throw new Error('Injected write failure');
    }
    // The runtime ignores storage errors of background work, which would hide faulty SQL.
    return connection.execute(sql, params).catch(error => {
      user.reportViolation(`Statement failed: ${error.message}: ${sql}`);
      throw error;
    });
  }

  const {databaseDriver} = phone.services;
  phone.services.databaseDriver = {
    ...databaseDriver,
    async open(options) {
      const connection = await databaseDriver.open(options);
      return {
        ...connection,
        execute: (sql, params) => execute(connection, sql, params),
      };
    },
    remove: () => waitForDisk().then(databaseDriver.remove),
  };
}

function instrumentBilling(user) {
  const {services} = user.phone;

  function recordEntitlement(entitlement) {
    user.model.proExpiresAt = entitlement.isPro ? entitlement.proExpiresAt : 0;
    recordDisturbance(user);
    return entitlement;
  }

  const {onEntitlementChange} = services.billing;
  services.billing = {
    ...wrapMethods(
      services.billing,
      ['purchase', 'restore'],
      request => productId => request(productId).then(recordEntitlement),
    ),
    onEntitlementChange: listener =>
      onEntitlementChange(entitlement =>
        listener(recordEntitlement(entitlement)),
      ),
  };
}

/** Each haptic or notification must belong to a newly stored buzz that may be shown. */
function instrumentAlerts(user, {log}) {
  const {services} = user.phone;
  let lastBuzzId = null;

  function checkAlert() {
    const {model} = user;
    const [buzz] = user.phone.queryFile(
      "SELECT id, peer_id FROM buzzes WHERE direction = 'in' ORDER BY rowid DESC LIMIT 1",
    );
    const isInAudience =
      model.buzzAudience === 'everyone' ||
      (model.buzzAudience === 'contacts' && model.contacts.has(buzz?.peer_id));
    if (
      !buzz ||
      buzz.id === lastBuzzId ||
      model.blocks.has(buzz.peer_id) ||
      !isInAudience
    ) {
      user.reportViolation('A blocked or muted buzz raised an alert');
    }
    lastBuzzId = buzz?.id;
    log.countEvent('outcome: buzz alert');
  }

  const addCheck = alert => options => {
    checkAlert();
    return alert(options);
  };
  services.haptics = wrapMethods(services.haptics, ['trigger'], addCheck);
  services.notifications = wrapMethods(
    services.notifications,
    ['showBuzz'],
    addCheck,
  );
}

function instrumentGeolocation(user) {
  const {services} = user.phone;
  services.geolocation = wrapMethods(
    services.geolocation,
    ['getPosition'],
    getPosition => timeoutMs => {
      if (isFree(user)) {
        user.reportViolation('A free account requested its position');
      }
      return getPosition(timeoutMs);
    },
  );
}

function injectServiceFailures(user) {
  const {services} = user.phone;
  const addFailures = (service, methodNames) =>
    wrapMethods(service, methodNames, method => async options => {
      if (user.hasFault('services')) {
        throw new Error('Injected service failure');
      }
      return method(options);
    });

  services.permissions = addFailures(services.permissions, ['checkAll']);
  services.notifications = addFailures(services.notifications, [
    'showBuzz',
    'showRadarStatus',
    'showRadarStopped',
    'cancelRadarStatus',
    'cancelAll',
  ]);
  services.radio.backgroundService = addFailures(
    services.radio.backgroundService,
    ['start', 'isRunning'],
  );
}

/** Adds delays, failures and checks to the services that the next start of the phone receives. */
export function instrumentServices(user, room) {
  instrumentDatabase(user, room);
  instrumentBilling(user);
  instrumentGeolocation(user);
  injectServiceFailures(user);
  instrumentAlerts(user, room);
}
