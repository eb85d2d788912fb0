import {MAX_REQUESTS_PER_CONNECTION} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {EXCHANGE_DURATION_MS} from './tuning';

// A round sends at most four requests: two for Wi-Fi Direct, and one of each other kind.
const MAX_ROUND_COUNT = MAX_REQUESTS_PER_CONNECTION / 4;

/** Decides what one session transfers, and in which order. Both roles run the same steps. */
export function createExchange({
  clock,
  recordSighting,
  relay,
  thumbnails,
  wifiDirect,
  buzzSender,
  buzzReceiver,
}) {
  /** A link costs about 2 s to set up and a round far less, so rounds repeat while they yield. */
  async function fetchCards(session) {
    const endTimeMs = clock.getMonotonicTimeMs() + EXCHANGE_DURATION_MS;
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      const summaryCount = await relay.fetchSummaries(session, round === 0);
      const thumbnailCount = await thumbnails.fetchThumbnails(session);
      if (
        summaryCount + thumbnailCount === 0 ||
        clock.getMonotonicTimeMs() >= endTimeMs
      ) {
        return;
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
    await fetchCards(session);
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
