import {buildSearchText} from '../domain/search';
import {
  addMissingThumbnail,
  deleteRows,
  findRows,
  insertRow,
  listRowPage,
  readPerson,
  readPosition,
  toPersonColumns,
  toPositionColumns,
} from './rows';

function readContact(row) {
  return {
    ...readPerson(row),
    id: row.id,
    note: row.note,
    savedAt: row.saved_at,
    metAt: row.met_at,
    position: readPosition(row),
  };
}

/** Inserts `contact` in place of any contact with the same `id` or `peerId`. */
export function replaceContact(database, contact) {
  const row = {
    ...toPersonColumns(contact),
    ...toPositionColumns(contact.position),
    id: contact.id,
    note: contact.note,
    saved_at: contact.savedAt,
    met_at: contact.metAt,
    search_text: buildSearchText(contact.card, contact.note),
  };
  return insertRow(database, 'contacts', row, 'INSERT OR REPLACE');
}

export async function findContactsByIds(database, contactIds) {
  return (await findRows(database, 'contacts', 'id', contactIds)).map(
    readContact,
  );
}

export async function findContactByPeerId(database, peerId) {
  const [row] = await findRows(database, 'contacts', 'peer_id', [peerId]);
  return row ? readContact(row) : null;
}

/** Returns one page, most recently saved first. `page` is described at `listRowPage`. */
export async function listContacts(database, page) {
  return (await listRowPage(database, 'contacts', 'saved_at', page)).map(
    readContact,
  );
}

export async function listContactPeerIds(database) {
  const {rows} = await database.execute('SELECT peer_id FROM contacts');
  return rows.map(row => row.peer_id);
}

export function addContactThumbnail(database, person) {
  return addMissingThumbnail(database, 'contacts', person);
}

export function deleteContactRows(database, contactIds) {
  return deleteRows(database, 'contacts', contactIds);
}
