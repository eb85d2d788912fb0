import {insertRow} from './rows';

/** Inserts `block` in place of any block with the same `peerId`. */
export function replaceBlock(database, block) {
  const row = {
    peer_id: block.peerId,
    ephemeral_id: block.ephemeralId,
    username_hash: block.usernameHash,
    photo_hash: block.photoHash,
    sender_tag: block.senderTag,
    display_name: block.displayName,
    at: block.at,
  };
  return insertRow(database, 'blocks', row, 'INSERT OR REPLACE');
}

/** Returns all blocks, newest first. */
export async function listBlocks(database) {
  const {rows} = await database.execute(
    'SELECT * FROM blocks ORDER BY at DESC',
  );
  return rows.map(row => ({
    peerId: row.peer_id,
    ephemeralId: row.ephemeral_id,
    usernameHash: row.username_hash,
    photoHash: row.photo_hash,
    senderTag: row.sender_tag,
    displayName: row.display_name,
    at: row.at,
  }));
}

export async function updateBlockSenderTag(database, peerId, senderTag) {
  await database.execute('UPDATE blocks SET sender_tag = ? WHERE peer_id = ?', [
    senderTag,
    peerId,
  ]);
}

export async function deleteBlock(database, peerId) {
  await database.execute('DELETE FROM blocks WHERE peer_id = ?', [peerId]);
}
