import {addMissingPhoto} from '../people/addMissingPhoto';
import {peersChanged, selectPeersById} from './radarSlice';

/** Applies one batch of the engine's peer changes, and completes records whose photo arrived. */
export function applyPeerChanges(changes) {
  return async (dispatch, getState) => {
    const previousPeers = selectPeersById(getState());
    dispatch(peersChanged(changes));
    const peersWithNewPhoto = changes.updatedPeers.filter(
      ({peerId, card}) =>
        card.thumb && card.thumb !== previousPeers[peerId]?.card.thumb,
    );
    await Promise.all(
      peersWithNewPhoto.map(({peerId}) => dispatch(addMissingPhoto(peerId))),
    );
  };
}
