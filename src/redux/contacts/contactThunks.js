import {
  deleteContactRows,
  findContactByPeerId,
  findContactsByIds,
  listContacts,
  replaceContact,
} from '../../database/contactRepository';
import {MAX_NOTE_LENGTH, PAGE_SIZE} from '../../domain/limits';
import {mergePerson} from '../../domain/person';
import {countCodePoints} from '../../domain/text';
import {buildVCards} from '../../domain/vCard';
import {createListThunks} from '../pagedList';
import {
  contactOpened,
  contactsDeleted,
  contactsSlice,
  contactsStored,
  selectContactList,
} from './contactsSlice';

/** `loadContacts(query)` loads the first page of a search; '' matches every contact. */
export const {loadFirstPage: loadContacts, loadNextPage: loadMoreContacts} =
  createListThunks({
    actions: contactsSlice.actions,
    selectList: selectContactList,
    listRecords: listContacts,
    timeKey: 'savedAt',
  });

/** Loads a contact for `selectOpenContact`. Resolves `{}` or `{error: 'not_found'}`. */
export function openContact(contactId) {
  return async (dispatch, getState, {database}) => {
    const [contact] = await findContactsByIds(database, [contactId]);
    if (!contact) {
      return {error: 'not_found'};
    }
    dispatch(contactOpened(contact));
    return {};
  };
}

/** Resolves the ID of the contact with `peerId`, or null. */
export function findContactId(peerId) {
  return async (dispatch, getState, {database}) =>
    (await findContactByPeerId(database, peerId))?.id ?? null;
}

/** Applies `changes` to a stored contact. Resolves `{}` or `{error: 'not_found'}`. */
export function updateContact(contactId, changes) {
  return async (dispatch, getState, {database}) => {
    const contact = await database.transaction(async transaction => {
      const [storedContact] = await findContactsByIds(transaction, [contactId]);
      if (!storedContact) {
        return null;
      }
      const changedContact = {...storedContact, ...changes};
      await replaceContact(transaction, changedContact);
      return changedContact;
    });
    if (!contact) {
      return {error: 'not_found'};
    }
    dispatch(contactsStored([contact]));
    return {};
  };
}

/** Resolves `{}`, or `{error}` with 'too_long' or 'not_found'. */
export function saveContactNote(contactId, input) {
  return async dispatch => {
    const note = input.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
    if (countCodePoints(note) > MAX_NOTE_LENGTH) {
      return {error: 'too_long'};
    }
    return dispatch(updateContact(contactId, {note}));
  };
}

export function removeContactPosition(contactId) {
  return updateContact(contactId, {position: null});
}

/** Resolves `{contacts}` with the deleted contacts, which `restoreContacts` takes for Undo. */
export function deleteContacts(contactIds) {
  return async (dispatch, getState, {database}) => {
    const contacts = await database.transaction(async transaction => {
      const storedContacts = await findContactsByIds(transaction, contactIds);
      await deleteContactRows(transaction, contactIds);
      return storedContacts;
    });
    dispatch(contactsDeleted(contacts));
    return {contacts};
  };
}

/** A person who was saved again since the deletion keeps the newer card, and a note added since. */
export function restoreContacts(contacts) {
  return async (dispatch, getState, {database}) => {
    const restoredContacts = [];
    await database.transaction(async transaction => {
      for (const contact of contacts) {
        const stored = await findContactByPeerId(transaction, contact.peerId);
        const restoredContact = stored
          ? {
              ...contact,
              ...mergePerson(contact, stored),
              id: stored.id,
              note: stored.note || contact.note,
            }
          : contact;
        await replaceContact(transaction, restoredContact);
        restoredContacts.push(restoredContact);
      }
    });
    dispatch(contactsStored(restoredContacts));
    return {};
  };
}

/** Opens the share sheet with the contacts as vCards. */
export function shareContacts(contactIds) {
  return async (dispatch, getState, {database, sharing}) => {
    const vCards = [];
    // One page at a time, so that a large export does not block the JavaScript thread.
    for (let start = 0; start < contactIds.length; start += PAGE_SIZE) {
      const pageIds = contactIds.slice(start, start + PAGE_SIZE);
      vCards.push(buildVCards(await findContactsByIds(database, pageIds)));
    }
    await sharing.shareVCard(vCards.join(''));
    return {};
  };
}
