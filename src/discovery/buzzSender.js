import {bytesToHex} from '@noble/hashes/utils.js';
import {BUZZ_TIMEOUT_MS, SECOND_MS} from '../domain/limits';
import {
  computeSenderTag,
  deriveBuzzKey,
  sealBuzz,
  unsealAck,
} from '../protocol/buzzEnvelope';
import {encodeBuzzPayload} from '../protocol/buzzPayload';
import {
  CIPHER_NONCE_BYTES,
  MAX_BUZZES_PER_CONNECTION,
  MESSAGE_ID_BYTES,
} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {decodeOrNull} from '../protocol/protocolError';
import {BUZZ_ACK_TIMEOUT_MS} from './tuning';

/**
 * Sends buzzes, and repeats each on a new session until it is acknowledged or times out.
 * Every attempt has the same message ID. `onChange()` runs when a buzz needs a connection or ends.
 */
export function createBuzzSender({clock, random, getSharedSecret, onChange}) {
  const buzzes = new Set();

  function endAttempt(buzz) {
    const {attempt} = buzz;
    buzz.attempt = null;
    clock.clearTimeout(attempt?.timer);
    attempt?.resolve();
  }

  function settleBuzz(buzz, status) {
    buzzes.delete(buzz);
    clock.clearTimeout(buzz.timer);
    endAttempt(buzz);
    buzz.resolve(status);
    onChange();
  }

  function failBuzz(buzz) {
    settleBuzz(buzz, buzz.isSent ? 'unacknowledged' : 'not_connected');
  }

  function sealMessage(buzz, {identity, remote}, key) {
    const payload = encodeBuzzPayload({
      from: identity.summary.ephemeralId,
      text: buzz.text,
      at: Math.floor(clock.getTimeMs() / SECOND_MS),
    });
    const senderTag = computeSenderTag(identity.installSecret, buzz.publicKey);
    const nonce = random.getBytes(CIPHER_NONCE_BYTES);
    return {
      type: MessageType.BUZZ,
      summaryBytes: identity.summary.bytes,
      sealedBytes: sealBuzz(
        {messageId: buzz.messageId, senderTag, payload},
        {key, nonce, recipientId: remote.ephemeralId},
      ),
    };
  }

  async function startAttempt(buzz, session) {
    const timer = clock.setTimeout(session.close, BUZZ_ACK_TIMEOUT_MS);
    const attempt = {session, timer, key: null};
    attempt.promise = new Promise(resolve => (attempt.resolve = resolve));
    buzz.attempt = attempt;
    session.sentBuzzCount += 1;
    const {keyPair} = session.identity;
    const sharedSecret = await getSharedSecret(keyPair, buzz.publicKey);
    if (buzz.attempt === attempt) {
      attempt.key = deriveBuzzKey({
        sharedSecret,
        senderPublicKey: keyPair.publicKey,
        recipientPublicKey: buzz.publicKey,
      });
      buzz.isSent = true;
      session.sendUrgently(sealMessage(buzz, session, attempt.key));
    }
  }

  function listWaitingBuzzes() {
    return [...buzzes].filter(buzz => buzz.attempt === null);
  }

  function listBuzzesInSession(session) {
    return [...buzzes].filter(buzz => buzz.attempt?.session === session);
  }

  /** Anyone can name a `peerId` in a HELLO, so a repeated attempt needs an outgoing session. */
  function canCarry(session, buzz) {
    return (
      session.remote?.peerId === buzz.peerId &&
      !session.isFinished &&
      session.sentBuzzCount < MAX_BUZZES_PER_CONNECTION &&
      (session.target !== null || !buzz.isSent)
    );
  }

  return {
    listWaitingBuzzes,
    failAllBuzzes: () => buzzes.forEach(failBuzz),

    /** Resolves 'delivered', 'unacknowledged' or 'not_connected'. */
    addBuzz({peerId, publicKey}, text) {
      return new Promise(resolve => {
        const buzz = {
          peerId,
          publicKey,
          text,
          messageId: bytesToHex(random.getBytes(MESSAGE_ID_BYTES)),
          isSent: false,
          attempt: null,
          timer: clock.setTimeout(() => failBuzz(buzz), BUZZ_TIMEOUT_MS),
          resolve,
        };
        buzzes.add(buzz);
        onChange();
      });
    },

    /** Starts an attempt for each waiting buzz whose recipient is the other side of `session`. */
    sendOnSession(session) {
      for (const buzz of listWaitingBuzzes()) {
        if (canCarry(session, buzz)) {
          startAttempt(buzz, session);
        }
      }
    },

    /** Resolves when no buzz awaits its acknowledgement on `session`. */
    async waitForAttempts(session) {
      while (listBuzzesInSession(session).length > 0) {
        await listBuzzesInSession(session)[0].attempt.promise;
      }
    },

    handleAck(session, {bytes}) {
      const acknowledgedBuzz = listBuzzesInSession(session).find(
        ({attempt, messageId}) =>
          attempt.key &&
          decodeOrNull(() => unsealAck(bytes, attempt.key)) === messageId,
      );
      if (acknowledgedBuzz) {
        settleBuzz(acknowledgedBuzz, 'delivered');
      }
    },

    handleSessionClose: session =>
      listBuzzesInSession(session).forEach(endAttempt),
  };
}
