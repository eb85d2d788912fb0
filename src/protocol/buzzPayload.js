import {z} from 'zod';
import {normalizeBuzzText} from '../domain/buzzText';
import {encodeUtf8} from '../domain/bytes';
import {decodeJson} from './binary';
import {BUZZ_VERSION} from './limits';
import {assertValid} from './protocolError';

const buzzSchema = z.object({
  v: z.literal(BUZZ_VERSION),
  type: z.literal('buzz'),
  from: z.string(),
  text: z.string(),
  at: z.number(),
});

/** `from` is the sender's ephemeral ID, and `at` is its time in epoch seconds. */
export function encodeBuzzPayload({from, text, at}) {
  const wireBuzz = {v: BUZZ_VERSION, type: 'buzz', from, text, at};
  return encodeUtf8(JSON.stringify(wireBuzz));
}

/** Returns `{from, text, at}` with normalized `text`, or throws a `ProtocolError`. */
export function decodeBuzzPayload(bytes) {
  const wireBuzz = decodeJson(bytes, buzzSchema);
  const text = normalizeBuzzText(wireBuzz.text).value;
  assertValid(text !== undefined, 'Buzz text is empty or too long');
  return {from: wireBuzz.from, text, at: wireBuzz.at};
}
