import {concatBytes} from '@noble/hashes/utils.js';
import {getChunkSize} from '../domain/radio';
import {createByteReader, encodeUnsigned} from './binary';
import {FRAME_HEADER_BYTES} from './limits';
import {
  assertValidHeader,
  decodeMessageBody,
  encodeMessageBody,
} from './messages';

/** Returns the frame of `message`: type (1 byte), body length (2 bytes), body. */
export function encodeFrame(message) {
  const body = encodeMessageBody(message);
  return concatBytes(
    encodeUnsigned(message.type, 1),
    encodeUnsigned(body.length, 2),
    body,
  );
}

/** Splits `bytes` into the chunks that a connection with `mtu` carries. */
export function splitIntoChunks(bytes, mtu) {
  const chunkSize = getChunkSize(mtu);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    chunks.push(bytes.slice(offset, offset + chunkSize));
  }
  return chunks;
}

/**
 * Returns `decodeChunk(chunk)`, which calls `onMessage` for each frame that `chunk` completes.
 * Frames may start and end anywhere in a chunk. It allocates a body only after checking its
 * length, and throws a `ProtocolError` for an invalid frame, after which it must not be called.
 */
export function createFrameDecoder(onMessage) {
  const header = new Uint8Array(FRAME_HEADER_BYTES);
  let type;
  let buffer = header;
  let filledCount = 0;

  function completeBuffer() {
    filledCount = 0;
    if (buffer === header) {
      const reader = createByteReader(header);
      type = reader.readUnsigned(1);
      const length = reader.readUnsigned(2);
      assertValidHeader(type, length);
      buffer = new Uint8Array(length);
    } else {
      const body = buffer;
      buffer = header;
      onMessage(decodeMessageBody(type, body));
    }
  }

  return function decodeChunk(chunk) {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + buffer.length - filledCount);
      buffer.set(part, filledCount);
      filledCount += part.length;
      offset += part.length;
      // An empty body is complete as soon as its header is.
      while (filledCount === buffer.length) {
        completeBuffer();
      }
    }
  };
}
