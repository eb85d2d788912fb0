import {
  HOUR_MS,
  ID_ROTATION_INTERVAL_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/domain/limits';
import {selectRecentBuzzes} from '../../src/redux/buzzes/buzzesSlice';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import {
  createProfile,
  switchProfile,
} from '../../src/redux/profiles/profileThunks';
import {enableRadar} from '../../src/redux/radar/radarThunks';
import {SPARSE_BEACON_MODEL} from '../support/createSimulation';
import {
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  addPhonePair,
} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const YEAR_MS = 365 * 24 * HOUR_MS;

async function startPair(model) {
  const simulation = startSimulation({model});
  const pair = await addPhonePair(simulation, {isPro: true});
  /** Resolves the result of a buzz to the other phone, after `durationMs`. */
  async function buzzOther(
    text = 'Hi from row 3!',
    durationMs = 2 * SECOND_MS,
  ) {
    const result = pair.phone.dispatch(sendBuzz(pair.peerId, text));
    await simulation.advance(durationMs);
    return result;
  }
  return {simulation, buzzOther, ...pair};
}

function listTexts(phone) {
  return phone.select(selectRecentBuzzes).map(buzz => buzz.text);
}

describe('sending', () => {
  test('is confirmed by an acknowledgement', async () => {
    const {other, buzzOther} = await startPair();

    expect(await buzzOther()).toEqual({status: 'delivered'});
    expect(listTexts(other)).toEqual(['Hi from row 3!']);
  });

  test('is still pending at 9.9 s and has failed at 10.1 s without an acknowledgement', async () => {
    const {simulation, phone, other, peerId} = await startPair();
    other.services.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
    const readStatus = () =>
      phone.queryFile('SELECT status FROM buzzes')[0].status;

    phone.dispatch(sendBuzz(peerId, 'Hi'));
    await simulation.advance(9900);
    const earlyStatus = readStatus();
    await simulation.advance(200);

    expect([earlyStatus, readStatus()]).toEqual(['sent', 'failed']);
  });

  test('can be repeated at once when it never connected', async () => {
    const {other, buzzOther} = await startPair();
    other.services.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
    await buzzOther('Hi', 11 * SECOND_MS);
    other.services.radio.controls.setPosition({x: 1, y: 0});

    expect(await buzzOther()).toEqual({status: 'delivered'});
  });

  test.each([
    [60, {status: 'delivered'}],
    [61, {error: 'too_long'}],
  ])('%i emoji gives %j', async (length, expected) => {
    const {buzzOther} = await startPair();

    expect(await buzzOther('🎷'.repeat(length))).toEqual(expected);
  });

  test('twice at the same moment sends one buzz', async () => {
    const {phone, peerId, buzzOther} = await startPair();

    const results = await Promise.all([
      phone.dispatch(sendBuzz(peerId, 'Hi')),
      buzzOther(),
    ]);

    expect(results).toEqual([
      {status: 'delivered'},
      {error: 'peer_limit', waitMinutes: 2},
    ]);
  });

  test('allows the 20th buzz of an hour and refuses the 21st', async () => {
    const {phone, buzzOther} = await startPair();
    const results = [];

    for (let index = 0; index < 21; index += 1) {
      results.push(await buzzOther('Hi', 2 * SECOND_MS));
      phone.clock.jumpWallTime(2 * MINUTE_MS - 2 * SECOND_MS);
    }

    expect(results.slice(19)).toEqual([
      {status: 'delivered'},
      {error: 'hourly_limit', waitMinutes: 20},
    ]);
  });

  test('stays limited after a restart', async () => {
    const {simulation, phone, buzzOther} = await startPair();
    await buzzOther();
    await phone.restart();
    phone.dispatch(enableRadar());
    await simulation.advance(DISCOVERY_MS);

    expect((await buzzOther()).error).toBe('peer_limit');
  });

  test('stays limited after a profile switch', async () => {
    const {phone, buzzOther} = await startPair();
    await buzzOther();
    const {profileId} = await phone.dispatch(
      createProfile(buildDraft({name: 'Work', username: 'sunny_work'})),
    );
    await phone.dispatch(switchProfile(profileId));

    expect((await buzzOther()).error).toBe('peer_limit');
  });

  test('during a rotation delivers once and keeps the limit', async () => {
    const {simulation, other, buzzOther} = await startPair(SPARSE_BEACON_MODEL);
    await simulation.advance(ID_ROTATION_INTERVAL_MS - DISCOVERY_MS - 50);

    const results = [await buzzOther('Hi', 10 * SECOND_MS), await buzzOther()];

    expect(results).toEqual([
      {status: 'delivered'},
      {error: 'peer_limit', waitMinutes: 2},
    ]);
    expect(listTexts(other)).toEqual(['Hi']);
  });

  test('goes on after the clock jumps a year ahead and back', async () => {
    const {simulation, phone, other, buzzOther} = await startPair();
    for (const jumpMs of [YEAR_MS, -YEAR_MS]) {
      [phone, other].forEach(({clock}) => clock.jumpWallTime(jumpMs));
      await simulation.advance(MINUTE_MS);
    }

    await buzzOther();

    expect(listTexts(other)).toEqual(['Hi from row 3!']);
  });

  test('is limited for 2 minutes, not a year, when the clock is set back', async () => {
    const {simulation, phone, buzzOther} = await startPair();
    await buzzOther();

    phone.clock.jumpWallTime(-YEAR_MS);
    const earlyResult = await buzzOther();
    await simulation.advance(2 * MINUTE_MS);

    expect([earlyResult.error, await buzzOther()]).toEqual([
      'peer_limit',
      {status: 'delivered'},
    ]);
  });

  test('that a kill interrupted shows as failed', async () => {
    const {simulation, phone, peerId} = await startPair();
    phone.dispatch(sendBuzz(peerId, 'Hi'));
    await simulation.advance(0);

    await phone.restart();

    expect(phone.select(selectRecentBuzzes).map(buzz => buzz.status)).toEqual([
      'failed',
    ]);
  });
});
