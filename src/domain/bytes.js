import {Buffer} from 'buffer';

// Hermes has no `TextDecoder`, so every conversion uses the `buffer` package.

export function encodeUtf8(text) {
  return new Uint8Array(Buffer.from(text, 'utf8'));
}

export function decodeUtf8(bytes) {
  return Buffer.from(bytes).toString('utf8');
}

export function encodeBase64(bytes) {
  return Buffer.from(bytes).toString('base64');
}

export function decodeBase64(text) {
  return new Uint8Array(Buffer.from(text, 'base64'));
}
