import {derivePeerId} from '../protocol/identity';
import {
  MAX_REQUESTED_ID_COUNT,
  MAX_SUMMARIES_PER_RESPONSE,
} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {assertValid, decodeOrNull} from '../protocol/protocolError';
import {
  completeSummaryHeader,
  decodeSummaryEnvelope,
  SUMMARY_HEADER_BYTES,
} from '../protocol/summary';
import {compareBySignal, getSignalStrength} from './signal';
import {
  MAX_RELAY_RESPONSE_BYTES,
  RECENT_SIGHTING_MS,
  SLOW_LINK_REQUESTED_ID_COUNT,
  SLOW_LINK_SUMMARY_COUNT,
} from './tuning';

// Above every RSSI: an open link waits for this summary before it can request the thumbnail.
const REMOTE_SUMMARY_PRIORITY = 0;

function getBatchSize(session) {
  return session.isSlow()
    ? SLOW_LINK_SUMMARY_COUNT
    : MAX_SUMMARIES_PER_RESPONSE;
}

function needsRemoteSummary({remote, target}, sighting) {
  return (
    sighting.peer?.peerId !== remote.peerId ||
    (sighting.isDisputed && target !== null)
  );
}

function isRelayableAt({sighting}, timeMs) {
  return (
    !sighting.isDisputed && timeMs - sighting.lastSeenAt < RECENT_SIGHTING_MS
  );
}

/** `source` is an identity or a peer. A new or edited card is always sent whole. */
function getResponseBytes(requestType, {summary, isRotation}) {
  return requestType === MessageType.ROTATION_REQUEST && isRotation
    ? summary.bytes.subarray(0, SUMMARY_HEADER_BYTES)
    : summary.bytes;
}

/** Requests and serves summaries: the other side's own, and those of phones that both hear. */
export function createRelay({clock, sightings, peers, verifySummary}) {
  /** Returns the peer whose card may be passed on under `ephemeralId`, or null. */
  function findRelayablePeer(ephemeralId) {
    const peer = sightings.findSighting(ephemeralId)?.peer;
    return peer && isRelayableAt(peer, clock.getMonotonicTimeMs())
      ? peer
      : null;
  }

  function serveSummaries(session, {type, ephemeralIds}) {
    const {identity} = session;
    const messages = [];
    let byteCount = 0;
    for (const ephemeralId of ephemeralIds) {
      const source =
        ephemeralId === identity.summary.ephemeralId
          ? identity
          : findRelayablePeer(ephemeralId);
      if (source) {
        const bytes = getResponseBytes(type, source);
        messages.push({type: MessageType.SUMMARY, bytes});
        byteCount += bytes.length;
      }
      if (
        messages.length === getBatchSize(session) ||
        byteCount >= MAX_RELAY_RESPONSE_BYTES
      ) {
        break;
      }
    }
    return messages;
  }

  /** Only a heard beacon has a handle, so a relay never supplies a phone that is out of range. */
  function isRequestable(sighting) {
    return (
      sighting.ephemeralId !== null &&
      sighting.handle !== null &&
      sighting.requestCount + sighting.verificationCount === 0 &&
      sightings.isRecent(sighting)
    );
  }

  function listMissingSightings(session, includesRemote) {
    const remoteSighting = sightings.findSighting(session.remote.ephemeralId);
    const missingSightings = sightings
      .listUnresolvedSightings()
      .filter(
        sighting => sighting !== remoteSighting && isRequestable(sighting),
      )
      .sort(compareBySignal);
    if (
      includesRemote &&
      remoteSighting &&
      needsRemoteSummary(session, remoteSighting)
    ) {
      missingSightings.unshift(remoteSighting);
    }
    return missingSightings.slice(
      0,
      session.isSlow() ? SLOW_LINK_REQUESTED_ID_COUNT : MAX_REQUESTED_ID_COUNT,
    );
  }

  /**
   * Returns whether a listed peer fell silent when the first of `missingSightings` appeared.
   * It ignores the `peerId` in HELLO, or the request type would reveal whether that peer is listed.
   */
  function isRotationLikely(missingSightings) {
    const firstSeenAt = Math.min(
      ...missingSightings.map(sighting => sighting.firstSeenAt),
    );
    return (
      !sightings.hasBacklog() &&
      peers
        .listPeers()
        .some(
          peer =>
            peer.sighting.identifiedAt <= firstSeenAt &&
            isRelayableAt(peer, firstSeenAt),
        )
    );
  }

  /**
   * Returns the unverified envelope that `header` and a held card form, or null. The result is
   * observable, so it uses only a card that was relayable at or after `sighting.firstSeenAt`.
   */
  function completeHeader(header, sighting) {
    const peer = peers.findPeer(derivePeerId(header.publicKey));
    const isCardHeld =
      peer?.summary.sequenceNumber === header.sequenceNumber &&
      isRelayableAt(peer, sighting.firstSeenAt);
    return isCardHeld
      ? decodeOrNull(() => completeSummaryHeader(header, peer.summary))
      : null;
  }

  /** Resolves whether `envelope` is a valid summary. */
  async function verifyAndList(session, envelope, sighting) {
    const isRemote = envelope.ephemeralId === session.remote.ephemeralId;
    sighting.verificationCount += 1;
    const summary = await verifySummary(
      envelope,
      isRemote ? REMOTE_SUMMARY_PRIORITY : getSignalStrength(sighting),
    );
    sighting.verificationCount -= 1;
    if (summary && summary.peerId !== session.identity.keyPair.peerId) {
      const isFromAdvertiser = isRemote && session.target === sighting;
      peers.acceptSummary(summary, isFromAdvertiser);
    }
    return summary !== null;
  }

  /**
   * Sends one request of `type` for `missingSightings`, and resolves how many summaries arrived.
   * Of the whole summaries, it waits for the verification of the other side's own only.
   */
  async function requestSummaries(session, type, missingSightings) {
    const requestedSightings = new Map(
      missingSightings.map(sighting => [sighting.ephemeralId, sighting]),
    );
    const awaitedVerifications = [];
    const incompleteSightings = [];

    async function verifyHeader(header, sighting) {
      const envelope = completeHeader(header, sighting);
      if (!envelope || !(await verifyAndList(session, envelope, sighting))) {
        incompleteSightings.push(sighting);
      }
    }

    function handleSummary({bytes}) {
      const envelope = decodeSummaryEnvelope(bytes);
      const sighting = requestedSightings.get(envelope.ephemeralId);
      assertValid(sighting !== undefined, 'Summary was not requested');
      requestedSightings.delete(envelope.ephemeralId);
      if (
        type === MessageType.ROTATION_REQUEST &&
        envelope.payload.length === 0
      ) {
        awaitedVerifications.push(verifyHeader(envelope, sighting));
        return;
      }
      const verification = verifyAndList(session, envelope, sighting);
      if (envelope.ephemeralId === session.remote.ephemeralId) {
        awaitedVerifications.push(verification);
      }
    }

    // A response follows the order of its request. Reserving the head of the list makes
    // concurrent sessions fetch different summaries.
    const reserved = missingSightings.slice(0, getBatchSize(session));
    reserved.forEach(sighting => (sighting.requestCount += 1));
    const summaryCount = await session
      .sendRequest(
        {type, ephemeralIds: [...requestedSightings.keys()]},
        {
          itemType: MessageType.SUMMARY,
          maxItemCount: MAX_SUMMARIES_PER_RESPONSE,
          onItem: handleSummary,
        },
      )
      .finally(() =>
        reserved.forEach(sighting => (sighting.requestCount -= 1)),
      );
    await Promise.all(awaitedVerifications);
    if (incompleteSightings.length > 0) {
      // In the original order, because the order of failure shows which headers were verified.
      await requestSummaries(
        session,
        MessageType.SUMMARY_REQUEST,
        missingSightings.filter(sighting =>
          incompleteSightings.includes(sighting),
        ),
      );
    }
    return summaryCount;
  }

  /** Requests the missing summaries, and resolves how many arrived. */
  async function fetchSummaries(session, isFirstRound) {
    const missingSightings = listMissingSightings(session, isFirstRound);
    if (missingSightings.length === 0) {
      return 0;
    }
    const type =
      isFirstRound && isRotationLikely(missingSightings)
        ? MessageType.ROTATION_REQUEST
        : MessageType.SUMMARY_REQUEST;
    return requestSummaries(session, type, missingSightings);
  }

  return {fetchSummaries, serveSummaries, findRelayablePeer};
}
