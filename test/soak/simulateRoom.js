import {HOUR_MS, SECOND_MS} from '../../src/domain/limits';
import {selectAppStatus} from '../../src/redux/app/appSlice';
import {loadApp} from '../../src/redux/app/appThunks';
import {selectSetupStep} from '../../src/redux/app/selectSetupStep';
import {selectActiveProfile} from '../../src/redux/profiles/profilesSlice';
import {RELIABLE_MODEL} from '../simulation/models';
import {createSimulation} from '../support/createSimulation';
import {findPeer} from '../support/peers';
import {
  ACCOUNT_ACTIONS,
  SETUP_ACTIONS,
  repeatAgeCheck,
  turnRadarOn,
} from './accountActions';
import {createChooser} from './chooser';
import {createUser} from './createUser';
import {DEVICE_EVENTS, MAX_FAULT_DURATION_MS} from './deviceEvents';
import {createEventLog} from './eventLog';
import {TICK_TOLERANCE_MS} from './model';
import {PEOPLE_ACTIONS} from './peopleActions';
import {checkState} from './stateInvariants';
import {checkTraffic} from './trafficInvariants';

// One phone for each entry.
const MTUS = [517, 517, 247, 185];
const MODEL = {
  ...RELIABLE_MODEL,
  sightingIntervalMs: 4 * SECOND_MS,
  beaconLossProbability: 0.05,
  connectFailureProbability: 0.05,
  linkLossProbability: 0.01,
};
const MAX_BURST_LENGTH = 5;
// Shorter than most transactions, so the steps of a burst race with each other.
const MAX_BURST_GAP_MS = 8;
const MAX_PAUSE_MS = 30 * SECOND_MS;
// Recovery screen, three setup steps, age check and radar switch.
const RECOVERY_STEP_COUNT = 6;
const RECOVERY_STEP_MS = 20 * SECOND_MS;

const USER_ACTIONS = [...ACCOUNT_ACTIONS, ...PEOPLE_ACTIONS];
const STEPS = [...USER_ACTIONS, ...DEVICE_EVENTS].flatMap(entry => {
  const [weight, step] = entry;
  return Array(weight).fill({step, needsScreen: USER_ACTIONS.includes(entry)});
});

function retryLoading(user) {
  return user.dispatch(loadApp());
}

/** Opens the app, and starts `action` or else what the screen requires first. Does not wait. */
function startUserAction(user, room, action) {
  const {phone} = user;
  phone.services.appLifecycle.controls.setForeground(true);
  const status = phone.select(selectAppStatus);
  if (status === 'loading') {
    return;
  }
  const availableAction =
    status === 'unreadable'
      ? retryLoading
      : (SETUP_ACTIONS[phone.select(selectSetupStep)] ?? action);
  room.log.addEvent(user.name, availableAction.name);
  availableAction(user, room);
}

function startRandomStep(user, room) {
  const {step, needsScreen} = room.chooser.chooseItem(STEPS);
  if (needsScreen) {
    startUserAction(user, room, step);
  } else {
    room.log.addEvent(user.name, step.name);
    step(user, room);
  }
}

async function runBurst(room) {
  const {chooser, simulation, users} = room;
  const user = chooser.chooseItem(users);
  const stepCount = chooser.chooseInteger(1, MAX_BURST_LENGTH);
  await checkState(user);
  for (let index = 0; index < stepCount; index += 1) {
    startRandomStep(user, room);
    await simulation.advance(chooser.chooseInteger(0, MAX_BURST_GAP_MS));
  }
  await simulation.advance(chooser.chooseInteger(0, MAX_PAUSE_MS));
  await checkState(user);
}

/** Once the faults have ended, every phone must work again without a restart. */
async function checkRecovery(room) {
  const {simulation, users} = room;
  users.forEach(user => (user.statementsUntilKill = Infinity));
  await simulation.advance(MAX_FAULT_DURATION_MS);
  for (let index = 0; index < RECOVERY_STEP_COUNT; index += 1) {
    for (const user of users) {
      user.phone.services.appLifecycle.controls.setForeground(false);
      const action = user.model.isAgeVerified ? turnRadarOn : repeatAgeCheck;
      startUserAction(user, room, action);
    }
    await simulation.advance(RECOVERY_STEP_MS);
  }
  // A subscription that ends now could turn a radar off.
  await simulation.advance(TICK_TOLERANCE_MS);
  users.forEach(user => startUserAction(user, room, turnRadarOn));
  await simulation.advance(RECOVERY_STEP_MS);

  for (const user of users) {
    await checkState(user);
    for (const other of users.filter(candidate => candidate !== user)) {
      const profile = other.phone.select(selectActiveProfile);
      if (!findPeer(user.phone, profile?.username)) {
        user.reportViolation(`${other.name} is not found after the faults end`);
      }
    }
  }
}

/**
 * Runs full runtimes through random actions and faults. Equal options give an equal run.
 * Resolves `{violation, counts}`; `violation` describes the first broken invariant, or is null.
 */
export async function simulateRoom({seed, durationHours}) {
  const simulation = createSimulation({seed, model: MODEL});
  const log = createEventLog(simulation.clock);
  const room = {simulation, log, chooser: createChooser(seed), users: []};
  const handleRejection = error =>
    log.addViolation(null, `Unhandled rejection: ${error?.stack ?? error}`);
  const hasViolation = () => log.getReport().violation !== null;

  process.on('unhandledRejection', handleRejection);
  try {
    for (const [index, mtu] of MTUS.entries()) {
      room.users.push(await createUser(room, `u${index}`, mtu));
    }
    simulation.medium.subscribeToTraffic(({sender, channel, bytes}) => {
      log.countEvent(`traffic: ${channel}`);
      checkTraffic(
        room.users.find(({phone}) => phone.services.radio === sender),
        bytes,
      );
    });
    while (
      !hasViolation() &&
      simulation.clock.getMonotonicTimeMs() < durationHours * HOUR_MS
    ) {
      await runBurst(room);
    }
    if (!hasViolation()) {
      await checkRecovery(room);
    }
    return log.getReport();
  } finally {
    process.off('unhandledRejection', handleRejection);
    simulation.dispose();
  }
}
