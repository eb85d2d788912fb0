import {verifyEd25519Signature} from '../protocol/identity';
import {createDiscovery} from './createDiscovery';
import {ignoreExpectedError} from './expectedErrors';

/**
 * Returns the discovery engine, which is stopped until `configure` receives a configuration.
 *
 * - `onPeersChange({updatedPeers, removedPeerIds})` runs at most twice a second. A peer is a person
 *   (see `src/domain/card.js`) with `rssi`, `band`, `lastSeenAt` and `isConnectable`. Its `card`
 *   keeps its object identity while unchanged.
 * - `onStatusChange({scanError, advertisingError})` reports a `RadioErrorCode` or null for each.
 *   A run starts with both null, and the engine retries by itself.
 * - `onBuzz({messageId, person, senderTag, text})` runs once for each authentic buzz. The buzz is
 *   acknowledged whatever the application does with it.
 * - `verifySignature(signature, message, publicKey)` returns a boolean or a promise of one.
 */
export function createEngine({
  radio,
  verifySignature = verifyEd25519Signature,
  ...dependencies
}) {
  let discovery = null;
  let profileJson = null;
  let currentScanMode = null;
  let priorityPeerIds = [];

  function stopDiscovery() {
    const removedPeerIds = discovery.stop();
    discovery = null;
    profileJson = null;
    currentScanMode = null;
    radio.shutDown().catch(ignoreExpectedError);
    if (removedPeerIds.length > 0) {
      dependencies.onPeersChange({updatedPeers: [], removedPeerIds});
    }
  }

  function updateDiscovery({scanMode, ...profile}) {
    discovery ??= createDiscovery({
      ...dependencies,
      radio,
      verifySignature,
      getPriorityPeerIds: () => priorityPeerIds,
    });
    const nextProfileJson = JSON.stringify(profile);
    if (nextProfileJson !== profileJson) {
      profileJson = nextProfileJson;
      discovery.setProfile(profile);
    }
    if (scanMode !== currentScanMode) {
      currentScanMode = scanMode;
      discovery.setScanMode(scanMode);
    }
  }

  return {
    /**
     * `configuration` is `{secretKey, sequenceNumber, card, installSecret, scanMode}`, with both
     * secrets as hex and `card` from `buildCard`. Equal values have no effect. A changed key or
     * card closes all connections and takes a new ID.
     *
     * Null stops the engine: it sends no further byte, keeps no timer or peer data, and reports
     * the removal of all peers as its last callback.
     */
    configure(configuration) {
      if (configuration) {
        updateDiscovery(configuration);
      } else if (discovery) {
        stopDiscovery();
      }
    },

    /**
     * Resolves 'delivered', 'unacknowledged' (sent, but not acknowledged within
     * `BUZZ_TIMEOUT_MS`) or 'not_connected' (nothing was sent). Never rejects.
     */
    sendBuzz: async ({peerId, text}) =>
      discovery?.sendBuzz({peerId, text}) ?? 'not_connected',

    /** The thumbnails of `peerIds` are fetched first, in this order. */
    setThumbnailPriority(peerIds) {
      priorityPeerIds = peerIds;
      discovery?.handlePriorityChange();
    },
  };
}
