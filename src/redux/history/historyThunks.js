import {
  deleteAllEncounters,
  deleteEncounterRow,
  listEncounters,
} from '../../database/encounterRepository';
import {ignoreStorageError} from '../ignoreStorageError';
import {createListThunks} from '../pagedList';
import {PRO_REQUIRED, checkProAccess} from '../pro/checkProAccess';
import {selectPeer, selectPeersById} from '../radar/radarSlice';
import {purgeExpiredRecords} from '../time/timeThunks';
import {
  encounterDeleted,
  historyCleared,
  historySlice,
  peersDismissed,
  selectHistoryList,
} from './historySlice';

const {loadFirstPage, loadNextPage} = createListThunks({
  actions: historySlice.actions,
  selectList: selectHistoryList,
  listRecords: listEncounters,
  timeKey: 'firstSeenAt',
  // If the purge fails, `selectEncounters` still hides what has expired.
  prepareRecords: dispatch =>
    dispatch(purgeExpiredRecords()).catch(ignoreStorageError),
});

export const loadMoreHistory = loadNextPage;

/**
 * Purges, then loads the first page for `query`. `historyClosed` releases the list.
 * Resolves `{}` or `{error: 'pro_required'}`.
 */
export function loadHistory(query) {
  return async dispatch => {
    if (!dispatch(checkProAccess())) {
      return PRO_REQUIRED;
    }
    await dispatch(loadFirstPage(query));
    return {};
  };
}

export function deleteEncounter({id, peerId}) {
  return async (dispatch, getState, {database}) => {
    if (selectPeer(getState(), peerId)) {
      dispatch(peersDismissed([peerId]));
    }
    await deleteEncounterRow(database, id);
    dispatch(encounterDeleted(id));
    return {};
  };
}

export function clearHistory() {
  return async (dispatch, getState, {database}) => {
    dispatch(peersDismissed(Object.keys(selectPeersById(getState()))));
    await deleteAllEncounters(database);
    dispatch(historyCleared());
    return {};
  };
}
