import {createAction} from '@reduxjs/toolkit';

/** The photo of `payload`, a person, was added to their stored contact and buzzes. */
export const photoAdded = createAction('people/photoAdded');

/** Reducer step: gives the photo of `person` to those of the draft `records` that announced it. */
export function applyPhoto(records, person) {
  for (const record of records) {
    if (
      record.peerId === person.peerId &&
      record.thumbnailHash === person.thumbnailHash
    ) {
      record.card.thumb = person.card.thumb;
    }
  }
}
