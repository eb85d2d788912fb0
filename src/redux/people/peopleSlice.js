import {createSlice, original} from '@reduxjs/toolkit';
import {peersChanged} from '../radar/radarSlice';

/** The person, with `lastSeenAt`, of each open Peer Detail by `peerId`. It outlives their range. */
export const peopleSlice = createSlice({
  name: 'people',
  initialState: {},
  reducers: {
    personOpened(state, {payload: person}) {
      state[person.peerId] = person;
    },
    personClosed(state, {payload: peerId}) {
      delete state[peerId];
    },
  },
  extraReducers: builder => {
    builder.addCase(peersChanged, (state, {payload: {updatedPeers}}) => {
      const openPeople = original(state);
      for (const peer of updatedPeers) {
        if (peer.peerId in openPeople) {
          state[peer.peerId] = peer;
        }
      }
    });
  },
  selectors: {
    selectOpenPeople: people => people,
    selectOpenPerson: (people, peerId) => people[peerId] ?? null,
  },
});

export const {personClosed, personOpened} = peopleSlice.actions;
export const {selectOpenPeople, selectOpenPerson} = peopleSlice.selectors;
