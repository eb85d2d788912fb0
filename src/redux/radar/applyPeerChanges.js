import {addMissingPhoto} from '../people/addMissingPhoto';
import {peersChanged, selectPeersById} from './radarSlice';

/** Applies one batch of the engine's peer changes, and completes records whose photo arrived. */
export function applyPeerChanges(changes) {
  return async (dispatch, getState) => {
    const previousPeers = selectPeersById(getState());
    dispatch(peersChanged(changes));
    for (const peer of changes.updatedPeers) {
      if (
        peer.card.thumb &&
        peer.card.thumb !== previousPeers[peer.peerId]?.card.thumb
      ) {
        await dispatch(addMissingPhoto(peer.peerId));
      }
    }
  };
}
