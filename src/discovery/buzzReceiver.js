import {deriveBuzzKey, sealAck, unsealBuzz} from '../protocol/buzzEnvelope';
import {decodeBuzzPayload} from '../protocol/buzzPayload';
import {
  CIPHER_NONCE_BYTES,
  MAX_BUZZES_PER_CONNECTION,
} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {assertValid, decodeOrNull} from '../protocol/protocolError';
import {decodeSummaryEnvelope} from '../protocol/summary';
import {createBoundedMap} from './boundedMap';
import {toPerson} from './peerPublisher';
import {URGENT_PRIORITY} from './taskQueue';
import {MAX_MESSAGE_ID_COUNT} from './tuning';

/**
 * Acknowledges every authentic buzz, and passes each message ID to `onBuzz` once.
 * A buzz that is not authentic closes its session.
 */
export function createBuzzReceiver({
  random,
  peers,
  getIdentity,
  verifySummary,
  getSharedSecret,
  onBuzz,
}) {
  const receivedMessages = createBoundedMap(MAX_MESSAGE_ID_COUNT);

  async function verifySender(session, summaryBytes) {
    const envelope = decodeSummaryEnvelope(summaryBytes);
    assertValid(
      envelope.ephemeralId === session.remote.ephemeralId,
      'Summary and HELLO name different IDs',
    );
    const sender = await verifySummary(envelope, URGENT_PRIORITY);
    assertValid(sender !== null, 'Summary of the sender is invalid');
    assertValid(!peers.isOutdated(sender), 'Summary of the sender is outdated');
    return sender;
  }

  function unsealForOwnIds(sealedBytes, key) {
    const {summary, previousId} = getIdentity();
    const tryUnseal = recipientId =>
      decodeOrNull(() => unsealBuzz(sealedBytes, {key, recipientId}));
    const buzz =
      tryUnseal(summary.ephemeralId) ?? (previousId && tryUnseal(previousId));
    assertValid(buzz, 'Buzz is not bound to the current or previous ID');
    return buzz;
  }

  function deliverBuzz(sender, {messageId, senderTag}, text) {
    const messageKey = sender.peerId + messageId;
    if (receivedMessages.has(messageKey)) {
      return;
    }
    receivedMessages.set(messageKey, true);
    peers.acceptSummary(sender, false);
    const person = toPerson(
      peers.findPeer(sender.peerId) ?? {summary: sender, card: sender.card},
    );
    onBuzz({messageId, person, senderTag, text});
  }

  async function receiveBuzz(session, {summaryBytes, sealedBytes}) {
    const {keyPair} = session.identity;
    const sender = await verifySender(session, summaryBytes);
    const sharedSecret = await getSharedSecret(keyPair, sender.publicKey);
    if (session.isClosed) {
      return;
    }
    const key = deriveBuzzKey({
      sharedSecret,
      senderPublicKey: sender.publicKey,
      recipientPublicKey: keyPair.publicKey,
    });
    const buzz = unsealForOwnIds(sealedBytes, key);
    const {from, text} = decodeBuzzPayload(buzz.payload);
    assertValid(from === sender.ephemeralId, 'Buzz names another sender');
    const nonce = random.getBytes(CIPHER_NONCE_BYTES);
    session.sendUrgently({
      type: MessageType.BUZZ_ACK,
      bytes: sealAck(buzz.messageId, {key, nonce}),
    });
    deliverBuzz(sender, buzz, text);
  }

  return {
    handleBuzz(session, message) {
      session.receivedBuzzCount += 1;
      assertValid(
        session.receivedBuzzCount <= MAX_BUZZES_PER_CONNECTION,
        'Buzz count exceeds MAX_BUZZES_PER_CONNECTION',
      );
      receiveBuzz(session, message).catch(session.closeAfterError);
    },
  };
}
