import {decodeBase64} from '../domain/bytes';
import {MAX_THUMBNAILS_PER_RESPONSE, MIN_RELAY_MTU} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {decodeOrNull} from '../protocol/protocolError';
import {decodeThumbnail, isThumbnailOfSummary} from '../protocol/thumbnail';
import {MAX_REQUESTED_THUMBNAIL_COUNT} from './tuning';
import {isLargeCard} from './wifiDirect';

/**
 * Requests and serves thumbnails. A signed summary holds the hash of its thumbnail, so any phone
 * that may relay the summary may supply the thumbnail too.
 */
export function createThumbnails({
  peers,
  relay,
  wifiDirect,
  listMissingThumbnails,
}) {
  function serveThumbnails(session, {ephemeralIds}) {
    const {summary, thumb: ownThumb} = session.identity;
    return ephemeralIds
      .map(ephemeralId => ({
        ephemeralId,
        thumb:
          ephemeralId === summary.ephemeralId
            ? ownThumb
            : relay.findRelayablePeer(session, ephemeralId)?.card.thumb,
      }))
      .filter(({thumb}) => thumb)
      .slice(0, MAX_THUMBNAILS_PER_RESPONSE)
      .map(({ephemeralId, thumb}) => ({
        type: MessageType.THUMBNAIL,
        ephemeralId,
        bytes: decodeBase64(thumb),
      }));
  }

  /** Returns whether `bytes` is the thumbnail that the listed `peer` announces. */
  function storeThumbnail(peer, bytes) {
    const isExpected =
      peers.findPeer(peer?.peerId) === peer &&
      peer?.needsThumbnail &&
      isThumbnailOfSummary(bytes, peer.summary);
    if (isExpected) {
      peers.setThumbnail(
        peer,
        decodeOrNull(() => decodeThumbnail(bytes)),
      );
    }
    return Boolean(isExpected);
  }

  async function fetchOverBluetooth(session, requestedPeers) {
    const peersById = new Map(
      requestedPeers.map(peer => [peer.summary.ephemeralId, peer]),
    );
    let storedCount = 0;
    await session.sendRequest(
      {
        type: MessageType.THUMBNAIL_REQUEST,
        ephemeralIds: [...peersById.keys()],
      },
      {
        itemType: MessageType.THUMBNAIL,
        maxItemCount: MAX_THUMBNAILS_PER_RESPONSE,
        onItem({ephemeralId, bytes}) {
          if (storeThumbnail(peersById.get(ephemeralId), bytes)) {
            storedCount += 1;
          }
        },
      },
    );
    return storedCount;
  }

  async function fetchLargeCard(session, peer) {
    const bytes = await wifiDirect.receiveThumbnail(session, peer.summary);
    return bytes && storeThumbnail(peer, bytes)
      ? 1
      : fetchOverBluetooth(session, [peer]);
  }

  /** Returns the peers to request in `session`, with the other side itself first. */
  function selectPeers(session) {
    const {urgentPeers, idlePeers} = listMissingThumbnails();
    const missingPeers = [...urgentPeers, ...idlePeers];
    const remotePeer = missingPeers.find(
      peer => peer.summary.ephemeralId === session.remote.ephemeralId,
    );
    const remotePeers = remotePeer ? [remotePeer] : [];
    if (session.getMtu() < MIN_RELAY_MTU || remotePeers.some(hasLargeCard)) {
      return remotePeers;
    }
    const otherPeers = missingPeers.filter(
      peer => peer !== remotePeer && !hasLargeCard(peer),
    );
    return [...remotePeers, ...otherPeers].slice(
      0,
      MAX_REQUESTED_THUMBNAIL_COUNT,
    );
  }

  function hasLargeCard(peer) {
    return isLargeCard(peer.summary);
  }

  /** Requests the most urgent missing thumbnails, and resolves how many arrived. */
  async function fetchThumbnails(session) {
    const requestedPeers = selectPeers(session);
    if (requestedPeers.length === 0) {
      return 0;
    }
    const reserved = requestedPeers.slice(0, MAX_THUMBNAILS_PER_RESPONSE);
    reserved.forEach(peer => (peer.isFetchingThumbnail = true));
    try {
      return await (hasLargeCard(requestedPeers[0])
        ? fetchLargeCard(session, requestedPeers[0])
        : fetchOverBluetooth(session, requestedPeers));
    } finally {
      reserved.forEach(peer => (peer.isFetchingThumbnail = false));
    }
  }

  return {fetchThumbnails, serveThumbnails};
}
