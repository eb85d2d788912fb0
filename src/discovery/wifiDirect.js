import {decodeBase64} from '../domain/bytes';
import {BLE_CARD_LIMIT_BYTES, MINUTE_MS} from '../domain/limits';
import {MessageType} from '../protocol/messages';
import {generateGroupCredentials} from '../protocol/wifiDirectOffer';
import {ignoreExpectedError} from './expectedErrors';
import {createRateLimiter} from './rateLimiter';
import {
  MAX_WIFI_DIRECT_GROUPS_PER_MINUTE,
  WIFI_DIRECT_TIMEOUT_MS,
} from './tuning';

export function isLargeCard(summary) {
  return summary.cardByteCount > BLE_CARD_LIMIT_BYTES;
}

/**
 * Moves the thumbnail of a large card over Wi-Fi Direct. The requester creates the group and the
 * card's owner joins it. Every failure resolves, so that the caller falls back to Bluetooth.
 */
export function createWifiDirect({radio, clock, random}) {
  const {wifiDirect} = radio;
  const tryAcquireGroup = createRateLimiter(
    clock,
    MAX_WIFI_DIRECT_GROUPS_PER_MINUTE,
    MINUTE_MS,
  );
  const sessionsAwaitingOffer = new WeakSet();
  let groupSession = null;

  async function isAvailable() {
    const isSupported = await wifiDirect
      .isAvailable()
      .catch(ignoreExpectedError);
    return isSupported && groupSession === null;
  }

  /** Resolves the result of `transfer()`, or null on failure. Always leaves the group. */
  async function runInGroup(session, transfer) {
    if (groupSession || session.isClosed) {
      return null;
    }
    groupSession = session;
    session.extendDeadline(WIFI_DIRECT_TIMEOUT_MS);
    const timer = clock.setTimeout(
      () => wifiDirect.leaveGroup(),
      WIFI_DIRECT_TIMEOUT_MS,
    );
    try {
      return await transfer();
    } catch (error) {
      ignoreExpectedError(error);
      return null;
    } finally {
      clock.clearTimeout(timer);
      await wifiDirect.leaveGroup();
      groupSession = null;
    }
  }

  async function isAnsweredWith(itemType, session, request) {
    const response = {itemType, maxItemCount: 1};
    return (await session.sendRequest(request, response)) === 1;
  }

  async function receiveAsGroupOwner(session, summary) {
    const credentials = generateGroupCredentials(random);
    await wifiDirect.createGroup(credentials);
    const reception = wifiDirect
      .receive(summary.thumbnailLength)
      .catch(ignoreExpectedError);
    session.extendDeadline(WIFI_DIRECT_TIMEOUT_MS);
    const offer = {type: MessageType.WIFI_DIRECT_OFFER, credentials};
    const isSent = await isAnsweredWith(
      MessageType.WIFI_DIRECT_SENT,
      session,
      offer,
    );
    return isSent ? reception : null;
  }

  /** A phone has one group, so of two phones with large cards only the lower ID requests one. */
  function isRequester({identity, remote}) {
    return (
      !isLargeCard(identity.summary) ||
      identity.summary.ephemeralId < remote.ephemeralId
    );
  }

  return {
    /** Resolves the unverified bytes that the other side sent for its `summary`, if any. */
    async receiveThumbnail(session, summary) {
      const query = {type: MessageType.WIFI_DIRECT_QUERY};
      const canStart =
        isRequester(session) &&
        (await isAvailable()) &&
        (await isAnsweredWith(MessageType.WIFI_DIRECT_READY, session, query)) &&
        tryAcquireGroup();
      return canStart
        ? runInGroup(session, () => receiveAsGroupOwner(session, summary))
        : null;
    },

    async answerQuery(session) {
      const {summary, thumb} = session.identity;
      const isReady =
        thumb &&
        isLargeCard(summary) &&
        (await isAvailable()) &&
        tryAcquireGroup();
      if (!isReady) {
        return [];
      }
      sessionsAwaitingOffer.add(session);
      session.extendDeadline(WIFI_DIRECT_TIMEOUT_MS);
      return [{type: MessageType.WIFI_DIRECT_READY}];
    },

    async answerOffer(session, {credentials}) {
      const isSent =
        sessionsAwaitingOffer.delete(session) &&
        (await runInGroup(session, async () => {
          await wifiDirect.joinGroup(credentials);
          if (!session.isClosed) {
            await wifiDirect.send(decodeBase64(session.identity.thumb));
          }
          return true;
        }));
      return isSent ? [{type: MessageType.WIFI_DIRECT_SENT}] : [];
    },

    handleSessionClose(session) {
      if (session === groupSession) {
        wifiDirect.leaveGroup();
      }
    },
  };
}
