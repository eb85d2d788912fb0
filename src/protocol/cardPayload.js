import {z} from 'zod';
import {encodeUtf8} from '../domain/bytes';
import {CARD_VERSION, fromWireCard, toWireCard} from '../domain/card';
import {
  FIELD_TYPES,
  normalizeFieldValue,
  normalizeUsername,
} from '../domain/fieldValue';
import {isKnownInterest} from '../domain/interests';
import {
  MAX_CARD_BYTES,
  MAX_FIELD_COUNT,
  MAX_INTEREST_COUNT,
  MAX_RECEIVED_THUMBNAIL_BASE64_LENGTH,
} from '../domain/limits';
import {decodeJson} from './binary';
import {assertValid} from './protocolError';

// List items stay unknown here, because one invalid item must not reject the card.
const cardSchema = z.object({
  v: z.literal(CARD_VERSION),
  eid: z.string(),
  u: z.string(),
  i: z.array(z.unknown()),
  f: z.array(z.unknown()),
  th: z.string().max(MAX_RECEIVED_THUMBNAIL_BASE64_LENGTH).optional(),
});

function selectValidInterests(interests) {
  const knownInterests = interests.filter(
    interest => typeof interest === 'string' && isKnownInterest(interest),
  );
  return [...new Set(knownInterests)].slice(0, MAX_INTEREST_COUNT);
}

function selectValidFields(wireFields) {
  return wireFields
    .filter(
      field => FIELD_TYPES.includes(field?.t) && typeof field.v === 'string',
    )
    .slice(0, MAX_FIELD_COUNT)
    .map(({t, v}) => ({t, v: normalizeFieldValue(t, v).value}))
    .filter(field => field.v !== undefined);
}

/** Returns the UTF-8 JSON of the wire form of `card`. */
export function encodeCard(card) {
  return encodeUtf8(JSON.stringify(toWireCard(card)));
}

/**
 * Returns the card in `bytes` after applying the rules for the user's own profile.
 * Drops invalid fields and unknown keys, types and interests.
 * Throws a `ProtocolError` for an invalid size, version, structure or username.
 */
export function decodeCard(bytes) {
  assertValid(bytes.length <= MAX_CARD_BYTES, 'Card exceeds MAX_CARD_BYTES');
  const wireCard = decodeJson(bytes, cardSchema);
  const username = normalizeUsername(wireCard.u).value;
  assertValid(username !== undefined, 'Card has an invalid username');
  return fromWireCard({
    ...wireCard,
    u: username,
    i: selectValidInterests(wireCard.i),
    f: selectValidFields(wireCard.f),
  });
}

/** Loads the phone number and URL libraries, which the first received card would otherwise do. */
export function warmUpCardDecoder() {
  selectValidFields([
    {t: 'whatsapp', v: '+12025550143'},
    {t: 'website', v: 'https://example.com'},
  ]);
}
