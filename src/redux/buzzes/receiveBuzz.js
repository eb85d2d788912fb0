import {
  deleteExcessReceivedBuzzes,
  insertBuzz,
  listBuzzHeaders,
  markBuzzRowsRead,
} from '../../database/buzzRepository';
import {findBlock} from '../../domain/block';
import {exceedsReceiveLimit} from '../../domain/buzzLimit';
import {getExpiryTime} from '../../domain/expiry';
import {MAX_RECEIVED_BUZZ_COUNT} from '../../domain/limits';
import {getPerson} from '../../domain/person';
import {selectBuzzAudience} from '../account/accountSlice';
import {saveBlockSenderTag} from '../blocks/blockThunks';
import {selectBlocks} from '../blocks/blocksSlice';
import {selectIsPeerSaved} from '../contacts/contactsSlice';
import {selectIsForeground} from '../device/deviceSlice';
import {runTimedTransaction} from '../time/timeThunks';
import {
  buzzAdded,
  buzzAlerted,
  buzzesUpdated,
  selectRecentBuzzes,
} from './buzzesSlice';

function selectIsInAudience(state, peerId) {
  const audience = selectBuzzAudience(state);
  return (
    audience === 'everyone' ||
    (audience === 'contacts' && selectIsPeerSaved(state, peerId))
  );
}

function createBuzz({person, senderTag, text}, id, nowMs) {
  return {
    ...getPerson(person),
    id,
    direction: 'in',
    senderTag,
    text,
    at: nowMs,
    expiresAt: getExpiryTime(nowMs),
    status: 'received',
    usesQuota: false,
    isRead: false,
  };
}

/** Stores and announces an authentic buzz, unless it is blocked, muted or over the limits. */
export function receiveBuzz(message) {
  return async (dispatch, getState, {generateId}) => {
    // The checks run inside the transaction, so a block or setting that was being written applies.
    async function storeBuzz(transaction, nowMs) {
      const buzz = createBuzz(message, generateId(), nowMs);
      const block = findBlock(selectBlocks(getState()), buzz);
      if (
        block ||
        !selectIsInAudience(getState(), buzz.peerId) ||
        exceedsReceiveLimit(await listBuzzHeaders(transaction), buzz, nowMs)
      ) {
        return {block};
      }
      await insertBuzz(transaction, buzz);
      const deletedIds = await deleteExcessReceivedBuzzes(
        transaction,
        MAX_RECEIVED_BUZZ_COUNT,
      );
      return {buzz, deletedIds};
    }

    const {block, buzz, deletedIds} = await dispatch(
      runTimedTransaction(storeBuzz),
    );
    if (block && block.senderTag !== message.senderTag) {
      await dispatch(saveBlockSenderTag(block.peerId, message.senderTag));
    }
    if (buzz) {
      dispatch(buzzAdded({buzz, deletedIds}));
      dispatch(
        buzzAlerted({
          buzzId: buzz.id,
          isBannerVisible: selectIsForeground(getState()),
        }),
      );
    }
  };
}

/** Marks the received buzzes as read: those from `peerId` if given, and otherwise all. */
export function markBuzzesRead(peerId) {
  return async (dispatch, getState, {database}) => {
    const buzzIds = selectRecentBuzzes(getState())
      .filter(buzz => !buzz.isRead && (!peerId || buzz.peerId === peerId))
      .map(buzz => buzz.id);
    if (buzzIds.length > 0) {
      await markBuzzRowsRead(database, buzzIds);
      dispatch(buzzesUpdated({buzzIds, changes: {isRead: true}}));
    }
  };
}
