import {findContactByPeerId} from '../../database/contactRepository';
import {findEncountersByPeerIds} from '../../database/encounterRepository';
import {isExpired} from '../../domain/expiry';
import {getPerson} from '../../domain/person';
import {selectLatestBuzz} from '../buzzes/buzzesSlice';
import {checkProAccess} from '../pro/checkProAccess';
import {selectPeer} from '../radar/radarSlice';
import {readClock} from '../time/timeThunks';
import {personOpened, selectOpenPerson} from './peopleSlice';

/** Resolves the encounter with `peerId` that the account may read now, or null. */
export function findEncounter(peerId) {
  return async (dispatch, getState, {database}) => {
    if (!dispatch(checkProAccess())) {
      return null;
    }
    const [encounter] = await findEncountersByPeerIds(database, [peerId]);
    const {recordTimeMs} = dispatch(readClock());
    return encounter && !isExpired(encounter, recordTimeMs) ? encounter : null;
  };
}

/** Resolves the freshest known person with `peerId` and their `lastSeenAt`, or null. */
export function findPerson(peerId) {
  return async (dispatch, getState, {database}) => {
    const record =
      selectPeer(getState(), peerId) ??
      selectOpenPerson(getState(), peerId) ??
      (await dispatch(findEncounter(peerId))) ??
      selectLatestBuzz(getState(), peerId) ??
      (await findContactByPeerId(database, peerId));
    if (!record) {
      return null;
    }
    return {
      ...getPerson(record),
      lastSeenAt: record.lastSeenAt ?? record.at ?? record.metAt,
    };
  };
}

/**
 * Loads the snapshot for Peer Detail; `personClosed` releases it.
 * Resolves `{}`, or `{error: 'not_found'}` when no record of `peerId` is left.
 */
export function openPerson(peerId) {
  return async dispatch => {
    const person = await dispatch(findPerson(peerId));
    if (!person) {
      return {error: 'not_found'};
    }
    dispatch(personOpened(person));
    return {};
  };
}
