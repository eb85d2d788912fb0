import {
  MAX_RECEIVED_THUMBNAIL_BASE64_LENGTH,
  THUMBNAIL_SIDE_PX,
} from '../domain/limits';

// Changing a value in this file changes the wire format of docs/protocol.md.

export const PROTOCOL_VERSION = 1;
export const BUZZ_VERSION = 1;

// Field sizes.
export const SECRET_KEY_BYTES = 32;
export const PUBLIC_KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const EPHEMERAL_ID_BYTES = 4;
export const ID_NONCE_BYTES = 8;
export const PEER_ID_BYTES = 16;
export const THUMBNAIL_HASH_BYTES = 16;
export const MESSAGE_ID_BYTES = 16;
export const SENDER_TAG_BYTES = 16;
export const CIPHER_KEY_BYTES = 32;
export const CIPHER_NONCE_BYTES = 24;
export const CIPHER_TAG_BYTES = 16;
export const FRAME_HEADER_BYTES = 3;

// Maximum sizes of received data.
export const MAX_HELLO_BYTES = 64;
export const MAX_RECEIVED_THUMBNAIL_BYTES =
  (MAX_RECEIVED_THUMBNAIL_BASE64_LENGTH / 4) * 3;
export const MAX_RECEIVED_THUMBNAIL_SIDE_PX = 2 * THUMBNAIL_SIDE_PX;
export const MAX_SEALED_BUZZ_BYTES = 512;
export const MAX_WIFI_DIRECT_OFFER_BYTES = 96;

// Requests and responses.
export const MAX_REQUESTED_ID_COUNT = 256;
export const MAX_SUMMARIES_PER_RESPONSE = 32;
export const MAX_THUMBNAILS_PER_RESPONSE = 4;
export const MAX_REQUESTS_PER_CONNECTION = 64;
export const MAX_BUZZES_PER_CONNECTION = 4;
