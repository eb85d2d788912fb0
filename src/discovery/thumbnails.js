import {decodeBase64} from '../domain/bytes';
import {MAX_THUMBNAILS_PER_RESPONSE} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {assertValid, decodeOrNull} from '../protocol/protocolError';
import {decodeThumbnail, isThumbnailOfSummary} from '../protocol/thumbnail';
import {MAX_REQUESTED_THUMBNAIL_COUNT} from './tuning';
import {isLargeCard} from './wifiDirect';

function hasLargeCard(peer) {
  return isLargeCard(peer.summary);
}

function isOwner(session, peer) {
  return session?.remote.ephemeralId === peer.summary.ephemeralId;
}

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
            : relay.findRelayablePeer(ephemeralId)?.card.thumb,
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
    const isListed = peers.findPeer(peer.peerId) === peer;
    if (!isListed || !isThumbnailOfSummary(bytes, peer.summary)) {
      return false;
    }
    peers.setThumbnail(
      peer,
      decodeOrNull(() => decodeThumbnail(bytes)),
    );
    return true;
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
          assertValid(
            peersById.has(ephemeralId),
            'Thumbnail was not requested',
          );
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
  function selectPeers(session, allowsRelay) {
    const {urgentPeers, idlePeers} = listMissingThumbnails();
    const missingPeers = [...urgentPeers, ...idlePeers];
    // A request to a relay may come back empty, so it does not replace one to the owner.
    const remotePeers = missingPeers.filter(
      peer => isOwner(session, peer) && !isOwner(peer.thumbnailSession, peer),
    );
    if (!allowsRelay || remotePeers.some(hasLargeCard)) {
      return remotePeers;
    }
    const otherPeers = missingPeers.filter(
      peer =>
        !isOwner(session, peer) &&
        !peer.thumbnailSession &&
        !hasLargeCard(peer),
    );
    return [...remotePeers, ...otherPeers].slice(
      0,
      MAX_REQUESTED_THUMBNAIL_COUNT,
    );
  }

  /** Requests the most urgent missing thumbnails, and resolves how many arrived. */
  async function fetchThumbnails(session, allowsRelay) {
    const requestedPeers = selectPeers(session, allowsRelay);
    if (requestedPeers.length === 0) {
      return 0;
    }
    const reservedPeers = requestedPeers.slice(0, MAX_THUMBNAILS_PER_RESPONSE);
    reservedPeers.forEach(peer => (peer.thumbnailSession = session));
    try {
      return await (hasLargeCard(requestedPeers[0])
        ? fetchLargeCard(session, requestedPeers[0])
        : fetchOverBluetooth(session, requestedPeers));
    } finally {
      reservedPeers
        .filter(peer => peer.thumbnailSession === session)
        .forEach(peer => (peer.thumbnailSession = null));
    }
  }

  return {fetchThumbnails, serveThumbnails};
}
