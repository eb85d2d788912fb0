import {
  HOUR_MS,
  ID_ROTATION_INTERVAL_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/domain/limits';
import {BluetoothState} from '../../src/domain/radio';
import {
  verifyAge,
  withdrawAgeCheck,
} from '../../src/redux/account/accountThunks';
import {
  selectListedPeerIds,
  selectNearbyPeerIds,
  selectPeerRow,
} from '../../src/redux/radar/peerSelectors';
import {
  radarDisabled,
  radarOrderChanged,
  selectIsRadarEnabled,
} from '../../src/redux/radar/radarSlice';
import {selectRadarProblem} from '../../src/redux/radar/radarStatusSelectors';
import {
  confirmFirstBroadcast,
  enableRadar,
  setAutoOffHours,
} from '../../src/redux/radar/radarThunks';
import {SPARSE_BEACON_MODEL} from '../support/createSimulation';
import {
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  addPeer,
  addPhonePair,
  findPeer,
} from '../support/peers';
import {startSimulation} from '../support/startSimulation';

const RECOVERY_MS = 15 * SECOND_MS;
const BACKGROUND_OPTIONS = {isPro: true, hasBackgroundRadar: true};

async function startPair(model) {
  const simulation = startSimulation({model});
  return {simulation, ...(await addPhonePair(simulation))};
}

async function startPhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone(options);
  await simulation.advance(0);
  async function setForeground(isForeground) {
    phone.services.appLifecycle.controls.setForeground(isForeground);
    await simulation.advance(SECOND_MS);
  }
  return {
    simulation,
    phone,
    setForeground,
    radio: phone.services.radio.controls,
  };
}

function listNotificationKinds(phone) {
  return phone.services.notifications.controls
    .getDisplayed()
    .map(({kind}) => kind);
}

describe('the list', () => {
  test('keeps one person in one row across a rotation', async () => {
    const {simulation, phone, peerId} = await startPair(SPARSE_BEACON_MODEL);
    const {ephemeralId} = findPeer(phone, 'mara_k').card;

    await simulation.advance(ID_ROTATION_INTERVAL_MS);

    expect(phone.select(selectNearbyPeerIds)).toEqual([peerId]);
    expect(findPeer(phone, 'mara_k').card.ephemeralId).not.toBe(ephemeralId);
  });

  test('keeps two people with the same username apart, with different suffixes', async () => {
    const {simulation, phone} = await startPair();
    await simulation.addPhone({username: 'mara_k'});
    await simulation.advance(DISCOVERY_MS);

    const suffixes = phone
      .select(selectNearbyPeerIds)
      .map(peerId => phone.select(selectPeerRow, peerId).suffix);

    expect(new Set(suffixes.filter(Boolean)).size).toBe(2);
  });

  test.each([
    [59, 1],
    [61, 0],
  ])(
    'after %i s without a sighting has %i rows',
    async (seconds, expectedCount) => {
      const {simulation, phone, other} = await startPair();
      other.services.radio.controls.setPosition(OUT_OF_RANGE_POSITION);

      await simulation.advance(seconds * SECOND_MS);

      expect(phone.select(selectNearbyPeerIds)).toHaveLength(expectedCount);
    },
  );

  test('orders by shared interests on request', async () => {
    const {phone} = await startPhone({
      isRadarOn: false,
      interests: ['jazz', 'hiking'],
    });
    const peerIds = [['film'], ['jazz'], ['jazz', 'hiking']].map(
      (interests, index) => addPeer(phone, index, {interests}).peerId,
    );

    phone.dispatch(radarOrderChanged('in_common'));

    expect(phone.select(selectListedPeerIds)).toEqual(peerIds.reverse());
  });
});

describe('problems', () => {
  test.each([
    [
      'bluetooth_off',
      (radio, isOk) =>
        radio.setBluetoothState(
          isOk ? BluetoothState.POWERED_ON : BluetoothState.POWERED_OFF,
        ),
    ],
    [
      'location_services_off',
      (radio, isOk) => radio.setLocationServicesEnabled(isOk),
    ],
    ['scan_failed', (radio, isOk) => radio.setScanFailing(!isOk)],
    ['cannot_advertise', (radio, isOk) => radio.setCanAdvertise(isOk)],
  ])(
    '%s at launch is reported, and clears by itself',
    async (problem, setCondition) => {
      const {simulation, phone, radio} = await startPhone();
      setCondition(radio, false);
      await phone.restart();
      phone.dispatch(enableRadar());
      await simulation.addPhone({username: 'mara_k'});
      await simulation.advance(DISCOVERY_MS);
      const reportedProblem = phone.select(selectRadarProblem);

      setCondition(radio, true);
      await simulation.advance(4 * RECOVERY_MS);

      expect([reportedProblem, phone.select(selectRadarProblem)]).toEqual([
        problem,
        null,
      ]);
      expect(phone.select(selectNearbyPeerIds)).toHaveLength(1);
    },
  );

  test('a phone that cannot advertise keeps scanning', async () => {
    const {simulation, phone, radio} = await startPhone({isRadarOn: false});
    radio.setCanAdvertise(false);
    await phone.dispatch(confirmFirstBroadcast());

    await simulation.addPhone({username: 'mara_k'});
    await simulation.advance(DISCOVERY_MS);

    expect(phone.select(selectNearbyPeerIds)).toHaveLength(1);
  });

  test('a revoked permission stops the radio on return', async () => {
    const {phone, radio, setForeground} = await startPhone();
    await setForeground(false);
    phone.services.permissions.controls.setStatus('bluetooth', 'denied');

    await setForeground(true);

    expect([phone.select(selectRadarProblem), radio.isAdvertising()]).toEqual([
      'permission_denied',
      false,
    ]);
  });

  test('a withdrawn age check blocks the radar until it passes again', async () => {
    const {phone} = await startPhone();

    await phone.dispatch(withdrawAgeCheck());
    const blockedResult = phone.dispatch(enableRadar());
    await phone.dispatch(verifyAge());

    expect([blockedResult, phone.dispatch(enableRadar())]).toEqual([
      {error: 'age_unverified'},
      {},
    ]);
  });
});

describe('the background', () => {
  test('stops a free radar, which resumes on return', async () => {
    const {radio, setForeground} = await startPhone();

    await setForeground(false);
    const wasActive = radio.isAdvertising() || radio.isScanning();
    await setForeground(true);

    expect([wasActive, radio.isAdvertising()]).toEqual([false, true]);
  });

  test('keeps a background radar running, with its notification', async () => {
    const {phone, radio, setForeground} = await startPhone(BACKGROUND_OPTIONS);

    await setForeground(false);

    expect([radio.getScanMode(), listNotificationKinds(phone)]).toEqual([
      'background',
      ['radar_status'],
    ]);
  });

  test('Stop in the notification keeps the radar off, and is not a pause', async () => {
    const {simulation, phone, radio, setForeground} =
      await startPhone(BACKGROUND_OPTIONS);
    await setForeground(false);

    phone.services.notifications.controls.emit({type: 'stop_pressed'});
    await simulation.advance(0);
    await setForeground(true);

    expect([
      radio.isAdvertising(),
      listNotificationKinds(phone),
      phone.select(selectRadarProblem),
    ]).toEqual([false, [], null]);
  });

  test('auto-off ends the radar after the chosen time and says why', async () => {
    const {simulation, phone, setForeground} =
      await startPhone(BACKGROUND_OPTIONS);
    await phone.dispatch(setAutoOffHours(1));
    await setForeground(false);

    await simulation.advance(HOUR_MS - MINUTE_MS);
    const wasEnabled = phone.select(selectIsRadarEnabled);
    await simulation.advance(MINUTE_MS);

    expect([
      wasEnabled,
      phone.select(selectIsRadarEnabled),
      listNotificationKinds(phone),
    ]).toEqual([true, false, ['radar_stopped']]);
  });

  test('a killed process shows the pause at the next start', async () => {
    const {phone} = await startPhone(BACKGROUND_OPTIONS);

    await phone.restart();

    expect(phone.select(selectRadarProblem)).toBe('paused');
  });

  test('a killed service shows the pause on return', async () => {
    const {phone, radio, setForeground} = await startPhone(BACKGROUND_OPTIONS);
    await setForeground(false);
    radio.stopBackgroundService();

    await setForeground(true);

    expect(phone.select(selectRadarProblem)).toBe('paused');
  });

  test('a service that could not start shows the pause on return', async () => {
    const {phone, radio, setForeground} = await startPhone({
      ...BACKGROUND_OPTIONS,
      isRadarOn: false,
    });
    radio.setBackgroundServiceFailing(true);
    await phone.dispatch(confirmFirstBroadcast());

    await setForeground(false);
    await setForeground(true);

    expect(phone.select(selectRadarProblem)).toBe('paused');
  });

  test('a radar that the user turned off shows no pause after a restart', async () => {
    const {simulation, phone} = await startPhone(BACKGROUND_OPTIONS);
    phone.dispatch(radarDisabled());
    await simulation.advance(0);

    await phone.restart();

    expect(phone.select(selectRadarProblem)).toBeNull();
  });
});
