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
import {readRecordTime} from '../time/timeThunks';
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

/** Stores and announces an authentic buzz, unless it is blocked, muted or over the limits. */
export function receiveBuzz({person, senderTag, text}) {
  return async (dispatch, getState, {database, generateId}) => {
    const block = findBlock(selectBlocks(getState()), {...person, senderTag});
    if (block && block.senderTag !== senderTag) {
      await dispatch(saveBlockSenderTag(block.peerId, senderTag));
    }
    if (block || !selectIsInAudience(getState(), person.peerId)) {
      return;
    }

    const at = await dispatch(readRecordTime());
    const buzz = {
      ...getPerson(person),
      id: generateId(),
      direction: 'in',
      senderTag,
      text,
      at,
      expiresAt: getExpiryTime(at),
      status: 'received',
      usesQuota: false,
      isRead: false,
    };
    const deletedIds = await database.transaction(async transaction => {
      if (exceedsReceiveLimit(await listBuzzHeaders(transaction), buzz, at)) {
        return null;
      }
      await insertBuzz(transaction, buzz);
      return deleteExcessReceivedBuzzes(transaction, MAX_RECEIVED_BUZZ_COUNT);
    });
    if (deletedIds) {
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
