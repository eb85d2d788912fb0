import {MAX_REQUESTS_PER_CONNECTION} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {
  EMPTY_ROUND_DELAY_MS,
  EXCHANGE_DURATION_MS,
  MAX_EMPTY_ROUND_COUNT,
} from './tuning';

// A round sends at most four requests: two for Wi-Fi Direct, and one of each other kind.
// The first round may add a ROTATION_REQUEST.
const MAX_ROUND_COUNT = Math.floor((MAX_REQUESTS_PER_CONNECTION - 1) / 4);

/** Decides what one session transfers, and in which order. Both roles run the same steps. */
export function createExchange({
  clock,
  sightings,
  recordSighting,
  relay,
  thumbnails,
  wifiDirect,
  buzzSender,
  buzzReceiver,
}) {
  /** Resolves the number of items that arrived. A thumbnail is ten times the size of a summary. */
  async function runRound(session, isFirstRound) {
    const summaryCount = await relay.fetchSummaries(session, isFirstRound);
    const hasBacklog = sightings.hasBacklog();
    if (hasBacklog && summaryCount > 0) {
      return summaryCount;
    }
    const allowsRelay = !hasBacklog && !session.isSlow();
    return (
      summaryCount + (await thumbnails.fetchThumbnails(session, allowsRelay))
    );
  }

  /**
   * A link costs about 2 s to set up and a round far less, so rounds repeat while they yield.
   * With a backlog, the other side is probably still learning too, so an empty round also repeats.
   */
  async function fetchCards(session) {
    const endTimeMs = clock.getMonotonicTimeMs() + EXCHANGE_DURATION_MS;
    let emptyRoundCount = 0;
    for (
      let round = 0;
      round < MAX_ROUND_COUNT && clock.getMonotonicTimeMs() < endTimeMs;
      round += 1
    ) {
      if ((await runRound(session, round === 0)) === 0) {
        emptyRoundCount += 1;
        if (
          !sightings.hasBacklog() ||
          emptyRoundCount > MAX_EMPTY_ROUND_COUNT
        ) {
          return;
        }
        await new Promise(resolve =>
          clock.setTimeout(resolve, EMPTY_ROUND_DELAY_MS),
        );
      }
    }
  }

  async function runExchange(session) {
    // A HELLO counts as a sighting, which lists a phone whose beacon is not heard.
    recordSighting({
      handle: session.target?.handle ?? null,
      ephemeralId: session.remote.ephemeralId,
      rssi: session.target?.rssi ?? null,
    });
    buzzSender.sendOnSession(session);
    // Cards would delay the acknowledgement. A buzz may also start during the exchange.
    await buzzSender.waitForAttempts(session);
    await fetchCards(session);
    await session.waitUntilClosable();
    await buzzSender.waitForAttempts(session);
    session.finish();
  }

  return {
    startExchange: session =>
      runExchange(session).catch(session.closeAfterError),

    handleClose(session) {
      buzzSender.handleSessionClose(session);
      wifiDirect.handleSessionClose(session);
    },

    responders: {
      [MessageType.SUMMARY_REQUEST]: relay.serveSummaries,
      [MessageType.ROTATION_REQUEST]: relay.serveSummaries,
      [MessageType.THUMBNAIL_REQUEST]: thumbnails.serveThumbnails,
      [MessageType.WIFI_DIRECT_QUERY]: wifiDirect.answerQuery,
      [MessageType.WIFI_DIRECT_OFFER]: wifiDirect.answerOffer,
    },

    listeners: {
      [MessageType.BUZZ]: buzzReceiver.handleBuzz,
      [MessageType.BUZZ_ACK]: buzzSender.handleAck,
    },
  };
}
