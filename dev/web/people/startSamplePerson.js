import {createEngine} from '../../../src/discovery/createEngine';
import {SECOND_MS} from '../../../src/domain/limits';
import {ScanMode} from '../../../src/domain/radio';
import {generateSecretKey} from '../../../src/protocol/identity';
import {createSeededRandom} from '../../../test/simulation/seededRandom';
import {browserRandom} from '../browserRandom';
import {waitUntil} from '../waitUntil';
import {drawPortrait} from './drawPortrait';
import {closeIdleConnections, gateScan} from './sampleRadio';

const RECIPIENT_TIMEOUT_MS = 20 * SECOND_MS;

/** Resolves the engine configuration of `sampleCard`. The keys are seeded, so a person is the same after a reload. */
export async function createSampleConfiguration(sampleCard) {
  const {username, interests, fields, portrait} = sampleCard;
  const random = createSeededRandom(JSON.stringify({username, interests}));
  return {
    secretKey: generateSecretKey(random),
    installSecret: generateSecretKey(random),
    sequenceNumber: 1,
    scanMode: ScanMode.FOREGROUND,
    card: {
      username,
      interests,
      fields: fields.map(({type, value}) => ({type, value})),
      thumb: portrait && (await drawPortrait(portrait)),
    },
  };
}

/** Returns the `{x, y}` in metres of `sampleCard`, at its `distanceM` from the origin. */
export function getSamplePosition({username, distanceM}) {
  const angle = createSeededRandom(username).getFloat() * 2 * Math.PI;
  return {x: distanceM * Math.cos(angle), y: distanceM * Math.sin(angle)};
}

/** Runs the real engine with `configuration` on `radio`. It answers phones, and scans only to send a buzz. */
export function startSamplePerson({clock, radio, configuration}) {
  const {gatedRadio, enableScan, disableScan} = gateScan(radio);
  const peers = new Map();
  const engine = createEngine({
    radio: closeIdleConnections(gatedRadio, clock),
    clock,
    random: browserRandom,
    onPeersChange({updatedPeers, removedPeerIds}) {
      updatedPeers.forEach(peer => peers.set(peer.peerId, peer));
      removedPeerIds.forEach(peerId => peers.delete(peerId));
    },
    onStatusChange() {},
    onBuzz() {},
  });
  engine.configure(configuration);

  function findConnectablePeer(username) {
    return [...peers.values()].findLast(
      peer => peer.card.username === username && peer.isConnectable,
    );
  }

  return {
    card: configuration.card,
    /** Resolves the result of `engine.sendBuzz` to the phone that broadcasts `username`. */
    async sendBuzz(username, text) {
      await enableScan();
      const peer = await waitUntil(
        () => findConnectablePeer(username),
        RECIPIENT_TIMEOUT_MS,
      );
      const result = peer
        ? await engine.sendBuzz({peerId: peer.peerId, text})
        : 'not_connected';
      await disableScan();
      return result;
    },
    stop: () => engine.configure(null),
  };
}
