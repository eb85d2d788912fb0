import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {accountSlice} from './account/accountSlice';
import {appSlice, stateCleared} from './app/appSlice';
import {blocksSlice} from './blocks/blocksSlice';
import {buzzesSlice} from './buzzes/buzzesSlice';
import {contactsSlice} from './contacts/contactsSlice';
import {deviceSlice} from './device/deviceSlice';
import {historySlice} from './history/historySlice';
import {peopleSlice} from './people/peopleSlice';
import {proSlice} from './pro/proSlice';
import {profilesSlice} from './profiles/profilesSlice';
import {radarSlice} from './radar/radarSlice';
import {timeSlice} from './time/timeSlice';

const combinedReducer = combineSlices(
  accountSlice,
  appSlice,
  blocksSlice,
  buzzesSlice,
  contactsSlice,
  deviceSlice,
  historySlice,
  peopleSlice,
  proSlice,
  profilesSlice,
  radarSlice,
  timeSlice,
);

/** Delete all data resets every slice except the two that describe the phone. */
function rootReducer(state, action) {
  const keptState = stateCleared.match(action)
    ? {device: state.device, time: state.time}
    : state;
  return combinedReducer(keptState, action);
}

/**
 * Creates the store. Thunks receive `services` as their third argument. A thunk resolves `{error}`
 * for a refusal, and rejects, with the store unchanged, when a write fails.
 */
export function createStore(services) {
  return configureStore({
    reducer: rootReducer,
    // The state holds keys and personal data.
    devTools: false,
    // These two debug checks walk the whole state on every action, which stalls a full room.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
