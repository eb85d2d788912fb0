import {createSampleConfiguration} from '../../../dev/web/people/startSamplePerson';
import {replaceBlock} from '../../../src/database/blockRepository';
import {replaceContact} from '../../../src/database/contactRepository';
import {replaceEncounter} from '../../../src/database/encounterRepository';
import {createBlock} from '../../../src/domain/block';
import {decodeBase64} from '../../../src/domain/bytes';
import {getExpiryTime} from '../../../src/domain/expiry';
import {
  ENCOUNTER_LIFETIME_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../src/domain/limits';
import {deriveKeyPair} from '../../../src/protocol/identity';
import {computeThumbnailHash} from '../../../src/protocol/thumbnail';
import {resolveCards} from './resolveCards';

const POSITION = {lat: 52.5208, lng: 13.4094, accuracyM: 12};
const RECORD_INTERVAL_MS = 25 * HOUR_MS;
const NEWEST_ENCOUNTER_AGE_MS = 8 * MINUTE_MS;
const OLDEST_ENCOUNTER_AGE_MS = ENCOUNTER_LIFETIME_MS - 38 * MINUTE_MS;

/** Resolves the person that the engine reports for `sampleCard`, with the same `peerId`. */
async function createPerson(sampleCard) {
  const {card, secretKey, sequenceNumber} =
    await createSampleConfiguration(sampleCard);
  return {
    peerId: deriveKeyPair(secretKey).peerId,
    card: {...card, ephemeralId: '0a1b2c3d'},
    sequenceNumber,
    thumbnailHash: card.thumb && computeThumbnailHash(decodeBase64(card.thumb)),
  };
}

/** Returns a thunk that writes past records, which no sequence of user actions can create quickly. */
export function seedRecords({contacts, history, blocks, isPro}) {
  return (dispatch, getState, {clock, database, generateId}) =>
    database.transaction(async transaction => {
      const nowMs = clock.getTimeMs();
      const getRecordTime = index =>
        nowMs - HOUR_MS - index * RECORD_INTERVAL_MS;

      for (const [index, card] of resolveCards(contacts).entries()) {
        await replaceContact(transaction, {
          ...(await createPerson(card)),
          id: generateId(),
          note: card.note ?? '',
          savedAt: getRecordTime(index),
          metAt: getRecordTime(index),
          position: (card.hasPosition ?? isPro) ? POSITION : null,
        });
      }

      const historyCards = resolveCards(history);
      const ageStepMs =
        (OLDEST_ENCOUNTER_AGE_MS - NEWEST_ENCOUNTER_AGE_MS) /
        Math.max(1, historyCards.length - 1);
      for (const [index, card] of historyCards.entries()) {
        const seenAt = Math.round(
          nowMs - NEWEST_ENCOUNTER_AGE_MS - index * ageStepMs,
        );
        await replaceEncounter(transaction, {
          ...(await createPerson(card)),
          id: generateId(),
          firstSeenAt: seenAt,
          lastSeenAt: seenAt,
          expiresAt: getExpiryTime(seenAt),
          position: POSITION,
        });
      }

      for (const [index, card] of resolveCards(blocks).entries()) {
        await replaceBlock(
          transaction,
          createBlock(await createPerson(card), null, getRecordTime(index)),
        );
      }
    });
}
