import {getAccount} from '../../database/accountRepository';
import {listBlocks} from '../../database/blockRepository';
import {listBuzzes} from '../../database/buzzRepository';
import {listContactPeerIds} from '../../database/contactRepository';
import {listProfiles} from '../../database/profileRepository';
import {accountLoaded} from '../account/accountSlice';
import {blocksLoaded} from '../blocks/blocksSlice';
import {buzzesLoaded} from '../buzzes/buzzesSlice';
import {savedPeerIdsLoaded} from '../contacts/contactsSlice';
import {refreshDevice} from '../device/deviceThunks';
import {ignoreStorageError} from '../ignoreStorageError';
import {selectHasProAccess} from '../pro/proSlice';
import {synchronizeProAccess} from '../pro/synchronizeProAccess';
import {profilesLoaded} from '../profiles/profilesSlice';
import {radarPaused} from '../radar/radarSlice';
import {clockCheckpointRestored} from '../time/timeSlice';
import {purgeExpiredRecords} from '../time/timeThunks';
import {
  stateCleared,
  loadingFailed,
  loadingFinished,
  loadingStarted,
} from './appSlice';
import {selectLoadedAccountId} from './selectLoadedAccountId';

function loadStoredData() {
  return async (dispatch, getState, {clock, database}) => {
    const account = (await database.open()) ? await getAccount(database) : null;
    if (!account) {
      return;
    }
    dispatch(profilesLoaded(await listProfiles(database)));
    dispatch(blocksLoaded(await listBlocks(database)));
    dispatch(buzzesLoaded(await listBuzzes(database)));
    dispatch(savedPeerIdsLoaded(await listContactPeerIds(database)));
    dispatch(
      clockCheckpointRestored({
        checkpointAt: account.clockCheckpointAt,
        monotonicMs: clock.getMonotonicTimeMs(),
      }),
    );
    dispatch(accountLoaded(account));

    // A full disk must not lock the user out of their data; the next tick retries this write.
    await dispatch(synchronizeProAccess()).catch(ignoreStorageError);
    if (account.isBackgroundRadarActive && selectHasProAccess(getState())) {
      dispatch(radarPaused());
    }
  };
}

/** Opens the stored data. Also serves Retry on the recovery screen. Never erases anything. */
export function loadApp() {
  return async (dispatch, getState) => {
    dispatch(loadingStarted());
    try {
      await Promise.all([
        dispatch(refreshDevice()),
        dispatch(loadStoredData()),
      ]);
    } catch {
      dispatch(loadingFailed());
      return;
    }
    dispatch(loadingFinished());
    // Deleting a day's photos is slow, and selectors hide what has expired, so screens do not wait.
    if (selectLoadedAccountId(getState())) {
      await dispatch(purgeExpiredRecords()).catch(ignoreStorageError);
    }
  };
}

/**
 * Removes everything that the app has stored. If one removal fails, the others still happen, and
 * the recovery screen follows.
 */
export function deleteAllData() {
  return async (
    dispatch,
    getState,
    {database, notifications, temporaryFiles},
  ) => {
    // The radio stops as soon as the status is not 'ready'.
    dispatch(loadingStarted());
    const [erasure] = await Promise.allSettled([database.erase()]);
    const removals = await Promise.allSettled([
      temporaryFiles.removeAll(),
      notifications.cancelAll(),
    ]);
    dispatch(stateCleared());
    const hasFailed = [erasure, ...removals].some(
      ({status}) => status === 'rejected',
    );
    dispatch(hasFailed ? loadingFailed() : loadingFinished());
  };
}
