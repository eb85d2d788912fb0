import {addBuzzThumbnail} from '../../database/buzzRepository';
import {addContactThumbnail} from '../../database/contactRepository';
import {selectLatestBuzz} from '../buzzes/buzzesSlice';
import {selectIsPeerSaved} from '../contacts/contactsSlice';
import {selectPeer} from '../radar/radarSlice';
import {photoAdded} from './photoAdded';

/** Adds the photo of a peer in range to their contact and buzzes, if those were stored without it. */
export function addMissingPhoto(peerId) {
  return async (dispatch, getState, {database}) => {
    const state = getState();
    const peer = selectPeer(state, peerId);
    const hasRecords =
      selectIsPeerSaved(state, peerId) || selectLatestBuzz(state, peerId);
    if (!peer?.card.thumb || !hasRecords) {
      return;
    }
    await database.transaction(async transaction => {
      await addContactThumbnail(transaction, peer);
      await addBuzzThumbnail(transaction, peer);
    });
    dispatch(photoAdded(peer));
  };
}
