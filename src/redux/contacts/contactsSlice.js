import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {buildSearchText} from '../../domain/search';
import {INITIAL_LIST, listReducers, upsertListItems} from '../pagedList';
import {applyPhoto, photoAdded} from '../people/photoAdded';
import {selectHasProAccess} from '../pro/proSlice';

function getSearchText(contact) {
  return buildSearchText(contact.card, contact.note);
}

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState: {
    list: INITIAL_LIST,
    // `true` by `peerId`, for every contact, so the radar can mark saved people.
    savedPeerIds: {},
    openContact: null,
    // The contacts whose position is being determined.
    locatingIds: [],
  },
  reducers: {
    ...listReducers,
    savedPeerIdsLoaded(state, {payload: peerIds}) {
      state.savedPeerIds = Object.freeze(
        Object.fromEntries(peerIds.map(id => [id, true])),
      );
    },
    contactsStored(state, {payload: contacts}) {
      upsertListItems(state.list, contacts, 'savedAt', getSearchText);
      for (const contact of contacts) {
        state.savedPeerIds[contact.peerId] = true;
        if (state.openContact?.id === contact.id) {
          state.openContact = contact;
        }
      }
    },
    contactsDeleted(state, {payload: contacts}) {
      const ids = new Set(contacts.map(contact => contact.id));
      state.list.items = original(state).list.items.filter(
        ({id}) => !ids.has(id),
      );
      for (const contact of contacts) {
        delete state.savedPeerIds[contact.peerId];
      }
    },
    contactOpened(state, {payload: contact}) {
      state.openContact = contact;
    },
    locatingStarted(state, {payload: contactId}) {
      state.locatingIds.push(contactId);
    },
    locatingFinished(state, {payload: contactId}) {
      state.locatingIds = state.locatingIds.filter(id => id !== contactId);
    },
  },
  extraReducers: builder => {
    builder.addCase(photoAdded, (state, {payload: person}) => {
      applyPhoto(
        [...state.list.items, state.openContact].filter(Boolean),
        person,
      );
    });
  },
  selectors: {
    /** `{query, items, hasMore, isLoaded}`. */
    selectContactList: state => state.list,
    selectSavedPeerIds: state => state.savedPeerIds,
    selectIsPeerSaved: (state, peerId) => peerId in state.savedPeerIds,
  },
});

export const {
  contactOpened,
  contactsDeleted,
  contactsStored,
  locatingFinished,
  locatingStarted,
  savedPeerIdsLoaded,
} = contactsSlice.actions;
export const {selectContactList, selectIsPeerSaved, selectSavedPeerIds} =
  contactsSlice.selectors;

export const selectContactCount = createSelector(
  [selectSavedPeerIds],
  savedPeerIds => Object.keys(savedPeerIds).length,
);

/**
 * Returns the contact that `openContact(contactId)` loaded, or null. Without Pro a stored position is
 * withheld: `position` is null and `hasLockedPosition` is true.
 */
export const selectOpenContact = createSelector(
  [
    (state, contactId) =>
      state.contacts.openContact?.id === contactId
        ? state.contacts.openContact
        : null,
    state => state.contacts.locatingIds,
    selectHasProAccess,
  ],
  (contact, locatingIds, hasProAccess) =>
    contact && {
      ...contact,
      position: hasProAccess ? contact.position : null,
      hasLockedPosition: !hasProAccess && contact.position !== null,
      isLocating: locatingIds.includes(contact.id),
    },
);
