import {
  insertBuzz,
  listBuzzHeaders,
  updateBuzzStatus,
} from '../../database/buzzRepository';
import {findBlock} from '../../domain/block';
import {getSendLimit} from '../../domain/buzzLimit';
import {normalizeBuzzText} from '../../domain/buzzText';
import {getExpiryTime} from '../../domain/expiry';
import {getPerson} from '../../domain/person';
import {selectBlocks} from '../blocks/blocksSlice';
import {ignoreStorageError} from '../ignoreStorageError';
import {PRO_REQUIRED, checkProAccess} from '../pro/checkProAccess';
import {selectPeer} from '../radar/radarSlice';
import {runTimedTransaction} from '../time/timeThunks';
import {buzzAdded, buzzesUpdated} from './buzzesSlice';

const CHANGES_BY_ENGINE_RESULT = {
  delivered: {status: 'delivered', usesQuota: true},
  unacknowledged: {status: 'failed', usesQuota: true},
  not_connected: {status: 'failed', usesQuota: false},
};

function createBuzz(peer, text, id, nowMs) {
  return {
    ...getPerson(peer),
    id,
    direction: 'out',
    senderTag: null,
    text,
    at: nowMs,
    expiresAt: getExpiryTime(nowMs),
    status: 'sent',
    usesQuota: true,
    isRead: true,
  };
}

/**
 * Sends `input` to a peer in range. Resolves `{status}` with 'delivered' or 'failed'. A refusal
 * resolves `{error}` with 'pro_required', 'empty', 'too_long' or 'out_of_range', or with
 * 'peer_limit' or 'hourly_limit' and `waitMinutes`.
 */
export function sendBuzz(peerId, input) {
  return async (dispatch, getState, {database, engine, generateId}) => {
    if (!dispatch(checkProAccess())) {
      return PRO_REQUIRED;
    }
    const {value: text, error} = normalizeBuzzText(input);
    if (error) {
      return {error};
    }
    const peer = selectPeer(getState(), peerId);
    if (!peer?.isConnectable || findBlock(selectBlocks(getState()), peer)) {
      return {error: 'out_of_range'};
    }

    async function storeBuzz(transaction, nowMs) {
      const buzzes = await listBuzzHeaders(transaction);
      const limit = getSendLimit(buzzes, peerId, nowMs);
      if (limit) {
        return {limit};
      }
      const buzz = createBuzz(peer, text, generateId(), nowMs);
      await insertBuzz(transaction, buzz);
      return {buzz};
    }

    const {buzz, limit} = await dispatch(runTimedTransaction(storeBuzz));
    if (limit) {
      return limit;
    }
    dispatch(buzzAdded({buzz}));

    const changes =
      CHANGES_BY_ENGINE_RESULT[await engine.sendBuzz({peerId, text})];
    // The outcome is reported even if it cannot be stored; the next start shows it as failed.
    await updateBuzzStatus(database, buzz.id, changes).catch(
      ignoreStorageError,
    );
    dispatch(buzzesUpdated({buzzIds: [buzz.id], changes}));
    return {status: changes.status};
  };
}
