import {
  MAX_REQUESTED_ID_COUNT,
  MAX_SUMMARIES_PER_RESPONSE,
} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {assertValid} from '../protocol/protocolError';
import {decodeSummaryEnvelope} from '../protocol/summary';
import {compareBySignal, getSignalStrength} from './signal';
import {
  MAX_RELAY_RESPONSE_BYTES,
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

/** Requests and serves summaries: the other side's own, and those of phones that both hear. */
export function createRelay({sightings, peers, verifySummary}) {
  /** Returns the peer whose card may be passed on under `ephemeralId`, or null. */
  function findRelayablePeer(ephemeralId) {
    const sighting = sightings.findSighting(ephemeralId);
    const isRelayable =
      sighting?.peer && !sighting.isDisputed && sightings.isRecent(sighting);
    return isRelayable ? sighting.peer : null;
  }

  function serveSummaries(session, {ephemeralIds}) {
    const ownSummary = session.identity.summary;
    const messages = [];
    let byteCount = 0;
    for (const ephemeralId of ephemeralIds) {
      const summary =
        ephemeralId === ownSummary.ephemeralId
          ? ownSummary
          : findRelayablePeer(ephemeralId)?.summary;
      if (summary) {
        messages.push({type: MessageType.SUMMARY, bytes: summary.bytes});
        byteCount += summary.bytes.length;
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
  }

  /**
   * Requests the missing summaries, and resolves how many arrived. It waits for the verification
   * of the other side's own summary only.
   */
  async function fetchSummaries(session, includesRemote) {
    const missingSightings = listMissingSightings(session, includesRemote);
    if (missingSightings.length === 0) {
      return 0;
    }
    const requestedSightings = new Map(
      missingSightings.map(sighting => [sighting.ephemeralId, sighting]),
    );
    let remoteVerification = null;

    function handleSummary({bytes}) {
      const envelope = decodeSummaryEnvelope(bytes);
      const sighting = requestedSightings.get(envelope.ephemeralId);
      assertValid(sighting !== undefined, 'Summary was not requested');
      requestedSightings.delete(envelope.ephemeralId);
      const verification = verifyAndList(session, envelope, sighting);
      if (envelope.ephemeralId === session.remote.ephemeralId) {
        remoteVerification = verification;
      }
    }

    // A response follows the order of its request. Reserving the head of the list makes
    // concurrent sessions fetch different summaries.
    const reserved = missingSightings.slice(0, getBatchSize(session));
    reserved.forEach(sighting => (sighting.requestCount += 1));
    const summaryCount = await session
      .sendRequest(
        {
          type: MessageType.SUMMARY_REQUEST,
          ephemeralIds: [...requestedSightings.keys()],
        },
        {
          itemType: MessageType.SUMMARY,
          maxItemCount: MAX_SUMMARIES_PER_RESPONSE,
          onItem: handleSummary,
        },
      )
      .finally(() =>
        reserved.forEach(sighting => (sighting.requestCount -= 1)),
      );
    await remoteVerification;
    return summaryCount;
  }

  return {fetchSummaries, serveSummaries, findRelayablePeer};
}
