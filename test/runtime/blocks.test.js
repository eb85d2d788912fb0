import {
  BUZZ_TIMEOUT_MS,
  ID_ROTATION_INTERVAL_MS,
  MINUTE_MS,
} from '../../src/domain/limits';
import {blockPerson, unblockPerson} from '../../src/redux/blocks/blockThunks';
import {selectRecentBuzzes} from '../../src/redux/buzzes/buzzesSlice';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import {
  createProfile,
  switchProfile,
  updateProfile,
} from '../../src/redux/profiles/profileThunks';
import {selectActiveProfile} from '../../src/redux/profiles/profilesSlice';
import {selectNearbyPeerIds} from '../../src/redux/radar/peerSelectors';
import {SPARSE_BEACON_MODEL} from '../support/createSimulation';
import {DISCOVERY_MS, addPhonePair, findPeer} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';
import {buildThumbnail} from '../support/thumbnails';

async function startPair(model) {
  const simulation = startSimulation({model});
  const pair = await addPhonePair(
    simulation,
    {},
    {isPro: true, photoThumb: buildThumbnail(1)},
  );
  /** The other phone buzzes, then both sleep through the per-peer limit. */
  async function buzzPhone(text, durationMs = DISCOVERY_MS) {
    const result = pair.other.dispatch(
      sendBuzz(findPeer(pair.other, 'sunny_dev').peerId, text),
    );
    await simulation.advance(durationMs);
    [pair.phone, pair.other].forEach(({clock}) =>
      clock.jumpWallTime(2 * MINUTE_MS),
    );
    return result;
  }
  const readTexts = () =>
    pair.phone.queryFile('SELECT text FROM buzzes').map(row => row.text);
  return {simulation, buzzPhone, readTexts, ...pair};
}

function renameSender(sender) {
  return sender.dispatch(
    updateProfile(
      sender.select(selectActiveProfile).id,
      buildDraft({username: 'someone_new'}),
    ),
  );
}

async function switchSenderProfile(sender) {
  const {profileId} = await sender.dispatch(
    createProfile(buildDraft({name: 'Work', username: 'mara_work'})),
  );
  await sender.dispatch(switchProfile(profileId));
}

test('a block holds across a rotation', async () => {
  const {simulation, phone, peerId} = await startPair(SPARSE_BEACON_MODEL);
  await phone.dispatch(blockPerson(peerId));

  await simulation.advance(ID_ROTATION_INTERVAL_MS + DISCOVERY_MS);

  expect(phone.select(selectNearbyPeerIds)).toEqual([]);
});

test('a block holds for a buzz that is sent during a rotation', async () => {
  const {simulation, phone, peerId, buzzPhone, readTexts} =
    await startPair(SPARSE_BEACON_MODEL);
  await phone.dispatch(blockPerson(peerId));
  await simulation.advance(ID_ROTATION_INTERVAL_MS - DISCOVERY_MS - 50);

  const result = await buzzPhone('Hi', BUZZ_TIMEOUT_MS);

  expect([result, readTexts()]).toEqual([{status: 'delivered'}, []]);
});

test('Unblock lists the person again', async () => {
  const {phone, peerId} = await startPair();
  await phone.dispatch(blockPerson(peerId));

  await phone.dispatch(unblockPerson(peerId));

  expect(phone.select(selectNearbyPeerIds)).toEqual([peerId]);
});

test.each([
  ['another photo is listed', 200, 1],
  ['the same photo is hidden', 1, 0],
])(
  'a new key with the blocked username and %s',
  async (title, shade, expectedCount) => {
    const {simulation, phone, peerId} = await startPair();
    await phone.dispatch(blockPerson(peerId));

    await simulation.addPhone({
      username: 'mara_k',
      photoThumb: buildThumbnail(shade),
    });
    await simulation.advance(DISCOVERY_MS);

    expect(phone.select(selectNearbyPeerIds)).toHaveLength(expectedCount);
  },
);

test('a blocked sender still sees the buzz as delivered', async () => {
  const {phone, peerId, buzzPhone, readTexts} = await startPair();
  await phone.dispatch(blockPerson(peerId));

  expect([await buzzPhone('Hi'), readTexts()]).toEqual([
    {status: 'delivered'},
    [],
  ]);
});

test('a block hides the earlier buzzes', async () => {
  const {phone, peerId, buzzPhone} = await startPair();
  await buzzPhone('Hi');

  await phone.dispatch(blockPerson(peerId));

  expect(phone.select(selectRecentBuzzes)).toEqual([]);
});

test.each([
  ['rename', renameSender],
  ['profile switch', switchSenderProfile],
])(
  "a block on a sender holds after the sender's %s",
  async (title, changeIdentity) => {
    const {phone, other, peerId, buzzPhone, readTexts} = await startPair();
    await buzzPhone('Before');
    await phone.dispatch(blockPerson(peerId));

    await changeIdentity(other);
    const result = await buzzPhone('After');

    expect([result, readTexts()]).toEqual([{status: 'delivered'}, ['Before']]);
  },
);

test('a block made before any buzz learns the sender from the first dropped one', async () => {
  const {phone, other, peerId, buzzPhone, readTexts} = await startPair();
  await phone.dispatch(blockPerson(peerId));
  await buzzPhone('Dropped');

  await switchSenderProfile(other);
  await buzzPhone('Also dropped');

  expect(readTexts()).toEqual([]);
});
