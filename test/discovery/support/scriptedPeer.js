import {ignoreExpectedError} from '../../../src/discovery/expectedErrors';
import {ScanMode} from '../../../src/domain/radio';
import {
  computeSharedSecret,
  deriveBuzzKey,
  sealBuzz,
} from '../../../src/protocol/buzzEnvelope';
import {encodeBuzzPayload} from '../../../src/protocol/buzzPayload';
import {
  createFrameDecoder,
  encodeFrame,
  splitIntoChunks,
} from '../../../src/protocol/framing';
import {derivePeerId} from '../../../src/protocol/identity';
import {MessageType} from '../../../src/protocol/messages';
import {getKeyPair} from '../../protocol/fixtures';

const CONNECT_TIMEOUT_MS = 1000;
const END_OF_RESPONSE = {type: MessageType.END_OF_RESPONSE};

export function buildHello({ephemeralId, publicKey}) {
  return {
    type: MessageType.HELLO,
    ephemeralId,
    peerId: derivePeerId(publicKey),
  };
}

/**
 * Returns a BUZZ with the summary envelope `summary`, encrypted with the key of `senderName` for
 * the key of `recipientName` and bound to `recipientId`.
 */
export function buildBuzz({
  summary,
  senderName,
  recipientName,
  recipientId,
  messageId = '11'.repeat(16),
  from = summary.ephemeralId,
  payload = encodeBuzzPayload({from, text: 'Hello', at: 0}),
}) {
  const recipientPublicKey = getKeyPair(recipientName).publicKey;
  const {secretKey} = getKeyPair(senderName);
  const key = deriveBuzzKey({
    sharedSecret: computeSharedSecret(secretKey, recipientPublicKey),
    senderPublicKey: summary.publicKey,
    recipientPublicKey,
  });
  return {
    type: MessageType.BUZZ,
    summaryBytes: summary.bytes,
    sealedBytes: sealBuzz(
      {messageId, senderTag: '22'.repeat(16), payload},
      {key, nonce: new Uint8Array(24), recipientId},
    ),
  };
}

/**
 * Returns a script that greets as `summary` and requests nothing. It answers a request with the
 * items of `getItems[type](request)`; by default it serves `summary` only, and answers a
 * ROTATION_REQUEST like a SUMMARY_REQUEST.
 */
export function createServingScript(summary, getItems = {}) {
  const responders = {
    [MessageType.SUMMARY_REQUEST]: ({ephemeralIds}) =>
      ephemeralIds.includes(summary.ephemeralId)
        ? [{type: MessageType.SUMMARY, bytes: summary.bytes}]
        : [],
    [MessageType.ROTATION_REQUEST]: request =>
      responders[MessageType.SUMMARY_REQUEST](request),
    [MessageType.THUMBNAIL_REQUEST]: () => [],
    [MessageType.WIFI_DIRECT_QUERY]: () => [],
    ...getItems,
  };
  return {
    greeting: [buildHello(summary), {type: MessageType.DONE}],
    respond: message =>
      message.type in responders
        ? [...responders[message.type](message), END_OF_RESPONSE]
        : [],
  };
}

/** Runs `script` on `connection`. A script sends messages, or raw bytes as a `Uint8Array`. */
function runScript(connection, {greeting = [], respond = () => []}) {
  const link = {messages: [], isClosed: false, send};
  const decodeChunk = createFrameDecoder(message => {
    link.messages.push(message);
    send(...respond(message));
  });
  let lastOperation = Promise.resolve()
    .then(() =>
      connection.open({
        onChunk: decodeChunk,
        onClose: () => (link.isClosed = true),
      }),
    )
    .catch(ignoreExpectedError);

  function send(...items) {
    const chunks = () =>
      items
        .map(item => (item instanceof Uint8Array ? item : encodeFrame(item)))
        .flatMap(bytes => splitIntoChunks(bytes, connection.mtu));
    lastOperation = lastOperation
      .then(() => connection.send(chunks()))
      .catch(ignoreExpectedError);
  }

  send(...greeting);
  return link;
}

/** Returns a radio in `room` that follows scripts in place of the engine. */
export function createScriptedPeer(room, radioOptions) {
  const radio = room.medium.addRadio(radioOptions);
  const handlesById = new Map();
  const incomingLinks = [];
  radio.startScan({
    mode: ScanMode.FOREGROUND,
    onSighting: ({handle, ephemeralId}) => handlesById.set(ephemeralId, handle),
    onError: ignoreExpectedError,
  });

  return {
    radio,
    incomingLinks,

    /** The default script accepts a connection and then sends nothing. */
    advertise: (ephemeralId, script = {}) =>
      radio.startAdvertising({
        ephemeralId,
        onConnection: connection =>
          incomingLinks.push(runScript(connection, script)),
      }),

    /** Advances time until the link to `phone` is established, and returns it. */
    async connectTo(phone, script = {}) {
      while (!handlesById.has(phone.getEphemeralId())) {
        await room.advance(100);
      }
      const handle = handlesById.get(phone.getEphemeralId());
      const attempt = radio.connect(handle, CONNECT_TIMEOUT_MS);
      const link = attempt.promise.then(connection =>
        runScript(connection, script),
      );
      await room.advance(100);
      return link;
    },
  };
}

/** Returns the messages of `type` that `link` has received. */
export function listMessages(link, type) {
  return link.messages.filter(message => message.type === type);
}
