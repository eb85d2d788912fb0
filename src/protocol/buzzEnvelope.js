import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {ed25519, x25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {encodeUtf8} from '../domain/bytes';
import {createByteReader} from './binary';
import {
  CIPHER_KEY_BYTES,
  CIPHER_NONCE_BYTES,
  MESSAGE_ID_BYTES,
  SENDER_TAG_BYTES,
} from './limits';
import {ProtocolError} from './protocolError';

const KEY_CONTEXT = encodeUtf8('hereabouts/1/buzz-key');
const BUZZ_CONTEXT = encodeUtf8('hereabouts/1/buzz');
const ACK_CONTEXT = encodeUtf8('hereabouts/1/buzz-ack');

function seal(key, nonce, associatedData, plaintext) {
  const cipher = xchacha20poly1305(key, nonce, associatedData);
  return concatBytes(nonce, cipher.encrypt(plaintext));
}

function unseal(key, associatedData, sealedBytes) {
  const reader = createByteReader(sealedBytes);
  const nonce = reader.readBytes(CIPHER_NONCE_BYTES);
  const cipher = xchacha20poly1305(key, nonce, associatedData);
  try {
    return cipher.decrypt(reader.readRemainder());
  } catch {
    throw new ProtocolError('Ciphertext is not authentic');
  }
}

/** Returns the X25519 secret of two Ed25519 profile keys. One curve operation. */
export function computeSharedSecret(secretKey, remotePublicKey) {
  return x25519.getSharedSecret(
    ed25519.utils.toMontgomerySecret(secretKey),
    ed25519.utils.toMontgomery(remotePublicKey),
  );
}

/** The key differs by direction, so a buzz cannot be reflected to its sender. */
export function deriveBuzzKey({
  sharedSecret,
  senderPublicKey,
  recipientPublicKey,
}) {
  const info = concatBytes(KEY_CONTEXT, senderPublicKey, recipientPublicKey);
  return hkdf(sha256, sharedSecret, undefined, info, CIPHER_KEY_BYTES);
}

/** Returns a hex tag that is equal for all profiles of one install and one recipient. */
export function computeSenderTag(installSecretHex, recipientPublicKey) {
  const digest = hmac(sha256, hexToBytes(installSecretHex), recipientPublicKey);
  return bytesToHex(digest.subarray(0, SENDER_TAG_BYTES));
}

/** Encrypts a buzz and binds it to `recipientId`, an ephemeral ID. `nonce` must be random. */
export function sealBuzz(
  {messageId, senderTag, payload},
  {key, nonce, recipientId},
) {
  return seal(
    key,
    nonce,
    concatBytes(BUZZ_CONTEXT, hexToBytes(recipientId)),
    concatBytes(hexToBytes(messageId), hexToBytes(senderTag), payload),
  );
}

/** Returns `{messageId, senderTag, payload}`, or throws a `ProtocolError`. */
export function unsealBuzz(sealedBytes, {key, recipientId}) {
  const associatedData = concatBytes(BUZZ_CONTEXT, hexToBytes(recipientId));
  const reader = createByteReader(unseal(key, associatedData, sealedBytes));
  return {
    messageId: reader.readHex(MESSAGE_ID_BYTES),
    senderTag: reader.readHex(SENDER_TAG_BYTES),
    payload: reader.readRemainder(),
  };
}

/** `key` is the key of the acknowledged buzz. `nonce` must be random. */
export function sealAck(messageId, {key, nonce}) {
  return seal(key, nonce, ACK_CONTEXT, hexToBytes(messageId));
}

/** Returns the acknowledged message ID, or throws a `ProtocolError`. */
export function unsealAck(sealedBytes, key) {
  return bytesToHex(unseal(key, ACK_CONTEXT, sealedBytes));
}
