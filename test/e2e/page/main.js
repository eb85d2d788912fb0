/** A page that holds one phone. The states in `test/e2e/states` drive it through `window.phone`. */
import {createPreviewClock} from '../../../dev/web/createPreviewClock';
import {createPreviewMedium} from '../../../dev/web/createPreviewMedium';
import {createDevice} from '../../../dev/web/device/createDevice';
import {createIndexedDbFile} from '../../../dev/web/device/createIndexedDbFile';
import {createCrowd} from '../../../dev/web/people/createCrowd';
import {drawPortrait} from '../../../dev/web/people/drawPortrait';
import {OWN_CARD} from '../../../dev/web/people/sampleCards';
import {MapStandIn} from '../../../dev/web/phone/MapStandIn';
import {renderPhone} from '../../../dev/web/phone/renderPhone';
import {
  createSampleProfile,
  setUpPhone,
} from '../../../dev/web/phone/setUpPhone';
import {waitUntil} from '../../../dev/web/waitUntil';
import {decodeBase64} from '../../../src/domain/bytes';
import {PEER_TIMEOUT_MS, SECOND_MS} from '../../../src/domain/limits';
import {loadApp} from '../../../src/redux/app/appThunks';
import {selectHasProAccess} from '../../../src/redux/pro/proSlice';
import {selectActiveProfile} from '../../../src/redux/profiles/profilesSlice';
import {selectPeersById} from '../../../src/redux/radar/radarSlice';
import {confirmFirstBroadcast} from '../../../src/redux/radar/radarThunks';
import {startRuntime} from '../../../src/runtime/startRuntime';
import {setFontScale} from './fontScale';
import {limitSentBytes} from './limitSentBytes';
import {resolveCard, resolveCards} from './resolveCards';
import {seedRecords} from './seedRecords';

const START_TIME_MS = Date.UTC(2027, 0, 10, 15);
const CONDITION_TIMEOUT_MS = 120 * SECOND_MS;
// Above the size of a summary and below that of a portrait.
const MAX_SUMMARY_MESSAGE_BYTES = 1500;
// In a larger crowd, `start` does not wait for every photo.
const MAX_AWAITED_PHOTO_COUNT = 10;

const clock = createPreviewClock(START_TIME_MS);
const medium = createPreviewMedium(clock);
const crowd = createCrowd({clock, medium});
const sendLimitsByUsername = new Map();
let device;
let services;
let store;
let root;

async function requireCondition(description, isMet) {
  if (!(await waitUntil(isMet, CONDITION_TIMEOUT_MS))) {
    throw new Error(`Timed out waiting until ${description}`);
  }
}

function getPeers() {
  return Object.values(selectPeersById(store.getState()));
}

function findPeer(username) {
  return getPeers().find(peer => peer.card.username === username);
}

function startProcess() {
  services = device.startProcess();
  const runtime = startRuntime(services);
  store = runtime.store;
  return runtime.ready;
}

async function renderApp() {
  root = await renderPhone({store, services, MapComponent: MapStandIn});
}

async function addPeople(cards) {
  for (const card of cards) {
    const {username, isPhotoStalled} = card;
    sendLimitsByUsername.set(
      username,
      isPhotoStalled ? MAX_SUMMARY_MESSAGE_BYTES : Infinity,
    );
    await crowd.addPerson(card, radio =>
      limitSentBytes(radio, () => sendLimitsByUsername.get(username)),
    );
  }
}

async function turnRadarOn(cards) {
  await store.dispatch(confirmFirstBroadcast());
  await requireCondition(
    'all people are listed',
    () => getPeers().length >= cards.length,
  );
  const cardsWithPhoto = cards
    .slice(0, MAX_AWAITED_PHOTO_COUNT)
    .filter(card => card.portrait && !card.isPhotoStalled);
  await requireCondition('the photos have arrived', () =>
    cardsWithPhoto.every(card => findPeer(card.username).card.thumb),
  );
}

window.phone = {
  /**
   * Starts the phone. Every option is optional; `resolveCards` describes cards and lists of them.
   * - `stage`: the setup step to stop at ('welcome', 'permissions', 'profile'), or 'ready'.
   * - `platform`, `isPro`, `isRadarOn`.
   * - `profile`: the own card. `extraProfiles`: the names of further profiles.
   * - `people` in range; `contacts`, `history` and `blocks` in the database.
   */
  async start(options = {}) {
    const {stage = 'ready', platform = 'android', extraProfiles = []} = options;
    const ownCard = resolveCard(options.profile ?? {}, OWN_CARD);
    const people = resolveCards(options.people);
    device = createDevice({
      clock,
      medium,
      platform,
      position: {x: 0, y: 0},
      file: createIndexedDbFile('database'),
    });
    device.services.photoPicker.controls.setResult({
      bytes: decodeBase64(await drawPortrait(OWN_CARD.portrait)),
    });
    await startProcess();
    await setUpPhone(store, ownCard, stage);

    if (options.isPro) {
      services.billing.controls.grant();
      await requireCondition('Pro is active', () =>
        selectHasProAccess(store.getState()),
      );
    }
    for (const name of extraProfiles) {
      const username = `sunny_${name.toLowerCase().replace(/\W/g, '')}`.slice(
        0,
        20,
      );
      await createSampleProfile(
        store,
        {...OWN_CARD, username, portrait: {seed: name}},
        name,
      );
    }
    if (stage === 'ready') {
      await store.dispatch(seedRecords(options));
      await store.dispatch(loadApp());
    }
    await addPeople(people);
    if (options.isRadarOn) {
      await turnRadarOn(people);
    }
    await renderApp();
  },

  /** Kills the app and starts it again on the same data. */
  async restart() {
    root.unmount();
    startProcess();
    await renderApp();
  },

  /** Calls a method of a fake's `controls`, as in `control('ageVerifier.setAge', 17)`. */
  control(methodPath, ...args) {
    const [serviceName, methodName] = methodPath.split('.');
    return services[serviceName].controls[methodName](...args);
  },

  /** Makes a service method, such as 'keyStore.readKey', never settle. */
  stallService(methodPath) {
    const [serviceName, methodName] = methodPath.split('.');
    services[serviceName][methodName] = () => new Promise(() => {});
  },

  returnToApp() {
    services.appLifecycle.controls.setForeground(false);
    services.appLifecycle.controls.setForeground(true);
  },

  /** Makes every selector of the screens throw. */
  crashScreen() {
    const brokenState = new Proxy(
      {},
      {
        get() {
          throw new Error('Injected render failure');
        },
      },
    );
    store = {...store, getState: () => brokenState};
    root.unmount();
    return renderApp();
  },

  advanceTime: clock.skipTime,
  pauseTime: clock.pauseTime,
  setFontScale,

  async receiveBuzz(senderUsername, text) {
    const {username} = selectActiveProfile(store.getState());
    const result = await crowd
      .getPerson(senderUsername)
      .sendBuzz(username, text);
    if (result !== 'delivered') {
      throw new Error(`The buzz from ${senderUsername} ended as ${result}`);
    }
  },

  /** Resolves when the person has timed out. Time skips in steps, so that the others stay sighted. */
  async removePerson(username) {
    crowd.removePerson(username);
    await requireCondition(`${username} has left the radar`, () => {
      clock.skipTime(PEER_TIMEOUT_MS / 20);
      return !findPeer(username);
    });
  },

  /** The person stays in range, but answers no connection. */
  mutePerson(username) {
    sendLimitsByUsername.set(username, 0);
  },
};
