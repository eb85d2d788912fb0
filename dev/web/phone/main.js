import {RadioError} from '../../../src/domain/radio';
import {selectAppStatus} from '../../../src/redux/app/appSlice';
import {selectActiveProfile} from '../../../src/redux/profiles/profilesSlice';
import {confirmFirstBroadcast} from '../../../src/redux/radar/radarThunks';
import {startRuntime} from '../../../src/runtime/startRuntime';
import {MapStandIn} from './MapStandIn';
import {pickPhotoFromFile} from './pickPhotoFromFile';
import {renderPhone} from './renderPhone';
import {setUpPhone} from './setUpPhone';

// The radio belongs to the parent page, which has its own copy of the `RadioError` class.
Object.defineProperty(RadioError, Symbol.hasInstance, {
  value: error => error?.name === 'RadioError',
});

/** Runs one app process in this iframe, on the device of `phone`. */
async function startApp(phone) {
  const {services, setUpCard} = phone.startProcess(
    () => selectActiveProfile(store.getState())?.username,
  );
  const {store, ready} = startRuntime({
    ...services,
    photoPicker: {pickPhoto: pickPhotoFromFile},
  });
  await ready;
  if (setUpCard && selectAppStatus(store.getState()) === 'ready') {
    await setUpPhone(store, setUpCard);
    await store.dispatch(confirmFirstBroadcast());
  }
  await renderPhone({store, services, MapComponent: MapStandIn});
}

startApp(window.frameElement.phone);
