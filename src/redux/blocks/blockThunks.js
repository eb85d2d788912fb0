import {
  deleteBlock,
  listBlocks,
  replaceBlock,
  updateBlockSenderTag,
} from '../../database/blockRepository';
import {findSenderTag} from '../../database/buzzRepository';
import {createBlock} from '../../domain/block';
import {findPerson} from '../people/peopleThunks';
import {blocksLoaded, selectBlocks} from './blocksSlice';

function changeBlocks(change) {
  return async (dispatch, getState, {database}) => {
    const blocks = await database.transaction(async transaction => {
      await change(transaction);
      return listBlocks(transaction);
    });
    dispatch(blocksLoaded(blocks));
    return {};
  };
}

/** Hides a person from Radar, History and buzzes. Resolves `{}` or `{error: 'not_found'}`. */
export function blockPerson(peerId) {
  return async (dispatch, getState, {clock}) => {
    const person = await dispatch(findPerson(peerId));
    if (!person) {
      return {error: 'not_found'};
    }
    return dispatch(
      changeBlocks(async transaction => {
        const senderTag =
          (await findSenderTag(transaction, peerId)) ??
          selectBlocks(getState()).find(block => block.peerId === peerId)
            ?.senderTag ??
          null;
        const block = createBlock(person, senderTag, clock.getTimeMs());
        await replaceBlock(transaction, block);
      }),
    );
  };
}

export function unblockPerson(peerId) {
  return changeBlocks(transaction => deleteBlock(transaction, peerId));
}

/** Stores the tag of a blocked sender, so the block holds after their rename or profile switch. */
export function saveBlockSenderTag(peerId, senderTag) {
  return changeBlocks(transaction =>
    updateBlockSenderTag(transaction, peerId, senderTag),
  );
}
